import { sumBy } from '../collections';

const RECORDS_PER_BATCH = 4000;

/**
 * Maps every record of `tables` (`{ [table]: records }`) with `mapRecord(record, table, index)`.
 * Awaits `onProgress(ratio)` between batches, so the caller can yield to the event loop.
 */
export async function mapTables(tables, mapRecord, onProgress) {
  const totalCount = sumBy(Object.values(tables), records => records.length);
  const mappedTables = {};
  let mappedCount = 0;
  for (const [table, records] of Object.entries(tables)) {
    mappedTables[table] = [];
    for (let index = 0; index < records.length; index += 1) {
      mappedTables[table].push(mapRecord(records[index], table, index));
      mappedCount += 1;
      if (mappedCount % RECORDS_PER_BATCH === 0) await onProgress?.(mappedCount / totalCount);
    }
  }
  return mappedTables;
}
