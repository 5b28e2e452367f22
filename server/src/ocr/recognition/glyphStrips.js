// The model reads an isolated character poorly, so the characters of a letter-spaced label are
// pasted side by side and read as one strip.

import { getHeight, getWidth, isSameRow } from '../boxes.js';
import { sum } from '../statistics.js';
import { LINE_HEIGHT } from './lineImage.js';

const MAX_GLYPH_ASPECT = 1.7;

const isGlyph = box => getWidth(box) < MAX_GLYPH_ASPECT * getHeight(box);

/** Groups crops, each `{ box, lineImage }`, putting the single characters of a cell together. */
export function groupIntoStrips(crops) {
  const strips = [];
  for (const crop of crops.toSorted((a, b) => a.box.left - b.box.left)) {
    const strip = strips.findLast(candidate => isSameRow(candidate.at(-1).box, crop.box));
    const previous = strip?.at(-1).box;
    if (previous && isGlyph(previous) && isGlyph(crop.box) && previous.cellRight > crop.box.left)
      strip.push(crop);
    else strips.push([crop]);
  }
  return strips;
}

export function pasteStrip(strip) {
  const width = sum(strip.map(crop => crop.lineImage.width));
  const pixels = new Uint8Array(width * LINE_HEIGHT);
  let offset = 0;
  for (let y = 0; y < LINE_HEIGHT; y += 1) {
    for (const { lineImage } of strip) {
      pixels.set(lineImage.pixels.subarray(y * lineImage.width, (y + 1) * lineImage.width), offset);
      offset += lineImage.width;
    }
  }
  return { pixels, width, height: LINE_HEIGHT };
}

/** Returns the characters read from crop `index` of a strip, in that crop's coordinates. */
export function sliceCharacters(characters, strip, index) {
  const left = sum(strip.slice(0, index).map(crop => crop.lineImage.width));
  const right = index === strip.length - 1 ? Infinity : left + strip[index].lineImage.width;
  return characters
    .filter(({ x }) => x >= left && x < right)
    .map(character => ({ ...character, x: character.x - left }));
}
