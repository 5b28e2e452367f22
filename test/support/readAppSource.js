import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

/** Returns the text of all shipped JavaScript under src/, concatenated. */
export function readAppSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.test)\.jsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}
