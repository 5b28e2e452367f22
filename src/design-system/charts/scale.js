const STEP_FACTORS = [1, 2, 2.5, 5];
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes binary rounding error, so that 0.1 * 3 is 0.3. */
function roundDecimal(value) {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/**
 * Returns `bandCount + 1` round, evenly spaced ticks that cover `values`, which are 0 or more.
 * Integer values get integer ticks.
 */
export function computeTicks(values, bandCount) {
  const min = roundDecimal(Math.min(...values));
  const max = roundDecimal(Math.max(...values));
  if (!(min >= 0 && Number.isFinite(max))) {
    throw new RangeError(`values must be finite and 0 or more; got [${values}]`);
  }
  // Equal values get a range around them, which draws a flat line inside the chart.
  const margin = min === max ? Math.max(max * 0.1, 1) : 0;
  const low = Math.max(0, min - margin);
  const high = max + margin;
  const needsIntegerStep = values.every(Number.isInteger);

  for (let exponent = Math.floor(Math.log10((high - low) / bandCount)); ; exponent += 1) {
    for (const factor of STEP_FACTORS) {
      const step = factor * 10 ** exponent;
      if (needsIntegerStep && !Number.isInteger(step)) continue;
      const firstIndex = Math.floor(roundDecimal(low / step));
      const ticks = Array.from({ length: bandCount + 1 }, (_, index) =>
        roundDecimal((firstIndex + index) * step),
      );
      if (ticks[bandCount] >= high) return ticks;
    }
  }
}

/** Splits `points` into runs of consecutive points that have a value. */
export function splitAtGaps(points) {
  const runs = [[]];
  for (const point of points) {
    if (point.value === null) runs.push([]);
    else runs[runs.length - 1].push(point);
  }
  return runs.filter(run => run.length > 0);
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Returns whole percentages that add up to 100 (largest remainder method), or zeros for no total. */
export function computePercentages(values) {
  const total = sumValues(values);
  if (total === 0) return values.map(() => 0);

  const percentages = values.map(value => Math.floor((value * 100) / total));
  const indexesByRemainder = values
    .map((value, index) => ({ index, remainder: (value * 100) % total }))
    .sort((first, second) => second.remainder - first.remainder)
    .map(({ index }) => index);
  for (const index of indexesByRemainder.slice(0, 100 - sumValues(percentages))) {
    percentages[index] += 1;
  }
  return percentages;
}

/**
 * Returns an `{ index, offset, length }` arc along `circumference` for each value above 0. Arcs are
 * `gap` apart, and a single arc is the full circle.
 */
export function computeArcs(values, circumference, gap) {
  const total = sumValues(values);
  return values.flatMap((value, index) => {
    if (value === 0) return [];
    const span = (value / total) * circumference;
    const inset = value === total ? 0 : Math.min(gap, span / 2);
    const start = (sumValues(values.slice(0, index)) / total) * circumference;
    return { index, offset: start + inset / 2, length: span - inset };
  });
}
