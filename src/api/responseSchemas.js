import { number, object, string } from 'yup';

const amountSchema = number().integer().nullable().defined();
const secondsSchema = number().integer().min(0).required();

export const healthSchema = object({ status: string().oneOf(['ok']).required() }).required();

export const codeRequestSchema = object({
  expiresInSeconds: secondsSchema,
  resendAfterSeconds: secondsSchema,
}).required();

export const sessionSchema = object({
  uid: string().required(),
  token: string().required(),
}).required();

export const payslipSchema = object({
  month: string()
    .matches(/^\d{4}-(0[1-9]|1[0-2])$/)
    .nullable()
    .defined(),
  gross: amountSchema,
  base: amountSchema,
  allowances: amountSchema,
  incentive: amountSchema,
  deductions: amountSchema,
  takeHome: amountSchema,
}).required();
