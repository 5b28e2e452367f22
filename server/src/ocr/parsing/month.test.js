import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createWordsFromText } from '../../../test/payslips/textPage.js';
import { findMonth } from './month.js';
import { groupIntoSegments } from './segments.js';

function testMonths(expected, texts) {
  for (const text of texts) {
    test(JSON.stringify(text), () => {
      assert.equal(findMonth(groupIntoSegments(createWordsFromText(text)).flat()).value, expected);
    });
  }
}

describe('findMonth', () => {
  describe('prefers the month of the title', () => {
    testMonths('2026-05', [
      '令和8年5月分    支給日 令和8年6月10日',
      '令和    8    年    5    月分',
      '給与支給明細書 R8.5',
      '2026年5月度 給与明細書\n対象期間 2026年4月1日~2026年4月30日',
      '給与明細 2026/05    支給日:2026/06/05',
      '給与明細 2026.05',
      '2026年度 5月分',
      '5月分給与    支給日 2026年6月10日',
      'Payslip May 2026    Pay Date 01/06/2026',
      'SalarySlipforthemonthofMay2026',
      'Pay Month: May-26',
      'Salary May 2026    Pay Date 01/06/2026',
      '支給年月    支給日\n202605      2026/06/10',
      'Example Insurance Ltd    May 2026\nPay Date 01/06/2026',
    ]);
  });

  describe('takes a missing year from the nearest date', () => {
    testMonths('2026-12', ['12月分給与    支給日 2027年1月10日']);
  });

  describe('falls back to the end of the pay period', () => {
    testMonths('2026-05', [
      '計算期間 2026年4月16日~5月15日    支給日 2026年6月5日',
      '期間 4/16~5/15    支給日 2026/06/05',
      '自 令和8年4月21日    至 令和8年5月20日',
      'Pay Period: 04/27/2026 - 05/10/2026    Pay Date: 06/01/2026',
      'Pay Period: 01/05/2026 - 07/05/2026',
      'Pay Period: 04/27/2026   -   05/10/2026    Pay Date: 06/01/2026',
      'Pay Period: 1 - 31 May 2026    Paid on 2 June 2026',
      'May 16 - 31, 2026    Pay Date: Jun 5, 2026',
      'Apr 27 to May 10, 2026',
      'Period End 05/15/2026\nCommission    04/01/2026 - 04/30/2026    790.55',
      'Period Start    Period End    Pay Date\n2026-04-27      2026-05-26    2026-06-01',
    ]);
  });

  describe('falls back to the pay date', () => {
    testMonths('2026-05', [
      '入社 2019年4月    支給日 2026年5月25日',
      '支給日 2026年5月25日\n4月分の歩合給を含みます',
      'Pay Date 06/05/2026    Tax Code 1257L',
      'Pay Date 05/06/2026    Federal Income Tax',
      'Start Date 14/03/2019    Pay Date 06/05/2026',
      'Tax Period 02/2026    Pay Date 28-May-26',
      'Pay Date 28 May 2026\nThe office will be closed for a week in July 2026',
    ]);
  });

  describe('answers null when in doubt', () => {
    testMonths(null, [
      'Pay Date 05/06/2026',
      '2026年〓月分    支給日 2026年6月10日',
      '2028年5月分    支給日 2026年6月10日',
      '5月分給与',
      '年     月    支給日\n2026   5     2026/06/10',
      'Payslip Mav 2026    Pay Date 1 June 2026',
      'TEL 03-2026-1234',
    ]);
  });
});
