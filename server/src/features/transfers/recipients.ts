import { readEmail } from '@wallet/core/identifiers';
import { readPhone } from '@wallet/core/phone';
import { batchedLookup } from '../../db/batcher';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { type Holder, maskedNameOf, requireOpenGate } from '../users/users';
import { searchWithoutGuessing } from './guesses';

/** One side of a transfer, as the other side sees it. */
export interface Party {
  id: string;
  maskedName: string;
}

type Listed = Pick<Holder, 'id' | 'name' | 'email' | 'phone'>;
type FindListed = (address: string) => Promise<Listed | undefined>;

export function partyOf(user: Pick<Holder, 'id' | 'name' | 'email'>): Party {
  return { id: user.id, maskedName: maskedNameOf(user) };
}

/** Finds other wallet holders by phone number or e-mail address. */
export class Recipients {
  private readonly byEmail = this.lookupBy('email');
  private readonly byPhone = this.lookupBy('phone');

  constructor(private readonly context: Context) {}

  async find(sender: Holder, to: string): Promise<Party> {
    requireOpenGate(sender, this.context.settings.gate);
    const isEmail = to.includes('@');
    const address = isEmail ? readEmail(to) : readPhone(to, sender.residenceCountry);
    if (!address) throw Refusal.ofField('to', 'Must be a phone number or an e-mail address');

    const search = isEmail ? this.byEmail : this.byPhone;
    const recipient = await searchWithoutGuessing(this.context, sender, () => search(address));
    if (recipient.id === sender.id)
      throw new Refusal('VALIDATION', 'That is your own wallet.', { field: 'to', reason: 'self' });
    return partyOf(recipient);
  }

  private lookupBy(column: 'email' | 'phone'): FindListed {
    const sql = `select id, name, email, phone from users
                 where ${column} = any ($1::text[]) and employer_id is not null`;
    return batchedLookup(
      (addresses) => this.context.db.query<Listed>(sql, [addresses]),
      (user) => user[column],
    );
  }
}
