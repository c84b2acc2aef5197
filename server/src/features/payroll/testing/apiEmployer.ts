import { randomUUID } from 'node:crypto';
import {
  addFundedEmployer,
  type Answer,
  type Backstage,
  type Client,
  type TestSandbox,
  type User,
} from '@wallet/testkit';
import { EXPECTED, sampleFile } from './sampleFiles';

/** A reply's status beside the fields of its body. */
interface Reply {
  status: number;
  id?: string;
}

const flat = ({ status, body }: Answer<object>): Reply => ({ ...body, status });

let people = 0;

/** An employer whose payroll system calls the HTTP API, and whose employees enroll as the app does. */
export class ApiEmployer {
  private readonly wallets = new Map<string, User>();

  private constructor(
    private readonly backstage: Backstage,
    private readonly code: string,
    private readonly administrator: Client,
  ) {}

  /** Has the five sample people on its roster, each with a wallet unless listed. */
  static async join(
    { backstage, db }: TestSandbox,
    { fundingMinor = 100_000_000n, roster = 'roster-clean.csv', withoutWallet = [] as string[] } = {},
  ): Promise<ApiEmployer> {
    const code = randomUUID().toUpperCase();
    await addFundedEmployer(db, { code, fundingMinor });
    const employer = new ApiEmployer(backstage, code, await backstage.administrator(code));
    await employer.post(sampleFile(roster), { kind: 'roster' });
    const enrolling = EXPECTED.roster.filter(({ employeeId }) => !withoutWallet.includes(employeeId));
    await Promise.all(enrolling.map(({ employeeId }) => employer.enroll(employeeId)));
    return employer;
  }

  async review(body: Buffer | string, changes: Record<string, string> = {}): Promise<Reply> {
    const query = { kind: 'payroll', payDate: '2027-01-08', ...changes };
    return flat(await this.administrator.attempt('POST /admin/api/imports', { query, body }));
  }

  async commit({ id }: Reply, key?: string): Promise<Reply> {
    const input = { params: { id: String(id) }, body: {}, key };
    return flat(await this.administrator.attempt('POST /admin/api/imports/{id}/commit', input));
  }

  async post(file: Buffer | string, query: Record<string, string> = {}): Promise<Reply> {
    return this.commit(await this.review(file, query));
  }

  async enroll(employeeId: string): Promise<void> {
    people += 1;
    const [email, phone] = [`person${people}@example.com`, `+1773${7_000_000 + people}`];
    const dob = String(EXPECTED.roster.find((person) => person.employeeId === employeeId)?.dob);
    const hired = { employerCode: this.code, employeeId, dob, phone, email };
    this.wallets.set(employeeId, await this.backstage.enroll(hired));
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
