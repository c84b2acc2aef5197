import type { RouteReply, Transaction } from '@wallet/core/contract';
import { billerWithId } from '@wallet/sandbox/standIn';
import { found } from '@wallet/server/basics';
import type { Queryable } from '@wallet/server/database';
import type { Backstage } from './backstage';
import { until } from './until';
import type { User } from './user';

export interface Payer extends User {
  payee: RouteReply<'POST /payees'>;
  order: { payeeId: string; accountId: string };
  /** In the biller's currency, with a quote where it needs one. */
  pay(amountMinor: number, changes?: object): Promise<Transaction>;
  /** Gives the id of a bill that the network has taken and holds. */
  payAndHold(amountMinor: number, changes?: object): Promise<string>;
  /** Waits for the status, and gives the receipt. */
  once(id: string, status: Transaction['status']): Promise<Transaction>;
  cancel(id: string): Promise<Transaction>;
  /** The ids of Home's alerts. */
  alerts(): Promise<string[]>;
}

/** The body that saves a payee at one of the stand-in's billers. */
export function payeeAt(billerId: string, accountNumber?: string): object {
  const { country, category, accountExample } = found(billerWithId(billerId));
  return { country, category, billerId, accountNumber: accountNumber ?? accountExample };
}

export function stepsOf({ timeline }: Transaction): string[] {
  return timeline.map(({ step }) => step);
}

/** A user with one payee and, unless told otherwise, USD 100.00. */
export async function newPayer(
  backstage: Backstage,
  billerId = 'mx-sacmex',
  accountNumber?: string,
  usdMinor = 100_00,
): Promise<Payer> {
  const user = await backstage.newUser({ usdMinor });
  const payee = await user.call('POST /payees', { body: payeeAt(billerId, accountNumber) });
  const order = { payeeId: payee.id, accountId: user.mainAccountId };

  const pay: Payer['pay'] = async (amountMinor, changes) => {
    const body = { ...order, amountMinor, ...changes };
    const quote =
      payee.biller.currency === 'USD' ? undefined : await user.call('POST /bills/quote', { body });
    return user.call('POST /bills/pay', { body: { ...body, quoteId: quote?.id } });
  };

  return {
    ...user,
    payee,
    order,
    pay,
    async payAndHold(amountMinor, changes) {
      await backstage.control('PUT /control/bills', { outcome: 'hold' });
      const { id } = await pay(amountMinor, changes);
      await until('the bill is submitted', async () => stepsOf(await user.receipt(id)).includes('submitted'));
      return id;
    },
    once: (id, status) =>
      until(`the payment is ${status}`, async () => {
        const receipt = await user.receipt(id);
        return receipt.status === status && receipt;
      }),
    cancel: (id) => user.call('POST /bills/{id}/cancel', { params: { id } }),
    alerts: async () => (await user.call('GET /alerts')).items.map(({ id }) => id),
  };
}

export const ACCOUNT_NUMBER = '2134567890124471';

/** Pays MXN 178.20 of a water bill, for USD 10.00, and gives the transaction's id. */
export async function payWaterBill(user: User): Promise<string> {
  const payee = await user.call('POST /payees', { body: payeeAt('mx-sacmex', ACCOUNT_NUMBER) });
  const body = { payeeId: payee.id, accountId: user.mainAccountId, amountMinor: 178_20 };
  const { id: quoteId } = await user.call('POST /bills/quote', { body });
  return (await user.call('POST /bills/pay', { body: { ...body, quoteId, allowDuplicate: true } })).id;
}

/** A new server copies the catalog in the background. */
export async function untilBillersAreListed(db: Queryable): Promise<void> {
  await until(
    'the billers are listed',
    async () => (await db.query('select from billers limit 1')).length > 0,
  );
}
