import { ApiError, NoReplyError } from '../api/errors';
import { NotSavedError } from '../api/paymentTracker';
import type { Wording } from './wording';

function waitText(t: Wording['t'], seconds: number): string {
  if (seconds < 60) return t('errors.wait.seconds', { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? t('errors.wait.minutes', { count: minutes })
    : t('errors.wait.hours', { count: Math.ceil(minutes / 60) });
}

/** Any failure in the user's words. `money` is left out before sign-in, where no error carries an amount. */
export function errorText(error: unknown, { t, money }: Pick<Wording, 't'> & Partial<Wording>): string {
  if (error instanceof NotSavedError) return t('errors.notSaved');
  if (error instanceof NoReplyError) return t('errors.noReply');
  if (!(error instanceof ApiError)) return t('errors.codes.INTERNAL');

  const { reason, currency, limitMinor, remainingMinor, shortMinor, retryAfterSeconds } = error.details;
  if (retryAfterSeconds && (error.code === 'RATE_LIMITED' || error.code === 'UNAVAILABLE'))
    return t(`errors.wait.${error.code}`, { wait: waitText(t, retryAfterSeconds) });
  const sum = (amountMinor?: number): string | undefined =>
    amountMinor === undefined || !currency ? undefined : money?.(amountMinor, currency);
  const [limit, remaining, short] = [limitMinor, remainingMinor, shortMinor].map(sum);

  if (error.code === 'INSUFFICIENT_FUNDS' && short) return t('errors.shortBy', { short });
  if (reason === 'dailyCap' && limit && remaining) return t('errors.dailyCapLeft', { limit, remaining });
  if ((reason === 'minimum' || reason === 'maximum' || reason === 'fullAmountOnly') && limit) {
    return t(`errors.limits.${reason}`, { limit });
  }
  const text = reason ? t(`errors.reasons.${reason}`) : t(`errors.codes.${error.code}`);
  return retryAfterSeconds
    ? `${text} ${t('errors.wait.after', { wait: waitText(t, retryAfterSeconds) })}`
    : text;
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
