import { object, string } from 'yup';
import { MAX_AMOUNT, parseAmount } from '../../domain/amount';
import { getYear } from '../../domain/month';
import { parseMonth } from '../../domain/parseMonth';
import { TEXT_LIMITS } from '../../domain/text';
import { createTextRule } from '../../domain/validation';
import { computeFormTakeHome } from './formValues';

const MIN_YEAR = 1960;

/** `findError(text, formValues)` returns a `{ key, values }` message, or null for valid text. */
function createFieldRule(findError) {
  return string()
    .default('')
    .test((text, { parent, createError }) => {
      const message = findError(text, parent);
      return message === null || createError({ message });
    });
}

function findMonthError(text, currentMonth) {
  const { value: month, error } = parseMonth(text);
  if (error) return { key: `salary:monthError.${error}` };
  const maxYear = getYear(currentMonth) + 1;
  if (getYear(month) >= MIN_YEAR && getYear(month) <= maxYear) return null;
  return { key: 'salary:monthError.yearRange', values: { minYear: MIN_YEAR, maxYear } };
}

function findAmountError(text) {
  const { error } = parseAmount(text);
  return error ? { key: `salary:amountError.${error}`, values: { maxAmount: MAX_AMOUNT } } : null;
}

function findDeductionsError(text) {
  const isNegative = parseAmount(text).error === 'negative';
  return isNegative ? { key: 'salary:amountError.negativeDeductions' } : findAmountError(text);
}

function findTakeHomeError(text, formValues) {
  if (text.trim() !== '') return findAmountError(text);
  if (formValues.gross.trim() === '') return { key: 'salary:amountError.takeHomeOrGrossRequired' };
  const isNegative = (computeFormTakeHome(formValues) ?? 0) < 0;
  return isNegative ? { key: 'salary:amountError.negativeTakeHome' } : null;
}

function findBonusTakeHomeError(text) {
  const isBlank = text.trim() === '';
  return isBlank ? { key: 'salary:amountError.takeHomeRequired' } : findAmountError(text);
}

export function createSalarySchema(currentMonth) {
  return object({
    month: createFieldRule(text => findMonthError(text, currentMonth)),
    takeHome: createFieldRule(findTakeHomeError),
    gross: createFieldRule(findAmountError),
    deductions: createFieldRule(findDeductionsError),
    base: createFieldRule(findAmountError),
    allowances: createFieldRule(findAmountError),
    incentive: createFieldRule(findAmountError),
  });
}

export function createBonusSchema(currentMonth) {
  return object({
    month: createFieldRule(text => findMonthError(text, currentMonth)),
    label: createTextRule(TEXT_LIMITS.title),
    takeHome: createFieldRule(findBonusTakeHomeError),
    gross: createFieldRule(findAmountError),
  });
}
