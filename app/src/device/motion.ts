import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let reduced = false;

function subscribe(listener: () => void): () => void {
  const take = (enabled: boolean): void => {
    reduced = enabled;
    listener();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(take);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', take);
  return () => subscription?.remove();
}

/** Whether the system asks for less motion. */
export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
