import { sum } from '../../src/ocr/statistics.js';

// A slip's amounts are integers in the currency's smallest unit, and a line is [label, amount].

const JAPANESE_LABELS = {
  base: ['基本給', '基本給', '基本給', '本給', '基本給(月給)'],
  allowances: [
    '役職手当',
    '職務手当',
    '資格手当',
    '営業手当',
    '業務手当',
    '住宅手当',
    '家族手当',
    '地域手当',
    '皆勤手当',
    '職能給',
    '調整給',
    '被服手当',
    'リモート手当',
  ],
  overtime: ['時間外手当', '残業手当', '固定残業代', '普通残業', '深夜勤務手当'],
  commuting: ['通勤手当', '非課税通勤費', '交通費', '通勤費(非)'],
  incentives: [
    '歩合給',
    '業績給',
    'インセンティブ',
    '報奨金',
    '販売奨励金',
    '成果給',
    '業績手当',
    'コミッション',
    '営業歩合',
  ],
  otherDeductions: ['組合費', '財形貯蓄', '親睦会費', '社宅使用料', '昼食代'],
};

const ENGLISH_LABELS = {
  us: {
    base: ['Regular', 'Salary', 'Regular Pay', 'Base Salary'],
    allowances: ['Overtime', 'Holiday', 'Auto Allowance', 'Cell Phone Stipend', 'PTO'],
    incentives: ['Commission', 'Sales Bonus', 'SPIFF', 'Incentive Pay'],
    taxes: ['Federal Income Tax', 'Social Security', 'Medicare', 'CA State Tax'],
    otherDeductions: ['401(k)', 'Medical', 'Dental', 'Parking'],
  },
  uk: {
    base: ['Basic Pay', 'Salary', 'Basic Salary', 'Monthly Pay'],
    allowances: ['Car Allowance', 'Overtime x1.5', 'London Weighting', 'Holiday Pay'],
    incentives: ['Commission', 'Sales Commission', 'Quarterly Bonus'],
    taxes: ['PAYE Tax', 'National Insurance'],
    otherDeductions: ['Pension (5%)', 'Student Loan', 'Cycle Scheme'],
  },
  au: {
    base: ['Ordinary Hours', 'Base Salary'],
    allowances: ['Car Allowance', 'Travel Allowance', 'Leave Loading'],
    incentives: ['Commission', 'Sales Incentive'],
    taxes: ['PAYG Withholding'],
    otherDeductions: ['Union Fees', 'Social Club'],
  },
  in: {
    base: ['Basic', 'Basic Salary'],
    allowances: ['HRA', 'Conveyance', 'Special Allowance', 'Medical Allowance'],
    incentives: ['Sales Incentive', 'Performance Bonus', 'Variable Pay'],
    taxes: ['Provident Fund', 'Professional Tax', 'TDS'],
    otherDeductions: ['Canteen', 'Salary Advance'],
  },
};

export const sumLines = lines => sum(lines.map(([, amount]) => amount));

function completeSlip(
  random,
  { base, allowances, incentives, taxes, otherDeductions, minorUnits },
) {
  const year = random.integer(2024, 2028);
  const month = random.integer(1, 12);
  const extras = [...allowances, ...incentives];
  const earnings = [base, ...random.sample(extras, extras.length)];
  const deductions = [...taxes, ...otherDeductions];
  const gross = sumLines(earnings);
  const deducted = sumLines(deductions);
  const elapsedMonths = random.float(2, 11);
  const toWhole = amount => Math.round(amount / minorUnits);
  const toYearToDate = amount => Math.round(amount * elapsedMonths);
  const sumYearToDate = lines => sum(lines.map(([, amount]) => toYearToDate(amount)));
  return {
    year,
    month,
    earnings,
    deductions,
    taxes,
    otherDeductions,
    gross,
    deducted,
    net: gross - deducted,
    employeeNumber: random.integer(10000, 99999),
    /** A day counted from the start of the slip's month; 0 is the last day of the month before. */
    getDate: (day, monthOffset = 0) => new Date(Date.UTC(year, month - 1 + monthOffset, day)),
    toYearToDate,
    sumYearToDate,
    yearToDate: {
      gross: sumYearToDate(earnings),
      deducted: sumYearToDate(deductions),
      net: sumYearToDate(earnings) - sumYearToDate(deductions),
    },
    expected: {
      month: `${year}-${String(month).padStart(2, '0')}`,
      gross: toWhole(gross),
      base: toWhole(base[1]),
      allowances: toWhole(sumLines(allowances)),
      incentive: toWhole(sumLines(incentives)),
      deductions: deducted < 0 ? null : toWhole(deducted),
      takeHome: toWhole(gross - deducted),
    },
  };
}

function createJapaneseSlip(random) {
  const labels = JAPANESE_LABELS;
  const base = [random.pick(labels.base), 100 * random.integer(1800, 4200)];
  const commuting = [random.pick(labels.commuting), 10 * random.integer(400, 2600)];
  const allowances = [
    ...random
      .sample(labels.allowances, random.integer(1, 3))
      .map(label => [label, 500 * random.integer(6, 80)]),
    [random.pick(labels.overtime), random.integer(2000, 60000)],
    commuting,
  ];
  const incentives = random
    .sample(labels.incentives, random.pick([0, 1, 1, 1, 2]))
    .map(label => [label, 10 * random.integer(500, 45000)]);
  const gross = sumLines([base, ...allowances, ...incentives]);
  const insurance = [
    ['健康保険料', Math.round(0.0499 * gross)],
    ['厚生年金保険', 10 * Math.round(0.00915 * gross)],
    ['雇用保険料', Math.round(0.0055 * gross)],
  ];
  const taxes = [
    ...insurance,
    ['所得税', 10 * Math.round(0.003 * gross)],
    ['住民税', 100 * random.integer(80, 300)],
    ...(random.chance(0.2) ? [['年末調整', -random.integer(3000, 130000)]] : []),
  ];
  const otherDeductions = random
    .sample(labels.otherDeductions, random.integer(0, 2))
    .map(label => [label, 500 * random.integer(1, 30)]);
  return {
    ...completeSlip(random, {
      base,
      allowances,
      incentives,
      taxes,
      otherDeductions,
      minorUnits: 1,
    }),
    taxable: gross - commuting[1],
    insurance: sumLines(insurance),
  };
}

function createEnglishSlip(random, region) {
  const labels = ENGLISH_LABELS[region];
  const scale = region === 'in' ? 20 : 1;
  const createLines = (names, count, minimum, maximum) =>
    random.sample(names, count).map(label => [label, scale * random.integer(minimum, maximum)]);
  return completeSlip(random, {
    base: [random.pick(labels.base), scale * 80 * random.integer(2200, 6500)],
    allowances: createLines(labels.allowances, random.integer(1, 3), 4000, 60000),
    incentives: createLines(labels.incentives, random.pick([0, 1, 1, 2]), 10000, 250000),
    taxes: createLines(labels.taxes, labels.taxes.length, 4000, 24000),
    otherDeductions: createLines(labels.otherDeductions, random.integer(1, 2), 800, 12000),
    minorUnits: 100,
  });
}

/** Invents the figures of one payslip. `region` is 'ja', 'us', 'uk', 'au' or 'in'. */
export function createSlip(random, region) {
  return region === 'ja' ? createJapaneseSlip(random) : createEnglishSlip(random, region);
}
