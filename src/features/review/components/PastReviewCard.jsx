import { Card, Row, StatusTag, Typography } from '../../../design-system';
import { SKILL_IDS } from '../../../domain/catalog';
import { sumBy } from '../../../domain/collections';
import { useLocale } from '../../../i18n';

export function PastReviewCard({ review }) {
  const { t, formatDate } = useLocale('review');
  const { weekStart, minutesBySkill, note } = review;
  const skillIds = SKILL_IDS.filter(skillId => minutesBySkill[skillId] > 0);
  const formatMinutes = count => t('common:minutes', { count });
  return (
    <Card accessible testID="past-review">
      <Row gap="sm" justify="space-between" wrap>
        <Typography variant="subheading">
          {t('progress:weekOf', { date: formatDate(weekStart) })}
        </Typography>
        <Typography variant="label" color="accent">
          {formatMinutes(sumBy(skillIds, skillId => minutesBySkill[skillId]))}
        </Typography>
      </Row>
      <Typography color={note ? 'text' : 'faint'}>{note || t('past.noNote')}</Typography>
      {skillIds.length > 0 && (
        <Row gap="xs" wrap>
          {skillIds.map(skillId => (
            <StatusTag
              key={skillId}
              tone="neutral"
              label={`${t(`common:skill.${skillId}`)} ${formatMinutes(minutesBySkill[skillId])}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
