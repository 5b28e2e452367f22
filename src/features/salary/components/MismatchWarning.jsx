import { useWatch } from 'react-hook-form';
import { Notice } from '../../../design-system';
import { parseAmount } from '../../../domain/amount';
import { isTakeHomeMismatch } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { computeFormTakeHome } from '../formValues';

/** Warns, without blocking the save, when a typed take-home is not gross less deductions. */
export function MismatchWarning({ form }) {
  const { t } = useLocale('salary');
  const [takeHomeText, gross, deductions] = useWatch({
    control: form.control,
    name: ['takeHome', 'gross', 'deductions'],
  });
  const takeHome = parseAmount(takeHomeText).value ?? null;
  const computedTakeHome = computeFormTakeHome({ gross, deductions });
  if (!isTakeHomeMismatch(takeHome, computedTakeHome)) return null;
  return <Notice tone="warning" message={t('editor.mismatch', { computedTakeHome })} />;
}
