import { moneyText, USD } from '@wallet/core/money';
import { tidyPasted } from '@wallet/core/pasted';
import { newId } from '../../db/ids';
import { defineTable } from '../../db/table';
import type { Books } from '../../ledger/books';
import { Refusal } from '../../refusal';
import { type Desk, logInBooks, withMoneyPath } from '../operator/desk';
import { type EmployerRow, fundingLeft, lockEmployer } from './employers';
import { requireEmployer } from './operator';

export interface FundingRow {
  id: string;
  reference: string;
  employerId: string;
  amountMinor: bigint;
  reversed: boolean;
  createdAt: Date;
}

interface FundingState {
  employer: EmployerRow;
  /** The standing record with this reference, of any employer. */
  recorded: FundingRow | undefined;
  leftMinor: bigint;
}

export const fundings = defineTable<FundingRow>('fundings', {
  id: 'uuid',
  reference: 'text',
  employerId: 'uuid',
  amountMinor: 'bigint',
  reversed: 'boolean',
  createdAt: 'timestamptz',
});
const markReversed = fundings.update('id', ['reversed']);

const paymentText = (amountMinor: bigint, employer: string): string =>
  amountMinor < 0n ? `${usd(-amountMinor)} back to ${employer}` : `${usd(amountMinor)} from ${employer}`;
const usd = (amountMinor: bigint): string => moneyText(amountMinor, USD);

/** Compared without case or spaces, so that a second copying of it is still the same. */
function tidyReference(given: string): string {
  const reference = tidyPasted(given).replace(/\s/g, '').toUpperCase();
  if (!reference) throw Refusal.ofField('reference', 'Is needed');
  return reference;
}

function postFunding(books: Books, employerId: string, amountMinor: bigint): void {
  books.post([
    { house: 'bank', currency: USD.code, amountMinor: -amountMinor },
    { house: 'employer_funding', employerId, currency: USD.code, amountMinor },
  ]);
}

/** Under the employer's lock, so that no run draws on the funding meanwhile. */
async function changeFunding(
  desk: Desk,
  { code, reference }: { code: string; reference: string },
  decide: (books: Books, state: FundingState) => string,
): Promise<string> {
  const { id } = await requireEmployer(desk.db, code);
  const reply = await withMoneyPath(desk, (money) =>
    money.define({
      wallets: () => [],
      load: async (tx): Promise<FundingState> => ({
        employer: await lockEmployer(tx, id),
        recorded: (
          await tx.query<FundingRow>(`${fundings.select} where reference = $1 and not reversed`, [reference])
        )[0],
        leftMinor: await fundingLeft(tx, id),
      }),
      decide: (_command, books, state) => decide(books, state),
    })({ actorId: id }),
  );
  return reply.unwrap();
}

/** Safe to repeat: one reference is recorded once. A negative amount is paid back to the employer. */
export function recordFunding(
  desk: Desk,
  code: string,
  givenReference: string,
  amountMinor: bigint,
): Promise<string> {
  const reference = tidyReference(givenReference);
  return changeFunding(desk, { code, reference }, (books, { employer, recorded, leftMinor }) => {
    if (recorded?.employerId === employer.id && recorded.amountMinor === amountMinor)
      return `${reference} is already recorded, so nothing was added. ${code} has ${usd(leftMinor)}`;
    if (recorded) {
      const whose = recorded.employerId === employer.id ? code : 'another employer';
      throw new Refusal(
        'VALIDATION',
        `${reference} is already recorded, as ${paymentText(recorded.amountMinor, whose)}.`,
      );
    }
    if (amountMinor > 0n && !employer.contractActive)
      throw new Refusal('VALIDATION', `The contract of ${code} has ended.`);
    if (leftMinor + amountMinor < 0n)
      throw new Refusal('INSUFFICIENT_FUNDS', `${code} has only ${usd(leftMinor)} left.`);

    postFunding(books, employer.id, amountMinor);
    books.write(fundings.insert, {
      id: newId(),
      reference,
      employerId: employer.id,
      amountMinor,
      reversed: false,
      createdAt: books.now,
    });
    return logInBooks(desk, books, {
      subjectId: employer.id,
      description: `Recorded ${paymentText(amountMinor, code)} as ${reference}. It now has ${usd(leftMinor + amountMinor)}`,
    });
  });
}

/** For a record made by mistake, or a payment that the bank took back. */
export function reverseFunding(desk: Desk, code: string, givenReference: string): Promise<string> {
  const reference = tidyReference(givenReference);
  return changeFunding(desk, { code, reference }, (books, { employer, recorded, leftMinor }) => {
    if (recorded?.employerId !== employer.id)
      throw new Refusal('NOT_FOUND', `${code} has no standing funding with the reference ${reference}.`);
    const { id, amountMinor } = recorded;
    if (leftMinor < amountMinor)
      throw new Refusal(
        'INSUFFICIENT_FUNDS',
        `${reference} was ${usd(amountMinor)}, and ${code} has only ${usd(leftMinor)} left.`,
      );

    postFunding(books, employer.id, -amountMinor);
    books.write(markReversed, { id, reversed: true });
    return logInBooks(desk, books, {
      subjectId: employer.id,
      description: `Reversed ${reference}, ${paymentText(amountMinor, code)}. It now has ${usd(leftMinor - amountMinor)}`,
    });
  });
}
