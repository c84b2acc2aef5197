import { rateFromText, roughRateText, USUAL_RATE_DAYS } from '@wallet/core/rates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { trendOf } from '../../components/RateTrend';
import { Skeleton } from '../../components/Skeleton';
import type { RateNow } from '../../hooks/useRate';
import { useRead } from '../../hooks/useRead';
import { space } from '../../theme';
import { readingsOf } from './chartShape';
import { CHART_HEIGHT, RateChart } from './RateChart';

const SPANS_IN_DAYS = ['1', '7', '30'] as const;
/** The chart with its line of text above and below. */
const BLANK_HEIGHT = CHART_HEIGHT + 42;

interface RateCardProps {
  from: string;
  to: string;
  now: RateNow;
  target: bigint | undefined;
}

/** The user's rate now, how it compares, and where it has been. */
export function RateCard({ from, to, now: { status, rate }, target }: RateCardProps): ReactNode {
  const { t } = useTranslation();
  const [span, setSpan] = useState<(typeof SPANS_IN_DAYS)[number]>('30');
  const days = Number(span);
  const { data, isError } = useRead('GET /fx/history', { query: { from, to, days } });
  const readings = data ? readingsOf(data.items, rate) : [];
  const trend = trendOf(t, rate);

  return (
    <Card>
      <View>
        <View style={styles.top}>
          <View>
            <AppText variant="meta" tone="muted">
              {t('convert.chart.yourRate')}
            </AppText>
            <AppText testID="rate-now" variant="hero" tone={rate ? 'text' : 'muted'} tabular>
              {rate ? roughRateText(rate.clientRate) : status === 'loading' ? '…' : '—'}
            </AppText>
          </View>
          <View>
            <Chips
              label={t('convert.chart.span')}
              choices={SPANS_IN_DAYS.map((value) => ({ value, label: t(`convert.chart.short.${value}`) }))}
              value={span}
              onChange={setSpan}
            />
          </View>
        </View>
        {trend && <AppText tone={trend.tone}>{trend.mark + trend.sentence}</AppText>}
      </View>
      {readings.length > 1 ? (
        <RateChart
          key={span}
          readings={readings}
          endsLive={rate !== undefined}
          target={target}
          average={days === USUAL_RATE_DAYS && rate?.averageRate ? rateFromText(rate.averageRate) : undefined}
          byHour={days === 1}
        />
      ) : (
        <View style={styles.blank}>
          {data || isError ? (
            <AppText variant="meta" tone="muted" align="center">
              {t(data ? 'convert.chart.empty' : 'convert.chart.unavailable')}
            </AppText>
          ) : (
            <Skeleton height={4} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  blank: { minHeight: BLANK_HEIGHT, justifyContent: 'center' },
});
