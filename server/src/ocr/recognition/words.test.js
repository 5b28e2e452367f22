import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { hasReliableDigits } from '../parsing/confidence.js';
import { createWords } from './words.js';

const LINE = { left: 0, top: 0, right: 160, bottom: 48 };

function readWords(japaneseText, stockText, gaps = []) {
  const toCharacters = line =>
    [...line].map((text, index) => ({ text, x: 16 * index + 4, confidence: 0.99 }));
  return createWords(
    LINE,
    { japanese: toCharacters(japaneseText), stock: toCharacters(stockText) },
    gaps,
    160,
  );
}

describe('createWords', () => {
  test('takes Japanese text from the Japanese head', () => {
    assert.equal(readWords('総支給額', '总支给额')[0].text, '総支給額');
  });

  test('takes Latin text from the stock head', () => {
    assert.equal(readWords('BASエC', 'BASIC')[0].text, 'BASIC');
  });

  test('takes a number from the Japanese head when the stock head puts a letter in it', () => {
    assert.equal(readWords('9,011.40', '9,O11.40')[0].text, '9,011.40');
  });

  test('restores digits that both heads read as letters', () => {
    assert.equal(readWords('Paid O8/l2/2027', 'Paid O8/l2/2027')[0].text, 'Paid 08/12/2027');
  });

  test('doubts digits on which the heads disagree', () => {
    assert.equal(hasReliableDigits(readWords('26,500', '28,500')[0]), false);
  });

  test('splits a line at its gaps', () => {
    const words = readWords('1,2003,400', '1,2003,400', [{ left: 72, right: 80 }]);
    assert.deepEqual(
      words.map(({ text, left, right }) => [text, left, right]),
      [
        ['1,200', 0, 72],
        ['3,400', 80, 160],
      ],
    );
  });
});
