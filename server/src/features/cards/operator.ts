import { Refusal } from '../../refusal';
import type { Desk } from '../operator/desk';
import { changeHolder } from '../users/operator';

/** The issuer asks about each purchase, so a closed card is declined without its being told. */
export function closeCard(desk: Desk, who: string): Promise<string> {
  return changeHolder(desk, who, async (tx, { id, email }) => {
    const [card] = await tx.query<{ last4: string; issuerRef: string }>(
      `update cards set status = 'closed' where user_id = $1 returning last4, issuer_ref as "issuerRef"`,
      [id],
    );
    if (!card) throw new Refusal('NOT_FOUND', `${email} has no card.`);
    return `Closed the card of ${email}, ending ${card.last4}, which the issuer knows as ${card.issuerRef}`;
  });
}
