import { isPayslip } from './documentKind.js';
import { findEarnings } from './earnings.js';
import { findEntries } from './entries.js';
import { createDeductionSums, createEarningSums } from './lineSums.js';
import { findMonth } from './month.js';
import { groupIntoSegments } from './segments.js';
import { tokenizeRows } from './tokens.js';
import { findTotals } from './totals.js';

function createField(hundredths, isConfirmed) {
  const value = hundredths === null || hundredths < 0 ? null : Math.round(hundredths / 100);
  return { value, isConfirmed: hundredths !== null && isConfirmed };
}

/**
 * Makes sense of the words of one page. Returns null when the page is not a payslip; otherwise the
 * seven fields, each `{ value, isConfirmed }`. An unconfirmed value needs a second reading.
 */
export function parsePayslip(words) {
  const rows = groupIntoSegments(words);
  const segments = rows.flat();
  const tokens = tokenizeRows(rows);
  const entries = findEntries(tokens);
  if (!isPayslip([...segments, ...tokens.phrases], entries)) return null;

  const earningSums = createEarningSums(entries);
  const totals = findTotals(entries, earningSums, createDeductionSums(entries));
  const { base, incentive, isSummed, areLabelsCertain } = findEarnings(
    entries,
    earningSums,
    totals.gross,
  );
  const allowances = base === null || incentive === null ? null : totals.gross - base - incentive;
  return {
    month: findMonth(segments),
    gross: createField(totals.gross, totals.isConfirmed || isSummed),
    base: createField(base, isSummed),
    allowances: createField(allowances, isSummed && areLabelsCertain),
    incentive: createField(incentive, isSummed && areLabelsCertain),
    deductions: createField(totals.deductions, totals.isConfirmed),
    takeHome: createField(totals.net, totals.isConfirmed),
  };
}
