import type { Biller } from '@wallet/core/contract';
import { cleanAccountNumber, fitsAccountPattern } from '@wallet/core/identifiers';
import { MAX_PAYEES } from '@wallet/core/limits';
import { newId } from '../../db/ids';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { Call, HandlersUnder } from '../handler';
import { listedBillers } from './catalog';
import { amountDueOf, ownPayee, payees, payeesOf, type SavedPayee, toPayee } from './payees';

const savePayee = payees.update('id', ['accountNumber', 'beneficiaryName', 'removed']);

function accountNumberFor(biller: Biller, typed: string): string {
  const accountNumber = cleanAccountNumber(typed);
  if (fitsAccountPattern(accountNumber, biller.accountPattern)) return accountNumber;
  const message = `${biller.name} account numbers look like ${biller.accountExample}.`;
  throw new Refusal('ACCOUNT_NUMBER_INVALID', message, { field: 'accountNumber' });
}

function twinOf(
  saved: SavedPayee[],
  { id, userId, billerId, accountNumber }: SavedPayee,
): SavedPayee | undefined {
  return saved.find(
    (other) =>
      other.id !== id &&
      other.userId === userId &&
      other.billerId === billerId &&
      other.accountNumber === accountNumber,
  );
}

export function payeeRoutes(context: Context): HandlersUnder<'/payees' | '/billers'> {
  const { db, money } = context;

  const add = money.define({
    load: (tx, calls: (Call<'POST /payees'> & { catalog: Biller[] })[]) => payeesOf(tx, calls),
    decide({ actorId, body, catalog }, books, saved) {
      const biller = catalog.find(
        ({ id, country, category }) =>
          id === body.billerId && country === body.country && category === body.category,
      );
      if (!biller) throw Refusal.ofField('billerId', 'Is not a biller of that country and category');
      const payee: SavedPayee = {
        id: newId(),
        userId: actorId,
        billerId: biller.id,
        accountNumber: accountNumberFor(biller, body.accountNumber),
        beneficiaryName: body.beneficiaryName || null,
        removed: false,
        createdAt: books.now,
        biller,
        listed: true,
      };
      const twin = twinOf(saved, payee);
      if (twin) return { ...toPayee(twin), alreadySaved: true };
      if (saved.filter(({ userId }) => userId === actorId).length >= MAX_PAYEES) {
        throw new Refusal('LIMIT', `You can save up to ${MAX_PAYEES} payees.`, { reason: 'payees' });
      }
      books.write(payees.insert, payee);
      return toPayee(payee);
    },
  });

  return {
    'GET /billers': async ({ query }) => ({
      items: (await listedBillers(context)).filter(
        ({ country, category }) =>
          (query.country ?? country) === country && (query.category ?? category) === category,
      ),
    }),
    'GET /payees': async (call) => ({ items: (await payeesOf(db, [call])).map(toPayee) }),
    'POST /payees': async (call) => add({ ...call, catalog: await listedBillers(context) }),

    'PATCH /payees/{id}': money.define({
      load: (tx, calls: Call<'PATCH /payees/{id}'>[]) => payeesOf(tx, calls),
      decide({ actorId, params, body }, books, saved) {
        const payee = { ...ownPayee(saved, actorId, params.id) };
        if (body.accountNumber !== undefined)
          payee.accountNumber = accountNumberFor(payee.biller, body.accountNumber);
        if (body.beneficiaryName !== undefined) payee.beneficiaryName = body.beneficiaryName || null;
        const twin = twinOf(saved, payee);
        if (twin) throw Refusal.withDetails('DUPLICATE_PAYEE', { existingId: twin.id });
        books.write(savePayee, payee);
        return toPayee(payee);
      },
    }),

    'DELETE /payees/{id}': money.define({
      load: (tx, calls: Call<'DELETE /payees/{id}'>[]) => payeesOf(tx, calls),
      decide({ actorId, params }, books, saved) {
        books.write(savePayee, { ...ownPayee(saved, actorId, params.id), removed: true });
        return {};
      },
    }),

    'GET /payees/{id}/due': async (call) => ({
      due: await amountDueOf(context, ownPayee(await payeesOf(db, [call]), call.actorId, call.params.id)),
    }),
  };
}
