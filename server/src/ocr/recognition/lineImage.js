import { getHeight, getWidth } from '../boxes.js';
import { warpImage } from '../image/greyImage.js';
import { composeHomographies, createScaling, createTranslation } from '../image/homography.js';
import { clamp, median } from '../statistics.js';

export const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 16;
const MAX_LINE_WIDTH = 1920;
const MIN_CONTRAST = 24;
const INK_THRESHOLD = 165;
const SOLID_INK_THRESHOLD = 115;
const MIN_GAP_WIDTH = 0.42 * LINE_HEIGHT;

function getPercentiles(pixels, fractions) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index += 1) histogram[pixels[index]] += 1;
  return fractions.map(fraction => {
    let remaining = fraction * pixels.length;
    return histogram.findIndex(count => (remaining -= count) <= 0);
  });
}

function getBorderLevel({ pixels, width }) {
  const border = [...pixels.subarray(0, width), ...pixels.subarray(-width)];
  for (let index = width; index < pixels.length; index += width) {
    border.push(pixels[index - 1], pixels[index]);
  }
  return getPercentiles(border, [0.5])[0];
}

/** Stretches the contrast of `image`, and inverts it when the text is lighter than its ground. */
function normalizeContrast(image) {
  const [darkest, lower, middle, upper, lightest] = getPercentiles(
    image.pixels,
    [0.02, 0.3, 0.5, 0.7, 0.98],
  );
  // The ground fills most of the border and, except around heavy type, most of the image.
  const isTextDark = getBorderLevel(image) + middle >= darkest + lightest;
  const background = isTextDark ? upper : lower;
  const range = isTextDark
    ? Math.max(MIN_CONTRAST, background - darkest)
    : Math.min(-MIN_CONTRAST, background - lightest);
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => 235 + (205 * (value - background)) / range,
  );
  return { ...image, pixels: image.pixels.map(value => levels[value]) };
}

/**
 * Cuts `box` out as dark text on a light ground, `LINE_HEIGHT` pixels high. `toImage` maps the
 * coordinates of `box` to those of `image`.
 */
export function cropLine(image, toImage, box) {
  const scaleY = getHeight(box) / LINE_HEIGHT;
  const width = clamp(Math.round(getWidth(box) / scaleY), MIN_LINE_WIDTH, MAX_LINE_WIDTH);
  const homography = composeHomographies(
    toImage,
    createTranslation(box.left, box.top),
    createScaling(getWidth(box) / width, scaleY),
  );
  return normalizeContrast(warpImage(image, homography, width, LINE_HEIGHT));
}

function hasInk({ pixels, width, height }, x, threshold = INK_THRESHOLD) {
  // The top and bottom are skipped because a table's rules often run there.
  for (let y = Math.round(0.2 * height); y < 0.8 * height; y += 1) {
    if (pixels[y * width + x] < threshold) return true;
  }
  return false;
}

/** Whether the middle of a line image is empty, as when the space between letters is detected. */
export function isBlank(lineImage) {
  for (let x = Math.round(0.2 * lineImage.width); x < 0.8 * lineImage.width; x += 1) {
    if (hasInk(lineImage, x, SOLID_INK_THRESHOLD)) return false;
  }
  return true;
}

/** Finds the blank spans of a line image that are clearly wider than its letter spacing. */
export function findWordGaps(lineImage) {
  const gaps = [];
  let inkEnd = null;
  for (let x = 0; x < lineImage.width; x += 1) {
    if (!hasInk(lineImage, x)) continue;
    if (inkEnd !== null && x > inkEnd) gaps.push({ left: inkEnd, right: x });
    inkEnd = x + 1;
  }
  const letterSpacing = gaps.length > 2 ? median(gaps.map(getWidth)) : 0;
  return gaps.filter(gap => getWidth(gap) > Math.max(MIN_GAP_WIDTH, 2 * letterSpacing));
}
