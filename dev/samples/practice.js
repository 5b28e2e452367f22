import { getSituationTree } from '../../src/content/situations';
import { createRound, ROUNDS_PER_SESSION } from '../../src/domain/comeback';
import { applyDraft, completeFlow, createStep, findNextNode } from '../../src/domain/flow';
import { listReplies } from '../../src/domain/replies';
import { applyRound } from '../../src/domain/replyStats';
import { TEXT_LIMITS } from '../../src/domain/text';
import { spreadOverDays } from './spread';

const COURSE = 'appointment';
const ROUND_SPACING_MS = 9000;

function createFlow(
  { language, random, fitText, getMorning, counts },
  phase,
  maxStepCount = Infinity,
) {
  const tree = getSituationTree(language, COURSE, phase);
  const steps = [];
  let node = findNextNode(tree, steps);
  while (node && steps.length < maxStepCount) {
    const step = createStep(random.nextId(), node, random.pickItem(node.options));
    steps.push({ ...step, reply: fitText(step.reply, TEXT_LIMITS.line) });
    node = findNextNode(tree, steps);
  }
  const timestamp = Date.parse(getMorning(-counts.days));
  const draft = applyDraft(undefined, { course: COURSE, phase, steps, timestamp });
  return node ? draft : completeFlow(draft, timestamp);
}

function createObjections({ counts, text, random, fitText, getMorning }) {
  return spreadOverDays(counts.objections, counts.days, (index, dayOffset) => {
    const { phase, customerLine, reply } = text.objections[index % text.objections.length];
    const suffix = index < text.objections.length ? '' : ` (${index + 1})`;
    return {
      id: random.nextId(),
      course: COURSE,
      phase,
      customerLine: fitText(customerLine + suffix, TEXT_LIMITS.line),
      reply: reply && fitText(reply, TEXT_LIMITS.line),
      stepId: random.nextId(),
      createdAt: getMorning(dayOffset - 1),
    };
  });
}

/** Rounds up to yesterday. Recall improves over time and is weaker in the later phases. */
function createRounds({ counts, random, getMorning }, replies) {
  const sessionCount = counts.rounds / ROUNDS_PER_SESSION;
  return spreadOverDays(sessionCount, counts.days, (sessionIndex, dayOffset) => {
    const skill = sessionIndex / sessionCount;
    const sessionStart = Date.parse(getMorning(dayOffset - 1));
    return Array.from({ length: ROUNDS_PER_SESSION }, (_, roundIndex) => {
      const reply = random.pickItem(replies);
      const startTimestamp = sessionStart + roundIndex * ROUND_SPACING_MS;
      return createRound({
        id: random.nextId(),
        reply,
        recalled: random.next() < 0.62 + 0.36 * skill - 0.04 * reply.phase,
        startTimestamp,
        endTimestamp: startTimestamp + random.nextInteger(1700, 2900) - Math.round(800 * skill),
      });
    });
  }).flat();
}

export function createPracticeTables(context) {
  const flows = [
    createFlow(context, 1),
    createFlow(context, 2),
    createFlow(context, 3),
    createFlow(context, 4, 1),
  ];
  const objections = createObjections(context);
  const rounds = createRounds(context, listReplies(flows, objections));
  const statsByStepId = new Map();
  for (const round of rounds) {
    statsByStepId.set(round.stepId, applyRound(statsByStepId.get(round.stepId), round));
  }
  const finishedDrillDates = [...new Set(rounds.map(round => round.date))].map(id => ({ id }));
  return { flows, objections, rounds, replyStats: [...statsByStepId.values()], finishedDrillDates };
}
