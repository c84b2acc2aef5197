import { atOnce, until } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '../../clock';
import { closeCard, replaceCard } from './operator';
import { newCardholder, playedPurchase } from './testing/cardholder';

const scene = new Scene();
const replace = (user, more = {}) => user.call('POST /card/replace', { body: { reason: 'stolen', ...more } });
const ordersDone = () =>
  until('the issuer has filled every order', async () => {
    await scene.skipBackOff('card_orders');
    return (await scene.db.query('select from card_orders where not done')).length === 0;
  });
const newCard = (user) => ordersDone().then(() => user.call('GET /card'));

async function issuerDown() {
  const set = (down) => scene.backstage.control('PUT /control/issuer', { down });
  await set(true);
  onTestFinished(() => set(false));
  return () => set(false);
}

test('closes the card at once with the issuer down, and links one new card when it is back', async () => {
  const ana = await newCardholder(scene, 100_00);
  const held = await ana.buy(10_00);
  const back = await issuerDown();
  const replies = await atOnce(3, () => replace(ana));
  expect(replies).toMatchObject(Array(3).fill({ id: ana.card.id, status: 'closed', replacing: true }));
  expect(await ana.purchase().ask(1_00)).toEqual({ approved: false, reason: 'CLOSED' });
  expect(await ana.call('GET /card')).toEqual(replies[0]);

  await back();
  const card = await newCard(ana);
  expect(card).toMatchObject({ status: 'active', replacing: false });
  expect(await replace(ana, { cardId: ana.card.id })).toEqual(card);
  expect(await playedPurchase(scene, card.issuerRef).ask(1_00)).toEqual({ approved: true });
  expect(await ana.purchase().ask(1_00)).toEqual({ approved: false, reason: 'CLOSED' });
  await held.settle(12_00);
  await ana.purchase().settle(50_00);
  expect(await ana.standing()).toEqual([87_00, 0]);
  expect(await ana.told('cardReady')).toHaveLength(1);
  expect((await scene.backstage.control('GET /control/cards')).items).toContainEqual(
    expect.objectContaining({ issuerRef: ana.card.issuerRef, closed: true }),
  );
});

test('never links a closed reference again', async () => {
  const ana = await newCardholder(scene, 0);
  const { issuerRef, last4 } = ana.card;
  const asked = vi
    .spyOn(scene.services.context.providers.issuer, 'replaceCard')
    .mockResolvedValueOnce({ issuerRef, last4 });
  onTestFinished(() => asked.mockRestore());
  await replace(ana);
  expect((await newCard(ana)).issuerRef).not.toBe(issuerRef);
  expect(new Set(asked.mock.calls.map(String)).size).toBe(1);
});

test('gives three new cards in 30 days, still closes a fourth, and leaves the next to the operator', async () => {
  const ana = await newCardholder(scene, 0);
  for (let count = 0; count < 3; count += 1) {
    await replace(ana);
    expect((await newCard(ana)).status).toBe('active');
  }
  expect(await replace(ana)).toMatchObject({ status: 'closed', replacing: false });
  expect((await newCard(ana)).status).toBe('closed');
  await replaceCard(scene.desk, ana.email);
  expect((await newCard(ana)).status).toBe('active');
  expect(await ana.told('cardChanged')).toHaveLength(1);

  await scene.backstage.advance(30 * DAY_MS + 1000);
  await ana.signInAgain();
  expect((await replace(ana)).replacing).toBe(true);
  await ordersDone();
});

test("the operator's closing calls off a new card, and the holder cannot undo it", async () => {
  const ana = await newCardholder(scene, 0);
  const back = await issuerDown();
  await replace(ana);
  await closeCard(scene.desk, ana.email);
  await back();
  expect(await newCard(ana)).toMatchObject({ id: ana.card.id, status: 'closed', replacing: false });
  expect((await ana.attempt('POST /card/replace', { body: { reason: 'lost' } })).outcome).toBe('CARD_CLOSED');
});

test('passes the expiry and security code through, 30 times an hour', async () => {
  const ana = await newCardholder(scene, 0);
  const shown = await atOnce(30, () => ana.call('POST /card/reveal'));
  expect(`${shown[0].expiry} ${shown[0].securityCode}`).toMatch(/^\d\d\/\d\d \d{3}$/);
  expect((await ana.attempt('POST /card/reveal')).outcome).toBe('RATE_LIMITED');
});
