import { later, MINUTE_MS, operatorDay } from '@wallet/server/basics';
import type { Backstage } from '@wallet/testkit';
import type { AppPage } from './app';

/** Ana, with USD 500.00, and Luis, who is shown to others as "Luis M.". */
export async function anaAndLuis(backstage: Backstage, ana = {}) {
  return {
    ana: await backstage.newUser({ usdMinor: 50000, ...ana }),
    luis: await backstage.newUser({ name: 'Luis Mora' }),
  };
}

/** Daily caps start afresh at midnight in Chicago, so a test of one moves the sandbox past a midnight that is near. */
export async function stayWithinOneDay(backstage: Backstage) {
  const marginMs = 5 * MINUTE_MS;
  const now = new Date((await backstage.control('POST /control/clock', { advanceSeconds: 0 })).now);
  if (operatorDay(now) !== operatorDay(later(now, marginMs)))
    await backstage.control('POST /control/clock', { advanceSeconds: marginMs / 1000 });
}

export function askFor(asker, payer, amountMinor: number, note?: string) {
  return asker.call('POST /requests', { body: { to: payer.email, amountMinor, currency: 'USD', note } });
}

/** From the form of Send or Request to its confirm sheet. */
export async function reviewWith(app: AppPage, to: string, amount: string) {
  await app.field('Phone or e-mail').fill(to);
  await app.page.getByRole('textbox', { name: 'Amount', exact: true }).fill(amount);
  await app.button('Continue').click();
}

/** From Home to the answer about a phone number in Mexico. */
export async function findInMexico(app: AppPage, phone = '5512345678') {
  await app.tab('Move').click();
  await app.button(/^Send to Mexico/).click();
  await app.field('Recipient’s phone number').fill(phone);
  await app.button('Find recipient').click();
}

/** A sub-account named Rent, holding `balanceMinor` from the main account. */
export async function openRent(user, balanceMinor: number, goalMinor?: number) {
  const { id } = await user.call('POST /sub-accounts', {
    body: { name: 'Rent', currency: 'USD', goalMinor },
  });
  await user.call('POST /sub-accounts/{id}/move', {
    params: { id },
    body: { direction: 'in', amountMinor: balanceMinor },
  });
  return id;
}

export async function buyWithCard(backstage: Backstage, user, amountMinor: number) {
  const { issuerRef } = await user.call('GET /card');
  return backstage.control('POST /control/purchases', { issuerRef, amountMinor, merchant: 'Grocery store' });
}
