import type { RouteReply } from '@wallet/core/contract';
import { clientRateOf, rateText, USUAL_RATE_DAYS } from '@wallet/core/rates';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import type { DatedRates } from './rateTable';
import { snapshotsSince, versionSince } from './snapshots';

const LONGEST_CHART_DAYS = 92;
const MAX_POINTS = 120;
/** With rates on fewer days than this, nothing can be called usual. */
const LEAST_DAYS_FOR_AVERAGE = 20;

type Chart = RouteReply<'GET /fx/history'>;

interface Point {
  at: Date;
  midRate: bigint;
}

/** Newest first. */
function pointsOf(recorded: DatedRates[], from: string, to: string): Point[] {
  return recorded.toReversed().flatMap(({ at, table }) => {
    const midRate = table.midRate(from, to);
    return midRate === undefined ? [] : [{ at, midRate }];
  });
}

function chartOf(points: Point[]): Chart {
  if (points.length === 0) return { items: [] };
  const low = points.reduce((best, point) => (point.midRate < best.midRate ? point : best));
  const high = points.reduce((best, point) => (point.midRate > best.midRate ? point : best));
  const stride = Math.ceil(points.length / MAX_POINTS);
  return {
    items: points
      .filter((point, index) => index % stride === 0 || point === low || point === high)
      .map(({ at, midRate }) => ({ at: at.toISOString(), midRate: rateText(midRate) })),
    low: rateText(low.midRate),
    high: rateText(high.midRate),
  };
}

function averageOf(points: Point[]): bigint | undefined {
  const days = new Set(points.map(({ at }) => Math.floor(at.getTime() / DAY_MS)));
  if (days.size < LEAST_DAYS_FOR_AVERAGE) return undefined;
  return points.reduce((sum, { midRate }) => sum + clientRateOf(midRate), 0n) / BigInt(points.length);
}

/** A month is thousands of snapshots and the same for everyone, so what is made of them is kept until they change. */
class Digests<Digest> {
  private readonly kept = new Map<string, { version: string; digest: Promise<Digest> }>();

  constructor(private readonly db: Queryable) {}

  async get(name: string, since: Date, digestOf: (recorded: DatedRates[]) => Digest): Promise<Digest> {
    const version = await versionSince(this.db, since);
    const kept = this.kept.get(name);
    if (kept?.version === version) return kept.digest;
    const digest = snapshotsSince(this.db, since).then(digestOf);
    this.kept.set(name, { version, digest });
    digest.catch(() => this.kept.delete(name));
    return digest;
  }
}

export class RateHistory {
  private readonly charts: Digests<Chart>;
  private readonly averages: Digests<Map<string, bigint | undefined>>;

  constructor(db: Queryable) {
    this.charts = new Digests(db);
    this.averages = new Digests(db);
  }

  chart({ from, to, days }: { from: string; to: string; days: number }, now: Date): Promise<Chart> {
    const spanDays = Math.min(days, LONGEST_CHART_DAYS);
    return this.charts.get(`${from} ${to} ${spanDays}`, later(now, -spanDays * DAY_MS), (recorded) =>
      chartOf(pointsOf(recorded, from, to)),
    );
  }

  /** The mean client rate of the last 30 days into each currency, where there is enough history. */
  usualRates(from: string, codes: string[], now: Date): Promise<Map<string, bigint | undefined>> {
    return this.averages.get(
      from,
      later(now, -USUAL_RATE_DAYS * DAY_MS),
      (recorded) => new Map(codes.map((to) => [to, averageOf(pointsOf(recorded, from, to))])),
    );
  }
}
