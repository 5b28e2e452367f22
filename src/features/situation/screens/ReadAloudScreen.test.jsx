import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/support/createTestServices';
import { buildFlow, buildSteps } from '../../../../test/support/practiceActions';
import {
  advanceTime,
  changeAppState,
  press,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { getAnswerGapMs } from '../../../domain/playback';

const STEPS = buildSteps();
const LINES = STEPS.flatMap(step => [step.customerLine, step.reply]);

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});

const listSpoken = key => services.speech.speak.mock.calls.map(([utterance]) => utterance[key]);

async function openPlayer(steps = STEPS) {
  await renderApp({ services, actions: [buildFlow({ steps })] });
  await press('Learn');
  await press('Situation practice');
  await press('Read aloud');
}

async function finishUtterances(count) {
  for (let index = 0; index < count; index += 1)
    await runAndSettle(services.speech.finishUtterance);
}

test('auto-play is on and loop is off at first', async () => {
  await openPlayer();

  expect(screen.getByLabelText('Auto-play')).toBeChecked();
  expect(screen.getByLabelText('Loop')).not.toBeChecked();
});

test('without auto-play it stops after each line', async () => {
  await openPlayer();
  await press('Auto-play');
  await finishUtterances(1);

  expect(listSpoken('text')).toEqual([LINES[0]]);
});

test('loop starts again after the last line', async () => {
  await openPlayer();
  await press('Loop');
  await finishUtterances(LINES.length);

  expect(listSpoken('text')).toEqual([...LINES, LINES[0]]);
});

test('next and previous move by one line', async () => {
  await openPlayer();
  await press('Next');
  await press('Previous');

  expect(listSpoken('text')).toEqual([LINES[0], LINES[1], LINES[0]]);
});

test('the speed steps from 0.75 to 1.5', async () => {
  await openPlayer();
  for (const speed of [1, 1.25, 1.5]) await press(`Speed ${speed}×`);

  expect(listSpoken('speed')).toEqual([1, 1.25, 1.5, 0.75]);
});

test('a Japanese flow gets a Japanese voice under an English interface', async () => {
  await openPlayer(buildSteps({ language: 'ja' }));

  expect(listSpoken('language')).toEqual(['ja']);
});

test('hands-free speaks the reply only after the gap', async () => {
  await openPlayer();
  await press('Hands-free');
  await finishUtterances(1);
  await advanceTime(getAnswerGapMs(LINES[1], 1) - 1);
  expect(listSpoken('speaker')).toEqual(['customer']);

  await advanceTime(1);
  expect(listSpoken('speaker')).toEqual(['customer', 'rep']);
});

test('the screen is kept awake only while playing', async () => {
  await openPlayer();
  expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(services.keepAwake.deactivate).not.toHaveBeenCalled();

  await press('Pause');
  expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('playback stays paused after a return from the background', async () => {
  await openPlayer();
  await changeAppState('background');
  await changeAppState('active');

  expect(services.speech.stop).toHaveBeenCalled();
  expect(listSpoken('text')).toEqual([LINES[0]]);
});
