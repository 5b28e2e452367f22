import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { classifyLabel, findTermRole } from './labels.js';
import { isJapanese, vocabulary } from './vocabulary.js';

describe('classifyLabel', () => {
  const clearLabels = {
    base: ['基本給(月給)', 'BASIC  SALARY:', 'Baslc Pay', 'Salary (May)'],
    incentive: ['新規獲得報奨金', '業績手当', 'インセンテイプ', 'Q2 Sales Commission', 'Comission'],
    allowance: [
      '営業手当',
      '業務手当',
      '非課税通勤費',
      '持株奨励金',
      'Holiday Bonus',
      'Medical Allowance',
    ],
    subtotal: ['課税支給額合計', '支給合計(課税)', 'Gross for Tax'],
    cumulative: ['総支給額累計', 'Total Gross Pay TD', 'YTD Net Pay'],
    information: ['残業時間', '歩合率', '標準報酬月額', 'Employer Pension', 'Commission Rate'],
    unknown: ['制服代', 'Kit Money'],
    unreadable: ['業続給', '業手当'],
  };
  for (const [role, texts] of Object.entries(clearLabels)) {
    for (const text of texts) {
      test(`classifies ${text} as ${role}`, () => {
        assert.equal(classifyLabel({ text, letterConfidence: 0.99 }), role);
      });
    }
  }

  test('corrects a doubtful reading that is near one role', () => {
    assert.equal(classifyLabel({ text: '報〓金', letterConfidence: 0.5 }), 'incentive');
  });

  test('does not guess at a doubtful reading that is near two roles', () => {
    assert.equal(classifyLabel({ text: '業〓手当', letterConfidence: 0.5 }), 'unreadable');
  });
});

describe('vocabulary', () => {
  test('gives each term one role', () => {
    const conflicts = Object.entries(vocabulary.roles).flatMap(([role, { terms }]) =>
      terms.filter(term => findTermRole(term) !== role),
    );
    assert.deepEqual(conflicts, []);
  });

  test('uses only characters that the Japanese head can read', () => {
    const alphabet = readFileSync(
      new URL('../recognition/japanese-alphabet.txt', import.meta.url),
      'utf8',
    );
    const characters = [...new Set(JSON.stringify(vocabulary))].filter(isJapanese);
    assert.deepEqual(
      characters.filter(character => !alphabet.includes(character)),
      [],
    );
  });
});
