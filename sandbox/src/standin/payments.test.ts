import { hasValidSignature } from '@wallet/server/providers';
import { localServer, replyWith } from '@wallet/testkit/vitest';
import { describe, expect, it, vi } from 'vitest';
import { CATALOG } from './catalog';
import { billOrder, CFE, connectedStandIn } from './testing/connectedStandIn';

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });

describe('a payment', () => {
  it('is pending, then completes once with a signed notice, however often it is sent', async () => {
    const { billers, control, notices, wallet, standIn } = await connectedStandIn();
    expect(await billers.poll('a')).toBeUndefined();
    expect(await billers.submit(billOrder('a'))).toEqual({ reference: 'a', status: 'pending' });
    await billers.submit(billOrder('a'));
    await eventually(() =>
      expect(notices()).toEqual([
        { reference: 'a', status: 'completed', confirmation: expect.stringMatching(/^\d{8}$/) },
      ]),
    );
    const [{ path, body, headers }] = wallet.received;
    expect(path).toBe('/hooks/billers');
    expect(hasValidSignature(standIn.providers.billers.signingSecret, body, headers)).toBe(true);
    expect(hasValidSignature(standIn.providers.partner.signingSecret, body, headers)).toBe(false);
    expect((await billers.submit(billOrder('a'))).status).toBe('completed');
    expect(await control('GET /payments')).toMatchObject({
      items: [{ reference: 'a', amountMinor: 10_000, currency: 'MXN', status: 'completed' }],
    });
  });

  it('to a partner user completes in the reply', async () => {
    const { partner } = await connectedStandIn();
    expect(await partner.findUser('+525512340000')).toBeUndefined();
    expect(await partner.findUser('+13125550123')).toBeUndefined();
    const { partnerUserRef } = (await partner.findUser('+525512345678'))!;
    expect((await partner.submit(billOrder('a', { destination: { partnerUserRef } }))).status).toBe(
      'completed',
    );
  });

  it('cannot reuse a reference for another amount', async () => {
    const { billers } = await connectedStandIn();
    await billers.submit(billOrder('a'));
    await expect(billers.submit(billOrder('a', { amountMinor: 10_001 }))).rejects.toThrow('status 409');
  });

  it('stays cancelled when the cancel overtakes it', async () => {
    const { billers, control } = await connectedStandIn();
    await control('PUT /bills', { outcome: 'complete', delayMs: 0 });
    expect((await billers.cancel('a')).status).toBe('cancelled');
    expect((await billers.submit(billOrder('a'))).status).toBe('cancelled');
  });

  it('is not completed by its timer after a cancel', async () => {
    const { billers, notices } = await connectedStandIn();
    await billers.submit(billOrder('a'));
    await billers.cancel('a');
    await billers.submit(billOrder('b'));
    await eventually(() => expect(notices()).toMatchObject([{ reference: 'b', status: 'completed' }]));
    expect((await billers.poll('a'))?.status).toBe('cancelled');
  });

  it.each([
    ['ACCOUNT_NOT_FOUND', { destination: { ...CFE, accountNumber: '1' } }],
    ['ACCOUNT_NOT_FOUND', { destination: { ...CFE, billerId: 'nobody' } }],
    ['AMOUNT_REFUSED', { amountMinor: 99 }],
    ['AMOUNT_REFUSED', { amountMinor: 2_000_001 }],
    ['AMOUNT_REFUSED', { currency: 'USD' }],
    ['AMOUNT_REFUSED', { destination: { billerId: 'mx-naturgy-mexico', accountNumber: '12345678' } }],
  ])('is rejected as %s for %j', async (reason, changes) => {
    const { billers, control } = await connectedStandIn();
    await control('PUT /bills', { outcome: 'complete', delayMs: 0 });
    expect(await billers.submit(billOrder('a', changes))).toEqual({
      reference: 'a',
      status: 'rejected',
      reason,
    });
  });
});

describe('the outcome', () => {
  it('reject gives the chosen reason', async () => {
    const { billers, control, notices } = await connectedStandIn();
    await control('PUT /bills', { outcome: 'reject', delayMs: 1, reason: 'CLOSED' });
    await billers.submit(billOrder('a'));
    await eventually(() =>
      expect(notices()).toEqual([{ reference: 'a', status: 'rejected', reason: 'CLOSED' }]),
    );
  });

  it('silent pays but drops the connection', async () => {
    const { billers, control, notices } = await connectedStandIn();
    await control('PUT /bills', { outcome: 'silent' });
    await expect(billers.submit(billOrder('a'))).rejects.toThrow('UND_ERR_SOCKET');
    expect((await billers.poll('a'))?.status).toBe('completed');
    expect(notices()).toEqual([]);
  });

  it('down fails every call to that network alone, and takes nothing', async () => {
    const { billers, partner, control } = await connectedStandIn();
    await control('PUT /bills', { outcome: 'down' });
    await expect(billers.submit(billOrder('a'))).rejects.toThrow('status 503');
    await expect(billers.poll('a')).rejects.toThrow('status 503');
    await expect(billers.cancel('a')).rejects.toThrow('status 503');
    await expect(billers.catalog()).rejects.toThrow('status 503');
    expect(await partner.findUser('+525512345678')).toBeDefined();
    await control('PUT /bills', { outcome: 'complete' });
    expect(await billers.poll('a')).toBeUndefined();
  });
});

