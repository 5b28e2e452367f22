import { FRAME_WIDTH } from './recognitionModel.js';

const BLANK_CLASS = 0;

/**
 * Greedy CTC decoding: collapses repeated classes and drops blanks. Class `n` is
 * `alphabet[n - 1]`. Each character has the `x` of its first frame and its highest probability.
 */
export function decodeFrames(classes, probabilities, alphabet) {
  const characters = [];
  let previousClass = BLANK_CLASS;
  classes.forEach((value, frame) => {
    const frameClass = Number(value);
    if (frameClass !== BLANK_CLASS) {
      if (frameClass !== previousClass) {
        characters.push({
          text: alphabet[frameClass - 1],
          x: (frame + 0.5) * FRAME_WIDTH,
          confidence: 0,
        });
      }
      const character = characters.at(-1);
      character.confidence = Math.max(character.confidence, probabilities[frame]);
    }
    previousClass = frameClass;
  });
  return characters;
}
