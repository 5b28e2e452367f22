// A suggestion is the next thing to practise: `{ kind }` plus the fields that its rule adds.
import { toLocalDate } from './calendar';
import { PHASES } from './catalog';
import { sortBy } from './collections';
import { MIN_REPLY_COUNT, ROUNDS_PER_SESSION } from './comeback';
import { sumStudySeconds } from './dailyTotals';
import { hasDraft, isComplete } from './flow';
import { listGoalsDueSoon } from './goals';
import { listQueuedItemIds } from './quiz';
import { summarizeRecall } from './recall';
import { isDue } from './replyStats';
import { toMinutes } from './studyTime';

function isOnDate(isoInstant, date) {
  return toLocalDate(Date.parse(isoInstant)) === date;
}

function hasStudiedToday({ totalsByDate, today }, skillId) {
  return toMinutes(sumStudySeconds(totalsByDate, [today], skillId)) > 0;
}

// Daily totals cover both courses, so the reply history tells whether this one was drilled.
function hasFinishedComebackToday({ totalsByDate, today, replies, statsByStepId }) {
  return (
    summarizeRecall(totalsByDate, [today]).roundCount >= ROUNDS_PER_SESSION &&
    replies.some(reply => statsByStepId[reply.stepId]?.reviewDate === today)
  );
}

function isSkillDoneToday(context, skillId) {
  return (
    hasStudiedToday(context, skillId) ||
    (skillId === 'comeback' && hasFinishedComebackToday(context))
  );
}

function findDraftPhase(flows) {
  return PHASES.find(phase => flows.some(flow => flow.phase === phase && hasDraft(flow)));
}

function suggestFirstFlow({ flows }) {
  if (flows.some(isComplete)) return null;
  const phase = findDraftPhase(flows);
  return phase ? { kind: 'draft', phase } : { kind: 'firstFlow', phase: PHASES[0] };
}

function suggestDueReplies(context) {
  const { replies, statsByStepId, today } = context;
  if (replies.length < MIN_REPLY_COUNT || hasFinishedComebackToday(context)) return null;
  const count = replies.filter(reply => isDue(statsByStepId[reply.stepId], today)).length;
  return count > 0 ? { kind: 'dueReplies', count } : null;
}

function suggestDraft(context) {
  const phase = findDraftPhase(context.flows);
  return phase && !hasStudiedToday(context, 'situation') ? { kind: 'draft', phase } : null;
}

function suggestProduct(context) {
  if (hasStudiedToday(context, 'product')) return null;
  const unfinishedProducts = context.products.filter(({ currentWeek }) => currentWeek !== 'done');
  const [product] = sortBy(unfinishedProducts, ({ startedAt }) => startedAt);
  return product ? { kind: `productWeek${product.currentWeek}`, product } : null;
}

function suggestReviewQueue({ quizResults, today }) {
  const isReviewedToday = quizResults.some(
    result => result.bookId === null && isOnDate(result.takenAt, today),
  );
  if (isReviewedToday) return null;
  const count = listQueuedItemIds(quizResults).length;
  return count > 0 ? { kind: 'reviewQueue', count } : null;
}

function suggestGoalSkill(context) {
  for (const goal of listGoalsDueSoon(context.activeGoals, context.today)) {
    const skillId = goal.skillIds.find(id => !isSkillDoneToday(context, id));
    if (skillId) return { kind: 'goalSkill', goal, skillId };
  }
  return null;
}

function suggestNextFlow({ flows, today }) {
  if (flows.some(flow => isOnDate(flow.updatedAt, today))) return null;
  const phase = PHASES.find(candidate => !flows.some(flow => flow.phase === candidate));
  return phase ? { kind: 'nextFlow', phase } : null;
}

const RULES_BY_PRIORITY = [
  suggestFirstFlow,
  suggestDueReplies,
  suggestDraft,
  suggestProduct,
  suggestReviewQueue,
  suggestGoalSkill,
  suggestNextFlow,
];

/**
 * Returns the first suggestion that has not been done today. `context` holds `today`, the current
 * course's `flows` and `replies`, `statsByStepId`, `totalsByDate`, `products`, `quizResults`, and
 * `activeGoals` in order of due date.
 */
export function suggestPractice(context) {
  for (const applyRule of RULES_BY_PRIORITY) {
    const suggestion = applyRule(context);
    if (suggestion) return suggestion;
  }
  return { kind: 'allDone' };
}
