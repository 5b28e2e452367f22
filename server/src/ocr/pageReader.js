import { locatePage, rectifyPage } from './detection/pageLocator.js';
import { createTextDetector } from './detection/textDetector.js';
import { findTextLines } from './detection/textLines.js';
import { composeHomographies, createScaling } from './image/homography.js';
import { createTextReader } from './recognition/textReader.js';

function rotateAboutOrigin({ left, top, right, bottom, cellLeft, cellRight }) {
  return {
    left: -right,
    top: -bottom,
    right: -left,
    bottom: -top,
    cellLeft: -cellRight,
    cellRight: -cellLeft,
  };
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
    const location = await locatePage(detector, image, surveyArea);
    if (!location) return [];
    const page = await rectifyPage(image, location, lineHeight);
    const lines = await findTextLines(detector, page);
    if (await reader.isUpsideDown(image, page.toImage, lines)) {
      const toImage = composeHomographies(page.toImage, createScaling(-1));
      return reader.readWords(image, toImage, lines.map(rotateAboutOrigin));
    }
    return reader.readWords(image, page.toImage, lines);
  }

  return { readPage };
}
