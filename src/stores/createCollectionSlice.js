import { createAction, createSelector } from '@reduxjs/toolkit';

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
    if (saved.match(action)) return { ...state, [action.payload.id]: action.payload };
    if (!removed.match(action)) return state;
    const remainingRecords = { ...state };
    delete remainingRecords[action.payload];
    return remainingRecords;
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
