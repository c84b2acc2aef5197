import { Scene } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';

const scene = new Scene();

const open = (user, name, currency = 'USD') =>
  user.attempt('POST /sub-accounts', { body: { name, currency } });
const rename = (user, id, name) =>
  user.attempt('PATCH /sub-accounts/{id}', { params: { id }, body: { name } });

it("refuses another open account's name, however it is written", async () => {
  const ana = await scene.backstage.newUser();
  const { id } = (await open(ana, 'Para Mamá')).body;
  const trip = (await open(ana, 'Trip')).body;
  for (const name of ['PARA MAMÁ', 'para  mama\u0301\u200b', 'main']) {
    expect((await open(ana, name, 'MXN')).outcome).toBe('NAME_TAKEN');
    expect((await rename(ana, trip.id, name)).outcome).toBe('NAME_TAKEN');
  }
  expect((await open(ana, '\u200b')).outcome).toBe('VALIDATION');
  expect((await rename(ana, id, 'para mamá')).status).toBe(200);
  await ana.call('DELETE /sub-accounts/{id}', { params: { id } });
  expect((await open(ana, 'Para Mamá')).status).toBe(200);
});

it('gives a name to one of two who ask at once', async () => {
  const ana = await scene.backstage.newUser();
  const answers = await Promise.all([open(ana, 'Rent'), open(ana, 'rent')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('lets a name block no credit, and leaves a shared name editable', async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 10_00 });
  const { id } = (await open(ana, 'MXN')).body;
  expect((await ana.confirm(await ana.quote(10_00))).status).toBe(200);
  const body = { name: 'MXN', goalMinor: 5_00 };
  expect(await ana.call('PATCH /sub-accounts/{id}', { params: { id }, body })).toMatchObject(body);
});

it('keeps on a receipt the name that the account had', async () => {
  const ana = await scene.backstage.newUser({ usdMinor: 10_00 });
  const { id } = (await open(ana, 'Rent')).body;
  const body = { direction: 'in', amountMinor: 1_00 };
  const moved = await ana.call('POST /sub-accounts/{id}/move', { params: { id }, body });
  await rename(ana, id, 'Trip');
  expect(await ana.receipt(moved.id)).toMatchObject({ creditAccountName: 'Rent', counterpartyName: 'Rent' });
});
