import { sumLines } from '../slips.js';
import {
  formatDate,
  formatDecimal,
  formatLines,
  formatLongDate,
  formatMonthName,
  renderColumns,
  renderGrid,
  renderHeaders,
  renderPanel,
  renderTable,
  zipLines,
} from './markup.js';

const inDecimals = lines => formatLines(lines, formatDecimal);
const inCurrency = (symbol, lines) =>
  formatLines(lines, amount => `${symbol}${formatDecimal(amount)}`);

export function addYearToDate(slip, lines) {
  return lines.map(([label, amount]) => [label, amount, slip.toYearToDate(amount)]);
}

/** The earnings as rows of label, hours, rate, amount and year to date. */
export function listHourlyEarnings(slip) {
  return addYearToDate(slip, slip.earnings).map(([label, amount, yearToDate], index) =>
    index === 0
      ? [label, '80.00', amount / 80, amount, yearToDate]
      : [label, '', '', amount, yearToDate],
  );
}

export const englishLayouts = {
  'us-check-stub': {
    region: 'us',
    width: 1000,
    style: `th { background: #345; color: white; font-size: 12px } td { font-size: 13px } .grid td { text-align: center; border: 1px solid #999 }`,
    render: slip => `
      ${renderColumns('<h2>Example Supply Inc.</h2>', '<h1>EARNINGS STATEMENT</h1>')}
      ${renderGrid({
        columnCount: 4,
        lines: [
          ['EMPLOYEE ID', `${slip.employeeNumber}`],
          ['CHECK NO.', '20417'],
          [
            'PAY PERIOD',
            `${formatDate(slip.getDate(15), 'en-US')} - ${formatDate(slip.getDate(28), 'en-US')}`,
          ],
          ['PAY DATE', formatDate(slip.getDate(3, 1), 'en-US')],
        ],
      })}
      ${renderTable([renderHeaders('INCOME', 'HOURS', 'RATE', 'CURRENT', 'YTD', 'DEDUCTIONS', 'CURRENT', 'YTD'), ...inDecimals(zipLines(listHourlyEarnings(slip), addYearToDate(slip, slip.deductions)))])}
      ${renderGrid({
        columnCount: 6,
        lines: inDecimals([
          ['YTD GROSS', slip.yearToDate.gross],
          ['YTD DEDUCTIONS', slip.yearToDate.deducted],
          ['YTD NET PAY', slip.yearToDate.net],
          ['GROSS PAY', slip.gross],
          ['DEDUCTIONS', slip.deducted],
          ['NET PAY', slip.net],
        ]),
      })}`,
  },
  'us-summary-rows': {
    region: 'us',
    width: 820,
    style: `th { border-bottom: 2px solid #222; text-align: right } th:first-child { text-align: left } table { table-layout: fixed } td { font-size: 13px; padding: 2px 6px }`,
    render: slip => `
      <h1>Pay Statement</h1>
      ${renderTable([
        [
          'Period Beginning:',
          formatDate(slip.getDate(27, -1), 'en-US'),
          'Hire Date:',
          '03/04/2019',
        ],
        ['Period Ending:', formatDate(slip.getDate(9), 'en-US'), 'Annual Salary:', '$68,000.00'],
        ['Check Date:', formatDate(slip.getDate(12), 'en-US'), 'PTO Balance:', '46.25'],
      ])}
      ${renderTable([
        renderHeaders('', 'Gross Pay', 'Taxes', 'Deductions', 'Net Pay'),
        ...inCurrency('$', [
          ['Current', slip.gross, sumLines(slip.taxes), sumLines(slip.otherDeductions), slip.net],
          [
            'YTD',
            slip.yearToDate.gross,
            slip.sumYearToDate(slip.taxes),
            slip.sumYearToDate(slip.otherDeductions),
            slip.yearToDate.net,
          ],
        ]),
      ])}
      ${renderTable([renderHeaders('Earnings', 'Hours', 'Rate', 'This Period', 'Year to Date'), ...inCurrency('$', [...listHourlyEarnings(slip), ['Annual Bonus', '', '', '', 150000]])])}
      ${renderTable([renderHeaders('Taxes', 'This Period', 'Year to Date'), ...inCurrency('-$', addYearToDate(slip, slip.taxes))])}
      ${renderTable([renderHeaders('Deductions', 'This Period', 'Year to Date'), ...inCurrency('-$', addYearToDate(slip, slip.otherDeductions))])}`,
  },
  'uk-three-panels': {
    region: 'uk',
    width: 960,
    style: `table { border: 1px solid #639 } th { background: #e6dcf2 } .grid td { text-align: center }`,
    render: slip => `
      ${renderGrid({
        columnCount: 5,
        lines: [
          ['Company', 'Example Retail Ltd'],
          ['Works No.', `${slip.employeeNumber}`],
          ['Tax Code', '1257L'],
          ['Tax Period', '7'],
          ['Pay Date', formatDate(slip.getDate(5), 'en-GB')],
        ],
      })}
      ${renderColumns(
        renderPanel('Payments', inDecimals([...slip.earnings, ['Total', slip.gross]])),
        renderPanel('Deductions', inDecimals([...slip.deductions, ['Total', slip.deducted]])),
        renderPanel(
          'Year to Date',
          inDecimals([
            ['Gross Pay', slip.yearToDate.gross],
            ...slip.taxes.map(([label, amount]) => [label, slip.toYearToDate(amount)]),
            ['Employer Pension', 84210],
            ['Net Pay', slip.yearToDate.net],
          ]),
        ),
      )}
      <h1 style="text-align: right">NET PAY £${formatDecimal(slip.net)}</h1>`,
  },
  'au-pay-advice': {
    region: 'au',
    width: 780,
    style: `th { background: #eee; text-align: right } th:first-child { text-align: left; width: 34% } td { border-bottom: 1px solid #ddd } table { table-layout: fixed }`,
    render: slip => `
      <h1>Pay Advice</h1><p>Example Trading Pty Ltd&emsp;ABN 00 123 456 789</p>
      <p>Pay Period: ${formatLongDate(slip.getDate(1), 'en-AU')} to ${formatLongDate(slip.getDate(0, 1), 'en-AU')}<br>Payment Date: ${formatLongDate(slip.getDate(2, 1), 'en-AU')}</p>
      ${renderColumns(`<b>Total Earnings: $${formatDecimal(slip.gross)}</b>`, `<b>Net Pay: $${formatDecimal(slip.net)}</b>`)}<br>
      ${renderTable([renderHeaders('SALARY & WAGES', 'UNITS', 'RATE', 'THIS PAY', 'YTD'), ...inCurrency('$', [...listHourlyEarnings(slip), ['TOTAL', '', '', slip.gross, slip.yearToDate.gross]])])}
      ${renderTable([renderHeaders('TAX & DEDUCTIONS', 'THIS PAY', 'YTD'), ...inCurrency('$', addYearToDate(slip, slip.deductions))])}
      ${renderTable([renderHeaders('SUPERANNUATION', 'THIS PAY', 'YTD'), ...inCurrency('$', addYearToDate(slip, [['SGC - Example Super', Math.round(0.12 * slip.gross)]]))])}`,
  },
  'in-salary-slip': {
    region: 'in',
    width: 800,
    style: `td, th { border: 1px solid #000 } h1, h2 { text-align: center }`,
    render: slip => `
      <h1>Example Technologies Pvt Ltd</h1><h2>Salary Slip for the month of ${formatMonthName(slip)}</h2>
      ${renderTable([
        ['Employee Code', `${slip.employeeNumber}`, 'Date of Joining', '14-Jun-2021'],
        ['Paid Days', '30', 'UAN', '100200300400'],
      ])}
      ${renderTable([renderHeaders('Earnings', 'Amount (Rs.)', 'Deductions', 'Amount (Rs.)'), ...formatLines([...zipLines(slip.earnings, slip.deductions), ['Gross Earnings (A)', slip.gross, 'Total Deductions (B)', slip.deducted]], amount => formatDecimal(amount, 'en-IN'))])}
      <p><b>Net Pay (A - B): ₹${formatDecimal(slip.net, 'en-IN')}</b></p><p>This is a computer generated document.</p>`,
  },
  'us-monospace': {
    region: 'us',
    width: 560,
    style: `pre { font: 15px/1.35 monospace }`,
    render(slip) {
      const renderLines = lines =>
        lines
          .map(
            ([label, amount]) =>
              `${label.toUpperCase()} `.padEnd(34, '.') + (amount / 100).toFixed(2).padStart(10),
          )
          .join('\n');
      return `<pre>${[
        `PAYROLL ADVICE\nPERIOD END ${formatDate(slip.getDate(0, 1), 'en-CA')}   PAID ${formatDate(slip.getDate(5, 1), 'en-CA')}`,
        renderLines([...slip.earnings, ['Gross', slip.gross]]),
        renderLines(slip.deductions),
        renderLines([
          ['Take home', slip.net],
          ['Gross YTD', slip.yearToDate.gross],
        ]),
      ].join(`\n${'-'.repeat(44)}\n`)}</pre>`;
    },
  },
};
