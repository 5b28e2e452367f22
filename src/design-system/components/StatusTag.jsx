import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useTheme } from '../theme';
import { TONES } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { Typography } from './Typography';

export function StatusTag({ label, icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography variant="tag" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
