/** An SMS sender that prints each message, with its code, instead of delivering it. */
export const consoleSmsSender = {
  async sendMessage({ to, text }) {
    console.log(`SMS to ${to}: ${text.replaceAll('\n', ' ')}`);
  },
};
