/**
 * Replaces the page's speech engine. Each utterance is appended to `window.spokenLines` and ends
 * after `durationMs`, or fails at once when `hasVoice` is false.
 */
export function installFakeVoice(page, { durationMs = 50, hasVoice = true } = {}) {
  return page.addInitScript(
    options => {
      let timer;
      window.spokenLines = [];
      window.speechSynthesis.cancel = () => clearTimeout(timer);
      window.speechSynthesis.speak = utterance => {
        const { text, lang, rate, pitch } = utterance;
        window.spokenLines.push({ text, lang, rate, pitch });
        if (options.hasVoice) timer = setTimeout(() => utterance.onend(), options.durationMs);
        else utterance.onerror({ error: 'voice-unavailable' });
      };
    },
    { durationMs, hasVoice },
  );
}
