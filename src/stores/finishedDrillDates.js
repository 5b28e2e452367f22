import { toLocalDate } from '../domain/calendar';
import { createCollectionSlice } from './createCollectionSlice';

/** The dates on which any drill was finished, as `{ id: date }`. They count toward the streak. */
export const finishedDrillDatesSlice = createCollectionSlice('finishedDrillDates');

export const { selectEntities: selectFinishedDrillDates } = finishedDrillDatesSlice.selectors;

export function markDrillFinished() {
  return (dispatch, getState) => {
    const today = toLocalDate(Date.now());
    if (!selectFinishedDrillDates(getState())[today]) {
      dispatch(finishedDrillDatesSlice.actions.saved({ id: today }));
    }
  };
}
