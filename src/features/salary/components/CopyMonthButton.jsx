import { Button, showToast } from '../../../design-system';
import { parseMonth } from '../../../domain/parseMonth';
import { AMOUNT_FIELDS, findRecordToCopy } from '../../../domain/salary';
import { useDialog } from '../../../hooks/useDialog';
import { useLocale } from '../../../i18n';
import { fillFormFromRecord } from '../formValues';
import { useCurrentMonth } from '../hooks';

/** Fills the amounts of `form` from the record before its month. */
export function CopyMonthButton({ form, salaryMonths, onCopy }) {
  const { t, formatDate } = useLocale('salary');
  const { confirm } = useDialog();
  const currentMonth = useCurrentMonth();

  async function copyAmounts() {
    const formMonth = parseMonth(form.getValues('month')).value ?? currentMonth;
    const record = findRecordToCopy(salaryMonths, formMonth);
    const month = formatDate(record.month, 'month');
    const hasTypedAmounts = form.getValues(AMOUNT_FIELDS).some(text => text.trim() !== '');
    const question = {
      title: t('copy.replaceTitle'),
      message: t('copy.replaceMessage', { month }),
      confirmLabel: t('copy.replace'),
    };
    if (hasTypedAmounts && !(await confirm(question))) return;

    onCopy();
    fillFormFromRecord(form, record);
    showToast(t('copy.done', { month }));
  }

  return (
    <Button kind="link" size="compact" icon="copy" label={t('copy.action')} onPress={copyAmounts} />
  );
}
