import { getSoleValue, sum } from '../statistics.js';
import { hasReliableDigits } from './confidence.js';

function sumRole(lines, role) {
  return sum(lines.filter(line => line.role === role).map(line => line.term));
}

function getBase(lines) {
  const base = sumRole(lines, 'base');
  return base > 0 ? base : null;
}

function getIncentive(lines, hasIncentiveLine) {
  const incentive = sumRole(lines, 'incentive');
  const hasUnreadableLine = lines.some(line => line.role === 'unreadable');
  if (hasUnreadableLine || incentive < 0 || (incentive === 0 && hasIncentiveLine)) return null;
  return incentive;
}

/**
 * Finds `base` and `incentive`, in hundredths or null. `isSummed` says that the lines add up to
 * `gross`. The incentive needs that: otherwise a line that was missed could be part of it.
 */
export function findEarnings(entries, earningSums, gross) {
  const listAmounts = role =>
    entries.filter(
      entry =>
        entry.role === role &&
        entry.value > 0 &&
        !entry.isQuantity &&
        !entry.isUnderCumulativeHeading,
    );
  const explanations = earningSums
    .explainTotal(gross)
    ?.explanations.filter(lines =>
      lines.some(line => ['base', 'incentive', 'allowance'].includes(line.role)),
    );
  if (explanations?.length > 0) {
    const hasIncentiveLine = listAmounts('incentive').length > 0;
    return {
      base: getSoleValue(explanations.map(getBase)),
      incentive: getSoleValue(explanations.map(lines => getIncentive(lines, hasIncentiveLine))),
      isSummed: true,
    };
  }

  const baseEntries = listAmounts('base');
  const base = getSoleValue(baseEntries.map(entry => entry.value));
  const isPlausible = gross !== null && base <= gross && base > 0.15 * gross;
  return {
    base: isPlausible && baseEntries.every(hasReliableDigits) ? base : null,
    incentive: null,
    isSummed: false,
  };
}
