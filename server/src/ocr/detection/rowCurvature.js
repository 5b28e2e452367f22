import { getCenterX, getCenterY, getHeight, getWidth } from '../boxes.js';
import { clamp, maxBy, median } from '../statistics.js';

const SLOPES = Array.from({ length: 25 }, (_, index) => 0.01 * (index - 12));
const MIN_SAMPLE_ASPECT = 2;
// In line heights.
const SAMPLE_LENGTH = 6;
const SMOOTHING_RADIUS = { x: 3, y: 6 };

/** Finds the slope along which the horizontal edges in and around `box` line up best. */
function measureSlope({ pixels, width, height }, box) {
  const margin = 0.4 * getHeight(box);
  const [left, right] = [box.left, box.right].map(x => clamp(Math.round(x), 0, width));
  const [top, bottom] = [box.top - margin, box.bottom + margin].map(y =>
    clamp(Math.round(y), 1, height - 1),
  );
  const padding = Math.ceil(SLOPES.at(-1) * (right - left)) + 1;
  const profile = new Float32Array(bottom - top + 2 * padding);
  return maxBy(SLOPES, slope => {
    profile.fill(0);
    for (let x = left; x < right; x += 1) {
      const shift = padding - top - Math.round(slope * (x - left));
      for (let y = top; y < bottom; y += 1) {
        profile[y + shift] += pixels[(y + 1) * width + x] - pixels[(y - 1) * width + x];
      }
    }
    return Math.hypot(...profile);
  });
}

function sampleSlopes(page, line) {
  const aspect = getWidth(line) / getHeight(line);
  const count = aspect < MIN_SAMPLE_ASPECT ? 0 : Math.ceil(aspect / SAMPLE_LENGTH);
  const length = getWidth(line) / count;
  return Array.from({ length: count }, (_, index) => {
    const box = {
      ...line,
      left: line.left + index * length,
      right: line.left + (index + 1) * length,
    };
    return {
      x: getCenterX(box),
      y: getCenterY(box),
      weight: length ** 2,
      slope: measureSlope(page, box),
    };
  });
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
  const samples = lines.flatMap(line => sampleSlopes(page, line));
  const lineHeight = median(lines.map(getHeight));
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
