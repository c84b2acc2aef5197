import { DAY } from './calendar';
import { type Deed, Plan } from './plans';
import type { Wage } from './wages';
import type { Weather } from './weather';

/** A wage that plans have yet to share. */
export class Payday {
  /** What went to the card's debts, to bills that waited, and to plans. */
  private takenMinor: number;
  /** What the main account could pay bills with before the wage, until those have had their turn. */
  private spareMinor: number;
  private plans: PaydayPlan[];

  constructor(
    readonly wage: Wage,
    private readonly at: number,
    { collectedMinor, spareMinor }: { collectedMinor: number; spareMinor: number },
  ) {
    this.takenMinor = collectedMinor;
    this.spareMinor = spareMinor;
    this.plans = wage.wallet.plans
      .filter((plan) => plan instanceof PaydayPlan)
      .filter((plan) => plan.meet(wage, at));
  }

  /** The plans that fit, from the oldest. One that waits keeps its share. */
  shares(now: number): Map<PaydayPlan, number> {
    const shares = new Map<PaydayPlan, number>();
    let leftMinor = this.wage.amountMinor - this.wage.reversedMinor - this.takenMinor;
    for (const plan of now < this.at + DAY ? this.plans : []) {
      const amountMinor = plan.amountOf(this.wage);
      if (amountMinor === undefined || amountMinor > leftMinor) continue;
      shares.set(plan, amountMinor);
      leftMinor -= amountMinor;
    }
    return shares;
  }

  giveShare(plan: PaydayPlan, now: number): void {
    this.takenMinor += this.shares(now).get(plan) ?? 0;
    this.plans = this.plans.filter((other) => other !== plan);
  }

  payBill(debitMinor: number): void {
    if (debitMinor <= this.spareMinor) this.spareMinor -= debitMinor;
    else this.takenMinor += debitMinor;
  }

  /** Drops the plans that no longer have a share. Gives whether any still waits. */
  review(now: number): boolean {
    if (!this.wage.wallet.held) this.spareMinor = Infinity;
    this.plans = [...this.shares(now).keys()];
    return this.plans.length > 0;
  }
}

export class PaydayPlan extends Plan {
  readonly kind = 'payday';
  share: { amountMinor: number } | { percent: number } = { percent: 1 };
  private readonly datesPassed = new Set<string>();

  /** Gives whether it applies to this new wage. An amount belongs to the first of its pay date that it fits. */
  meet({ payDate }: Wage, now: number): boolean {
    const waitsOnEarlierWage = this.route.wallet.paydays.some(
      (payday) => payday.wage.payDate === payDate && payday.shares(now).has(this),
    );
    const hasHadItsTurn =
      'amountMinor' in this.share && (this.datesPassed.has(payDate) || waitsOnEarlierWage);
    if (this.status !== 'active' || hasHadItsTurn) return false;
    if (!this.skipsNext) return true;
    this.skipsNext = false;
    this.crossOff(payDate);
    return false;
  }

  amountOf({ amountMinor, payDate }: Wage): number | undefined {
    if (this.status !== 'active') return undefined;
    if ('percent' in this.share) return Math.floor((amountMinor * this.share.percent) / 100);
    return this.datesPassed.has(payDate) ? undefined : this.share.amountMinor;
  }

  due(weather: Weather): Deed | undefined {
    return this.firstDue(weather)?.deed;
  }

  pass(weather: Weather): void {
    const payday = this.firstDue(weather)?.payday;
    if (!payday) return;
    payday.giveShare(this, weather.now);
    this.crossOff(payday.wage.payDate);
  }

  override skip(): void {
    this.skipsNext = true;
  }

  private crossOff(payDate: string): void {
    if ('amountMinor' in this.share) this.datesPassed.add(payDate);
  }

  private firstDue(weather: Weather): { payday: Payday; deed: Deed } | undefined {
    for (const payday of this.route.wallet.paydays) {
      const amountMinor = payday.shares(weather.now).get(this);
      const deed = amountMinor && this.priced(weather, amountMinor, 'debit');
      if (deed) return { payday, deed };
    }
    return undefined;
  }
}
