import { Platform } from 'react-native';

/** What the list of sessions calls this device. It reads the same in both languages. */
export function deviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS === 'android') return `Android (${Platform.constants.Model})`;
  const browser = ['Firefox', 'Edg', 'Chrome', 'Safari'].find((name) => navigator.userAgent.includes(name));
  return browser ? `Web (${browser.replace('Edg', 'Edge')})` : 'Web';
}
