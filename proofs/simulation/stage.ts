import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { type StandIn, startStandIn } from '@wallet/sandbox/standIn';
import { createLog, DEFAULT_RULES } from '@wallet/server/basics';
import { batchedLookup, type Database, DatabaseUnavailable, migrate } from '@wallet/server/database';
import { createServer, type WalletServer } from '@wallet/server';
import type { Desk } from '@wallet/server/operator';
import { bodyOf, send, until } from '@wallet/testkit';
import { Tally } from '../support/tally';
import type { BillerAccount } from './model/bills';
import { CODES, pointed } from './model/prices';
import type { Payout } from './model/wallet';
import type { Behaviour, Weather } from './model/weather';

const STALE_BY_MS = 121_000;
const CONTROLS = { billers: 'PUT /control/bills', partner: 'PUT /control/partner' };

/** A plan's payment, or its telling of a rate. */
export interface PlanRun {
  id: string;
  planId: string;
  transactionId: string | null;
}

/** For each list of wallets and plans: whether work on them is waiting, and what the plans have done at this time. */
const BACKGROUND = `
  select given,
    exists (select from arrivals where user_id = any (given::uuid[]))
      or exists (select from payee_reviews where user_id = any (given::uuid[]))
      or exists (select from plans where id = any (given::uuid[]) and wake_at <= $2) as busy,
    (select json_agg(json_build_object('id', id, 'planId', plan_id, 'transactionId', transaction_id) order by seq)
     from plan_runs where plan_id = any (given::uuid[]) and outcome in ('paid', 'told') and created_at = $2) as runs
  from unnest($1::text[]) as given`;

const FALLEN_DUE = `
  select where exists (select from card_purchases where hold_ends_at <= $1)
    or exists (select from import_slices where due_at <= $1)
    or exists (select from due_lookups where due_at <= $1)`;

const keyOf = ({ biller, accountNumber }: BillerAccount): string => `${biller.billerId}:${accountNumber}`;

/**
 * The real server and the stand-in, on the model's clock. The database is read here only to wait for background
 * work; what the model is compared with comes through the API.
 */
export class Stage {
  readonly tally = new Tally();
  private readonly readPayout = batchedLookup(
    (ids) =>
      this.query<{ id: string; stage: string; status: string }>(
        'select id, stage, status from payouts join transactions using (id) where id = any ($1::uuid[])',
        [ids],
      ),
    ({ id }) => id,
  );
  private readonly readFailedLookUp = batchedLookup(
    (ids) =>
      this.query<{ id: string }>(
        `select id from biller_accounts where id = any ($1::text[]) and lookup = 'failed'`,
        [ids],
      ),
    ({ id }) => id,
  );
  private readonly readBackground = batchedLookup(
    (lists) =>
      this.query<{ given: string; busy: boolean; runs: PlanRun[] | null }>(BACKGROUND, [
        lists,
        new Date(this.weather.now),
      ]),
    ({ given }) => given,
  );

  private constructor(
    readonly db: Database,
    readonly weather: Weather,
    readonly server: WalletServer,
    readonly url: string,
    readonly standIn: StandIn,
    readonly newestMail: ReadonlyMap<string, string>,
  ) {}

  static async open(db: Database, weather: Weather): Promise<Stage> {
    await migrate(db);
    await db.query(`insert into currencies (code, decimals) values ('JPY', 0), ('KWD', 3)`);
    const standIn = await startStandIn({ port: 0 });
    standIn.clock.now = () => new Date(weather.now - (weather.source === 'stale' ? STALE_BY_MS : 0));
    await setRates(standIn, weather);
    const newestMail = new Map<string, string>();
    const server = await createServer({
      db,
      // The simulation makes the issuer contradict itself on purpose.
      log: createLog('error', { write: (line) => line.includes('contradicts') || console.error(line) }),
      clock: { now: () => new Date(weather.now) },
      mailer: { send: async ({ to, text }) => void (/\b\d{8}\b/.test(text) && newestMail.set(to, text)) },
      settings: {
        ...DEFAULT_RULES,
        rates: { ...DEFAULT_RULES.rates, maxMovePercent: 25, planPollSeconds: 1, totalWaitMs: 60_000 },
        host: '127.0.0.1',
        port: 0,
        secret: SANDBOX_SECRETS.serverSecret,
        providers: standIn.providers,
        operator: { name: 'Payroll Wallet', contact: 'help@wallet.example' },
        proxyHops: 1,
        maxRequestsInFlight: Infinity,
        https: false,
      },
    });
    const url = `http://127.0.0.1:${await server.listen()}`;
    standIn.notifyAt([url]);
    return new Stage(db, weather, server, url, standIn, newestMail);
  }

