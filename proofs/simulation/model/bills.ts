import { addBusinessDays, addDays, DAY, daysApart, isBusinessDay } from './calendar';
import type { Code } from './prices';
import type { Payout, Wallet } from './wallet';

export const [LEAST_MINOR, MOST_MINOR] = [100, 2_000_000];
const LAG = 10 * DAY;

export interface Biller {
  billerId: string;
  country: string;
  category: string;
  currency: Code;
  digits: number;
  deliveryDays: number;
}

/** What the biller has charged. A slow one goes on showing it after it is paid. */
export interface Charge {
  amountMinor: number;
  dueDate: string;
  lagging: boolean;
  paidMinor: number;
}

export interface Bill {
  dueDate: string;
  firstSeenAt: number;
  highestMinor: number;
}

const isPending = ({ row }: Payout): boolean => row.status === 'pending';
const total = (payments: Payout[]): number =>
  payments.reduce((sum, { delivers }) => sum + delivers.amountMinor, 0);

/** One account at a biller: what the biller charges, what look-ups have shown of that, and who has paid. */
export class BillerAccount {
  /** None if the network does not know the account. */
  charge: Charge | undefined;
  bill: Bill | undefined;
  shownMinor = 0;
  readonly payments: Payout[] = [];
  private readonly falls: { at: number; byMinor: number }[] = [];

  constructor(
    readonly biller: Biller,
    readonly accountNumber: string,
  ) {}

  lookUp(now: number): void {
    if (!this.charge) return;
    const { amountMinor, dueDate, lagging, paidMinor } = this.charge;
    const shownMinor = Math.max(amountMinor - (lagging ? 0 : paidMinor), 0);
    const isSame = this.bill !== undefined && daysApart(this.bill.dueDate, dueDate) < 20;
    if (shownMinor < this.shownMinor)
      this.falls.push({
        at: now,
        byMinor: isSame && shownMinor > 0 ? this.shownMinor - shownMinor : Infinity,
      });
    this.shownMinor = shownMinor;
    if (shownMinor === 0) return;
    if (!this.bill || !isSame) this.bill = { dueDate, firstSeenAt: now, highestMinor: 0 };
    Object.assign(this.bill, { dueDate, highestMinor: Math.max(this.bill.highestMinor, shownMinor) });
  }

  payBy(): string | undefined {
    if (!this.bill || this.shownMinor === 0) return undefined;
    const { dueDate } = this.bill;
    let day = dueDate;
    while (!isBusinessDay(day) || addBusinessDays(day, this.biller.deliveryDays) > dueDate)
      day = addDays(day, -1);
    return day;
  }

  leftFor(wallet: Wallet, now: number): number {
    const byNetwork = this.shownMinor - total(this.standingFrom(wallet).filter(isPending));
    const byOwnPayments = (this.bill?.highestMinor ?? 0) - total(this.paidToward(wallet, now));
    return Math.max(Math.min(byNetwork, byOwnPayments), 0);
  }

  needsSecondConfirmation(wallet: Wallet, amountMinor: number, now: number): boolean {
    const leftMinor = this.leftFor(wallet, now);
    if (leftMinor > 0 && leftMinor < LEAST_MINOR && amountMinor === LEAST_MINOR) return false;
    return (
      this.paymentsOf(wallet, amountMinor).some((payment) => isPending(payment) || payment.at > now - DAY) ||
      (this.paidToward(wallet, now).length > 0 && amountMinor > leftMinor)
    );
  }

  /** What only the user may pay, and never a plan. */
  isRepeat(wallet: Wallet, amountMinor: number, now: number): boolean {
    return (
      this.needsSecondConfirmation(wallet, amountMinor, now) ||
      this.paymentsOf(wallet, amountMinor).some(({ at }) => at > now - 7 * DAY)
    );
  }

  mayBePaidByOthersThan(wallet: Wallet, now: number): boolean {
    const others = this.standing().filter((payment) => payment.wallet !== wallet);
    return others.some(
      (payment, place) =>
        isPending(payment) ||
        (payment.at > now - LAG && this.fallenSince(payment.at) < total(others.slice(place))),
    );
  }

  /** A bill that was lowered before the user paid it is still counted from its highest amount. */
  mayBeOverstatedFor(wallet: Wallet, now: number): boolean {
    const notShown = this.paidToward(wallet, now).filter(({ at }) => this.fallenSince(at) === 0);
    return this.leftFor(wallet, now) > this.shownMinor - total(notShown);
  }

  /** A payment that the operator has credited in full counts as refunded. */
  private standing(): Payout[] {
    return this.payments.filter(
      ({ row, creditedMinor }) => row.refundedMinor === undefined && creditedMinor < row.amountMinor,
    );
  }

  private standingFrom(wallet: Wallet): Payout[] {
    return this.standing().filter((payment) => payment.wallet === wallet);
  }

  private paymentsOf(wallet: Wallet, amountMinor: number): Payout[] {
    return this.standingFrom(wallet).filter(({ delivers }) => delivers.amountMinor === amountMinor);
  }

  private fallenSince(time: number): number {
    return this.falls.reduce((sum, { at, byMinor }) => sum + (at > time ? byMinor : 0), 0);
  }

  /** Once the biller shows nothing, only the last ten days count. */
  private paidToward(wallet: Wallet, now: number): Payout[] {
    if (!this.bill) return [];
    const { firstSeenAt } = this.bill;
    const earliest = (this.shownMinor === 0 ? now : firstSeenAt) - LAG;
    return this.standingFrom(wallet).filter(
      ({ at }) => at >= earliest && (at >= firstSeenAt || this.fallenSince(at) === 0),
    );
  }
}
