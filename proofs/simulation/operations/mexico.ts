import { randomUUID } from 'node:crypto';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { DAY, type Wallet } from '../model/wallet';
import { follow } from './payouts';
import { quoteThen } from './quotes';

const FEE_MINOR = 2_99;
const DAILY_CAP_MINOR = 2999_00;

const recipientOf = new WeakMap<Wallet, string>();

function leftToday({ weather }: Group, wallet: Wallet): number {
  return wallet
    .payoutsStandingSince(weather.now - 2 * DAY)
    .filter(({ network, day }) => network === 'partner' && day === weather.day)
    .reduce((left, { row }) => left - row.amountMinor, DAILY_CAP_MINOR);
}

async function lookUp({ caller, random }: Group, wallet: Wallet): Promise<void> {
  const RECIPIENT_NOT_FOUND = random.percent(10);
  const phone = `${random.oneOf(['+52 ', '+52 1 ', '044 ', ''])}55 1234 ${RECIPIENT_NOT_FOUND ? '0000' : `1${random.digits(3)}`}`;
  const refusals = { P2P_BLOCKED: wallet.gated, RECIPIENT_NOT_FOUND };
  const found = await caller.ask(wallet, 'POST /xborder/lookup', { body: { phone } }, refusals);
  if (found) recipientOf.set(wallet, found.id);
}

export async function sendToMexico(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const account = wallet.main;
  if (weather.networks.partner.outcome !== 'down' && (!recipientOf.has(wallet) || random.percent(10)))
    await lookUp(group, wallet);

  const currency = random.oneOf(['USD', 'MXN']);
  const room = Math.min(account.balanceMinor - FEE_MINOR, leftToday(group, wallet));
  const amountMinor = group.amountUpTo(currency === 'USD' ? room : room * 17);
  const order = {
    route: 'POST /xborder/quote',
    body: { recipientId: recipientOf.get(wallet) ?? randomUUID(), amountMinor, currency },
    from: 'USD',
    to: 'MXN',
    amountMinor,
    typed: currency === 'USD' ? 'debit' : 'exactly',
    feeMinor: FEE_MINOR,
    refusals: {
      P2P_BLOCKED: wallet.gated,
      NOT_FOUND: !recipientOf.has(wallet),
      'LIMIT minimum': amountMinor < 100,
    },
  } as const;

  await quoteThen(group, wallet, order, async (offer) => {
    const { debitMinor, creditMinor, id: quoteId } = offer;
    const refusals = {
      INSUFFICIENT_FUNDS: account.balanceMinor < debitMinor + FEE_MINOR,
      'LIMIT dailyCap': debitMinor > leftToday(group, wallet),
      ...offer.refusalsNow(),
    };
    const sent = await caller.write(
      wallet,
      'POST /xborder/send',
      { body: { quoteId } },
      refusals,
      'QUOTE_USED',
    );
    if (!sent) return;
    offer.used = true;
    assertHas(sent, { amountMinor: debitMinor, counterAmountMinor: creditMinor, feeMinor: FEE_MINOR });
    const row = wallet.record('xborder', debitMinor, 'USD', { status: 'pending', feeMinor: FEE_MINOR });
    const delivers = { amountMinor: creditMinor, currency: 'MXN' } as const;
    await follow(group, {
      id: sent.id,
      wallet,
      network: 'partner',
      account,
      row,
      delivers,
      destination: 'Mexico',
    });
  });
}
