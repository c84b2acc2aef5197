import { DAILY_CAP_USD_MINOR, minimumSendMinor } from '@wallet/core/limits';
import { type Currency, moneyText, USD } from '@wallet/core/money';
import { Refusal } from '../../refusal';

export function requireMinimum(amountMinor: number, currency: Currency): void {
  const limitMinor = minimumSendMinor(currency);
  if (amountMinor >= limitMinor) return;
  throw new Refusal('LIMIT', `The least that you can send is ${moneyText(limitMinor, currency)}.`, {
    reason: 'minimum',
    limitMinor,
    currency: currency.code,
  });
}

/** Both amounts are in USD. */
export function requireWithinCap(
  cap: keyof typeof DAILY_CAP_USD_MINOR,
  usedMinor: bigint,
  sendingMinor: bigint,
): void {
  const limitMinor = DAILY_CAP_USD_MINOR[cap];
  const remainingMinor = BigInt(limitMinor) - usedMinor;
  if (sendingMinor <= remainingMinor) return;
  throw new Refusal(
    'LIMIT',
    `The daily limit is ${moneyText(limitMinor, USD)}. You can send ${moneyText(remainingMinor, USD)} more today.`,
    { reason: 'dailyCap', limitMinor, remainingMinor: Number(remainingMinor), currency: USD.code },
  );
}
