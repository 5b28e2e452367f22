// Conversions between records and the editors' form values, which hold text as it was typed.
// In the month editor a blank `takeHome` stands for gross less deductions.
import { parseAmount } from '../../domain/amount';
import { parseMonth } from '../../domain/parseMonth';
import { AMOUNT_FIELDS, computeTakeHome } from '../../domain/salary';
import { formatGrouped } from '../../i18n/amountFormats';

const formatOptionalAmount = amount => (amount ? formatGrouped(amount) : '');
const parseOptionalAmount = text => parseAmount(text).value ?? 0;
const mapAmountFields = getValue =>
  Object.fromEntries(AMOUNT_FIELDS.map(name => [name, getValue(name)]));

/** Returns gross less deductions, or null while gross is blank or either text is invalid. */
export function computeFormTakeHome(formValues) {
  const gross = parseAmount(formValues.gross);
  const deductions = parseAmount(formValues.deductions);
  if (gross.error || deductions.error) return null;
  return computeTakeHome({ gross: gross.value, deductions: deductions.value });
}

/** Returns the text of each amount of a salary month, or blanks without a `record`. */
export function toAmountTexts(record) {
  const texts = mapAmountFields(name => formatOptionalAmount(record?.[name]));
  if (!record) return texts;
  const isComputed = record.takeHome === computeFormTakeHome(texts);
  return { ...texts, takeHome: isComputed ? '' : formatGrouped(record.takeHome) };
}

export function toSalaryMonth(formValues) {
  return {
    month: parseMonth(formValues.month).value,
    ...mapAmountFields(name => parseOptionalAmount(formValues[name])),
    takeHome: parseAmount(formValues.takeHome).value ?? computeFormTakeHome(formValues),
    source: formValues.source,
  };
}

export function toBonusTexts({ month, label, gross, takeHome }) {
  return { month, label, gross: formatOptionalAmount(gross), takeHome: formatGrouped(takeHome) };
}

export function toBonus({ month, label, gross, takeHome }) {
  return {
    month: parseMonth(month).value,
    label,
    gross: parseOptionalAmount(gross),
    takeHome: parseAmount(takeHome).value,
  };
}

/** Sets `texts` as if the user had typed them. A null keeps its field's text and marks it unread. */
function fillForm(form, texts, source) {
  for (const [name, text] of Object.entries(texts)) {
    form.setValue(`unread.${name}`, text === null);
    if (text !== null) form.setValue(name, text, { shouldDirty: true });
  }
  form.setValue('source', source);
  form.clearErrors();
}

export function fillFormFromRecord(form, record) {
  fillForm(form, toAmountTexts(record), 'manual');
}

export function fillFormFromPayslip(form, payslip) {
  const formatField = name => (payslip[name] === null ? null : formatGrouped(payslip[name]));
  fillForm(form, { month: payslip.month, ...mapAmountFields(formatField) }, 'ocr');
}
