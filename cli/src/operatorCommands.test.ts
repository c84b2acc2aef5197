import { ACCOUNT_NUMBER, ledgerFaults, payWaterBill, runCli } from '@wallet/testkit';
import {
  eventually,
  onPostgres,
  openSocket,
  scratchFolder,
  scratchSandbox,
  sharedDeployment,
} from '@wallet/testkit/vitest';
import { Command } from 'commander';
import { afterEach, expect, test, vi } from 'vitest';
import { addOperatorCommands } from './operatorCommands';

test('a command with no database says so, and makes none', async () => {
  const { code, stderr } = await runCli(['audit'], { DATA_DIR: scratchFolder() });
  expect([code, stderr]).toEqual([1, expect.stringContaining('Set DATABASE_URL')]);
});

test('commands wait for a sandbox to be stopped, then work on its data and by its clock', async () => {
  const sandbox = await scratchSandbox({ engine: 'embedded' });
  const [{ backstage }, DATA_DIR] = [sandbox, sandbox.storage.dataDir];
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  const user = await backstage.newUser({ usdMinor: 50_00 });
  const payoutId = await payWaterBill(user);
  await backstage.control('POST /control/clock', { advanceSeconds: 25 * 3600 });
  await sandbox.db.query('update accounts set balance_minor = 1 where id = $1', [user.mainAccountId]);
  expect(await runCli(['audit'], { DATA_DIR })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Stop the sandbox'),
  });

  await sandbox.stop();
  expect((await runCli(['payout', 'list'], { DATA_DIR })).stdout).toContain(payoutId);
  expect(await runCli(['audit'], { DATA_DIR })).toMatchObject({
    code: 2,
    stdout: expect.stringContaining(`account ${user.mainAccountId}: posted 4000, expected 1`),
  });
}, 300_000);

