import { getGapX, groupIntoRows, isSameCell, joinWords, splitIntoRuns } from './layout.js';

const MAX_WORD_GAP = 1;

/** Whether two words are parts of one number, as full-width or boxed digits are often read. */
function isSplitNumber(left, right) {
  const pair = `${left.text}|${right.text}`;
  const gap = getGapX(left, right);
  if (/\d[.,]\|\d|\d\|[.,]\d/.test(pair)) return gap < 1.3;
  if (/^[¥▲△-]?\d\|\d[.,]?$|,\d{1,2}\|\d{1,2}円?$/.test(pair)) return gap < 0.9;
  return /^[¥▲△-]?\d{1,3}\|\d{3}円?$/.test(pair) && gap < 0.6;
}

/**
 * Arranges words into rows of segments. A segment is a run of words that read as continuous text;
 * it keeps them as `words`, and its `text` joins them with single spaces.
 */
export function groupIntoSegments(words) {
  return groupIntoRows(words).map(row => {
    const wholeWords = splitIntoRuns(row, isSplitNumber).map(parts => joinWords(parts));
    return splitIntoRuns(
      wholeWords,
      (a, b) => isSameCell(a, b) && getGapX(a, b) < MAX_WORD_GAP,
    ).map(run => ({ ...joinWords(run, ' '), words: run }));
  });
}
