import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let isMotionReduced = false;

function subscribe(onChange: () => void): () => void {
  const update = (isEnabled: boolean): void => {
    isMotionReduced = isEnabled;
    onChange();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isMotionReduced);
}
