import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideFromSwitcher } from '../device/appSwitcher';
import { onBackground, onForeground } from '../device/foreground';
import { screenLock } from '../device/screenLock';
import { startStopwatch } from '../device/stopwatch';
import { useWallet } from './SessionProvider';

/** Long enough to pick a contact or copy a number in another app. */
const GRACE_MS = 30_000;

/** `away`: in the background, where it is covered until it is known for how long. */
type Phase = 'off' | 'open' | 'away' | 'locked';

interface AppLock {
  phase: Phase;
  unlock: () => Promise<void>;
  /** Either change needs the phone's owner. */
  setEnabled: (enabled: boolean) => Promise<void>;
}

const AppLockContext = createContext<AppLock | undefined>(undefined);

/** The optional lock of one user's wallet on this phone. Nothing is drawn until the setting is known. */
export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const storageKey = `wallet.lock.${useWallet().session.userId}`;
  const [phase, setPhase] = useState<Phase>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (stored) => setPhase(stored ? 'locked' : 'off'),
      () => setPhase('locked'),
    );
  }, [storageKey]);

  useEffect(() => {
    let awayMs = startStopwatch();
    const stops = [
      onBackground(() => {
        awayMs = startStopwatch();
        setPhase((now) => (now === 'open' ? 'away' : now));
      }),
      onForeground(() => {
        const next = awayMs() < GRACE_MS ? 'open' : 'locked';
        setPhase((now) => (now === 'away' ? next : now));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const enabled = phase !== undefined && phase !== 'off';
  useEffect(() => (enabled ? hideFromSwitcher() : undefined), [enabled]);

  // Only its owner can remove a phone's screen lock, and there is then nothing left to ask for.
  const isOwner = async (): Promise<boolean> =>
    !(await screenLock.isSet()) || screenLock.confirmOwner(t('profile.lock.prompt'), t('common.cancel'));

  async function unlock(): Promise<void> {
    if (await isOwner()) setPhase('open');
  }

  async function setEnabled(on: boolean): Promise<void> {
    if (!(await isOwner())) return;
    await (on ? AsyncStorage.setItem(storageKey, 'on') : AsyncStorage.removeItem(storageKey));
    setPhase(on ? 'open' : 'off');
  }

  return phase && <AppLockContext value={{ phase, unlock, setEnabled }}>{children}</AppLockContext>;
}

export function useAppLock(): AppLock {
  const lock = use(AppLockContext);
  if (!lock) throw new Error('useAppLock needs an AppLockProvider');
  return lock;
}

/** Whether the lock hides the wallet. A native modal would be drawn over the cover, so it must hide itself. */
export function useCovered(): boolean {
  const phase = use(AppLockContext)?.phase;
  return phase === 'away' || phase === 'locked';
}
