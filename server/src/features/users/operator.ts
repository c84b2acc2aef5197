import { id as idField, type KycStatus } from '@wallet/core/contract';
import { readEmail } from '@wallet/core/identifiers';
import { readPhone } from '@wallet/core/phone';
import type { Database, Queryable } from '../../db/database';
import { announcer } from '../../ledger/announcements';
import { Refusal } from '../../refusal';
import { readWhereabouts } from '../enrollment/application';
import { tellIn } from '../messages/tell';
import { type WalletChange, walletChanged } from './messages';
import { type Holder, isHolder, type UserRow, users } from './users';
import { act, type Desk } from '../operator/desk';

export interface HolderSummary extends Holder {
  employerCode: string;
  card: string;
  sessions: bigint;
}

const saveDetails = users.update('id', ['email', 'phone', 'residenceCountry', 'residenceState', 'kycStatus']);

/** `who` is an id, an e-mail address or a phone number. Locks the wallet until `tx` ends. */
export async function lockHolder(tx: Queryable, who: string): Promise<Holder> {
  const [user] = await tx.query<UserRow>(
    `${users.select} where id = $1 or email in ($2, $4) or phone = $3
     order by email = $4 desc limit 1 for no key update`,
    [
      idField.safeParse(who).data ?? null,
      readEmail(who) ?? null,
      readPhone(who, 'US') ?? null,
      who.trim().toLowerCase(),
    ],
  );
  if (!user || !isHolder(user))
    throw new Refusal('NOT_FOUND', `No wallet has the id, e-mail address or phone number ${who}.`);
  return user;
}

export function changeHolder(
  desk: Desk,
  who: string,
  change: (tx: Queryable, holder: Holder) => Promise<string>,
): Promise<string> {
  return act(desk, async (tx) => {
    const holder = await lockHolder(tx, who);
    return { subjectId: holder.id, description: await change(tx, holder) };
  });
}

function changeAndTell(
  desk: Desk,
  who: string,
  change: WalletChange,
  make: (tx: Queryable, holder: Holder) => Promise<string>,
): Promise<string> {
  return changeHolder(desk, who, async (tx, holder) => {
    const description = await make(tx, holder);
    await tellIn(tx, desk.clock.now(), walletChanged, [{ userId: holder.id, facts: { change } }]);
    await announcer(tx)([[holder.id, 'wallet.changed', 'profile']]);
    return description;
  });
}

/** Servers hear of it at the commit, and close the user's sockets. */
async function signOutEverywhere(tx: Queryable, userId: string): Promise<number> {
  const ended = await tx.query('delete from sessions where user_id = $1 returning 1', [userId]);
  await announcer(tx)([[userId, 'wallet.changed', 'sessions']]);
  return ended.length;
}

/** The address is the only key to a wallet, so whoever was signed in with the old one is signed out. */
export function changeEmail(desk: Desk, who: string, email: string): Promise<string> {
  return changeAndTell(desk, who, 'email', async (tx, holder) => {
    const [other] = await tx.query<UserRow>(`${users.select} where email = $1 and id <> $2 for update`, [
      email,
      holder.id,
    ]);
    if (other && isHolder(other)) throw new Refusal('VALIDATION', `${email} belongs to another wallet.`);
    // People try their new address before they ask for help, which leaves a user with no wallet.
    if (other) {
      await signOutEverywhere(tx, other.id);
      await tx.query('delete from users where id = $1', [other.id]);
    }
    await saveDetails(tx, [{ ...holder, email }]);
    await signOutEverywhere(tx, holder.id);
    return `Changed the e-mail address ${holder.email} to ${email}, and ended its sessions`;
  });
}

export function changePhone(desk: Desk, who: string, typedPhone: string): Promise<string> {
  return changeAndTell(desk, who, 'phone', async (tx, holder) => {
    const phone = readPhone(typedPhone, holder.residenceCountry);
    if (!phone) throw Refusal.ofField('phone', 'Must be a phone number');
    const others = await tx.query('select id from users where phone = $1 and id <> $2', [phone, holder.id]);
    if (others.length > 0) throw new Refusal('PHONE_TAKEN');
    await saveDetails(tx, [{ ...holder, phone }]);
    return `Changed the phone of ${holder.email} from ${holder.phone} to ${phone}`;
  });
}

export function residenceText(place: Pick<Holder, 'residenceCountry' | 'residenceState'>): string {
  return [place.residenceCountry, place.residenceState].filter(Boolean).join('-');
}

export function changeResidence(
  desk: Desk,
  who: string,
  country: string,
  state: string | undefined,
): Promise<string> {
  return changeAndTell(desk, who, 'residence', async (tx, holder) => {
    const place = readWhereabouts(country, state);
    await saveDetails(tx, [{ ...holder, ...place }]);
    return `Changed the residence of ${holder.email} from ${residenceText(holder)} to ${residenceText(place)}`;
  });
}

export function changeKycStatus(desk: Desk, who: string, kycStatus: KycStatus): Promise<string> {
  return changeAndTell(desk, who, 'kyc', async (tx, holder) => {
    await saveDetails(tx, [{ ...holder, kycStatus }]);
    return `Changed the KYC status of ${holder.email} from ${holder.kycStatus} to ${kycStatus}`;
  });
}

export function endSessions(desk: Desk, who: string): Promise<string> {
  return changeAndTell(desk, who, 'signedOut', async (tx, { id, email }) => {
    await tx.query(`delete from sign_in_codes where audience = 'user' and email = $1`, [email]);
    return `Ended the sessions of ${email} (${await signOutEverywhere(tx, id)})`;
  });
}

export function describeHolder(db: Database, who: string, now: Date): Promise<HolderSummary> {
  return db.transaction(async (tx) => {
    const holder = await lockHolder(tx, who);
    const [more] = await tx.query<Omit<HolderSummary, keyof Holder>>(
      `select (select code from employers where id = $2) as "employerCode",
              (select last4 || ', ' || status from cards where user_id = $1 order by seq desc limit 1) as card,
              (select count(*) from sessions where user_id = $1 and expires_at > $3) as sessions`,
      [holder.id, holder.employerId, now],
    );
    return { ...holder, ...more } as HolderSummary;
  });
}
