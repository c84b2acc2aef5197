import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'wallet.token';

/** A browser has no secure store; the origin's local storage is the nearest thing. */
export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  save: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  remove: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
