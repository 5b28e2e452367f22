import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { toLocalDate, toMonth } from '../../src/domain/calendar';
import { TEXT_LIMITS } from '../../src/domain/text';

const DEDUCTION_RATE = 0.21;
/** Brings the demo's amounts to nine digits, the most that the app accepts. */
const LIMIT_SCALE = 2000;

function createSalaryMonths({ counts, today, random, isAtLimits }) {
  const scale = isAtLimits ? LIMIT_SCALE : 1;
  return Array.from({ length: counts.salaryMonths }, (_, index) => {
    const base = scale * (250_000 + 12_000 * Math.floor(index / 8));
    const allowances = scale * random.nextInteger(2400, 3400) * 10;
    const incentive = scale * (random.nextInteger(4, 32) + 6 * Math.min(index, 20)) * 1000;
    const gross = base + allowances + incentive;
    const deductions = Math.round(gross * DEDUCTION_RATE);
    return {
      id: random.nextId(),
      month: toMonth(toLocalDate(addMonths(parseISO(today), index - counts.salaryMonths))),
      gross,
      base,
      allowances,
      incentive,
      deductions,
      takeHome: gross - deductions,
      source: index % 3 === 0 ? 'manual' : 'ocr',
    };
  });
}

export function createSalaryTables(context) {
  const { text, random, fitText } = context;
  const salaryMonths = createSalaryMonths(context);
  const bonuses = salaryMonths.flatMap(({ month, base }) => {
    const label = text.bonusLabels[month.slice(5)];
    if (!label) return [];
    const gross = base * 1.5;
    const takeHome = Math.round(gross * (1 - DEDUCTION_RATE));
    return {
      id: random.nextId(),
      month,
      label: fitText(label, TEXT_LIMITS.title),
      gross,
      takeHome,
    };
  });
  return { salaryMonths, bonuses };
}
