import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * Creates the slice of a stored collection, whose state is `{ [id]: record }`. It has the actions
 * `saved(record)` and `removed(id)` and the selectors `selectEntities`, `selectAll` (in no
 * particular order) and `selectById`.
 */
export function createCollectionSlice(name) {
  const slice = createSlice({
    name,
    initialState: {},
    reducers: {
      saved(state, { payload: record }) {
        state[record.id] = record;
      },
      removed(state, { payload: id }) {
        delete state[id];
      },
    },
  });
  const selectEntities = state => state[name];
  return {
    ...slice,
    selectors: {
      selectEntities,
      selectAll: createSelector([selectEntities], entities => Object.values(entities)),
      selectById: (state, id) => selectEntities(state)[id],
    },
  };
}
