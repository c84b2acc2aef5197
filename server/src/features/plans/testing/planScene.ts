import type { Message, NewPlan, Payee, Plan, PlanRun } from '@wallet/core/contract';
import { decimalText } from '@wallet/core/money';
import { type Backstage, payeeAt, until, type User } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { addBusinessDays, addDays, atHour } from '../../../calendar';
import { DAY_MS, operatorDay } from '../../../clock';

/** Whatever is due by the server's clock, and payments that the network has yet to hear of or to answer. */
const WORK_LEFT = `
  select from plans where wake_at <= $1 union all select from arrivals union all select from payee_reviews
  union all select from due_lookups where due_at <= $1 union all select from payouts where stage <> 'ended' and $2
  limit 1`;
const SESSION_RENEWED_MS = 25 * DAY_MS;
const RATE_HOLDS_MS = 61_000;

/** A user with plans, whose session is renewed as the months pass. */
export class Planner {
  constructor(
    readonly user: User,
    private readonly backstage: Backstage,
    public signedInAtMs: number,
  ) {}

  get main(): string {
    return this.user.mainAccountId;
  }

  /** The network knows no bill of it until the test sets one, since the stand-in's own depend on the day. */
  async addPayee(billerId: string, accountNumber?: string, beneficiaryName?: string): Promise<Payee> {
    const body = { ...payeeAt(billerId, accountNumber), beneficiaryName };
    await this.backstage.control('PUT /control/due', { ...body, amountMinor: null });
    return this.samePayee(body);
  }

  /** Saves a biller account that someone else has saved already. */
  samePayee({ billerId, accountNumber, beneficiaryName }: Partial<Payee>): Promise<Payee> {
    return this.user.call('POST /payees', {
      body: { ...payeeAt(String(billerId), accountNumber), beneficiaryName },
    });
  }

  async subAccount(name: string, currency = 'USD'): Promise<string> {
    return (await this.user.call('POST /sub-accounts', { body: { name, currency } })).id;
  }

  make(body: NewPlan): Promise<Plan> {
    return this.user.call('POST /plans', { body });
  }

  autopay(payee: Payee, maxMinor = 1000_00, accountId = this.main): Promise<Plan> {
    return this.make({ kind: 'autopay', payeeId: payee.id, accountId, maxMinor });
  }

  schedule(payee: Payee, amountMinor: number, date: string, monthly = false): Promise<Plan> {
    return this.make({
      kind: 'scheduledBill',
      payeeId: payee.id,
      accountId: this.main,
      amountMinor,
      date,
      monthly,
    });
  }

  change({ id }: Plan, body: object): Promise<Plan> {
    return this.user.call('PATCH /plans/{id}', { params: { id }, body });
  }

  skip({ id }: Plan): Promise<Plan> {
    return this.user.call('POST /plans/{id}/skip', { params: { id } });
  }

  read({ id }: Plan): Promise<Plan> {
    return this.user.call('GET /plans/{id}', { params: { id } });
  }

  /** Oldest first. */
  async runs({ id }: Plan): Promise<PlanRun[]> {
    return (
      await this.user.call('GET /plans/{id}/runs', { params: { id }, query: { limit: 200 } })
    ).items.toReversed();
  }

  /** Such as `paid` or `missed: funds`, oldest first. */
  async outcomes(plan: Plan): Promise<string[]> {
    return (await this.runs(plan)).map(({ outcome, reason }) => (reason ? `${outcome}: ${reason}` : outcome));
  }

  /** Oldest first. */
  async told(kind: string): Promise<Message[]> {
    const all: Message[] = [];
    for (let cursor: string | undefined, first = true; first || cursor; first = false) {
      const page = await this.user.call('GET /messages', { query: { limit: 200, cursor } });
      all.push(...page.items);
      cursor = page.nextCursor;
    }
    return all.filter((message) => message.kind === kind).toReversed();
  }

  /** What bills took from the wallet, oldest first. */
  async billAmounts(): Promise<number[]> {
    return (await this.user.transactions('bill')).map(({ amountMinor }) => amountMinor).toReversed();
  }

  payByHand({ id: payeeId }: Payee, amountMinor: number): ReturnType<User['receipt']> {
    return this.user.call('POST /bills/pay', { body: { payeeId, accountId: this.main, amountMinor } });
  }

  /** A run of this one wage. */
  async earn(usdMinor: number, payDate?: string): Promise<void> {
    const date = payDate ?? operatorDay(await this.backstage.now());
    const file = `Employee ID,Net Pay\n${this.user.employeeId},${decimalText(usdMinor, 2)}\n`;
    await this.backstage.post({ kind: 'payroll', payDate: date }, file);
  }
}

/** A sandbox for each test, whose due work is run directly. */
export class PlanScene extends Scene {
  private planners: Planner[] = [];
  private plannersOf: unknown;
  private holdsPayments = false;

  constructor() {
    super({ fresh: true });
  }

  get today(): string {
    return operatorDay(this.now());
  }

  /** A business day this many ahead. */
  inBusinessDays(days: number): string {
    return addBusinessDays(this.today, days);
  }

  inDays(days: number): string {
    return addDays(this.today, days);
  }

  async planner(usdMinor = 0): Promise<Planner> {
    if (this.plannersOf !== this.sandbox) {
      [this.plannersOf, this.planners] = [this.sandbox, []];
      await this.network('complete');
    }
    const planner = new Planner(
      await this.backstage.newUser({ usdMinor }),
      this.backstage,
      this.now().getTime(),
    );
    this.planners.push(planner);
    return planner;
  }

  async network(outcome: 'complete' | 'hold' | 'reject' | 'down'): Promise<void> {
    this.holdsPayments = outcome === 'hold' || outcome === 'down';
    await this.backstage.control('PUT /control/bills', { outcome, delayMs: 0 });
  }

  async rates(change: object): Promise<void> {
    await this.backstage.control('PUT /control/rates', change);
  }

  /** Sets what the biller shows. The server learns of it at its next look-up. */
  async bill(
    { billerId, accountNumber }: Payee,
    amountMinor: number | null,
    dueDate?: string,
    lagging = false,
  ): Promise<void> {
    await this.backstage.control('PUT /control/due', {
      billerId,
      accountNumber,
      amountMinor,
      dueDate,
      lagging,
    });
  }

  /** Runs every job until nothing is due. */
  async settle(): Promise<void> {
    await until(
      'nothing is due',
      async () => {
        await this.sandbox.runJobs();
        return (await this.db.query(WORK_LEFT, [this.now(), !this.holdsPayments])).length === 0;
      },
      { everyMs: 1 },
    );
  }

  async advance(milliseconds: number): Promise<void> {
    const nowMs = (await this.backstage.advance(milliseconds)).getTime();
    for (const planner of this.planners.filter(
      ({ signedInAtMs }) => nowMs - signedInAtMs > SESSION_RENEWED_MS,
    )) {
      await planner.user.signInAgain();
      planner.signedInAtMs = nowMs;
    }
    await this.settle();
  }

  /** To this hour in Chicago. */
  goTo(date: string, hour = 9): Promise<void> {
    return this.advance(Math.max(0, atHour(date, hour).getTime() - this.now().getTime()));
  }

  /** Fetches the rate, and lets it hold for a minute. */
  async letRateHold(): Promise<void> {
    await this.settle();
    await this.advance(RATE_HOLDS_MS);
  }

  async holdWallet({ user }: Planner): Promise<void> {
    await this.db.query(`update users set wallet_status = 'held' where id = $1`, [user.id]);
  }
}
