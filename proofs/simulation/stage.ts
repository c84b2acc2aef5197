import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { type StandIn, startStandIn } from '@wallet/sandbox/standIn';
import { createLog, DEFAULT_RULES } from '@wallet/server/basics';
import { batchedLookup, type Database, DatabaseUnavailable, migrate } from '@wallet/server/database';
import { createServer, type WalletServer } from '@wallet/server';
import { bodyOf, send, until } from '@wallet/testkit';
import { Tally } from '../support/tally';
import { CODES, pointed } from './model/prices';
import type { Payout } from './model/wallet';
import type { Behaviour, Weather } from './model/weather';

const STALE_BY_MS = 121_000;
const CONTROLS = { billers: 'PUT /control/bills', partner: 'PUT /control/partner' };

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
        rates: { ...DEFAULT_RULES.rates, maxMovePercent: 25, totalWaitMs: 60_000 },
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

  async control<Body>(route: string, body?: object): Promise<Body> {
    return bodyOf(await send(this.standIn.url, { route, body }));
  }

  async setNetwork(network: Payout['network'], behaviour: Behaviour): Promise<void> {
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

  async holdsExpired(): Promise<void> {
    const due = 'select from card_purchases where hold_ends_at <= $1 limit 1';
    await until(
      'old holds are released',
      async () => !(await this.query(due, [new Date(this.weather.now)]))[0],
    );
  }

  /** The pool is the server's too, and on a starved machine it can run dry. */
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
