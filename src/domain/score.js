/** Absorbs binary rounding error: 0.29 * 100 is 28.999999999999996. */
const TOLERANCE = 1e-9;

/** Converts a score from 0 to 1 to a percentage, rounded down so that 79.6% never reads as 80%. */
export function toWholePercent(score) {
  return Math.floor(score * 100 + TOLERANCE);
}
