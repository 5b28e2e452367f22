import { createCollectionSlice } from './createCollectionSlice';

export const bonusesSlice = createCollectionSlice('bonuses');

export const { selectAll: selectBonuses } = bonusesSlice.selectors;
