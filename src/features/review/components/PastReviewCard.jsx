import { Card, Row, Typography } from '../../../design-system';
import { sumBy } from '../../../domain/collections';
import { useLocale } from '../../../i18n';
import { SkillShareBar } from './SkillShareBar';

export function PastReviewCard({ review }) {
  const { t, formatDate } = useLocale('review');
  const { weekStart, minutesBySkill, note } = review;
  const totalMinutes = sumBy(Object.values(minutesBySkill), Number);
  return (
    <Card accessible testID="past-review">
      <Row gap="sm" justify="space-between" wrap>
        <Typography variant="subheading">
          {t('progress:weekOf', { date: formatDate(weekStart) })}
        </Typography>
        <Typography variant="label" color="accent">
          {t('common:minutes', { count: totalMinutes })}
        </Typography>
      </Row>
      <Typography color={note ? 'text' : 'faint'}>{note || t('past.noNote')}</Typography>
      {totalMinutes > 0 && <SkillShareBar minutesBySkill={minutesBySkill} />}
    </Card>
  );
}
