import { addFundedEmployer } from '@wallet/testkit';
import type { Random } from '../support/random';
import { assertHas, Caller } from './caller';
import type { BillerAccount } from './model/bills';
import type { Purchase } from './model/card';
import { type Deed, type Plan, ScheduledBill } from './model/plans';
import { type Account, type Actor, type Payout, type Request, Wallet } from './model/wallet';
import type { Weather } from './model/weather';
import type { Case } from './operations/cases';
import type { PayrollFile, ScheduledRun } from './operations/payroll';
import type { Stage } from './stage';

const BORN = '1990-06-15';
export const FUNDING_MINOR = 1_000_000_000_000n;
const HOMES = [
  { residenceCountry: 'US', residenceState: 'IL', gated: false },
  { residenceCountry: 'US', residenceState: 'IL', gated: false },
  { residenceCountry: 'MX', gated: false },
];
const GATED_HOMES = [
  { residenceCountry: 'US', residenceState: 'TX', gated: true },
  { residenceCountry: 'PR', gated: true },
  { residenceCountry: 'CU', gated: true },
] as const;

/** One employer and its staff. They deal only with each other, so groups run side by side and each stays repeatable. */
export class Group {
  readonly caller: Caller;
  readonly weather: Weather;
  readonly administrator: Actor;
  readonly wallets: Wallet[] = [];
  readonly pendingPayouts = new Set<Payout>();
  /** Each confirms a quote that was given earlier. */
  readonly offers: (() => Promise<void>)[] = [];
  readonly billerAccounts: BillerAccount[] = [];
  requests: Request[] = [];
  purchases: Purchase[] = [];
  /** Older ones are dropped, since no later file repeats them. */
  lastFile: PayrollFile | undefined;
  lastRunId: string | undefined;
  scheduledRun: ScheduledRun | undefined;
  /** The administrator, as the server's services know them. */
  clerk = { id: '', employerId: '', email: '' };
  /** Has no wallet, and knows the others' details. */
  readonly coworker: Actor;
  coworkerTriedAt: number[] = [];
  readonly cases: Case[] = [];
  /** What the operator credited last, so that it can come back later. */
  credited: Case['subject'] | undefined;
  readonly enteredRuns = new Set<string>();
  readonly dueMeanwhile = new Map<Plan, (Deed | undefined)[]>();

  constructor(
    readonly stage: Stage,
    readonly random: Random,
    readonly index: number,
  ) {
    this.caller = new Caller(stage, random, `2001:db8:${index}::1`);
    this.weather = stage.weather;
    this.administrator = { email: `payroll@group${index}.example`, prefix: '/admin/api', sessionEndsAt: 0 };
    this.coworker = { email: `coworker@group${index}.example`, prefix: '', sessionEndsAt: 0 };
  }

  get plans(): Plan[] {
    return this.wallets.flatMap(({ plans }) => plans);
  }

  /** A plan can act while a payment is still on its way, on a state that is gone by the time the model looks. */
  noteWhatIsDue(): void {
    for (const plan of this.plans) {
      const deed = plan.due(this.weather);
      if (deed || (plan instanceof ScheduledBill && plan.isRepeat(this.weather)))
        this.dueMeanwhile.set(plan, [...(this.dueMeanwhile.get(plan) ?? []), deed]);
    }
  }

  async hire(): Promise<void> {
    const { caller, administrator, index, stage } = this;
    const employerCode = `GROUP${index}`;
    this.clerk = await addFundedEmployer(stage.db, {
      name: `Employer ${index}`,
      code: employerCode,
      fundingMinor: FUNDING_MINOR,
    });

    const homes = [...HOMES, this.random.oneOf(GATED_HOMES)];
    await caller.keepSignedIn(administrator);
    const review = await caller.read(administrator, 'POST /admin/api/imports', {
      query: { kind: 'roster' },
      body: `Employee ID,Date of Birth\n${homes.map((_, seat) => `E${seat},${BORN}\n`).join('')}`,
    });
    await caller.write(administrator, 'POST /admin/api/imports/{id}/commit', { params: { id: review.id } });

    for (const [seat, { gated, ...home }] of homes.entries()) {
      const phone = `+1312${7_000_000 + index * 10 + seat}`;
      const wallet = new Wallet(`e${seat}@group${index}.example`, phone, `E${seat}`, gated);
      await caller.keepSignedIn(wallet);
      const body = { employerCode, employeeId: wallet.employeeId, dob: BORN, phone, ...home };
      wallet.application = body;
      await caller.write(wallet, 'POST /enroll', { body });
      const me = await caller.read(wallet, 'GET /me');
      assertHas(me, { p2pAllowed: !gated });
      wallet.id = me.id;
      wallet.card.issuerRef = (await caller.read(wallet, 'GET /card')).issuerRef;
      this.wallets.push(wallet);
    }
    caller.mayDiscard = true;
  }

  anyWallet(): Wallet {
    return this.random.oneOf(this.wallets) as Wallet;
  }

  /** Mostly one with money in it, and now and then one that has been deleted. */
  anyAccount(wallet: Wallet): Account {
    const known = wallet.accounts.filter(({ id }) => id);
    const choice = this.random.percent(80) ? known.filter(({ balanceMinor }) => balanceMinor > 0) : known;
    return this.random.oneOf(choice) ?? wallet.main;
  }

  /** Mostly a part of `limit`, and often its very edge. */
  amountUpTo(limit: number): number {
    const { random } = this;
    const amount = random.weighted([
      [76, random.between(1, Math.ceil(limit / 3))],
      [8, limit],
      [8, limit + 1],
      [8, random.between(1, 150)],
    ]);
    return Math.max(amount, 1);
  }
}
