import { createSelector } from '@reduxjs/toolkit';
import { memo, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Row, Typography } from '../../../design-system';
import { sumStudyHours } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';
import { useAmountFormat } from '../hooks';
import { ChartCard } from './ChartCard';
import { StudyHoursRow } from './StudyHoursRow';

const MAX_ROW_COUNT = 12;

const selectStudyHours = createSelector(
  [selectDailyTotals, (state, records) => records],
  (totalsByDate, records) => records.map(record => sumStudyHours(totalsByDate, record.month)),
);

/** Each month's study hours beside its take-home, newest first. */
export const StudyHoursCard = memo(({ records }) => {
  const { t, formatDate } = useLocale('salary');
  const { formatAmount } = useAmountFormat();
  const shownRecords = useMemo(() => records.slice(-MAX_ROW_COUNT).reverse(), [records]);
  const studyHours = useSelector(state => selectStudyHours(state, shownRecords), shallowEqual);
  const maxHours = Math.max(...studyHours, 1);
  const maxTakeHome = Math.max(...shownRecords.map(record => record.takeHome), 1);

  return (
    <ChartCard testID="study-hours" title={t('study.title')}>
      <Row justify="space-between" wrap>
        <Typography variant="tag" color="muted">
          {t('study.hoursHeading')}
        </Typography>
        <Typography variant="tag" color="muted">
          {t('field.takeHome')}
        </Typography>
      </Row>
      {shownRecords.map(({ month, takeHome }, index) => (
        <StudyHoursRow
          key={month}
          monthText={formatDate(month, 'shortMonth')}
          hoursText={t('study.hours', { hours: studyHours[index] })}
          hoursRatio={studyHours[index] / maxHours}
          amountText={formatAmount(takeHome)}
          amountRatio={takeHome / maxTakeHome}
        />
      ))}
      <Typography variant="caption" color="faint">
        {t('study.disclaimer')}
      </Typography>
    </ChartCard>
  );
});
