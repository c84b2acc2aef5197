import { Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';
import { reverseFunding, recordFunding } from '../features/employers/funding';
import { ApiEmployer } from '../features/payroll/testing/apiEmployer';
import { MAX_FILE_BYTES } from '../features/sheets/limits';
import { sampleFile } from '../features/sheets/testing/sampleFiles';

const scene = new Scene({ settings: { https: true, fundingInstructions: 'Routing 000, account 111' } });
const CLEAN = sampleFile('payroll-clean.csv').toString();
const PAST = '2026-12-04';

/** A browser that keeps cookies, follows redirects and sends the last page's token. */
async function signedIn(options?) {
  const employer = await ApiEmployer.join(scene.sandbox, options);
  const jar = new Map();
  let token = '';
  async function visit(url: string, payload?: object) {
    const cookies = Object.fromEntries([...jar].map(([name, { value }]) => [name, value]));
    const reply = await scene.sandbox.server.http.inject({
      method: payload ? 'POST' : 'GET',
      url,
      cookies,
      payload,
    });
    for (const cookie of reply.cookies) jar.set(cookie.name, cookie);
    token = /name="_csrf" value="([^"]+)"/.exec(reply.body)?.[1] ?? token;
    const text = reply.body.replace(/\s+/g, ' ');
    const version = /name="version" value="([^"]+)"/.exec(text)?.[1];
    return reply.headers.location
      ? visit(reply.headers.location)
      : { url: url.split('?')[0], status: reply.statusCode, text, version };
  }
  const send = (url: string, fields = {}) => visit(url, { _csrf: token, ...fields });
  function upload(kind: string, file: Buffer | string, payDate = PAST) {
    const form = new FormData();
    form.set('_csrf', token);
    form.set('payDate', payDate);
    form.set('file', new Blob([file]), 'file.csv');
    return visit(`/admin/${kind}/upload`, form);
  }
  const { email } = employer.actor;
  await visit('/admin');
  await send('/admin/sign-in', { email });
  await send('/admin/sign-in/code', { email, code: await scene.backstage.codeFor(email) });
  const openEntry = async (id: string) => visit(`/admin/roster/${(await employer.entry(id)).id}`);
  return { employer, jar, visit, send, upload, openEntry };
}

it('shows each problem with its row, and the ID that each name matched', async () => {
  const { upload, send } = await signedIn();
  const { url, text } = await upload('payroll', sampleFile('payroll-void.csv'));
  expect(text).toMatch(/data-label="Row"><div>7<.*negative amount/);
  expect((await send(`${url}/post`)).status).toBe(422);
  expect((await upload('payroll', 'Name,Net\nJose Pena,1')).text).toMatch(/matched on the full name.*00101/);
  expect((await upload('roster', sampleFile('roster-title-two-digit-years.csv'))).text).toContain(
    'November 3, 1958',
  );
});

it('asks one question after another, and shows the run to both clicks of a double click', async () => {
  const { upload, send, employer } = await signedIn();
  let page = await upload('payroll', 'Who,Net Pay,Check Amount,Pay Method\n101,4,5,Card\n102,6,6,Check');
  page = await send(`${page.url}/choices`, { employeeId: 'A', netPay: 'B', payMethod: 'D' });
  expect(page.text).toContain('net pay and check amount differ');
  page = await send(`${page.url}/choices`, { employeeId: 'A', netPay: 'C', payMethod: 'D' });
  expect(page.text).toMatch(/several pay methods/);
  expect(page.text).not.toContain('checked');
  page = await send(`${page.url}/choices`, {
    employeeId: 'A',
    netPay: 'C',
    payMethod: 'D',
    payMethods: 'Card',
  });
  for (const { text } of await Promise.all([send(`${page.url}/post`), send(`${page.url}/post`)]))
    expect(text).toContain('Posted on');
  expect(await employer.balances()).toEqual({ '00101': 500 });
});

it('posts what its button says, or nothing', async () => {
  const { upload, send, visit, employer } = await signedIn();
  await employer.post('ID,Net\n101,1800', { payDate: PAST });
  const file = 'ID,Net\n101,1800\n102,80';
  const [first, second, third] = [
    await upload('payroll', file),
    await upload('payroll', file),
    await upload('payroll', `${file}\n103,1`),
  ];
  expect(first.text).toContain('>Post USD 80.00<');
  expect((await visit(`${first.url}?pay=again`)).text).toContain('>Post USD 1,880.00<');
  await send(`${first.url}/post?pay=again`);
  for (const url of [`${second.url}/post?pay=again`, `${third.url}/post`])
    expect((await send(url)).text).toMatch(/Another run for this pay date.*Review again/);
  expect(await employer.balances()).toEqual({ '00101': 3600_00, '00102': 80_00 });
});

