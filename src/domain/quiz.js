import { toIsoString } from './calendar';
import { sortBy } from './collections';

/** Returns a Map from item id to whether its latest answer is "understand". */
export function collectLatestAnswers(quizResults) {
  const latestAnswers = new Map();
  for (const { answers } of sortBy(quizResults, result => result.takenAt)) {
    answers.forEach(({ itemId, understood }) => latestAnswers.set(itemId, understood));
  }
  return latestAnswers;
}

/** Returns the ids of the items whose latest answer is "don't understand". */
export function listQueuedItemIds(quizResults) {
  const latestAnswers = collectLatestAnswers(quizResults);
  return [...latestAnswers.keys()].filter(itemId => !latestAnswers.get(itemId));
}

/** Counts `items` by their latest answer. An item that was never answered is in neither count. */
export function countAnswers(items, latestAnswers) {
  const countItems = answer => items.filter(item => latestAnswers.get(item.id) === answer).length;
  return { understoodCount: countItems(true), queuedCount: countItems(false) };
}

export function getQuizScore(answers) {
  return answers.filter(answer => answer.understood).length / answers.length;
}

/** The result is dated after all `previousResults`, so it is the latest even on a clock set back. */
export function createQuizResult({ id, bookId, answers, timestamp, previousResults }) {
  const takenTimestamp = previousResults.reduce(
    (latest, result) => Math.max(latest, Date.parse(result.takenAt) + 1),
    timestamp,
  );
  return {
    id,
    bookId,
    answers,
    score: getQuizScore(answers),
    takenAt: toIsoString(takenTimestamp),
  };
}
