export function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values) {
  return sum(values) / values.length;
}

export function median(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

export function clamp(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the first item with the highest `getScore(item)`, or undefined for no items. */
export function maxBy(items, getScore) {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

export function minBy(items, getScore) {
  return maxBy(items, item => -getScore(item));
}

/** Returns the value that all of `values` share, or null when they differ or there are none. */
export function getSoleValue(values) {
  return new Set(values).size === 1 ? values[0] : null;
}
