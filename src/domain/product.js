// The three-week programme. `currentWeek` is 1, 2, 3 or 'done', and never moves back.
export const WEEKS = [1, 2, 3];
export const MIN_SUMMARY_LENGTH = 50;
export const REQUIRED_READ_COUNT = 3;
export const PASSING_SCORE = 0.8;

// A line break, a Japanese terminator outside a quotation, or the space after a Latin terminator.
const SENTENCE_BOUNDARY = /\n|(?<=[。！？])(?![。！？」』）])|(?<=[.!?]["”’)]?) +(?![ a-z])/;

export function createProduct({ id, name, description, startedAt }) {
  return {
    id,
    name,
    description,
    startedAt,
    week1Summary: null,
    week2Reads: 0,
    week3BestScore: null,
    currentWeek: 1,
  };
}

function countCompletedWeeks(product) {
  return product.currentWeek === 'done' ? WEEKS.length : product.currentWeek - 1;
}

/** Returns 'complete', 'current' or 'locked'. */
export function getWeekStatus(product, week) {
  if (week === product.currentWeek) return 'current';
  return week <= countCompletedWeeks(product) ? 'complete' : 'locked';
}

export function isPassingScore(score) {
  return score >= PASSING_SCORE;
}

export function applySummary(product, summary) {
  const currentWeek = product.currentWeek === 1 ? 2 : product.currentWeek;
  return { ...product, week1Summary: summary, currentWeek };
}

export function applyRead(product) {
  if (getWeekStatus(product, 2) === 'locked') return product;
  const week2Reads = product.week2Reads + 1;
  const completesWeek = product.currentWeek === 2 && week2Reads >= REQUIRED_READ_COUNT;
  return { ...product, week2Reads, currentWeek: completesWeek ? 3 : product.currentWeek };
}

export function applyReciteScore(product, score) {
  if (getWeekStatus(product, 3) === 'locked') return product;
  return {
    ...product,
    week3BestScore: Math.max(product.week3BestScore ?? 0, score),
    currentWeek: isPassingScore(score) ? 'done' : product.currentWeek,
  };
}

/** Returns the player's lines for a summary, one per sentence. */
export function toSummaryLines(summary) {
  return summary
    .split(SENTENCE_BOUNDARY)
    .map(sentence => sentence.trim())
    .filter(Boolean)
    .map((text, index) => ({ id: String(index), speaker: 'rep', text }));
}
