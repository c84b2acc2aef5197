import type { Biller } from '@wallet/core/contract';
import type { Queryable } from '../../db/database';
import { ownedBy, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { listedBillers } from './catalog';
import type { BillHooks } from './hooks';
import type { LookUps } from './lookUps';
import { loadPayeeBook, positionsOf } from './payeeBook';
import { addPayee, billerAccountAt, changePayee, loadPayeeState, removePayee } from './payeeChanges';
import { payeesById } from './payees';
import { toPayee, toStanding } from './standing';

type WithAccount = { actorId: string; billerAccount?: string | undefined };
type Adding = Call<'POST /payees'> & WithAccount & { biller: Biller | undefined };

export function payeeRoutes(
  context: Context,
  lookUps: LookUps,
  hooks: BillHooks,
): HandlersUnder<'/payees' | '/billers'> {
  const { db, clock, money } = context;
  const load = (tx: Queryable, calls: WithAccount[]): ReturnType<typeof loadPayeeState> =>
    loadPayeeState(tx, calls, hooks, clock.now());

  const add = money.define({
    load: (tx, calls: Adding[]) => load(tx, calls),
    decide({ actorId, body, biller }, books, state) {
      if (!biller) throw Refusal.ofField('billerId', 'Is not a biller of that country and category');
      return addPayee(books, { ...body, userId: actorId, biller }, state);
    },
  });

  const change = money.define({
    load: (tx, calls: (Call<'PATCH /payees/{id}'> & WithAccount)[]) => load(tx, calls),
    decide: ({ actorId, params, body }, books, state) =>
      changePayee(books, { ...body, ...params, userId: actorId }, state),
  });

  /** Looks the account up before it is saved, so that the reply has its standing. */
  async function lookedUp(
    userId: string,
    biller: Biller | undefined,
    typed: string,
  ): Promise<string | undefined> {
    const billerAccount = biller && billerAccountAt(biller, typed);
    if (billerAccount) await lookUps.forUser(userId, { billerAccount });
    return billerAccount;
  }

  return {
    'GET /billers': async ({ query }) => ({
      items: (await listedBillers(context)).filter(
        ({ country, category }) =>
          (query.country ?? country) === country && (query.category ?? category) === category,
      ),
    }),

    'GET /payees': async ({ actorId }) => {
      const now = clock.now();
      const [positions, planned] = await Promise.all([
        positionsOf(db, actorId, now),
        hooks.planned(db, [actorId]),
      ]);
      return { items: positions.map((position) => toPayee(position, planned, now)) };
    },

    'POST /payees': async (call) => {
      const { actorId, body } = call;
      const biller = (await listedBillers(context)).find(
        ({ id, country, category }) =>
          id === body.billerId && country === body.country && category === body.category,
      );
      return add({ ...call, biller, billerAccount: await lookedUp(actorId, biller, body.accountNumber) });
    },

    'PATCH /payees/{id}': async (call) => {
      const { actorId, params, body } = call;
      const [payee] = await payeesById(db, [params.id]);
      if (payee?.userId !== actorId) return change(call);
      const typed = body.accountNumber ?? payee.accountNumber;
      return change({ ...call, billerAccount: await lookedUp(actorId, payee.biller, typed) });
    },

    'DELETE /payees/{id}': money.define({
      load: (tx, calls: Call<'DELETE /payees/{id}'>[]) => load(tx, calls),
      decide({ actorId, params }, books, state) {
        removePayee(books, actorId, params.id, state);
        return {};
      },
    }),

    'GET /payees/{id}/due': async ({ actorId, params: { id: payeeId } }) => {
      const [saved] = await payeesById(db, [payeeId]);
      const asked = await lookUps.forUser(actorId, ownedBy(actorId, saved));
      const now = clock.now();
      const [payeeBook, planned] = await Promise.all([
        loadPayeeBook(db, [{ payeeId }], now),
        hooks.planned(db, [actorId]),
      ]);
      const position = payeeBook.position(actorId, payeeId, now);
      return toStanding(
        asked ? position : { ...position, payee: { ...position.payee, lookup: 'failed' } },
        planned,
        now,
      );
    },
  };
}
