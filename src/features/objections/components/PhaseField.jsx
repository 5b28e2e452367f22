import { FieldFrame, Pill, PillRow } from '../../../design-system';
import { PHASES } from '../../../domain/catalog';
import { useFormField } from '../../../hooks/useFormField';
import { useLocale } from '../../../i18n';

export function PhaseField({ form }) {
  const { t } = useLocale('objections');
  const { field } = useFormField(form, 'phase');
  return (
    <FieldFrame label={t('editor.phase')}>
      <PillRow role="radiogroup" aria-label={t('editor.phase')}>
        {PHASES.map(phase => (
          <Pill
            key={phase}
            role="radio"
            label={t(`common:phase.${phase}`)}
            isOn={field.value === phase}
            onPress={() => field.onChange(phase)}
          />
        ))}
      </PillRow>
    </FieldFrame>
  );
}
