import type { RatePoint } from '@wallet/core/contract';
import { clientRateOf, isWithinPercent, rateFromText } from '@wallet/core/rates';

/** In points: the room above and below the line, and the least between two labels. */
const MARGIN = 12;
export const LABEL_HEIGHT = 16;
/** A level further from the present rate is left out, or it would flatten the line. */
const FURTHEST_LEVEL_PERCENT = 5;
const FINENESS = 1000n;

export interface Reading {
  at: string;
  rate: bigint;
}

export interface Plot {
  /** Oldest first. */
  points: (Reading & { x: number; y: number })[];
  /** The height of each level that is drawn. */
  levels: { target?: number; average?: number };
}

/** The user's own rates, oldest first. They end at the live rate, if there is one. */
export function readingsOf(newestFirst: RatePoint[], live?: { at: string; clientRate: string }): Reading[] {
  const recorded = newestFirst
    .filter(({ at }) => !live || at < live.at)
    .map(({ at, midRate }) => ({ at, rate: clientRateOf(rateFromText(midRate)) }))
    .reverse();
  return live ? [...recorded, { at: live.at, rate: rateFromText(live.clientRate) }] : recorded;
}

export function rangeOf(rates: bigint[]): { low: bigint; high: bigint } {
  return {
    low: rates.reduce((low, rate) => (rate < low ? rate : low), rates[0] ?? 0n),
    high: rates.reduce((high, rate) => (rate > high ? rate : high), 0n),
  };
}

/** Spaces readings by time, with the highest rate on top. A steady rate runs through the middle. */
export function plotOf(
  readings: Reading[],
  levels: { target?: bigint; average?: bigint },
  { width, height }: { width: number; height: number },
): Plot {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return { points: [], levels: {} };
  const [target, average] = [levels.target, levels.average].map((level) =>
    level && isWithinPercent(level, last.rate, FURTHEST_LEVEL_PERCENT) ? level : undefined,
  );
  const { low, high } = rangeOf([
    ...readings.map(({ rate }) => rate),
    target ?? last.rate,
    average ?? last.rate,
  ]);
  const yOf = (rate: bigint): number => {
    const drop = high === low ? 0.5 : Number(((high - rate) * FINENESS) / (high - low)) / Number(FINENESS);
    return MARGIN + drop * (height - 2 * MARGIN);
  };
  const [startMs, endMs] = [Date.parse(first.at), Date.parse(last.at)];
  return {
    points: readings.map((reading) => ({
      ...reading,
      x: ((Date.parse(reading.at) - startMs) / (endMs - startMs || 1)) * width,
      y: yOf(reading.rate),
    })),
    levels: { target: target ? yOf(target) : undefined, average: average ? yOf(average) : undefined },
  };
}

export function nearestIndex(points: { x: number }[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Moves labels apart where they would overlap, and keeps them within the height. */
export function spreadOut<Label extends { y: number }>(labels: Label[], height: number): Label[] {
  let nextFree = 0;
  return [...labels]
    .sort((a, b) => a.y - b.y)
    .map((label, index) => {
      const lowest = height - (labels.length - index - 0.5) * LABEL_HEIGHT;
      const y = Math.min(Math.max(label.y, nextFree), lowest);
      nextFree = y + LABEL_HEIGHT;
      return { ...label, y };
    });
}
