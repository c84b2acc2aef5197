import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Tappable } from '../../components/Tappable';
import { useRead } from '../../hooks/useRead';
import { colors, space } from '../../theme';
import { CHART, chartPoints, roughRateText } from './chartShape';

const SPANS_IN_DAYS = [1, 7, 30] as const;
type Span = (typeof SPANS_IN_DAYS)[number];

const PLOT_HEIGHT = 56;

export function RateChart({ from, to }: { from: string; to: string }): ReactNode {
  const { t } = useTranslation();
  const [days, setDays] = useState<Span>(30);
  const { data, isError } = useRead('GET /fx/history', { query: { from, to, days } });
  const { items = [], low, high } = data ?? {};
  const [last, first] = [items[0], items.at(-1)];
  const points = low && high && items.length > 1 ? chartPoints(items, low, high) : undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <AppText variant="meta" tone="muted" style={styles.range}>
          {low && high
            ? t('convert.chart.range', { low: roughRateText(low), high: roughRateText(high) })
            : t('convert.chart.title')}
        </AppText>
        <View role="radiogroup" aria-label={t('convert.chart.span')} style={styles.spans}>
          {SPANS_IN_DAYS.map((span) => (
            <Tappable
              key={span}
              role="radio"
              label={t(`convert.chart.long.${span}`)}
              aria-checked={span === days}
              onPress={() => setDays(span)}
            >
              <AppText
                variant={span === days ? 'label' : 'meta'}
                tone={span === days ? 'link' : 'muted'}
                align="center"
              >
                {t(`convert.chart.short.${span}`)}
              </AppText>
            </Tappable>
          ))}
        </View>
      </View>
      {points && first && last ? (
        <View
          accessible
          role="img"
          aria-label={t('convert.chart.description', {
            from,
            to,
            first: roughRateText(first.midRate),
            last: roughRateText(last.midRate),
          })}
        >
          <Svg
            width="100%"
            height={PLOT_HEIGHT}
            viewBox={`0 0 ${CHART.width} ${CHART.height}`}
            preserveAspectRatio="none"
          >
            <Polygon
              points={`0,${CHART.height} ${points} ${CHART.width},${CHART.height}`}
              fill={colors.action}
              fillOpacity={0.16}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors.link}
              strokeWidth={2}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
        </View>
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
  card: { gap: 0, paddingTop: 0, paddingBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
  spans: { flexDirection: 'row', marginRight: -space.md },
  blank: { minHeight: PLOT_HEIGHT, justifyContent: 'center' },
});
