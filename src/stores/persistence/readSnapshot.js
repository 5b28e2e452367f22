import { isObject } from '../../domain/collections';
import {
  COLLECTION_NAMES,
  DOCUMENT_NAMES,
  FORMAT_VERSION,
  MANIFEST_KEY,
  parseStorageKey,
} from './format';
import { StorageError } from './StorageError';

export const FIRST_GENERATION = 1;

const isChunk = value =>
  Array.isArray(value) && value.every(record => typeof record?.id === 'string');

function parseValue(key, text, hasExpectedShape) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new StorageError('corrupt', `The value of key "${key}" is not JSON`, { cause });
  }
  if (!hasExpectedShape(value)) {
    throw new StorageError('corrupt', `The value of key "${key}" has an unexpected shape`);
  }
  return value;
}

export function parseChunk(key, text) {
  return parseValue(key, text, isChunk);
}

function parseGeneration(manifestText) {
  const { formatVersion, generation } = parseValue(MANIFEST_KEY, manifestText, isObject);
  if (formatVersion > FORMAT_VERSION) {
    throw new StorageError('newer_format', `formatVersion ${formatVersion} > ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION || !Number.isInteger(generation)) {
    throw new StorageError('corrupt', 'The manifest has an invalid formatVersion or generation');
  }
  return generation;
}

function countChunks(parsedKeys) {
  const chunkCounts = new Map();
  for (const { name, partition, chunkIndex } of parsedKeys) {
    if (partition === undefined) continue;
    const path = `${name}/${partition}`;
    chunkCounts.set(path, Math.max(chunkCounts.get(path) ?? 0, chunkIndex + 1));
  }
  return chunkCounts;
}

/**
 * Reads the documents and collections of the current generation. Logs are counted, not read.
 * Returns the Redux `state` and the `layout` that later writes build on.
 */
export async function readSnapshot(storage) {
  const [allKeys, manifestValues] = await Promise.all([
    storage.getAllKeys(),
    storage.getMany([MANIFEST_KEY]),
  ]);
  const hasManifest = allKeys.length > 0;
  const generation = hasManifest ? parseGeneration(manifestValues[MANIFEST_KEY]) : FIRST_GENERATION;

  const parsedKeys = allKeys.map(parseStorageKey).filter(key => key.generation === generation);
  const documentKeys = parsedKeys.filter(({ name }) => DOCUMENT_NAMES.includes(name));
  const chunkKeys = parsedKeys.filter(({ name }) => COLLECTION_NAMES.includes(name));
  const values = await storage.getMany([...documentKeys, ...chunkKeys].map(({ key }) => key));

  const state = Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}]));
  for (const { key, name } of documentKeys) {
    state[name] = parseValue(key, values[key], isObject);
  }
  const collectionChunks = new Map();
  for (const { key, name, partition, chunkIndex } of chunkKeys) {
    const records = parseChunk(key, values[key]);
    collectionChunks.set(`${name}/${partition}/${chunkIndex}`, records);
    for (const record of records) state[name][record.id] = record;
  }

  const chunkCounts = countChunks(parsedKeys);
  const hasStaleKeys = allKeys.length > parsedKeys.length + 1;
  return {
    state,
    hasStaleKeys,
    layout: { generation, hasManifest, chunkCounts, collectionChunks },
  };
}
