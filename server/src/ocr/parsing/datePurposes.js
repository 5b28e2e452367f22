import { findDates } from './dates.js';
import { hasPayslipTitle } from './documentKind.js';
import { classifyLabel } from './labels.js';
import { findNearestAbove, getGapY, listLeftOf } from './layout.js';
import { createKeywordMatcher, vocabulary } from './vocabulary.js';

const RANGE_SEPARATOR = /^\s*(?:\(.\))?\s*(?:[-–—~〜ー一]+|to|through|thru|から|至)?\s*$/i;
const ITEM_ROLES = ['incentive', 'allowance', 'payReduction', 'statutoryDeduction', 'cumulative'];

// The order of the purposes in the vocabulary is their precedence.
const purposeRules = Object.entries(vocabulary.dates).map(([purpose, keywords]) => ({
  purpose,
  matches: createKeywordMatcher(keywords),
}));

function findPurpose(text) {
  if (text === undefined) return undefined;
  const purpose = purposeRules.find(rule => rule.matches(text))?.purpose;
  return purpose ?? (hasPayslipTitle(text) ? 'title' : undefined);
}

/** Reads the purpose of a date that is alone in its segment from the label beside or above it. */
function findNeighborPurpose(segment, segments) {
  const [left] = listLeftOf(segment, segments);
  const above = findNearestAbove(segment, segments);
  const purposes = [left, above && getGapY(above, segment) < 2 ? above : undefined]
    .filter(neighbor => neighbor && findDates(neighbor.text).length === 0)
    .map(neighbor => findPurpose(neighbor.text))
    .filter(Boolean);
  return purposes.find(purpose => purpose !== 'title') ?? purposes[0];
}

function describeSegmentDates(segment, segments) {
  const dates = findDates(segment.text);
  const described = [];
  dates.forEach((date, index) => {
    const previous = described.at(-1);
    const before = segment.text.slice(previous?.end ?? 0, date.start);
    const after = segment.text.slice(date.end, dates[index + 1]?.start);
    const isItemNote = ITEM_ROLES.includes(
      classifyLabel({ text: before + after, letterConfidence: 1 }),
    );
    const purpose =
      findPurpose(before) ??
      (index === dates.length - 1 ? findPurpose(after) : undefined) ??
      (isItemNote ? 'ignored' : findNeighborPurpose(segment, segments));
    const current = { ...date, segment, purpose };

    if (
      previous &&
      RANGE_SEPARATOR.test(before) &&
      (before.trim() || previous.purpose === 'period')
    ) {
      current.purpose = previous.purpose === 'ignored' ? 'ignored' : 'periodEnd';
      current.rangeStart = previous;
      previous.purpose = 'periodStart';
    } else if (date.isDayRange) {
      current.purpose = 'periodEnd';
    }
    described.push(current);
  });
  return described;
}

/**
 * Lists the dates of a slip, each with its `segment` and its `purpose`: 'title', a key of the
 * vocabulary's `dates`, or undefined. The end of a range also has its `rangeStart`.
 */
export function describeDates(segments) {
  return segments.flatMap(segment => describeSegmentDates(segment, segments));
}
