import { QUOTE_LIFETIME_MS, shortRateText, SPREAD_PERCENT } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { QuoteCountdown } from '../../components/QuoteParts';
import { Skeleton } from '../../components/Skeleton';
import { useWording } from '../../hooks/resources';
import type { LiveQuote } from '../../hooks/useLiveQuote';
import { rateLine } from '../../text/wording';

interface QuoteCardProps {
  live: LiveQuote;
  /** No amount is typed yet, so only the rates are shown. */
  ratesOnly: boolean;
  locked: boolean;
}

export function QuoteCard({ live, ratesOnly, locked }: QuoteCardProps): ReactNode {
  const { t, money } = useWording();
  const { quote, status } = live;
  if (status === 'offline' || live.error) return null;

  const rate = quote ? (
    <AppText variant="strong" tone={status === 'expired' ? 'muted' : 'text'}>
      {rateLine(quote.from, quote.to, quote.clientRate)}
    </AppText>
  ) : (
    <Skeleton width={140} />
  );
  const midRate = { label: t('quote.midRate'), value: quote && shortRateText(quote.midRate) };

  if (ratesOnly) {
    return (
      <Card>
        {rate}
        <Lines lines={[midRate]} />
        <AppText variant="meta" tone="muted">
          {t('convert.enterAmount', { seconds: QUOTE_LIFETIME_MS / 1000, percent: SPREAD_PERCENT })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <QuoteCountdown live={live} locked={locked}>
        {rate}
      </QuoteCountdown>
      <Lines
        lines={[
          midRate,
          {
            label: t('quote.spread', { percent: SPREAD_PERCENT }),
            value: quote && money(quote.spreadMinor, quote.to),
          },
          { label: t('convert.youGet'), value: quote && money(quote.creditMinor, quote.to), strong: true },
        ]}
      />
    </Card>
  );
}
