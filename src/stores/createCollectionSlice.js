import { createAction, createSelector } from '@reduxjs/toolkit';
import { copyRecordMap } from '../domain/collections';

/**
 * Creates the slice of a stored collection, whose state is `{ [id]: record }`. It has the actions
 * `saved(record)` and `removed(id)` and the selectors `selectEntities`, `selectAll` (in no
 * particular order) and `selectById`.
 */
export function createCollectionSlice(name) {
  const saved = createAction(`${name}/saved`);
  const removed = createAction(`${name}/removed`);

  // Not createSlice, whose Immer would deep-freeze every record during the first save.
  function reducer(state = {}, action) {
    if (!saved.match(action) && !removed.match(action)) return state;
    const recordsById = copyRecordMap(state);
    if (saved.match(action)) recordsById[action.payload.id] = action.payload;
    else delete recordsById[action.payload];
    return recordsById;
  }

  const selectEntities = state => state[name];
  return {
    reducerPath: name,
    reducer,
    actions: { saved, removed },
    selectors: {
      selectEntities,
      selectAll: createSelector([selectEntities], entities => Object.values(entities)),
      selectById: (state, id) => selectEntities(state)[id],
    },
  };
}
