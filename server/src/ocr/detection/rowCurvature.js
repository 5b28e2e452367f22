import { getBoundingBox, getCenterX, getCenterY, getHeight } from '../boxes.js';
import { clamp, mean, median } from '../statistics.js';

const SLOPES = Array.from({ length: 25 }, (_, index) => 0.01 * (index - 12));
const COLUMN_STRIDE = 3;
// In line heights.
const TILE_SIZE = { x: 4, y: 3 };
const SMOOTHING_RADIUS = { x: 2, y: 5 };
const MIN_LINE_HEIGHT = 12;

/** How strongly the horizontal edges of `tile` line up along `slope`. */
function measureAlignment({ pixels, width }, { left, top, right, bottom }, slope) {
  const padding = Math.ceil(Math.abs(slope) * (right - left));
  const profile = new Int32Array(bottom - top + 2 * padding);
  for (let x = left; x < right; x += COLUMN_STRIDE) {
    const shift = padding - top - Math.round(slope * (x - left));
    for (let y = top; y < bottom; y += 1) {
      profile[y + shift] += pixels[(y + 1) * width + x] - pixels[(y - 1) * width + x];
    }
  }
  return Math.sqrt(profile.reduce((total, value) => total + value * value, 0));
}

function splitRange(start, end, step) {
  const count = Math.max(1, Math.round((end - start) / step));
  const getEdge = index => Math.round(start + (index * (end - start)) / count);
  return Array.from({ length: count }, (_, index) => [getEdge(index), getEdge(index + 1)]);
}

/** Measures the slope of text and rules in each tile of `bounds`; a blank tile has no weight. */
function sampleSlopes(page, bounds, lineHeight) {
  const clampX = x => clamp(x, 0, page.width);
  const clampY = y => clamp(y, 1, page.height - 1);
  const columns = splitRange(clampX(bounds.left), clampX(bounds.right), TILE_SIZE.x * lineHeight);
  const rows = splitRange(clampY(bounds.top), clampY(bounds.bottom), TILE_SIZE.y * lineHeight);
  return rows.flatMap(([top, bottom]) =>
    columns.map(([left, right]) => {
      const tile = { left, top, right, bottom };
      const alignments = SLOPES.map(slope => measureAlignment(page, tile, slope));
      const best = Math.max(...alignments);
      return {
        x: getCenterX(tile),
        y: getCenterY(tile),
        slope: SLOPES[alignments.indexOf(best)],
        weight: (best - mean(alignments)) ** 2 / (best + 1),
      };
    }),
  );
}

function interpolateSlope(samples, x, y, lineHeight) {
  let totalWeight = Number.MIN_VALUE;
  let totalSlope = 0;
  for (const sample of samples) {
    const distanceX = (sample.x - x) / (SMOOTHING_RADIUS.x * lineHeight);
    const distanceY = (sample.y - y) / (SMOOTHING_RADIUS.y * lineHeight);
    const weight = sample.weight / (1 + distanceX * distanceX + distanceY * distanceY) ** 2;
    totalWeight += weight;
    totalSlope += weight * sample.slope;
  }
  return totalSlope / totalWeight;
}

/**
 * Measures how rows bend on curled or folded paper, which no homography can undo. Gives each
 * line a `rowOffset`: how far down it must move to be level with its row at the page's middle.
 */
export function addRowOffsets(page, lines) {
  if (lines.length === 0) return lines;
  const lineHeight = Math.max(MIN_LINE_HEIGHT, median(lines.map(getHeight)));
  const samples = sampleSlopes(page, getBoundingBox(lines), lineHeight);
  return lines.map(line => {
    const distance = page.width / 2 - getCenterX(line);
    const stepCount = Math.ceil(Math.abs(distance) / (2 * lineHeight));
    const step = distance / stepCount;
    let rowOffset = 0;
    for (let index = 0; index < stepCount; index += 1) {
      const x = getCenterX(line) + (index + 0.5) * step;
      rowOffset += step * interpolateSlope(samples, x, getCenterY(line) + rowOffset, lineHeight);
    }
    return { ...line, rowOffset };
  });
}
