import { getCenterX, getCenterY, getHeight, getOverlapX } from '../boxes.js';
import { minBy } from '../statistics.js';
import { findTermRole } from './labels.js';
import { getGapX, getGapY, isAbove, isSameCell, listLeftOf } from './layout.js';
import { TOTAL_ROLES } from './roles.js';

// Distances are in line heights.
const MAX_GAP_ABOVE = 3;
const MAX_CAPTION_GAP = 1;
const MAX_COLUMN_OFFSET = 12;

// A label beside a number is the cheapest, then one above it, then a caption under it.
const BESIDE_COSTS = { perGap: 0.002, perMisalignment: 0.2 };
const ABOVE_COSTS = { fixed: 0.2, perGap: 0.25 };
const CAPTION_COST = 0.95;
// Numbers are usually right-aligned, so a label above one is more often off to the left.
const OFFSET_COSTS = { left: { fixed: 0.25, perGap: 0.04 }, right: { fixed: 0.6, perGap: 0.4 } };
const PROHIBITIVE_COST = 3;
// A number prefers the name of an item to other text.
const ROLE_COSTS = {
  unknown: 0.8,
  unreadable: 0.8,
  earningsHeading: 1.5,
  deductionsHeading: 1.5,
  heading: PROHIBITIVE_COST,
  currentColumn: PROHIBITIVE_COST,
  quantityColumn: PROHIBITIVE_COST,
};

/** Whether a phrase, like "YTD" or 累計, qualifies other figures without naming an item. */
export function isCumulativeHeading(phrase) {
  return findTermRole(phrase.text.replace(/\(.+/, '')) === 'cumulative';
}

function getRoleCost(phrase) {
  return isCumulativeHeading(phrase) ? PROHIBITIVE_COST : (ROLE_COSTS[phrase.role] ?? 0);
}

export function isItemLabel(phrase) {
  return getRoleCost(phrase) === 0;
}

function getCostBeside(token, number) {
  const misalignment = Math.abs(getCenterY(token) - getCenterY(number)) / getHeight(number);
  return BESIDE_COSTS.perGap * getGapX(token, number) + BESIDE_COSTS.perMisalignment * misalignment;
}

function getCostAbove(token, number) {
  const offset = getGapX(token, number);
  const side = getCenterX(token) < getCenterX(number) ? OFFSET_COSTS.left : OFFSET_COSTS.right;
  const offsetCost = offset < 0 ? 0 : side.fixed + side.perGap * offset;
  return ABOVE_COSTS.fixed + ABOVE_COSTS.perGap * getGapY(token, number) + offsetCost;
}

export function findTokenAbove(number, tokens) {
  const candidates = tokens.filter(
    token =>
      isAbove(token, number) &&
      getGapY(token, number) < MAX_GAP_ABOVE &&
      getGapX(token, number) < MAX_COLUMN_OFFSET &&
      isSameCell(token, number),
  );
  return minBy(candidates, token => getCostAbove(token, number));
}

/** A summary card may print the name of a total under its figure. */
function findCaption(number, tokens) {
  return tokens.find(
    token =>
      TOTAL_ROLES.includes(token.role) &&
      isAbove(number, token) &&
      getGapY(number, token) < MAX_CAPTION_GAP &&
      getOverlapX(number, token) > 0,
  );
}

function listPairings(number, tokens) {
  const neighbors = [
    { label: listLeftOf(number, tokens)[0], getCost: getCostBeside },
    { label: findTokenAbove(number, tokens), getCost: getCostAbove },
    { label: findCaption(number, tokens), getCost: () => CAPTION_COST },
  ];
  return neighbors
    .filter(({ label }) => label?.role)
    .map(({ label, getCost }) => ({
      number,
      label,
      cost: getCost(label, number) + getRoleCost(label),
    }));
}

/** Maps numbers to labels, giving each label to at most one neighbor, cheapest pairing first. */
export function assignLabels(numbers, tokens) {
  const pairings = numbers.flatMap(number => listPairings(number, tokens));
  const labels = new Map();
  const usedLabels = new Set();
  for (const { number, label, cost } of pairings.sort((a, b) => a.cost - b.cost)) {
    if (cost < PROHIBITIVE_COST && !labels.has(number) && !usedLabels.has(label)) {
      labels.set(number, label);
      usedLabels.add(label);
    }
  }
  return labels;
}
