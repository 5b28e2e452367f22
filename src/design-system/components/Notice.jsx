import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { useTheme } from '../theme';
import { TONES } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { useAnnouncement } from '../useAnnouncement';
import { Row } from './Row';
import { Stack } from './Stack';
import { Typography } from './Typography';

const TONE_ICONS = { accent: 'info', success: 'success', warning: 'warning', danger: 'error' };

/** An inline message, with optional buttons as `children`. Tones other than 'accent' are announced. */
export function Notice({ message, tone = 'accent', icon = TONE_ICONS[tone], style, children }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone !== 'accent';
  useAnnouncement(isAlert ? message : null);
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Row gap="sm" align="flex-start">
        <Icon name={icon} color={foreground} />
        <Typography role={isAlert ? 'alert' : undefined} style={styles.message}>
          {message}
        </Typography>
      </Row>
      {children && (
        <Row gap="sm" justify="flex-end" wrap>
          {children}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  message: { flexShrink: 1 },
});
