import { getGapX, groupIntoRows, isSameCell, joinWords, splitIntoRuns } from './layout.js';

const MAX_WORD_GAP = 1;
const MAX_DATE_PART_GAP = 4;

/** Whether two words are parts of one number, as full-width or boxed digits are often read. */
function isSplitNumber(left, right) {
  const pair = `${left.text}|${right.text}`;
  const gap = getGapX(left, right);
  if (/\d[.,]\|\d|\d\|[.,]\d|\d\|,$|^,\|\d/.test(pair)) return gap < 1.3;
  if (/^[¥▲△-]?\d\|\d[.,]?$|,\d{1,2}\|\d{1,2}円?$/.test(pair)) return gap < 0.9;
  return /^[¥▲△-]?\d{1,3}\|\d{3}円?$/.test(pair) && gap < 0.6;
}

function isContinuousText(left, right) {
  // A preprinted form leaves wide blanks in "令和 8 年 5 月分".
  const areDateParts =
    /(?:和|\d ?[年月]|^[年月])\|\d\d?(?![\d.,])|(?<![\d.,])\d+\|[年月日](?![額間数給])|令\|和|月\|[分度]/.test(
      `${left.text}|${right.text}`,
    );
  if (areDateParts) return getGapX(left, right) < MAX_DATE_PART_GAP;
  return isSameCell(left, right) && getGapX(left, right) < MAX_WORD_GAP;
}

/**
 * Arranges words into rows of segments. A segment is a run of words that read as continuous text;
 * it keeps them as `words`, and its `text` joins them with single spaces.
 */
export function groupIntoSegments(words) {
  return groupIntoRows(words).map(row => {
    const wholeWords = splitIntoRuns(row, isSplitNumber).map(parts => joinWords(parts));
    return splitIntoRuns(wholeWords, isContinuousText).map(run => ({
      ...joinWords(run, ' '),
      words: run,
    }));
  });
}
