import { useDispatch } from 'react-redux';
import { DialogProvider } from '../components/DialogProvider';
import { ToastHost } from '../design-system';
import { useSetting } from '../hooks/useSetting';
import { RootNavigator } from '../navigation/RootNavigator';
import { exportBackup } from '../stores/backup';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { WriteFailureBanner } from './WriteFailureBanner';

/** Everything that needs the store. */
export function AppShell() {
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  const dispatch = useDispatch();
  const createBackupText = async () => (await dispatch(exportBackup())).text;
  return (
    <AppearanceProvider languageSetting={language} themeSetting={theme}>
      <WriteFailureBanner>
        <ErrorBoundary createBackupText={createBackupText}>
          <DialogProvider>
            <RootNavigator />
            <ToastHost />
          </DialogProvider>
        </ErrorBoundary>
      </WriteFailureBanner>
    </AppearanceProvider>
  );
}
