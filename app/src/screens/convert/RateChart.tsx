import { rateText, roughRateText } from '@wallet/core/rates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { dateText, dateTimeText, dayText, timeText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { colors, space, type Tone } from '../../theme';
import {
  LABEL_HEIGHT,
  nearestIndex,
  type Plot,
  plotOf,
  rangeOf,
  type Reading,
  spreadOut,
} from './chartShape';

export const CHART_HEIGHT = 132;
/** In points: the column of rates on the right, and the dot that may stand on the plot's edge. */
const LABELS_WIDTH = 56;
const DOT_RADIUS = 4;
/** A screen reader moves through the chart in about so many steps. */
const SPOKEN_STEPS = 15;

interface RateChartProps {
  /** Two or more, oldest first. */
  readings: Reading[];
  endsLive: boolean;
  target?: bigint;
  average?: bigint;
  /** The span is too short for dates to tell its points apart. */
  byHour: boolean;
}

const rough = (rate: bigint): string => roughRateText(rateText(rate));

function Drawing({
  plot,
  width,
  touched,
  live,
}: {
  plot: Plot;
  width: number;
  touched?: Plot['points'][number];
  live?: Plot['points'][number];
}): ReactNode {
  const line = plot.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const { target, average } = plot.levels;
  return (
    <Svg width={width + DOT_RADIUS} height={CHART_HEIGHT}>
      <Polygon
        points={`0,${CHART_HEIGHT} ${line} ${width},${CHART_HEIGHT}`}
        fill={colors.action}
        fillOpacity={0.16}
      />
      {average !== undefined && (
        <Line x2={width} y1={average} y2={average} stroke={colors.outline} strokeDasharray="2 4" />
      )}
      {target !== undefined && (
        <Line
          x2={width}
          y1={target}
          y2={target}
          stroke={colors.positive}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
      <Polyline points={line} fill="none" stroke={colors.link} strokeWidth={2} strokeLinejoin="round" />
      {touched && <Line x1={touched.x} x2={touched.x} y2={CHART_HEIGHT} stroke={colors.muted} />}
      {touched && <Circle cx={touched.x} cy={touched.y} r={DOT_RADIUS} fill={colors.link} />}
      {live && <Circle cx={live.x} cy={live.y} r={DOT_RADIUS} fill={colors.text} />}
    </Svg>
  );
}

/** The user's own rate over time. A touch reads out the rate of that moment. */
export function RateChart({ readings, endsLive, target, average, byHour }: RateChartProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const plot = plotOf(readings, { target, average }, { width, height: CHART_HEIGHT });
  const { points, levels } = plot;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const touched = touchedIndex === undefined ? undefined : points[touchedIndex];
  // A recorded rate must not pass for the present one.
  const live = endsLive ? last : undefined;
  const { low, high } = rangeOf(readings.map(({ rate }) => rate));
  const readout = touched
    ? dotted(dateTimeText(t, touched.at), rough(touched.rate))
    : t('convert.chart.range', { low: rough(low), high: rough(high) });
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(nearestIndex(points, nativeEvent.locationX));
  function step(direction: number): void {
    const next = (touchedIndex ?? points.length - 1) + direction * Math.ceil(points.length / SPOKEN_STEPS);
    setTouchedIndex(Math.max(0, Math.min(points.length - 1, next)));
  }

  const labelled: { tone: Tone; rate?: bigint; y?: number }[] = [
    { tone: 'positive', rate: target, y: levels.target },
    { tone: 'text', rate: live?.rate, y: live?.y },
    { tone: 'muted', rate: average, y: levels.average },
  ];
  const labels = labelled.flatMap(({ tone, rate, y }) => (rate && y !== undefined ? { tone, rate, y } : []));
  const middle = new Date((Date.parse(first.at) + Date.parse(last.at)) / 2).toISOString();
  const dates = byHour
    ? [timeText(first.at), timeText(middle), endsLive ? t('convert.chart.now') : timeText(last.at)]
    : [dateText(t, first.at), dateText(t, middle), endsLive ? t('dates.today') : dayText(t, last.at)];

  return (
    <View style={styles.chart}>
      <View style={styles.between}>
        <AppText variant="meta" tone={touched ? 'text' : 'muted'} tabular>
          {readout}
        </AppText>
        {levels.target !== undefined && (
          <AppText variant="meta" tone="positive">
            {t('convert.chart.target')}
          </AppText>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('convert.chart.description', {
          first: rough(first.rate),
          last: rough(last.rate),
          since: dates[0],
        })}
        accessibilityHint={readout}
        accessibilityActions={[
          { name: 'earlier', label: t('convert.chart.earlier') },
          { name: 'later', label: t('convert.chart.later') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'later' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - LABELS_WIDTH))}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        {/* Touches are then measured from the plot's own edge, whatever lies under the finger. */}
        <View style={styles.untouched}>
          <Drawing plot={plot} width={width} touched={touched} live={live} />
          {spreadOut(labels, CHART_HEIGHT).map(({ tone, rate, y }) => (
            <AppText
              key={tone}
              variant="meta"
              tone={tone}
              maxScale={1}
              style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}
            >
              {rough(rate)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[styles.between, styles.dates]}>
        {dates.map((date, index) => (
          <AppText key={index} variant="meta" tone="muted" maxScale={1.2}>
            {date}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  between: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  dates: { marginRight: LABELS_WIDTH },
  untouched: { pointerEvents: 'none' },
  label: { position: 'absolute', right: 0, lineHeight: LABEL_HEIGHT },
});
