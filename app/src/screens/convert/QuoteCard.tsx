import type { LiveRate } from '@wallet/core/contract';
import { QUOTE_LIFETIME_MS, shortRateText, SPREAD_PERCENT } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';
import type { LiveQuote } from '../../hooks/useLiveQuote';

/** What the quote is made of. Until an amount is typed, only the mid rate is known. */
export function QuoteCard({ live, rate }: { live: LiveQuote; rate: LiveRate | undefined }): ReactNode {
  const { t, money } = useWording();
  const { quote, status } = live;
  if (status === 'offline' || live.error) return null;
  if (status === 'idle') {
    return (
      <Card>
        {rate && <Lines lines={[{ label: t('quote.midRate'), value: shortRateText(rate.midRate) }]} />}
        <AppText variant="meta" tone="muted">
          {t('convert.enterAmount', { seconds: QUOTE_LIFETIME_MS / 1000, percent: SPREAD_PERCENT })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <Lines
        lines={[
          { label: t('quote.midRate'), value: quote && shortRateText(quote.midRate) },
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
