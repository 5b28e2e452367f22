import { StyleSheet } from 'react-native';
import { Card, Row, StatusTag, Typography, useAnnouncement } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { Countdown } from './Countdown';

/** Longer objections are set smaller, so that they fit without scrolling. */
const MAX_LARGE_TEXT_LENGTH = 70;

export function Prompt({ prompt: { reply, startTimestamp } }) {
  const { t } = useLocale('comeback');
  const { customerLine, phase } = reply;
  useAnnouncement(t('promptAnnouncement', { customerLine }));
  return (
    <Card gap="xl" style={styles.card}>
      <Countdown startTimestamp={startTimestamp} />
      <Typography
        testID="objection"
        variant={customerLine.length > MAX_LARGE_TEXT_LENGTH ? 'spokenStrong' : 'title'}
        align="center"
      >
        {customerLine}
      </Typography>
      <Row justify="center">
        <StatusTag label={t(`common:phase.${phase}`)} tone="neutral" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
