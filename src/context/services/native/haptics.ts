import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';

const FEEDBACK_TYPES = {
  warning: 'notificationWarning',
  success: 'notificationSuccess',
  selection: 'impactLight',
} as const;

export const nativeHaptics: Services['haptics'] = { play: feedback => trigger(FEEDBACK_TYPES[feedback]) };
