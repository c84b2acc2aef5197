import type { RouteName, RouteReply, Transaction, TransactionType } from '@wallet/core/contract';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';
import { found } from '@wallet/server/basics';
import { newId } from '@wallet/server/database';
import type { WalletServer } from '@wallet/server';
import type { InjectOptions } from 'fastify';

/** Calls the server's routes as one sample user, before it listens. */
export type Caller = <Name extends RouteName>(
  route: Name,
  input?: RouteParts & { body?: object },
) => Promise<RouteReply<Name>>;

export async function signedIn({ services, http }: WalletServer, email: string): Promise<Caller> {
  const { db, clock } = services.context;
  const [user] = await db.query<{ id: string }>(
    `insert into users (id, email, created_at) values ($1, $2, $3)
     on conflict (email) do update set email = excluded.email returning id`,
    [newId(), email, clock.now()],
  );
  const token = await services.auth.sessions.start(db, 'user', found(user).id);
  return async (route, input = {}) => {
    const { method, url } = routeTarget(route, input);
    const headers = { authorization: `Bearer ${token}`, 'idempotency-key': newId() };
    const reply = await http.inject({
      method: method as InjectOptions['method'],
      url,
      headers,
      body: input.body,
    });
    if (reply.statusCode !== 200) throw new Error(`Sample data: ${route} answered ${reply.body}`);
    return reply.json();
  };
}

export async function newestOf(call: Caller, type: TransactionType): Promise<Transaction | undefined> {
  return (await call('GET /transactions', { query: { type } })).items[0];
}
