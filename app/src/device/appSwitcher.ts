import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * Keeps the app's content out of the app switcher until the returned function is called. The system takes its picture
 * before JavaScript hears that the app has left. Android's only means also blocks screenshots.
 */
export function hideFromSwitcher(): () => void {
  const onIos = Platform.OS === 'ios';
  (onIos ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync()).catch(() => undefined);
  return () =>
    void (onIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()).catch(() => undefined);
}
