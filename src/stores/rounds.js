import { toLocalDate } from '../domain/calendar';
import { drawReply } from '../domain/comeback';
import { applyRound } from '../domain/replyStats';
import { logChanged } from './persistence/actions';
import { selectCourseReplies } from './replies';
import { replyStatsSaved, selectReplyStats } from './replyStats';

/** Returns a reply of the current course other than `previousStepId`, weak ones more often. */
export function drawNextReply(previousStepId) {
  return (dispatch, getState) =>
    drawReply({
      replies: selectCourseReplies(getState()),
      statsByStepId: selectReplyStats(getState()),
      previousStepId,
      today: toLocalDate(Date.now()),
      randomValue: Math.random(),
    });
}

/** Logs `round` and updates its reply's history. Returns the argument of correctRoundToMissed. */
export function recordRound(round) {
  return (dispatch, getState) => {
    const previousStats = selectReplyStats(getState())[round.stepId];
    dispatch(logChanged({ table: 'rounds', added: [round] }));
    dispatch(replyStatsSaved(applyRound(previousStats, round)));
    return { round, previousStats };
  };
}

/** Rewrites a reply's latest round as a miss, as if it had been recorded so. Returns the round. */
export function correctRoundToMissed({ round, previousStats }) {
  return dispatch => {
    const missedRound = { ...round, recalled: false };
    dispatch(logChanged({ table: 'rounds', removed: [round], added: [missedRound] }));
    dispatch(replyStatsSaved(applyRound(previousStats, missedRound)));
    return missedRound;
  };
}
