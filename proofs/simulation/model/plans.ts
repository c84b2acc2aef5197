import { type Bill, type BillerAccount, LEAST_MINOR } from './bills';
import { addBusinessDays, monthsLater, DAY, timeAt } from './calendar';
import { type Code, priceOf, type Typed } from './prices';
import type { Account, Payee, Wallet } from './wallet';
import type { Weather } from './weather';

const PAYS_FROM_HOUR = 9;

/** What a plan moves. Both are 0 for one that only tells. */
export interface Deed {
  debitMinor: number;
  creditMinor: number;
}

export interface Route {
  wallet: Wallet;
  from: Account;
  toCurrency: Code;
  to?: Account | undefined;
}

export abstract class Plan {
  abstract readonly kind: 'autopay' | 'scheduledBill' | 'targetRate' | 'payday';
  id = '';
  status: 'active' | 'paused' | 'ended' = 'active';
  /** Set while an occurrence that is not known yet will be left out. */
  skipsNext = false;

  constructor(readonly route: Route) {}

  /** What it must do now, if anything. */
  abstract due(weather: Weather): Deed | undefined;
  /** Crosses off the present occurrence. */
  abstract pass(weather: Weather): void;

  skip(weather: Weather): void {
    this.pass(weather);
  }

  /** Applies whatever the time, or a change elsewhere, has done to it. */
  age(_weather: Weather): void {
    if (this.route.from.deleted || this.route.to?.deleted) this.status = 'ended';
  }

  /** Nothing while it must wait for a release, a steady rate or funds. */
  protected priced(weather: Weather, amountMinor: number, typed: Typed): Deed | undefined {
    const { wallet, from, toCurrency } = this.route;
    if (this.status !== 'active' || wallet.held) return undefined;
    const price =
      from.currency === toCurrency
        ? { debitMinor: amountMinor, creditMinor: amountMinor }
        : weather.heldRate(from.currency, toCurrency) &&
          priceOf(weather.feed, from.currency, toCurrency, amountMinor, typed);
    if (!price || price.debitMinor > from.balanceMinor) return undefined;
    return { debitMinor: price.debitMinor, creditMinor: price.creditMinor };
  }
}

export abstract class BillPlan extends Plan {
  readonly account: BillerAccount;

  constructor(
    route: Route,
    readonly payee: Payee,
    /** Autopay's maximum, or what a scheduled bill pays. */
    public amountMinor: number,
  ) {
    super(route);
    this.account = payee.billerAccount;
  }

  override age(weather: Weather): void {
    super.age(weather);
    if (this.payee.removed || this.payee.billerAccount !== this.account) this.status = 'ended';
  }
}

export class Autopay extends BillPlan {
  readonly kind = 'autopay';
  private readonly passed = new Set<Bill | undefined>();
  private lastPayableMinor = 0;

  due(weather: Weather): Deed | undefined {
    const payBy = this.account.payBy();
    const amountMinor = this.payableMinor(weather);
    if (!payBy || !amountMinor || this.skipsNext || weather.networks.billers.outcome === 'down')
      return undefined;
    if (weather.now < timeAt(addBusinessDays(payBy, -2), PAYS_FROM_HOUR)) return undefined;
    return this.priced(weather, amountMinor, 'exactly');
  }

  /** Whether what it may pay has changed since this was last asked. */
  hasNews(weather: Weather): boolean {
    const before = this.lastPayableMinor;
    this.lastPayableMinor = this.payableMinor(weather);
    return before !== this.lastPayableMinor;
  }

  pass(): void {
    this.passed.add(this.account.bill);
  }

  override skip(weather: Weather): void {
    this.skipsNext = true;
    this.age(weather);
  }

  override age(weather: Weather): void {
    super.age(weather);
    if (!this.skipsNext || !this.hasOpenBill(weather)) return;
    this.skipsNext = false;
    this.pass();
  }

  private payableMinor(weather: Weather): number {
    const [{ account }, { wallet }, { now }] = [this, this.route, weather];
    const amountMinor = Math.max(account.leftFor(wallet, now), LEAST_MINOR);
    const isBlocked =
      !this.hasOpenBill(weather) ||
      amountMinor > this.amountMinor ||
      account.mayBePaidByOthersThan(wallet, now) ||
      account.mayBeOverstatedFor(wallet, now) ||
      account.isRepeat(wallet, amountMinor, now);
    return isBlocked ? 0 : amountMinor;
  }

  private hasOpenBill({ now }: Weather): boolean {
    return !this.passed.has(this.account.bill) && this.account.leftFor(this.route.wallet, now) > 0;
  }
}

export class ScheduledBill extends BillPlan {
  readonly kind = 'scheduledBill';
  date = '';
  monthly = false;
  monthsPassed = 0;

  get nextDate(): string {
    return monthsLater(this.date, this.monthsPassed);
  }

  due(weather: Weather): Deed | undefined {
    if (!this.hasCome(weather) || this.isRepeat(weather)) return undefined;
    return this.priced(weather, this.amountMinor, 'exactly');
  }

  isRepeat(weather: Weather): boolean {
    return this.hasCome(weather) && this.account.isRepeat(this.route.wallet, this.amountMinor, weather.now);
  }

  pass(): void {
    if (this.monthly) this.monthsPassed += 1;
    else this.status = 'ended';
  }

  override age(weather: Weather): void {
    super.age(weather);
    while (this.status !== 'ended' && weather.now >= timeAt(this.nextDate, PAYS_FROM_HOUR) + 7 * DAY)
      this.pass();
  }

  private hasCome({ now }: Weather): boolean {
    return now >= timeAt(this.nextDate, PAYS_FROM_HOUR);
  }
}

export class TargetRate extends Plan {
  readonly kind = 'targetRate';
  /** In units of the eighth decimal. */
  target = 0n;
  amountMinor: number | undefined;
  madeAt = 0;

  due(weather: Weather): Deed | undefined {
    const lowest = weather.heldRate(this.route.from.currency, this.route.toCurrency);
    if (this.status !== 'active' || !lowest || lowest < this.target) return undefined;
    return this.amountMinor
      ? this.priced(weather, this.amountMinor, 'debit')
      : { debitMinor: 0, creditMinor: 0 };
  }

  pass(): void {
    this.status = 'ended';
  }

  override age(weather: Weather): void {
    super.age(weather);
    if (weather.now >= this.madeAt + 30 * DAY) this.pass();
  }
}
