import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createHaptics() {
  return { trigger: type => trigger(FEEDBACK_TYPES[type]) };
}
