import type { StoredReply } from '@wallet/core/contract';
import { indexBy } from '../../db/table';
import { ANY_REQUEST, storedReplies, Reply, repliesByKey } from '../../ledger/replies';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';

function toStoredReply({ status, body }: { status: number; body: string }): StoredReply {
  return { status, body: JSON.parse(body) as unknown };
}

/** Lets a client that got no answer learn what became of a write, or make sure that nothing will. */
export function replyRoutes({ db, money }: Context): HandlersUnder<'/operations'> {
  return {
    'GET /operations/{key}': async ({ actorId, params }) =>
      toStoredReply(found((await repliesByKey(db, [{ actorId, key: params.key }]))[0])),

    // The write takes the same wallet's lock, so either it is already stored or it will find this refusal.
    'POST /operations/{key}/discard': money.define({
      async load(tx, calls: Call<'POST /operations/{key}/discard'>[]) {
        const keys = calls.map(({ actorId, params }) => ({ actorId, key: params.key }));
        return indexBy(await repliesByKey(tx, keys), ({ actorId }) => actorId);
      },
      decide({ actorId, params: { key }, idempotency }, books, stored) {
        if (key === idempotency.key)
          throw Refusal.ofField('Idempotency-Key', 'Must not be the discarded key');
        const answered = stored.get(actorId);
        if (answered) return toStoredReply(answered);
        const { status, body } = Reply.of(new Refusal('DISCARDED'));
        const closed = { actorId, key, fingerprint: ANY_REQUEST, status, body, createdAt: books.now };
        books.write(storedReplies.insert, closed);
        return toStoredReply(closed);
      },
    }),
  };
}
