import { object, string } from 'yup';

// The server decides what a valid number or code is, and accepts them however they are typed.
export const verificationSchema = object({
  phone: string().trim().required({ key: 'settings:verification.phoneRequired' }),
  code: string()
    .trim()
    .when('$isCodeStep', {
      is: true,
      then: rule => rule.required({ key: 'settings:verification.error.malformed_code' }),
    }),
});
