import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Quote, RouteName } from '@wallet/core/contract';
import { routeTarget } from '@wallet/core/routeTarget';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { Backstage } from '../../../e2e/support/backstage';
import { type Sandbox, startSandbox } from '../../../sandbox/src/sandbox';
import { emptyDatabaseUrl } from './engines';
import { ledgerFaults } from './ledgerFaults';

type User = Awaited<ReturnType<Backstage['newUser']>>;

interface Answer {
  status: number;
  text: string;
  /** The refusal's code, or `OK`. */
  outcome: string;
}

/** The real server and the stand-in, for the tests of one `describe`. The ledger is audited after each. */
export class Scene {
  sandbox!: Sandbox;
  backstage!: Backstage;
  private stoppedAtMs: number | undefined;

  constructor(engine: string) {
    let dataDir: string;
    beforeAll(async () => {
      dataDir = mkdtempSync(path.join(tmpdir(), 'wallet-scene-'));
      this.sandbox = await startSandbox({
        port: 0,
        standInPort: 0,
        dataDir,
        databaseUrl: await emptyDatabaseUrl(engine),
        serverClock: () => ({ now: () => new Date(this.stoppedAtMs ?? Date.now()) }),
      });
      this.backstage = new Backstage(this.sandbox.url, this.sandbox.standInUrl);
    });
    afterEach(async () => {
      this.stoppedAtMs = undefined;
      await this.backstage.resetControls();
      expect(await ledgerFaults(this.sandbox.db)).toEqual([]);
    });
    afterAll(async () => {
      await this.sandbox?.close();
      rmSync(dataDir, { recursive: true, force: true });
    });
  }

  /** Holds the server's clock, and not the stand-in's, until the test ends. */
  stopClockAt(epochMs: number): void {
    this.stoppedAtMs = epochMs;
  }

  /** Gives the answer as it came, refusals too. */
  async send(
    user: User | undefined,
    route: RouteName,
    body: object,
    key: string = randomUUID(),
    params?: Record<string, string>,
  ): Promise<Answer> {
    const { method, url } = routeTarget(route, { params });
    const response = await fetch(this.sandbox.url + url, {
      method,
      headers: {
        'content-type': 'application/json',
        'idempotency-key': key,
        ...(user && { authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, text, outcome: response.ok ? 'OK' : JSON.parse(text).code };
  }

  quote(user: User, amountMinor: number, toCurrency = 'MXN'): Promise<Quote> {
    return user.call('POST /fx/quote', {
      body: { fromAccountId: user.mainAccountId, toCurrency, amountMinor },
    });
  }

  confirm(user: User, quote: Quote, key?: string): Promise<Answer> {
    return this.send(user, 'POST /fx/confirm', { quoteId: quote.id }, key);
  }
}
