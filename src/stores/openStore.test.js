import { createSample } from '../../dev/samples/createSample';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { buildFlow } from '../../test/support/practiceActions';
import { createRound } from '../domain/comeback';
import { TEXT_LIMITS } from '../domain/text';
import { deleteObjection, saveObjection, selectObjections } from './objections';
import { openStore } from './openStore';
import { flushWrites, logChanged, readLogMonth } from './persistence/actions';
import { RETRY_DELAY_MS } from './persistence/persistor';
import { recordRound } from './rounds';
import { settingsChanged } from './settings';
import { selectHasWriteFailed } from './storageStatus';

const NOW = new Date(2027, 0, 8, 9).getTime();
const MAX_VALUE_BYTES = 500_000;
const OBJECTION = { phase: 1, customerLine: 'No budget', reply: 'When is it set?' };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function createTestRound(id) {
  const reply = { flowId: 'appointment-1', stepIndex: 0, stepId: 'step', phase: 1 };
  return createRound({ id, reply, recalled: true, startTimestamp: NOW, endTimestamp: NOW + 900 });
}

async function storeActions(storage, ...actions) {
  const store = await openStore({ storage });
  for (const action of actions) await store.dispatch(action);
  await store.dispatch(flushWrites());
  return store;
}

const replaceAll =
  data =>
  (dispatch, getState, { persistor }) =>
    persistor.replaceAll(data);

function getLargestValueBytes(storage) {
  return Math.max(...[...storage.values.values()].map(value => Buffer.byteLength(value)));
}

describe('launch', () => {
  test('a first launch writes nothing', async () => {
    const storage = createMemoryStorage();
    await storeActions(storage);

    expect(storage.writes).toEqual([]);
  });

  test('a relaunch has the state of the last flush', async () => {
    const storage = createMemoryStorage();
    const store = await storeActions(
      storage,
      buildFlow(),
      saveObjection(OBJECTION),
      recordRound(createTestRound('a')),
    );

    expect((await openStore({ storage })).getState()).toEqual(store.getState());
  });

  test('launch reads no log', async () => {
    const storage = createMemoryStorage();
    await storeActions(storage, replaceAll(createSample('demo', 'en', NOW)));
    storage.reads.length = 0;
    await openStore({ storage });

    expect(storage.reads.filter(key => key.includes('/dailyTotals/'))).not.toEqual([]);
    expect(storage.reads.filter(key => /\/(sessions|rounds)\//.test(key))).toEqual([]);
  });

  const manifest = '{"formatVersion":1,"generation":1}';
  test.each([
    ['a value that is not JSON', { manifest, '1/goals/all/0': '[{"id":' }, 'corrupt'],
    ['a chunk that is not an array', { manifest, '1/goals/all/0': '{}' }, 'corrupt'],
    ['data without a manifest', { '1/settings': '{}' }, 'corrupt'],
    ['a newer format', { manifest: '{"formatVersion":2,"generation":1}' }, 'newer_format'],
  ])('%s is rejected and not overwritten', async (description, values, code) => {
    const storage = createMemoryStorage(values);

    await expect(openStore({ storage })).rejects.toMatchObject({ code });
    expect(Object.fromEntries(storage.values)).toEqual(values);
  });
});

describe('saving', () => {
  test('a round writes only its log chunk, its reply history and its day, in one transaction', async () => {
    const storage = createMemoryStorage();
    const store = await storeActions(storage, replaceAll(createSample('demo', 'en', NOW)));
    storage.writes.length = 0;
    store.dispatch(recordRound(createTestRound('a')));
    await store.dispatch(flushWrites());

    const tablesByWrite = storage.writes.map(entries =>
      Object.keys(entries)
        .map(key => key.split('/')[1])
        .sort(),
    );
    expect(tablesByWrite).toEqual([['dailyTotals', 'replyStats', 'rounds']]);
  });

  test('an action that changes nothing writes nothing', async () => {
    const storage = createMemoryStorage();
    await storeActions(storage, settingsChanged({ course: 'appointment' }));

    expect(storage.writes).toEqual([]);
  });

  test('a deleted record leaves storage', async () => {
    const storage = createMemoryStorage();
    const store = await storeActions(storage, saveObjection(OBJECTION));
    await storeActions(storage, deleteObjection(selectObjections(store.getState())[0]));

    expect([...storage.values.values()].join()).not.toContain(OBJECTION.customerLine);
  });

  test('100,000 rounds on one date are all kept, in values under 500 kB', async () => {
    const storage = createMemoryStorage();
    const round = createTestRound('');
    const added = Array.from({ length: 100_000 }, (_, index) => ({
      ...round,
      id: `round-${index}`,
    }));
    await storeActions(
      storage,
      replaceAll({ documents: {}, tables: { rounds: added.slice(500) } }),
    );
    await storeActions(storage, logChanged({ table: 'rounds', added: added.slice(0, 500) }));

    const relaunchedStore = await openStore({ storage });
    expect(await relaunchedStore.dispatch(readLogMonth('rounds', '2027-01'))).toHaveLength(100_000);
    expect(getLargestValueBytes(storage)).toBeLessThan(MAX_VALUE_BYTES);
  });

  test('objections of the longest text stay in values under 500 kB', async () => {
    // JSON writes a control character as six bytes, the most for one code point.
    const text = '\u0001'.repeat(TEXT_LIMITS.line);
    const storage = createMemoryStorage();
    const actions = Array.from({ length: 200 }, () =>
      saveObjection({ phase: 1, customerLine: text, reply: text }),
    );
    await storeActions(storage, ...actions);

    expect(getLargestValueBytes(storage)).toBeLessThan(MAX_VALUE_BYTES);
  });
});

describe('a failed write', () => {
  async function failOneWrite() {
    const storage = createMemoryStorage();
    const store = await openStore({ storage });
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    store.dispatch(recordRound(createTestRound('a')));
    return { storage, store, isSaved: await store.dispatch(flushWrites()) };
  }

  test('is reported', async () => {
    const { store, isSaved } = await failOneWrite();

    expect(isSaved).toBe(false);
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  test('keeps the record readable from memory', async () => {
    const { store } = await failOneWrite();

    expect(await store.dispatch(readLogMonth('rounds', '2027-01'))).toHaveLength(1);
  });

  test('is retried without further action', async () => {
    const { storage, store } = await failOneWrite();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    const relaunchedStore = await openStore({ storage });
    expect(await relaunchedStore.dispatch(readLogMonth('rounds', '2027-01'))).toHaveLength(1);
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });
});
