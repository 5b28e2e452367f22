import Papa from 'papaparse';
import { createSalaryCsv } from './salaryCsv';

const SALARY = {
  month: '2026-12',
  gross: 300000,
  base: 250000,
  allowances: 50000,
  incentive: 0,
  deductions: 60000,
  takeHome: 240000,
};
const BONUS = { month: '2026-07', label: '夏季賞与', gross: 500000, takeHome: 400000 };

function createCsv({ salaryMonths = [], bonuses = [] }) {
  return createSalaryCsv({ salaryMonths, bonuses, currency: 'JPY', getLabel: name => name });
}

function readBackLabel(label) {
  return Papa.parse(createCsv({ bonuses: [{ ...BONUS, label }] }), { header: true }).data[0].label;
}

test('the file has a byte order mark and one CRLF row for each payment, oldest first', () => {
  expect(createCsv({ salaryMonths: [SALARY], bonuses: [BONUS] }).split('\r\n')).toEqual([
    '\uFEFFmonth,type,label,gross,base,allowances,incentive,deductions,takeHome,currency',
    '2026-07,bonus,夏季賞与,500000,,,,,400000,JPY',
    '2026-12,salary,,300000,250000,50000,0,60000,240000,JPY',
  ]);
});

test('a label with commas, quotes and line breaks stays in one cell', () => {
  expect(readBackLabel('Q1, "best"\nteam')).toBe('Q1, "best"\nteam');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\nnext line'])(
  'the label %j is written as text, not as a formula',
  label => {
    expect(readBackLabel(label)).toBe(`'${label}`);
  },
);
