import { createApiClient } from '../api/client';
import { forgetAddress } from '../device/addressBar';
import { setUnsavedLanguage } from './language';
import { eraseSession, loadSession, saveSession, type Session } from './savedSession';
import { openWallet, type Wallet } from './wallet';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; expired: boolean; unreadable?: boolean }
  | { status: 'signedIn'; wallet: Wallet };

/** Who is signed in. Changes run one after another, so a sign-out's erasing cannot overtake the next sign-in. */
export class SessionStore {
  private state: SessionState = { status: 'starting' };
  private lastChange: Promise<void> = Promise.resolve();

  constructor(private readonly onChange: (state: SessionState) => void) {}

  resume(): Promise<void> {
    return this.change(async () => {
      const session = await loadSession();
      if (typeof session === 'object') return this.open(session);
      return { status: 'signedOut', expired: false, unreadable: session === 'unreadable' };
    });
  }

  /** The keychain may answer now that the phone is unlocked. */
  readonly resumeIfUnreadable = (): void => {
    if (this.state.status === 'signedOut' && this.state.unreadable) void this.resume();
  };

  readonly signIn = (session: Session): Promise<void> =>
    this.change(async () => {
      await saveSession(session);
      return this.open(session);
    });

  /** Offline the token cannot be revoked, but it is erased all the same. */
  readonly signOut = (): Promise<void> => {
    if (this.state.status === 'signedIn') {
      const { token } = this.state.wallet.session;
      createApiClient({ token })
        .call('POST /auth/sign-out', {})
        .catch(() => undefined);
    }
    return this.end(false);
  };

  close(): Promise<void> {
    return this.change(async () => ({ status: 'starting' }));
  }

  private end(expired: boolean): Promise<void> {
    return this.change(async () => {
      await eraseSession();
      setUnsavedLanguage(undefined);
      // After a session that merely ended, a link from a mail still leads to its screen.
      if (!expired) forgetAddress();
      return { status: 'signedOut', expired };
    });
  }

  private async open(session: Session): Promise<SessionState> {
    const wallet = await openWallet(session, {
      onUnauthorized: () => void this.end(true),
      onEnrolled: () => void this.signIn({ ...session, enrolled: true }),
    });
    return { status: 'signedIn', wallet };
  }

  private change(next: () => Promise<SessionState>): Promise<void> {
    this.lastChange = this.lastChange.then(async () => {
      if (this.state.status === 'signedIn') this.state.wallet.close();
      this.state = await next();
      this.onChange(this.state);
    });
    return this.lastChange;
  }
}
