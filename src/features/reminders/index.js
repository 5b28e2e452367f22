import { ROUTES } from '../../components/routes';
import { ReminderEffects } from './components/ReminderEffects';
import { RemindersScreen } from './screens/RemindersScreen';

export const remindersFeature = {
  screens: { [ROUTES.reminders]: RemindersScreen },
  effects: [ReminderEffects],
};