it('asks whether a similar run is a new pay period, with neither answer chosen', async () => {
  const { upload, send, employer } = await signedIn();
  await employer.post(CLEAN, { payDate: PAST });
  const [review, other] = [
    await upload('payroll', CLEAN.replace('9.70', '9.71'), '2026-12-08'),
    await upload('payroll', CLEAN, '2026-12-07'),
  ];
  expect(review.text).toContain('Is this a new pay period?');
  expect(review.text).not.toMatch(/checked|>Post USD/);
  for (const path of ['post', 'post?pay=again', 'period'])
    expect((await send(`${review.url}/${path}`)).status).not.toBe(200);
  expect((await send(`${review.url}/period`, { period: 'same' })).text).toMatch(
    /December 4, 2026.*>Post USD 9.71</,
  );
  expect((await send(`${review.url}/period`, { period: 'new' })).text).toContain('>Post USD 4,701.48<');
  expect((await send(`${review.url}/post?period=new`)).text).toContain('Posted on');
  expect((await send(`${other.url}/post?period=new`)).text).toContain(
    'A similar run, for December 8, 2026, was posted after',
  );
});

it('posts unusually high pay only once it is confirmed', async () => {
  const { upload, send, employer } = await signedIn();
  await employer.post('ID,Net\n101,912.40', { payDate: '2026-11-06' });
  const { url, text } = await upload('payroll', 'ID,Net\n101,"9,124.00"');
  expect(text).toContain('USD 9,124.00, usually USD 912.40');
  expect((await send(`${url}/post`)).status).toBe(400);
  expect((await send(`${url}/post`, { unusual: 'on' })).text).toContain('Posted on');
});

it('schedules a run, cancels it, and accounts for the funding', async () => {
  const { upload, send, visit, employer } = await signedIn({ fundingMinor: 5000_00n });
  await recordFunding(scene.desk, employer.code, `wire ${employer.code}`, 7_00n);
  await reverseFunding(scene.desk, employer.code, `WIRE${employer.code}`);
  await employer.post('ID,Net\n101,400', { payDate: PAST });
  const { url } = await upload('payroll', 'ID,Net\n102,100', employer.day(3));
  expect((await send(`${url}/post`, { when: 'payDate' })).text).toMatch(/Scheduled payroll.*Cancel this run/);
  expect((await visit('/admin/funding')).text).toMatch(
    /4,500\.00.*5,000\.00.*500\.00.*Routing 000.*Reversed.*Scheduled.*Paid/,
  );
  expect((await send(`${url}/cancel`)).text).toContain('Cancelled payroll');
  expect((await visit('/admin/funding')).text).toMatch(/4,600\.00.*5,000\.00.*400\.00/);
});

it('takes one person and one deposit by hand, in dollars only, and keeps text as text', async () => {
  const { send, visit, employer } = await signedIn();
  const deposit = { employeeId: '\u200eN-1', amount: 'USD 1,200', payDate: PAST };
  expect((await send('/admin/payroll/deposit', deposit)).text).toMatch(
    /not on the roster.*value="USD 1,200"/,
  );
  const roster = await send('/admin/roster/add', { employeeId: 'N-1', dob: '1990-01-02', name: '=1+1<b>' });
  expect(roster.text).toContain('=1+1&#60;b&#62;');
  await employer.enroll('N-1');
  for (const [amount, named] of [
    ['MX$2,500', 'MXN'],
    ['€100', 'EUR'],
  ])
    expect((await send('/admin/payroll/deposit', { ...deposit, amount })).text).toContain(
      `That amount is in ${named}`,
    );
  const { url } = await send('/admin/payroll/deposit', deposit);
  await send(`${url}/post`);
  expect((await visit(`${url}/rows.csv`)).text).toContain(`N-1,'=1+1<b>,${PAST},1200.00,Paid`);
  expect((await visit('/admin/log')).text).toContain('Posted USD 1,200.00');
});

it("settles a dispute from the entry's page, and shows the entry anew to an old page", async () => {
  const { send, visit, openEntry, employer } = await signedIn();
  await employer.post('ID,Net\n101,77.77');
  const before = await openEntry('101');
  await employer.tryToClaim('00101');
  expect((await visit('/admin')).text).toContain('Settle 1 disputed claim');
  const refused = await send(`${before.url}/release`, { version: before.version });
  expect(refused.text).toMatch(/its claim has been disputed.*Keep claim/);
  const released = await send(`${before.url}/release`, { version: refused.version });
  expect(released.text).toMatch(/claim was released.*since released.*USD 77.77.*barred/);
});

