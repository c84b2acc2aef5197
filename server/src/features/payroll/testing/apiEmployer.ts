import { randomUUID } from 'node:crypto';
import { addFundedEmployer, type Answer, type Client, type TestSandbox, type User } from '@wallet/testkit';
import { addDays } from '../../../calendar';
import { operatorDay } from '../../../clock';
import { EXPECTED, sampleFile } from '../../sheets/testing/sampleFiles';
import { versionOf } from '../entryActions';
import type { Payroll } from '../feature';
import type { OpenedEntry } from '../roster';
import type { Actor } from '../tables';

/** A reply's status beside the fields of its body. */
interface Reply {
  status: number;
  id?: string;
}

type Query = Record<string, string>;

const flat = ({ status, body }: Answer<object>): Reply => ({ ...body, status });

let people = 0;

/** An employer whose payroll system calls the HTTP API, and whose employees enroll as the app does. */
export class ApiEmployer {
  readonly wallets = new Map<string, User>();

  private constructor(
    private readonly sandbox: TestSandbox,
    readonly code: string,
    readonly actor: Actor,
    readonly administrator: Client,
  ) {}

  /** Has the five sample people on its roster, each with a wallet unless listed. */
  static async join(
    sandbox: TestSandbox,
    { fundingMinor = 100_000_000n, roster = 'roster-clean.csv', withoutWallet = [] as string[] } = {},
  ): Promise<ApiEmployer> {
    const code = randomUUID().slice(0, 13).toUpperCase();
    const actor = await addFundedEmployer(sandbox.db, { code, fundingMinor });
    const employer = new ApiEmployer(sandbox, code, actor, await sandbox.backstage.administrator(code));
    await employer.post(sampleFile(roster), { kind: 'roster' });
    const enrolling = EXPECTED.roster.filter(({ employeeId }) => !withoutWallet.includes(employeeId));
    await Promise.all(enrolling.map(({ employeeId }) => employer.enroll(employeeId)));
    return employer;
  }

  get payroll(): Payroll {
    return this.sandbox.server.services.payroll;
  }

  /** The date this many days from today. */
  day(days: number): string {
    return addDays(operatorDay(this.payroll.clock.now()), days);
  }

  async review(body: Buffer | string, changes: Query = {}): Promise<Reply> {
    const query = { kind: 'payroll', payDate: '2027-01-08', ...changes };
    return flat(await this.administrator.attempt('POST /admin/api/imports', { query, body }));
  }

  async commit({ id }: Reply, body = {}, key?: string): Promise<Reply> {
    const input = { params: { id: String(id) }, body, key };
    return flat(await this.administrator.attempt('POST /admin/api/imports/{id}/commit', input));
  }

  async post(file: Buffer | string, query: Query = {}, body = {}): Promise<Reply> {
    return this.commit(await this.review(file, query), body);
  }

  async cancel({ id }: Reply): Promise<Reply> {
    const input = { params: { id: String(id) } };
    return flat(await this.administrator.attempt('POST /admin/api/imports/{id}/cancel', input));
  }

  /** What a new person who knows this employee's details would type. */
  applicationFor(employeeId: string) {
    people += 1;
    const [email, phone] = [`person${people}@example.com`, `+1773${7_000_000 + people}`];
    const dob = EXPECTED.roster.find((person) => person.employeeId === employeeId)?.dob ?? '1990-01-02';
    return { employerCode: this.code, employeeId, dob, phone, email };
  }

  async enroll(employeeId: string): Promise<User> {
    const user = await this.sandbox.backstage.enroll(this.applicationFor(employeeId));
    this.wallets.set(employeeId, user);
    return user;
  }

  /** Gives the outcome of one more try at this entry, by a new person or by someone who has a wallet. */
  async tryToClaim(
    employeeId: string,
    { by, ...changes }: { by?: Client; phone?: string; dob?: string } = {},
  ) {
    const { email, ...application } = this.applicationFor(employeeId);
    const client = by ?? (await this.sandbox.backstage.client(email));
    const body = { ...application, residenceCountry: 'US', residenceState: 'IL', ...changes };
    return (await client.attempt('POST /enroll', { body })).outcome;
  }

  async entry(text: string): Promise<OpenedEntry> {
    const { roster } = this.payroll;
    return roster.find(this.actor, String((await roster.search(this.actor, text, 1)).items[0]?.id));
  }

  /** As from a page that shows the entry as it is now. */
  async act(action: 'remove' | 'release' | 'keep' | 'allow', employeeId: string): Promise<void> {
    const entry = await this.entry(employeeId);
    const shown = { id: entry.id, version: versionOf(entry) };
    await this.payroll.entries[action](this.actor, shown, String(entry.released[0]?.id));
  }

  /** Puts `count` people named W1, W2 and so on on the roster, each with a wallet, and gives their payroll. */
  async seedStaff(count: number, amount = '1.00'): Promise<string> {
    await this.sandbox.db.query(
      `with wallets as (
         insert into users (id, email, created_at)
         select gen_random_uuid(), concat(n, '@', $1::text), now() from generate_series(1, $2::integer) as n returning id, email)
       insert into roster_entries (id, employer_id, employee_id, employee_key, dob, claimed_by)
       select id, $1::uuid, key, key, '1990-01-02', id from wallets, concat('W', split_part(email, '@', 1)) as key`,
      [this.actor.employerId, count],
    );
    return ['ID,Net', ...Array.from({ length: count }, (_, index) => `W${index + 1},${amount}`)].join('\n');
  }

  funding(): Promise<bigint> {
    return this.payroll.reports.funding(this.actor);
  }

  /** What each employee who has any money sees in the app, by employee ID. */
  async balances(): Promise<Record<string, number>> {
    const balances: Record<string, number> = {};
    for (const [employeeId, user] of this.wallets) {
      const { USD } = await user.balances();
      if (USD) balances[employeeId] = USD;
    }
    return balances;
  }
}
