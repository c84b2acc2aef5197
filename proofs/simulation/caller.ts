import assert from 'node:assert/strict';
import type { RouteName, RouteReply } from '@wallet/core/contract';
import { Refusal } from '@wallet/server/basics';
import type { Desk } from '@wallet/server/operator';
import {
  type Answer,
  bodyOf,
  type Call,
  type Input,
  outcomeOf,
  send,
  sendAndHangUp,
  until,
} from '@wallet/testkit';
import type { Random } from '../support/random';
import { DAY } from './model/calendar';
import { type Actor, Wallet } from './model/wallet';
import type { Stage } from './stage';

/** Which refusals the rules call for. If several do, any of them is right; if none does, the call must succeed. */
export type Refusals = Record<string, boolean | undefined>;

const NOT_STORED = /^(VALIDATION|RATES_UNAVAILABLE)/;
const KEPT_WRITES = 40;
const KEPT_STEPS = 40;

/** Makes one group's calls, in all the ways that a phone on a bad line would, and holds each answer to the model's. */
export class Caller {
  /** The calls whose outcome the model foretold. Repeats, sign-ins and comparisons are not counted. */
  operations = 0;
  /** Whether a write may be given up before it is sent, so that it does nothing. */
  mayDiscard = false;
  readonly lastSteps: string[] = [];
  private readonly written: { actor: Actor; call: Call; answer: Answer }[] = [];

  constructor(
    private readonly stage: Stage,
    private readonly random: Random,
    /** Sign-ins are limited per network address, so each group has its own. */
    private readonly networkAddress: string,
  ) {}

  /** Counts an operation. */
  note(name: string, detail: unknown): void {
    this.operations += 1;
    this.stage.tally.add(name);
    this.remember(name, detail);
  }

  remember(name: string, detail: unknown): void {
    if (this.lastSteps.push(`${name} ${JSON.stringify(detail)}`) > KEPT_STEPS) this.lastSteps.shift();
  }

  async keepSignedIn(actor: Actor): Promise<void> {
    const { email, prefix, token } = actor;
    if (this.stage.weather.now < actor.sessionEndsAt) return;
    if (token) {
      const route = prefix ? 'POST /admin/api/imports' : 'GET /me';
      assert.equal(outcomeOf(await this.deliver({ route, token })), 'UNAUTHORIZED');
      this.stage.tally.add('session ended');
    }
    const headers = { 'x-forwarded-for': this.networkAddress };
    bodyOf(await this.deliver({ route: `POST ${prefix}/auth/request`, body: { email }, headers }));
    const code = /\b\d{8}\b/.exec(this.stage.newestMail.get(email) ?? '')?.[0];
    const verified = await this.deliver({
      route: `POST ${prefix}/auth/verify`,
      body: { email, code },
      headers,
    });
    actor.token = bodyOf<{ token: string }>(verified).token;
    actor.sessionEndsAt = this.stage.weather.now + 30 * DAY;
  }

  async read<Name extends RouteName>(
    actor: Actor,
    route: Name,
    input: Input = {},
  ): Promise<RouteReply<Name>> {
    return bodyOf(await this.deliver({ route, token: actor.token, ...input }));
  }

  /** A call without a key. Gives nothing if it was rightly refused. */
  async ask<Name extends RouteName>(
    actor: Actor,
    route: Name,
    input: Input,
    refusals: Refusals = {},
  ): Promise<RouteReply<Name> | undefined> {
    const call = { route, token: actor.token, ...input };
    return this.judge(actor, call, await this.deliver(call), refusals);
  }

  /** A call with a key. `loserGets` is the refusal for a second key that races it, where only one may win. */
  async write<Name extends RouteName>(
    actor: Actor,
    route: Name,
    input: Input,
    refusals: Refusals = {},
    loserGets?: string,
  ): Promise<RouteReply<Name> | undefined> {
    const call = { route, token: actor.token, key: `key-${this.operations}`, ...input };
    const due = dueIn(refusals);
    if (due.length === 0 && this.mayDiscard && actor instanceof Wallet && this.random.percent(2))
      return this.discardFirst(actor, call);
    if (loserGets && due.length === 0 && this.random.percent(8)) {
      const [won, lost] = (
        await Promise.all([call, { ...call, key: `${call.key}-rival` }].map(this.deliver))
      ).sort((one, other) => one.status - other.status) as [Answer, Answer];
      assert.equal(outcomeOf(lost), loserGets, `Two keys raced for ${route}`);
      this.stage.tally.add('two keys raced');
      return this.judge(actor, call, won, refusals);
    }
    // A request whose refusal is not stored could arrive late and then succeed, so it is never abandoned.
    const isFinal = !due.some((refusal) => NOT_STORED.test(refusal));
    const answer = await (isFinal ? this.deliverBadly(actor, call) : this.deliver(call));
    if (isFinal)
      this.written[Math.min(this.written.length, this.random.between(0, KEPT_WRITES))] = {
        actor,
        call,
        answer,
      };
    return this.judge(actor, call, answer, refusals);
  }

