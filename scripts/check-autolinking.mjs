// Fails unless every dependency that has native code autolinks on both Android and iOS.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

// The field of `react-native config` that each platform's build needs to link a library.
const REQUIRED_FIELDS = { android: 'sourceDir', ios: 'podspecPath' };

function hasNativeCode(packageName) {
  return readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName)).some(
    entryName => ['android', 'ios'].includes(entryName) || entryName.endsWith('.podspec'),
  );
}

function listNativeLibraries() {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name));
}

function readAutolinkingConfig() {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = readAutolinkingConfig();
const libraries = listNativeLibraries();

const failures = libraries.flatMap(library =>
  Object.entries(REQUIRED_FIELDS)
    .filter(([platform, field]) => !config.dependencies[library]?.platforms[platform]?.[field])
    .map(([platform]) => `${library} does not autolink on ${platform}`),
);

if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exit(1);
}
console.log(`${libraries.length} native libraries autolink on Android and iOS`);
