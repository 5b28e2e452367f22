import { StyleSheet } from 'react-native';
import { PEER_TABLE } from '../../../content/peerPay';
import { Notice, spacing, Stack, Typography } from '../../../design-system';
import { getYear } from '../../../domain/month';
import { compareWithPeers, MIN_PEER_MONTH_COUNT } from '../../../domain/peerScore';
import { useSetting } from '../../../hooks/useSetting';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { PeerScore } from './PeerScore';

/** The peer score, or the reason that there is none, above the source of the reference. */
export function PeerResult({ salaryMonths, birthYear }) {
  const { t } = useLocale('salary');
  const [currency] = useSetting('currency');
  const currentYear = getYear(useToday());
  const comparison = compareWithPeers({
    salaryMonths,
    peerTable: PEER_TABLE,
    birthYear,
    currentYear,
    currency,
  });
  return (
    <Stack testID="peer-result" gap="lg" style={styles.result}>
      {comparison.status === 'scored' ? (
        <PeerScore comparison={comparison} />
      ) : (
        <Notice
          message={t(`peer.status.${comparison.status}`, {
            minMonthCount: MIN_PEER_MONTH_COUNT,
            monthCount: salaryMonths.length,
          })}
        />
      )}
      <Typography variant="caption" color="faint">
        {t('peer.source')}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({ result: { padding: spacing.lg } });
