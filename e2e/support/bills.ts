import { expect } from '@playwright/test';
import type { Transaction } from '@wallet/core/contract';
import type { Backstage } from '@wallet/testkit';
import type { AppPage } from './app';

let accountsMade = 0;

/** A user with a saved payee, by default Mamá's water in Mexico with MXN 500.00 due. Each number ends in 4471. */
export async function userWithPayee(
  backstage: Backstage,
  { usdMinor = 46000, billerId = 'mx-sacmex', dueMinor = 50000 as number | null, dueInDays = 14 } = {},
) {
  const user = await backstage.newUser({ usdMinor });
  const { items } = await user.call('GET /billers');
  const biller = items.find(({ id }) => id === billerId);
  if (!biller) throw new Error(`No biller is called ${billerId}`);
  const { country, category, accountExample } = biller;
  accountsMade += 1;
  const accountNumber = `${accountsMade}4471`.padStart(accountExample.length, '0');
  const dueDate = new Date(Number(await backstage.now()) + dueInDays * 86_400_000).toISOString().slice(0, 10);
  await backstage.control('PUT /control/due', { billerId, accountNumber, amountMinor: dueMinor, dueDate });
  const payee = await user.call('POST /payees', {
    body: { country, category, billerId, accountNumber, beneficiaryName: 'Mamá' },
  });

  /** The user's newest bill, once the network has it. */
  async function submittedBill() {
    const newest = async () => (await user.transactions('bill'))[0];
    await expect.poll(async () => (await newest())?.timeline.map(({ step }) => step)).toContain('submitted');
    return (await newest()) as Transaction;
  }

  return {
    ...user,
    payee,
    /** Pays MXN 500.00 from Main, outside the app. */
    async payBill() {
      const bill = { payeeId: payee.id, accountId: user.mainAccountId, amountMinor: 50000 };
      const quote = await user.call('POST /bills/quote', { body: bill });
      await user.call('POST /bills/pay', { body: { ...bill, quoteId: quote.id, allowDuplicate: true } });
      return submittedBill();
    },
    /** Has the network complete, reject or return the newest bill. */
    async settleBill(verdict: 'complete' | 'reject' | 'return', body?: object) {
      const { externalRef } = await submittedBill();
      await backstage.control(`POST /control/payments/${externalRef}/${verdict}`, body);
    },
  };
}

export async function openPayee(app: AppPage) {
  await app.tab('Bills').click();
  await app.button(/ · For Mamá · ••4471/).click();
}

/** From Home to the confirm sheet for what is left, or for another `amount`. */
export async function reviewBill(app: AppPage, amount?: string) {
  await openPayee(app);
  if (amount) await app.field('Amount').fill(amount);
  await app.button(/^Review [A-Z]{3} /).click();
}

/** From Home to the receipt of a pending MXN 500.00. */
export async function payWaterBill(app: AppPage) {
  await reviewBill(app);
  await app.button('Pay USD 28.06').click();
  await expect(app.text('MXN 500.00 is on its way')).toBeVisible();
}
