import type { XBorderRecipient, XBorderRecipientPaid } from '@wallet/core/contract';
import { maskName } from '@wallet/core/identifiers';
import { readPhone } from '@wallet/core/phone';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import { defineTable, indexBy } from '../../db/table';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import type { GuessGuard } from '../transfers/guesses';
import { lastPayments, toLastPayment } from '../transfers/lastPayments';
import type { Holder } from '../users/users';

const recipients = defineTable<XBorderRecipient>('xborder_recipients', {
  id: 'uuid',
  userId: 'uuid',
  phone: 'text',
  partnerUserRef: 'text',
  maskedName: 'text',
});

/** Asks the partner each time, since a number can pass to someone else. The full name is never stored. */
export async function lookUpRecipient(
  { db, providers }: Context,
  guard: GuessGuard,
  user: Holder,
  typedPhone: string,
): Promise<XBorderRecipient> {
  const phone = readPhone(typedPhone, 'MX');
  if (!phone?.startsWith('+52')) throw Refusal.ofField('phone', 'Must be a Mexican phone number');
  const person = await guard.search(user, () => providers.partner.findUser(phone));
  const [recipient] = await db.query<XBorderRecipient>(
    `insert into xborder_recipients (id, user_id, phone, partner_user_ref, masked_name) values ($1, $2, $3, $4, $5)
     on conflict (user_id, phone, partner_user_ref) do update set masked_name = $5 returning ${recipients.columns}`,
    [newId(), user.id, phone, person.partnerUserRef, maskName(person.name)],
  );
  return found(recipient);
}

export async function recipientById(db: Queryable, id: string): Promise<XBorderRecipient | undefined> {
  return (await db.query<XBorderRecipient>(`${recipients.select} where id = $1`, [id]))[0];
}

/** A number that has passed to someone else is listed once, as last paid. */
export async function recipientsPaid(db: Queryable, userId: string): Promise<XBorderRecipientPaid[]> {
  const payments = await lastPayments(db, userId, 'xborder');
  const rows = await db.query<XBorderRecipient>(`${recipients.select} where id = any ($1::uuid[])`, [
    payments.map(({ counterpartyId }) => counterpartyId),
  ]);
  const byId = indexBy(rows, ({ id }) => id);
  const byPhone = new Map<string, XBorderRecipientPaid>();
  for (const payment of payments) {
    const recipient = byId.get(payment.counterpartyId ?? '');
    if (recipient && !byPhone.has(recipient.phone))
      byPhone.set(recipient.phone, { ...recipient, last: toLastPayment(payment) });
  }
  return [...byPhone.values()];
}

export async function recipientsOfQuotes(
  db: Queryable,
  quoteIds: string[],
): Promise<Map<string, XBorderRecipient>> {
  const rows = await db.query<XBorderRecipient>(
    `${recipients.select} where id = any (array(select target_id from quotes where id = any ($1::uuid[])))`,
    [quoteIds],
  );
  return indexBy(rows, ({ id }) => id);
}
