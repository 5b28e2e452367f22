import { useState } from 'react';
import { useStore } from 'react-redux';

/**
 * Returns the record with `id` as it was when the editor opened, or undefined for a new record.
 * The editor therefore keeps its content while it slides away after a save or a deletion.
 */
export function useEditedRecord(selectById, id) {
  const store = useStore();
  const [record] = useState(() => selectById(store.getState(), id));
  return record;
}
