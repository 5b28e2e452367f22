/** An in-memory storage service. `values` is its content; `reads` and `writes` record its calls. */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const reads = [];
  const writes = [];
  return {
    values,
    reads,
    writes,
    async getAllKeys() {
      return [...values.keys()];
    },
    async getMany(keys) {
      reads.push(...keys);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      writes.push(entries);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
