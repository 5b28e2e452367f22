import { ROUTES } from '../../components/routes';
import { OnboardingScreen } from './screens/OnboardingScreen';

export const onboardingFeature = {
  onboardingScreens: { [ROUTES.onboarding]: OnboardingScreen },
};
