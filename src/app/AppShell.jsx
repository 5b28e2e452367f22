import { DialogProvider } from '../components/DialogProvider';
import { ToastHost } from '../design-system';
import { useSetting } from '../hooks/useSetting';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { WriteFailureBanner } from './WriteFailureBanner';

/** Everything that needs the store. */
export function AppShell() {
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  return (
    <AppearanceProvider languageSetting={language} themeSetting={theme}>
      <WriteFailureBanner>
        <ErrorBoundary>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </ErrorBoundary>
      </WriteFailureBanner>
      <ToastHost />
    </AppearanceProvider>
  );
}
