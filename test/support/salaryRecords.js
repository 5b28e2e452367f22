import { shiftMonth } from '../../src/domain/month';

/** Returns a salary month whose id is its `month` and whose other amounts are 0 by default. */
export function createSalaryMonth(month, takeHome, fields = {}) {
  const zeros = { gross: 0, base: 0, allowances: 0, incentive: 0, deductions: 0 };
  return { id: month, month, ...zeros, takeHome, source: 'manual', ...fields };
}

/** Returns one salary month for each of `takeHomes`, in consecutive months from January 2025. */
export function createSalaryMonths(takeHomes) {
  return takeHomes.map((takeHome, index) =>
    createSalaryMonth(shiftMonth('2025-01', index), takeHome),
  );
}

export function createBonus(month, takeHome, fields = {}) {
  return { id: `bonus-${month}`, month, label: '', gross: 0, takeHome, ...fields };
}
