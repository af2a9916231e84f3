import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

function emitKeyboardEvent(eventName: string, screenY: number) {
  const endCoordinates = { screenX: 0, screenY, width: 390, height: 844 - screenY };
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates, duration: 0, easing: 'keyboard' }));
}

/** Reports a keyboard whose top edge is at `screenY`, in a window 844 dp high. */
export function showKeyboard(screenY = 544) {
  emitKeyboardEvent('keyboardDidShow', screenY);
}

/** Hides the keyboard and leaves the input focused, as Android's back button does. */
export function hideKeyboard() {
  emitKeyboardEvent('keyboardDidHide', 844);
}
