import type { RatePoint } from '@wallet/core/contract';
import { powerOfTen } from '@wallet/core/money';
import { rateFromText, rateText, shortRateText } from '@wallet/core/rates';

const SIGNIFICANT_DIGITS = 4;
/** Of a rate's eight decimals, two always stay. */
const MOST_DIGITS_DROPPED = 6;

/** The chart's own units. It is stretched to the card. */
export const CHART = { width: 1000, height: 100, margin: 4 } as const;

/** A rate for a glance: four significant digits, rounded half up. */
export function roughRateText(text: string): string {
  const rate = rateFromText(text);
  const dropped = Math.min(MOST_DIGITS_DROPPED, Math.max(0, rate.toString().length - SIGNIFICANT_DIGITS));
  const unit = powerOfTen(dropped);
  return shortRateText(rateText(((rate + unit / 2n) / unit) * unit));
}

/** SVG points for a history, oldest on the left and spaced by time. A steady rate runs through the middle. */
export function chartPoints(newestFirst: RatePoint[], low: string, high: string): string {
  const points = [...newestFirst].reverse();
  const [start = 0, end = 0] = [points[0], points.at(-1)].map((point) => point && Date.parse(point.at));
  const top = rateFromText(high);
  const range = top - rateFromText(low);
  const drawnHeight = BigInt(CHART.height - 2 * CHART.margin);
  return points
    .map(({ at, midRate }) => {
      const x = Math.round(((Date.parse(at) - start) / (end - start || 1)) * CHART.width);
      const drop = range === 0n ? drawnHeight / 2n : ((top - rateFromText(midRate)) * drawnHeight) / range;
      return `${x},${CHART.margin + Number(drop)}`;
    })
    .join(' ');
}
