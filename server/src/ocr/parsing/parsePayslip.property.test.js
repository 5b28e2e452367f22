import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  formatDecimal,
  formatMonthName,
  formatYen,
} from '../../../test/payslips/layouts/markup.js';
import { createRandom } from '../../../test/payslips/random.js';
import { createSlip } from '../../../test/payslips/slips.js';
import { createWordsFromText } from '../../../test/payslips/textPage.js';
import { combineReadings } from '../consensus.js';
import { parsePayslip } from './parsePayslip.js';
import { vocabulary } from './vocabulary.js';

const RUN_OPTIONS = { seed: 20260531, numRuns: 120 };

function createPage({ seed, region, hasLabelsAbove }) {
  const slip = createSlip(createRandom(seed), region);
  const [title, gross, deductions, net, format] =
    region === 'ja'
      ? [
          `給与明細書 ${slip.year}年${slip.month}月分`,
          '総支給額',
          '控除合計',
          '差引支給額',
          formatYen,
        ]
      : [
          `Payslip ${formatMonthName(slip)}`,
          'Gross Pay',
          'Total Deductions',
          'Net Pay',
          formatDecimal,
        ];
  const sections = [
    [...slip.earnings, [gross, slip.gross]],
    [...slip.deductions, [deductions, slip.deducted]],
    [[net, slip.net]],
  ];
  const toCell = text => text.padEnd(24 - text.replace(/[ -~]/g, '').length);
  const rows = sections.flatMap(lines => {
    const cells = lines.map(([label, amount]) => [toCell(label), toCell(format(amount))]);
    return hasLabelsAbove ? [0, 1].map(index => cells.map(cell => cell[index])) : cells;
  });
  const text = [title, ...rows.map(row => row.join('|'))].join('\n');
  return { words: createWordsFromText(text), expected: slip.expected };
}

const pageOptions = fc.record({
  seed: fc.nat(),
  region: fc.constantFrom('ja', 'ja', 'us', 'uk', 'au', 'in'),
  hasLabelsAbove: fc.boolean(),
});

function assertNothingWrong(words, expected) {
  const actual = combineReadings([parsePayslip(words)].filter(Boolean));
  for (const [name, value] of Object.entries(actual)) {
    assert.ok([null, expected[name]].includes(value), `${name} is ${value}, not ${expected[name]}`);
  }
}

describe('parsePayslip properties', () => {
  test('reads every field of an intact slip, whatever the order of its words', () => {
    const property = fc.property(pageOptions, options => {
      const { words, expected } = createPage(options);
      assert.deepEqual(combineReadings([words, words.toReversed()].map(parsePayslip)), expected);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('confirms no wrong value when words are lost', () => {
    const property = fc.property(
      pageOptions,
      fc.array(fc.nat(), { maxLength: 4 }),
      (options, indexes) => {
        const { words, expected } = createPage(options);
        const lost = indexes.map(index => words[index % words.length]);
        assertNothingWrong(
          words.filter(word => !lost.includes(word)),
          expected,
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('confirms no wrong value when a digit is misread with full confidence', () => {
    const property = fc.property(
      pageOptions,
      fc.nat(),
      fc.nat(),
      fc.nat(9),
      (options, wordIndex, offset, digit) => {
        const { words, expected } = createPage(options);
        const amounts = words.filter(({ text }) => /\d[.,]\d\d/.test(text));
        const amount = amounts[wordIndex % amounts.length];
        amount.text = [...amount.text].with(offset % amount.text.length, digit).join('');
        assertNothingWrong(words, expected);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('answers well-formed fields for arbitrary words', () => {
    const terms = Object.values(vocabulary.roles).flatMap(role => role.terms);
    const word = fc.oneof(
      fc.constantFrom(...terms),
      fc.integer({ min: -999_999, max: 9_999_999 }).map(amount => formatYen(amount)),
      fc.string({ unit: fc.constantFrom(...'0123456789.,/-:()¥$▲年月日分R~ ') }),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '|', '    '),
    );
    const property = fc.property(fc.array(word, { maxLength: 80, size: 'max' }), texts => {
      const reading = parsePayslip(createWordsFromText(`Payslip\n${texts.join('  ')}`));
      const { month, ...amounts } = combineReadings(reading ? [reading, reading] : []);
      assert.match(String(month), /^(null|\d{4}-(0[1-9]|1[0-2]))$/);
      Object.values(amounts).forEach(amount => assert.match(String(amount), /^(null|\d+)$/));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
