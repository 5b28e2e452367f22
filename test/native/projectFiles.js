import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolveProjectPath(relativePath) {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function listProjectDirectory(relativePath) {
  return readdirSync(resolveProjectPath(relativePath));
}
