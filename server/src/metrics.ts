import { type Aggregator, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Clock } from './clock';
import type { Database } from './db/database';
import { sharedProbe } from './db/deadline';

/** The same on every server, since they are read from the database. */
const BACKLOG = {
  payouts_pending: ['Payouts that no network has settled', `count(*) from payouts where stage <> 'ended'`],
  payouts_oldest_pending_seconds: [
    'Age of the oldest pending payout',
    `extract(epoch from now() - min(created_at)) from payouts where stage <> 'ended'`,
  ],
  payouts_contradicted: [
    'Payouts whose network has contradicted their outcome',
    'count(distinct payout_id) from payout_conflicts where not resolved',
  ],
  card_conflicts: [
    'Events of the card issuer that could not be booked in full',
    'count(*) from card_conflicts where not resolved',
  ],
  rates_down: [
    'Currencies whose rate was missing or refused in the latest fetch',
    `count(*) from currencies, (select per_base from rate_fetches order by seq desc limit 1) as latest
     where code <> 'USD' and per_base ->> code is null`,
  ],
  plans_oldest_due_seconds: [
    'How long the plan that has been due longest has waited to be run',
    `greatest(0, extract(epoch from now() - least(
       (select min(wake_at) from plans where payee_id is null), (select min(wake_at) from plans where payee_id is not null))))`,
  ],
  card_orders_waiting: [
    'Cards that the issuer has yet to close or replace',
    'count(*) from card_orders where not done',
  ],
  mail_given_up: ['Mails refused for good, or not taken in three days', 'sum(mails) from mail_given_up'],
  mail_waiting: [
    'Mails not sent yet',
    `count(*) + (select count(*) from messages where mail in ('urgent', 'waiting')) from outgoing_mail`,
  ],
} as const;

export class Metrics {
  readonly registry = new Registry();

  readonly requestSeconds = new Histogram({
    name: 'wallet_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its reply',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [this.registry],
  });

  readonly jobFailures = new Counter({
    name: 'wallet_job_failures_total',
    help: 'Background work that failed',
    labelNames: ['job'],
    registers: [this.registry],
  });

  /** Fails, and soon, unless the database takes writes. */
  readonly checkWrites: () => Promise<void>;

  constructor(db: Database, clock: Clock) {
    this.checkWrites = sharedProbe(() => db.checkWrites());
    // A scrape must still work without the database, which is when it matters most.
    const reader = (select: string, otherwise: number): (() => Promise<number>) => {
      const ask = sharedProbe(() =>
        db.query<{ value: number }>(`select coalesce((select ${select}), 0)::float8 as value`),
      );
      return () =>
        ask().then(
          ([row]) => row?.value ?? otherwise,
          () => otherwise,
        );
    };
    const gauge: Metrics['gauge'] = (name, help, read) => this.gauge(name, help, read, 'min');
    gauge('database_up', 'Whether the database answers', reader('1', 0));
    gauge('database_writable', 'Whether the database takes writes', () =>
      this.checkWrites().then(
        () => 1,
        () => 0,
      ),
    );
    gauge('clock_in_step', "Whether this machine's clock agrees with the database's", () =>
      Number(!clock.fault?.()),
    );
    for (const [name, [help, select]] of Object.entries(BACKLOG)) gauge(name, help, reader(select, NaN));
  }

  /** `read` is called at each scrape. `aggregator` makes one value of those of a server's processes. */
  gauge(
    name: string,
    help: string,
    read: () => number | Promise<number>,
    aggregator: Aggregator = 'sum',
  ): void {
    new Gauge({
      name: `wallet_${name}`,
      help,
      aggregator,
      registers: [this.registry],
      async collect() {
        this.set(await read());
      },
    });
  }
}
