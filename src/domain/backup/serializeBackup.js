import { toIsoString } from '../calendar';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, REPLACEMENT_CHARACTER } from './format';
import { mapTables } from './mapTables';
import { PREFERENCE_NAMES } from './recordParsers';

// parseBackup takes a literal replacement character for a decoding error, so it is escaped.
function serializeRecord(record) {
  return JSON.stringify(record).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function joinMembers(members) {
  return `{\n${members.map(([name, json]) => `"${name}":${json}`).join(',\n')}\n}`;
}

/**
 * Resolves to the JSON text of a backup, one record a line. Records are serialized in batches (see
 * mapTables), because one JSON.stringify of years of data would block the UI.
 */
export async function serializeBackup({ settings, bookTimer, tables }, timestamp, onProgress) {
  const header = {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: toIsoString(timestamp),
    settings: Object.fromEntries(PREFERENCE_NAMES.map(name => [name, settings[name]])),
    bookTimer,
  };
  const linesByTable = await mapTables(tables, serializeRecord, onProgress);
  return joinMembers([
    ...Object.entries(header).map(([name, value]) => [name, JSON.stringify(value)]),
    ...Object.entries(linesByTable).map(([table, lines]) => [table, `[\n${lines.join(',\n')}\n]`]),
  ]);
}
