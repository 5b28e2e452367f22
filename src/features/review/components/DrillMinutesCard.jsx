import { BarChart, Card, Stack, Typography } from '../../../design-system';
import { SKILL_IDS } from '../../../domain/catalog';
import { sumBy } from '../../../domain/collections';
import { sumMinutesBySkill } from '../../../domain/weeklyReview';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';

export function DrillMinutesCard({ dates }) {
  const { t } = useLocale('review');
  const totalsByDate = useFocusedSelector(selectDailyTotals);
  const minutesBySkill = sumMinutesBySkill(totalsByDate, dates);
  const bars = SKILL_IDS.map((skillId, seriesIndex) => ({
    key: skillId,
    label: t(`common:skill.${skillId}`),
    value: minutesBySkill[skillId],
    valueLabel: t('common:minutes', { count: minutesBySkill[skillId] }),
    seriesIndex,
  }));
  return (
    <Card gap="lg">
      <Stack gap="xxs" accessible>
        <Typography color="muted">{t('studyTime')}</Typography>
        <Typography variant="display">
          {t('common:minutes', { count: sumBy(bars, bar => bar.value) })}
        </Typography>
      </Stack>
      <BarChart bars={bars} />
    </Card>
  );
}
