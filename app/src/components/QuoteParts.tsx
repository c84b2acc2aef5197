import type { Quote } from '@wallet/core/contract';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../api/errors';
import { announce } from '../device/announce';
import { useWording } from '../hooks/resources';
import type { LiveQuote } from '../hooks/useLiveQuote';
import { rateLine, type Wording } from '../text/wording';
import { space, type Tone } from '../theme';
import { AppText } from './AppText';
import { TextLink } from './Button';
import { ErrorNotice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Skeleton } from './Skeleton';

const RUNNING_OUT_SECONDS = 5;

function change(previous: Quote, quote: Quote, { t, money }: Wording): { text: string; tone: Tone } {
  const saved = previous.debitMinor - quote.debitMinor;
  const gained = quote.creditMinor - previous.creditMinor;
  const difference = saved || gained;
  if (difference === 0) return { text: t('quote.change.same'), tone: 'muted' };
  const amount = money(Math.abs(difference), saved ? quote.from : quote.to);
  const key = saved ? (saved > 0 ? 'payLess' : 'payMore') : gained > 0 ? 'getMore' : 'getLess';
  return { text: t(`quote.change.${key}`, { amount }), tone: difference > 0 ? 'positive' : 'warning' };
}

interface QuoteCountdownProps {
  live: LiveQuote;
  /** Shown to the left of the seconds, such as the rate. */
  children?: ReactNode;
  /** A payment on this quote is open, so it cannot be refreshed. */
  locked?: boolean;
}

/** The seconds left and their bar; then the expiry and its Refresh; then how the new quote compares. */
function QuoteCountdown({ live, locked, children }: QuoteCountdownProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { status, quote, previous, secondsLeft } = live;
  const expired = status === 'expired' && !locked;
  const tone = secondsLeft > RUNNING_OUT_SECONDS ? 'link' : 'warning';
  const news = expired
    ? { text: t('quote.expired'), tone: 'warning' as const }
    : previous && quote && change(previous, quote, wording);
  const spoken = news?.text;
  useEffect(() => (spoken ? announce(spoken) : undefined), [spoken]);

  return (
    <View>
      <View style={styles.top}>
        <View style={styles.lead}>{children}</View>
        {status === 'live' && (
          <AppText variant="label" tone={tone} tabular>
            {t('quote.heldFor', { seconds: secondsLeft })}
          </AppText>
        )}
        {expired && <TextLink inline label={t('common.refresh')} onPress={live.refresh} />}
      </View>
      <ProgressBar share={live.shareLeft} tone={tone} />
      {/* The seconds are outside the live region, so that only the expiry and the change are spoken. */}
      <View role="status" aria-live="polite">
        {news && (
          <AppText variant="label" tone={news.tone} style={styles.news}>
            {news.text}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Why there is no quote, with a retry if one can help; nothing while there is one or it is on its way. */
function QuoteProblem({ live }: { live: LiveQuote }): ReactNode {
  const { t } = useTranslation();
  if (live.status === 'offline') return <AppText tone="muted">{t('quote.offline')}</AppText>;
  const needsOtherAmount = hasCode(live.error, 'LIMIT', 'VALIDATION');
  return <ErrorNotice error={live.error} onRetry={needsOtherAmount ? undefined : live.refresh} />;
}

/** The rate and its countdown, or why there is none. Put it in the footer, so that it stays beside the button. */
export function QuoteBar({ live, locked }: { live: LiveQuote; locked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, quote } = live;
  if (!quote && status !== 'loading') return <QuoteProblem live={live} />;
  return (
    <QuoteCountdown live={live} locked={locked}>
      {quote ? (
        <AppText variant="strong" tone={status === 'expired' ? 'muted' : 'text'}>
          {quote.from === quote.to ? t('quote.noExchange') : rateLine(quote.from, quote.to, quote.clientRate)}
        </AppText>
      ) : (
        <Skeleton width={140} />
      )}
    </QuoteCountdown>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginBottom: 6 },
  lead: { flexGrow: 1, flexShrink: 1, minHeight: 20, justifyContent: 'center' },
  news: { marginTop: space.sm },
});
