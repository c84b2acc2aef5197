import Fastify from 'fastify';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES } from '../features/sheets/limits';
import { PayrollOffice } from '../features/payroll/testing/payrollOffice';
import { EXPECTED, ROSTER_SAMPLES, sampleFile } from '../features/payroll/testing/sampleFiles';
import type { Actor } from '../features/payroll/tables';
import { adminPages } from './adminPages';
import { dollars } from './parts';

describe("the employer's pages", () => {
  const app = Fastify();
  const sessions = new Map<string, Actor>();
  let office: PayrollOffice;

  beforeAll(async () => {
    office = await PayrollOffice.open();
    const signIn = {
      requestCode: async () => undefined,
      verifyCode: async (_: string, code: string) => code,
      administratorOf: async (token: string) => sessions.get(token),
      signOut: async (token: string) => sessions.delete(token),
    };
    await app.register(adminPages, {
      prefix: '/admin',
      payroll: office.payroll,
      signIn,
      settings: { secret: 's'.repeat(40), https: true },
      reportFailure: () => 500,
    });
  });
  afterAll(() => app.close().then(() => office.close()));

  /** A browser that keeps cookies, follows redirects and sends the last page's token. */
  async function signedIn() {
    const actor = await office.newEmployer();
    const code = actor.id.slice(-12);
    sessions.set(code, actor);
    const jar = new Map();
    let token = '';
    async function visit(url: string, payload?: object) {
      const cookies = Object.fromEntries([...jar].map(([name, { value }]) => [name, value]));
      const reply = await app.inject({ method: payload ? 'POST' : 'GET', url, cookies, payload });
      for (const cookie of reply.cookies) jar.set(cookie.name, cookie);
      token = /name="_csrf" value="([^"]+)"/.exec(reply.body)?.[1] ?? token;
      return reply.headers.location
        ? visit(reply.headers.location)
        : { url, status: reply.statusCode, text: reply.body.replace(/\s+/g, ' ') };
    }
    const send = (url: string, fields = {}) => visit(url, { _csrf: token, ...fields });
    function upload(kind: string, file: Buffer | string, payDate = '2027-01-08') {
      const form = new FormData();
      form.set('_csrf', token);
      form.set('payDate', payDate);
      form.set('file', new Blob([file]), 'file.csv');
      return visit(`/admin/${kind}/upload`, form);
    }
    await visit('/admin');
    await send('/admin/sign-in/code', { email: actor.email, code });
    return { actor, jar, visit, send, upload };
  }

  it.each(Object.entries(EXPECTED.payroll))('gives the expected answer for %s', async (name, expected) => {
    const { upload, send } = await signedIn();
    const review = await upload('payroll', sampleFile(name));
    const posted = await send(`${review.url}/post`);
    expect(posted.status).toBe(expected.count ? 200 : 422);
    if (expected.count) expect(posted.text).toContain(dollars(BigInt(expected.totalMinor)));
    else
      expect(review.text).toContain(
        expected.refused ? expected.cause : `data-label="Row"><div>${expected.problemRow}</div>`,
      );
  });

  it.each(ROSTER_SAMPLES)('spells out the dates of %s', async (name) => {
    expect((await (await signedIn()).upload('roster', sampleFile(name))).text).toContain('November 3, 1958');
  });

  it('reads chosen columns, and shows the run to both clicks of a double click', async () => {
    const { upload, send, actor } = await signedIn();
    const question = await upload('payroll', 'Who,Owed\n101,5.00');
    const { url } = await send(`${question.url}/choices`, { employeeId: 'A', netPay: 'B' });
    for (const { text } of await Promise.all([send(`${url}/post`), send(`${url}/post`)]))
      expect(text).toContain('Posted on');
    expect(await office.balances(actor)).toEqual({ '00101': 500 });
  });

  it('takes one person and one deposit by hand, and keeps text as text', async () => {
    const { send, visit, actor } = await signedIn();
    const deposit = { employeeId: 'N-1', amount: '1,200', payDate: '2027-01-08' };
    expect((await send('/admin/payroll/deposit', deposit)).text).toMatch(/not on the roster.*value="1,200"/);
    const roster = await send('/admin/roster/add', { employeeId: 'N-1', dob: '1990-01-02', name: '=1+1<b>' });
    expect(roster.text).toContain('=1+1&#60;b&#62;');
    await office.enroll(actor, 'N-1');
    const { url } = await send('/admin/payroll/deposit', deposit);
    await send(`${url}/post`);
    expect((await visit(`${url}/rows.csv`)).text).toContain("N-1,'=1+1<b>,2027-01-08,1200.00,Paid");
    expect((await visit('/admin/log')).text).toContain('Posted USD 1,200.00');
  });

  it('says at the top what stops a run, and when its pay date is far off', async () => {
    const { upload, send } = await signedIn();
    const { url, text } = await upload('payroll', 'ID,Net\n101,1000000.01');
    expect(text).toMatch(/USD 0\.01 short.*Rows/);
    expect(text).not.toContain('/post');
    const mistyped = await send(`${url}/choices`, { employeeId: 'A', netPay: 'B', runDate: '1927-01-08' });
    expect(mistyped.text).toContain('more than a month from today');
  });

  it('lists first payments before the rest, and downloads every row in order', async () => {
    const { upload, send, visit } = await signedIn();
    await send(`${(await upload('payroll', 'ID,Net\n101,0.50', '2027-01-01')).url}/post`);
    const checks = Array.from({ length: 2500 }, (_, index) => `101,${index + 1}.00`);
    const { url, text } = await upload('payroll', ['ID,Net', ...checks, '102,5.00'].join('\n'));
    expect(text).toMatch(/First payment to the wallet of w•••@example\.com.*00101/);
    const download = (await visit(`${url}/rows.csv`)).text;
    expect(download.match(/\d+(?=,0010\d)/g)?.map(Number)).toEqual(
      Array.from({ length: 2501 }, (_, index) => index + 2),
    );
  });

  it('refuses a file past the limit', async () => {
    const { status, text } = await (await signedIn()).upload('payroll', Buffer.alloc(MAX_FILE_BYTES + 1));
    expect([status, text]).toEqual([413, expect.stringContaining('200,000 rows and 50 MB')]);
  });

  it('offers templates that it reads once they are filled in', async () => {
    const { visit, upload } = await signedIn();
    const filled = async (kind: string, row: string) =>
      (await upload(kind, `${(await visit(`/admin/${kind}/template.csv`)).text}\n${row}`)).text;
    expect(await filled('roster', '7,1990-01-02,Ana,a@b.example,3125550142,IL,US')).toContain(
      'a@b.example · +13125550142 · IL',
    );
    expect(await filled('payroll', '101,José,12.50')).toContain('Post USD 12.50');
  });

  it('guards its cookies, needs the form token, and ends at sign-out', async () => {
    const { jar, send, upload } = await signedIn();
    expect([...jar.values()]).toMatchObject(
      Array(2).fill({ httpOnly: true, secure: true, sameSite: 'Lax', path: '/admin' }),
    );
    const { url } = await upload('payroll', sampleFile('payroll-clean.csv'));
    expect((await send(`${url}/post`, { _csrf: '' })).status).toBe(403);
    await send('/admin/sign-out');
    expect((await send(`${url}/post`)).url).toBe('/admin/sign-in');
  });

  it("lets one employer neither read nor touch another's roster, runs or uploads", async () => {
    const [owner, other] = [await signedIn(), await signedIn()];
    const run = await owner.upload('payroll', 'ID,Net\n101,77.77');
    await owner.send(`${run.url}/post`);
    const unposted = await owner.upload('payroll', 'ID,Net\n102,1.00');
    const entry = /\/admin\/roster\/[\da-f-]{36}/.exec((await owner.visit('/admin/roster')).text)?.[0];
    for (const url of [run.url, `${run.url}/rows.csv`, unposted.url, entry])
      expect((await other.visit(url)).status).toBe(404);
    for (const url of [
      ...['post', 'again', 'choices'].map((path) => `${unposted.url}/${path}`),
      `${entry}/release`,
      `${entry}/remove`,
    ]) {
      expect((await other.send(url)).status).toBe(404);
    }
    await owner.send('/admin/roster/add', { employeeId: 'ONLY-1', dob: '1990-01-02', name: 'Only Ours' });
    for (const url of ['/admin', '/admin/payroll', '/admin/log', '/admin/roster', '/admin/roster?q=only'])
      expect((await other.visit(url)).text).not.toMatch(/77\.77|Only Ours/);
    expect(
      (await office.payroll.commit({ actor: other.actor, importId: unposted.url.slice(-36) })).status,
    ).toBe(404);
    expect(await office.balances(owner.actor)).toEqual({ '00101': 7777 });
  });
});
