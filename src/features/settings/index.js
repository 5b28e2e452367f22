import { ROUTES } from '../../components/routes';
import { BirthYearScreen } from './screens/BirthYearScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  tab: { name: ROUTES.settings, icon: 'settings', component: SettingsScreen },
  screens: { [ROUTES.privacy]: PrivacyScreen },
  editors: { [ROUTES.birthYear]: BirthYearScreen },
};
