import { setTimeout as sleep } from 'node:timers/promises';
import { type Backstage, until } from '@wallet/testkit';
import { Random } from '../support/random';
import { Customer, FIRST_WAGES_MINOR, type Surroundings } from './customer';
import type { HttpLink } from './httpLink';

/** Keeps a customer under the limit of 600 calls a minute. */
const LONGEST_PAUSE_MS = 400;
const NETWORKS = ['PUT /control/bills', 'PUT /control/partner'];

export interface LoadPlan {
  seed: string;
  customers: number;
  /** Whether the networks also go down. Payouts then take minutes to end, as their back-off grows. */
  outages: boolean;
}

/** Customers at work, and networks that keep changing how they answer. */
export class Load {
  private actions = 0;
  private running = true;
  private readonly work: Promise<unknown>;

  private constructor(
    readonly customers: Customer[],
    private readonly link: HttpLink,
    private readonly plan: LoadPlan,
  ) {
    this.work = Promise.all([this.varyNetworks(), ...customers.map((customer) => this.keepBusy(customer))]);
    this.work.catch(() => (this.running = false));
  }

  static async start(
    backstage: Backstage,
    link: HttpLink,
    issuerSecret: string,
    plan: LoadPlan,
  ): Promise<Load> {
    const administratorToken = (await backstage.administrator()).token;
    const around: Surroundings = { link, issuerSecret, administratorToken };
    const customers: Customer[] = [];
    while (customers.length < plan.customers) {
      const user = await backstage.newUser({ usdMinor: FIRST_WAGES_MINOR });
      customers.push(await Customer.of(user, around, new Random(`${plan.seed} ${customers.length}`)));
    }
    return new Load(customers, link, plan);
  }

  /** Faults are spaced by work done and not by time, so that each meets traffic on any machine. */
  async progress(actions: number): Promise<void> {
    const goal = this.actions + actions;
    await until('the customers get on', () => this.actions >= goal || !this.running);
    if (!this.running) await this.work;
  }

  async makePlansDue(): Promise<void> {
    const some = this.customers.filter((_, place) => (place + this.actions) % 5 === 0);
    await Promise.all(some.map((customer) => customer.makePlansDue()));
  }

  /** Lets every call get its answer, and leaves the networks working. */
  async finish(): Promise<void> {
    this.running = false;
    await this.work;
    for (const network of NETWORKS) await this.link.control(network, { outcome: 'complete', delayMs: 0 });
    for (const customer of this.customers) await customer.collectScheduledBills();
  }

  private async keepBusy(customer: Customer): Promise<void> {
    const random = new Random(`${this.plan.seed} ${this.customers.indexOf(customer)} pace`);
    const others = this.customers.filter((other) => other !== customer);
    while (this.running) {
      await customer.act(random.oneOf(others) as Customer);
      this.actions += 1;
      await sleep(random.between(0, LONGEST_PAUSE_MS));
    }
  }

  private async varyNetworks(): Promise<void> {
    const random = new Random(`${this.plan.seed} networks`);
    while (this.running) {
      const outcome = random.oneOf([
        'complete',
        'complete',
        'reject',
        'silent',
        this.plan.outages ? 'down' : 'reject',
      ]);
      await this.link.control(String(random.oneOf(NETWORKS)), {
        outcome,
        delayMs: random.oneOf([0, 50, 1000]),
      });
      await sleep(100);
    }
  }
}
