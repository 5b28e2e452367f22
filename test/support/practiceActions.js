import { nanoid } from '@reduxjs/toolkit';
import { getSituationTree } from '../../src/content/situations';
import { createRound } from '../../src/domain/comeback';
import { createStep, findNextNode } from '../../src/domain/flow';
import { saveCompleteFlow, saveFlowDraft } from '../../src/stores/flows';
import { selectCourseReplies } from '../../src/stores/replies';
import { recordRound } from '../../src/stores/rounds';

/** Returns the steps that result from picking the same option index at every node. */
export function buildSteps({
  language = 'en',
  course = 'appointment',
  phase = 1,
  optionIndex = 0,
} = {}) {
  const tree = getSituationTree(language, course, phase);
  const steps = [];
  for (let node = findNextNode(tree, steps); node; node = findNextNode(tree, steps)) {
    steps.push(createStep(nanoid(), node, node.options[optionIndex]));
  }
  return steps;
}

/** A thunk that saves a complete flow. */
export function buildFlow({
  course = 'appointment',
  phase = 1,
  steps = buildSteps({ course, phase }),
} = {}) {
  return dispatch => {
    dispatch(saveFlowDraft({ course, phase, steps }));
    dispatch(saveCompleteFlow({ course, phase }));
  };
}

/** A thunk that records one recalled round for each reply of the current course. */
export function practiseAllReplies() {
  return (dispatch, getState) => {
    const times = { startTimestamp: Date.now(), endTimestamp: Date.now() };
    for (const reply of selectCourseReplies(getState())) {
      dispatch(recordRound(createRound({ id: nanoid(), reply, recalled: true, ...times })));
    }
  };
}
