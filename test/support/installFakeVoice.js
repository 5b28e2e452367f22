/**
 * Gives the page a speech engine, since headless Chromium has none. Each utterance is appended to
 * `window.spokenLines` and ends after `durationMs`.
 */
export function installFakeVoice(page, durationMs = 50) {
  return page.addInitScript(utteranceMs => {
    let timer;
    window.spokenLines = [];
    window.speechSynthesis.cancel = () => clearTimeout(timer);
    window.speechSynthesis.speak = utterance => {
      const { text, lang, rate, pitch } = utterance;
      window.spokenLines.push({ text, lang, rate, pitch });
      timer = setTimeout(() => utterance.onend(), utteranceMs);
    };
  }, durationMs);
}
