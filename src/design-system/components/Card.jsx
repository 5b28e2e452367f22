import { View } from 'react-native';
import { gapStyles } from '../propStyles';
import { createStyles } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';

/** An outlined surface whose children are `gap` apart. With `onPress` it is a button. */
export function Card({ gap = 'md', style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, gapStyles[gap], style]} {...props} />;
}

const useStyles = createStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
