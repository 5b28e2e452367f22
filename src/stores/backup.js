// Each `onProgress` receives a ratio from 0 to 1.
import { BackupError } from '../domain/backup/BackupError';
import { MAX_BACKUP_BYTES } from '../domain/backup/format';
import { forEachBatch } from '../domain/backup/forEachBatch';
import { parseBackup } from '../domain/backup/parseBackup';
import { BACKUP_TABLE_NAMES } from '../domain/backup/recordParsers';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { accumulateLog } from '../domain/dailyTotals';
import { selectPendingDeletion } from './account';
import { LOG_NAMES } from './persistence/format';
import { StorageError } from './persistence/StorageError';
import { selectSettings } from './settings';

/** Returns the progress callback of a stage that covers `start` to `end` of the whole task. */
function scaleProgress(onProgress, start, end) {
  return ratio => onProgress?.(start + ratio * (end - start));
}

/** Returns a progress callback that, when awaited, lets the UI paint and handle input. */
function yieldAfterProgress(onProgress) {
  return ratio => {
    onProgress?.(ratio);
    return new Promise(resolve => setTimeout(resolve));
  };
}

async function readTables(state, persistor, onProgress) {
  const tables = Object.fromEntries(
    BACKUP_TABLE_NAMES.map(name => [
      name,
      LOG_NAMES.includes(name) ? [] : Object.values(state[name]),
    ]),
  );
  const partitions = LOG_NAMES.flatMap(table =>
    persistor.listLogMonths(table).map(month => ({ table, month })),
  );
  const damagedMonths = new Set();
  for (const [index, { table, month }] of partitions.entries()) {
    try {
      for (const record of await persistor.readLogMonth(table, month)) tables[table].push(record);
    } catch (error) {
      // A retry cannot repair a damaged month, and it must not keep the rest from being exported.
      if (!(error instanceof StorageError)) throw error;
      damagedMonths.add(month);
    }
    onProgress((index + 1) / partitions.length);
  }
  return { tables, damagedMonths: [...damagedMonths].sort() };
}

/** Resolves to a backup's JSON `text` and the `damagedMonths` whose logs it lacks. */
export function exportBackup(onProgress) {
  return async (dispatch, getState, { persistor }) => {
    const state = getState();
    const { tables, damagedMonths } = await readTables(
      state,
      persistor,
      scaleProgress(onProgress, 0, 0.5),
    );
    const text = await serializeBackup(
      { settings: state.settings, bookTimer: state.bookTimer, tables },
      Date.now(),
      yieldAfterProgress(scaleProgress(onProgress, 0.5, 1)),
    );
    return { text, damagedMonths };
  };
}

/** Reads and validates a `file` from `files.pickTextFile`. Rejects with a BackupError. */
export async function readBackupFile(file, onProgress) {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const text = await file.readText().catch(cause => {
    throw new BackupError('unreadable', { cause });
  });
  return parseBackup(text, yieldAfterProgress(onProgress));
}

async function recomputeDailyTotals({ sessions, rounds }, onProgress) {
  const totalsByDate = {};
  const addRecords = (records, table) => accumulateLog(totalsByDate, table, records);
  await forEachBatch({ sessions, rounds }, addRecords, onProgress);
  return Object.values(totalsByDate);
}

/**
 * Replaces all data with `backup`, from readBackupFile. Verification and a pending deletion stay.
 * Rejects, with nothing changed, if a write fails.
 */
export function restoreBackup(backup, onProgress) {
  return async (dispatch, getState, { persistor }) => {
    const dailyTotals = await recomputeDailyTotals(
      backup.tables,
      yieldAfterProgress(scaleProgress(onProgress, 0, 0.25)),
    );
    const pendingDeletion = selectPendingDeletion(getState());
    const documents = {
      settings: { ...selectSettings(getState()), ...backup.settings, onboarded: true },
      bookTimer: backup.bookTimer,
      account: { pendingDeletion: pendingDeletion && { ...pendingDeletion, hasNewData: true } },
    };
    await persistor.replaceAll(
      { documents, tables: { ...backup.tables, dailyTotals } },
      scaleProgress(onProgress, 0.25, 1),
    );
  };
}
