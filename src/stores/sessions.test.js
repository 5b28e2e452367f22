import { createTestServices } from '../../test/support/createTestServices';
import { sumStudySeconds } from '../domain/dailyTotals';
import { toMinutes } from '../domain/studyTime';
import { selectDailyTotals } from './dailyTotals';
import { openStore } from './openStore';
import { readLogMonth } from './persistence/actions';
import { logDrillTime, sessionsChanged } from './sessions';

const START = new Date(2027, 0, 8, 9).getTime();

let store;

beforeEach(async () => {
  store = await openStore(createTestServices());
});

function logSeconds(skillId, startSecond, endSecond) {
  store.dispatch(logDrillTime({ skillId }, START + startSecond * 1000, START + endSecond * 1000));
}

const getMinutes = date => toMinutes(sumStudySeconds(selectDailyTotals(store.getState()), [date]));
const readSessions = () => store.dispatch(readLogMonth('sessions', '2027-01'));

test('three 40-second drills make 2 minutes', () => {
  logSeconds('steps', 0, 40);
  logSeconds('situation', 40, 80);
  logSeconds('comeback', 80, 120);

  expect(getMinutes('2027-01-08')).toBe(2);
});

test('a drill over midnight counts on both dates', () => {
  const start = new Date(2027, 0, 10, 23, 50).getTime();
  store.dispatch(logDrillTime({ skillId: 'steps' }, start, start + 30 * 60_000));

  expect([getMinutes('2027-01-10'), getMinutes('2027-01-11')]).toEqual([10, 20]);
});

test('consecutive intervals of one drill make one session', async () => {
  logSeconds('steps', 0, 30);
  logSeconds('steps', 30, 75);

  expect(await readSessions()).toMatchObject([{ seconds: 75, minutes: 1 }]);
});

test('a later visit to the same drill is a new session', async () => {
  logSeconds('steps', 0, 30);
  logSeconds('steps', 600, 630);

  expect(await readSessions()).toHaveLength(2);
});

test('a deleted session is not extended', async () => {
  logSeconds('steps', 0, 30);
  store.dispatch(sessionsChanged({ removed: await readSessions() }));
  logSeconds('steps', 40, 50);

  expect(await readSessions()).toMatchObject([{ seconds: 10 }]);
});

test('a clock set back logs nothing', async () => {
  logSeconds('steps', 600, 0);

  expect(await readSessions()).toEqual([]);
});
