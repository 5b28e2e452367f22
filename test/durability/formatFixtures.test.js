import { parseBackup } from '../../src/domain/backup/parseBackup';
import { restoreBackup } from '../../src/stores/backup';
import { openStore } from '../../src/stores/openStore';
import storedValues from '../fixtures/format-1-store.json';
import { BACKUP_TEXT } from '../support/backupFixture';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { readUserData } from '../support/userData';

const FORMAT_1_TABLES = [
  'goals',
  'flows',
  'objections',
  'replyStats',
  'products',
  'quizResults',
  'weeklyReviews',
  'salaryMonths',
  'bonuses',
  'finishedDrillDates',
  'sessions',
  'rounds',
];

const expected = JSON.parse(BACKUP_TEXT);

const openStoreFixture = () => openStore({ storage: createMemoryStorage(storedValues) });

async function restoreBackupFixture() {
  const storage = createMemoryStorage();
  await (await openStore({ storage })).dispatch(restoreBackup(await parseBackup(BACKUP_TEXT)));
  return openStore({ storage });
}

describe.each([
  ['a format-1 store', openStoreFixture],
  ['a format-1 backup', restoreBackupFixture],
])('%s', (description, openFixture) => {
  let data;
  beforeAll(async () => {
    data = await readUserData(await openFixture());
  });

  test.each(FORMAT_1_TABLES)('keeps every record of %s', table => {
    const records = Object.values(data[table]);

    expect(records).not.toEqual([]);
    expect(records).toMatchObject(expected[table]);
  });

  test('keeps the preferences', () => {
    expect(data.settings).toMatchObject(expected.settings);
  });

  test('keeps the running book timer', () => {
    expect(data.bookTimer).toMatchObject({
      ...expected.bookTimer,
      runningSince: expect.any(Number),
    });
  });

  test("keeps a complete flow's draft revision", () => {
    expect(data.flows['appointment-1']).toMatchObject({ status: 'complete', draftSteps: [{}] });
  });

  test('has the totals of its logs', () => {
    expect(data.dailyTotals).toMatchObject({
      '2026-12-30': { secondsBySkill: { comeback: 95 }, roundsByPhase: { 1: { count: 1 } } },
      '2027-01-05': { secondsBySkill: { product: 1800 } },
      '2027-01-08': {
        secondsBySkill: { industry: 600 },
        roundsByPhase: { 5: { recalledCount: 0 } },
      },
    });
  });
});

test('a format-1 store keeps its verification and its pending deletion', async () => {
  expect((await openStoreFixture()).getState()).toMatchObject({
    settings: { verifiedPhone: true, authUid: 'fake-uid' },
    account: { pendingDeletion: { status: 'serverFailed', hasNewData: false } },
  });
});
