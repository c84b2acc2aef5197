import { readEmail } from '@wallet/core/identifiers';
import { readPhone } from '@wallet/core/phone';
import { batchedLookup } from '../../db/batcher';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { type Holder, maskedNameOf, requireOpenGate } from '../users/users';
import type { GuessGuard } from './guesses';

/** One side of a transfer, as the other side sees it. */
export interface Party {
  id: string;
  maskedName: string;
}

type Listed = Pick<Holder, 'id' | 'name' | 'email'> & { address: string };

const HOLDERS_BY_ADDRESS = `
  select email as address, id, name, email from users where email = any ($1::text[]) and employer_id is not null
  union all select phone, id, name, email from users where phone = any ($2::text[])`;

const STORED_PHONE = /^\+\d+$/;
const isEmail = (address: string): boolean => address.includes('@');

export function partyOf(user: Pick<Holder, 'id' | 'name' | 'email'>): Party {
  return { id: user.id, maskedName: maskedNameOf(user) };
}

/** Finds other wallet holders by phone number or e-mail address. */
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
    const recipient = await this.guard.search(sender, () => this.holderAt(to, sender.residenceCountry));
    if (recipient.id === sender.id)
      throw new Refusal('VALIDATION', 'That is your own wallet.', { field: 'to', reason: 'self' });
    return partyOf(recipient);
  }

  private async holderAt(to: string, homeCountry: string): Promise<Listed | undefined> {
    // Reading a phone number is slow, and one that is written as it is stored needs none.
    const asWritten = STORED_PHONE.test(to) ? await this.byAddress(to) : undefined;
    if (asWritten) return asWritten;
    const address = isEmail(to) ? readEmail(to) : readPhone(to, homeCountry);
    if (!address) throw Refusal.ofField('to', 'Must be a phone number or an e-mail address');
    return this.byAddress(address);
  }
}
