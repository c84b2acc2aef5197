import { tableWriter } from '../../db/table';
import { ownedBy } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import type { SessionRow, Sessions } from './sessions';
import type { SignIn } from './signIn';

export type AuthPaths = '/auth' | '/sessions' | '/admin/api/auth';

const done = (): Record<string, never> => ({});

const endSessions = tableWriter<SessionRow>(
  'sessions',
  'delete from sessions where token_hash = any ($1::text[])',
  (rows) => [rows.map(({ tokenHash }) => tokenHash)],
);

export function authRoutes(
  { db, money }: Context,
  signIn: SignIn,
  sessions: Sessions,
): HandlersUnder<AuthPaths> {
  return {
    'POST /auth/request': ({ body, ip }) => signIn.sendCode('user', body, ip).then(done),
    'POST /auth/verify': ({ body, ip }) => signIn.verifyUser(body, ip),
    'POST /auth/sign-out': (call) => sessions.end(call).then(done),
    'POST /admin/api/auth/request': ({ body, ip }) => signIn.sendCode('administrator', body, ip).then(done),
    'POST /admin/api/auth/verify': ({ body, ip }) => signIn.verifyAdministrator(body, ip),

    'GET /sessions': async (call) => ({
      items: (await sessions.liveOf(db, [call.actorId])).map(({ id, device, createdAt, tokenHash }) => ({
        id,
        device: device ?? undefined,
        createdAt: createdAt.toISOString(),
        current: tokenHash === call.tokenHash,
      })),
    }),

    'DELETE /sessions/{id}': money.define({
      load: (tx, calls: Call<'DELETE /sessions/{id}'>[]) =>
        sessions.liveOf(
          tx,
          calls.map(({ actorId }) => actorId),
        ),
      decide({ actorId, params }, books, live) {
        const named = live.find(({ id }) => id === params.id);
        books.write(endSessions, ownedBy(actorId, named));
        books.announce([actorId, 'wallet.changed', 'sessions']);
        return done();
      },
    }),
  };
}
