import { createTestServices } from '../../test/support/createTestServices';
import { finishBookTimer, pauseBookTimer, selectTimedBookId, startBookTimer } from './bookTimer';
import { selectDailyTotals } from './dailyTotals';
import { selectFinishedDrillDates } from './finishedDrillDates';
import { openStore } from './openStore';
import { flushWrites, readLogMonth } from './persistence/actions';
import { logDrillTime } from './sessions';

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });
  services = createTestServices();
  store = await openStore(services);
});

const advanceSeconds = seconds => jest.advanceTimersByTime(seconds * 1000);
const readSessions = () => store.dispatch(readLogMonth('sessions', '2027-01'));

function runTimer(seconds) {
  store.dispatch(startBookTimer('saas-en-1'));
  advanceSeconds(seconds);
}

test('179 seconds, with a pause between them, are one session of 2 minutes', async () => {
  runTimer(100);
  store.dispatch(pauseBookTimer());
  advanceSeconds(600);
  runTimer(79);
  store.dispatch(finishBookTimer());

  expect(await readSessions()).toMatchObject([
    { skillId: 'industry', refId: 'saas-en-1', course: null, seconds: 179, minutes: 2 },
  ]);
});

test('finishing twice logs one session', async () => {
  runTimer(120);
  store.dispatch(finishBookTimer());
  store.dispatch(finishBookTimer());

  expect(await readSessions()).toHaveLength(1);
});

test('the session and the cleared timer are written in one transaction', async () => {
  runTimer(120);
  await store.dispatch(flushWrites());
  const writeCount = services.storage.writes.length;
  store.dispatch(finishBookTimer());
  await store.dispatch(flushWrites());

  expect(services.storage.writes).toHaveLength(writeCount + 1);
});

test('a finished reading counts as a finished drill', () => {
  runTimer(60);
  store.dispatch(finishBookTimer());

  expect(selectFinishedDrillDates(store.getState())).toHaveProperty('2027-01-08');
});

test('time logged by another drill is taken out of the running timer', () => {
  runTimer(300);
  store.dispatch(logDrillTime({ skillId: 'steps' }, Date.now() - 100_000, Date.now()));
  advanceSeconds(40);
  store.dispatch(finishBookTimer());

  expect(selectDailyTotals(store.getState())['2027-01-08'].secondsBySkill).toEqual({
    industry: 240,
    steps: 100,
  });
});

test('a second book cannot take a paused timer', () => {
  runTimer(120);
  store.dispatch(pauseBookTimer());

  expect(store.dispatch(startBookTimer('saas-en-2'))).toBe(false);
  expect(selectTimedBookId(store.getState())).toBe('saas-en-1');
});

test('a timer for a book that is no longer bundled does not block a new one', () => {
  store.dispatch(startBookTimer('withdrawn-book'));

  expect(store.dispatch(startBookTimer('saas-en-2'))).toBe(true);
});
