import { createSelector, nanoid } from '@reduxjs/toolkit';
import { toIsoString } from '../domain/calendar';
import { sortBy } from '../domain/collections';
import { createCollectionSlice } from './createCollectionSlice';
import { replyStatsRemoved } from './replyStats';
import { selectCourse } from './settings';

export const objectionsSlice = createCollectionSlice('objections');

const { saved: objectionSaved, removed: objectionRemoved } = objectionsSlice.actions;

export const { selectAll: selectObjections, selectById: selectObjection } =
  objectionsSlice.selectors;

/** The objections of the current course, newest first. */
export const selectCourseObjections = createSelector(
  [selectObjections, selectCourse],
  (objections, course) =>
    sortBy(
      objections.filter(objection => objection.course === course),
      objection => objection.createdAt,
      'desc',
    ),
);

/** Creates an objection, or updates the one with `id`. A reworded reply starts a new history. */
export function saveObjection({ id = nanoid(), phase, customerLine, reply }) {
  return (dispatch, getState) => {
    const existing = selectObjection(getState(), id);
    const isReplyUnchanged = existing?.reply === reply;
    if (existing && !isReplyUnchanged) dispatch(replyStatsRemoved(existing.stepId));
    dispatch(
      objectionSaved({
        id,
        course: existing?.course ?? selectCourse(getState()),
        phase,
        customerLine,
        reply,
        stepId: isReplyUnchanged ? existing.stepId : nanoid(),
        createdAt: existing?.createdAt ?? toIsoString(Date.now()),
      }),
    );
  };
}

export function deleteObjection({ id, stepId }) {
  return dispatch => {
    dispatch(objectionRemoved(id));
    dispatch(replyStatsRemoved(stepId));
  };
}
