import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { onForeground } from '../device/foreground';
import { watchConnectivity } from './connectivity';
import { type SessionState, SessionStore } from './sessionStore';
import type { Wallet } from './wallet';

type SessionValue = { state: SessionState } & Pick<SessionStore, 'signIn' | 'signOut'>;

const SessionContext = createContext<SessionValue | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<SessionState>({ status: 'starting' });
  const [store] = useState(() => new SessionStore(setState));
  const value = useMemo(() => ({ state, signIn: store.signIn, signOut: store.signOut }), [state, store]);

  useEffect(watchConnectivity, []);
  useEffect(() => onForeground(store.resumeIfUnreadable), [store]);
  useEffect(() => {
    void store.resume();
    return () => void store.close();
  }, [store]);

  if (state.status === 'starting') return null;
  if (state.status === 'signedOut') return <SessionContext value={value}>{children}</SessionContext>;
  const { session, queries } = state.wallet;
  return (
    <SessionContext value={value}>
      <QueryClientProvider key={`${session.userId} ${session.enrolled}`} client={queries}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a SessionProvider');
  return value;
}

export function useWallet(): Wallet {
  const { state } = useSession();
  if (state.status !== 'signedIn') throw new Error('useWallet needs a signed-in user');
  return state.wallet;
}
