import { getHeight } from '../boxes.js';
import { clamp } from '../statistics.js';

const MIN_RULE_CONTRAST = 0.045;
const RULE_OVERHANG = 0.12;

function getStep({ pixels, width }, x, y) {
  const index = y * width + x;
  return (pixels[index + 1] - pixels[index - 1]) / (pixels[index] + 48);
}

/** Whether the brightness steps the same way at `x` in every row from `top` to `bottom`. */
function isUnbrokenEdge(page, x, top, bottom) {
  const direction = Math.sign(getStep(page, x, top));
  for (let y = top; y <= bottom; y += 1) {
    if (direction * getStep(page, x, y) < MIN_RULE_CONTRAST) return false;
  }
  return true;
}

/**
 * Lists the x positions of the vertical rules and cell edges that cross the row of `box`. They
 * are told from the strokes of letters by running past both the top and the bottom of the text.
 */
export function findVerticalRules(page, box) {
  const overhang = RULE_OVERHANG * getHeight(box);
  const top = clamp(Math.round(box.top - overhang), 0, page.height - 1);
  const bottom = clamp(Math.round(box.bottom + overhang) - 1, 0, page.height - 1);
  const positions = [];
  for (let x = 1; x < page.width - 1; x += 1) {
    const isNewRule = positions.length === 0 || x - positions.at(-1) > 4;
    if (isNewRule && isUnbrokenEdge(page, x, top, bottom)) positions.push(x + 1.5);
  }
  return positions;
}
