import type { ReceivedMail } from '@wallet/sandbox/standIn';
import type { WalletServer } from '@wallet/server';
import type { Database } from '@wallet/server/database';
import type { Desk } from '@wallet/server/operator';
import { HOOK_PATHS } from '@wallet/server/providers';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import type { Backstage } from '../backstage';
import { send, signedCall } from '../http';
import { ledgerFaults } from '../ledgerFaults';
import { TestSandbox, type TestSandboxOptions } from '../testSandbox';
import { until } from '../until';

type Network = 'billers' | 'partner';

/** A sandbox for the tests of one file or `describe`. After each, the controls are reset and the ledger is audited. */
export class Scene {
  sandbox!: TestSandbox;

  /** With `fresh`, each test gets a sandbox of its own. */
  constructor({ fresh = false, ...options }: TestSandboxOptions & { fresh?: boolean } = {}) {
    // Closing is registered first, because "after" hooks run in reverse.
    (fresh ? afterEach : afterAll)(() => this.sandbox?.close());
    (fresh ? beforeEach : beforeAll)(async () => {
      this.sandbox = await TestSandbox.start(options);
    });
    afterEach(async () => {
      this.sandbox.stoppedAtMs = undefined;
      await this.backstage.resetControls();
      expect(await ledgerFaults(this.db)).toEqual([]);
    });
  }

  get backstage(): Backstage {
    return this.sandbox.backstage;
  }

  get db(): Database {
    return this.sandbox.db;
  }

  get services(): WalletServer['services'] {
    return this.sandbox.server.services;
  }

  /** For the operator's actions. */
  get desk(): Desk {
    return { db: this.db, clock: this.services.context.clock, operator: 'test', reason: 'A test' };
  }

  /** The server's time. */
  now(): Date {
    return this.services.context.clock.now();
  }

  /** Holds the server's clock, and not the stand-in's, until the test ends. */
  stopClockAt(epochMs: number): void {
    this.sandbox.stoppedAtMs = epochMs;
  }

  /** Skips the wait before the next attempt of each row of a job's table. */
  async skipBackOff(table: string): Promise<void> {
    await this.db.query(`update ${table} set next_attempt_at = now()`);
  }

  /** What was mailed to the address besides sign-in codes, once nothing waits to be sent. */
  async mailsTo(email: string, subject = /./): Promise<ReceivedMail[]> {
    const unsent = `select id from outgoing_mail union all select id from messages where mail in ('urgent', 'waiting')`;
    await until('all mail is sent', async () => (await this.db.query(unsent)).length === 0);
    return (await this.backstage.mails(email)).filter((mail) => !mail.code && subject.test(mail.subject));
  }

  /** Posts a notice as a network would, and gives the status of the answer. */
  async sendNotice(
    notice: object,
    signing: { signedAt?: Date; signer?: Network | 'nobody'; hook?: Network } = {},
  ): Promise<number> {
    const { signedAt, hook = 'billers', signer = hook } = signing;
    const { providers } = this.services.context.settings;
    const call =
      signer === 'nobody'
        ? { route: `POST ${HOOK_PATHS[hook]}`, body: notice }
        : signedCall(HOOK_PATHS[hook], providers[signer].signingSecret, notice, signedAt);
    return (await send(this.sandbox.url, call)).status;
  }
}
