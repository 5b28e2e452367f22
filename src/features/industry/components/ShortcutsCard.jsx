import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { getBook } from '../../../content/industries';
import { MenuCard, MenuItem } from '../../../design-system';
import { isRunning } from '../../../domain/bookTimer';
import { useLocale } from '../../../i18n';
import { selectBookTimer, selectTimedBookId } from '../../../stores/bookTimer';
import { selectQueuedItemIds } from '../../../stores/quizResults';
import { ElapsedTime } from './ElapsedTime';

/** Links to unfinished work: the timer, if there is one, and the review queue. */
export function ShortcutsCard() {
  const { t, language } = useLocale('industry');
  const navigation = useNavigation();
  const bookId = useSelector(selectTimedBookId);
  const timer = useSelector(selectBookTimer);
  const queuedCount = useSelector(state => selectQueuedItemIds(state).length);
  return (
    <MenuCard>
      {bookId !== null && (
        <MenuItem
          icon={isRunning(timer) ? 'timer' : 'pause'}
          title={t('timer.open')}
          subtitle={getBook(language, bookId).title}
          status={<ElapsedTime timer={timer} variant="label" color="accent" />}
          onPress={() => navigation.navigate(ROUTES.bookTimer, { bookId })}
        />
      )}
      <MenuItem
        icon="history"
        tone={queuedCount > 0 ? 'warning' : 'neutral'}
        title={t('common:screen.reviewQueue')}
        subtitle={queuedCount > 0 ? t('queue.count', { count: queuedCount }) : t('queue.none')}
        onPress={() => navigation.navigate(ROUTES.reviewQueue)}
      />
    </MenuCard>
  );
}
