import { shallowEqual, useSelector } from 'react-redux';
import { countAnswers } from '../../domain/quiz';
import { selectLatestAnswers } from '../../stores/quizResults';

/** Returns `{ understoodCount, queuedCount }` for quiz `items`. */
export function useAnswerCounts(items) {
  return useSelector(state => countAnswers(items, selectLatestAnswers(state)), shallowEqual);
}
