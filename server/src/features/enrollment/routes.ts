import type { User } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { DAY_MS, HOUR_MS } from '../../clock';
import { newId } from '../../db/ids';
import type { ThrottleRule } from '../../db/throttles';
import type { IssuedCard } from '../../providers/protocol';
import { found, Refusal } from '../../refusal';
import { cards } from '../cards/cards';
import type { Context } from '../context';
import { forgetRelease, releasedClaimsOf } from '../employers/claims';
import { rosterEntries } from '../employers/rosterEntries';
import type { Call, Handlers } from '../handler';
import type { Reply } from '../../ledger/replies';
import { type Holder, isHolder, toUser, users, usersById } from '../users/users';
import {
  type Application,
  entriesHeldBy,
  entryName,
  fitsEntry,
  offeredEntries,
  readApplication,
} from './application';
import { disputeClaim } from './disputes';

const FAILURES_PER_USER: ThrottleRule = { name: 'enroll', limit: 5, windowMs: HOUR_MS };
const FAILURES_PER_ENTRY: ThrottleRule = { name: 'enroll-as', limit: 10, windowMs: DAY_MS };

const claimEntry = rosterEntries.update('id', ['claimedBy']);
const saveEnrollment = users.update('id', [
  'employerId',
  'employeeId',
  'name',
  'dob',
  'phone',
  'residenceCountry',
  'residenceState',
  'kycStatus',
]);

/** `card` is there if the application matched when first checked. */
type Enrolling = Call<'POST /enroll'> & { application: Application; card: IssuedCard | undefined };

export function enrollmentRoutes({
  db,
  money,
  providers,
  throttles,
  settings,
}: Context): Handlers<'POST /enroll'> {
  const enroll = money.define({
    load: (tx, calls: Enrolling[]) =>
      Promise.all([
        usersById(
          tx,
          calls.map(({ actorId }) => actorId),
        ),
        offeredEntries(
          tx,
          calls.map(({ application }) => application),
          'for no key update of roster_entries',
        ),
        entriesHeldBy(
          tx,
          calls.map(({ actorId }) => actorId),
        ),
        tx.query<{ phone: string }>('select phone from users where phone = any ($1::text[])', [
          calls.map(({ application }) => application.phone),
        ]),
        releasedClaimsOf(
          tx,
          calls.map(({ actorId }) => actorId),
        ),
      ]),

    decide({ actorId, application, card }, books, [latest, entries, held, phonesInUse, releases]) {
      const user = found(latest.get(actorId));
      const entry = entries.get(entryName(application));
      if (user.walletStatus === 'closed') throw new Refusal('WALLET_CLOSED');
      if (!entry || !fitsEntry(user, application, entry)) throw new Refusal('NOT_ELIGIBLE');
      const release = releases.find(
        (each) =>
          each.userId === user.id &&
          each.employerId === entry.employerId &&
          each.employeeKey === entry.employeeKey,
      );
      if (release?.barred) throw new Refusal('NOT_ELIGIBLE');
      // A colleague's wages would otherwise reach a known wallet, which no review marks as a first payment.
      if (
        held.some(
          (own) => own.claimedBy === user.id && own.employerId === entry.employerId && own.id !== entry.id,
        )
      )
        throw new Refusal('NOT_ELIGIBLE');
      if (entry.claimedBy && entry.claimedBy !== user.id) {
        disputeClaim(books, entry, user, user.phone ?? application.phone);
        // Given and not thrown, so that the dispute commits with it.
        return new Refusal('NOT_ELIGIBLE');
      }
      if (!card) throw new Refusal('NOT_ELIGIBLE');

      const { dob, phone, residenceCountry, residenceState } = application;
      const job = {
        employerId: entry.employerId,
        employeeId: entry.employeeId,
        name: entry.name ?? user.name,
      };
      const holder: Holder = isHolder(user)
        ? { ...user, ...job }
        : { ...user, ...job, dob, phone, residenceCountry, residenceState, kycStatus: 'verified' };

      if (!isHolder(user)) {
        if (phonesInUse.some((taken) => taken.phone === phone)) throw new Refusal('PHONE_TAKEN');
        const main = books.open(books.balanceIn(user.id, USD.code));
        books.write(cards.insert, {
          id: newId(),
          userId: user.id,
          accountId: main.id,
          status: 'active',
          ...card,
        });
      }
      // Another command of this list may name the same entry.
      entry.claimedBy = user.id;
      books.write(claimEntry, entry);
      if (release) books.write(forgetRelease, release);
      books.write(saveEnrollment, holder);
      return toUser(holder, entry.employerName, settings.gate);
    },
  });

  return {
    'POST /enroll': async (call) => {
      const application = readApplication(call.body);
      const repeat = await money.replay<never>(call);
      if (repeat) return repeat;

      // Counted before the check and given back after a success, so that parallel guesses cannot pass the limit.
      await throttles.take(FAILURES_PER_USER, call.actorId);
      const entry = (await offeredEntries(db, [application])).get(entryName(application));
      // Strangers' guesses must not lock out the person whose address is on the roster.
      const isNamed = entry?.email === call.user.email;
      if (!isNamed) await throttles.take(FAILURES_PER_ENTRY, entryName(application));
      const matches =
        entry !== undefined &&
        call.user.walletStatus !== 'closed' &&
        (entry.claimedBy ?? call.actorId) === call.actorId &&
        fitsEntry(call.user, application, entry);
      if (matches && !isNamed) await throttles.giveBack(FAILURES_PER_ENTRY, entryName(application));
      const card = matches ? await linkCard(call.actorId) : undefined;
      const reply = await enroll({ ...call, application, card });
      if (reply.status === 200) await throttles.giveBack(FAILURES_PER_USER, call.actorId);
      return reply as Reply<User>;
    },
  };

  async function linkCard(userId: string): Promise<IssuedCard> {
    try {
      return await providers.issuer.linkCard(userId);
    } catch (error) {
      // The issuer's outage is not the user's failed try.
      await throttles.giveBack(FAILURES_PER_USER, userId);
      throw error;
    }
  }
}
