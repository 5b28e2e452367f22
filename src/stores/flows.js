import { nanoid } from '@reduxjs/toolkit';
import {
  applyDraft,
  completeFlow,
  getFlowId,
  getWorkingSteps,
  hasDraft,
  isComplete,
} from '../domain/flow';
import { createCollectionSlice } from './createCollectionSlice';
import { markDrillFinished } from './finishedDrillDates';
import { replyStatsRemoved } from './replyStats';

export const flowsSlice = createCollectionSlice('flows');

const { saved: flowSaved, removed: flowRemoved } = flowsSlice.actions;

export const { selectAll: selectFlows } = flowsSlice.selectors;

export function selectFlow(state, course, phase) {
  return flowsSlice.selectors.selectById(state, getFlowId(course, phase));
}

export function saveFlowDraft({ course, phase, steps }) {
  return (dispatch, getState) => {
    const flow = selectFlow(getState(), course, phase);
    if (steps.length === 0 && !isComplete(flow)) {
      dispatch(flowRemoved(getFlowId(course, phase)));
    } else {
      dispatch(flowSaved(applyDraft(flow, { course, phase, steps, timestamp: Date.now() })));
    }
  };
}

/** Makes the working steps the complete flow and drops the history of the steps they replace. */
function commitDraft({ course, phase }) {
  return (dispatch, getState) => {
    const flow = selectFlow(getState(), course, phase);
    const completedFlow = completeFlow(flow, Date.now());
    dispatch(flowSaved(completedFlow));
    flow.steps
      .filter(step => !completedFlow.steps.some(({ id }) => id === step.id))
      .forEach(step => dispatch(replyStatsRemoved(step.id)));
  };
}

export function saveCompleteFlow({ course, phase }) {
  return dispatch => {
    dispatch(commitDraft({ course, phase }));
    dispatch(markDrillFinished());
  };
}

/** Rewords one reply, in the draft if there is one and otherwise in the complete flow. */
export function rewordStep({ course, phase, stepIndex, reply }) {
  return (dispatch, getState) => {
    const flow = selectFlow(getState(), course, phase);
    const steps = getWorkingSteps(flow).map((step, index) =>
      index === stepIndex ? { ...step, id: nanoid(), reply } : step,
    );
    dispatch(saveFlowDraft({ course, phase, steps }));
    if (!hasDraft(flow)) dispatch(commitDraft({ course, phase }));
  };
}
