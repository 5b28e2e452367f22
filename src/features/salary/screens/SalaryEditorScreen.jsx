import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { EditorPage } from '../../../components/EditorPage';
import { findUnrecordedMonth } from '../../../domain/salary';
import { useDialog } from '../../../hooks/useDialog';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import {
  salaryMonthRemoved,
  saveSalaryMonth,
  selectConflictingRecord,
  selectSalaryMonth,
  selectSortedSalaryMonths,
} from '../../../stores/salaryMonths';
import { CopyMonthButton } from '../components/CopyMonthButton';
import { HiddenAmountsCard } from '../components/HiddenAmountsCard';
import { MonthField } from '../components/MonthField';
import { PayslipScanner } from '../components/PayslipScanner';
import { SalaryFields } from '../components/SalaryFields';
import { fillFormFromPayslip, toAmountTexts, toSalaryMonth } from '../formValues';
import { useCurrentMonth } from '../hooks';
import { createSalarySchema } from '../schema';

export function SalaryEditorScreen({ route }) {
  const { t, formatDate } = useLocale('salary');
  const { confirm } = useDialog();
  const store = useStore();
  const currentMonth = useCurrentMonth();
  const record = useEditedRecord(selectSalaryMonth, route.params?.salaryMonthId);
  const [salaryMonths] = useState(() => selectSortedSalaryMonths(store.getState()));
  const [hideAmounts] = useSetting('hideAmounts');
  const [isMasked, setIsMasked] = useState(hideAmounts && Boolean(record));
  const form = useForm({
    resolver: yupResolver(createSalarySchema(currentMonth)),
    defaultValues: {
      month: record?.month ?? findUnrecordedMonth(salaryMonths, currentMonth),
      source: record?.source ?? 'manual',
      ...toAmountTexts(record),
    },
  });

  function confirmOverwrite(month) {
    return confirm({
      title: t('editor.overwriteTitle', { month: formatDate(month, 'month') }),
      message: t('editor.overwriteMessage'),
      confirmLabel: t('editor.overwrite'),
      isDestructive: true,
    });
  }

  async function createSaveAction(formValues) {
    const newRecord = { ...toSalaryMonth(formValues), id: record?.id };
    const hasConflict = Boolean(selectConflictingRecord(store.getState(), newRecord));
    if (hasConflict && !(await confirmOverwrite(newRecord.month))) return null;
    return saveSalaryMonth(newRecord);
  }

  return (
    <EditorPage
      title={record ? t('editor.editTitle') : t('addMonth')}
      form={form}
      createSaveAction={createSaveAction}
      deletion={
        record && {
          title: t('editor.deleteTitle', { month: formatDate(record.month, 'month') }),
          message: t('editor.deleteMessage'),
          action: salaryMonthRemoved(record.id),
        }
      }
    >
      {!isMasked && (
        <PayslipScanner onRead={payslip => fillFormFromPayslip(form, payslip)}>
          {!record && salaryMonths.length > 0 && (
            <CopyMonthButton
              form={form}
              salaryMonths={salaryMonths}
              onCopy={() => setIsMasked(hideAmounts)}
            />
          )}
        </PayslipScanner>
      )}
      <MonthField form={form} />
      {isMasked ? (
        <HiddenAmountsCard onShow={() => setIsMasked(false)} />
      ) : (
        <SalaryFields form={form} />
      )}
    </EditorPage>
  );
}
