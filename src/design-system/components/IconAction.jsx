import { Icon } from '../Icon';
import { createStyles } from '../theme';
import { radius, sizes } from '../tokens/layout';
import { Touchable } from './Touchable';

const ICON_PROPS = {
  outline: { color: 'text', size: 22 },
  soft: { color: 'accent', size: 22 },
  plain: { color: 'muted', size: 22 },
  primary: { color: 'onFill', size: 30 },
};

/** A button that shows only an icon. `label` is its accessible name. */
export function IconAction({ icon, label, kind = 'outline', ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[kind]]} {...props}>
      <Icon name={icon} {...ICON_PROPS[kind]} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  soft: { backgroundColor: colors.accentSoft },
  primary: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
}));
