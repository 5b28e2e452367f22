import { useWatch } from 'react-hook-form';
import { ReplyChoiceCard } from '../../../components/ReplyChoiceCard';
import { getSituationTree } from '../../../content/situations';
import { Section } from '../../../design-system';
import { findNextNode } from '../../../domain/flow';
import { useLocale } from '../../../i18n';

/** Offers the selected phase's opening approaches for as long as the reply is blank. */
export function StartingPoints({ form, course }) {
  const { t, language } = useLocale('objections');
  const [phase, reply] = useWatch({ control: form.control, name: ['phase', 'reply'] });
  if (reply.trim() !== '') return null;

  const { options } = findNextNode(getSituationTree(language, course, phase), []);
  return (
    <Section title={t('editor.startingPoints')}>
      {options.map(option => (
        <ReplyChoiceCard
          key={option.id}
          option={option}
          onPress={() => form.setValue('reply', option.text, { shouldDirty: true })}
        />
      ))}
    </Section>
  );
}
