// A flow holds `steps` and, while a complete flow is being revised, the unsaved `draftSteps`.
// A step is { id, nodeId, optionId, customerLine, reply }. Practice history is keyed by step id.
import { toIsoString } from './calendar';

export function getFlowId(course, phase) {
  return `${course}-${phase}`;
}

export function isComplete(flow) {
  return flow?.status === 'complete';
}

/** Whether `flow` has working steps that are not saved as the complete flow. */
export function hasDraft(flow) {
  return flow?.status === 'draft' || Boolean(flow?.draftSteps);
}

/** Returns the steps that the builder shows for `flow`, which may be undefined. */
export function getWorkingSteps(flow) {
  return flow?.draftSteps ?? flow?.steps ?? [];
}

export function createStep(id, node, option) {
  return {
    id,
    nodeId: node.id,
    optionId: option.id,
    customerLine: node.customerLine,
    reply: option.text,
  };
}

/** Returns the option that `step` was built from, or undefined if `tree` no longer has it. */
export function findOption(tree, step) {
  const node = tree.nodes.find(({ id }) => id === step.nodeId);
  return node?.options.find(({ id }) => id === step.optionId);
}

/** Returns the node that follows `steps`, or null when they reach an end. */
export function findNextNode(tree, steps) {
  const lastStep = steps[steps.length - 1];
  const nodeId = lastStep ? findOption(tree, lastStep)?.nextNodeId : tree.rootNodeId;
  return tree.nodes.find(({ id }) => id === nodeId) ?? null;
}

function hasSameWording(firstStep, secondStep) {
  return firstStep.customerLine === secondStep.customerLine && firstStep.reply === secondStep.reply;
}

function hasSameSteps(firstSteps, secondSteps) {
  return (
    firstSteps.length === secondSteps.length &&
    firstSteps.every((step, index) => hasSameWording(step, secondSteps[index]))
  );
}

function createFlow({ course, phase, status, steps, timestamp }) {
  const id = getFlowId(course, phase);
  return { id, course, phase, status, steps, draftSteps: null, updatedAt: toIsoString(timestamp) };
}

/** Returns `flow` with `steps` as its work in progress. A complete flow keeps its saved steps. */
export function applyDraft(flow, { course, phase, steps, timestamp }) {
  if (!isComplete(flow)) return createFlow({ course, phase, status: 'draft', steps, timestamp });
  return { ...flow, draftSteps: hasSameSteps(flow.steps, steps) ? null : steps };
}

/** Returns `flow` completed with its working steps. A step worded as before keeps its saved id. */
export function completeFlow(flow, timestamp) {
  const steps = getWorkingSteps(flow).map(step => {
    const savedStep = flow.steps.find(candidate => hasSameWording(candidate, step));
    return savedStep ? { ...step, id: savedStep.id } : step;
  });
  return createFlow({ ...flow, status: 'complete', steps, timestamp });
}
