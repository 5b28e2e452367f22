import { Row, Stack, StatusTag, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useAmountFormat } from '../hooks';
import { AmountRow } from './AmountRow';
import { ScoreScale } from './ScoreScale';

export function PeerScore({ comparison: { score, averageTakeHome, monthCount, band } }) {
  const { t } = useLocale('salary');
  const { isHidden, formatAmount, maskFigure } = useAmountFormat();
  return (
    <>
      <Stack accessible gap="xxs">
        <Row gap="sm" justify="space-between" wrap>
          <Typography variant="label" color="muted">
            {t('peer.scoreLabel')}
          </Typography>
          <StatusTag label={t('peer.estimate')} tone="neutral" />
        </Row>
        <Typography variant="display">{maskFigure(t('peer.score', { score }))}</Typography>
      </Stack>
      <ScoreScale score={isHidden ? null : score} />
      <Stack gap="xs">
        <AmountRow
          label={t('peer.ownAverage', { monthCount })}
          amountText={formatAmount(averageTakeHome)}
        />
        <AmountRow
          label={t('peer.bandAverage', { minAge: band.minAge, maxAge: band.maxAge })}
          amountText={formatAmount(band.meanTakeHome)}
        />
      </Stack>
    </>
  );
}
