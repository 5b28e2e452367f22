// A layout is `{ region, width, style, render(slip) }`: CSS, and the HTML of one page.

export const ATTENDANCE = [
  ['出勤日数', '21.0'],
  ['有休日数', '1.0'],
  ['総労働時間', '176:30'],
  ['残業時間', '12.50'],
  ['有休残', '14'],
];

export function formatYen(amount, minusSign = '-') {
  return `${amount < 0 ? minusSign : ''}${Math.abs(amount).toLocaleString('en-US')}`;
}

export function formatDecimal(amount, locale = 'en-US') {
  return (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
}

export function formatDate(
  date,
  locale,
  options = { year: 'numeric', month: '2-digit', day: '2-digit' },
) {
  return date.toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
}

export const formatLongDate = (date, locale) => formatDate(date, locale, { dateStyle: 'long' });
export const formatEraDate = date => formatLongDate(date, 'ja-JP-u-ca-japanese');
export const formatMonthName = slip =>
  formatDate(slip.getDate(1), 'en-US', { year: 'numeric', month: 'long' });

export function toFullWidth(text) {
  return text.replace(/[!-~]/g, letter => String.fromCodePoint(letter.codePointAt(0) + 0xfee0));
}

/** Formats every amount in `lines`, leaving text as it is. */
export function formatLines(lines, format) {
  return lines.map(line => line.map(cell => (typeof cell === 'number' ? format(cell) : cell)));
}

export function padLines(lines, length, cellCount = 2) {
  return Array.from({ length }, (_, index) => lines[index] ?? Array(cellCount).fill(''));
}

/** Sets two lists side by side as the rows of one table. */
export function zipLines(left, right) {
  const length = Math.max(left.length, right.length);
  const paddedRight = padLines(right, length, right[0].length);
  return padLines(left, length, left[0].length).map((line, index) => [
    ...line,
    ...paddedRight[index],
  ]);
}

function renderCell(cell) {
  if (/^<t[dh]/.test(cell)) return cell;
  const isFigure = /^[^\p{L}]*\p{N}[^\p{L}]*円?$/u.test(cell);
  return `<td class="${isFigure ? 'figure' : 'label'}">${cell || '&nbsp;'}</td>`;
}

export const renderHeaders = (...titles) => titles.map(title => `<th>${title || '&nbsp;'}</th>`);

export function renderTable(rows, className = '') {
  const body = rows.map(row => `<tr>${row.map(renderCell).join('')}</tr>`).join('');
  return `<table class="${className}">${body}</table>`;
}

export function renderPanel(title, lines, className) {
  return renderTable([[`<th colspan="${lines[0].length}">${title}</th>`], ...lines], className);
}

/** Sets each label above its value, `columnCount` to a row, with `totals` in the last cells. */
export function renderGrid({ heading, lines, totals = [], columnCount }) {
  const cellCount = Math.ceil((lines.length + totals.length) / columnCount) * columnCount;
  const cells = [...padLines(lines, cellCount - totals.length), ...totals];
  const rows = [];
  for (let start = 0; start < cellCount; start += columnCount) {
    const row = cells.slice(start, start + columnCount);
    rows.push(
      renderHeaders(...row.map(([label]) => label)),
      row.map(([, value]) => value),
    );
  }
  if (heading) rows[0].unshift(`<th class="side" rowspan="${rows.length}">${heading}</th>`);
  return renderTable(rows, 'grid');
}

export function renderColumns(...columns) {
  return `<div class="columns">${columns.map(column => `<div>${column}</div>`).join('')}</div>`;
}
