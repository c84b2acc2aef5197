import { randomUUID } from 'node:crypto';
import { errorBody, type RouteName, routes, type RouteSpec } from '@wallet/core/contract';
import { ERROR_STATUS } from '@wallet/core/errors';
import { HOOK_PATHS } from '@wallet/server/providers';
import { SANDBOX_SECRETS } from '@wallet/sandbox/secrets';
import { type Answer, type Call, outcomeOf, send, signedCall } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { EXAMPLES } from './examples';
import type { Owner } from './examples/example';
import { malformed, spoiledFields, type Variant } from './malformed';

const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const INTERNALS = /node_modules|\.ts:\d|invalid input syntax|violates|SQLSTATE/i;
const PARTS = ['params', 'query', 'body'] as const;

const scene = new Scene({ samples: true });
const tokens: Record<string, string | undefined> = {};

/** Throttles have their own test. Here a 429 would only hide what the route does. */
async function unthrottled<Result>(work: () => Promise<Result>) {
  await scene.sandbox.db.query('delete from throttles');
  return work();
}

const attempt = (call: Call) => unthrottled(() => send(scene.sandbox.url, { key: randomUUID(), ...call }));

async function newOwner(employer: 'demo' | 'other'): Promise<Owner> {
  const { backstage } = scene;
  const user = await unthrottled(() =>
    backstage.newUser({ usdMinor: 2000_00, employerCode: employer.toUpperCase() }),
  );
  const friend = await backstage.newUser();
  return {
    backstage,
    user,
    friend,
    administrator: { email: `payroll@${employer}.example`, token: tokens[employer]! },
  };
}

function expectOrderly(answer: Answer, label: string, reply?: RouteSpec['reply']) {
  expect.soft(answer.status, `${label} gave ${answer.text}`).toBeLessThan(500);
  expect.soft(answer.text, label).not.toMatch(INTERNALS);
  const body = JSON.parse(answer.text);
  if (answer.status !== 200) expect.soft(ERROR_STATUS[errorBody.parse(body).code], label).toBe(answer.status);
  // Parsing drops what the contract does not name, so any such field is a difference.
  else if (reply) expect.soft(reply.parse(body), label).toEqual(body);
}

async function sweep(variants: Variant[], reply?: RouteSpec['reply']) {
  // Those that must be refused go first, while what the call names is still unused.
  for (const { label, call, invalid } of variants.toSorted((one, other) => +other.invalid - +one.invalid)) {
    const answer = await attempt(call);
    expectOrderly(answer, label, reply);
    if (invalid) expect.soft([400, 413], `${label} gave ${answer.text}`).toContain(answer.status);
  }
}

beforeAll(async () => {
  const { backstage } = scene;
  tokens.demo = await backstage.signIn('payroll@demo.example', '/admin/api');
  tokens.other = await backstage.signIn('payroll@other.example', '/admin/api');
  tokens.unenrolled = await backstage.signIn('visitor@example.com');
  tokens.signedOut = (await backstage.newUser()).token;
  await backstage.call(tokens.signedOut, 'POST /auth/sign-out');
});

// No quote runs out, however slow the machine.
beforeEach(() => scene.stopClockAt(scene.now().getTime()));

describe.each(Object.entries(routes) as [RouteName, RouteSpec][])('%s', (route, spec) => {
  async function goodCall(owner: Owner): Promise<Call> {
    const { token } = spec.access === 'administrator' ? owner.administrator : owner.user;
    return { route, ...(spec.access !== 'public' && { token }), ...(await EXAMPLES[route](owner)) };
  }

  async function refusesOtherRoles(call: Call, owner: Owner) {
    const strangers = [undefined, '', 'made-up', 'a'.repeat(4000), tokens.signedOut];
    const wrongRole = spec.access === 'administrator' ? [owner.user.token, tokens.unenrolled] : [tokens.demo];
    for (const token of [...strangers, ...wrongRole])
      expect(outcomeOf(await attempt({ ...call, token }))).toBe('UNAUTHORIZED');
    if (spec.access === 'enrolled')
      expect(outcomeOf(await attempt({ ...call, token: tokens.unenrolled }))).toBe('NOT_ENROLLED');
    if (spec.keyed)
      expect(outcomeOf(await attempt({ ...call, key: undefined }))).toBe('IDEMPOTENCY_KEY_REQUIRED');
  }

  /** Someone else's id, alone or with all the others, must get the very answer that an id of nobody's gets. */
  async function hidesFromOthers(call: Call, owner: Owner) {
    const stranger = await newOwner('other');
    const theirs = await goodCall(stranger);
    const ids = PARTS.flatMap((part) =>
      Object.entries(call[part] ?? {}).flatMap(([field, id]) =>
        ID.test(String(id)) ? [{ part, field, id }] : [],
      ),
    );
    for (const taken of ids.length > 0 ? [...ids.map((id) => [id]), ids] : []) {
      const naming = (idOf: (id: unknown) => unknown) =>
        taken.reduce(
          (made, { part, field, id }) => ({ ...made, [part]: { ...made[part]!, [field]: idOf(id) } }),
          theirs,
        );
      const answer = await attempt(naming((id) => id));
      expect(answer).toEqual(await attempt(naming(() => randomUUID())));
      if (taken[0]!.part !== 'query') expect(outcomeOf(answer)).toBe('NOT_FOUND');
    }
    const own = await attempt(theirs);
    expect(own.status).toBe(200);
    const { id, email, phone, mainAccountId } = owner.user;
    for (const secret of [id, email, phone, mainAccountId]) expect(own.text).not.toContain(secret);
  }

  test('serves its owner, and nobody else', async () => {
    const owner = await newOwner('demo');
    const call = await goodCall(owner);
    const before = await owner.user.balances();
    if (spec.access !== 'public') {
      await refusesOtherRoles(call, owner);
      await hidesFromOthers(call, owner);
    }
    expect(await owner.user.balances()).toEqual(before);
    const answer = await attempt(call);
    expect(answer.status, answer.text).toBe(200);
    expectOrderly(answer, 'the good call', spec.reply);
  });

  if (spec.query || spec.params || !route.startsWith('GET'))
    test('refuses malformed input cleanly', async () => {
      await sweep(malformed(await goodCall(await newOwner('demo')), spec), spec.reply);
    });
});

