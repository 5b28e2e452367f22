import { createCollectionSlice } from './createCollectionSlice';

export const replyStatsSlice = createCollectionSlice('replyStats');

export const { saved: replyStatsSaved, removed: replyStatsRemoved } = replyStatsSlice.actions;

export const { selectEntities: selectReplyStats } = replyStatsSlice.selectors;
