import { StyleSheet } from 'react-native';
import { MetricCard, Row } from '../../design-system';
import { useLocale } from '../../i18n';

/** The two figure tiles of a summarizeRecall result. */
export function RecallMetrics({ summary }) {
  const { t } = useLocale('progress');

  function renderMetric(metric, icon) {
    const value = summary[metric];
    return (
      <MetricCard
        icon={icon}
        style={styles.tile}
        testID={metric}
        label={t(`metric.${metric}`)}
        value={value === null ? t('noValue') : t(`value.${metric}`, { value })}
      />
    );
  }

  return (
    <Row align="stretch">
      {renderMetric('recallRate', 'comeback')}
      {renderMetric('responseSeconds', 'timer')}
    </Row>
  );
}

// Keeps the two figures level when only one label wraps.
const styles = StyleSheet.create({ tile: { flex: 1, justifyContent: 'space-between' } });
