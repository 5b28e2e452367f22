import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../Icon';
import { sizes, spacing } from '../tokens/layout';
import { IconTile } from './IconTile';
import { ItemText } from './ItemText';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Above this system text scale the value goes under the title, which needs the whole width. */
const MAX_INLINE_FONT_SCALE = 1.3;

/**
 * A row of a MenuCard, led by an `icon` or a `number`. `value` is short text at the end, or
 * `status` an element in its place. `trailing` replaces the chevron.
 */
export function MenuItem({
  icon,
  number,
  title,
  subtitle,
  value,
  status,
  trailing,
  tone = 'accent',
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const accessibilityProps = props.onPress && {
    'aria-label': value ? `${title}, ${value}` : title,
    accessibilityHint: subtitle,
  };
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const detail = value ? (
    <Typography color="muted" style={isInline && styles.inlineValue}>
      {value}
    </Typography>
  ) : (
    status
  );
  return (
    <Container style={styles.row} {...accessibilityProps} {...props}>
      {Boolean(icon ?? number) && <IconTile icon={icon} text={number} tone={tone} />}
      <ItemText title={title} subtitle={subtitle} color={tone === 'danger' ? 'danger' : 'text'}>
        {!isInline && detail}
      </ItemText>
      {isInline && detail}
      {trailing ?? (props.onPress && !status && <Icon name="next" color="faint" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.floatingButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
});
