import { Platform } from 'react-native';

/** iOS takes about 300 ms to dismiss a modal, and tells nothing of it to one that was unmounted. */
const IOS_DISMISSAL_MS = 400;

/** Calls back once a modal that was just removed has gone. Until then iOS refuses to present the next. */
export function afterDismissal(proceed: () => void): void {
  if (Platform.OS === 'ios') setTimeout(proceed, IOS_DISMISSAL_MS);
  else proceed();
}
