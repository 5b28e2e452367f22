import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createWordsFromText } from '../../../test/payslips/textPage.js';
import { parsePayslip } from './parsePayslip.js';

const YEN_FIELDS = {
  gross: 372400,
  base: 250000,
  allowances: 41170,
  incentive: 81230,
  deductions: 48765,
  takeHome: 323635,
};
const DOLLAR_FIELDS = {
  gross: 2941,
  base: 2000,
  allowances: 150,
  incentive: 791,
  deductions: 493,
  takeHome: 2448,
};
const YEN_LIST = `
  給与明細書
  基本給        250,000
  営業手当       30,000
  歩合給         81,230
  通勤手当       11,170
  総支給額      372,400
  健康保険料     18,829
  所得税         29,936
  控除合計       48,765
  差引支給額    323,635`;

function readFigures(text, options) {
  const fields = Object.entries(parsePayslip(createWordsFromText(text, options)));
  return Object.fromEntries(
    fields.filter(([name]) => name !== 'month').map(([name, { value }]) => [name, value]),
  );
}

describe('parsePayslip', () => {
  describe('layouts', () => {
    test('reads labels beside their values', () => {
      assert.deepEqual(readFigures(YEN_LIST), YEN_FIELDS);
    });

    test('reads labels above their values, past subtotals and a cumulative row', () => {
      const text = `
        |支給|基本給          |営業手当        |歩合給          |通勤手当        |
        |    |         250,000|          30,000|          81,230|          11,170|
        |控除|健康保険料      |所得税          |課税支給額      |社会保険合計    |
        |    |          18,829|          29,936|         361,230|          18,829|
        |    |総支給額        |控除合計        |差引支給額      |
        |累計|       1,117,200|         146,295|         970,905|
        |当月|         372,400|          48,765|         323,635|`;
      assert.deepEqual(readFigures(text), YEN_FIELDS);
    });

    test('joins letter-spaced labels and split numbers', () => {
      const text = `
        |支|基    本    給|250, 000|健 康 保 険 料|18, 829|
        |  |歩    合    給| 81, 230|所    得    税|29, 936|
        |給|通  勤  手  当| 41, 170|合          計|48, 765|
        |  |合          計|372, 400|差 引 支 給 額|323, 635|`;
      assert.deepEqual(readFigures(text), YEN_FIELDS);
    });

    test('divides column labels that were read as one text', () => {
      const text = `
        基 本 給 インセンティブ諸手当(交通費)総支給額控除合計差引支給額
         250,000         81,230        41,170 372,400  48,765   323,635`;
      assert.deepEqual(readFigures(text), YEN_FIELDS);
    });

    test('joins labels that wrap', () => {
      const text = `
        |        |インセン|通勤    |        |控除    |差引    |
        |基本給  |ティブ  |手当    |総支給額|合計    |支給額  |
        | 250,000|  81,230|  41,170| 372,400|  48,765| 323,635|`;
      assert.deepEqual(readFigures(text, { linePitch: 21 }), YEN_FIELDS);
    });

    test('reads totals that are named under their figures', () => {
      const text = `
        323,635円       372,400円       48,765円
        差引支給額      総支給額        控除合計

        基本給                         250,000円
        歩合給                          81,230円
        通勤手当                        41,170円`;
      assert.deepEqual(readFigures(text), YEN_FIELDS);
    });

    test('skips notes between a label and its amount', () => {
      const text = `
        Base salary       Monthly              2,000.00
        Commission        5% of $15,811.00       790.55
        Car allowance     Taxable                150.00
        Gross pay                              2,940.55
        Income tax        Code 1257L           (492.51)
        Net pay                                2,448.04`;
      assert.deepEqual(readFigures(text), DOLLAR_FIELDS);
    });

    const table = `
        Regular         80.00   25.00   2,000.00   18,000.00
        Overtime         4.00   37.50     150.00      975.00
        Commission                        790.55    4,120.10
        Gross Pay                       2,940.55   23,095.10
        Federal Tax                       310.20    2,480.00
        Medicare                          182.31    1,431.90
        Net Pay                         2,448.04   19,183.20`;
    const header = `
        Earnings        Hours    Rate    Current         YTD`;

    test('takes the current column of a table', () => {
      assert.deepEqual(readFigures(header + table), DOLLAR_FIELDS);
    });

    test('takes the current column of a table without headers', () => {
      assert.deepEqual(readFigures(table), DOLLAR_FIELDS);
    });

    test('ignores a line that has only a year-to-date amount', () => {
      const bonus = `
        Bonus                                       1,500.00`;
      assert.deepEqual(readFigures(header + bonus + table), DOLLAR_FIELDS);
    });
  });

  describe('totals', () => {
    for (const label of ['総支給額', '控除合計', '差引支給額']) {
      test(`derives ${label} when it is not printed`, () => {
        assert.deepEqual(readFigures(YEN_LIST.replace(new RegExp(`${label}.*`), '')), YEN_FIELDS);
      });
    }

    test('corrects a misread gross from its lines and the other totals', () => {
      assert.deepEqual(readFigures(YEN_LIST.replace('372,400', '872,400')), YEN_FIELDS);
    });

    test('drops a take-home that the other totals contradict', () => {
      assert.deepEqual(readFigures(YEN_LIST.replace('323,635', '328,635')), {
        ...YEN_FIELDS,
        takeHome: null,
      });
    });

    test('drops deductions that a refund makes negative', () => {
      const text = YEN_LIST.replace(
        /控除合計.*/,
        '年末調整      ▲60,000\n  控除合計      ▲11,235',
      ).replace('323,635', '383,635');
      assert.deepEqual(readFigures(text), { ...YEN_FIELDS, deductions: null, takeHome: 383635 });
    });

    test('keeps the printed totals when a refund is paid after them', () => {
      const text = YEN_LIST.replace(
        /差引支給額.*/,
        '年末調整還付   12,340\n  差引支給額    335,975',
      );
      assert.deepEqual(readFigures(text), { ...YEN_FIELDS, takeHome: 335975 });
    });

    test('counts taxes that are totalled apart from other deductions', () => {
      const text = `
        Salary             2,000.00
        Car Allowance        150.00
        Commission           790.55
        Gross Pay          2,940.55
        Total Taxes          400.01
        Total Deductions      92.50
        Net Pay            2,448.04`;
      assert.deepEqual(readFigures(text), DOLLAR_FIELDS);
    });
  });

  describe('earnings', () => {
    test('adds up several commission-like lines', () => {
      assert.equal(readFigures(YEN_LIST.replace('営業手当', '報奨金  ')).incentive, 111230);
    });

    test('answers an incentive of 0 when the other lines make up the gross', () => {
      assert.equal(readFigures(YEN_LIST.replace('歩合給', '残業代')).incentive, 0);
    });

    test('counts a commission once when a note repeats it', () => {
      assert.deepEqual(
        readFigures(`${YEN_LIST}\n  売上実績    1,624,600\n  歩合給         81,230`),
        YEN_FIELDS,
      );
    });

    test('subtracts unpaid absence that is printed without a sign', () => {
      const text = YEN_LIST.replace(/営業手当.*/, '営業手当       42,345\n  欠勤控除       12,345');
      assert.deepEqual(readFigures(text), YEN_FIELDS);
    });

    test('takes a large first line with an unfamiliar name as basic pay', () => {
      assert.deepEqual(readFigures(YEN_LIST.replace('基本給', '基準給')), YEN_FIELDS);
    });

    const withoutIncentive = { ...YEN_FIELDS, allowances: null, incentive: null };

    test('drops the incentive when a line is missing', () => {
      assert.deepEqual(readFigures(YEN_LIST.replace(/歩合給.*/, '')), withoutIncentive);
    });

    test('drops the incentive when a label is unreadable', () => {
      assert.deepEqual(readFigures(YEN_LIST.replace('営業手当', '〓〓〓? ')), withoutIncentive);
    });
  });

  describe('other documents', () => {
    const documents = {
      receipt: '領収書\n小計  ¥19,780\n消費税  ¥1,978\n合計  ¥21,758',
      invoice:
        'Invoice\nBasic plan   400.00\nNet amount   400.00\nTax   80.00\nGross total   480.00',
      'bank statement': 'May 2026\nSalary   2,448.04\nRent   900.00\nTotal payments   900.00',
      'empty page': '',
    };
    for (const [name, text] of Object.entries(documents)) {
      test(`reads nothing from: ${name}`, () =>
        assert.equal(parsePayslip(createWordsFromText(text)), null));
    }
  });
});
