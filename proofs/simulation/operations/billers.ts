import { until } from '@wallet/testkit';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { type Biller, BillerAccount } from '../model/bills';
import { addDays } from '../model/calendar';

export const BILLERS = [
  { billerId: 'us-comed', country: 'US', category: 'electric', currency: 'USD', digits: 10, deliveryDays: 1 },
  {
    billerId: 'us-chicago-water',
    country: 'US',
    category: 'water',
    currency: 'USD',
    digits: 12,
    deliveryDays: 1,
  },
  { billerId: 'mx-sacmex', country: 'MX', category: 'water', currency: 'MXN', digits: 16, deliveryDays: 1 },
  { billerId: 'mx-ecogas', country: 'MX', category: 'gas', currency: 'MXN', digits: 7, deliveryDays: 1 },
  { billerId: 'ca-rogers', country: 'CA', category: 'cable', currency: 'CAD', digits: 12, deliveryDays: 2 },
  {
    billerId: 'gb-british-gas',
    country: 'GB',
    category: 'gas',
    currency: 'GBP',
    digits: 12,
    deliveryDays: 2,
  },
  {
    billerId: 'es-endesa',
    country: 'ES',
    category: 'electric',
    currency: 'EUR',
    digits: 12,
    deliveryDays: 2,
  },
] as const;

/** The next bill, or the same one with another date or amount. */
async function charge({ random, stage, weather, caller }: Group, account: BillerAccount): Promise<void> {
  const soon = addDays(weather.day, random.between(-1, 12));
  const last = account.bill?.dueDate ?? account.charge?.dueDate;
  const dueDate = last && addDays(last, 20) > soon ? addDays(last, random.oneOf([-3, 0, 5, 19, 20])) : soon;
  const amountMinor = random.weighted([
    [8, random.between(20_00, 400_00)],
    [1, 12_34],
    [1, random.between(1, 150)],
  ]);
  const charged = { amountMinor, dueDate, lagging: random.percent(30) };
  account.charge = { ...charged, paidMinor: 0 };
  const { biller, accountNumber } = account;
  caller.note('biller charges', [biller.billerId, accountNumber, charged]);
  await stage.control('PUT /control/due', { billerId: biller.billerId, accountNumber, ...charged });
}

/** A group has few accounts, so that relatives often pay the same one. The stand-in knows none that ends in 99. */
export async function anyBillerAccount(group: Group, biller: Biller): Promise<BillerAccount> {
  const { random, index, billerAccounts } = group;
  const ending = random.oneOf(['01', '01', '02', '02', '99']);
  const accountNumber = `${index}${ending}`.padStart(biller.digits, '0');
  const known = billerAccounts.find(
    (other) => other.biller === biller && other.accountNumber === accountNumber,
  );
  if (known) return known;
  const account = new BillerAccount(biller, accountNumber);
  billerAccounts.push(account);
  if (ending !== '99') await charge(group, account);
  return account;
}

/** The server looks accounts up at times of its own. Asking after each change leaves those nothing new to find. */
export async function lookUp({ stage, weather }: Group, account: BillerAccount): Promise<void> {
  if (weather.networks.billers.outcome === 'down') return;
  await stage.lookUp(account);
  account.lookUp(weather.now);
}

export async function chargeAgain(group: Group): Promise<void> {
  const account = group.random.oneOf(group.anyWallet().payees)?.billerAccount;
  if (!account?.charge || group.weather.networks.billers.outcome === 'down') return;
  await charge(group, account);
  await lookUp(group, account);
}

export async function openPayee(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const payee = random.oneOf(wallet.payees);
  if (!payee) return;
  const input = { params: { id: payee.id } };
  let standing = await caller.ask(wallet, 'GET /payees/{id}/due', input, { NOT_FOUND: payee.removed });
  if (!standing) return;
  const account = payee.billerAccount;
  if (weather.networks.billers.outcome === 'down') return assertHas(standing, { lookup: 'failed' });
  // On a starved machine a look-up can time out while the network is up.
  if (standing.lookup === 'failed')
    standing = await until('a look-up works', async () => {
      const again = await caller.read(wallet, 'GET /payees/{id}/due', input);
      return again.lookup !== 'failed' && again;
    });
  if (!account.charge) return assertHas(standing, { lookup: 'unknown', leftMinor: null });
  assertHas(standing, {
    lookup: 'known',
    leftMinor: account.leftFor(wallet, weather.now),
    payBy: account.payBy(),
  });
}
