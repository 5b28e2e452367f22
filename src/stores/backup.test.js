import fc from 'fast-check';
import { FAKE_SESSION } from '../../dev/fakeBackend';
import { installSample } from '../../dev/samples';
import storedValues from '../../test/fixtures/format-1-store.json';
import { BACKUP_TEXT } from '../../test/support/backupFixture';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { performUserAction, userActionArbitrary } from '../../test/support/userActions';
import { createPickedFile, readUserData } from '../../test/support/userData';
import { MAX_BACKUP_BYTES } from '../domain/backup/format';
import { BACKUP_TABLE_NAMES, LIST_LIMITS, PREFERENCE_NAMES } from '../domain/backup/recordParsers';
import { listDates, shiftDate } from '../domain/calendar';
import { TEXT_LIMITS } from '../domain/text';
import { eraseDevice } from './accountDeletion';
import { exportBackup, readBackupFile, restoreBackup } from './backup';
import { goalRemoved } from './goals';
import { openStore } from './openStore';
import { COLLECTION_NAMES, getChunkSize, LOG_NAMES } from './persistence/format';
import { DEFAULT_SETTINGS } from './settings';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9), advanceTimers: true }));

async function openStorage(values) {
  const storage = createMemoryStorage(values);
  return { storage, store: await openStore({ storage }) };
}

async function restoreText(store, text, onProgress) {
  await store.dispatch(restoreBackup(await readBackupFile(createPickedFile(text)), onProgress));
}

async function expectSameDataAfterRoundTrip(store, storage) {
  const expectedData = await readUserData(store);
  const { text } = await store.dispatch(exportBackup());
  await store.dispatch(eraseDevice());
  await restoreText(store, text);

  expect(await readUserData(await openStore({ storage }))).toEqual(expectedData);
}

