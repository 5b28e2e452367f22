import Papa from 'papaparse';
import { sortBy } from './collections';

const COLUMNS = [
  'month',
  'type',
  'label',
  'gross',
  'base',
  'allowances',
  'incentive',
  'deductions',
  'takeHome',
  'currency',
];

// Without it, Japanese Excel reads the file as Shift JIS.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses multi-line text and the full-width signs that Excel accepts.
const FORMULA_START_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

/**
 * Returns salary months and bonuses as CSV, oldest first. `getLabel` translates a column name,
 * 'salary' or 'bonus'.
 */
export function createSalaryCsv({ salaryMonths, bonuses, currency, getLabel }) {
  const payments = [
    ...salaryMonths.map(record => ({ ...record, currency, type: getLabel('salary') })),
    ...bonuses.map(record => ({ ...record, currency, type: getLabel('bonus') })),
  ];
  const rows = sortBy(payments, payment => payment.month).map(payment =>
    COLUMNS.map(column => payment[column]),
  );
  const header = COLUMNS.map(column => getLabel(column));
  return (
    BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START_PATTERN })
  );
}
