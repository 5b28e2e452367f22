import { View } from 'react-native';
import { Icon } from '../Icon';
import { createStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ItemText } from './ItemText';

/** One option of a choice. `role` is 'radio', or 'checkbox' where several can be selected. */
export function ChoiceCard({ title, subtitle, icon, isSelected, role = 'radio', onPress }) {
  const styles = useStyles();
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {icon && <IconTile icon={icon} />}
      <ItemText title={title} subtitle={subtitle} />
      <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="check" size={16} color="onFill" />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentFaint },
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  radio: { borderRadius: radius.round },
  checkbox: { borderRadius: radius.small },
  selectedMark: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
