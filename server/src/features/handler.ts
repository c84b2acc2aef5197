import type { CheckedInput, KeyedRouteName, RouteName, RouteReply, Routes } from '@wallet/core/contract';
import type { Follower } from '../ledger/followers';
import type { Idempotency, Reply } from '../ledger/replies';
import type { AdministratorRow } from './employers/employers';
import type { MessageKind } from './messages/kinds';
import type { Holder, UserRow } from './users/users';

interface Signed {
  /** The id of the user or administrator. */
  actorId: string;
  tokenHash: string;
}

export interface Callers {
  public: object;
  signedIn: Signed & { user: UserRow };
  enrolled: Signed & { user: Holder };
  administrator: Signed & { administrator: AdministratorRow };
}

/** A checked request. A keyed one is also a command for the money path. */
export type Call<Name extends RouteName> = CheckedInput<Name> &
  Callers[Routes[Name]['access']] & { ip: string } & (Name extends KeyedRouteName
    ? { idempotency: Idempotency }
    : object) &
  (Routes[Name] extends { upload: true } ? { file: Buffer } : object);

/** A keyed route must answer through the money path, which stores the reply with what it did. */
export type Handler<Name extends RouteName> = (
  call: Call<Name>,
) => Promise<Name extends KeyedRouteName ? Reply<RouteReply<Name>> : RouteReply<Name>>;

export type Handlers<Names extends RouteName = RouteName> = { [Name in Names]: Handler<Name> };

/** The handlers of every route at or below `Path`. */
export type HandlersUnder<Path extends string> = Handlers<
  Extract<RouteName, `${string} ${Path}` | `${string} ${Path}/${string}`>
>;

/** What a feature's `feature.ts` builds: the handlers of the routes under `Path`, and what others run for it. */
export interface Feature<Path extends string> {
  handlers: HandlersUnder<Path>;
  messageKinds?: MessageKind[];
  follower?: Follower;
}
