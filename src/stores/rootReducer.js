import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account';
import { bonusesSlice } from './bonuses';
import { bookTimerSlice } from './bookTimer';
import { dailyTotalsSlice } from './dailyTotals';
import { finishedDrillDatesSlice } from './finishedDrillDates';
import { flowsSlice } from './flows';
import { goalsSlice } from './goals';
import { objectionsSlice } from './objections';
import { stateReplaced } from './persistence/actions';
import { productsSlice } from './products';
import { quizResultsSlice } from './quizResults';
import { replyStatsSlice } from './replyStats';
import { salaryMonthsSlice } from './salaryMonths';
import { studyClockSlice } from './sessions';
import { settingsSlice } from './settings';
import { storageStatusSlice } from './storageStatus';
import { weeklyReviewsSlice } from './weeklyReviews';

const combinedReducer = combineSlices(
  accountSlice,
  bonusesSlice,
  bookTimerSlice,
  dailyTotalsSlice,
  finishedDrillDatesSlice,
  flowsSlice,
  goalsSlice,
  objectionsSlice,
  productsSlice,
  quizResultsSlice,
  replyStatsSlice,
  salaryMonthsSlice,
  settingsSlice,
  storageStatusSlice,
  studyClockSlice,
  weeklyReviewsSlice,
);

export function rootReducer(state, action) {
  return combinedReducer(stateReplaced.match(action) ? action.payload : state, action);
}
