import { FieldFrame, Pill, PillRow } from '../../../design-system';
import { SKILL_IDS } from '../../../domain/catalog';
import { useFormField } from '../../../hooks/useFormField';
import { useLocale } from '../../../i18n';

export function SkillField({ form }) {
  const { t } = useLocale('studyLog');
  const { field } = useFormField(form, 'skillId');
  return (
    <FieldFrame label={t('editor.skill')}>
      <PillRow role="radiogroup" aria-label={t('editor.skill')}>
        {SKILL_IDS.map(skillId => (
          <Pill
            key={skillId}
            role="radio"
            icon={skillId}
            label={t(`common:skill.${skillId}`)}
            isOn={field.value === skillId}
            onPress={() => field.onChange(skillId)}
          />
        ))}
      </PillRow>
    </FieldFrame>
  );
}
