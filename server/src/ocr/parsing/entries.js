import {
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
} from '../boxes.js';
import { minBy } from '../statistics.js';
import { findTermRole } from './labels.js';
import { findNearestAbove, getGapX, getGapY, isAbove, isSameCell, listLeftOf } from './layout.js';
import { TOTAL_ROLES } from './roles.js';

const MAX_GAP_ABOVE = 3;
const MAX_COLUMN_OFFSET = 12;
// A summary card may print the name of a total under its figure.
const CAPTION_COST = 0.95;
const COLUMN_ROLES = ['currentColumn', 'quantityColumn', 'cumulative'];
const SECTION_ROLES = ['currentColumn', 'earningsHeading', 'deductionsHeading'];
// Added to the cost of pairing, so that a number prefers the name of an item to other text.
const ROLE_COSTS = {
  unknown: 0.8,
  unreadable: 0.8,
  earningsHeading: 1.5,
  deductionsHeading: 1.5,
  heading: 3,
  currentColumn: 3,
  quantityColumn: 3,
};

/** Whether a phrase, like "YTD" or 累計, qualifies other figures without naming an item. */
function isCumulativeHeading(phrase) {
  return findTermRole(phrase.text.replace(/\(.+/, '')) === 'cumulative';
}

function getRoleCost(phrase) {
  return isCumulativeHeading(phrase) ? ROLE_COSTS.heading : (ROLE_COSTS[phrase.role] ?? 0);
}

/** How far a token is from being directly above a number, which is often right-aligned. */
function getCostAbove(token, number) {
  const offset = getGapX(token, number);
  const offsetWeight = getCenterX(token) < getCenterX(number) ? 0.04 : 0.4;
  const sideCost = getCenterX(token) < getCenterX(number) ? 0.25 : 0.6;
  return 0.25 * getGapY(token, number) + (offset < 0 ? 0 : sideCost + offsetWeight * offset);
}

function findTokenAbove(number, tokens, maxGap) {
  const candidates = tokens.filter(
    token =>
      isAbove(token, number) &&
      getGapY(token, number) < maxGap &&
      getGapX(token, number) < MAX_COLUMN_OFFSET &&
      isSameCell(token, number),
  );
  return minBy(candidates, token => getCostAbove(token, number));
}

function listPairings(number, tokens) {
  const [left] = listLeftOf(number, tokens);
  const above = findTokenAbove(number, tokens, MAX_GAP_ABOVE);
  const caption = tokens.find(
    token =>
      TOTAL_ROLES.includes(token.role) &&
      isAbove(number, token) &&
      getGapY(number, token) < 1 &&
      getOverlapX(number, token) > 0,
  );
  const pairings = [];
  if (left?.role) {
    const misalignment = Math.abs(getCenterY(left) - getCenterY(number)) / getHeight(number);
    pairings.push({ label: left, cost: 0.002 * getGapX(left, number) + 0.2 * misalignment });
  }
  if (above?.role) pairings.push({ label: above, cost: 0.2 + getCostAbove(above, number) });
  if (caption) pairings.push({ label: caption, cost: CAPTION_COST });
  return pairings.map(({ label, cost }) => ({ number, label, cost: cost + getRoleCost(label) }));
}

/** Gives each label to at most one neighboring number, cheapest pairing first. */
function assignLabels(numbers, tokens) {
  const pairings = numbers.flatMap(number => listPairings(number, tokens));
  const labels = new Map();
  const usedLabels = new Set();
  for (const { number, label, cost } of pairings.sort((a, b) => a.cost - b.cost)) {
    if (cost < ROLE_COSTS.heading && !labels.has(number) && !usedLabels.has(label)) {
      labels.set(number, label);
      usedLabels.add(label);
    }
  }
  return labels;
}

/** Returns the phrase at the top of the column of numbers that contains `number`. */
function findColumnHeader(number, phrases, numbers) {
  const overlapping = findNearestAbove(number, phrases);
  const column = numbers.filter(
    other =>
      getOverlapX(other, number) > 0 &&
      other.top <= number.top &&
      (!overlapping || isAbove(overlapping, other)),
  );
  const headers = column
    .sort((a, b) => b.top - a.top)
    .map(other => findTokenAbove(other, [...phrases, ...column], MAX_GAP_ABOVE));
  return headers.find(header => COLUMN_ROLES.includes(header?.role)) ?? overlapping;
}

/**
 * Pairs each amount with its label. An entry has the amount's `value`, `isNegative`, `box` and
 * `digitConfidence`; its `label` and that label's `role`; `isQuantity` for a column of hours or rates;
 * and `isUnderCumulativeHeading`. Amounts in a year-to-date row or column are left out.
 */
export function findEntries({ phrases, numbers }) {
  const tokens = [...phrases, ...numbers];
  const labels = assignLabels(numbers, tokens);
  const labelsBeside = new Set(
    [...labels].filter(([number, label]) => !isAbove(label, number)).map(([, label]) => label),
  );
  const cumulativeHeadings = phrases.filter(isCumulativeHeading);
  const sectionHeadings = phrases.filter(phrase =>
    cumulativeHeadings.includes(phrase)
      ? !phrase.precedesNumber
      : SECTION_ROLES.includes(phrase.role),
  );
  const tokensBeforeNumbers = new Set(numbers.map(number => listLeftOf(number, tokens)[0]));

  function findLabel(number, rowPhrase, header) {
    const assigned = labels.get(number);
    // In a table, the label of a row also covers the numbers after its first.
    if (labelsBeside.has(rowPhrase) && (!assigned || getRoleCost(assigned) > 0)) return rowPhrase;
    return assigned ?? (rowPhrase?.role === 'currentColumn' ? header : undefined);
  }

  function createEntry(number) {
    const [rowPhrase] = listLeftOf(number, phrases);
    const header = findColumnHeader(number, phrases, numbers);
    const label = findLabel(number, rowPhrase, header);
    const columnRole = labelsBeside.has(header) ? undefined : header?.role;
    // A total often stands alone in its row, under whichever column happens to be last.
    const isOnlyNumberInRow = labels.get(number) === rowPhrase && !tokensBeforeNumbers.has(number);
    const isCumulative =
      label?.role === 'cumulative' ||
      cumulativeHeadings.includes(rowPhrase) ||
      (columnRole === 'cumulative' && !isOnlyNumberInRow);
    if (isCumulative) return [];

    const span = getBoundingBox([number, label ?? number]);
    const isUnderCumulativeHeading =
      (columnRole === 'cumulative' && sectionHeadings.includes(header)) ||
      cumulativeHeadings.includes(findNearestAbove(span, sectionHeadings)) ||
      cumulativeHeadings.some(
        heading => heading.right < span.left && getOverlapY(heading, span) > 0,
      );
    return {
      ...number.amount,
      box: number,
      digitConfidence: number.digitConfidence,
      label,
      role: label?.role ?? 'unreadable',
      isQuantity: columnRole === 'quantityColumn' && !isOnlyNumberInRow,
      isUnderCumulativeHeading,
    };
  }

  return numbers.filter(number => number.amount).flatMap(createEntry);
}
