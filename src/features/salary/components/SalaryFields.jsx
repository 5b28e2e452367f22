import { DeferredContent, Section } from '../../../design-system';
import { GROSS_PARTS } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { AmountField } from './AmountField';
import { MismatchWarning } from './MismatchWarning';
import { TakeHomeField } from './TakeHomeField';

export function SalaryFields({ form }) {
  const { t } = useLocale('salary');
  return (
    <DeferredContent>
      <TakeHomeField form={form} />
      <AmountField form={form} name="gross" />
      <AmountField form={form} name="deductions" />
      <MismatchWarning form={form} />

      <Section title={t('editor.breakdown')}>
        {GROSS_PARTS.map(name => (
          <AmountField key={name} form={form} name={name} />
        ))}
      </Section>
    </DeferredContent>
  );
}
