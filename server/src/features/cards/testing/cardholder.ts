import { randomUUID } from 'node:crypto';
import type { Card, Message } from '@wallet/core/contract';
import { type Answer, bodyOf, send, signedCall, type User } from '@wallet/testkit';
import type { Scene } from '@wallet/testkit/vitest';
import { HOOK_PATHS, type PurchaseAnswer } from '../../../providers/protocol';

/** What the issuer can say of one purchase. */
interface PlayedPurchase {
  reference: string;
  ask(amountMinor: number): Promise<PurchaseAnswer>;
  settle(amountMinor: number, settlementId?: string): Promise<void>;
  refund(amountMinor: number, refundId?: string): Promise<void>;
  void(): Promise<void>;
}

export interface Cardholder extends User {
  card: Card;
  /** On the first card. The wallet has not heard of it yet. */
  purchase(reference?: string): PlayedPurchase;
  /** One that has been asked about. */
  buy(amountMinor: number): Promise<PlayedPurchase>;
  /** The main account's balance, and what is owed. */
  standing(): Promise<[balanceMinor: number | undefined, owedMinor: number]>;
  told(kind: string): Promise<Message[]>;
}

/** Makes a signed call as the issuer, which must be answered with success. */
export async function asIssuer<Reply>(scene: Scene, path: string, message: object): Promise<Reply> {
  const { signingSecret } = scene.services.context.settings.providers.issuer;
  const answer: Answer = await send(scene.sandbox.url, signedCall(path, signingSecret, message));
  return bodyOf<Reply>(answer, path);
}

export function playedPurchase(
  scene: Scene,
  issuerRef: string | undefined,
  reference: string = randomUUID(),
): PlayedPurchase {
  const terms = { reference, issuerRef, merchant: 'La Chiquita' };
  const event = async (fields: object): Promise<void> =>
    void (await asIssuer(scene, HOOK_PATHS.purchaseEvent, { ...terms, ...fields }));
  return {
    reference,
    ask: (amountMinor) => asIssuer(scene, HOOK_PATHS.purchaseQuestion, { ...terms, amountMinor }),
    settle: (amountMinor, settlementId) => event({ type: 'settle', amountMinor, settlementId }),
    refund: (amountMinor, refundId = randomUUID()) => event({ type: 'refund', amountMinor, refundId }),
    void: () => event({ type: 'void' }),
  };
}

export async function newCardholder(scene: Scene, usdMinor: number): Promise<Cardholder> {
  const user = await scene.backstage.newUser({ usdMinor });
  const card = await user.call('GET /card');
  return {
    ...user,
    card,
    purchase: (reference) => playedPurchase(scene, card.issuerRef, reference),
    async buy(amountMinor) {
      const purchase = playedPurchase(scene, card.issuerRef);
      await purchase.ask(amountMinor);
      return purchase;
    },
    standing: async () => [(await user.balances()).USD, (await user.call('GET /card')).owedMinor],
    told: async (kind) => (await user.call('GET /messages')).items.filter((message) => message.kind === kind),
  };
}
