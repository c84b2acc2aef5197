import { Platform } from 'react-native';

/** The server refuses a sign-in with too long a name. */
const MAX_MODEL_LENGTH = 40;

/** What the list of sessions calls this device. It reads the same in both languages. */
export function deviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS === 'android')
    return `Android · ${String(Platform.constants.Model).slice(0, MAX_MODEL_LENGTH)}`;
  const browser = ['Firefox', 'Edg', 'Chrome', 'Safari'].find((name) => navigator.userAgent.includes(name));
  return browser ? `Web · ${browser.replace('Edg', 'Edge')}` : 'Web';
}
