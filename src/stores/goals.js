import { createCollectionSlice } from './createCollectionSlice';

export const goalsSlice = createCollectionSlice('goals');

export const { selectAll: selectGoals } = goalsSlice.selectors;
