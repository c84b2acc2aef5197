import { randomUUID } from 'node:crypto';
import { assertHas } from '../caller';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import { inDollarsRoundedUp, type Price, worthAtMid } from '../model/prices';
import type { Wallet } from '../model/wallet';
import { follow } from './payouts';
import { quoteThen } from './quotes';

const FEE_MINOR = 2_99;
const DAILY_CAP_MINOR = 2999_00;

const recipientOf = new WeakMap<Wallet, string>();

function leftToday({ weather }: Group, wallet: Wallet): number {
  return wallet
    .payoutsStandingSince(weather.now - 2 * DAY)
    .filter(({ network, day }) => network === 'partner' && day === weather.day)
    .reduce((left, { worthUsdMinor = 0 }) => left - worthUsdMinor, DAILY_CAP_MINOR);
}

async function lookUp({ caller, random }: Group, wallet: Wallet): Promise<void> {
  const RECIPIENT_NOT_FOUND = random.percent(10);
  const phone = `${random.oneOf(['+52 ', '+52 1 ', '044 ', ''])}55 1234 ${RECIPIENT_NOT_FOUND ? '0000' : `1${random.digits(3)}`}`;
  const refusals = { P2P_BLOCKED: wallet.gated, RECIPIENT_NOT_FOUND };
  const found = await caller.ask(wallet, 'POST /xborder/lookup', { body: { phone } }, refusals);
  if (found) recipientOf.set(wallet, found.id);
}

function withNoExchange(amountMinor: number): Price {
  const rate = '1.00000000';
  return {
    midRate: rate,
    clientRate: rate,
    debitMinor: amountMinor,
    creditMinor: amountMinor,
    spreadMinor: 0,
  };
}

export async function sendToMexico(group: Group): Promise<void> {
  const { caller, random, weather } = group;
  const wallet = group.anyWallet();
  const pesos = wallet.accounts.filter(({ id, currency }) => id && currency === 'MXN');
  const account = (random.percent(50) && random.oneOf(pesos)) || wallet.main;
  const fromPesos = account !== wallet.main;
  if (weather.networks.partner.outcome !== 'down' && (!recipientOf.has(wallet) || random.percent(10)))
    await lookUp(group, wallet);

  const { feed } = weather;
  const currency = fromPesos ? 'MXN' : random.oneOf(['USD', 'MXN']);
  const fee = worthAtMid(feed, { from: 'USD', to: account.currency, rounded: 'down' }, FEE_MINOR);
  const feeMinor = fee ?? 0;
  const room = Math.min(account.balanceMinor - feeMinor, leftToday(group, wallet) * (fromPesos ? 18 : 1));
  const amountMinor = group.amountUpTo(currency === account.currency ? room : room * 17);
  const recipientId = recipientOf.get(wallet) ?? randomUUID();
  const order = {
    route: 'POST /xborder/quote',
    body: { recipientId, amountMinor, currency, accountId: fromPesos ? account.id : undefined },
    from: account.currency,
    to: 'MXN',
    amountMinor,
    typed: currency === 'USD' ? 'debit' : 'exactly',
    feeMinor,
    fixedPrice: fromPesos ? withNoExchange(amountMinor) : undefined,
    refusals: {
      P2P_BLOCKED: wallet.gated,
      RATES_UNAVAILABLE: fee === undefined,
      NOT_FOUND: !recipientOf.has(wallet) || account.deleted,
      'LIMIT minimum': amountMinor < 100,
    },
  } as const;

  await quoteThen(group, wallet, order, async (offer) => {
    const { debitMinor, creditMinor, id: quoteId } = offer;
    const worthUsdMinor = inDollarsRoundedUp(feed, account.currency, debitMinor) ?? NaN;
    const refusals = {
      NOT_FOUND: account.deleted,
      WALLET_HELD: wallet.held,
      INSUFFICIENT_FUNDS: account.balanceMinor < debitMinor + feeMinor,
      'LIMIT dailyCap': worthUsdMinor > leftToday(group, wallet),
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
    assertHas(sent, { amountMinor: debitMinor, currency: account.currency, feeMinor });
    if (fromPesos) group.stage.tally.add('xborder: from pesos');
    const row = wallet.record('xborder', debitMinor, account.currency, { status: 'pending', feeMinor });
    const delivers = { amountMinor: creditMinor, currency: 'MXN' } as const;
    await follow(group, {
      id: sent.id,
      wallet,
      network: 'partner',
      account,
      row,
      delivers,
      worthUsdMinor,
    });
  });
}
