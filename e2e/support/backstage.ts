import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteName, RouteReply } from '@wallet/core/contract';
import { decimalText } from '@wallet/core/money';
import { type RouteParts, routeTarget } from '@wallet/core/routeTarget';

/** The server uses a fetched rate for one second, so a change takes that long to be sure of. */
const RATE_REUSE_MS = 1_100;
const DATE_OF_BIRTH = '1988-04-19';

type Input = RouteParts & { body?: unknown };

async function send(url: string, method: string, body?: unknown, headers = {}) {
  const isFile = typeof body === 'string';
  const response = await fetch(url, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': isFile ? 'application/octet-stream' : 'application/json' }),
      ...headers,
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} gave ${response.status}: ${text}`);
  return JSON.parse(text);
}

/** Sets the scene through the real API and the stand-in's controls, as an employer and other users would. */
export class Backstage {
  private readonly employerTokens: Record<string, Promise<string>> = {};
  private readonly codesRead = new Set<string>();
  private ratesChanged = false;
  private people = 0;
  private paydays = 0;

  constructor(
    readonly url: string,
    readonly standInUrl: string,
  ) {}

  /** Calls a route by its name in the contract, and throws on a refusal. */
  call<Name extends RouteName>(
    token: string | undefined,
    route: Name,
    input: Input = {},
  ): Promise<RouteReply<Name>> {
    const { method, url } = routeTarget(route, input);
    return send(this.url + url, method, input.body, {
      ...(token && { Authorization: `Bearer ${token}` }),
      'Idempotency-Key': randomUUID(),
    });
  }

  /** For example `control('PUT /control/rates', { down: true })`. */
  async control(route: string, body?: object) {
    const [method = '', path = ''] = route.split(' ');
    const reply = await send(this.standInUrl + path, method, body ?? (method === 'GET' ? undefined : {}));
    if (path === '/control/rates' && method === 'PUT') {
      this.ratesChanged = true;
      await sleep(RATE_REUSE_MS);
    }
    return reply;
  }

  async resetControls() {
    if (this.ratesChanged) {
      await this.control('PUT /control/rates', {
        down: false,
        drift: false,
        rates: { MXN: '18.00', EUR: '0.92', CAD: '1.36', GBP: '0.79' },
      });
      this.ratesChanged = false;
    }
    await this.control('PUT /control/bills', { outcome: 'complete' });
    await this.control('PUT /control/partner', { outcome: 'complete' });
  }

  /** Waits for a new sign-in code. Mail leaves after the reply, so the newest in the box can be a used one. */
  async codeFor(email: string): Promise<string> {
    for (let tries = 0; tries < 200; tries += 1) {
      const { items } = await this.control(`GET /control/mail?to=${encodeURIComponent(email)}`);
      const code = items.find((mail: { code?: string }) => mail.code)?.code;
      if (code && !this.codesRead.has(code)) {
        this.codesRead.add(code);
        return code;
      }
      await sleep(50);
    }
    throw new Error(`No code was sent to ${email}`);
  }

  /** Puts a new person on the roster of DEMO or OTHER, without a wallet. */
  async hire({ name = 'Ana Torres', employerCode = 'DEMO' } = {}) {
    this.people += 1;
    const employeeId = `E${this.people}-${randomInt(1e6)}`;
    await this.post(
      { kind: 'roster' },
      `Employee ID,Name,Date of Birth\n${employeeId},"${name}",${DATE_OF_BIRTH}\n`,
      employerCode,
    );
    const phone = `+1312${7_000_000 + this.people}`;
    return {
      employerCode,
      employeeId,
      dob: DATE_OF_BIRTH,
      phone,
      email: `${employeeId}@example.com`.toLowerCase(),
    };
  }

  /** An enrolled user, paid `usdMinor` in wages. */
  async newUser({ usdMinor = 0, name = 'Ana Torres', country = 'US', state = 'IL' } = {}) {
    const { email, ...hired } = await this.hire({ name });
    const { token } = await this.signIn('', email);
    const body = {
      ...hired,
      residenceCountry: country,
      residenceState: country === 'US' ? state : undefined,
    };
    const { id } = await this.call(token, 'POST /enroll', { body });
    const call = <Name extends RouteName>(route: Name, input?: Input) => this.call(token, route, input);
    const user = {
      ...hired,
      id,
      email,
      token,
      call,
      mainAccountId: (await call('GET /accounts')).items[0]?.id,
      /** In minor units, by currency code or sub-account name. */
      balances: async () =>
        Object.fromEntries(
          (await call('GET /accounts')).items.map((account) => [
            account.kind === 'sub' ? account.name : account.currency,
            account.balanceMinor,
          ]),
        ),
      transactions: async (type?: string) => (await call('GET /transactions', { query: { type } })).items,
    };
    if (usdMinor > 0) await this.payWages(user, usdMinor);
    return user;
  }

  async payWages({ employeeId }: { employeeId: string }, usdMinor: number) {
    this.paydays += 1;
    const payDate = new Date(Date.now() - (this.paydays % 5) * 86_400_000).toISOString().slice(0, 10);
    await this.post(
      { kind: 'payroll', payDate },
      `Employee ID,Net Pay\n${employeeId},${decimalText(usdMinor, 2)}\n`,
    );
  }

  private async signIn(prefix: '' | '/admin/api', email: string) {
    await this.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
    return this.call(undefined, `POST ${prefix}/auth/verify`, {
      body: { email, code: await this.codeFor(email) },
    });
  }

  private async post(query: RouteParts['query'], csv: string, employerCode = 'DEMO') {
    const email = `payroll@${employerCode.toLowerCase()}.example`;
    const token = await (this.employerTokens[email] ??= this.signIn('/admin/api', email).then(
      (session) => session.token,
    ));
    const { id } = await this.call(token, 'POST /admin/api/imports', { query, body: csv });
    await this.call(token, 'POST /admin/api/imports/{id}/commit', {
      params: { id },
      body: { allowDuplicate: true },
    });
  }
}
