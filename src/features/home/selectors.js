import { createSelector } from '@reduxjs/toolkit';
import { countStreakDays } from '../../domain/streak';
import { suggestPractice } from '../../domain/suggestion';
import { selectDailyTotals } from '../../stores/dailyTotals';
import { selectFinishedDrillDates } from '../../stores/finishedDrillDates';
import { selectActiveGoals } from '../../stores/goals';
import { selectProducts } from '../../stores/products';
import { selectQuizResults } from '../../stores/quizResults';
import { selectCourseFlows, selectCourseReplies } from '../../stores/replies';
import { selectReplyStats } from '../../stores/replyStats';

const selectToday = (state, today) => today;

export const selectStreakDayCount = createSelector(
  [selectToday, selectDailyTotals, selectFinishedDrillDates],
  (today, totalsByDate, finishedDrillDates) =>
    countStreakDays({ today, totalsByDate, finishedDrillDates }),
);

export const selectSuggestion = createSelector(
  [
    selectToday,
    selectCourseFlows,
    selectCourseReplies,
    selectReplyStats,
    selectDailyTotals,
    selectProducts,
    selectQuizResults,
    selectActiveGoals,
  ],
  (today, flows, replies, statsByStepId, totalsByDate, products, quizResults, activeGoals) =>
    suggestPractice({
      today,
      flows,
      replies,
      statsByStepId,
      totalsByDate,
      products,
      quizResults,
      activeGoals,
    }),
);
