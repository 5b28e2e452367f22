import { toIsoString, toLocalDate } from './calendar';
import { sumBy } from './collections';
import { getDrawWeight } from './replyStats';

export const ROUNDS_PER_SESSION = 10;
export const ROUND_TIMEOUT_MS = 3000;
/** The draw never repeats a reply back to back, so it needs two. */
export const MIN_REPLY_COUNT = 2;

/** Draws a reply other than `previousStepId`, by weight. `randomValue` is in [0, 1). */
export function drawReply({ replies, statsByStepId, previousStepId, today, randomValue }) {
  const candidates = replies.filter(reply => reply.stepId !== previousStepId);
  const weights = candidates.map(reply => getDrawWeight(statsByStepId[reply.stepId], today));
  let remainingWeight = randomValue * sumBy(weights, Number);
  for (let index = 0; index < candidates.length - 1; index += 1) {
    remainingWeight -= weights[index];
    if (remainingWeight < 0) return candidates[index];
  }
  return candidates[candidates.length - 1];
}

/** Creates the record of a round. An answer at or after the timeout is a miss. */
export function createRound({ id, reply, recalled, startTimestamp, endTimestamp }) {
  const elapsedMs = Math.max(0, endTimestamp - startTimestamp);
  return {
    id,
    flowId: reply.flowId,
    stepIndex: reply.stepIndex,
    stepId: reply.stepId,
    phase: reply.phase,
    recalled: recalled && elapsedMs < ROUND_TIMEOUT_MS,
    responseMs: Math.min(elapsedMs, ROUND_TIMEOUT_MS),
    at: toIsoString(endTimestamp),
    date: toLocalDate(endTimestamp),
  };
}

/** Summarises `results` (`{ reply, round }`). Times are over recalled rounds, or null without any. */
export function summarizeSession(results) {
  const responseTimes = results
    .filter(({ round }) => round.recalled)
    .map(({ round }) => round.responseMs);
  const missedReplies = results.filter(({ round }) => !round.recalled).map(({ reply }) => reply);
  const recalledCount = responseTimes.length;
  return {
    recalledCount,
    averageMs: recalledCount > 0 ? sumBy(responseTimes, Number) / recalledCount : null,
    fastestMs: recalledCount > 0 ? Math.min(...responseTimes) : null,
    missedReplies: [...new Map(missedReplies.map(reply => [reply.stepId, reply])).values()],
  };
}
