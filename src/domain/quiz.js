import { sortBy } from './collections';

/** Returns the ids of the items whose latest answer is "don't understand". */
export function listQueuedItemIds(quizResults) {
  const latestAnswers = new Map();
  for (const { answers } of sortBy(quizResults, result => result.takenAt)) {
    answers.forEach(({ itemId, understood }) => latestAnswers.set(itemId, understood));
  }
  return [...latestAnswers.keys()].filter(itemId => !latestAnswers.get(itemId));
}
