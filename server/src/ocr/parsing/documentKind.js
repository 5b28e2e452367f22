import { createKeywordMatcher, vocabulary } from './vocabulary.js';

const PAYSLIP_ROLES = ['base', 'allowance', 'gross', 'deductions', 'net', 'statutoryDeduction'];

export const hasPayslipTitle = createKeywordMatcher(vocabulary.documents.payslip);
const namesOtherDocument = createKeywordMatcher(vocabulary.documents.other);

/**
 * Whether a page is a payslip. Invoices, receipts and tax forms share some of its labels and its
 * arithmetic, so a page without a payslip's title needs more kinds of payslip entries.
 */
export function isPayslip(segments, entries) {
  const hasRole = role => entries.some(entry => entry.role === role);
  const roleCount = PAYSLIP_ROLES.filter(hasRole).length;
  const hasTitle = segments.some(({ text }) => hasPayslipTitle(text));
  if (segments.some(({ text }) => namesOtherDocument(text))) {
    return roleCount >= (hasTitle ? 3 : 5);
  }
  return roleCount >= (hasTitle ? 1 : 3);
}