describe('export, wipe and restore give the same data', () => {
  test('after any user actions', async () => {
    const actionLists = fc.array(userActionArbitrary, { maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(actionLists, async actions => {
      jest.setSystemTime(new Date(2027, 0, 8, 9));
      const { storage, store } = await openStorage();
      for (const action of actions) {
        const { sessions } = await readUserData(store);
        store.dispatch(performUserAction(action, Object.values(sessions)));
      }
      await expectSameDataAfterRoundTrip(store, storage);
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test.each(['longest', 'year'])('for the %s sample', async sampleName => {
    const storage = createMemoryStorage();
    await installSample(storage, sampleName, 'ja');

    await expectSameDataAfterRoundTrip(await openStore({ storage }), storage);
  });
});

describe('export', () => {
  test('covers every stored table but the derived totals', () => {
    expect([...BACKUP_TABLE_NAMES, 'dailyTotals'].sort()).toEqual(
      [...COLLECTION_NAMES, ...LOG_NAMES].sort(),
    );
  });

  test('covers every setting but those of the installation', () => {
    const omittedNames = Object.keys(DEFAULT_SETTINGS).filter(
      name => !PREFERENCE_NAMES.includes(name),
    );

    expect(omittedNames).toEqual(['onboarded', 'verifiedPhone', 'authUid']);
  });

  test('holds no verification and no pending deletion', async () => {
    const { store } = await openStorage(storedValues);
    const { text } = await store.dispatch(exportBackup());

    expect(text).not.toMatch(/fake-uid|authUid|verifiedPhone|pendingDeletion/);
  });

  test('includes changes that storage has refused', async () => {
    const { storage, store } = await openStorage(storedValues);
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));
    store.dispatch(performUserAction({ name: 'addSession', seed: 1, delayMs: 0 }));
    const { text } = await store.dispatch(exportBackup());

    expect(JSON.parse(text).sessions).toHaveLength(4);
  });

  test('names a damaged month and keeps the others', async () => {
    const { store } = await openStorage({ ...storedValues, '1/rounds/2026-12/0': '[{' });
    const { text, damagedMonths } = await store.dispatch(exportBackup());

    expect(damagedMonths).toEqual(['2026-12']);
    expect(JSON.parse(text).rounds).toMatchObject([{ id: 'round-2' }, { id: 'round-3' }]);
  });

  test('fails if storage cannot be read', async () => {
    const { storage, store } = await openStorage(storedValues);
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));

    await expect(store.dispatch(exportBackup())).rejects.toThrow('I/O error');
  });
});

describe('restore', () => {
  test('refuses a file over the size limit without reading it', async () => {
    const file = createPickedFile('', { size: MAX_BACKUP_BYTES + 1, readText: jest.fn() });

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('leaves verification and a pending deletion, for which it counts as new data', async () => {
    const { storage, store } = await openStorage(storedValues);
    await restoreText(store, BACKUP_TEXT);

    expect((await openStore({ storage })).getState()).toMatchObject({
      settings: { verifiedPhone: true, authUid: FAKE_SESSION.uid },
      account: { pendingDeletion: { status: 'serverFailed', hasNewData: true } },
    });
  });

  test('leaves no value behind when its last write fails', async () => {
    const { storage, store } = await openStorage(storedValues);
    const { setMany } = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(restoreText(store, BACKUP_TEXT)).rejects.toThrow('disk full');
    expect(Object.fromEntries(storage.values)).toEqual(storedValues);
  });

  test('drops a change that was waiting for a retry', async () => {
    const { storage, store } = await openStorage(storedValues);
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    store.dispatch(goalRemoved('goal-1'));
    await restoreText(store, BACKUP_TEXT);
    await jest.runOnlyPendingTimersAsync();

    expect((await openStore({ storage })).getState().goals).toHaveProperty('goal-1');
  });

  test('reports progress that rises to 1', async () => {
    const storage = createMemoryStorage();
    await installSample(storage, 'year', 'en');
    const store = await openStore({ storage });
    const ratios = [];
    await restoreText(store, (await store.dispatch(exportBackup())).text, ratio =>
      ratios.push(ratio),
    );

    expect(ratios.length).toBeGreaterThan(4);
    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  test('keeps every value under 500 kB with the largest records that it accepts', async () => {
    const root = JSON.parse(BACKUP_TEXT);
    // JSON writes a control character as six bytes, the most for one code point.
    const [title, line, note] = Object.values(TEXT_LIMITS).map(limit => '\u0001'.repeat(limit));
    const createId = index => String(index).padStart(64, 'x');
    const createList = (length, createItem) =>
      Array.from({ length }, (_, index) => createItem(index));
    const fillChunk = (table, createFields) => {
      root[table] = createList(getChunkSize(table), index => ({
        ...root[table][0],
        id: createId(index),
        ...createFields(index),
      }));
    };
    const steps = createList(LIST_LIMITS.steps, index => {
      const id = createId(`step${index}`);
      return { id, nodeId: id, optionId: id, customerLine: line, reply: line };
    });
    const answers = createList(LIST_LIMITS.answers, index => ({
      itemId: createId(index),
      understood: false,
    }));
    const missDates = listDates('2026-01-01', LIST_LIMITS.recentMisses);
    root.bookTimer.segments = createList(
      LIST_LIMITS.timerSegments,
      () => root.bookTimer.segments[0],
    );
    fillChunk('goals', () => ({ title }));
    fillChunk('flows', () => ({ id: 'appointment-1', steps, draftSteps: steps }));
    fillChunk('objections', index => ({
      stepId: createId(index),
      customerLine: line,
      reply: line,
    }));
    fillChunk('replyStats', () => ({
      recentMisses: Object.fromEntries(missDates.map(date => [date, 1e9])),
    }));
    fillChunk('products', () => ({ name: title, description: note, week1Summary: note }));
    fillChunk('quizResults', index => ({ bookId: createId(index), answers }));
    fillChunk('bonuses', () => ({ label: title }));
    fillChunk('weeklyReviews', index => {
      const weekStart = shiftDate('2027-01-04', -7 * index);
      return { id: weekStart, weekStart, note };
    });
    const { storage, store } = await openStorage();
    await restoreText(store, JSON.stringify(root));

    const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });
});
