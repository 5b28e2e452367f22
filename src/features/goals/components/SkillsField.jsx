import { FieldFrame, Pill, PillRow } from '../../../design-system';
import { SKILL_IDS } from '../../../domain/catalog';
import { useFormField } from '../../../hooks/useFormField';
import { useLocale } from '../../../i18n';

export function SkillsField({ form }) {
  const { t } = useLocale('goals');
  const { field } = useFormField(form, 'skillIds');
  const isLinked = skillId => field.value.includes(skillId);

  function toggleSkill(skillId) {
    field.onChange(SKILL_IDS.filter(id => (id === skillId ? !isLinked(id) : isLinked(id))));
  }

  return (
    <FieldFrame label={t('editor.skills')} hint={t('editor.skillsHint')}>
      <PillRow role="group" aria-label={t('editor.skills')}>
        {SKILL_IDS.map(skillId => (
          <Pill
            key={skillId}
            role="checkbox"
            icon={isLinked(skillId) ? 'check' : skillId}
            label={t(`common:skill.${skillId}`)}
            isOn={isLinked(skillId)}
            onPress={() => toggleSkill(skillId)}
          />
        ))}
      </PillRow>
    </FieldFrame>
  );
}
