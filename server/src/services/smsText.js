// iOS and Android offer a code for autofill when it is the only long number in the message and
// stands next to a word for "code". Each text fits in one SMS segment.
const TEMPLATES = {
  ja: (code, minutes) =>
    `売り稽古の認証コード: ${code}\n${minutes}分間有効です。他の人には教えないでください。`,
  en: (code, minutes) =>
    `Your Urigeiko verification code is ${code}. It expires in ${minutes} minutes. Don't share it.`,
};

export const SMS_LANGUAGES = Object.keys(TEMPLATES);

export function formatSmsText({ language, code, lifetimeSeconds }) {
  return TEMPLATES[language](code, lifetimeSeconds / 60);
}
