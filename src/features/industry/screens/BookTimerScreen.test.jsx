import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  readStoredLog,
  readStoredState,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderApp';
import { getBook } from '../../../content/industries';
import { startBookTimer } from '../../../stores/bookTimer';
import { settingsChanged } from '../../../stores/settings';

const FOUR_HOURS_IN_SECONDS = 4 * 60 * 60;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) }));

const readSessions = services => readStoredLog(services, 'sessions', '2027-01');

async function openTimerAfter(seconds) {
  const services = await renderApp({ actions: [startBookTimer('saas-en-1')] });
  jest.setSystemTime(Date.now() + seconds * 1000);
  await press('Open timer');
  return services;
}

test('59 seconds are discarded with a message, and the quiz still opens', async () => {
  const services = await openTimerAfter(59);
  await press('Finish');

  expect(screen.getByText('Under 1 minute, so it was not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Understand')).toBeOnTheScreen();
  expect(await readSessions(services)).toEqual([]);
});

test('a double tap on Finish saves one session', async () => {
  const services = await openTimerAfter(120);
  const finishButton = screen.getByLabelText('Finish');
  await runAndSettle(() => {
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
  });

  expect(screen.getByText('Saved 2 min')).toBeOnTheScreen();
  expect(await readSessions(services)).toMatchObject([{ minutes: 2 }]);
});

test('a timer on an English book is finished in Japanese, with the Japanese quiz', async () => {
  await renderApp({ actions: [startBookTimer('saas-en-1'), settingsChanged({ language: 'ja' })] });
  await press('タイマーを開く');
  await press('終了');

  expect(screen.getByText('Predictable Revenue')).toBeOnTheScreen();
  expect(screen.getByText(getBook('ja', 'saas-ja-1').quizItems[0].prompt)).toBeOnTheScreen();
});

test('book pages and quizzes log no time', async () => {
  const services = await renderApp();
  for (const name of ['Learn', 'Industry understanding', 'SaaS', 'Subscribed', 'Quiz', 'Back']) {
    await press(name);
    await advanceTime(40_000);
  }

  expect(await readSessions(services)).toEqual([]);
});

describe('finishing after more than 3 hours', () => {
  let services;

  beforeEach(async () => {
    services = await openTimerAfter(FOUR_HOURS_IN_SECONDS);
    await press('Finish');
  });

  test('Save logs the time up to the tap on Finish', async () => {
    jest.setSystemTime(Date.now() + 600_000);
    await press('Save');

    expect(await readSessions(services)).toMatchObject([{ minutes: 240 }]);
  });

  test('Discard clears the timer and logs nothing', async () => {
    await press('Discard');

    expect((await readStoredState(services)).bookTimer.bookId).toBeNull();
    expect(await readSessions(services)).toEqual([]);
  });

  test('Cancel keeps the time on a paused timer', async () => {
    await press('Cancel');
    await advanceTime(5000);

    expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  });

  test.each(['45', '４５分'])('Shorten to "%s" logs 45 minutes', async text => {
    await press('Shorten');
    await typeText('Minutes', text);
    await press('Save');

    expect(await readSessions(services)).toMatchObject([{ seconds: 2700 }]);
  });

  test.each(['', '0', '1.5', '241'])('Shorten to "%s" is refused', async text => {
    await press('Shorten');
    await typeText('Minutes', text);
    await press('Save');

    expect(screen.getByText('Enter a whole number from 1 to 240.')).toBeOnTheScreen();
  });
});
