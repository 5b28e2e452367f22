import { toIsoString } from '../calendar';
import { forEachBatch } from './forEachBatch';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, REPLACEMENT_CHARACTER } from './format';
import { PREFERENCE_NAMES } from './recordParsers';

function serializeBatch(records, startIndex) {
  const lines = records.map(record => JSON.stringify(record)).join(',\n');
  // parseBackup takes a literal replacement character for a decoding error, so it is escaped.
  return (startIndex === 0 ? '\n' : ',\n') + lines.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/**
 * Resolves to the JSON text of a backup, one record a line. Records are serialized in batches (see
 * forEachBatch), because one JSON.stringify of years of data would block the UI.
 */
export async function serializeBackup({ settings, bookTimer, tables }, timestamp, onProgress) {
  const header = JSON.stringify({
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: toIsoString(timestamp),
    settings: Object.fromEntries(PREFERENCE_NAMES.map(name => [name, settings[name]])),
    bookTimer,
  });
  const batchesByTable = new Map(Object.keys(tables).map(table => [table, []]));
  await forEachBatch(
    tables,
    (records, table, startIndex) =>
      batchesByTable.get(table).push(serializeBatch(records, startIndex)),
    onProgress,
  );
  const tableParts = [...batchesByTable].flatMap(([table, batches]) => [
    `,\n"${table}":[`,
    ...batches,
    '\n]',
  ]);
  // The tables go before the header's closing brace.
  return [header.slice(0, -1), ...tableParts, '}'].join('');
}
