import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['warning', 'notificationWarning'],
  ['success', 'notificationSuccess'],
  ['selection', 'impactLight'],
] as const)('%s feedback triggers %s', (feedback, expectedType) => {
  nativeHaptics.play(feedback);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
