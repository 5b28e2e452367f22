import { Card, createStyles, spacing, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useAmountFormat } from '../hooks';
import { AmountRow } from './AmountRow';

/** The longest total that fits a small phone in the larger text variant. */
const MAX_LARGE_TOTAL_LENGTH = 12;

export function TotalsCard({ summary }) {
  const styles = useStyles();
  const { t, formatDate } = useLocale('salary');
  const { formatAmount } = useAmountFormat();
  const { records, totals, grossMonthCount, bonusCount } = summary;
  const totalText = formatAmount(totals.takeHome);
  const rangeText =
    records.length === 1
      ? formatDate(summary.firstMonth, 'shortMonth')
      : t('totals.range', {
          firstMonth: formatDate(summary.firstMonth, 'shortMonth'),
          lastMonth: formatDate(summary.lastMonth, 'shortMonth'),
          monthCount: records.length,
        });
  // Months that hold only take-home add nothing to gross, which would look wrong without a note.
  const grossLabel =
    grossMonthCount === records.length
      ? t('field.gross')
      : t('totals.partialGross', { grossMonthCount, monthCount: records.length });

  return (
    <Card testID="period-totals">
      <Stack accessible gap="xxs">
        <Typography variant="label" color="muted">
          {t('totals.takeHome')}
        </Typography>
        <Typography variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'display'}>
          {totalText}
        </Typography>
        <Typography variant="caption" color="faint">
          {rangeText}
        </Typography>
      </Stack>
      <Stack gap="xs" style={styles.group}>
        <AmountRow label={t('totals.average')} amountText={formatAmount(summary.averageTakeHome)} />
        {totals.gross > 0 && (
          <AmountRow label={grossLabel} amountText={formatAmount(totals.gross)} />
        )}
        {totals.deductions > 0 && (
          <AmountRow label={t('field.deductions')} amountText={formatAmount(totals.deductions)} />
        )}
      </Stack>
      {bonusCount > 0 && (
        <Stack gap="xxs" style={styles.group}>
          <AmountRow label={t('totals.bonuses')} amountText={formatAmount(summary.bonusTakeHome)} />
          <Typography variant="caption" color="faint">
            {t('totals.bonusNote', { count: bonusCount })}
          </Typography>
        </Stack>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  group: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
