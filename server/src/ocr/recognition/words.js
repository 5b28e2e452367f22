import { getCenterX, getWidth } from '../boxes.js';

// The stock head has no class for these, or rarely reads them.
const JAPANESE_HEAD_ONLY = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}▲△£€₹]/u;
const LETTER_IN_NUMBER = /\d[.,]?[A-Za-z]+[.,]?\d+[.,]|[.,]\d+[Oo](?![A-Za-z])/;
const MIN_SCRIPT_CONFIDENCE = 0.7;
const DISPUTED_CONFIDENCE = 0.6;

function joinCharacters(characters) {
  const getLowestConfidence = pattern =>
    Math.min(
      1,
      ...characters.filter(({ text }) => pattern.test(text)).map(item => item.confidence),
    );
  const text = characters.map(character => character.text).join('');
  return {
    text: text.normalize('NFKC').trim(),
    letterConfidence: getLowestConfidence(/[\p{L}〓]/u),
    digitConfidence: getLowestConfidence(/\p{N}/u),
  };
}

const getDigits = ({ text }) => text.replace(/\D/g, '');

function needsJapaneseHead(japaneseCharacters, stockText) {
  if (!/^[ -~¥]+$/.test(stockText)) return true;
  const characters = japaneseCharacters.filter(({ text }) => text !== ' ');
  // A serifed I is also エ, so a Latin word with as many letters is the better reading.
  const isLatinWord =
    /[A-Za-z]{3}/.test(stockText) && stockText.replaceAll(' ', '').length >= characters.length;
  return (
    !isLatinWord &&
    characters.some(
      ({ text, confidence }) => JAPANESE_HEAD_ONLY.test(text) && confidence > MIN_SCRIPT_CONFIDENCE,
    )
  );
}

function hasBetterDigits(japanese, stock) {
  if (getDigits(japanese) === '' || japanese.text.includes('〓')) return false;
  if (LETTER_IN_NUMBER.test(stock.text)) return true;
  const isPlainNumber = !/[A-Za-z]{2}/.test(stock.text);
  return isPlainNumber && japanese.digitConfidence > stock.digitConfidence;
}

/** Takes Latin text and plain numbers from the stock head, which was trained on photographs. */
function chooseReading(japaneseCharacters, stockCharacters) {
  const japanese = joinCharacters(japaneseCharacters);
  const stock = joinCharacters(stockCharacters);
  const preferred = needsJapaneseHead(japaneseCharacters, stock.text) ? japanese : stock;
  if (getDigits(preferred) === '') return preferred;
  if (getDigits(japanese) === getDigits(stock)) {
    return {
      ...preferred,
      digitConfidence: Math.max(japanese.digitConfidence, stock.digitConfidence),
    };
  }

  const chosen = hasBetterDigits(japanese, stock) ? japanese : preferred;
  return { ...chosen, digitConfidence: Math.min(chosen.digitConfidence, DISPUTED_CONFIDENCE) };
}

/** Replaces letters that stand for 0 and 1 inside a number or a date, as in O8/l2/2027. */
function restoreDigits(text) {
  return text.replace(/(?<![A-Za-z])[\dOolI.,/]{3,}(?![A-Za-z])/g, run =>
    /\d.*\d/.test(run) ? run.replace(/[Oo]/g, '0').replace(/[lI]/g, '1') : run,
  );
}

/**
 * Splits one line's readings into words at `gaps`, which are spans of a line image `imageWidth`
 * wide. A word is a part of `line` with its `text` and the confidence of its weakest letter and
 * its weakest digit, `letterConfidence` and `digitConfidence`.
 */
export function createWords(line, { japanese, stock }, gaps, imageWidth) {
  const toPageX = x => line.left + (x * getWidth(line)) / imageWidth;
  return [...gaps, null].flatMap((gapAfter, index) => {
    const gapBefore = gaps[index - 1];
    const isInWord = ({ x }) =>
      (!gapBefore || x >= getCenterX(gapBefore)) && (!gapAfter || x < getCenterX(gapAfter));
    const reading = chooseReading(japanese.filter(isInWord), stock.filter(isInWord));
    const left = toPageX(gapBefore?.right ?? 0);
    const right = toPageX(gapAfter?.left ?? imageWidth);
    const text = restoreDigits(reading.text);
    return text === '' ? [] : [{ ...line, left, right, ...reading, text }];
  });
}
