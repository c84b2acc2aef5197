import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Quote, RouteName, RouteReply, Transaction } from '@wallet/core/contract';
import { decimalText } from '@wallet/core/money';
import { atHour, operatorDay } from '@wallet/server/basics';
import { HOOK_PATHS } from '@wallet/server/providers';
import { bodyOf, type Input, outcomeOf, payeeAt, signedCall, until, type User } from '@wallet/testkit';
import type { Random } from '../support/random';
import type { HttpLink } from './httpLink';

export const FIRST_WAGES_MINOR = 500_000_00;
const SAVED_PERCENT = 10;
/** Each has a payee of its own, of which a user may have 100. */
const MOST_SCHEDULED_BILLS = 90;

/** Something that a server has said is done. */
export interface Acknowledged {
  type: Transaction['type'];
  /** Unknown for wages, payday plans, purchases and money received. */
  id?: string;
  origin?: string;
  /** By currency, or by the sub-account's name. A payout's count only if the network has paid it. */
  changes: Record<string, number>;
}

export interface Surroundings {
  link: HttpLink;
  administratorToken: string;
  issuerSecret: string;
}

type Belongings = Record<'jarId' | 'payeeId' | 'recipientId' | 'issuerRef', string>;

/** A user who keeps moving money, and notes each movement once a server has acknowledged it. */
export class Customer {
  readonly acknowledged: Acknowledged[] = [{ type: 'payroll', changes: { USD: FIRST_WAGES_MINOR } }];
  /** The amounts, by plan. */
  private readonly scheduledBills = new Map<string, number>();

  private constructor(
    readonly user: User,
    private readonly has: Belongings,
    private readonly around: Surroundings,
    private readonly random: Random,
  ) {}

  static async of(user: User, around: Surroundings, random: Random): Promise<Customer> {
    const gas = { country: 'MX', category: 'gas', billerId: 'mx-ecogas', accountNumber: random.digits(7) };
    const has = {
      jarId: (await user.call('POST /sub-accounts', { body: { name: 'Jar', currency: 'USD' } })).id,
      payeeId: (await user.call('POST /payees', { body: gas })).id,
      recipientId: (await user.call('POST /xborder/lookup', { body: { phone: '55 1234 5678' } })).id,
      issuerRef: (await user.call('GET /card')).issuerRef,
    };
    await user.call('POST /plans', {
      body: { kind: 'payday', toAccountId: has.jarId, percent: SAVED_PERCENT },
    });
    return new Customer(user, has, around, random);
  }

  /** The amounts are small, so that no run reaches a daily cap. */
  act(friend: Customer): Promise<void> {
    const amountMinor = this.random.between(1_00, 2_00);
    return this.random.weighted([
      [4, () => this.send(friend, amountMinor)],
      [4, () => this.convert(amountMinor)],
      [4, () => this.payBill(amountMinor)],
      [2, () => this.sendToMexico(amountMinor)],
      [2, () => this.payRequest(friend, amountMinor)],
      [2, () => this.purchase(amountMinor)],
      [1, () => this.save(amountMinor)],
      [1, () => this.getPaid(amountMinor)],
      [1, () => this.scheduleBill(amountMinor)],
    ])();
  }

  /** Returns the moment that the plans are due, so that a kill can meet them. */
  async makePlansDue(): Promise<void> {
    await Promise.all([this.getPaid(this.random.between(1_00, 2_00)), this.scheduleBill(1_00)]);
  }

  /** Waits for each scheduled bill to be paid, once, and counts it among what the history must hold. */
  async collectScheduledBills(): Promise<void> {
    for (const [id, amountMinor] of this.scheduledBills) {
      const paid = async (): Promise<Transaction[] | false> => {
        const { items } = await this.must('GET /plans/{id}/runs', { params: { id } });
        return items.length > 0 && items.flatMap(({ transaction }) => transaction ?? []);
      };
      const [payment, ...more] = await until('a scheduled bill is paid', paid, { everyMs: 500 });
      assert(payment && more.length === 0, 'A scheduled bill was not paid exactly once');
      this.acknowledged.push({
        type: 'bill',
        id: payment.id,
        changes: { USD: -amountMinor - payment.feeMinor },
      });
    }
  }

  async must<Name extends RouteName>(
    route: Name,
    input: Input = {},
    token = this.user.token,
  ): Promise<RouteReply<Name>> {
    return bodyOf(await this.around.link.call({ route, token, ...input }));
  }

  /** A long outage can outlast a quote. Any other refusal is wrong, since the money is there. */
  private async move(
    route: RouteName,
    input: Input,
    changes: Acknowledged['changes'],
  ): Promise<string | undefined> {
    const { link } = this.around;
    const answer = await link.call({ route, token: this.user.token, ...input });
    if (outcomeOf(answer) === 'QUOTE_EXPIRED') return undefined;
    const { id, type, createdAt } = bodyOf<Transaction>(answer);
    if (Date.parse(createdAt) < answer.askedAt)
      link.tally.add('committed before a fault, answered on a later try');
    this.acknowledged.push({ id, type, changes, origin: answer.origin });
    return id;
  }

