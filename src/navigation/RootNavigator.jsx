import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useMemo } from 'react';
import { ROUTES } from '../components/routes';
import { useTheme } from '../design-system';
import { useSetting } from '../hooks/useSetting';
import { EDITORS, EFFECTS, ONBOARDING_SCREENS, SCREENS } from './features';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, animation: 'slide_from_right' };
const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };

function renderScreens(routes) {
  return routes.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

export function RootNavigator() {
  const [isOnboarded] = useSetting('onboarded');
  // The main screens mount in a background render, but unmount at once when the data is erased.
  const showsMainScreens = useDeferredValue(isOnboarded) && isOnboarded;
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* The keys close a screen that both groups have when onboarding starts or ends. */}
        {showsMainScreens ? (
          <Stack.Group navigationKey="main">
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            {renderScreens(SCREENS)}
            <Stack.Group screenOptions={EDITOR_OPTIONS}>{renderScreens(EDITORS)}</Stack.Group>
          </Stack.Group>
        ) : (
          <Stack.Group navigationKey="onboarding">{renderScreens(ONBOARDING_SCREENS)}</Stack.Group>
        )}
      </Stack.Navigator>
      {EFFECTS.map((Effect, index) => (
        <Effect key={index} />
      ))}
    </NavigationContainer>
  );
}
