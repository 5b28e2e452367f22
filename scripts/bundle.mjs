// Builds the release JavaScript bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function findUnshippedModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)))
    .filter(modulePath => UNSHIPPED_DIRECTORIES.includes(modulePath.split(path.sep)[0]));
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

const sizesByPlatform = {};

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  const unshippedModules = findUnshippedModules(bundlePath);
  if (unshippedModules.length > 0) {
    console.error(`The ${platform} bundle must not contain ${unshippedModules.join(', ')}`);
    process.exit(1);
  }

  compileBytecode(bundlePath, bytecodePath);
  sizesByPlatform[platform] = {
    JavaScript: formatFileSize(bundlePath),
    'Hermes bytecode': formatFileSize(bytecodePath),
  };
}

console.table(sizesByPlatform);
