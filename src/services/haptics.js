import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export function triggerHaptic(type) {
  trigger(FEEDBACK_TYPES[type]);
}
