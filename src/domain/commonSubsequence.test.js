import fc from 'fast-check';
import { findCommonSubsequence } from './commonSubsequence';

// The sequences span several 30-bit words, and the alphabets range from dense to sparse matches.
const sequencePairArbitrary = fc.constantFrom(0, 1, 4, 60).chain(maxItem => {
  const sequence = fc.array(fc.nat(maxItem), { maxLength: 130, size: 'max' });
  return fc.tuple(sequence, sequence);
});

function assertForAllPairs(predicate) {
  fc.assert(
    fc.property(sequencePairArbitrary, pair => predicate(...pair)),
    { seed: 1, numRuns: 500 },
  );
}

function computeLengthByDynamicProgramming(reference, candidate) {
  let row = new Array(reference.length + 1).fill(0);
  for (const item of candidate) {
    const nextRow = [0];
    for (let index = 0; index < reference.length; index += 1) {
      nextRow.push(
        item === reference[index] ? row[index] + 1 : Math.max(row[index + 1], nextRow[index]),
      );
    }
    row = nextRow;
  }
  return row[reference.length];
}

function isSubsequence(items, sequence) {
  const foundCount = sequence.reduce((count, item) => count + Number(item === items[count]), 0);
  return foundCount === items.length;
}

test('the length equals that of the textbook algorithm', () => {
  assertForAllPairs((reference, candidate) => {
    expect(findCommonSubsequence(reference, candidate)).toHaveLength(
      computeLengthByDynamicProgramming(reference, candidate),
    );
  });
});

test('the indexes are strictly ascending', () => {
  assertForAllPairs((reference, candidate) => {
    const indexes = findCommonSubsequence(reference, candidate);

    expect(indexes).toEqual([...new Set(indexes)].sort((first, second) => first - second));
  });
});

test('the matched items are a subsequence of the candidate', () => {
  assertForAllPairs((reference, candidate) => {
    const items = findCommonSubsequence(reference, candidate).map(index => reference[index]);

    expect(isSubsequence(items, candidate)).toBe(true);
  });
});
