import {
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
  isSameRow,
} from '../boxes.js';
import { maxBy, minBy, sum } from '../statistics.js';
import { isJapanese } from './vocabulary.js';

/** The horizontal gap between two boxes, in heights of the shorter one. */
export function getGapX(a, b) {
  return -getOverlapX(a, b) / Math.min(getHeight(a), getHeight(b));
}

/** The vertical gap between two boxes, in heights of the shorter one. */
export function getGapY(a, b) {
  return -getOverlapY(a, b) / Math.min(getHeight(a), getHeight(b));
}

/** Whether no vertical rule lies between the centers of two words. */
export function isSameCell(a, b) {
  const isInCell = (word, { cellLeft, cellRight }) =>
    getCenterX(word) > cellLeft && getCenterX(word) < cellRight;
  return isInCell(a, b) && isInCell(b, a);
}

/** Groups words into rows, each ordered from left to right. A row may drift, as on curled paper. */
export function groupIntoRows(words) {
  const rows = [];
  for (const word of words.toSorted((a, b) => a.left - b.left)) {
    const getDistance = last =>
      getGapX(last, word) + (20 * Math.abs(getCenterY(last) - getCenterY(word))) / getHeight(word);
    const row = minBy(
      rows.filter(candidate => isSameRow(candidate.at(-1), word)),
      candidate => getDistance(candidate.at(-1)),
    );
    if (row) row.push(word);
    else rows.push([word]);
  }
  return rows.sort((a, b) => a[0].top - b[0].top);
}

/** Splits `items` into runs, starting a new one wherever `belongsToRun(previous, item)` fails. */
export function splitIntoRuns(items, belongsToRun) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && belongsToRun(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}

export function joinWords(words, separator = '') {
  return {
    ...getBoundingBox(words),
    cellLeft: words[0].cellLeft,
    cellRight: words.at(-1).cellRight,
    text: words.map(word => word.text).join(separator),
    letterConfidence: Math.min(...words.map(word => word.letterConfidence)),
    digitConfidence: Math.min(...words.map(word => word.digitConfidence)),
  };
}

/** Splits a word into its UTF-16 units, estimating the box of each. */
export function splitIntoCharacters(word) {
  const letters = word.text.split('');
  const widths = letters.map(letter => (isJapanese(letter) ? 2 : 1));
  const unit = getWidth(word) / sum(widths);
  let right = word.left;
  return letters.map((text, index) => {
    const left = right;
    right += unit * widths[index];
    return { ...word, text, left, right };
  });
}

/** Lists the items to the left of `box` in its row, nearest first. */
export function listLeftOf(box, items) {
  return items
    .filter(item => getCenterX(item) < box.left && isSameRow(item, box))
    .sort((a, b) => b.right - a.right);
}

export function isAbove(item, box) {
  return getCenterY(item) < box.top && !isSameRow(item, box);
}

/** Returns the nearest item that is above `box` and overlaps it horizontally. */
export function findNearestAbove(box, items) {
  const candidates = items.filter(item => isAbove(item, box) && getOverlapX(item, box) > 0);
  return maxBy(candidates, item => item.bottom);
}
