// English and Japanese group digits alike.
const groupedFormat = new Intl.NumberFormat('en-US');

// Hermes does not support `notation: 'compact'` on every platform.
const COMPACT_UNITS = {
  en: [
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
};

export function formatGrouped(amount) {
  return groupedFormat.format(amount);
}

/** Shortens `amount` for a chart axis to the largest unit that shows it exactly in two decimals. */
export function formatCompact(language, amount) {
  const unit = COMPACT_UNITS[language].find(
    ({ size }) => amount >= size && amount % (size / 100) === 0,
  );
  return unit ? `${formatGrouped(amount / unit.size)}${unit.suffix}` : formatGrouped(amount);
}
