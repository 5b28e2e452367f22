import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { sizes, spacing } from '../tokens/layout';
import { IconTile } from './IconTile';
import { ItemText } from './ItemText';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A row of a MenuCard, led by an `icon` or a `number`. `value` is short text at the end, and
 * `trailing` replaces the chevron.
 */
export function MenuItem({
  icon,
  number,
  title,
  subtitle,
  value,
  trailing,
  tone = 'accent',
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const accessibilityProps = props.onPress && {
    'aria-label': value ? `${title}, ${value}` : title,
    accessibilityHint: subtitle,
  };
  return (
    <Container style={styles.row} {...accessibilityProps} {...props}>
      {Boolean(icon ?? number) && <IconTile icon={icon} text={number} tone={tone} />}
      <ItemText title={title} subtitle={subtitle} color={tone === 'danger' ? 'danger' : 'text'} />
      {Boolean(value) && (
        <Typography color="muted" align="right" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing ?? (props.onPress && <Icon name="next" color="faint" />)}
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
  value: { maxWidth: '45%' },
});
