import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import type { RateNow } from '../../hooks/useRate';
import { rateLine } from '../../text/wording';

export function RatesDown({ now }: { now: RateNow }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="negative"
      title={t('errors.codes.RATES_UNAVAILABLE')}
      actions={[{ label: t('common.tryAgain'), onPress: now.retry }]}
    />
  );
}

/** Stands where the quote will, until there is an amount. The quote's own place says why there is none offline. */
export function RateAtRest({ from, now }: { from: string; now: RateNow }): ReactNode {
  const { status, rate } = now;
  if (status === 'down') return <RatesDown now={now} />;
  if (status === 'loading') return <Skeleton width={140} height={20} />;
  return rate && <AppText variant="strong">{rateLine(from, rate.to, rate.clientRate)}</AppText>;
}
