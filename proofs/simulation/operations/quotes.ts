import type { Quote } from '@wallet/core/contract';
import type { Input } from '@wallet/testkit';
import { assertHas, type Refusals } from '../caller';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import { type Code, type Price, priceOf, type Typed } from '../model/prices';
import type { Wallet } from '../model/wallet';

const QUOTE_LASTS_MS = 30_000;
const KEPT_OFFERS = 4;

export interface Offer extends Price {
  id: string;
  used: boolean;
  refusalsNow(): Refusals;
}

interface Order {
  route: 'POST /fx/quote' | 'POST /bills/quote' | 'POST /xborder/quote';
  body: Input['body'];
  from: Code;
  to: Code;
  amountMinor: number;
  typed: Typed;
  feeMinor?: number;
  /** Where nothing is exchanged. */
  fixedPrice?: Price | undefined;
  refusals: Refusals;
}

/** Gets a quote and checks its figures. `confirm` is run at once, or in a later round, or twice, or never. */
export async function quoteThen(
  { caller, weather, random, offers }: Group,
  wallet: Wallet,
  { route, body, from, to, amountMinor, typed, feeMinor = 0, fixedPrice, refusals }: Order,
  confirm: (offer: Offer) => Promise<void>,
): Promise<void> {
  const price = fixedPrice ?? priceOf(weather.feed, from, to, amountMinor, typed);
  const quote: Quote | undefined = await caller.ask(
    wallet,
    route,
    { body },
    {
      ...refusals,
      VALIDATION: from === to && !fixedPrice,
      RATES_UNAVAILABLE: !price || refusals.RATES_UNAVAILABLE,
      'LIMIT creditsNothing': price?.creditMinor === 0,
    },
  );
  if (!quote || !price) return;
  const endsAt = weather.now + QUOTE_LASTS_MS;
  assertHas(quote, { ...price, from, to, feeMinor, expiresAt: new Date(endsAt).toISOString() });

  const offer: Offer = {
    ...price,
    id: quote.id,
    used: false,
    refusalsNow: () => ({
      QUOTE_USED: offer.used,
      QUOTE_EXPIRED: weather.now >= endsAt,
      // Clean-up may have taken it.
      ...(weather.now > endsAt + DAY && { NOT_FOUND: true }),
    }),
  };
  const atOnce = random.percent(80);
  if ((!atOnce || random.percent(15)) && offers.push(() => confirm(offer)) > KEPT_OFFERS) offers.shift();
  if (atOnce) await confirm(offer);
}

export async function confirmEarlierQuote({ offers }: Group): Promise<void> {
  await offers.pop()?.();
}
