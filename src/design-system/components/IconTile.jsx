import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { useTheme } from '../theme';
import { TONES } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { Typography } from './Typography';

/** An icon, or a short `text` such as a number, on a tinted square or, with `disc`, a large disc. */
export function IconTile({ icon, text, tone = 'accent', disc = false }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, disc && styles.disc, { backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} color={foreground} size={disc ? 32 : 20} />
      ) : (
        <Typography variant="subheading" color={foreground} maxFontSizeMultiplier={1.3}>
          {text}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disc: { width: 72, height: 72, borderRadius: radius.round },
});
