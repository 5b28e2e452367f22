const COLUMN_WIDTH = 10;
const LINE_HEIGHT = 20;
const LINE_PITCH = 32;

const measureText = text => COLUMN_WIDTH * (text.length + text.replace(/[ -ÿ]/g, '').length);

/**
 * Turns monospaced text into the words that the page reader would return for it. A Japanese
 * character is two columns wide, "|" is a vertical rule, and "?" after a word makes it doubtful.
 */
export function createWordsFromText(text, { linePitch = LINE_PITCH } = {}) {
  return text.split('\n').flatMap((line, row) => {
    const getLeft = ({ index }) => measureText(line.slice(0, index));
    const rules = [...line.matchAll(/\|/g)].map(getLeft);
    return [...line.matchAll(/([^\s|?]+)(\?)?/g)].map(match => {
      const [, word, doubt] = match;
      const left = getLeft(match);
      const confidence = doubt ? 0.5 : 0.99;
      return {
        text: word,
        left,
        top: row * linePitch,
        right: left + measureText(word),
        bottom: row * linePitch + LINE_HEIGHT,
        cellLeft: rules.findLast(rule => rule < left) ?? -Infinity,
        cellRight: rules.find(rule => rule > left) ?? Infinity,
        letterConfidence: confidence,
        digitConfidence: confidence,
      };
    });
  });
}
