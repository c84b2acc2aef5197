import type { HandlersUnder } from '../handler';
import type { Sessions } from './sessions';
import type { SignIn } from './signIn';

const done = (): Record<string, never> => ({});

export function authRoutes(signIn: SignIn, sessions: Sessions): HandlersUnder<'/auth' | '/admin/api/auth'> {
  return {
    'POST /auth/request': ({ body, ip }) => signIn.sendCode('user', body, ip).then(done),
    'POST /auth/verify': ({ body, ip }) => signIn.verifyUser(body, ip),
    'POST /auth/sign-out': (call) => sessions.end(call).then(done),
    'POST /admin/api/auth/request': ({ body, ip }) => signIn.sendCode('administrator', body, ip).then(done),
    'POST /admin/api/auth/verify': ({ body, ip }) => signIn.verifyAdministrator(body, ip),
  };
}
