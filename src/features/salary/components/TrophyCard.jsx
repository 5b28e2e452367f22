import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Typography } from '../../../design-system';
import { findBestMonth } from '../../../domain/salary';
import { useLocale } from '../../../i18n';
import { useAmountFormat } from '../hooks';
import { TrophyDrawing } from './TrophyDrawing';

/** The longest amount that fits beside the trophy on a small phone in the larger text variant. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

export const TrophyCard = memo(({ salaryMonths }) => {
  const { t, formatDate } = useLocale('salary');
  const { formatAmount } = useAmountFormat();
  const { month, takeHome } = findBestMonth(salaryMonths);
  const amountText = formatAmount(takeHome);
  return (
    <Card accessible testID="trophy">
      <Row gap="lg" wrap>
        <TrophyDrawing />
        <Stack gap="xxs" style={styles.text}>
          <Typography variant="label" color="accent">
            {t('trophy')}
          </Typography>
          <Typography
            variant={amountText.length > MAX_LARGE_AMOUNT_LENGTH ? 'subheading' : 'title'}
          >
            {amountText}
          </Typography>
          <Typography color="muted">{formatDate(month, 'month')}</Typography>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
