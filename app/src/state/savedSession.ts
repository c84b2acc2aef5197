import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseSharedPdfs } from '../device/sharePdf';
import { tokenStore } from '../device/tokenStore';

const HOLDER_KEY = 'wallet.session';
export const CACHE_KEY_PREFIX = 'wallet.cache.';
export const AWAITED_CODE_KEY = 'wallet.awaitedCode';

export interface Session {
  token: string;
  userId: string;
  enrolled: boolean;
}

async function removeCaches(exceptOf?: string): Promise<void> {
  const caches = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
  await AsyncStorage.multiRemove(caches.filter((key) => key !== CACHE_KEY_PREFIX + exceptOf));
}

/** Removes the token, every cached figure and shared PDFs. Without the token or its holder the session has ended. */
export async function eraseSession(): Promise<void> {
  await Promise.allSettled([
    tokenStore.remove(),
    AsyncStorage.removeItem(HOLDER_KEY),
    removeCaches(),
    eraseSharedPdfs(),
  ]);
}

/**
 * A session needs both its token and its holder's record: the iOS keychain outlives a reinstall and the record does
 * not. Storage that cannot be read erases nothing, since iOS can start the app while the phone is locked.
 */
export async function loadSession(): Promise<Session | 'unreadable' | undefined> {
  try {
    const [token, holder] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(HOLDER_KEY)]);
    if (token && holder) return { ...(JSON.parse(holder) as Omit<Session, 'token'>), token };
  } catch {
    return 'unreadable';
  }
  await eraseSession();
  return undefined;
}

/** If the phone cannot store it, the session lasts until the app is closed. */
export async function saveSession({ token, userId, enrolled }: Session): Promise<void> {
  // A session that could not be read has left its files.
  await Promise.allSettled([
    AsyncStorage.removeItem(AWAITED_CODE_KEY),
    removeCaches(userId),
    eraseSharedPdfs(),
  ]);
  try {
    await AsyncStorage.removeItem(HOLDER_KEY);
    await tokenStore.save(token);
    await AsyncStorage.setItem(HOLDER_KEY, JSON.stringify({ userId, enrolled }));
  } catch {
    await eraseSession();
  }
}
