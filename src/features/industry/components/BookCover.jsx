import { View } from 'react-native';
import { createStyles, Icon, radius, shadows, spacing, useTheme } from '../../../design-system';

const WIDTHS = { small: 56, large: 96 };

/** A drawn cover: the industry's icon on a colour that tells its three readings apart. */
export function BookCover({ book, size = 'small' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = WIDTHS[size];
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, backgroundColor: colors.series[2 * book.index] }]}
    >
      <View style={styles.spine} />
      <View style={styles.face}>
        <Icon name={book.industry.id} size={width * 0.45} color="onFill" />
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cover: {
    flexDirection: 'row',
    aspectRatio: 3 / 4,
    borderRadius: radius.small,
    boxShadow: shadows.card,
  },
  spine: { width: '4%', marginLeft: spacing.xs, backgroundColor: colors.onFillSoft },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  rule: {
    width: '45%',
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.onFillSoft,
  },
}));
