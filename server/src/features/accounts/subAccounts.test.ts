import { atOnce, tally } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('sub-accounts', () => {
  const scene = new Scene();
  const open = (user, name) =>
    user.call('POST /sub-accounts', { body: { name, currency: 'USD', goalMinor: 50_00 } });
  const move = (user, { id }, direction, amountMinor) =>
    user.attempt('POST /sub-accounts/{id}/move', { body: { direction, amountMinor }, params: { id } });
  const remove = (user, { id }) => user.attempt('DELETE /sub-accounts/{id}', { params: { id } });

  test('one is filled, renamed, emptied and only then deleted', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 30_00 });
    const rent = await open(ana, 'Rent');
    expect((await move(ana, rent, 'in', 30_01)).outcome).toBe('INSUFFICIENT_FUNDS');
    await move(ana, rent, 'in', 10_00);
    const patch = (body) => ana.call('PATCH /sub-accounts/{id}', { params: { id: rent.id }, body });
    expect(await patch({ name: 'Home' })).toMatchObject({ name: 'Home', goalMinor: 50_00 });
    expect(await patch({ goalMinor: null })).not.toHaveProperty('goalMinor');
    expect(await ana.balances()).toEqual({ USD: 20_00, Home: 10_00 });

    expect((await remove(ana, rent)).body.message).toBe('Move funds out first');
    await move(ana, rent, 'out', 10_00);
    expect((await remove(ana, rent)).outcome).toBe('OK');
    expect((await move(ana, rent, 'in', 1_00)).outcome).toBe('NOT_FOUND');
    expect((await remove(ana, { id: ana.mainAccountId })).outcome).toBe('NOT_FOUND');
    expect(await ana.balances()).toEqual({ USD: 30_00 });
  });

  test('a race cannot make an eleventh', async () => {
    const ana = await scene.backstage.newUser();
    const answers = await atOnce(15, (turn) =>
      ana.attempt('POST /sub-accounts', { body: { name: `S${turn}`, currency: 'EUR' } }),
    );
    expect(tally(answers)).toEqual({ OK: 10, LIMIT: 5 });
  });

  test('a move that races a delete leaves no money in a deleted account', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 30_00 });
    for (let round = 0; round < 5; round += 1) {
      const sub = await open(ana, `S${round}`);
      expect(tally(await Promise.all([move(ana, sub, 'in', 1_00), remove(ana, sub)])).OK).toBe(1);
    }
    expect(Object.values(await ana.balances()).reduce((sum, minor) => sum + minor)).toBe(30_00);
  });

  test('activity pages skip and repeat no row while new ones arrive, under any filter', async () => {
    const ana = await scene.backstage.newUser({ usdMinor: 100_00 });
    const [rent, school] = [await open(ana, 'Rent'), await open(ana, 'School')];
    for (let cents = 1; cents <= 14; cents += 1) await move(ana, cents % 2 ? rent : school, 'in', cents);

    const amounts = [];
    let cursor;
    do {
      const query = { accountId: rent.id, type: 'internal', status: 'completed', limit: 3, cursor };
      const page = await ana.call('GET /transactions', { query });
      amounts.push(...page.items.map(({ amountMinor }) => amountMinor));
      cursor = page.nextCursor;
      await move(ana, rent, 'in', 99);
    } while (cursor);
    expect(amounts).toEqual([13, 11, 9, 7, 5, 3, 1]);
  });
});
