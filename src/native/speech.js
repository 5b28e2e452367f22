import { Platform } from 'react-native';
import Tts from 'react-native-tts';

import { LANGUAGE_TAGS, SPEAKER_PITCHES } from './voiceSettings';

// The library's rate is not a multiplier: 0.5 is normal speed, and the scale is steeper above it.
const RATES_BY_SPEED = { 0.75: 0.375, 1: 0.5, 1.25: 0.5625, 1.5: 0.625 };

function configureVoice({ language, speed, speaker }) {
  return Promise.all([
    Tts.setIgnoreSilentSwitch('ignore'),
    Tts.setDefaultLanguage(LANGUAGE_TAGS[language]),
    Tts.setDefaultRate(RATES_BY_SPEED[speed]),
    Tts.setDefaultPitch(SPEAKER_PITCHES[speaker]),
  ]);
}

/** Queues `text` and settles `request` when it ends. Returns the event subscriptions. */
function queueUtterance(text, request) {
  const queuedId = Tts.speak(text).catch(request.reject);

  const subscribe = (eventName, handleEvent) =>
    Tts.addEventListener(eventName, async ({ utteranceId }) => {
      if (utteranceId === (await queuedId)) {
        handleEvent();
      }
    });

  // Ids are not unique: on Android equal texts share one. An end event that precedes the start
  // event belongs to an earlier utterance.
  let hasStarted = false;
  const subscriptions = [
    subscribe('tts-start', () => {
      hasStarted = true;
    }),
    subscribe('tts-finish', () => hasStarted && request.resolve('finished')),
    subscribe('tts-cancel', () => hasStarted && request.resolve('cancelled')),
  ];
  if (Platform.OS === 'android') {
    subscriptions.push(
      subscribe('tts-error', () => request.reject(new Error('The speech engine sent tts-error'))),
    );
  }
  return subscriptions;
}

export function createSpeech() {
  let activeRequest = null;

  async function startRequest(request, { text, ...voice }) {
    await Tts.getInitStatus();
    if (request === activeRequest) {
      await configureVoice(voice);
    }
    if (request === activeRequest) {
      request.subscriptions = queueUtterance(text, request);
    }
  }

  /** Cancels the current utterance, whether it is playing or still being prepared. */
  function stop() {
    if (!activeRequest) {
      return;
    }
    activeRequest.resolve('cancelled');
    activeRequest = null;
    // Android rejects when the engine is missing or still starting; nothing is playing then.
    Tts.stop(false).catch(() => {});
  }

  /**
   * Speaks { text, language, speed, speaker } in place of the current utterance. Resolves with
   * 'finished' or 'cancelled'; rejects when the engine or the voice is missing, or synthesis fails.
   */
  function speak(utterance) {
    stop();

    const request = { subscriptions: [] };
    activeRequest = request;
    return new Promise((resolve, reject) => {
      Object.assign(request, { resolve, reject });
      startRequest(request, utterance).catch(reject);
    }).finally(() => {
      request.subscriptions.forEach(subscription => subscription.remove());
      if (request === activeRequest) {
        activeRequest = null;
      }
    });
  }

  return { speak, stop };
}