it('lists, and downloads, who has not enrolled, and prints the steps in both languages', async () => {
  const { visit, employer } = await signedIn({ withoutWallet: ['00104'] });
  for (const url of ['/admin/roster?show=notEnrolled', '/admin/roster/not-enrolled.csv'])
    expect((await visit(url)).text.match(/\b0010\d\b(?=[<,])/g)).toEqual(['00104']);
  expect((await visit('/admin/roster/sheet')).text).toMatch(
    RegExp(`Employer code.*${employer.code}.*Código del empleador.*${employer.code}`),
  );
});

it('says at the top what stops a run, and when its pay date is far off', async () => {
  const { upload, send } = await signedIn();
  const { url, text } = await upload('payroll', 'ID,Net\n101,1000000.01');
  expect(text).toMatch(/USD 0\.01 short.*Rows/);
  expect(text).not.toContain('/post');
  const mistyped = await send(`${url}/choices`, { employeeId: 'A', netPay: 'B', runDate: '1927-01-08' });
  expect(mistyped.text).toContain('more than a month from today');
});

it('lists rows with a note before the rest, and downloads every row in order', async () => {
  const { upload, visit, employer } = await signedIn();
  const file = await employer.seedStaff(1100);
  await employer.post(file, { payDate: '2026-01-02' });
  const { url, text } = await upload('payroll', `${file}\n102,5.00`);
  expect(text).toMatch(/First payment to the wallet of p•••@example\.com.*>W1</);
  expect((await visit(`${url}/rows.csv`)).text.match(/\d+(?=,[W0]\d)/g)?.map(Number)).toEqual(
    Array.from({ length: 1101 }, (_, index) => index + 2),
  );
});

it('refuses a file past the limit', async () => {
  const { status, text } = await (await signedIn()).upload('payroll', Buffer.alloc(MAX_FILE_BYTES + 1));
  expect([status, text]).toEqual([413, expect.stringContaining('200,000 rows and 50 MB')]);
});

it('offers templates that it reads once they are filled in, with IDs or without', async () => {
  const { visit, upload } = await signedIn();
  const filled = async (kind: string, row: string) =>
    (await upload(kind, `${(await visit(`/admin/${kind}/template.csv`)).text}\n${row}`)).text;
  expect(await filled('roster', '7,1990-01-02,Ana,a@b.example,3125550142,IL,US')).toContain(
    'a@b.example · +13125550142 · IL',
  );
  for (const row of ['101,José,12.50', ',José Peña,12.50'])
    expect(await filled('payroll', row)).toContain('Post USD 12.50');
});

it('guards its cookies, needs the form token, and ends at sign-out', async () => {
  const { jar, send, upload } = await signedIn();
  expect([...jar.values()]).toMatchObject(
    Array(2).fill({ httpOnly: true, secure: true, sameSite: 'Lax', path: '/admin' }),
  );
  const { url } = await upload('payroll', CLEAN);
  expect((await send(`${url}/post`, { _csrf: '' })).status).toBe(403);
  await send('/admin/sign-out');
  expect((await send(`${url}/post`)).url).toBe('/admin/sign-in');
});

it("lets one employer neither read nor touch another's roster, runs or uploads", async () => {
  const [owner, other] = [await signedIn(), await signedIn()];
  const run = await owner.upload('payroll', 'ID,Net\n101,77.77');
  await owner.send(`${run.url}/post`);
  const unposted = await owner.upload('payroll', 'ID,Net\n102,1.00');
  const { url: entry, version } = await owner.openEntry('101');
  for (const url of [run.url, `${run.url}/rows.csv`, unposted.url, entry, `${entry}/remove`])
    expect((await other.visit(url)).status).toBe(404);
  for (const url of [
    ...['post', 'again', 'choices', 'period', 'cancel'].map((path) => `${unposted.url}/${path}`),
    ...['release', 'remove', 'keep', 'allow'].map((path) => `${entry}/${path}`),
  ]) {
    expect((await other.send(url, { version })).status).toBe(404);
  }
  await owner.send('/admin/roster/add', { employeeId: 'ONLY-1', dob: '1990-01-02', name: 'Only Ours' });
  for (const path of [
    '',
    '/payroll',
    '/funding',
    '/log',
    '/roster',
    '/roster?q=only',
    '/roster/not-enrolled.csv',
  ])
    expect((await other.visit(`/admin${path}`)).text).not.toMatch(/77\.77|Only Ours/);
  expect((await other.openEntry('101')).text).not.toContain('77.77');
  expect(await owner.employer.balances()).toEqual({ '00101': 7777 });
});
