/** Calls `createRecord(index, dayOffset)` for `count` records spread over days that end today. */
export function spreadOverDays(count, dayCount, createRecord) {
  return Array.from({ length: count }, (_, index) =>
    createRecord(index, 0 - Math.floor(((count - 1 - index) * dayCount) / count)),
  );
}
