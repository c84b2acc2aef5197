import { randomUUID } from 'node:crypto';
import type { Transaction } from '@wallet/core/contract';
import { Webhook } from 'standardwebhooks';
import { expect } from 'vitest';
import type { Backstage } from '../../../../../e2e/support/backstage';
import { billerWithId } from '../../../../../sandbox/src/standin/catalog';
import { HOOK_PATHS } from '../../../providers/protocol';
import type { Scene } from '../../../testing/scene';

export const PATIENTLY = { timeout: 30_000, interval: 100 };

export function payeeAt(billerId: string, accountNumber?: string) {
  const biller = billerWithId(billerId)!;
  const { country, category, accountExample } = biller;
  return { country, category, billerId, accountNumber: accountNumber ?? accountExample };
}

export async function takenByNetwork(backstage: Backstage, reference: string) {
  const { items } = await backstage.control('GET /control/payments');
  return (items as { reference: string; status: string }[]).filter((item) => item.reference === reference);
}

/** A user with USD 100.00 and one payee. */
export async function newPayer(backstage: Backstage, billerId = 'mx-sacmex', accountNumber?: string) {
  const user = await backstage.newUser({ usdMinor: 100_00 });
  const payee = await user.call('POST /payees', { body: payeeAt(billerId, accountNumber) });
  const order = { payeeId: payee.id, accountId: user.mainAccountId };
  const receipt = (id: string) => user.call('GET /transactions/{id}', { params: { id } });

  async function pay(amountMinor: number, changes: object = {}): Promise<Transaction> {
    const body = { ...order, amountMinor, ...changes };
    const quote =
      payee.biller.currency === 'USD' ? undefined : await user.call('POST /bills/quote', { body });
    return user.call('POST /bills/pay', { body: { ...body, quoteId: quote?.id } });
  }

  return {
    ...user,
    payee,
    order,
    pay,
    receipt,
    /** Gives the id of a bill that the network has taken and holds. */
    async payAndHold(amountMinor: number, changes?: object): Promise<string> {
      await backstage.control('PUT /control/bills', { outcome: 'hold' });
      const { id } = await pay(amountMinor, changes);
      await expect.poll(async () => stepsOf(await receipt(id)), PATIENTLY).toContain('submitted');
      return id;
    },
    /** Waits for the status, and gives the receipt. */
    async once(id: string, status: string): Promise<Transaction> {
      await expect.poll(async () => (await receipt(id)).status, PATIENTLY).toBe(status);
      return receipt(id);
    },
    cancel: (id: string) => user.call('POST /bills/{id}/cancel', { params: { id } }),
    alerts: async () => (await user.call('GET /alerts')).items.map(({ id }) => id),
  };
}

export function stepsOf({ timeline }: Transaction): string[] {
  return timeline.map(({ step }) => step);
}

/** Posts a notice as the biller network would, and gives the status of the answer. */
export async function sendNotice(
  { sandbox }: Scene,
  notice: { reference: string; status: string; reason?: string },
  signing: { signedAt?: Date; signer?: 'billers' | 'partner' | 'nobody'; hook?: 'billers' | 'partner' } = {},
): Promise<number> {
  const { signedAt = new Date(), hook = 'billers', signer = hook } = signing;
  const { providers } = sandbox.server.services.context.settings;
  const [id, body] = [randomUUID(), JSON.stringify(notice)];
  const headers = {
    'content-type': 'application/json',
    ...(signer !== 'nobody' && {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(providers[signer].signingSecret).sign(id, signedAt, body),
    }),
  };
  return (await fetch(sandbox.url + HOOK_PATHS[hook], { method: 'POST', headers, body })).status;
}

/** Skips the wait before the next attempt of each row of a job's table. */
export async function skipBackOff({ sandbox }: Scene, table: 'payouts' | 'outgoing_mail'): Promise<void> {
  await sandbox.db.query(`update ${table} set next_attempt_at = now()`);
}

/** What was mailed to the address besides sign-in codes, once the outbox is empty. */
export async function mailsTo({ sandbox, backstage }: Scene, email: string) {
  await expect
    .poll(
      () =>
        sandbox.db.query(
          `select id from outgoing_mail union all select id from messages where mail in ('urgent', 'waiting')`,
        ),
      PATIENTLY,
    )
    .toEqual([]);
  const { items } = await backstage.control(`GET /control/mail?to=${encodeURIComponent(email)}`);
  return (items as { subject: string; text: string; code?: string }[]).filter(({ code }) => !code);
}
