/** Returns an SMS sender that appends { to, text, code } to `sentMessages`. */
export function createRecordingSmsSender() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMessage({ to, text }) {
      sentMessages.push({ to, text, code: text.match(/\d{6}/)[0] });
    },
  };
}
