import { randomInt, randomUUID } from 'node:crypto';
import type { RouteName, RouteReply } from '@wallet/core/contract';
import { decimalText } from '@wallet/core/money';
import type { ListedPayment, ReceivedMail } from '@wallet/sandbox/standIn';
import { DAY_MS, later, operatorDay } from '@wallet/server/basics';
import { administratorOf } from './employers';
import { type Answer, bodyOf, type Input, send } from './http';
import { until } from './until';
import { type Client, type Hired, newClient, type User, userOf } from './user';

/** The server uses a fetched rate for this long by its own clock. */
const RATE_REUSE_SECONDS = 1;
const DATE_OF_BIRTH = '1988-04-19';
const FIRST_RATES = { MXN: '18.00', EUR: '0.92', CAD: '1.36', GBP: '0.79' };

// Shared, so that two servers on one database never get the same phone number.
let people = 0;

/** Sets the scene through the real API and the stand-in's controls, as an employer and other users would. */
export class Backstage {
  private readonly administrators = new Map<string, Promise<Client>>();
  private readonly codesRead = new Set<string>();
  private ratesChanged = false;
  private paydays = 0;

  /** Both addresses change when the sandbox is started again, and everyone made here follows. */
  constructor(
    public url: string,
    public standInUrl: string,
  ) {}

  /** Gives the answer as it came, refusals too. */
  attempt<Name extends RouteName>(
    token: string | undefined,
    route: Name,
    input: Input = {},
  ): Promise<Answer<RouteReply<Name>>> {
    return send(this.url, { ...input, route, token, key: input.key ?? randomUUID() });
  }

  /** Gives the reply, and throws on a refusal. */
  async call<Name extends RouteName>(
    token: string | undefined,
    route: Name,
    input?: Input,
  ): Promise<RouteReply<Name>> {
    return bodyOf(await this.attempt(token, route, input), route);
  }

  /** Such as `control('PUT /control/rates', { down: true })`, which also moves the clock past the last fetch. */
  async control<Reply = unknown>(route: string, body?: object): Promise<Reply> {
    const call = { route, body: body ?? (route.startsWith('GET') ? undefined : {}) };
    const reply = bodyOf<Reply>(await send(this.standInUrl, call), route);
    if (route === 'PUT /control/rates') {
      this.ratesChanged = true;
      await this.advance(RATE_REUSE_SECONDS * 1000);
    }
    return reply;
  }

  async resetControls(): Promise<void> {
    if (this.ratesChanged)
      await this.control('PUT /control/rates', { down: false, drift: false, rates: FIRST_RATES });
    this.ratesChanged = false;
    await this.control('PUT /control/bills', { outcome: 'complete' });
    await this.control('PUT /control/partner', { outcome: 'complete' });
  }

  /** Moves the clock of the stand-in and of its sandbox forward for good, and gives the new time. */
  async advance(milliseconds: number): Promise<Date> {
    const body = { advanceSeconds: milliseconds / 1000 };
    return new Date((await this.control<{ now: string }>('POST /control/clock', body)).now);
  }

  now(): Promise<Date> {
    return this.advance(0);
  }

  async advanceTo(time: Date | string): Promise<Date> {
    return this.advance(new Date(time).getTime() - (await this.now()).getTime());
  }

  /** Newest first. */
  async mails(to: string): Promise<ReceivedMail[]> {
    return (await this.control<{ items: ReceivedMail[] }>(`GET /control/mail?to=${encodeURIComponent(to)}`))
      .items;
  }

  /** What the networks took, newest first: all of it, or that with one reference. */
  async payments(reference?: string): Promise<ListedPayment[]> {
    const { items } = await this.control<{ items: ListedPayment[] }>('GET /control/payments');
    return items.filter((payment) => reference === undefined || payment.reference === reference);
  }

  /** Waits for a new sign-in code. Mail can leave after the reply, so the newest in the box can be a used one. */
  async codeFor(email: string): Promise<string> {
    const code = await until(`a code is sent to ${email}`, async () => {
      const newest = (await this.mails(email)).find((mail) => mail.code)?.code;
      return newest && !this.codesRead.has(newest) && newest;
    });
    this.codesRead.add(code);
    return code;
  }

  /** Gives the token. */
  async signIn(email: string, prefix: '' | '/admin/api' = ''): Promise<string> {
    await this.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
    const body = { email, code: await this.codeFor(email) };
    return (await this.call(undefined, `POST ${prefix}/auth/verify`, { body })).token;
  }

  /** Anyone signed in to the app, with a wallet or without. */
  client(email: string): Promise<Client> {
    return newClient(this, () => this.signIn(email));
  }

  /** Signed in once, since an address gets few codes. */
  administrator(employerCode = 'DEMO'): Promise<Client> {
    const client =
      this.administrators.get(employerCode) ??
      newClient(this, () => this.signIn(administratorOf(employerCode), '/admin/api'));
    this.administrators.set(employerCode, client);
    return client;
  }

  /** Reviews a roster or payroll file and commits it. */
  async post(query: Input['query'], file: string | Buffer, employerCode?: string): Promise<void> {
    const administrator = await this.administrator(employerCode);
    const review = (): Promise<Answer> =>
      administrator.attempt('POST /admin/api/imports', { query, body: file });
    let answer = await review();
    if (answer.outcome === 'UNAUTHORIZED') answer = await administrator.signInAgain().then(review);
    await administrator.call('POST /admin/api/imports/{id}/commit', {
      params: { id: bodyOf<{ id: string }>(answer, 'The review').id },
      body: { allowDuplicate: true, allowSimilar: true },
    });
  }

  /** Puts a new person on an employer's roster, without a wallet. */
  async hire({ name = 'Ana Torres', employerCode = 'DEMO' } = {}): Promise<Hired> {
    people += 1;
    const [employeeId, phone] = [`E${people}-${randomInt(1e6)}`, `+1312${7_000_000 + people}`];
    const roster = `Employee ID,Name,Date of Birth\n${employeeId},"${name}",${DATE_OF_BIRTH}\n`;
    await this.post({ kind: 'roster' }, roster, employerCode);
    const email = `${employeeId}@example.com`.toLowerCase();
    return { employerCode, employeeId, dob: DATE_OF_BIRTH, phone, email };
  }

  async enroll(hired: Hired, { country = 'US', state = 'IL' } = {}): Promise<User> {
    const { email, ...application } = hired;
    const client = await this.client(email);
    const residence = { residenceCountry: country, residenceState: country === 'US' ? state : undefined };
    const { id } = await client.call('POST /enroll', { body: { ...application, ...residence } });
    return userOf(client, { ...hired, id });
  }

  /** An enrolled user, paid `usdMinor` in wages. */
  async newUser({
    usdMinor = 0,
    name = 'Ana Torres',
    country = 'US',
    state = 'IL',
    employerCode = 'DEMO',
  } = {}): Promise<User> {
    const user = await this.enroll(await this.hire({ name, employerCode }), { country, state });
    if (usdMinor > 0) await this.payWages(user, usdMinor);
    return user;
  }

  async payWages(to: { employeeId: string; employerCode?: string }, usdMinor: number): Promise<void> {
    this.paydays += 1;
    const payDate = operatorDay(later(await this.now(), -(this.paydays % 5) * DAY_MS));
    const file = `Employee ID,Net Pay\n${to.employeeId},${decimalText(usdMinor, 2)}\n`;
    await this.post({ kind: 'payroll', payDate }, file, to.employerCode);
  }
}
