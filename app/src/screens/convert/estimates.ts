import { creditAt } from '@wallet/core/rates';
import type { Wording } from '../../text/wording';

/** What an amount would buy at a client rate, by the server's own formula. */
export function boughtAt(
  { currencyOf }: Wording,
  pair: { from: string; to: string },
  amountMinor: number | undefined,
  clientRate: bigint | undefined,
): bigint | undefined {
  const [from, to] = [currencyOf(pair.from), currencyOf(pair.to)];
  return from && to && amountMinor && clientRate
    ? creditAt(BigInt(amountMinor), { from, to }, clientRate)
    : undefined;
}
