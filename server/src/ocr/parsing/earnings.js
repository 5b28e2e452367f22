import { isSameRow } from '../boxes.js';
import { getSoleValue, sum } from '../statistics.js';
import { hasReliableDigits } from './confidence.js';
import { isRoleCertain } from './labels.js';
import { EARNING_ROLES, UNCLASSIFIED_ROLES } from './roles.js';

const MIN_BASE_SHARE = 0.15;
const MIN_UNNAMED_BASE_SHARE = 0.4;

const hasRole = (lines, role) => lines.some(line => line.role === role);

function sumRole(lines, role) {
  return sum(lines.filter(line => line.role === role).map(line => line.term));
}

function findFirstLine(lines) {
  const compareReadingOrder = ({ box: a }, { box: b }) =>
    isSameRow(a, b) ? a.left - b.left : a.top - b.top;
  return lines.toSorted(compareReadingOrder)[0];
}

/** Basic pay is printed first, so a large first line is that even under an unfamiliar name. */
function assumeUnnamedBase(lines, gross) {
  const first = findFirstLine(lines);
  const isBase =
    !hasRole(lines, 'base') &&
    UNCLASSIFIED_ROLES.includes(first.role) &&
    first.label !== undefined &&
    first.term >= MIN_UNNAMED_BASE_SHARE * gross;
  return lines.map(line => (isBase && line === first ? { ...line, role: 'base' } : line));
}

function getBase(lines) {
  const base = sumRole(lines, 'base');
  // A first line without a label suggests that every label was paired one row off.
  return base > 0 && findFirstLine(lines).label ? base : null;
}

function getIncentive(lines, hasIncentiveLine) {
  const incentive = sumRole(lines, 'incentive');
  const isDoubtful =
    hasRole(lines, 'unreadable') || incentive < 0 || (incentive === 0 && hasIncentiveLine);
  return isDoubtful ? null : incentive;
}

/**
 * Finds `base` and `incentive`, in hundredths or null. The incentive needs lines that add up to
 * `gross`: otherwise a line that was missed could be part of it. `isSummed` says that the sum
 * confirms the figures, and `areLabelsCertain` that every line's role is beyond doubt.
 */
export function findEarnings(entries, earningSums, gross) {
  const amounts = entries.filter(
    entry => entry.value > 0 && !entry.isQuantity && !entry.isUnderCumulativeHeading,
  );
  const lineSum = earningSums.explainTotal(gross);
  const explanations = (lineSum?.explanations ?? [])
    .filter(lines => EARNING_ROLES.some(role => hasRole(lines, role)))
    .map(lines => assumeUnnamedBase(lines, gross));
  if (explanations.length > 0) {
    return {
      base: getSoleValue(explanations.map(getBase)),
      incentive: getSoleValue(
        explanations.map(lines => getIncentive(lines, hasRole(amounts, 'incentive'))),
      ),
      isSummed: !lineSum.isStrained,
      areLabelsCertain: explanations.flat().every(({ label }) => label && isRoleCertain(label)),
    };
  }

  const baseEntries = amounts.filter(entry => entry.role === 'base');
  const base = getSoleValue(baseEntries.map(entry => entry.value));
  const isPlausible = gross !== null && base <= gross && base > MIN_BASE_SHARE * gross;
  return {
    base: isPlausible && baseEntries.every(hasReliableDigits) ? base : null,
    incentive: null,
    isSummed: false,
    areLabelsCertain: false,
  };
}
