import { useSelector } from 'react-redux';
import { Card, Typography } from '../../../design-system';
import { getWeekStart } from '../../../domain/calendar';
import { useLocale } from '../../../i18n';
import { selectWeeklyReviews } from '../../../stores/weeklyReviews';

/** The start of the latest reflection before the week of `reviewDate`. */
export function PreviousNoteCard({ reviewDate }) {
  const { t } = useLocale('review');
  const weekStart = getWeekStart(reviewDate);
  const reviews = useSelector(selectWeeklyReviews);
  const previousReview = reviews.find(review => review.weekStart < weekStart && review.note !== '');
  if (!previousReview) return null;
  return (
    <Card gap="xs" accessible>
      <Typography variant="tag" color="accent">
        {t('reflection.previous')}
      </Typography>
      <Typography color="muted" numberOfLines={4}>
        {previousReview.note}
      </Typography>
    </Card>
  );
}
