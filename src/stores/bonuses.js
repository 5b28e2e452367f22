import { nanoid } from '@reduxjs/toolkit';
import { createCollectionSlice } from './createCollectionSlice';

export const bonusesSlice = createCollectionSlice('bonuses');

export const { removed: bonusRemoved } = bonusesSlice.actions;

export const { selectAll: selectBonuses, selectById: selectBonus } = bonusesSlice.selectors;

/** Creates a bonus, or updates the one with `id`. A month can have any number of bonuses. */
export function saveBonus({ id = nanoid(), ...fields }) {
  return bonusesSlice.actions.saved({ id, ...fields });
}