  /** One of the operator's commands. Gives whether it was carried out. */
  async operate(
    command: string,
    detail: unknown,
    act: (desk: Desk) => Promise<unknown>,
    refusals: Refusals = {},
  ): Promise<boolean> {
    const outcome = await act(this.stage.desk).then(
      () => ({ code: 'OK', message: 'OK' }),
      (error: unknown) => {
        if (error instanceof Refusal) return error;
        throw error;
      },
    );
    this.note(`${command}: ${outcome.code}`, detail);
    assertForetold(command, outcome.code, refusals, outcome.message);
    return outcome.code === 'OK';
  }

  /** However much has changed since, an old key gets its first answer, and fits no other request. */
  async reuseOldKey(): Promise<void> {
    const old = this.random.oneOf(this.written);
    if (!old) return;
    const { actor, call, answer } = old;
    await this.keepSignedIn(actor);
    if (actor instanceof Wallet && this.random.percent(25)) {
      const other = { route: 'PATCH /me', token: actor.token, key: call.key, body: { language: 'es' } };
      return this.judge(actor, other, await this.deliver(other), { IDEMPOTENCY_MISMATCH: true });
    }
    this.note('old key repeated', call);
    assert.deepEqual(await this.deliver({ ...call, token: actor.token }), answer);
  }

  /** A starved machine can time the server out on its database or a provider. A client then tries again. */
  readonly deliver = (call: Call): Promise<Answer> =>
    until(`${call.route} is served`, async () => {
      const answer = await send(this.stage.url, call);
      const busy = answer.status === 503 && outcomeOf(answer) === 'UNAVAILABLE';
      this.stage.tally.add(busy ? 'HTTP calls turned away' : 'HTTP calls');
      return !busy && answer;
    });

  private async discard({ token }: Actor, key: string): Promise<unknown> {
    const route = 'POST /operations/{key}/discard';
    return bodyOf(await this.deliver({ route, token, params: { key }, key: `${key}-discard` }));
  }

  /** The user has given a write up, and it arrives after all. */
  private async discardFirst(actor: Actor, call: Call & { key: string }): Promise<undefined> {
    const stored = await this.discard(actor, call.key);
    const answer = await this.deliver(call);
    assert.deepEqual(stored, { status: answer.status, body: answer.body });
    this.stage.tally.add('discarded before it arrived');
    return this.judge<undefined>(actor, call, answer, { DISCARDED: true });
  }

  private async deliverBadly(actor: Actor, call: Call & { key: string }): Promise<Answer> {
    const mishap = this.random.weighted([
      [84, undefined],
      [4, 'sent twice at once'],
      [4, 'sent again'],
      [4, 'hung up on'],
      [4, 'reply looked up'],
      [2, 'discarded too late'],
    ] as const);
    if (!mishap) return this.deliver(call);
    this.stage.tally.add(mishap);
    if (mishap === 'hung up on') return sendAndHangUp(this.stage.url, call).then(() => this.deliver(call));

    const twin = mishap === 'sent twice at once' ? this.deliver(call) : undefined;
    const answer = await this.deliver(call);
    if ((mishap === 'reply looked up' || mishap === 'discarded too late') && actor instanceof Wallet) {
      const stored = await (mishap === 'reply looked up'
        ? this.read(actor, 'GET /operations/{key}', { params: { key: call.key } })
        : this.discard(actor, call.key));
      assert.deepEqual(stored, { status: answer.status, body: answer.body });
    } else assert.deepEqual(await (twin ?? this.deliver(call)), answer, `${call.route} was ${mishap}`);
    return answer;
  }

  private judge<Body>({ email }: Actor, call: Call, answer: Answer, refusals: Refusals): Body | undefined {
    const outcome = outcomeOf(answer);
    this.note(`${call.route}: ${outcome}`, [email, call.params, call.body]);
    assertForetold(call.route, outcome, refusals, answer.text);
    return outcome === 'OK' ? bodyOf(answer) : undefined;
  }
}

function dueIn(refusals: Refusals): string[] {
  return Object.keys(refusals).filter((refusal) => refusals[refusal]);
}

function assertForetold(what: string, outcome: string, refusals: Refusals, said: string): void {
  const due = dueIn(refusals);
  if (due.length > 0 ? !due.includes(outcome) : outcome !== 'OK')
    assert.fail(`${what} should give ${due.join(' or ') || 'OK'}, and gave ${said}`);
}

/** Compares only the fields that `expected` has. */
export function assertHas<Actual extends object>(actual: Actual, expected: Partial<Actual>): void {
  const fields = Object.keys(expected) as (keyof Actual)[];
  assert.deepEqual(Object.fromEntries(fields.map((field) => [field, actual[field]])), { ...expected });
}
