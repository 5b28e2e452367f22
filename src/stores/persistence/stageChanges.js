import { getChunkSize, getPartition, getPartitionPath } from './format';

/**
 * Works out which chunks a list of record changes rewrites. Nothing is written or mutated.
 *
 * @param changes `{ table, type: 'insert' | 'update' | 'remove', record }`, in order
 * @param storedCounts Map from partition path to its stored chunk count
 * @param readStoredChunk async function from chunk path to its stored records, or to null for a
 *   damaged chunk, which is never rewritten
 * @returns Maps of the changed `chunks` by path and the changed `chunkCounts` by partition path
 */
export async function stageChanges(changes, storedCounts, readStoredChunk) {
  const chunks = new Map();
  const chunkCounts = new Map();
  const getChunkCount = path => chunkCounts.get(path) ?? storedCounts.get(path) ?? 0;
  const readChunk = path => chunks.get(path) ?? readStoredChunk(path);

  async function appendRecord(partitionPath, { table, record }) {
    const chunkCount = getChunkCount(partitionPath);
    const lastPath = `${partitionPath}/${chunkCount - 1}`;
    const lastChunk = chunkCount > 0 ? await readChunk(lastPath) : null;
    if (lastChunk && lastChunk.length < getChunkSize(table)) {
      chunks.set(lastPath, [...lastChunk, record]);
    } else {
      chunks.set(`${partitionPath}/${chunkCount}`, [record]);
      chunkCounts.set(partitionPath, chunkCount + 1);
    }
  }

  // Searches from the newest chunk, where a changed log record nearly always is.
  async function replaceRecord(partitionPath, id, replacements) {
    for (let index = getChunkCount(partitionPath) - 1; index >= 0; index -= 1) {
      const path = `${partitionPath}/${index}`;
      const chunk = await readChunk(path);
      if (chunk?.some(record => record.id === id)) {
        chunks.set(
          path,
          chunk.flatMap(record => (record.id === id ? replacements : record)),
        );
        return;
      }
    }
  }

  for (const change of changes) {
    const { table, type, record } = change;
    const partitionPath = getPartitionPath(table, record);
    if (type === 'insert') await appendRecord(partitionPath, change);
    else await replaceRecord(partitionPath, record.id, type === 'update' ? [record] : []);
  }
  return { chunks, chunkCounts };
}

/** Lays out complete `tables` (`{ [table]: records }`) as chunks, in the form of stageChanges. */
export function stageTables(tables) {
  const chunks = new Map();
  const chunkCounts = new Map();
  for (const [table, records] of Object.entries(tables)) {
    const lastChunks = new Map();
    for (const record of records) {
      const partition = getPartition(table, record);
      const lastChunk = lastChunks.get(partition);
      if (lastChunk && lastChunk.length < getChunkSize(table)) {
        lastChunk.push(record);
      } else {
        const partitionPath = getPartitionPath(table, record);
        const chunkIndex = chunkCounts.get(partitionPath) ?? 0;
        const chunk = [record];
        lastChunks.set(partition, chunk);
        chunks.set(`${partitionPath}/${chunkIndex}`, chunk);
        chunkCounts.set(partitionPath, chunkIndex + 1);
      }
    }
  }
  return { chunks, chunkCounts };
}
