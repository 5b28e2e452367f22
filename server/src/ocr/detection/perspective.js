import { maxBy } from '../statistics.js';

const MIN_EDGE_CONTRAST = 0.1;
const MAX_SLOPE = 0.2;
const MAX_CONVERGENCE = 0.3;
// Each level searches around the best result of the previous one. `binSize` is in pixels.
const SEARCH_LEVELS = [
  { binSize: 5, pointCount: 3000 },
  { binSize: 2.5, pointCount: 6000 },
  { binSize: 1, pointCount: 8000 },
];

/**
 * Collects the edge pixels inside a centered `halfWidth` by `halfHeight` area of the level frame,
 * split into those that run along rows and those that run along columns. Each list holds
 * coordinate pairs: along the edge, then across it.
 */
function collectEdgePoints({ pixels, width, height }, toLevel, { halfWidth, halfHeight }) {
  const [cos, sin, offsetX, , , offsetY] = toLevel;
  const rowPoints = [];
  const columnPoints = [];
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const index = y * width + x;
      const gradientX = pixels[index + 1] - pixels[index - 1];
      const gradientY = pixels[index + width] - pixels[index - width];
      const contrast = (Math.abs(gradientX) + Math.abs(gradientY)) / (pixels[index] + 64);
      if (contrast < MIN_EDGE_CONTRAST) continue;
      const levelX = cos * x + sin * y + offsetX;
      const levelY = cos * y - sin * x + offsetY;
      if (Math.abs(levelX) > halfWidth || Math.abs(levelY) > halfHeight) continue;

      const levelGradientX = cos * gradientX + sin * gradientY;
      const levelGradientY = cos * gradientY - sin * gradientX;
      if (Math.abs(levelGradientY) > 2 * Math.abs(levelGradientX)) {
        rowPoints.push(levelX, levelY);
      } else if (Math.abs(levelGradientX) > 2 * Math.abs(levelGradientY)) {
        columnPoints.push(levelY, levelX);
      }
    }
  }
  return { rowPoints, columnPoints };
}

function subsamplePoints(points, maxCount) {
  const count = Math.min(points.length / 2, maxCount);
  const sample = new Float32Array(2 * count);
  for (let index = 0; index < count; index += 1) {
    const offset = 2 * Math.floor((index * points.length) / (2 * count));
    sample[2 * index] = points[offset];
    sample[2 * index + 1] = points[offset + 1];
  }
  return sample;
}

/** How sharply `points` fall on the lines through the vanishing point of `slope, convergence`. */
function measureAlignment(points, { slope, convergence }, histogram, binSize) {
  histogram.fill(0);
  for (let index = 0; index < points.length; index += 2) {
    const along = points[index];
    const across = points[index + 1];
    const position =
      (across - slope * along) / (1 + convergence * along) / binSize + histogram.length / 2;
    const bin = Math.floor(position);
    histogram[bin] += bin + 1 - position;
    histogram[bin + 1] += position - bin;
  }
  let sharpness = 0;
  for (let bin = 2; bin < histogram.length; bin += 1) {
    sharpness += (histogram[bin] - histogram[bin - 2]) ** 2;
  }
  return sharpness;
}

/** Lists the values within `range` of `center`, nearest first so that ties keep the center. */
function listSteps(center, range, step) {
  const steps = [center];
  for (let offset = step; offset <= range; offset += step) {
    steps.push(center - offset, center + offset);
  }
  return steps;
}

function findVanishingPoint(points, halfAlong, halfAcross) {
  const radius = Math.max(halfAlong, halfAcross);
  let best = { slope: 0, convergence: 0 };
  let slopeRange = MAX_SLOPE;
  let convergenceRange = MAX_CONVERGENCE / radius;
  for (const { binSize, pointCount } of SEARCH_LEVELS) {
    const sample = subsamplePoints(points, pointCount);
    const slopeStep = binSize / halfAlong;
    const convergenceStep = (1.5 * slopeStep) / halfAcross;
    const convergences = listSteps(best.convergence, convergenceRange, convergenceStep).filter(
      convergence => Math.abs(convergence) * radius <= MAX_CONVERGENCE,
    );
    const candidates = listSteps(best.slope, slopeRange, slopeStep)
      .filter(slope => Math.abs(slope) <= MAX_SLOPE)
      .flatMap(slope => convergences.map(convergence => ({ slope, convergence })));
    const histogram = new Float32Array(2 * Math.ceil((2 * radius) / binSize) + 4);
    best = maxBy(candidates, candidate => measureAlignment(sample, candidate, histogram, binSize));
    slopeRange = 1.6 * slopeStep;
    convergenceRange = 1.6 * convergenceStep;
  }
  return best;
}

/**
 * Estimates the perspective of a page from the vanishing points of its rows and its columns.
 * `toLevel` is a rigid transform from `image` to the level frame, in which the text is centered
 * and roughly horizontal. The result maps rectified coordinates to that frame.
 */
export function estimatePerspective(image, toLevel, area) {
  const { rowPoints, columnPoints } = collectEdgePoints(image, toLevel, area);
  const rows = findVanishingPoint(rowPoints, area.halfWidth, area.halfHeight);
  const columns = findVanishingPoint(columnPoints, area.halfHeight, area.halfWidth);
  return [1, columns.slope, 0, rows.slope, 1, 0, -rows.convergence, -columns.convergence, 1];
}
