import { createSelector } from '@reduxjs/toolkit';
import { isComplete } from '../domain/flow';
import { listReplies } from '../domain/replies';
import { isDue } from '../domain/replyStats';
import { selectFlows } from './flows';
import { selectCourseObjections, selectObjections } from './objections';
import { selectReplyStats } from './replyStats';
import { selectCourse } from './settings';

export const selectCourseFlows = createSelector([selectFlows, selectCourse], (flows, course) =>
  flows.filter(flow => flow.course === course),
);

export const selectCompleteFlowCount = state => selectCourseFlows(state).filter(isComplete).length;

/** The replies of both courses. */
export const selectAllReplies = createSelector([selectFlows, selectObjections], listReplies);

/** The replies that Quick comeback and the player use. */
export const selectCourseReplies = createSelector(
  [selectCourseFlows, selectCourseObjections],
  listReplies,
);

export const selectDueReplyCount = createSelector(
  [selectCourseReplies, selectReplyStats, (state, today) => today],
  (replies, statsByStepId, today) =>
    replies.filter(reply => isDue(statsByStepId[reply.stepId], today)).length,
);
