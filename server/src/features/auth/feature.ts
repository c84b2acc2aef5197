import { HOUR_MS } from '../../clock';
import type { Context } from '../context';
import type { Feature } from '../handler';
import { newSignIn } from './messages';
import { type AuthPaths, authRoutes } from './routes';
import { Sessions } from './sessions';
import { SignIn } from './signIn';

export interface Auth extends Feature<AuthPaths> {
  sessions: Sessions;
  signIn: SignIn;
}

export function createAuth(context: Context): Auth {
  const sessions = new Sessions(context);
  const signIn = new SignIn(context, sessions);
  context.jobs.every(HOUR_MS, 'forget old sign-ins', async () => {
    await sessions.forgetOld();
    await signIn.forgetOld();
  });
  return { sessions, signIn, handlers: authRoutes(context, signIn, sessions), messageKinds: [newSignIn] };
}