describe('settling a held payment', () => {
  async function held() {
    const sandbox = await connectedStandIn();
    await sandbox.control('PUT /bills', { outcome: 'hold' });
    await sandbox.billers.submit(billOrder('a'));
    return sandbox;
  }

  it.each([
    ['complete', 'complete', 200, 'completed', 2],
    ['complete', 'return', 200, 'returned', 2],
    ['complete', 'reject', 409, 'completed', 1],
    ['reject', 'reject', 200, 'rejected', 2],
    ['reject', 'complete', 409, 'rejected', 1],
    ['reject', 'return', 409, 'rejected', 1],
    ['return', 'complete', 409, 'returned', 1],
  ])('%s then %s answers %i and leaves it %s', async (first, second, httpStatus, status, noticeCount) => {
    const { billers, control, notices } = await held();
    expect(await control(`POST /payments/a/${first}`)).toMatchObject({ httpStatus: 200, delivered: true });
    expect(await control(`POST /payments/a/${second}`)).toMatchObject({ httpStatus });
    expect(notices()).toHaveLength(noticeCount);
    expect((await billers.cancel('a')).status).toBe(status);
  });

  it('is not what a stray notice does', async () => {
    const { billers, control, notices } = await held();
    await control('POST /payments/a/notice', { status: 'rejected' });
    expect(notices()).toEqual([{ reference: 'a', status: 'rejected' }]);
    expect((await billers.poll('a'))?.status).toBe('pending');
  });

  it('retries the same notice at the next server', async () => {
    const { control, standIn, wallet } = await held();
    const failing = await localServer(replyWith({}, 503));
    standIn.notifyAt([failing.url, wallet.url]);
    expect(await control('POST /payments/a/complete')).toMatchObject({ delivered: false });
    await eventually(() => expect(wallet.received).toHaveLength(1));
    expect(wallet.received[0].headers['webhook-id']).toBe(failing.received[0].headers['webhook-id']);
  });
});

describe('billers', () => {
  it('cover every category in five countries, and the first of each takes part payments', async () => {
    const catalog = await (await connectedStandIn()).billers.catalog();
    const byName = catalog.toSorted((one, other) => one.name.localeCompare(other.name));
    for (const country of ['US', 'MX', 'CA', 'GB', 'ES']) {
      for (const category of ['gas', 'electric', 'water', 'cable']) {
        for (const list of [catalog, byName]) {
          expect(
            list.find((biller) => biller.country === country && biller.category === category)?.partial,
          ).toBe(true);
        }
      }
    }
    for (const biller of catalog) expect(biller.accountExample).toMatch(new RegExp(biller.accountPattern));
  });

  it.each(
    Object.entries({
      'us-comed': [10],
      'us-peoples-gas': [13],
      'us-nicor-gas': [11],
      'us-xfinity': [16],
      'mx-cfe': [12],
      'mx-sacmex': [16],
      'mx-izzi': [8, 9, 10],
      'mx-megacable': [10],
    }),
  )('%s takes numbers of %j digits', (billerId, lengths) => {
    const pattern = new RegExp(CATALOG.find(({ id }) => id === billerId)!.accountPattern);
    expect([...Array(20).keys()].filter((length) => pattern.test('0'.repeat(length)))).toEqual(lengths);
  });

  it('show an amount due that falls with a payment and comes back with its return', async () => {
    const { billers, control } = await connectedStandIn();
    const due = () => billers.amountDue(CFE.billerId, CFE.accountNumber);
    await control('PUT /due', { ...CFE, amountMinor: 32_000, dueDate: '2030-01-18' });
    await control('PUT /bills', { outcome: 'hold' });
    await billers.submit(billOrder('a'));
    expect(await due()).toEqual({ amountMinor: 32_000, currency: 'MXN', dueDate: '2030-01-18' });
    await control('POST /payments/a/complete');
    await control('POST /payments/a/complete');
    expect((await due())?.amountMinor).toBe(22_000);
    await control('POST /payments/a/return');
    expect((await due())?.amountMinor).toBe(32_000);
    await control('PUT /due', { ...CFE, amountMinor: null });
    expect(await due()).toBeUndefined();
  });

  it('bill by the account number and the clock', async () => {
    const { billers, control } = await connectedStandIn();
    expect(await billers.amountDue('mx-cfe', '123456789099')).toBeUndefined();
    expect(await billers.amountDue('mx-cfe', '123456789088')).toEqual({ amountMinor: 0, currency: 'MXN' });
    const due = async () => (await billers.amountDue(CFE.billerId, CFE.accountNumber))!;
    const first = await due();
    expect(first.amountMinor).toBeGreaterThan(0);
    await control('POST /clock', { advanceSeconds: 30 * 86_400 });
    expect(Date.parse((await due()).dueDate!) - Date.parse(first.dueDate!)).toBe(30 * 86_400_000);
  });
});
