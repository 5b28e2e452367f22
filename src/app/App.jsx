import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { NativeViewsContext, ServicesContext } from '../hooks/useServices';
import { AppearanceProvider } from './AppearanceProvider';
import { AppShell } from './AppShell';
import { RecoveryScreen } from './RecoveryScreen';
import { useLaunch } from './useLaunch';

/** The root component. The entry point supplies the device `services` and the native `views`. */
export default function App({ services, views }) {
  const { store, failureCode, retryLaunch } = useLaunch(services);
  return (
    <ServicesContext value={services}>
      <NativeViewsContext value={views}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {store ? (
              <Provider store={store}>
                <AppShell />
              </Provider>
            ) : (
              <AppearanceProvider languageSetting="system" themeSetting="system">
                {failureCode && <RecoveryScreen failureCode={failureCode} onRetry={retryLaunch} />}
              </AppearanceProvider>
            )}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </NativeViewsContext>
    </ServicesContext>
  );
}
