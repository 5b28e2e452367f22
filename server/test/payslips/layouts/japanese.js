import {
  ATTENDANCE,
  formatDate,
  formatEraDate,
  formatLines,
  formatLongDate,
  formatYen,
  padLines,
  renderColumns,
  renderGrid,
  renderHeaders,
  renderPanel,
  renderTable,
  toFullWidth,
  zipLines,
} from './markup.js';

const inYen = lines => formatLines(lines, formatYen);
const withYenSuffix = lines => formatLines(lines, amount => `${formatYen(amount)} 円`);
const withYenSign = lines => formatLines(lines, amount => `¥${formatYen(amount)}`);

export const japaneseLayouts = {
  'ja-dense-grid': {
    region: 'ja',
    width: 1080,
    style: `td, th { border: 1px solid #357; font-size: 12px; padding: 2px 4px } th { background: #dde8f4 } .side { width: 14px }`,
    render: slip => `
      <h1>給与支給明細書&emsp;${slip.year}年${slip.month}月度</h1>
      <p>社員番号 ${slip.employeeNumber}&emsp;第二営業部&emsp;入社 2019年4月&emsp;支給日 ${formatLongDate(slip.getDate(10, 1), 'ja-JP')}</p>
      ${renderGrid({
        heading: '支給',
        columnCount: 10,
        lines: inYen([...slip.earnings, ['休日手当', 0], ['欠勤控除', 0]]),
        totals: inYen([
          ['課税合計', slip.taxable],
          ['非課税合計', slip.gross - slip.taxable],
          ['総支給金額', slip.gross],
        ]),
      })}
      ${renderGrid({
        heading: '控除',
        columnCount: 10,
        lines: inYen(slip.deductions),
        totals: inYen([
          ['社会保険計', slip.insurance],
          ['課税対象額', slip.taxable - slip.insurance],
          ['控除合計額', slip.deducted],
        ]),
      })}
      ${renderGrid({
        heading: '勤怠',
        columnCount: 10,
        lines: ATTENDANCE,
        totals: inYen([
          ['銀行振込1', slip.net - 30000],
          ['銀行振込2', 30000],
          ['差引支給額', slip.net],
        ]),
      })}
      ${renderGrid({
        heading: '累計',
        columnCount: 10,
        lines: inYen([
          ['総支給額', slip.yearToDate.gross],
          ['控除合計', slip.yearToDate.deducted],
          ['差引支給額', slip.yearToDate.net],
        ]),
      })}`,
  },
  'ja-spaced-ledger': {
    region: 'ja',
    width: 760,
    style: `td, th { border: 1px solid #444; padding: 5px 14px } .label, th { text-align-last: justify } table { table-layout: fixed }`,
    render: slip => `
      <h1 style="text-align: center; letter-spacing: 0.8em">給料明細書</h1>
      <p>${toFullWidth(`令和${slip.year - 2018}年${slip.month}月分`)}&emsp;（自 ${formatEraDate(slip.getDate(21, -1))}&emsp;至 ${formatEraDate(slip.getDate(20))}）</p>
      ${renderTable([
        renderHeaders('支給項目', '金額', '控除項目', '金額'),
        ...formatLines(
          [
            ...zipLines(slip.earnings, slip.deductions),
            ['合計', slip.gross, '合計', slip.deducted],
            ['', '', '差引支給額', slip.net],
          ],
          amount => toFullWidth(formatYen(amount, '△')),
        ),
      ])}`,
  },
  'ja-dark-app': {
    region: 'ja',
    width: 390,
    style: `main { background: #121317; color: #eee; padding: 16px } table { background: #22242b } td { padding: 8px } .label { color: #a5a9b4 } th { text-align: left; padding: 8px } th + th { text-align: right }`,
    render: slip => `
      ${renderColumns('12:05', '', '4G 67%')}
      <h1>${slip.year}年${slip.month}月の給与</h1>
      <p>手取り<br><b style="font-size: 34px; color: #6d9">¥${formatYen(slip.net)}</b><br>前月比 +12,400円</p>
      ${renderTable([renderHeaders('支給', `¥${formatYen(slip.gross)}`), ...withYenSign(slip.earnings)])}
      ${renderTable([renderHeaders('控除', `¥${formatYen(slip.deducted)}`), ...withYenSign(slip.deductions)])}`,
  },
  'ja-borderless-grid': {
    region: 'ja',
    width: 860,
    style: `th { text-align: right; font-size: 12px; color: #555 } td { padding-bottom: 12px } h2 { border-bottom: 2px solid #333 }`,
    render: slip => `
      <h1>給与明細</h1>
      <p>計算期間：${formatDate(slip.getDate(16, -1), 'ja-JP')}～${formatDate(slip.getDate(15), 'ja-JP')}&emsp;&emsp;支給日：${formatDate(slip.getDate(5, 1), 'ja-JP')}</p>
      <h2>支給</h2>${renderGrid({ columnCount: 6, lines: inYen(slip.earnings), totals: inYen([['支給総額', slip.gross]]) })}
      <h2>控除</h2>${renderGrid({ columnCount: 6, lines: inYen(slip.deductions) })}
      <h2>お振込</h2>${renderGrid({ columnCount: 6, lines: inYen([['銀行振込額', slip.net]]) })}`,
  },
  'ja-cumulative-columns': {
    region: 'ja',
    width: 620,
    style: `td, th { border-bottom: 1px solid #bbb } th { background: #554; color: white; text-align: right } th:first-child { text-align: left }`,
    render(slip) {
      const withYearToDate = lines =>
        lines.map(([label, amount]) => [label, amount, slip.toYearToDate(amount)]);
      return `
        <h1>給与明細書 R${slip.year - 2018}.${slip.month}</h1>
        ${renderTable([renderHeaders('支給', '当月', '累計'), ...inYen([...withYearToDate(slip.earnings), ['支給計', slip.gross, slip.yearToDate.gross]])])}
        ${renderTable([renderHeaders('控除', '当月', '累計'), ...inYen([...withYearToDate(slip.deductions), ['控除計', slip.deducted, slip.yearToDate.deducted], ['差引支給額', slip.net, slip.yearToDate.net]])])}`;
    },
  },
  'ja-plain-mail': {
    region: 'ja',
    width: 520,
    style: `p { line-height: 1.6 }`,
    render(slip) {
      const renderLines = lines =>
        lines.map(([label, amount]) => `${label}：${formatYen(amount, '▲')}円`).join('<br>');
      return `
        <p>件名：${slip.month}月分給与のお知らせ</p>
        <p>支給日：${formatLongDate(slip.getDate(15, 1), 'ja-JP')}</p>
        <p>【支給】<br>${renderLines(slip.earnings)}</p>
        <p>【控除】<br>${renderLines([...slip.deductions, ['控除合計', slip.deducted]])}</p>
        <p>${renderLines([['差引支給額', slip.net]])}</p>
        <p>ご不明な点は総務部（内線 2104）までご連絡ください。</p>`;
    },
  },
  'ja-wrapped-strip': {
    region: 'ja',
    width: 1100,
    style: `td, th { border: 1px solid #222; font-size: 13px; padding: 2px 3px } th { line-height: 1.15 }`,
    render(slip) {
      const wrapLabel = label =>
        label.length > 4 ? `${label.slice(0, -3)}<br>${label.slice(-3)}` : label;
      const toCells = lines => inYen(lines.map(([label, amount]) => [wrapLabel(label), amount]));
      return `
        <p>給与明細&emsp;No.${slip.employeeNumber}&emsp;${formatEraDate(slip.getDate(25))}支給</p>
        ${renderGrid({
          columnCount: 12,
          lines: toCells(slip.earnings),
          totals: toCells([
            ['課税支給額', slip.taxable],
            ['総支給額', slip.gross],
          ]),
        })}
        ${renderGrid({
          columnCount: 12,
          lines: toCells(slip.deductions),
          totals: toCells([
            ['控除額合計', slip.deducted],
            ['差引支給額', slip.net],
          ]),
        })}`;
    },
  },
  'ja-web-cards': {
    region: 'ja',
    width: 1000,
    style: `main { background: #f1f3f6 } table { background: white } th { text-align: left; color: #16a; padding: 8px } tr:nth-child(even) { background: #f8f9fb }`,
    render: slip => `
      <h1>${slip.year}年${String(slip.month).padStart(2, '0')}月 給与</h1>
      ${renderColumns(
        renderPanel('勤怠', ATTENDANCE),
        renderPanel('支給', withYenSuffix([...padLines(slip.earnings, 9), ['合計', slip.gross]])),
        renderPanel(
          '控除',
          withYenSuffix([...padLines(slip.deductions, 9), ['合計', slip.deducted]]),
        ),
      )}
      ${renderColumns(
        renderPanel(
          '年間累計',
          withYenSuffix([
            ['総支給額', slip.yearToDate.gross],
            ['社会保険料', slip.toYearToDate(slip.insurance)],
          ]),
        ),
        renderPanel(
          '参考',
          withYenSuffix([
            ['標準報酬月額', 410000],
            ['残業単価', 2315],
          ]),
        ),
        renderPanel(
          '当月支払',
          withYenSuffix([
            ['振込支給額', slip.net],
            ['現金支給額', 0],
          ]),
        ),
      )}`,
  },
};
