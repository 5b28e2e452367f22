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
const MAX_SURVEY_SCALE = 1.5;
const MIN_LINE_HEIGHT_RATIO = 0.65;
const EDGE_IMAGE_TEXT_SPAN = 1000;
const MAX_PAGE_AREA = 1_600_000;
const PAGE_MARGIN_IN_LINES = 3;

function scaleImage(image, scale) {
  const scaleSide = side => Math.max(2, Math.round(side * Math.min(1, scale)));
  return resizeImage(image, scaleSide(image.width), scaleSide(image.height));
}

/** Maps a detected region to a line in the coordinates of the original image. */
function toImageLine({ x, y, angle, length, thickness, margin }, toImage) {
  const halfLength = length / 2 + margin;
  const ends = [-halfLength, halfLength].map(offset =>
    transformPoint(toImage, { x: x + offset * Math.cos(angle), y: y + offset * Math.sin(angle) }),
  );
  const spanX = ends[1].x - ends[0].x;
  const spanY = ends[1].y - ends[0].y;
  const imageLength = Math.hypot(spanX, spanY);
  const height = ((thickness / 2 + margin) * imageLength) / halfLength;
  return { ends, angle: Math.atan2(spanY, spanX), length: imageLength, height };
}

/** Detects text on a copy of the whole image that has about `surveyArea` pixels. */
async function surveyImage(detector, image, surveyArea) {
  const scale = Math.min(MAX_SURVEY_SCALE, Math.sqrt(surveyArea / (image.width * image.height)));
  const width = roundToDetectorSize(image.width * scale);
  const height = roundToDetectorSize(image.height * scale);
  return {
    regions: await detector.detectRegions(await resizeImage(image, width, height)),
    toImage: createScaling(image.width / width, image.height / height),
  };
}

/** The circular mean of the lines' directions, modulo 180 degrees, weighted by elongation. */
function getTextAngle(lines) {
  const sumComponent = project =>
    sum(lines.map(({ angle, length, height }) => (length - height) * project(2 * angle)));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / 2;
}

function getTextBounds(lines, homography) {
  const ends = lines.flatMap(line => line.ends.map(end => transformPoint(homography, end)));
  return getBoundingBox(ends.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

/**
 * Returns `toImage`, the homography from rectified coordinates in which `lines` are level, with
 * their `bounds` and `lineHeight` in those coordinates.
 */
async function locateText(image, lines) {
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
 * Renders the area that `locateText` found so that a line is about `lineHeight` pixels high.
 * Returns that image with `toImage`, the homography from its pixels to those of `image`.
 */
async function rectifyPage(image, location, lineHeight) {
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

/** Rectifies the text of a survey or of an earlier page, and detects it again. */
async function refinePage(detector, image, { regions, toImage }, lineHeight) {
  if (regions.length < MIN_REGION_COUNT) return null;
  const location = await locateText(
    image,
    regions.map(region => toImageLine(region, toImage)),
  );
  const page = await rectifyPage(image, location, lineHeight);
  return { ...page, regions: await detector.detectRegions(page) };
}

/** A survey of very small print misses text, or takes whole columns for lines. */
function wasSurveyMisleading({ regions, width, height }, lineHeight) {
  const { left, top, right, bottom } = getBoundingBox(regions);
  const isCropped = Math.min(left, top, width - right, height - bottom) < lineHeight;
  const isSideways = sum(regions.map(getHeight)) > sum(regions.map(getWidth));
  const actualHeight = median(regions.map(region => region.thickness + 2 * region.margin));
  return isCropped || isSideways || actualHeight < MIN_LINE_HEIGHT_RATIO * lineHeight;
}

/**
 * Finds the printed area of `image`, or null when it has almost no text. The page is a grey image
 * with level rows, which may be upside down, its text `regions`, and the homography `toImage`.
 */
export async function findPage(detector, image, { surveyArea, lineHeight }) {
  const survey = await surveyImage(detector, image, surveyArea);
  const page = await refinePage(detector, image, survey, lineHeight);
  return page && wasSurveyMisleading(page, lineHeight)
    ? refinePage(detector, image, page, lineHeight)
    : page;
}
