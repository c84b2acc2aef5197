import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from '../device/tokenStore';

const HOLDER_KEY = 'wallet.session';
export const CACHE_KEY_PREFIX = 'wallet.cache.';

export interface Session {
  token: string;
  userId: string;
  enrolled: boolean;
}

async function removeCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove([HOLDER_KEY, ...keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX))]);
}

/** Removes the token and every cached figure. Either half alone is enough to end the session. */
export async function eraseSession(): Promise<void> {
  await Promise.allSettled([tokenStore.remove(), removeCaches()]);
}

/**
 * A session needs both its token and its holder's record. The iOS keychain outlives a reinstall and the record
 * does not; after a restore to another phone the record is there and the keystore throws.
 */
export async function loadSession(): Promise<Session | undefined> {
  try {
    const [token, holder] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(HOLDER_KEY)]);
    if (token && holder) return { ...(JSON.parse(holder) as Omit<Session, 'token'>), token };
  } catch {
    // Unreadable storage is the same as none.
  }
  await eraseSession();
  return undefined;
}

/** If the phone cannot store it, the session lasts until the app is closed. */
export async function saveSession({ token, userId, enrolled }: Session): Promise<void> {
  try {
    await AsyncStorage.removeItem(HOLDER_KEY);
    await tokenStore.save(token);
    await AsyncStorage.setItem(HOLDER_KEY, JSON.stringify({ userId, enrolled }));
  } catch {
    await eraseSession();
  }
}
