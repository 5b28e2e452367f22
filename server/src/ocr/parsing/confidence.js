const MIN_RELIABLE_CONFIDENCE = 0.8;
/** The Japanese head's reading of any kanji outside its alphabet. */
export const UNKNOWN_KANJI = '〓';

/** Whether the letters of a reading are sure enough to be taken literally. */
export function hasReliableLetters({ text, letterConfidence }) {
  return letterConfidence >= MIN_RELIABLE_CONFIDENCE && !text.includes(UNKNOWN_KANJI);
}

/** Whether the digits of a reading are sure enough to be used without a sum that confirms them. */
export function hasReliableDigits({ digitConfidence }) {
  return digitConfidence >= MIN_RELIABLE_CONFIDENCE;
}
