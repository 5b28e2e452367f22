import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem } from '../../../design-system';
import { getWeekStart } from '../../../domain/calendar';
import { useLocale } from '../../../i18n';
import { selectWeeklyReview } from '../../../stores/weeklyReviews';

export function WeeklyReviewCard({ today }) {
  const { t } = useLocale('home');
  const navigation = useNavigation();
  const weekStart = getWeekStart(today);
  const isWritten = useSelector(state => Boolean(selectWeeklyReview(state, weekStart)));
  return (
    <MenuCard>
      <MenuItem
        icon={isWritten ? 'success' : 'review'}
        tone={isWritten ? 'success' : 'accent'}
        title={t('review:title')}
        subtitle={isWritten ? t('review.written') : t('review.pending')}
        onPress={() => navigation.navigate(ROUTES.weeklyReview)}
      />
    </MenuCard>
  );
}
