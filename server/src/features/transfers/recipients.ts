import { id as idField, type UserPaid } from '@wallet/core/contract';
import { readEmail } from '@wallet/core/identifiers';
import { readPhone } from '@wallet/core/phone';
import { batchedLookup } from '../../db/batcher';
import { anyOf, indexBy } from '../../db/table';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { type Holder, maskedNameOf, requireOpenGate } from '../users/users';
import type { GuessGuard } from './guesses';
import { lastPayments, toLastPayment } from './lastPayments';

/** One side of a transfer, as the other side sees it. */
export interface Party {
  id: string;
  maskedName: string;
}

type Named = Pick<Holder, 'id' | 'name' | 'email'>;
type Listed = Named & { address: string };

const NOT_CLOSED = `wallet_status <> 'closed'`;

const HOLDERS_BY_ADDRESS = `
  select email as address, id, name, email from users where email = ${anyOf(1, 'text')} and employer_id is not null and ${NOT_CLOSED}
  union all select phone, id, name, email from users where phone = ${anyOf(2, 'text')} and ${NOT_CLOSED}`;

const HOLDER_PAID_BEFORE = `
  select id, name, email from users where id = $2 and ${NOT_CLOSED}
    and exists (select from transactions where user_id = $1 and type = 'p2p_out' and counterparty_id = $2)`;

const STORED_PHONE = /^\+\d+$/;
const isEmail = (address: string): boolean => address.includes('@');

export function partyOf(user: Named): Party {
  return { id: user.id, maskedName: maskedNameOf(user) };
}

/** Finds other wallet holders by phone number or e-mail address, or by id if they were paid before. */
export class Recipients {
  private readonly byAddress = batchedLookup(
    (addresses) =>
      this.context.db.query<Listed>(HOLDERS_BY_ADDRESS, [
        addresses.filter(isEmail),
        addresses.filter((address) => !isEmail(address)),
      ]),
    ({ address }) => address,
  );

  constructor(
    private readonly context: Context,
    private readonly guard: GuessGuard,
  ) {}

  async find(sender: Holder, to: string): Promise<Party> {
    requireOpenGate(sender, this.context.settings.gate);
    const recipient = await this.guard.search(sender, () => this.holderAt(to, sender));
    if (recipient.id === sender.id)
      throw new Refusal('VALIDATION', 'That is your own wallet.', { field: 'to', reason: 'self' });
    return partyOf(recipient);
  }

  /** They are named by id, so that the list gives away no phone or address that the sender did not have. */
  async paidBy(userId: string): Promise<UserPaid[]> {
    const { db } = this.context;
    const payments = await lastPayments(db, userId, 'p2p_out');
    const holders = await db.query<Named>(
      `select id, name, email from users where id = any ($1::uuid[]) and ${NOT_CLOSED}`,
      [payments.map(({ counterpartyId }) => counterpartyId)],
    );
    const byId = indexBy(holders, ({ id }) => id);
    return payments.flatMap((payment) => {
      const holder = byId.get(payment.counterpartyId ?? '');
      return holder ? { to: holder.id, maskedName: maskedNameOf(holder), last: toLastPayment(payment) } : [];
    });
  }

  private async holderAt(to: string, sender: Holder): Promise<Named | undefined> {
    // Reading a phone number is slow, and one that is written as it is stored needs none.
    const asWritten = STORED_PHONE.test(to) ? await this.byAddress(to) : undefined;
    if (asWritten) return asWritten;
    const id = isEmail(to) ? undefined : idField.safeParse(to).data;
    if (id) return (await this.context.db.query<Named>(HOLDER_PAID_BEFORE, [sender.id, id]))[0];
    const address = isEmail(to) ? readEmail(to) : readPhone(to, sender.residenceCountry);
    if (!address) throw Refusal.ofField('to', 'Must be a phone number or an e-mail address');
    // Release 1.0.0 let two wallets differ only in invisible characters.
    const exact =
      isEmail(to) && to.toLowerCase() !== address ? await this.byAddress(to.toLowerCase()) : undefined;
    return exact ?? this.byAddress(address);
  }
}
