import { toTransaction } from '../../ledger/transactions';
import { deferRefusal, Refusal, unlessRefused } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { partyOf, type Recipients } from './recipients';
import { requireMinimum } from './sendingLimits';
import type { Transfer, Transfers } from './transfers';

type Sending = Pick<Call<'POST /transfers'>, 'actorId' | 'idempotency'> & { transfer: Transfer | Refusal };

export function transferRoutes(
  { money, currencies }: Context,
  recipients: Recipients,
  transfers: Transfers,
): HandlersUnder<'/users' | '/transfers'> {
  async function prepare({ user, body, idempotency }: Call<'POST /transfers'>): Promise<Transfer> {
    const to = await recipients.find(user, body.to);
    requireMinimum(body.amountMinor, currencies.get(body.currency));
    const amountMinor = BigInt(body.amountMinor);
    return {
      from: partyOf(user),
      to,
      amountMinor,
      currency: body.currency,
      worthUsdMinor: await transfers.worthInUsd(amountMinor, body.currency),
      note: body.note || null,
      idempotencyKey: idempotency.key,
    };
  }

  const send = money.define({
    wallets: ({ actorId, transfer }: Sending) =>
      transfer instanceof Refusal ? [actorId] : [actorId, transfer.to.id],
    decide: ({ transfer }, books) => toTransaction(transfers.post(books, unlessRefused(transfer))),
  });

  return {
    'POST /users/lookup': async ({ user, body }) => ({
      maskedName: (await recipients.find(user, body.to)).maskedName,
    }),

    'GET /transfers/recipients': async ({ actorId }) => ({ items: await recipients.paidBy(actorId) }),

    'POST /transfers': async (call) =>
      send({
        actorId: call.actorId,
        idempotency: call.idempotency,
        transfer: await deferRefusal(prepare(call)),
      }),
  };
}
