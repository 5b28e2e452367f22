import {
  formatDate,
  formatDecimal,
  formatLines,
  formatLongDate,
  formatMonthName,
  formatYen,
  renderGrid,
  renderHeaders,
  renderTable,
} from './markup.js';

const RULED = 'td, th { border: 1px solid #777 }';

/** Pages that share a payslip's words or arithmetic, and from which nothing should be read. */
export const otherDocumentLayouts = {
  'not-receipt': {
    region: 'ja',
    width: 340,
    style: '',
    render: slip => `
      <h1>見本マート</h1><p>${formatLongDate(slip.getDate(9), 'ja-JP')} 18:42</p>
      ${renderTable([
        ['おにぎり', '¥160'],
        ['緑茶', '¥140'],
        ['電池', '¥700'],
        ['小計', '¥1,000'],
        ['外税', '¥94'],
        ['合計', '¥1,094'],
        ['お預り', '¥2,000'],
        ['お釣り', '¥906'],
      ])}`,
  },
  'not-invoice-ja': {
    region: 'ja',
    width: 700,
    style: RULED,
    render: slip => `
      <h1 style="letter-spacing: 1em">請求書</h1><p>${slip.year}年${slip.month}月分</p>
      ${renderTable(
        formatLines(
          [
            ['営業代行 成果報酬', slip.gross - 8000],
            ['交通費', 8000],
            ['合計', slip.gross],
            ['源泉所得税', 30630],
            ['差引支払額', slip.gross - 30630],
          ],
          formatYen,
        ),
      )}`,
  },
  'not-invoice-en': {
    region: 'uk',
    width: 700,
    style: RULED,
    render: slip => `
      <h1>Invoice ${slip.employeeNumber}</h1><p>${formatMonthName(slip)}</p>
      ${renderTable(
        formatLines(
          [
            ['Basic plan', slip.net - 9900],
            ['Commission', 9900],
            ['Net amount', slip.net],
            ['Tax', slip.deducted],
            ['Gross total', slip.gross],
          ],
          formatDecimal,
        ),
      )}`,
  },
  'not-bank-statement': {
    region: 'uk',
    width: 760,
    style: RULED,
    render: slip => `
      <h1>Current account</h1><p>${formatMonthName(slip)}</p>
      ${renderTable([
        renderHeaders('Date', 'Details', 'Paid out', 'Paid in', 'Balance'),
        ...formatLines(
          [
            [formatDate(slip.getDate(2), 'en-GB'), 'Salary', '', slip.net, slip.net + 50000],
            [formatDate(slip.getDate(5), 'en-GB'), 'Council Tax', 14200, '', slip.net + 35800],
            [formatDate(slip.getDate(19), 'en-GB'), 'Pension', 10000, '', slip.net + 25800],
            ['', 'Total payments', 24200, '', ''],
          ],
          formatDecimal,
        ),
      ])}`,
  },
  'not-tax-certificate': {
    region: 'ja',
    width: 860,
    style: RULED,
    render: slip => `
      <h1>令和${slip.year - 2018}年分&emsp;給与所得の源泉徴収票</h1>
      ${renderGrid({
        columnCount: 4,
        lines: formatLines(
          [
            ['支払金額', 12 * slip.gross],
            ['給与所得控除後の金額', 9 * slip.gross],
            ['所得控除の額の合計額', 1280400],
            ['源泉徴収税額', 142300],
            ['社会保険料等の金額', 12 * slip.insurance],
          ],
          formatYen,
        ),
      })}`,
  },
};
