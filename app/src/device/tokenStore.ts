import * as SecureStore from 'expo-secure-store';

const KEY = 'wallet.token';
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  save: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
