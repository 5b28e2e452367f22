import { View } from 'react-native';
import { createStyles, Icon, radius, spacing, Touchable, Typography } from '../design-system';
import { useServices } from '../hooks/useServices';
import { useLocale } from '../i18n';
import { BANNERS, TABS } from './features';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { haptics } = useServices();

  function selectTab(name) {
    haptics.trigger('selection');
    navigation.navigate(name);
  }

  return (
    <View>
      {BANNERS.map((Banner, index) => (
        <Banner key={index} />
      ))}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'accent' : 'faint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`tab.${name}`)}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Typography variant="tag" color={color} maxFontSizeMultiplier={1.2}>
                {t(`tab.${name}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accentSoft },
}));
