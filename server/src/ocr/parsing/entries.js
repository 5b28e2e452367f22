import { getBoundingBox, getOverlapX, getOverlapY } from '../boxes.js';
import { findNearestAbove, isAbove, listLeftOf } from './layout.js';
import { assignLabels, findTokenAbove, isCumulativeHeading, isItemLabel } from './pairing.js';

const COLUMN_ROLES = ['currentColumn', 'quantityColumn', 'cumulative'];
const SECTION_ROLES = ['currentColumn', 'earningsHeading', 'deductionsHeading'];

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
    .map(other => findTokenAbove(other, [...phrases, ...column]));
  return headers.find(header => COLUMN_ROLES.includes(header?.role)) ?? overlapping;
}

/**
 * Pairs each amount with its label. An entry has the amount's `value`, `isNegative`, `box` and
 * `digitConfidence`; its `label` and that label's `role`; `isQuantity` for a column of hours or
 * rates; and `isUnderCumulativeHeading`. Amounts in a year-to-date row or column are left out.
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
    if (labelsBeside.has(rowPhrase) && !(assigned && isItemLabel(assigned))) return rowPhrase;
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
