const MIN_RELIABLE_CONFIDENCE = 0.8;

/** Whether the letters of a reading are sure enough to be taken literally. */
export function hasReliableLetters({ letterConfidence }) {
  return letterConfidence >= MIN_RELIABLE_CONFIDENCE;
}

/** Whether the digits of a reading are sure enough to be used without a sum that confirms them. */
export function hasReliableDigits({ digitConfidence }) {
  return digitConfidence >= MIN_RELIABLE_CONFIDENCE;
}
