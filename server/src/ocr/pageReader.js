import { findPage } from './detection/pageLocator.js';
import { addRowOffsets } from './detection/rowCurvature.js';
import { createTextDetector } from './detection/textDetector.js';
import { findTextLines } from './detection/textLines.js';
import { composeHomographies, createScaling } from './image/homography.js';
import { createTextReader } from './recognition/textReader.js';

const HALF_TURN = createScaling(-1);

function rotateAboutOrigin({ left, top, right, bottom, cellLeft, cellRight, rowOffset }) {
  return {
    left: -right,
    top: -bottom,
    right: -left,
    bottom: -top,
    cellLeft: -cellRight,
    cellRight: -cellLeft,
    rowOffset: -rowOffset,
  };
}

function applyRowOffset({ rowOffset, ...word }) {
  return { ...word, top: word.top + rowOffset, bottom: word.bottom + rowOffset };
}

/**
 * Loads the models. `readPage` resolves to the words of a grey image, in upright and rectified
 * coordinates. `surveyArea` is the pixel count at which the page is located, and `lineHeight` the
 * height in pixels at which its lines are detected.
 */
export async function createPageReader() {
  const detector = await createTextDetector();
  const reader = await createTextReader();

  async function readPage(image, { surveyArea, lineHeight }) {
    const page = await findPage(detector, image, { surveyArea, lineHeight });
    if (!page) return [];
    const lines = addRowOffsets(page, findTextLines(page));
    const words = (await reader.isUpsideDown(image, page.toImage, lines))
      ? await reader.readWords(
          image,
          composeHomographies(page.toImage, HALF_TURN),
          lines.map(rotateAboutOrigin),
        )
      : await reader.readWords(image, page.toImage, lines);
    return words.map(applyRowOffset);
  }

  return { readPage };
}
