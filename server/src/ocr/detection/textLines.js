import { getBoundingBox, getHeight, getOverlapX, getWidth, isSameRow } from '../boxes.js';
import { findVerticalRules } from './rules.js';

const MAX_REGION_COUNT = 800;
// In line heights. A dense payslip has about half as much text; a page of prose has far more.
const MAX_TOTAL_LENGTH = 1600;

function toLineBox({ left, top, right, bottom, y, length, thickness, angle, margin }) {
  // The fitted thickness ignores a bump on a long line, but means nothing for a single glyph.
  const isLong = length > 2 * thickness && Math.abs(angle) < 0.2;
  const halfHeight = (thickness + 0.5 * Math.abs(angle) * length) / 2;
  return {
    left: left - margin,
    top: (isLong ? y - halfHeight : top) - margin,
    right: right + margin,
    bottom: (isLong ? y + halfHeight : bottom) + margin,
  };
}

function mergeTouchingBoxes(boxes) {
  const merged = [];
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const neighbor = merged.find(
      other =>
        isSameRow(other, box) &&
        getOverlapX(other, box) > 0 &&
        getHeight(getBoundingBox([other, box])) < 1.7 * Math.min(getHeight(other), getHeight(box)),
    );
    if (neighbor) Object.assign(neighbor, getBoundingBox([neighbor, box]));
    else merged.push({ ...box });
  }
  return merged;
}

function splitIntoCells(page, box) {
  const height = getHeight(box);
  const edges = [-Infinity, ...findVerticalRules(page, box), Infinity];
  return edges.slice(1).flatMap((cellRight, index) => {
    const cellLeft = edges[index];
    const overlap = getOverlapX(box, { left: cellLeft, right: cellRight });
    if (overlap < Math.min(0.5 * height, 0.6 * getWidth(box))) return [];
    const left = Math.max(box.left - 0.1 * height, cellLeft + 1.5);
    const right = Math.min(box.right + 0.1 * height, cellRight - 1);
    return right > left ? [{ ...box, left, right, cellLeft, cellRight }] : [];
  });
}

/** Drops the longest lines of a page with too much text, which bounds the time to read it. */
function limitTotalLength(lines) {
  const getLength = line => getWidth(line) / getHeight(line);
  let totalLength = 0;
  return lines
    .toSorted((a, b) => getLength(a) - getLength(b))
    .filter(line => {
      totalLength += getLength(line);
      return totalLength <= MAX_TOTAL_LENGTH;
    });
}

/**
 * Turns the regions of a page into lines. Each is a box with `cellLeft` and `cellRight`, the
 * nearest vertical rule on either side, which is infinite where there is none.
 */
export function findTextLines(page) {
  const boxes = mergeTouchingBoxes(page.regions.slice(0, MAX_REGION_COUNT).map(toLineBox));
  return limitTotalLength(boxes.flatMap(box => splitIntoCells(page, box)));
}
