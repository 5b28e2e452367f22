// Bit-parallel longest common subsequence (LCS). A row of the dynamic-programming table is a bit
// vector over the reference, in which a 0 bit marks an index where the LCS length increases.
// Hermes has no JIT, and is too slow to fill millions of table cells one at a time.

/** The sum of two words and a carry must fit in a signed 32-bit integer. */
const BITS_PER_WORD = 30;
const FULL_WORD = 2 ** BITS_PER_WORD - 1;

/* eslint-disable no-bitwise */
const toWordIndex = index => Math.floor(index / BITS_PER_WORD);
const toBitMask = index => 1 << (index % BITS_PER_WORD);
const increasesAt = (row, index) => (row[toWordIndex(index)] & toBitMask(index)) === 0;

/** Returns a Map from each distinct item to the bit vector of its indexes in `reference`. */
function buildMatchVectors(reference, wordCount) {
  const vectors = new Map();
  reference.forEach((item, index) => {
    if (!vectors.has(item)) vectors.set(item, new Int32Array(wordCount));
    vectors.get(item)[toWordIndex(index)] |= toBitMask(index);
  });
  return vectors;
}

/** Computes `(row + (row & matches)) | (row & ~matches)` across all words. */
function computeNextRow(row, matches) {
  const wordCount = row.length;
  const nextRow = row.slice();
  let carry = 0;
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
    const matchWord = matches[wordIndex];
    if (matchWord === 0 && carry === 0) continue;
    const word = row[wordIndex];
    const sum = word + (word & matchWord) + carry;
    carry = sum >> BITS_PER_WORD;
    nextRow[wordIndex] = (sum | (word & ~matchWord)) & FULL_WORD;
  }
  return nextRow;
}
/* eslint-enable no-bitwise */

/** Returns the table, in which `rows[n]` is the row after the first n items of `candidate`. */
function computeRows(reference, candidate) {
  const wordCount = Math.ceil(reference.length / BITS_PER_WORD);
  const matchVectors = buildMatchVectors(reference, wordCount);
  const rows = [new Int32Array(wordCount).fill(FULL_WORD)];
  candidate.forEach((item, index) => {
    const matches = matchVectors.get(item);
    rows.push(matches ? computeNextRow(rows[index], matches) : rows[index]);
  });
  return rows;
}

/** Returns the ascending indexes in `reference` of a longest subsequence shared with `candidate`. */
export function findCommonSubsequence(reference, candidate) {
  const rows = computeRows(reference, candidate);
  const matchedIndexes = [];
  let referenceIndex = reference.length - 1;
  let candidateIndex = candidate.length - 1;
  let isInRun = false;
  while (referenceIndex >= 0 && candidateIndex >= 0) {
    const isEqual = reference[referenceIndex] === candidate[candidateIndex];
    const isRequired = increasesAt(rows[candidateIndex + 1], referenceIndex);
    // An optional match is taken only to extend a run, which keeps the matches contiguous.
    isInRun = isEqual && (isRequired || isInRun);
    if (isInRun) {
      matchedIndexes.push(referenceIndex);
      referenceIndex -= 1;
      candidateIndex -= 1;
    } else if (isRequired) {
      candidateIndex -= 1;
    } else {
      referenceIndex -= 1;
    }
  }
  return matchedIndexes.reverse();
}
