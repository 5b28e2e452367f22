import {
  COLLECTION_NAMES,
  MANIFEST_KEY,
  parseStorageKey,
  serializeManifest,
  toStorageKey,
} from './format';
import { parseChunk } from './readSnapshot';
import { stageChanges, stageTables } from './stageChanges';
import { StorageError } from './StorageError';

const CHUNKS_PER_BATCH = 50;

function serializeEntries(generation, entries) {
  return Object.fromEntries(
    entries.map(([path, value]) => [toStorageKey(generation, path), JSON.stringify(value)]),
  );
}

/**
 * Chunked tables over a key-value `storage` whose setMany is atomic. `initialLayout` comes from
 * readSnapshot. Calls must not overlap.
 */
export function createDatabase(storage, initialLayout) {
  let layout = initialLayout;

  async function readChunks(paths) {
    const keys = paths.map(path => toStorageKey(layout.generation, path));
    const values = await storage.getMany(keys);
    return keys.flatMap(key => parseChunk(key, values[key]));
  }

  /** Resolves to null for a damaged chunk, so that it does not block every later commit. */
  async function readChunk(path) {
    try {
      return layout.collectionChunks.get(path) ?? (await readChunks([path]));
    } catch (error) {
      if (error instanceof StorageError) return null;
      throw error;
    }
  }

  // Keys without a manifest read as corruption, so the first write includes one.
  async function writeValues(values) {
    const manifest = { [MANIFEST_KEY]: serializeManifest(layout.generation) };
    await storage.setMany(layout.hasManifest ? values : { ...manifest, ...values });
    layout.hasManifest = true;
  }

  function updateLayout({ chunks, chunkCounts }) {
    chunkCounts.forEach((count, path) => layout.chunkCounts.set(path, count));
    chunks.forEach((records, path) => {
      const [table] = path.split('/');
      if (COLLECTION_NAMES.includes(table)) layout.collectionChunks.set(path, records);
    });
  }

  /** Writes changed `documents` and record `changes` in one transaction. */
  async function commit({ documents, changes }) {
    const staged = await stageChanges(changes, layout.chunkCounts, readChunk);
    const entries = [...Object.entries(documents), ...staged.chunks];
    if (entries.length === 0) return;
    await writeValues(serializeEntries(layout.generation, entries));
    updateLayout(staged);
  }

  /** Removes the keys of every generation but the current one. */
  async function removeStaleKeys() {
    const staleKeys = (await storage.getAllKeys()).filter(
      key => key !== MANIFEST_KEY && parseStorageKey(key).generation !== layout.generation,
    );
    if (staleKeys.length > 0) await storage.removeMany(staleKeys);
  }

  /**
   * Replaces all data. The next generation is written beside the current one and takes effect
   * with the manifest, so an interruption leaves either all of the old data or all of the new.
   */
  async function replaceAll({ documents, tables }, onProgress) {
    await removeStaleKeys();
    const generation = layout.generation + 1;
    const staged = stageTables(tables);
    const entries = [...staged.chunks];
    for (let start = 0; start < entries.length; start += CHUNKS_PER_BATCH) {
      const batch = entries.slice(start, start + CHUNKS_PER_BATCH);
      await writeValues(serializeEntries(generation, batch));
      onProgress?.((start + batch.length) / entries.length);
    }
    await writeValues({
      ...serializeEntries(generation, Object.entries(documents)),
      [MANIFEST_KEY]: serializeManifest(generation),
    });
    layout = { ...layout, generation, chunkCounts: new Map(), collectionChunks: new Map() };
    updateLayout(staged);
  }

  function listPartitions(table) {
    return [...layout.chunkCounts.keys()]
      .map(path => path.split('/'))
      .filter(([name]) => name === table)
      .map(([, partition]) => partition);
  }

  function readPartition(table, partition) {
    const partitionPath = `${table}/${partition}`;
    const length = layout.chunkCounts.get(partitionPath) ?? 0;
    return readChunks(Array.from({ length }, (_, index) => `${partitionPath}/${index}`));
  }

  return { commit, replaceAll, removeStaleKeys, listPartitions, readPartition };
}
