import { sumBy } from '../collections';

const RECORDS_PER_BATCH = 4000;

/**
 * Calls `handleBatch(records, table, startIndex)` over `tables` (`{ [table]: records }`), in order.
 * Awaits `onProgress(ratio)` after each batch's worth, so the caller can yield to the event loop.
 */
export async function forEachBatch(tables, handleBatch, onProgress) {
  const totalCount = sumBy(Object.values(tables), records => records.length);
  let handledCount = 0;
  let reportedCount = 0;
  for (const [table, records] of Object.entries(tables)) {
    for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_BATCH) {
      const batch = records.slice(startIndex, startIndex + RECORDS_PER_BATCH);
      handleBatch(batch, table, startIndex);
      handledCount += batch.length;
      if (handledCount - reportedCount >= RECORDS_PER_BATCH) {
        reportedCount = handledCount;
        await onProgress?.(handledCount / totalCount);
      }
    }
  }
}
