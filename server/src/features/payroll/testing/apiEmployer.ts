import { randomUUID } from 'node:crypto';
import { Backstage } from '../../../../../e2e/support/backstage';
import type { Sandbox } from '../../../../../sandbox/src/sandbox';
import { addFundedEmployer } from '../../../testing/fundedEmployer';
import { EXPECTED, sampleFile } from './sampleFiles';

/** A reply's status beside the fields of its body. */
interface Answer {
  status: number;
  id?: string;
}

let people = 0;

/** An employer whose payroll system calls the HTTP API, and whose employees enroll as the app does. */
export class ApiEmployer {
  private readonly walletTokens = new Map<string, string>();

  private constructor(
    /** Changes when the server is started again. */
    public url: string,
    private readonly standInUrl: string,
    private readonly code: string,
    private readonly token: string,
  ) {}

  /** Has the five sample people on its roster, each with a wallet unless listed. */
  static async join(
    { url, standInUrl, db, server: { services } }: Sandbox,
    { fundingMinor = 100_000_000n, roster = 'roster-clean.csv', withoutWallet = [] as string[] } = {},
  ): Promise<ApiEmployer> {
    const code = randomUUID().toUpperCase();
    const email = `payroll@${code.toLowerCase()}.example`;
    const administrator = await addFundedEmployer(db, { name: 'Acme Foods', code, email, fundingMinor });
    const token = await services.auth.sessions.start(db, 'administrator', administrator.id);
    const employer = new ApiEmployer(url, standInUrl, code, token);
    await employer.post(sampleFile(roster), { kind: 'roster' });
    const enrolling = EXPECTED.roster.filter(({ employeeId }) => !withoutWallet.includes(employeeId));
    await Promise.all(enrolling.map(({ employeeId }) => employer.enroll(employeeId)));
    return employer;
  }

  review(file: Buffer | string, query: Record<string, string> = {}): Promise<Answer> {
    const search = new URLSearchParams({ kind: 'payroll', payDate: '2027-01-08', ...query });
    return this.send(`?${search}`, file, { 'content-type': 'application/octet-stream' });
  }

  commit({ id }: Answer, key: string = randomUUID()): Promise<Answer> {
    return this.send(`/${id}/commit`, '{}', { 'content-type': 'application/json', 'idempotency-key': key });
  }

  async post(file: Buffer | string, query: Record<string, string> = {}): Promise<Answer> {
    return this.commit(await this.review(file, query));
  }

  async enroll(employeeId: string): Promise<void> {
    people += 1;
    const [email, phone] = [`person${people}@example.com`, `+1773${7_000_000 + people}`];
    const app = this.app();
    await app.call(undefined, 'POST /auth/request', { body: { email } });
    const code = await app.codeFor(email);
    const { token } = await app.call(undefined, 'POST /auth/verify', { body: { email, code } });
    const dob = EXPECTED.roster.find((person) => person.employeeId === employeeId)?.dob;
    await app.call(token, 'POST /enroll', {
      body: { employerCode: this.code, employeeId, dob, phone, residenceCountry: 'US', residenceState: 'IL' },
    });
    this.walletTokens.set(employeeId, token);
  }

  /** What each employee who has any money sees in the app, by employee ID. */
  async balances(): Promise<Record<string, number>> {
    const balances: Record<string, number> = {};
    for (const [employeeId, token] of this.walletTokens) {
      const [main] = (await this.app().call(token, 'GET /accounts')).items;
      if (main?.balanceMinor) balances[employeeId] = main.balanceMinor;
    }
    return balances;
  }

  private app(): Backstage {
    return new Backstage(this.url, this.standInUrl);
  }

  private async send(path: string, body: Buffer | string, headers: object): Promise<Answer> {
    const response = await fetch(`${this.url}/admin/api/imports${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${this.token}`, ...headers },
      body,
    });
    return { status: response.status, ...((await response.json()) as object) };
  }
}