  get desk(): Desk {
    return {
      db: this.db,
      clock: this.server.services.context.clock,
      operator: 'simulation',
      reason: 'A test',
    };
  }

  async control<Body>(route: string, body?: object): Promise<Body> {
    return bodyOf(await send(this.standIn.url, { route, body }));
  }

  async setNetwork(network: Payout['network'], behaviour: Behaviour): Promise<void> {
    this.weather.networks[network] = behaviour;
    await this.control(CONTROLS[network], behaviour);
  }

  async applyWeather(): Promise<void> {
    await setRates(this.standIn, this.weather);
    await this.setNetwork('billers', this.weather.networks.billers);
    await this.setNetwork('partner', this.weather.networks.partner);
  }

  /** The worker's back-off runs on real time, which the simulation cannot move. */
  async skipBackOff({ id }: Payout): Promise<void> {
    await this.query('update payouts set attempts = 0, next_attempt_at = now() where id = $1', [id]);
    this.server.services.payouts.lifecycle.worker.wake();
  }

  /** Waits until the server has moved a payout on, to whatever end. */
  async movedOn({ id }: Payout, from: 'submitting' | 'pending' | 'completed'): Promise<void> {
    await until(`payout ${id} is no longer ${from}`, async () => {
      const stored = await this.readPayout(id);
      return stored?.stage !== from && stored?.status !== from;
    });
  }

  async reachedNetwork({ id, network }: Payout): Promise<void> {
    const call = { route: `GET /${network}/payouts/${id}`, token: this.standIn.providers[network].apiKey };
    await until(`the network has ${id}`, async () => (await send(this.standIn.url, call)).status === 200);
  }

  /** As the server's own jobs do, so that it also reaches an account that nobody has saved. */
  async lookUp(account: BillerAccount): Promise<void> {
    await this.server.services.bills.lookUps.forPlan({ billerAccount: keyOf(account) });
    await this.repeatFailedLookUps([account]);
  }

  /** On a starved machine a look-up can time out while the network is up. */
  async repeatFailedLookUps(accounts: BillerAccount[]): Promise<void> {
    if (this.weather.networks.billers.outcome === 'down') return;
    const failed = await Promise.all(accounts.map((account) => this.readFailedLookUp(keyOf(account))));
    for (const account of accounts.filter((_, place) => failed[place])) await this.lookUp(account);
  }

  async lookUpAsDue(account: BillerAccount): Promise<void> {
    const hasten = 'update due_lookups set due_at = $2 where biller_account = $1';
    await this.query(hasten, [keyOf(account), new Date(this.weather.now)]);
    await this.lookUp(account);
  }

  /** No job sees the weather half changed. Afterwards, what the new time has made due is done. */
  async withJobsAtRest(change: () => Promise<void>): Promise<void> {
    const { jobs } = this.server.services.context;
    await jobs.stop();
    await change();
    jobs.start();
    await until(
      'what has fallen due is done',
      async () => (await this.query(FALLEN_DUE, [new Date(this.weather.now)])).length === 0,
    );
  }

  /** Waits until the server has nothing more to do for these wallets and plans. */
  async runsOnceQuiet(ids: string[]): Promise<PlanRun[]> {
    return until(
      'the wallets are quiet',
      async () => {
        const background = await this.readBackground(`{${ids.join()}}`);
        return !background?.busy && (background?.runs ?? []);
      },
      { everyMs: 40 },
    );
  }

  /** The pool is  /** The pool is the server's too, and on a starved machine it can run dry. */
  private query<Row>(sql: string, params: unknown[]): Promise<Row[]> {
    return until('the database answers', () =>
      this.db.query<Row>(sql, params).catch((error: unknown) => {
        if (!(error instanceof DatabaseUnavailable)) throw error;
        return undefined;
      }),
    );
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.standIn.close();
  }
}

async function setRates({ url }: StandIn, { offered, source }: Weather): Promise<void> {
  const rates = CODES.slice(1).map((code) => [
    code,
    offered[code] === undefined ? null : pointed(offered[code], 6),
  ]);
  const body = { rates: Object.fromEntries(rates), down: source === 'down' };
  bodyOf(await send(url, { route: 'PUT /control/rates', body }));
}
