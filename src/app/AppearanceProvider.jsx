import { useMemo, useSyncExternalStore } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeContext, THEMES } from '../design-system';
import { subscribeToAppState } from '../hooks/useIsForeground';
import { useServices } from '../hooks/useServices';
import { createLocales, LocaleContext, resolveLanguage } from '../i18n';

/** Provides the language and the theme. A setting of 'system' follows the device. */
export function AppearanceProvider({ languageSetting, themeSetting, children }) {
  const { locale } = useServices();
  // The device language can change while the app is in the background.
  const language = useSyncExternalStore(subscribeToAppState, () =>
    resolveLanguage(languageSetting, locale.getLanguageCodes()),
  );
  const locales = useMemo(() => createLocales(language), [language]);

  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = themeSetting === 'system' ? systemTheme : THEMES[themeSetting];

  return (
    <LocaleContext value={locales}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme === THEMES.dark ? 'light-content' : 'dark-content'} />
        <View style={[styles.root, { backgroundColor: theme.colors.page }]}>{children}</View>
      </ThemeContext>
    </LocaleContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
