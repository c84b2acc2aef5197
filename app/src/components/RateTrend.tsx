import type { LiveRate } from '@wallet/core/contract';
import { changeText, rateFromText, USUAL_RATE_DAYS } from '@wallet/core/rates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import { AppText } from './AppText';

const LOOKS = {
  above: { mark: '▲ ', tone: 'positive' },
  below: { mark: '▼ ', tone: 'warning' },
  level: { mark: '', tone: 'muted' },
} as const;

type Compared = Pick<LiveRate, 'clientRate' | 'averageRate'>;

interface Trend {
  way: keyof typeof LOOKS;
  percent: string;
  mark: string;
  tone: Tone;
  /** "1.2% above the 30-day average" */
  sentence: string;
}

/** How a rate stands against its average. With too little history there is nothing to say. */
export function trendOf(t: TFunction, rate: Compared | undefined): Trend | undefined {
  if (!rate?.averageRate) return undefined;
  const [present, average] = [rateFromText(rate.clientRate), rateFromText(rate.averageRate)];
  const percent = changeText(present, average);
  const way = percent === changeText(average, average) ? 'level' : present > average ? 'above' : 'below';
  return {
    way,
    percent,
    ...LOOKS[way],
    sentence: t(`quote.trend.${way}`, { percent, days: USUAL_RATE_DAYS }),
  };
}

/** "▲ 1.2%", to follow a rate in a line of text. */
export function RateTrend({ rate }: { rate: Compared | undefined }): ReactNode {
  const trend = trendOf(useTranslation().t, rate);
  if (!trend || trend.way === 'level') return null;
  return (
    <AppText variant="meta" tone={trend.tone} aria-label={trend.sentence}>
      {trend.mark + trend.percent}
    </AppText>
  );
}
