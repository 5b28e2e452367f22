import { listStepCards } from '../../content/steps';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { useLocale } from '../../i18n';
import { selectProducts } from '../../stores/products';
import { selectQueuedItemIds } from '../../stores/quizResults';
import { selectDueReplyCount } from '../../stores/replies';
import { selectCourse } from '../../stores/settings';

/** Returns, by skill id, one line on what is waiting in the drill or else on what it is. */
export function useDrillSummaries() {
  const { t, language } = useLocale('learn');
  const today = useToday();
  const course = useFocusedSelector(selectCourse);
  const dueCount = useFocusedSelector(state => selectDueReplyCount(state, today));
  const queuedCount = useFocusedSelector(state => selectQueuedItemIds(state).length);
  const productCount = useFocusedSelector(
    state => selectProducts(state).filter(product => product.currentWeek !== 'done').length,
  );
  const formatSummary = (skillId, count) =>
    count > 0 ? t(`waiting.${skillId}`, { count }) : t(`about.${skillId}`);
  return {
    comeback: formatSummary('comeback', dueCount),
    steps: t('about.steps', { stepCount: listStepCards(language, course).length }),
    industry: formatSummary('industry', queuedCount),
    product: formatSummary('product', productCount),
  };
}