  private async send(friend: Customer, amountMinor: number): Promise<void> {
    const body = { to: friend.user.phone, amountMinor, currency: 'USD' };
    await this.move('POST /transfers', { body }, { USD: -amountMinor });
    friend.acknowledged.push({ type: 'p2p_in', changes: { USD: amountMinor } });
  }

  private async payRequest(friend: Customer, amountMinor: number): Promise<void> {
    const { id } = await friend.must('POST /requests', {
      body: { to: this.user.email, amountMinor, currency: 'USD' },
    });
    const { transactionId } = await this.must('POST /requests/{id}/pay', { params: { id } });
    this.acknowledged.push({ type: 'p2p_out', id: transactionId, changes: { USD: -amountMinor } });
    friend.acknowledged.push({ type: 'p2p_in', changes: { USD: amountMinor } });
  }

  private async convert(amountMinor: number): Promise<void> {
    const body = { fromAccountId: this.user.mainAccountId, toCurrency: 'MXN', amountMinor };
    const { id: quoteId, creditMinor } = await this.must('POST /fx/quote', { body });
    await this.move('POST /fx/confirm', { body: { quoteId } }, { USD: -amountMinor, MXN: creditMinor });
  }

  private async payBill(amountMinor: number): Promise<void> {
    const body = { payeeId: this.has.payeeId, accountId: this.user.mainAccountId, amountMinor };
    await this.payOut('POST /bills/pay', await this.must('POST /bills/quote', { body }), {
      ...body,
      allowDuplicate: true,
    });
  }

  private async scheduleBill(amountMinor: number): Promise<void> {
    const now = new Date();
    const date = operatorDay(now);
    // Before 09:00 it would wait for hours, and at midnight its date could pass on the way.
    const isTime = now > atHour(date, 9) && now < atHour(date, 23);
    if (!isTime || this.scheduledBills.size >= MOST_SCHEDULED_BILLS) return;
    const { id: payeeId } = await this.must('POST /payees', {
      body: payeeAt('us-comed', this.random.digits(10)),
    });
    const body = { kind: 'scheduledBill', payeeId, accountId: this.user.mainAccountId, amountMinor, date };
    this.scheduledBills.set((await this.must('POST /plans', { body })).id, amountMinor);
  }

  private async sendToMexico(amountMinor: number): Promise<void> {
    const body = { recipientId: this.has.recipientId, amountMinor, currency: 'USD' };
    await this.payOut('POST /xborder/send', await this.must('POST /xborder/quote', { body }));
  }

  private async payOut(route: RouteName, quote: Quote, body?: object): Promise<void> {
    const { link } = this.around;
    const changes = { USD: -quote.debitMinor - quote.feeMinor };
    const id = await this.move(route, { body: { ...body, quoteId: quote.id } }, changes);
    if (!id) return;
    if (this.random.percent(15)) {
      const answer = await link.call({
        route: 'POST /bills/{id}/cancel',
        params: { id },
        token: this.user.token,
      });
      assert.match(outcomeOf(answer), /^(OK|NOT_CANCELLABLE)$/);
    }
    // The network refuses this for a payment that it does not have or has turned down.
    if (this.random.percent(10)) await link.control(`POST /control/payments/${id}/return`);
  }

  private async save(amountMinor: number): Promise<void> {
    const input = { params: { id: this.has.jarId }, body: { direction: 'in', amountMinor } };
    await this.move('POST /sub-accounts/{id}/move', input, { USD: -amountMinor, Jar: amountMinor });
  }

  private async purchase(amountMinor: number): Promise<void> {
    const { link, issuerSecret } = this.around;
    const asIssuer = async (path: string, message: object): Promise<unknown> =>
      bodyOf(await link.call(signedCall(path, issuerSecret, message)));
    const reference = randomUUID();
    const question = {
      reference,
      issuerRef: this.has.issuerRef,
      amountMinor: amountMinor + 50,
      merchant: 'Shop',
    };
    assert.deepEqual(await asIssuer(HOOK_PATHS.purchaseQuestion, question), { approved: true });
    await asIssuer(HOOK_PATHS.purchaseEvent, { type: 'settle', reference, amountMinor });
    this.acknowledged.push({ type: 'card', changes: { USD: -amountMinor } });
  }

  private async getPaid(amountMinor: number): Promise<void> {
    const token = this.around.administratorToken;
    const query = { kind: 'payroll', payDate: new Date().toISOString().slice(0, 10) };
    const body = `Employee ID,Net Pay\n${this.user.employeeId},${decimalText(amountMinor, 2)}\n`;
    const { id } = await this.must('POST /admin/api/imports', { query, body }, token);
    await this.must(
      'POST /admin/api/imports/{id}/commit',
      { params: { id }, body: { allowDuplicate: true } },
      token,
    );
    const savedMinor = Math.floor((amountMinor * SAVED_PERCENT) / 100);
    this.acknowledged.push(
      { type: 'payroll', changes: { USD: amountMinor } },
      { type: 'internal', changes: { USD: -savedMinor, Jar: savedMinor } },
    );
  }
}
