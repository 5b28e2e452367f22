const STEP_FACTORS = [1, 2, 2.5, 5];

/** Returns `bandCount + 1` round, evenly spaced ticks of 0 or more that cover `values`. */
export function computeTicks(values, bandCount) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  // Equal values get a range around them, which draws a flat line inside the chart.
  const margin = min === max ? Math.max(max * 0.1, 1) : 0;
  const low = Math.max(0, min - margin);
  const high = max + margin;
  for (let exponent = Math.floor(Math.log10((high - low) / bandCount)); ; exponent += 1) {
    for (const factor of STEP_FACTORS) {
      const step = factor * 10 ** exponent;
      const firstTick = Math.floor(low / step) * step;
      if (firstTick + step * bandCount >= high) {
        return Array.from({ length: bandCount + 1 }, (_, index) => firstTick + step * index);
      }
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
