import { Button } from '../../../design-system';
import { useSave } from '../../../hooks/useSave';
import { useLocale } from '../../../i18n';
import { clearQueuedItem } from '../../../stores/quizResults';
import { ExplanationCard } from './ExplanationCard';

export function QueuedItemCard({ item }) {
  const { t } = useLocale('industry');
  const save = useSave();
  return (
    <ExplanationCard
      item={item}
      tag={{ icon: item.industry.id, label: item.industry.name, tone: 'neutral' }}
    >
      <Button
        kind="soft"
        icon="check"
        label={t('quiz.understand')}
        accessibilityHint={item.prompt}
        onPress={() => save(clearQueuedItem(item.id), t('queue.cleared'))}
      />
    </ExplanationCard>
  );
}
