import { LANGUAGE_TAGS, SPEAKER_PITCHES } from '../../src/native/voiceSettings';

const CANCELLATION_ERRORS = ['canceled', 'interrupted'];

export function createSpeech() {
  // Holds the utterance too: Chromium drops the events of one that is garbage collected.
  let activeRequest = null;

  function stop() {
    activeRequest?.resolve('cancelled');
    activeRequest = null;
    window.speechSynthesis?.cancel();
  }

  function speak({ text, language, speed, speaker }) {
    stop();

    return new Promise((resolve, reject) => {
      const utterance = new window.SpeechSynthesisUtterance(text);
      utterance.lang = LANGUAGE_TAGS[language];
      utterance.rate = speed;
      utterance.pitch = SPEAKER_PITCHES[speaker];
      utterance.onend = () => resolve('finished');
      utterance.onerror = event => {
        if (CANCELLATION_ERRORS.includes(event.error)) {
          resolve('cancelled');
        } else {
          reject(new Error(`Speech synthesis failed: ${event.error}`));
        }
      };

      activeRequest = { utterance, resolve };
      window.speechSynthesis.speak(utterance);
    });
  }

  return { speak, stop };
}
