import { ApiError, NoReplyError } from '../api/errors';
import { NotSavedError } from '../api/paymentTracker';
import type { Wording } from './wording';

/** Any failure in the user's words. `money` is left out before sign-in, where no error carries an amount. */
export function errorText(error: unknown, { t, money }: Pick<Wording, 't'> & Partial<Wording>): string {
  if (error instanceof NotSavedError) return t('errors.notSaved');
  if (error instanceof NoReplyError) return t('errors.noReply');
  if (!(error instanceof ApiError)) return t('errors.codes.INTERNAL');

  const { reason, currency, limitMinor, remainingMinor, shortMinor } = error.details;
  const sum = (amountMinor?: number): string | undefined =>
    amountMinor === undefined || !currency ? undefined : money?.(amountMinor, currency);
  const [limit, remaining, short] = [limitMinor, remainingMinor, shortMinor].map(sum);

  if (error.code === 'INSUFFICIENT_FUNDS' && short) return t('errors.shortBy', { short });
  if (reason === 'dailyCap' && limit && remaining) return t('errors.dailyCapLeft', { limit, remaining });
  if ((reason === 'minimum' || reason === 'maximum' || reason === 'fullAmountOnly') && limit) {
    return t(`errors.limits.${reason}`, { limit });
  }
  return reason ? t(`errors.reasons.${reason}`) : t(`errors.codes.${error.code}`);
}

/** Says by how much the funds fall short, or nothing if they do not or are not known yet. */
export function shortfallText(
  { t, money }: Wording,
  neededMinor: number | undefined,
  heldMinor: number | undefined,
  currency: string,
): string | undefined {
  if (neededMinor === undefined || heldMinor === undefined || neededMinor <= heldMinor) return undefined;
  return t('errors.shortBy', { short: money(neededMinor - heldMinor, currency) });
}