onPostgres("the operator's commands, beside a server", () => {
  const site = sharedDeployment();
  const newUser = (usdMinor = 0) => site.server.backstage.newUser({ usdMinor });
  const control = (route, body?) => site.server.backstage.control(route, body);
  const WHY = ['--reason', 'Case 12'];

  /** In this process, to be quick. Gives what was printed. */
  async function run(line, ...more) {
    vi.stubEnv('DATABASE_URL', site.options.databaseUrl);
    const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    printed.mockClear();
    const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
    addOperatorCommands(program);
    await program.parseAsync([...line.split(' '), ...more], { from: 'user' });
    return printed.mock.calls.join('\n');
  }

  const signIn = (prefix, email) => site.server.backstage.signIn(email, prefix);

  afterEach(async () => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
    expect(await ledgerFaults(site.db)).toEqual([]);
  });

  test('adds an employer whole or not at all, and removes an administrator with their sessions', async () => {
    await expect(run('employer add acme Acme --admin payroll@demo.example')).rejects.toThrow(
      'administrator of DEMO',
    );
    await run('employer add acme Acme --admin Pat@Acme.example --by maria');
    await expect(run('employer add ACME Other')).rejects.toThrow('is taken');
    await run('employer add-admin acme sam@acme.example');
    expect(await run('employer list')).toContain('pat@acme.example, sam@acme.example');

    const token = await signIn('/admin/api', 'pat@acme.example');
    const upload = () =>
      site.server.backstage.call(token, 'POST /admin/api/imports', {
        query: { kind: 'roster' },
        body: 'Employee ID,Date of Birth\n1,1990-01-31\n',
      });
    expect(await upload()).toMatchObject({ count: 1 });
    await run('employer remove-admin ACME pat@acme.example', ...WHY);
    await expect(upload()).rejects.toThrow('401');
    expect(await run('log')).toMatch(/By +maria\nChange +Added employer ACME.*Removed pat.*Reason +Case 12/s);
  });

  test('counts a funding reference once, also when two people record it at once', async () => {
    await run('employer add FUND Funded');
    const fund = (reference) => run('employer fund FUND $25,000.10 --reference', reference);
    await Promise.all([fund('wire 1'), fund('WIRE1'), fund('wire1')]);
    expect(await fund('wire 1')).toContain('nothing was added. FUND has USD 25,000.10');
    await expect(run('employer fund FUND 25 --reference wire1')).rejects.toThrow(
      'as USD 25,000.10 from FUND',
    );
    await expect(run('employer fund DEMO 25,000.10 --reference wire1')).rejects.toThrow('another employer');

    expect(await run('employer reverse-funding FUND --reference wire1', ...WHY)).toContain(
      'now has USD 0.00',
    );
    await expect(run('employer reverse-funding FUND --reference wire1', ...WHY)).rejects.toThrow(
      'no standing',
    );
    expect(await run('employer fund FUND 25 --reference wire1')).toContain('now has USD 25.00');
  });

  test('pays unspent funding back once, also after the contract has ended', async () => {
    await run('employer add LEFT Leaving');
    await run('employer fund LEFT 100 --reference in1');
    await run('employer end-contract LEFT', ...WHY);
    const payBack = (amount) => run(`employer pay-back LEFT ${amount} --reference out1`, ...WHY);
    await expect(payBack('100.01')).rejects.toThrow('only USD 100.00 left');
    expect(await payBack('60')).toContain('USD 60.00 back to LEFT as OUT1. It now has USD 40.00');
    expect(await payBack('60')).toContain('already recorded');
  });

  test('lists a settlement that came after a void', async () => {
    await site.db.query(`insert into card_purchases (reference) values ('late')`);
    await site.db.query(`insert into card_conflicts values ('late', null, 'settle', 1200, now())`);
    expect(await run('card conflicts')).toMatch(/late.*settle.*USD 12\.00/s);
  });

  test('does not reverse funding that has been spent', async () => {
    await newUser(1);
    await expect(run('employer reverse-funding DEMO --reference first-demo', ...WHY)).rejects.toThrow(
      'only USD 99,999,999.99 left',
    );
  });

  test.each(['0', '-5', '1.005', '1e3', 'MX$100', '100€', 'ten', '999999999999999'])(
    'refuses %s as an amount',
    (amount) => expect(run('employer fund DEMO --reference bad --', amount)).rejects.toThrow(/^amount: /),
  );

  test('an ended contract stops payroll and leaves wallets usable', async () => {
    const user = await newUser(5_00);
    await expect(run('employer end-contract DEMO')).rejects.toThrow('--reason');
    await run('employer end-contract DEMO', ...WHY);
    await expect(site.server.backstage.payWages(user, 1_00)).rejects.toThrow('contract has ended');
    expect(await user.balances()).toEqual({ USD: 5_00 });
    await run('employer resume-contract DEMO', ...WHY);
    await site.server.backstage.payWages(user, 1_00);
  });

  test('a new e-mail address takes the wallet, though it has signed in before, and the old one loses it', async () => {
    const [user, other] = [await newUser(5_00), await newUser()];
    const socket = await openSocket(site.server.url, user.token);
    const tokenWithoutWallet = await signIn('', 'new@example.com');
    await expect(run(`user set-email ${user.id} ${other.email}`, ...WHY)).rejects.toThrow('another wallet');
    await run(`user set-email ${user.email} New@Example.com`, ...WHY);

    const me = (token) => site.server.backstage.call(token, 'GET /me');
    await eventually(() => expect(socket.connected).toBe(false));
    for (const token of [user.token, tokenWithoutWallet]) await expect(me(token)).rejects.toThrow('401');
    expect(await me(await signIn('', 'new@example.com'))).toMatchObject({ id: user.id });
    await expect(me(await signIn('', user.email))).rejects.toThrow('NOT_ENROLLED');
  });

  test('phone, residence and KYC status are checked, and take effect at once', async () => {
    const [user, other] = [await newUser(), await newUser()];
    const change = async (command, value) => {
      await run(`user ${command} ${user.email} ${value}`, ...WHY);
      return user.call('GET /me');
    };
    await expect(change('set-phone', other.phone)).rejects.toThrow('another wallet');
    await expect(change('set-phone', '12')).rejects.toThrow('Must be a phone number');
    await expect(change('set-residence', 'US')).rejects.toThrow('US state');
    await expect(change('set-residence', 'XX')).rejects.toThrow('country code');
    expect(await change('set-phone', '773-202-5862')).toMatchObject({ phone: '+17732025862' });
    expect(await change('set-residence', 'us tx')).toMatchObject({ residenceState: 'TX', p2pAllowed: false });
    expect(await change('set-residence', 'mx')).toMatchObject({ residenceCountry: 'MX', p2pAllowed: true });
    expect(await change('set-kyc', 'rejected')).toMatchObject({ kycStatus: 'rejected', p2pAllowed: false });
    expect(await run('user show +17732025862')).toMatch(/Residence +MX\nWallet +open\nKYC +rejected/);
    await expect(run('user show nobody@example.com')).rejects.toThrow('No wallet has');
  });

  test('closes a card, and ends sessions with their sockets', async () => {
    const user = await newUser();
    const socket = await openSocket(site.server.url, user.token);
    await run(`card close ${user.email}`, ...WHY);
    const purchase = {
      issuerRef: (await user.call('GET /card')).issuerRef,
      amountMinor: 1,
      merchant: 'Shop',
    };
    expect(await control('POST /control/purchases', purchase)).toMatchObject({
      approved: false,
      reason: 'CLOSED',
    });
    await expect(user.call('PATCH /card', { body: { status: 'active' } })).rejects.toThrow('CARD_CLOSED');
    expect(await run(`user show ${user.id}`)).toMatch(/Card +\d{4}, closed\nSessions +1/);
    await run(`user end-sessions ${user.phone}`, ...WHY);
    await eventually(() => expect(socket.connected).toBe(false));
    await expect(user.balances()).rejects.toThrow('401');
  });

  test('lists stuck payouts, and completes or refunds each once, with a reason', async () => {
    await control('PUT /control/bills', { outcome: 'hold' });
    const [paid, unpaid] = [await newUser(10_00), await newUser(10_00)];
    const [paidId, unpaidId] = [await payWaterBill(paid), await payWaterBill(unpaid)];
    expect(await run('payout list')).toBe('No payout needs a decision.');
    const listed = await run('payout list --older-than 0');
    expect(listed).toMatch(new RegExp(`${paidId}.*MXN 178.20.*ending 4471.*${unpaidId}`, 's'));
    expect(listed).not.toContain(ACCOUNT_NUMBER);

    const statuses = [];
    (await openSocket(site.server.url, unpaid.token)).on('transaction.updated', ({ status }) =>
      statuses.push(status),
    );
    expect(await run(`payout refund ${unpaidId}`, ...WHY)).toContain('now refunded');
    expect(await run(`payout refund ${unpaidId}`, ...WHY)).toContain('no money moved');
    expect(await run(`payout complete ${paidId} --reason`, 'Paid\u001b[2J')).toContain('now completed');
    expect([await paid.balances(), await unpaid.balances()]).toEqual([{ USD: 0 }, { USD: 10_00 }]);
    await eventually(() => expect(statuses).toContain('failed'));
    expect(await run('log --last 1')).toMatch(
      new RegExp(`${paidId} is now completed\nReason +Paid\\?\\[2J$`),
    );

    await eventually(() => control(`POST /control/payments/${paidId}/notice`, { status: 'rejected' }));
    await eventually(async () =>
      expect(await run('payout list')).toMatch(/completed\nNetwork says +rejected/),
    );
  });

  test('the log cannot be changed', async () => {
    await expect(site.db.query('delete from operator_actions')).rejects.toThrow('append-only');
  });
});
