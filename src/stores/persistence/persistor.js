import { isAnyOf } from '@reduxjs/toolkit';
import { toMonth } from '../../domain/calendar';
import { indexById } from '../../domain/collections';
import { settingsChanged } from '../settings';
import { writeFailed, writeRecovered, selectHasWriteFailed } from '../storageStatus';
import { logChanged, stateReplaced } from './actions';
import { diffState } from './diffState';
import { COLLECTION_NAMES } from './format';

export const RETRY_DELAY_MS = 5000;

const NO_DATA = { documents: {}, tables: {} };

const isOnboardingAction = isAnyOf(settingsChanged, stateReplaced);

/**
 * Keeps `database` in step with a Redux store. Actions dispatched in the same tick are written in
 * one transaction. After a failure the changes stay in memory and the write is retried.
 */
export function createPersistor(database) {
  let store;
  let savedState;
  let unsavedLogChanges = [];
  let queue = Promise.resolve();
  let queuedFlush = null;
  let retryTimer = null;
  let isErased = false;

  function enqueue(task) {
    const result = queue.then(task);
    // The caller handles a rejection of `result`; the queue only needs to know that it settled.
    queue = Promise.allSettled([result]);
    return result;
  }

  async function writeChanges() {
    queuedFlush = null;
    clearTimeout(retryTimer);
    const state = store.getState();
    const logChangeCount = unsavedLogChanges.length;
    const { documents, changes } = diffState(savedState, state);
    try {
      await database.commit({ documents, changes: [...changes, ...unsavedLogChanges] });
    } catch {
      store.dispatch(writeFailed());
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      return false;
    }
    savedState = state;
    unsavedLogChanges = unsavedLogChanges.slice(logChangeCount);
    if (selectHasWriteFailed(store.getState())) store.dispatch(writeRecovered());
    return true;
  }

  function flush() {
    queuedFlush ??= enqueue(writeChanges);
    return queuedFlush;
  }

  const middleware = () => next => action => {
    // Screens dispatch as they close after an erasure: a drill logs its time, for example.
    if (isErased && !isOnboardingAction(action)) return action;
    isErased = false;

    const result = next(action);
    if (logChanged.match(action)) {
      const { table, removed, added } = action.payload;
      removed.forEach(record => unsavedLogChanges.push({ table, type: 'remove', record }));
      added.forEach(record => unsavedLogChanges.push({ table, type: 'insert', record }));
    }
    if (!writeFailed.match(action)) flush();
    return result;
  };

  function attachStore(createdStore) {
    store = createdStore;
    savedState = store.getState();
  }

  /** Removes replaced data from storage, retrying until it succeeds. */
  function removeStaleKeys() {
    return enqueue(database.removeStaleKeys).catch(() => {
      setTimeout(removeStaleKeys, RETRY_DELAY_MS);
    });
  }

  function replaceState({ documents, tables }) {
    const collections = COLLECTION_NAMES.map(name => [name, indexById(tables[name] ?? [])]);
    unsavedLogChanges = [];
    store.dispatch(stateReplaced({ ...documents, ...Object.fromEntries(collections) }));
    savedState = store.getState();
  }

  /**
   * Atomically replaces storage and the Redux state with `{ documents, tables }`, dropping unsaved
   * changes. Rejects, with nothing changed, if a write fails. Either way, the generation that is
   * not in use is removed, so that a failure on a full disk gives the space back.
   */
  function replaceAll(data, onProgress) {
    return enqueue(async () => {
      await database.replaceAll(data, onProgress);
      replaceState(data);
    }).finally(removeStaleKeys);
  }

  /** Replaces all data with none, and ignores actions until onboarding or a restore. */
  function eraseAll() {
    return enqueue(async () => {
      await database.replaceAll(NO_DATA);
      replaceState(NO_DATA);
      isErased = true;
    }).finally(removeStaleKeys);
  }

  /** Returns the months in which a log has or had records, in ascending order. */
  function listLogMonths(table) {
    const unsavedMonths = unsavedLogChanges
      .filter(change => change.table === table)
      .map(change => toMonth(change.record.date));
    return [...new Set([...database.listPartitions(table), ...unsavedMonths])].sort();
  }

  function readLogMonth(table, month) {
    return enqueue(async () => {
      const storedRecords = await database.readPartition(table, month);
      const recordsById = new Map(storedRecords.map(record => [record.id, record]));
      for (const change of unsavedLogChanges) {
        if (change.table !== table || toMonth(change.record.date) !== month) continue;
        if (change.type === 'remove') recordsById.delete(change.record.id);
        else recordsById.set(change.record.id, change.record);
      }
      return [...recordsById.values()];
    });
  }

  return {
    middleware,
    attachStore,
    flush,
    removeStaleKeys,
    replaceAll,
    eraseAll,
    listLogMonths,
    readLogMonth,
  };
}
