import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ROUTES } from '../../components/routes';
import { useDialog } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';

/** Opens the screen of a pressed reminder, including the press that launched the app. */
export function useReminderNavigation() {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const { dismissAll } = useDialog();
  const [isOnboarded] = useSetting('onboarded');

  useEffect(() => {
    if (!isOnboarded) return undefined;

    // Other screens are closed, because the review can change the course under an open drill.
    function openWeeklyReview() {
      const { routes = [{ name: ROUTES.tabs }] } = navigation.getState() ?? {};
      const openReview = routes.find(({ name }) => name === ROUTES.weeklyReview);
      navigation.reset({
        index: 1,
        routes: [routes[0], openReview ?? { name: ROUTES.weeklyReview }],
      });
    }

    return reminders.subscribeToPress(reminderId => {
      dismissAll();
      if (reminderId === 'weekly') openWeeklyReview();
      else navigation.navigate(ROUTES.tabs, { screen: ROUTES.home }, { pop: true });
    });
  }, [reminders, navigation, dismissAll, isOnboarded]);
}