describe.each([
  ['billers', HOOK_PATHS.billers, { status: 'rejected', reason: 'CLOSED' }],
  ['partner', HOOK_PATHS.partner, { status: 'rejected', reason: 'CLOSED' }],
  ['issuer', HOOK_PATHS.purchaseQuestion, { issuerRef: 'card-1', amountMinor: 100, merchant: 'Shop' }],
  ['issuer', HOOK_PATHS.purchaseEvent, { type: 'refund', refundId: 'refund-1', amountMinor: 100 }],
] as const)('the %s hook %s', (provider, path, fields) => {
  const message = { reference: randomUUID(), ...fields };
  const secret = SANDBOX_SECRETS[`${provider}SigningSecret`];

  test("takes neither a token nor another provider's signature", async () => {
    const otherSecret =
      SANDBOX_SECRETS[provider === 'billers' ? 'partnerSigningSecret' : 'billersSigningSecret'];
    for (const call of [
      { route: `POST ${path}`, body: message, token: tokens.demo },
      signedCall(path, otherSecret, message),
      { ...signedCall(path, secret, {}), body: message },
    ])
      expect(outcomeOf(await attempt(call))).toBe('UNAUTHORIZED');
  });

  test('refuses malformed input cleanly', async () => {
    await sweep(
      spoiledFields(
        message,
        Object.keys(message).filter((field) => !['reason', 'merchant'].includes(field)),
        (json) => signedCall(path, secret, json),
      ),
    );
  });
});

describe("a provider's text that cannot be shown is dropped, and its message still counts", () => {
  /** A body with a prototype is refused whole, before any field is read. */
  const readable = (path: string, secret: string, field: string, message: object) =>
    spoiledFields(message, [field], (json) =>
      signedCall(path, secret, json.replace('NEW_ID', randomUUID())),
    ).filter(({ label }) => label !== `${field}: a prototype`);

  test("a merchant's name", async () => {
    const { user } = await newOwner('demo');
    const question = {
      reference: 'NEW_ID',
      issuerRef: (await user.call('GET /card')).issuerRef,
      amountMinor: 100,
    };
    const questions = readable(
      HOOK_PATHS.purchaseQuestion,
      SANDBOX_SECRETS.issuerSigningSecret,
      'merchant',
      question,
    );
    for (const { label, call, invalid } of questions) {
      expect(JSON.parse((await attempt(call)).text), label).toEqual({ approved: true });
      if (invalid) expect((await user.transactions('card'))[0]!.counterpartyName, label).toBeUndefined();
    }
    expect(await user.balances()).toEqual({ USD: 2000_00 - 100 * questions.length });
  });

  test("a network's reason", async () => {
    const owner = await newOwner('demo');
    const { params } = await EXAMPLES['GET /transactions/{id}'](owner);
    const notice = { reference: params!.id, status: 'rejected' };
    for (const { label, call } of readable(
      HOOK_PATHS.billers,
      SANDBOX_SECRETS.billersSigningSecret,
      'reason',
      notice,
    ))
      expect(outcomeOf(await attempt(call)), label).toBe('OK');
    expect(await owner.user.call('GET /transactions/{id}', { params })).toMatchObject({
      failureReason: 'REJECTED',
    });
    expect(await owner.user.balances()).toEqual({ USD: 2000_00 });
  });
});
