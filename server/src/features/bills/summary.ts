// "What must I pay, and can I?" Pure.
import type { BillSummary, Money } from '@wallet/core/contract';
import { type Pair, priceExchange } from '@wallet/core/rates';
import { addDays } from '../../calendar';
import { operatorDay } from '../../clock';
import type { AccountRow } from '../../ledger/accounts';
import type { Planned } from './hooks';
import type { Position } from './position';
import { inTime, unplannedMinor } from './standing';

const DAYS_AHEAD = 30;

type Coming = BillSummary['comingUp'][number];
type FindPair = (from: string, to: string) => Pair | undefined;
type Held = Pick<AccountRow, 'id' | 'kind' | 'currency' | 'balanceMinor'>;

/** What is to be paid within 30 days, soonest first. A bill with no date comes last. */
export function comingPayments(positions: Position[], plannedFor: Planned, now: Date): Coming[] {
  const today = operatorDay(now);
  const lastDay = addDays(today, DAYS_AHEAD);
  return positions
    .flatMap((position): Coming[] => {
      const { payee, payBy } = position;
      const whose = { payeeId: payee.id, currency: payee.biller.currency };
      const planned = plannedFor(position, now);
      const forYouMinor = unplannedMinor(position, planned, today);
      // A plan that would pay this bill late must not count it a second time.
      const counted = forYouMinor > 0 ? inTime(position, planned, today) : planned;
      return [
        ...(forYouMinor > 0 ? [{ ...whose, amountMinor: forYouMinor, date: payBy }] : []),
        ...counted.map(({ amountMinor, date, ...plan }) => ({
          ...whose,
          amountMinor,
          date,
          plan: { ...plan, covered: null },
        })),
      ];
    })
    .filter(({ date = today }) => date <= lastDay)
    .sort((a, b) => (a.date ?? '9999').localeCompare(b.date ?? '9999'));
}

/** What it takes in `currency` to deliver these amounts at the client rate; null if a rate is down. */
function costIn(currency: string, amounts: Money[], findPair: FindPair): number | null {
  let costMinor = 0;
  for (const amount of amounts.filter(({ amountMinor }) => amountMinor > 0)) {
    const pair = amount.currency === currency ? null : findPair(currency, amount.currency);
    if (pair === undefined) return null;
    costMinor += pair
      ? Number(priceExchange(pair, 'exactTo', BigInt(amount.amountMinor)).debitMinor)
      : amount.amountMinor;
  }
  return costMinor;
}

/** Spends a copy of the accounts, in order, and gives what each payment lacks in its own currency. */
class Purse {
  private readonly leftMinor: Map<string, number>;

  constructor(
    private readonly accounts: Held[],
    private readonly findPair: FindPair,
  ) {
    this.leftMinor = new Map(accounts.map(({ id, balanceMinor }) => [id, Number(balanceMinor)]));
  }

  /** A plan takes from its own account alone. The user can take from any balance, but savings are left alone. */
  pay({ plan, amountMinor, currency }: Coming): Money | null {
    const sources = this.accounts
      .filter(({ id, kind }) => (plan ? id === plan.accountId : kind === 'main'))
      .sort((a, b) => Number(b.currency === currency) - Number(a.currency === currency));
    let lacksMinor = amountMinor;
    for (const { id, currency: held } of sources) {
      const heldMinor = this.leftMinor.get(id) ?? 0;
      if (lacksMinor === 0 || heldMinor === 0) continue;
      const costMinor = costIn(held, [{ amountMinor: lacksMinor, currency }], this.findPair);
      if (costMinor === null) return null;
      this.leftMinor.set(id, Math.max(0, heldMinor - costMinor));
      const pair = held === currency ? undefined : this.findPair(held, currency);
      const boughtMinor = pair
        ? Number(priceExchange(pair, 'from', BigInt(heldMinor)).creditMinor)
        : heldMinor;
      lacksMinor = Math.max(0, lacksMinor - boughtMinor);
    }
    return { amountMinor: lacksMinor, currency };
  }
}

export function summarize(
  coming: Coming[],
  accounts: Held[],
  currency: string,
  findPair: FindPair,
): Omit<BillSummary, 'unknownCount'> {
  const byPlans = coming.filter(({ plan }) => plan);
  const forYou = coming.filter(({ plan }) => !plan);
  const purse = new Purse(accounts, findPair);
  // Plans go first, since they have no other account to turn to.
  const lacks = new Map([...byPlans, ...forYou].map((payment) => [payment, purse.pay(payment)]));
  const lacking = [...lacks.values()].filter((lack) => lack !== null);
  const [byPlansMinor, forYouMinor] = [
    costIn(currency, byPlans, findPair),
    costIn(currency, forYou, findPair),
  ];
  const estimated = coming.some((payment) => payment.currency !== currency);
  return {
    total:
      byPlansMinor === null || forYouMinor === null
        ? null
        : { amountMinor: byPlansMinor + forYouMinor, currency, byPlansMinor, forYouMinor, estimated },
    shortMinor: lacking.length < lacks.size ? null : costIn(currency, lacking, findPair),
    comingUp: coming.map((payment) => {
      const lack = lacks.get(payment);
      return {
        ...payment,
        plan: payment.plan && { ...payment.plan, covered: lack ? lack.amountMinor === 0 : null },
      };
    }),
  };
}
