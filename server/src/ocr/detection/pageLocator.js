import {
  expandBox,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
} from '../boxes.js';
import { resizeImage, warpImage } from '../image/greyImage.js';
import {
  composeHomographies,
  createRotation,
  createScaling,
  createTranslation,
  invertHomography,
  transformPoint,
} from '../image/homography.js';
import { median, sum } from '../statistics.js';
import { estimatePerspective } from './perspective.js';
import { roundToDetectorSize } from './textDetector.js';

const MIN_REGION_COUNT = 4;
const EDGE_IMAGE_TEXT_SPAN = 1000;
const MAX_PAGE_AREA = 1_900_000;
const PAGE_MARGIN_IN_LINES = 3;

function scaleImage(image, scale) {
  const scaleSide = side => Math.max(2, Math.round(side * Math.min(1, scale)));
  return resizeImage(image, scaleSide(image.width), scaleSide(image.height));
}

/** Detects text on a reduced copy of `image`, and returns the lines in `image` coordinates. */
async function surveyText(detector, image, surveyArea) {
  const scale = Math.min(1.5, Math.sqrt(surveyArea / (image.width * image.height)));
  const width = roundToDetectorSize(image.width * scale);
  const height = roundToDetectorSize(image.height * scale);
  if (width * height > 2 * surveyArea) return [];
  const regions = await detector.detectRegions(await resizeImage(image, width, height));
  const scaleX = image.width / width;
  const scaleY = image.height / height;
  return regions.map(({ x, y, angle, length, thickness, margin }) => ({
    x: x * scaleX,
    y: y * scaleY,
    angle: Math.atan2(Math.sin(angle) * scaleY, Math.cos(angle) * scaleX),
    length: (length + 2 * margin) / scale,
    height: (thickness + 2 * margin) / scale,
  }));
}

/** The circular mean of the lines' directions, modulo 180 degrees, weighted by elongation. */
function getTextAngle(lines) {
  const sumComponent = project =>
    sum(lines.map(({ angle, length, height }) => (length - height) * project(2 * angle)));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

function getTextBounds(lines, homography) {
  const ends = lines.flatMap(({ x, y, angle, length }) =>
    [-length / 2, length / 2].map(offset =>
      transformPoint(homography, {
        x: x + offset * Math.cos(angle),
        y: y + offset * Math.sin(angle),
      }),
    ),
  );
  return getBoundingBox(ends.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

/**
 * Finds the printed area of `image`. Returns null when there is almost no text; otherwise
 * `toImage`, the homography from rectified coordinates, with the text's `bounds` and `lineHeight`
 * in those coordinates. The rectified text may still be upside down.
 */
export async function locatePage(detector, image, surveyArea) {
  const lines = await surveyText(detector, image, surveyArea);
  if (lines.length < MIN_REGION_COUNT) return null;

  const angle = getTextAngle(lines);
  const lineHeight = median(lines.map(line => line.height));
  const levelBounds = expandBox(getTextBounds(lines, createRotation(-angle)), 1.5 * lineHeight);
  const textSpan = Math.max(getWidth(levelBounds), getHeight(levelBounds));
  const edgeImage = await scaleImage(image, EDGE_IMAGE_TEXT_SPAN / textSpan);
  const scale = edgeImage.width / image.width;
  const toLevel = composeHomographies(
    createTranslation(-scale * getCenterX(levelBounds), -scale * getCenterY(levelBounds)),
    createRotation(-angle),
  );
  const perspective = estimatePerspective(edgeImage, toLevel, {
    halfWidth: (scale * getWidth(levelBounds)) / 2,
    halfHeight: (scale * getHeight(levelBounds)) / 2,
  });
  const toImage = composeHomographies(
    createScaling(1 / scale),
    invertHomography(toLevel),
    perspective,
    createScaling(scale),
  );
  const textBounds = getTextBounds(lines, invertHomography(toImage));
  return { toImage, lineHeight, bounds: expandBox(textBounds, PAGE_MARGIN_IN_LINES * lineHeight) };
}

/**
 * Renders the area that `locatePage` found so that a line is about `lineHeight` pixels high.
 * Returns that image with `toImage`, the homography from its pixels to those of `image`.
 */
export async function rectifyPage(image, location, lineHeight) {
  const { bounds } = location;
  const scale = Math.min(
    lineHeight / location.lineHeight,
    Math.sqrt(MAX_PAGE_AREA / (getWidth(bounds) * getHeight(bounds))),
  );
  const toImage = composeHomographies(
    location.toImage,
    createTranslation(bounds.left, bounds.top),
    createScaling(1 / scale),
  );
  // Bilinear sampling aliases when it reduces, so most of the reduction is done beforehand.
  const reduced = await scaleImage(image, 1.3 * scale);
  const toReduced = createScaling(reduced.width / image.width, reduced.height / image.height);
  const page = warpImage(
    reduced,
    composeHomographies(toReduced, toImage),
    roundToDetectorSize(getWidth(bounds) * scale),
    roundToDetectorSize(getHeight(bounds) * scale),
  );
  return { ...page, toImage };
}
