import { ROUTES } from '../../components/routes';
import { ExportScreen } from './backup/ExportScreen';
import { RestoreScreen } from './backup/RestoreScreen';
import { DeletionRetry } from './deletion/DeletionRetry';
import { DeviceCleanup } from './deletion/DeviceCleanup';
import { PendingDeletionBanner } from './deletion/PendingDeletionBanner';
import { BirthYearScreen } from './screens/BirthYearScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { VerificationScreen } from './verification/VerificationScreen';

export const settingsFeature = {
  tab: { name: ROUTES.settings, icon: 'settings', component: SettingsScreen },
  screens: {
    [ROUTES.verification]: VerificationScreen,
    [ROUTES.privacy]: PrivacyScreen,
    [ROUTES.exportData]: ExportScreen,
    [ROUTES.restoreData]: RestoreScreen,
  },
  editors: { [ROUTES.birthYear]: BirthYearScreen },
  onboardingScreens: { [ROUTES.restoreData]: RestoreScreen },
  banners: [PendingDeletionBanner],
  effects: [DeletionRetry, DeviceCleanup],
};
