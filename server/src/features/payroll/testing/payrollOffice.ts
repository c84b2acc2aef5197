import { join } from 'node:path';
import { newStorage, type Storage } from '@wallet/testkit';
import { later } from '../../../clock';
import type { Database } from '../../../db/database';
import { newId } from '../../../db/ids';
import { Jobs } from '../../../jobs';
import { MoneyPath } from '../../../ledger/moneyPath';
import { createLog } from '../../../log';
import { createPayroll, type Payroll } from '../feature';
import { sampleFile } from './sampleFiles';
import type { Actor } from '../tables';

const log = createLog('silent');

/** The payroll services on an empty database, with the rows that the operator and enrollment would write. */
export class PayrollOffice {
  readonly payroll: Payroll;
  private aheadMs = 0;

  private constructor(
    readonly db: Database,
    private readonly storage: Storage,
  ) {
    this.payroll = this.anotherServer();
  }

  static async open(): Promise<PayrollOffice> {
    const storage = await newStorage('migrated');
    return new PayrollOffice(await storage.open(), storage);
  }

  anotherServer(db = this.db, jobs = new Jobs(log)): Payroll {
    const clock = { now: () => later(new Date(), this.aheadMs) };
    return createPayroll({
      db,
      clock,
      money: new MoneyPath(db, clock, () => undefined),
      jobs,
    });
  }

  /** Starts a server's jobs, and waits for one run of each. */
  async runJobs(): Promise<void> {
    const jobs = new Jobs(log);
    this.anotherServer(this.db, jobs);
    jobs.start();
    await jobs.stop();
  }

  wait(milliseconds: number): void {
    this.aheadMs += milliseconds;
  }

  /** An employer with the five sample people, each with a wallet unless listed. */
  async newEmployer({ fundingMinor = 100_000_000, withoutWallet = [] as string[] } = {}): Promise<Actor> {
    const actor = { id: newId(), employerId: newId(), email: 'payroll@demo.example' };
    await this.db.query(`insert into employers (id, name, code) values ($1, 'Demo Foods', $2)`, [
      actor.employerId,
      actor.id.toUpperCase(),
    ]);
    await this.db.query(
      `insert into postings (entry_id, line, house, employer_id, currency, amount_minor, created_at)
       values ($1, 0, 'employer_funding', $1, 'USD', $2::bigint, now()), ($1, 1, 'bank', null, 'USD', -$2::bigint, now())`,
      [actor.employerId, fundingMinor],
    );
    const { summary, rows } = await this.payroll.reviews.review(actor, {
      kind: 'roster',
      fileName: 'roster.csv',
      bytes: sampleFile('roster-clean.csv'),
    });
    (await this.payroll.commit({ actor, importId: summary.id })).unwrap();
    for (const { employeeId } of rows)
      if (employeeId && !withoutWallet.includes(employeeId)) await this.enroll(actor, employeeId);
    return actor;
  }

  async enroll({ employerId }: Actor, employeeId: string): Promise<void> {
    await this.db.query(
      `with wallet as (insert into users (id, email, created_at) values ($1, $4, now()))
       update roster_entries set claimed_by = $1 where employer_id = $2 and employee_id = $3`,
      [newId(), employerId, employeeId, `w${newId()}@example.com`],
    );
  }

  /** Each enrolled employee's balance, by employee ID. */
  async balances({ employerId }: Actor): Promise<Record<string, number>> {
    const rows = await this.db.query<{ id: string; minor: bigint }>(
      'select employee_id as id, balance_minor as minor from roster_entries join accounts on user_id = claimed_by where employer_id = $1',
      [employerId],
    );
    return Object.fromEntries(rows.map(({ id, minor }) => [id, Number(minor)]));
  }

  async close(): Promise<void> {
    await this.db.close();
    await this.storage.remove();
  }
}
