import { MAX_OPEN_REQUESTS, REQUEST_LIFETIME_DAYS } from '@wallet/core/limits';
import { DAY_MS, later } from '../../clock';
import { batchedLookup } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { deferRefusal, found, Refusal, unlessRefused } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { moneyOf } from '../messages/kinds';
import { tell } from '../messages/tell';
import { cursorPage } from '../paging';
import { type Party, type Recipients } from '../transfers/recipients';
import { requireMinimum } from '../transfers/sendingLimits';
import type { Transfers } from '../transfers/transfers';
import { maskedNameOf, requireOpenGate } from '../users/users';
import { requestReceived, requestTopic } from './messages';
import {
  listRequests,
  type RequestRow,
  requests,
  requestsById,
  statusAt,
  toMoneyRequest,
  usersAtRequestLimit,
} from './requests';
import { closeRequest } from './steps';

type Role = 'fromUserId' | 'toUserId';
/** `seen` is the request as read before the lock, if it is the actor's to answer. */
type Answering = Call<'POST /requests/{id}/pay'> & { seen: RequestRow | undefined };
type Ending = Answering & { status: 'declined' | 'cancelled' };

function bothWallets({ actorId, seen }: Answering): string[] {
  return seen ? [seen.fromUserId, seen.toUserId] : [actorId];
}

function loadRequests(tx: Queryable, commands: Answering[]): Promise<Map<string, RequestRow>> {
  return requestsById(
    tx,
    commands.map(({ params }) => params.id),
  );
}

function stillOpen({ seen }: Answering, latest: Map<string, RequestRow>, now: Date): RequestRow {
  const request = found(seen && latest.get(seen.id));
  if (statusAt(request, now) !== 'open') throw new Refusal('REQUEST_CLOSED');
  return request;
}

export function requestRoutes(
  { db, clock, money, currencies, settings }: Context,
  recipients: Recipients,
  transfers: Transfers,
): HandlersUnder<'/requests'> {
  const find = batchedLookup(
    async (ids) => [...(await requestsById(db, ids)).values()],
    ({ id }) => id,
  );

  async function answering(call: Call<'POST /requests/{id}/pay'>, role: Role): Promise<Answering> {
    const request = await find(call.params.id);
    return { ...call, seen: request?.[role] === call.actorId ? request : undefined };
  }

  const ask = money.define({
    load: (tx, calls: (Call<'POST /requests'> & { payer: Party | Refusal })[]) =>
      usersAtRequestLimit(
        tx,
        calls.map(({ actorId }) => actorId),
        clock.now(),
      ),
    decide({ user, body, payer }, books, atLimit) {
      if (books.statusOf(user.id) === 'closed') throw new Refusal('WALLET_CLOSED');
      const { id: toUserId, maskedName: toName } = unlessRefused(payer);
      requireMinimum(body.amountMinor, currencies.get(body.currency));
      if (atLimit.has(user.id)) {
        throw new Refusal('LIMIT', `You can have up to ${MAX_OPEN_REQUESTS} open requests.`, {
          reason: 'openRequests',
        });
      }
      const request: RequestRow = {
        id: newId(),
        fromUserId: user.id,
        toUserId,
        fromName: maskedNameOf(user),
        toName,
        amountMinor: BigInt(body.amountMinor),
        currency: body.currency,
        note: body.note || null,
        status: 'open',
        transactionId: null,
        expiresAt: later(books.now, REQUEST_LIFETIME_DAYS * DAY_MS),
        createdAt: books.now,
      };
      books.write(requests.insert, request);
      books.announce([toUserId, 'request.created', request.id]);
      tell(books, requestReceived, {
        userId: toUserId,
        about: { requestId: request.id },
        facts: { ...moneyOf(request), from: request.fromName, fromUserId: user.id },
        topics: [requestTopic(request.id)],
        needsActionUntil: request.expiresAt,
      });
      return toMoneyRequest(request, books.now);
    },
  });

  const pay = money.define({
    wallets: (command: Answering & { worthUsdMinor: bigint | Refusal | undefined }) => bothWallets(command),
    load: (tx, commands) => loadRequests(tx, commands),
    decide(command, books, latest) {
      const request = stillOpen(command, latest, books.now);
      requireOpenGate(command.user, settings.gate);
      const sent = transfers.post(books, {
        from: { id: request.toUserId, maskedName: request.toName },
        to: { id: request.fromUserId, maskedName: request.fromName },
        amountMinor: request.amountMinor,
        currency: request.currency,
        worthUsdMinor: found(unlessRefused(command.worthUsdMinor)),
        note: request.note,
        idempotencyKey: command.idempotency.key,
      });
      return closeRequest(books, request, 'paid', sent.id);
    },
  });

  const end = money.define({
    wallets: (command: Ending) => bothWallets(command),
    load: (tx, commands: Ending[]) => loadRequests(tx, commands),
    decide: (command, books, latest) =>
      closeRequest(books, stillOpen(command, latest, books.now), command.status),
  });

  return {
    'GET /requests': async ({ actorId, query }) => {
      const now = clock.now();
      const rows = await listRequests(db, actorId, query, now);
      return cursorPage(
        rows.map((row) => toMoneyRequest(row, now)),
        query.limit,
      );
    },

    'POST /requests': async (call) =>
      ask({ ...call, payer: await deferRefusal(recipients.find(call.user, call.body.to)) }),

    'POST /requests/{id}/pay': async (call) => {
      const command = await answering(call, 'toUserId');
      const { seen } = command;
      const worthUsdMinor =
        seen && (await deferRefusal(transfers.worthInUsd(seen.amountMinor, seen.currency)));
      return pay({ ...command, worthUsdMinor });
    },

    'POST /requests/{id}/decline': async (call) =>
      end({ ...(await answering(call, 'toUserId')), status: 'declined' }),

    'POST /requests/{id}/cancel': async (call) =>
      end({ ...(await answering(call, 'fromUserId')), status: 'cancelled' }),
  };
}
