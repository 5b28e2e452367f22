import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const BACKUP_TEXT = readFileSync(
  join(__dirname, '../fixtures/format-1-backup.json'),
  'utf8',
);

/** Returns the fixture's text with the value at `path` replaced, or removed if it is undefined. */
export function changeBackupValue(path, value) {
  const root = JSON.parse(BACKUP_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], root);
  parent[path.at(-1)] = value;
  return JSON.stringify(root);
}
