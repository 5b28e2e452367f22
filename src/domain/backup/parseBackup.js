import { BackupError } from './BackupError';
import { forEachBatch } from './forEachBatch';
import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  REPLACEMENT_CHARACTER,
  STORAGE_DUMP_APP_ID,
} from './format';
import {
  BACKUP_TABLE_NAMES,
  parseBookTimer,
  parsePreferences,
  RECORD_PARSERS,
} from './recordParsers';
import {
  createEnumParser,
  createRecordParser,
  parseArray,
  parseAtPath,
  parseInstant,
  throwInvalidValue,
} from './valueParsers';

const APP_MEMBER_PATTERN = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP_ID}"`);
const UTF16_APP_ID = [...BACKUP_APP_ID].join('\0');

function mapTableNames(getValue) {
  return Object.fromEntries(BACKUP_TABLE_NAMES.map(table => [table, getValue(table)]));
}

const parseRoot = createRecordParser({
  formatVersion: createEnumParser([BACKUP_FORMAT_VERSION]),
  exportedAt: parseInstant,
  settings: parsePreferences,
  bookTimer: parseBookTimer,
  ...mapTableNames(() => parseArray),
});

function parseJson(text) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (cause) {
    if (json === '' || APP_MEMBER_PATTERN.test(json)) throw new BackupError('truncated', { cause });
    throw new BackupError(json.includes(UTF16_APP_ID) ? 'wrongEncoding' : 'foreign', { cause });
  }
}

/** Returns a function that parses one record and refuses a unique key that it has seen before. */
function createTableRecordParser() {
  const idsByTable = mapTableNames(() => new Set());
  const salaryMonths = new Set();
  const stepIds = new Set();

  function addUniqueKey(keys, key, ...path) {
    if (keys.has(key)) throwInvalidValue('duplicate', path);
    keys.add(key);
  }

  return (value, table, index) => {
    const record = parseAtPath(RECORD_PARSERS[table], value, table, index);
    addUniqueKey(idsByTable[table], record.id, table, index, 'id');
    if (table === 'salaryMonths') addUniqueKey(salaryMonths, record.month, table, index, 'month');
    if (table === 'objections') addUniqueKey(stepIds, record.stepId, table, index, 'stepId');
    if (table === 'flows') {
      record.steps.forEach((step, stepIndex) =>
        addUniqueKey(stepIds, step.id, table, index, 'steps', stepIndex, 'id'),
      );
    }
    return record;
  };
}

/**
 * Resolves to the `{ exportedAt, settings, bookTimer, tables }` of a backup file's `text`, or
 * rejects with a BackupError. See forEachBatch for `onProgress`.
 */
export async function parseBackup(text, onProgress) {
  const root = parseJson(text);
  if (root?.app === STORAGE_DUMP_APP_ID) throw new BackupError('storageDump');
  if (root?.app !== BACKUP_APP_ID) throw new BackupError('foreign');
  if (Number.isInteger(root.formatVersion) && root.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) throw new BackupError('wrongEncoding');

  const { exportedAt, settings, bookTimer } = parseRoot(root);
  const parseRecord = createTableRecordParser();
  const tables = mapTableNames(() => []);
  await forEachBatch(
    mapTableNames(table => root[table]),
    (values, table, startIndex) =>
      values.forEach((value, index) =>
        tables[table].push(parseRecord(value, table, startIndex + index)),
      ),
    onProgress,
  );
  return { exportedAt, settings, bookTimer, tables };
}
