import { MAX_PAYEES } from '@wallet/core/limits';
import { newPayer, payeeAt } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock';

describe('payees and paying', () => {
  const scene = new Scene();
  const control = (route, body) => scene.backstage.control(route, body);
  const tryToPay = async (payer, amountMinor, changes, key) => {
    const answer = await payer.attempt('POST /bills/pay', {
      body: { ...payer.order, amountMinor, ...changes },
      key,
    });
    return answer.body;
  };
  const dueOf = async (payer) => (await payer.call('GET /payees/{id}/due', { params: payer.payee })).due;

  test('a biller that has left the catalog is not paid', async () => {
    const payer = await newPayer(scene.backstage);
    const before = await payer.balances();
    await scene.db.query('update billers set listed = false where id = $1', [payer.payee.billerId]);
    const refusal = await tryToPay(payer, 10_00);
    await scene.db.query('update billers set listed = true');
    expect([refusal.code, await payer.balances()]).toEqual(['BILLER_GONE', before]);
  });

  test('the catalog is marked as sample data and has the published formats', async () => {
    const { items } = await (await scene.backstage.newUser()).call('GET /billers');
    const lengths = Array.from({ length: 20 }, (_, length) => length);
    const digitsOf = ({ accountPattern }) =>
      lengths.filter((n) => new RegExp(accountPattern).test('1'.repeat(n)));
    expect(Object.fromEntries(items.map((biller) => [biller.name, digitsOf(biller)]))).toMatchObject({
      ComEd: [10],
      'Peoples Gas': [13],
      'Nicor Gas': [11],
      Xfinity: [16],
      CFE: [12],
      SACMEX: [16],
      izzi: [8, 9, 10],
      Megacable: [10],
    });
    expect(items.filter(({ sample }) => !sample)).toEqual([]);
  });

  test('a pasted number is cleaned and checked, and a second add points to the first', async () => {
    const payer = await newPayer(scene.backstage, 'mx-cfe', ' 0012-3456\u00a07890 ');
    const add = (body) => payer.call('POST /payees', { body });
    expect(payer.payee.accountNumber).toBe('001234567890');
    expect(await add(payeeAt('mx-cfe', '001234567890'))).toMatchObject({
      id: payer.payee.id,
      alreadySaved: true,
    });
    for (const wrong of ['00123456789', '0012345678901', '00123456789O'])
      await expect(add(payeeAt('mx-cfe', wrong))).rejects.toThrow('ACCOUNT_NUMBER_INVALID');
    await expect(add({ ...payeeAt('mx-cfe'), category: 'gas' })).rejects.toThrow('VALIDATION');
    expect((await payer.call('GET /payees')).items).toHaveLength(1);
  });

  test('editing or removing a payee changes no past receipt', async () => {
    const payer = await newPayer(scene.backstage, 'us-comed');
    const edit = (body) => payer.call('PATCH /payees/{id}', { params: payer.payee, body });
    await edit({ beneficiaryName: 'Mamá' });
    const receipt = await payer.receipt(await payer.payAndHold(10_00));
    expect(receipt.bill).toMatchObject({ accountLast4: '6789', beneficiaryName: 'Mamá' });

    await payer.call('POST /payees', { body: payeeAt('us-comed', '2222222222') });
    await expect(edit({ accountNumber: '22222-22222' })).rejects.toThrow('DUPLICATE_PAYEE');
    await expect(edit({ accountNumber: '1' })).rejects.toThrow('ACCOUNT_NUMBER_INVALID');
    const edited = await edit({ accountNumber: '11111-11111', beneficiaryName: null });
    expect([edited.accountNumber, edited.beneficiaryName]).toEqual(['1111111111', undefined]);
    await payer.call('DELETE /payees/{id}', { params: payer.payee });

    expect(await payer.receipt(receipt.id)).toEqual(receipt);
    expect(await tryToPay(payer, 11_00)).toMatchObject({ code: 'NOT_FOUND' });
    const again = await payer.call('POST /payees', { body: payeeAt('us-comed', '1111111111') });
    expect(again.id).not.toBe(payer.payee.id);
  });

  test("another user's payee cannot be seen, changed or paid", async () => {
    const [owner, other] = [await newPayer(scene.backstage), await newPayer(scene.backstage, 'us-comed')];
    const params = owner.payee;
    await expect(other.call('GET /payees/{id}/due', { params })).rejects.toThrow('NOT_FOUND');
    await expect(other.call('PATCH /payees/{id}', { params, body: {} })).rejects.toThrow('NOT_FOUND');
    await expect(other.call('DELETE /payees/{id}', { params })).rejects.toThrow('NOT_FOUND');
    const body = { ...other.order, payeeId: params.id, amountMinor: 10_00 };
    for (const route of ['POST /bills/quote', 'POST /bills/pay'])
      await expect(other.call(route, { body })).rejects.toThrow('NOT_FOUND');
  });

  test('payees are limited', async () => {
    const payer = await newPayer(scene.backstage, 'us-comed');
    const answers = await Promise.all(
      Array.from({ length: MAX_PAYEES }, (_, n) =>
        payer.attempt('POST /payees', { body: payeeAt('us-comed', `${1e9 + n}`) }),
      ),
    );
    expect(answers.map(({ outcome }) => outcome).filter((outcome) => outcome !== 'OK')).toEqual(['LIMIT']);
  });

  test("the biller's minimum and maximum, and the balance, are kept to", async () => {
    const payer = await newPayer(scene.backstage, 'us-comed');
    expect((await tryToPay(payer, 99)).details).toMatchObject({ reason: 'minimum', limitMinor: 1_00 });
    expect((await tryToPay(payer, 20_000_01)).details).toMatchObject({
      reason: 'maximum',
      limitMinor: 20_000_00,
    });
    expect(await tryToPay(payer, 20_000_00)).toMatchObject({ code: 'INSUFFICIENT_FUNDS' });
    expect(await tryToPay(payer, 1_00)).toMatchObject({ status: 'pending', feeMinor: 0 });
    expect(await payer.balances()).toEqual({ USD: 99_00 });
  });

  test('a full-amount-only biller gets what is due, unless the look-up fails', async () => {
    const payer = await newPayer(scene.backstage, 'mx-siapa-guadalajara');
    const { billerId, accountNumber } = payer.payee;
    await control('PUT /control/due', {
      billerId,
      accountNumber,
      amountMinor: 312_00,
      dueDate: '2030-01-15',
    });
    await control('PUT /control/bills', { outcome: 'hold' });
    expect(await dueOf(payer)).toEqual({ amountMinor: 312_00, currency: 'MXN', dueDate: '2030-01-15' });
    await expect(payer.pay(311_99)).rejects.toThrow('fullAmountOnly');
    expect(await payer.pay(312_00)).toMatchObject({ status: 'pending', counterAmountMinor: 312_00 });

    await control('PUT /control/bills', { outcome: 'down' });
    expect(await dueOf(payer)).toBeNull();
    expect(await payer.pay(311_99, { allowDuplicate: true })).toMatchObject({ status: 'pending' });
  });

  test('a repeat within 24 hours needs a second confirmation, unless the first failed', async () => {
    const payer = await newPayer(scene.backstage, 'us-comed', '1111111199');
    const failed = await payer.payAndHold(10_00);
    await payer.cancel(failed);
    const first = await tryToPay(payer, 10_00, {}, 'first');
    expect(await tryToPay(payer, 10_00, {}, 'first')).toEqual(first);
    const warning = { code: 'DUPLICATE_PAYMENT', details: { existingId: first.id, at: first.createdAt } };
    expect(await tryToPay(payer, 10_00)).toMatchObject(warning);

    await payer.call('DELETE /payees/{id}', { params: payer.payee });
    const add = async (number) =>
      (await payer.call('POST /payees', { body: payeeAt('us-comed', number) })).id;
    const [payeeId, neighbour] = [await add('1111111199'), await add('2222222222')];
    expect(await tryToPay(payer, 10_00, { payeeId })).toMatchObject(warning);
    await payer.pay(10_01, { payeeId });
    await payer.pay(10_00, { payeeId: neighbour });
    const second = await payer.pay(10_00, { payeeId, allowDuplicate: true });
    for (const { id } of [first, second]) await scene.sendNotice({ reference: id, status: 'completed' });

    scene.stopClockAt(Date.parse(second.createdAt) + DAY_MS - 1);
    expect(await tryToPay(payer, 10_00, { payeeId })).toMatchObject({ details: { existingId: second.id } });
    scene.stopClockAt(Date.parse(second.createdAt) + DAY_MS);
    await payer.pay(10_00, { payeeId });
    expect(await payer.balances()).toEqual({ USD: 49_99 });
  });

  test('of equal payments sent at once, one is made', async () => {
    const payer = await newPayer(scene.backstage, 'us-comed');
    const answers = await Promise.all([1, 2, 3].map(() => tryToPay(payer, 10_00)));
    expect(answers.map(({ code }) => code).sort()).toEqual([
      'DUPLICATE_PAYMENT',
      'DUPLICATE_PAYMENT',
      undefined,
    ]);
  });

  test('across currencies a bill needs its own live, unused quote', async () => {
    const payer = await newPayer(scene.backstage);
    const quote = await payer.call('POST /bills/quote', { body: { ...payer.order, amountMinor: 500_00 } });
    const withQuote = { quoteId: quote.id, allowDuplicate: true };
    expect(await tryToPay(payer, 500_00)).toMatchObject({ code: 'VALIDATION' });
    expect(await tryToPay(payer, 600_00, withQuote)).toMatchObject({ code: 'VALIDATION' });
    scene.stopClockAt(Date.parse(quote.expiresAt));
    expect(await tryToPay(payer, 500_00, withQuote)).toMatchObject({ code: 'QUOTE_EXPIRED' });
    scene.stopClockAt(Date.parse(quote.expiresAt) - 1);
    expect(await tryToPay(payer, 500_00, withQuote)).toMatchObject({
      amountMinor: 28_06,
      counterAmountMinor: 500_00,
    });
    expect(await tryToPay(payer, 500_00, withQuote)).toMatchObject({ code: 'QUOTE_USED' });
    expect(await payer.balances()).toEqual({ USD: 71_94 });
  });

  test('with rates down, only a bill that needs a rate is refused', async () => {
    const [atHome, abroad] = [await newPayer(scene.backstage, 'us-comed'), await newPayer(scene.backstage)];
    await control('PUT /control/rates', { down: true });
    await expect(abroad.pay(500_00)).rejects.toThrow('RATES_UNAVAILABLE');
    expect(await atHome.pay(50_00)).toMatchObject({ status: 'pending' });
  });
});
