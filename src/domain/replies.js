// A "reply" is what the drills practise: a step of a complete flow or an answered objection, as
// { stepId, phase, customerLine, reply, flowId, stepIndex, objectionId }.
import { sortBy } from './collections';
import { isComplete } from './flow';

export function isAnswered(objection) {
  return objection.reply !== '';
}

/** Returns the replies of `flows` in phase order, followed by those of `objections`. */
export function listReplies(flows, objections) {
  const flowReplies = sortBy(flows.filter(isComplete), flow => flow.phase).flatMap(flow =>
    flow.steps.map((step, stepIndex) => ({
      stepId: step.id,
      phase: flow.phase,
      customerLine: step.customerLine,
      reply: step.reply,
      flowId: flow.id,
      stepIndex,
      objectionId: null,
    })),
  );
  const objectionReplies = objections.filter(isAnswered).map(objection => ({
    stepId: objection.stepId,
    phase: objection.phase,
    customerLine: objection.customerLine,
    reply: objection.reply,
    flowId: null,
    stepIndex: null,
    objectionId: objection.id,
  }));
  return [...flowReplies, ...objectionReplies];
}
