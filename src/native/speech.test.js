import '../../test/native/mockDeviceLibraries';

import { DeviceEventEmitter } from 'react-native';

import { flushPromises } from '../../test/native/flushPromises';
import { setPlatform } from '../../test/native/setPlatform';
import { resetTextToSpeech, textToSpeech } from '../../test/native/textToSpeechMock';
import { createSpeech } from './speech';

const LINE = { text: 'Hello', language: 'en', speed: 1, speaker: 'rep' };

let speech;

/** Starts an utterance. Returns an object whose `outcome` follows the state of its promise. */
async function startUtterance(overrides) {
  const utterance = { outcome: 'pending' };
  const recordOutcome = outcome => Object.assign(utterance, { outcome });
  speech.speak({ ...LINE, ...overrides }).then(recordOutcome, recordOutcome);
  await flushPromises();
  return utterance;
}

async function emitEvents(eventNames, text = LINE.text) {
  eventNames.forEach(name => DeviceEventEmitter.emit(name, { utteranceId: `id:${text}` }));
  await flushPromises();
}

/** Makes the next call of a native method wait. Returns the function that resolves it. */
function deferNativeCall(method) {
  let resolveCall;
  method.mockReturnValueOnce(
    new Promise(resolve => {
      resolveCall = resolve;
    }),
  );
  return resolveCall;
}

beforeEach(() => {
  setPlatform('android');
  resetTextToSpeech();
  speech = createSpeech();
});

afterEach(() => speech.stop());

describe('voice settings', () => {
  test.each([
    [0.75, 0.375],
    [1, 0.5],
    [1.25, 0.5625],
    [1.5, 0.625],
  ])('maps speed %d to rate %d', async (speed, expectedRate) => {
    await startUtterance({ speed });

    expect(textToSpeech.setDefaultRate).toHaveBeenCalledWith(expectedRate, false);
  });

  test("selects the voice of the utterance's language", async () => {
    await startUtterance({ language: 'ja' });

    expect(textToSpeech.setDefaultLanguage).toHaveBeenCalledWith('ja-JP');
  });

  test('gives the customer a lower pitch than the rep', async () => {
    await startUtterance({ speaker: 'customer' });
    await startUtterance({ speaker: 'rep' });

    const [[customerPitch], [repPitch]] = textToSpeech.setDefaultPitch.mock.calls;
    expect(customerPitch).toBeLessThan(repPitch);
  });
});

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test.each([
    [[], 'pending'],
    [['tts-start'], 'pending'],
    [['tts-start', 'tts-finish'], 'finished'],
    [['tts-start', 'tts-cancel'], 'cancelled'],
  ])('after the events %j an utterance is %s', async (eventNames, expectedOutcome) => {
    const utterance = await startUtterance();

    await emitEvents(eventNames);

    expect(utterance.outcome).toBe(expectedOutcome);
  });

  test('stop cancels the utterance even if the engine then reports a finish', async () => {
    const utterance = await startUtterance();
    await emitEvents(['tts-start']);

    speech.stop();
    await emitEvents(['tts-finish']);

    expect(utterance.outcome).toBe('cancelled');
  });

  test('a new utterance stops the current one', async () => {
    const first = await startUtterance();

    await startUtterance({ text: 'Goodbye' });

    expect(first.outcome).toBe('cancelled');
    expect(textToSpeech.stop).toHaveBeenCalledTimes(1);
  });

  test('ignores the late events of an earlier text', async () => {
    await startUtterance();
    const second = await startUtterance({ text: 'Goodbye' });

    await emitEvents(['tts-start', 'tts-finish', 'tts-error']);

    expect(second.outcome).toBe('pending');
  });

  test.each(['tts-cancel', 'tts-finish'])('ignores a late %s with the same id', async eventName => {
    await startUtterance();
    const second = await startUtterance();

    await emitEvents([eventName]);

    expect(second.outcome).toBe('pending');
  });

  test('never queues an utterance that was stopped while its voice was loading', async () => {
    const finishLoading = deferNativeCall(textToSpeech.setDefaultLanguage);
    const utterance = await startUtterance();

    speech.stop();
    finishLoading();
    await flushPromises();

    expect(utterance.outcome).toBe('cancelled');
    expect(textToSpeech.speak).not.toHaveBeenCalled();
  });

  test('removes its listeners when the utterance ends', async () => {
    await startUtterance();

    await emitEvents(['tts-start', 'tts-finish']);

    expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });
});

describe('failures', () => {
  test.each([
    ['getInitStatus', 'no_engine'],
    ['setDefaultLanguage', 'lang_missing_data'],
    ['setDefaultLanguage', 'not_found'],
    ['speak', 'not_ready'],
  ])('rejects when %s fails with %s', async (method, code) => {
    textToSpeech[method].mockRejectedValue({ code });

    await expect(speech.speak(LINE)).rejects.toEqual({ code });
  });

  test('rejects on a tts-error that arrives before the utterance id', async () => {
    const resolveId = deferNativeCall(textToSpeech.speak);
    const utterance = await startUtterance();

    await emitEvents(['tts-error']);
    resolveId('id:Hello');
    await flushPromises();

    expect(utterance.outcome).toBeInstanceOf(Error);
  });

  test('stop cancels while the engine is still starting', async () => {
    deferNativeCall(textToSpeech.getInitStatus);
    textToSpeech.stop.mockRejectedValue({ code: 'not_ready' });
    const result = speech.speak(LINE);

    speech.stop();

    expect(await result).toBe('cancelled');
  });
});

describe('iOS only', () => {
  beforeEach(() => setPlatform('ios'));

  test('plays with the silent switch on', async () => {
    await startUtterance();

    expect(textToSpeech.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('subscribes only to the events that the native module supports', async () => {
    await startUtterance();

    expect(textToSpeech.addListener.mock.calls.flat()).toEqual([
      'tts-start',
      'tts-finish',
      'tts-cancel',
    ]);
  });

  test('passes stop the BOOL argument that the native module requires', async () => {
    await startUtterance();

    speech.stop();

    expect(textToSpeech.stop).toHaveBeenCalledWith(false);
  });
});
