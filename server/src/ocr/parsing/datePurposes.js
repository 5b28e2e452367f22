import { isSameRow } from '../boxes.js';
import { findDates } from './dates.js';
import { hasPayslipTitle } from './documentKind.js';
import { classifyLabel } from './labels.js';
import { findNearestAbove, getGapY, listLeftOf } from './layout.js';
import { LINE_ROLES } from './roles.js';
import { createKeywordMatcher, vocabulary } from './vocabulary.js';

const RANGE_SEPARATOR = /^\s*(?:\(.\))?\s*(?:[-–—~〜ー一]+|to|through|thru|から|至)?\s*$/i;
const SENTENCE = /ます|ました|ください|。|\p{Ll}[\p{L} ,']{30}/u;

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

/** Whether text names a line or a running total, whose dates are not those of the slip. */
function namesItem(text) {
  const role = classifyLabel({ text, letterConfidence: 1 });
  // "Salary" or 給料 beside a month is more often the title, and is for that month in any case.
  return role !== 'base' && [...LINE_ROLES, 'cumulative'].includes(role);
}

/** Reads the purpose of a date that is alone in its segment from the label beside or above it. */
function findNeighborPurpose(segment, segments) {
  const [left] = listLeftOf(segment, segments);
  const precedesAmount = segments.some(
    other => other.left > segment.right && isSameRow(other, segment) && /\d[.,]\d/.test(other.text),
  );
  if (left && precedesAmount && namesItem(left.text)) return 'ignored';

  const above = findNearestAbove(segment, segments);
  const purposes = [left, above && getGapY(above, segment) < 2 ? above : undefined]
    .filter(neighbor => neighbor && !/\d\d/.test(neighbor.text))
    .map(neighbor => findPurpose(neighbor.text))
    .filter(Boolean);
  return purposes.find(purpose => purpose !== 'title') ?? purposes[0];
}

function describeSegmentDates(segment, segments) {
  return findDates(segment.text).map((date, index, dates) => {
    const before = segment.text.slice(dates[index - 1]?.end ?? 0, date.start);
    const after = segment.text.slice(date.end, dates[index + 1]?.start);
    const isNote = SENTENCE.test(before + after) || namesItem(before + after);
    const purpose =
      findPurpose(before) ??
      (index === dates.length - 1 ? findPurpose(after) : undefined) ??
      (isNote ? 'ignored' : undefined) ??
      (date.hasTitleSuffix ? undefined : findNeighborPurpose(segment, segments));
    return { ...date, segment, before, after, purpose: date.isDayRange ? 'periodEnd' : purpose };
  });
}

function formsRange(start, end) {
  if (!RANGE_SEPARATOR.test(start.after) || !RANGE_SEPARATOR.test(end.before)) return false;
  if (start.segment === end.segment && end.before.trim() !== '') return true;
  // A dash that stands alone is often not detected.
  return (
    isSameRow(start.segment, end.segment) &&
    start.purpose === 'period' &&
    [undefined, 'period'].includes(end.purpose)
  );
}

/**
 * Lists the dates of a slip, each with its `segment` and its `purpose`: 'title', a key of the
 * vocabulary's `dates`, or undefined. The end of a range also has its `rangeStart`.
 */
export function describeDates(segments) {
  const dates = segments.flatMap(segment => describeSegmentDates(segment, segments));
  dates.slice(1).forEach((end, index) => {
    const start = dates[index];
    if (!formsRange(start, end)) return;
    const isIgnored = start.purpose === 'ignored';
    Object.assign(end, { purpose: isIgnored ? 'ignored' : 'periodEnd', rangeStart: start });
    start.purpose = isIgnored ? 'ignored' : 'periodStart';
  });
  return dates;
}
