// Layouts that were first scanned once the engine was complete, to measure how it generalizes.

import { sumLines } from '../slips.js';
import { addYearToDate, listHourlyEarnings } from './english.js';
import {
  ATTENDANCE,
  formatDate,
  formatDecimal,
  formatEraDate,
  formatLines,
  formatLongDate,
  formatMonthName,
  formatYen,
  padLines,
  renderColumns,
  renderGrid,
  renderHeaders,
  renderPanel,
  renderTable,
  zipLines,
} from './markup.js';

const inYen = lines => formatLines(lines, formatYen);
const inDecimals = lines => formatLines(lines, formatDecimal);

export const heldOutLayouts = {
  'ja-paired-cells': {
    region: 'ja',
    width: 900,
    style: `td, th { border: 1px solid #a63 } .label { background: #fbe9d9 } th { background: #c74; color: white; letter-spacing: 1em } table { table-layout: fixed }`,
    render(slip) {
      const toRows = (lines, total) => {
        const cells = inYen([...padLines(lines, 8), total]);
        return [0, 3, 6].map(start => cells.slice(start, start + 3).flat());
      };
      return `
        ${renderColumns(
          '<h1>給与支払明細書</h1>',
          renderTable([
            ['支給年月', `令和${slip.year - 2018}年${slip.month}月`],
            ['支給日', formatEraDate(slip.getDate(25))],
          ]),
        )}
        ${renderPanel('支給', toRows(slip.earnings, ['支給額合計', slip.gross]))}
        ${renderPanel('控除', toRows(slip.deductions, ['控除額合計', slip.deducted]))}
        ${renderTable(inYen([['課税累計額', slip.toYearToDate(slip.taxable), '扶養人数', '2', '差引支給額', slip.net]]))}`;
    },
  },
  'ja-month-comparison': {
    region: 'ja',
    width: 640,
    style: `td, th { border: 1px solid #ccc } th { background: #eef }`,
    render(slip) {
      const compareLines = (lines, change) =>
        lines.map(([label, amount], index) => [label, amount - (index === 1 ? change : 0), amount]);
      return `
        <h1>給与明細（${slip.year}年${slip.month}月支給分）</h1>
        ${renderTable([renderHeaders('項目', '前月', '今月'), ...inYen([...compareLines(slip.earnings, 1500), ['総支給額', slip.gross - 1500, slip.gross], ...compareLines(slip.deductions, 310), ['控除合計', slip.deducted - 310, slip.deducted], ['差引支給額', slip.net - 1190, slip.net]])])}`;
    },
  },
  'ja-tiles-app': {
    region: 'ja',
    width: 400,
    style: `main { padding: 14px; background: #fffaf0 } th { text-align: left; font-size: 11px; color: #777; padding-bottom: 0 } td.figure { text-align: left; font-size: 18px; padding: 0 6px 10px } h2 { color: #c50 }`,
    render(slip) {
      const renderTiles = lines =>
        renderGrid({
          columnCount: 2,
          lines: formatLines(lines, amount => `${formatYen(amount)}円`),
        });
      return `
        <h1>＜&emsp;${slip.year}年${slip.month}月&emsp;＞</h1>
        ${renderTiles([
          ['振込額', slip.net],
          ['額面', slip.gross],
        ])}
        <h2>支給の内訳</h2>${renderTiles(slip.earnings)}
        <h2>控除の内訳</h2>${renderTiles(slip.deductions)}`;
    },
  },
  'ja-sectioned-list': {
    region: 'ja',
    width: 560,
    style: `td, th { border: 1px solid #275; padding: 3px 10px } main { color: #143 } .label { letter-spacing: 0.35em } .side { writing-mode: vertical-rl; letter-spacing: 0.6em; width: 20px }`,
    render(slip) {
      const toSection = (heading, lines) =>
        inYen(lines).map((line, index) =>
          index === 0
            ? [`<th class="side" rowspan="${lines.length}">${heading}</th>`, ...line]
            : line,
        );
      return `
        <h1>賃金支払明細書</h1><p>${slip.year}.${String(slip.month).padStart(2, '0')} 分&emsp;&emsp;社員No. ${slip.employeeNumber}</p>
        ${renderTable([
          ...toSection('勤怠', ATTENDANCE.slice(0, 3)),
          ...toSection('支給の部', [...slip.earnings, ['計', slip.gross]]),
          ...toSection('控除の部', [...slip.deductions, ['計', slip.deducted]]),
          ['<th colspan="2">差引支払額</th>', `￥${formatYen(slip.net)}－`],
        ])}`;
    },
  },
  'ja-spaced-grid': {
    region: 'ja',
    width: 980,
    style: `td, th { border: 1px solid #333 } th { text-align-last: justify; background: #345; color: white; padding: 3px 10px } .side { width: 40px }`,
    render: slip => `
      <h1 style="letter-spacing: 0.3em">令和 ${slip.year - 2018} 年 ${slip.month} 月分&emsp;給与明細書</h1>
      ${renderGrid({ heading: '勤怠', columnCount: 7, lines: ATTENDANCE })}
      ${renderGrid({ heading: '支給', columnCount: 7, lines: inYen(slip.earnings) })}
      ${renderGrid({ heading: '控除', columnCount: 7, lines: inYen(slip.deductions) })}
      ${renderGrid({
        heading: '合計',
        columnCount: 7,
        lines: inYen([
          ['総支給累計', slip.yearToDate.gross],
          ['課税支給額', slip.taxable],
          ['社保合計', slip.insurance],
        ]),
        totals: inYen([
          ['総支給額', slip.gross],
          ['総控除額', slip.deducted],
          ['差引支給額', slip.net],
        ]),
      })}`,
  },
  'us-portal': {
    region: 'us',
    width: 1040,
    style: `td, th { font-size: 12px; border: 1px solid #ccc; padding: 2px 5px } th { background: #ddd }`,
    render(slip) {
      const withTotal = (lines, label) =>
        inDecimals([
          ...addYearToDate(slip, lines),
          [label, sumLines(lines), slip.sumYearToDate(lines)],
        ]);
      const formatDay = date => formatDate(date, 'en-US', { dateStyle: 'medium' });
      return `
        <h2>Example Outfitters LLC</h2>
        <p>Pay period: ${formatDay(slip.getDate(16))} – ${formatDay(slip.getDate(0, 1))}<br>Pay day: ${formatDay(slip.getDate(5, 1))}</p>
        ${renderTable([renderHeaders('Description', 'Hours', 'Rate', 'Amount', 'YTD Amount'), ...inDecimals([...listHourlyEarnings(slip), ['Gross Earnings', '80.00', '', slip.gross, slip.yearToDate.gross]])])}
        ${renderColumns(
          renderTable([
            renderHeaders('Employee Taxes', 'Amount', 'YTD'),
            ...withTotal(slip.taxes, 'Total Taxes'),
          ]),
          renderTable([
            renderHeaders('Benefits', 'Amount', 'YTD'),
            ...withTotal(slip.otherDeductions, 'Total Benefits'),
          ]),
          renderTable([
            renderHeaders('Employer Taxes', 'Amount', 'YTD'),
            ...inDecimals(
              addYearToDate(slip, [
                ['FUTA', 1260],
                ['Medicare', 5133],
              ]),
            ),
          ]),
        )}
        ${renderTable(inDecimals([['Net Pay', slip.net, 'Checking ****4821', slip.net]]))}`;
    },
  },
  'uk-dark-app': {
    region: 'uk',
    width: 390,
    style: `main { background: #0d1b2a; color: #e8eef4; padding: 18px } td { padding: 7px 0; border-bottom: 1px solid #234 } h2 { color: #7bd }`,
    render: slip => `
      <h1>${formatMonthName(slip)}</h1>
      <p>Take-home pay<br><b style="font-size: 32px">£${formatDecimal(slip.net)}</b><br>Paid on ${formatLongDate(slip.getDate(1, 1), 'en-GB')}</p>
      <h2>What you earned</h2>${renderTable(formatLines([...slip.earnings, ['Total pay', slip.gross]], amount => `£${formatDecimal(amount)}`))}
      <h2>What was taken off</h2>${renderTable(formatLines([...slip.deductions, ['Total deductions', slip.deducted]], amount => `−£${formatDecimal(amount)}`))}
      <h2>This tax year</h2>${renderTable([['Total pay', `£${formatDecimal(slip.yearToDate.gross)}`]])}`,
  },
  'uk-two-amount-columns': {
    region: 'uk',
    width: 700,
    style: `th { border-top: 1px solid; border-bottom: 1px solid; text-align: right } th:first-child { text-align: left }`,
    render: slip => `
      <h1>Remuneration Statement</h1>
      <p>For the period ended ${formatLongDate(slip.getDate(0, 1), 'en-GB')}</p>
      ${renderTable([
        renderHeaders('Description', 'Earnings', 'Deductions'),
        ...inDecimals([
          ...slip.earnings.map(line => [...line, '']),
          ...slip.deductions.map(([label, amount]) => [label, '', amount]),
        ]),
        renderHeaders('Totals', formatDecimal(slip.gross), formatDecimal(slip.deducted)),
        ['Net amount payable', '', `GBP ${formatDecimal(slip.net)}`],
      ])}`,
  },
  'in-entitlement-columns': {
    region: 'in',
    width: 900,
    style: `table { border: 1px solid } th { border-bottom: 1px solid } td + td, th + th { border-left: 1px solid } td { font-size: 13px; padding: 1px 6px; text-transform: uppercase }`,
    render: slip => `
      <h2 style="text-align: center">Payslip for ${formatDate(slip.getDate(1), 'en-US', { month: 'short' })}-${slip.year}</h2>
      ${renderTable([
        ['Employee No:', `${slip.employeeNumber}`, 'Joining Date:', '02 Aug 2020'],
        ['Effective Work Days:', '29', 'LOP:', '1'],
      ])}
      ${renderTable([
        renderHeaders('Earnings', 'Full', 'Actual', 'Deductions', 'Actual'),
        ...formatLines(
          [
            ...zipLines(
              slip.earnings.map(([label, amount]) => [label, amount + 50000, amount]),
              slip.deductions,
            ),
            [
              'Total Earnings',
              slip.gross + 50000 * slip.earnings.length,
              slip.gross,
              'Total Deductions',
              slip.deducted,
            ],
          ],
          amount => (amount / 100).toFixed(2),
        ),
      ])}
      <p>Net Pay for the month: <b>INR ${(slip.net / 100).toFixed(2)}</b></p>`,
  },
};
