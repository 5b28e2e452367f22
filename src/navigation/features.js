import { comebackFeature } from '../features/comeback';
import { goalsFeature } from '../features/goals';
import { homeFeature } from '../features/home';
import { industryFeature } from '../features/industry';
import { learnFeature } from '../features/learn';
import { mindsetFeature } from '../features/mindset';
import { objectionsFeature } from '../features/objections';
import { onboardingFeature } from '../features/onboarding';
import { productsFeature } from '../features/products';
import { progressFeature } from '../features/progress';
import { remindersFeature } from '../features/reminders';
import { reviewFeature } from '../features/review';
import { salaryFeature } from '../features/salary';
import { settingsFeature } from '../features/settings';
import { situationFeature } from '../features/situation';
import { stepsFeature } from '../features/steps';
import { studyLogFeature } from '../features/studyLog';

// A feature declares any of:
// - tab: { name, icon, component }, in the order of this list
// - screens: { [route]: component }, which slide in from the right
// - editors: { [route]: component }, which slide in from the bottom
// - onboardingScreens: { [route]: component }, the only screens until onboarding is finished
// - banners: components shown above the tab bar
// - effects: components that render nothing and stay mounted inside the navigation container
const FEATURES = [
  onboardingFeature,
  homeFeature,
  learnFeature,
  salaryFeature,
  settingsFeature,
  comebackFeature,
  goalsFeature,
  industryFeature,
  mindsetFeature,
  objectionsFeature,
  productsFeature,
  progressFeature,
  remindersFeature,
  reviewFeature,
  situationFeature,
  stepsFeature,
  studyLogFeature,
];

const collectItems = key => FEATURES.flatMap(feature => feature[key] ?? []);
const collectRoutes = key => collectItems(key).flatMap(routes => Object.entries(routes));

export const TABS = collectItems('tab');
export const BANNERS = collectItems('banners');
export const EFFECTS = collectItems('effects');
export const SCREENS = collectRoutes('screens');
export const EDITORS = collectRoutes('editors');
export const ONBOARDING_SCREENS = collectRoutes('onboardingScreens');
