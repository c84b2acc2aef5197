import { PassThrough } from 'node:stream';
import { atOnce, send, tally } from '@wallet/testkit';
import { eventually, openSocket, Scene } from '@wallet/testkit/vitest';
import { expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';

// The figures are written out, as docs/platform/architecture.md gives them. The others are tested with their features.
const scene = new Scene();

test('a user gets 600 calls a minute, at no cost to others', async () => {
  const [ana, luis] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
  const start = scene.now().getTime() + 2 * MINUTE_MS;
  scene.stopClockAt(start);
  const answers = [];
  for (let round = 0; round < 11; round += 1)
    answers.push(...(await atOnce(55, () => ana.attempt('GET /me'))));
  expect(tally(answers)).toEqual({ OK: 600, RATE_LIMITED: 5 });
  expect((await luis.attempt('GET /me')).outcome).toBe('OK');
  scene.stopClockAt(start + MINUTE_MS);
  expect((await ana.attempt('GET /me')).outcome).toBe('OK');
});

test('a JSON body takes 16 KB and no more', async () => {
  const ana = await scene.backstage.newUser();
  const headers = { 'content-type': 'application/json' };
  const outcomeAt = async (bytes) =>
    (await ana.attempt('PATCH /me', { headers, body: '{"language":"es"}'.padEnd(bytes) })).outcome;
  expect([await outcomeAt(16_384), await outcomeAt(16_385)]).toEqual(['OK', 'TOO_LARGE']);
});

test('with 2,000 requests under way the next gets 503, until one ends', async () => {
  const { http } = scene.sandbox.server;
  const bodies = [];
  const stall = () => {
    const payload = new PassThrough();
    bodies.push(payload);
    const headers = { 'content-type': 'application/json' };
    return http
      .inject({ method: 'POST', url: '/auth/verify', headers, payload })
      .then(({ statusCode }) => statusCode);
  };
  const statusOf = async (path) => (await send(scene.sandbox.url, { route: `GET ${path}` })).status;

  const stalled = Array.from({ length: 1999 }, stall);
  expect(await statusOf('/config')).toBe(200);
  stalled.push(stall());
  await eventually(async () => expect(await statusOf('/config')).toBe(503));
  expect(await statusOf('/health')).toBe(200);

  for (const body of bodies) body.end('{}');
  expect(new Set(await Promise.all(stalled))).toEqual(new Set([400]));
  expect(await statusOf('/config')).toBe(200);
});

test('a user gets 20 sockets, also when they are opened at once, and another when one closes', async () => {
  const { token } = await scene.backstage.newUser();
  const open = () => openSocket(scene.sandbox.url, token);
  // All thirty learn who they are in the same instant.
  const { sessions } = scene.services.auth;
  const caller = await sessions.user(token);
  const waiting = [];
  const together = vi
    .spyOn(sessions, 'user')
    .mockImplementation(
      () =>
        new Promise((resolve) => waiting.push(resolve) === 30 && waiting.forEach((admit) => admit(caller))),
    );
  const tries = await atOnce(30, () =>
    open().then(
      (socket) => ({ socket, outcome: 'OK' }),
      ({ message }) => ({ outcome: message }),
    ),
  );
  together.mockRestore();
  expect(tally(tries)).toEqual({ OK: 20, RATE_LIMITED: 10 });
  tries.find(({ socket }) => socket).socket.close();
  await eventually(open);
});

test('one amount is at most 10,000,000,000,000 minor units, given or worked out', async () => {
  const ana = await scene.backstage.newUser();
  const quote = async (amountMinor, toCurrency) =>
    (
      await ana.attempt('POST /fx/quote', {
        body: { fromAccountId: ana.mainAccountId, toCurrency, amountMinor },
      })
    ).outcome;
  expect(await quote(1e13, 'EUR')).toBe('OK');
  expect(await quote(1e13 + 1, 'EUR')).toBe('VALIDATION');
  expect(await quote(1e13, 'MXN')).toBe('LIMIT');
});

test('a pause for missed searches ends with the hour', async () => {
  const [ana, luis] = [await scene.backstage.newUser(), await scene.backstage.newUser()];
  const lookUp = (to) => ana.attempt('POST /users/lookup', { body: { to } });
  const start = scene.now().getTime();
  scene.stopClockAt(start);
  await atOnce(31, (turn) => lookUp(`nobody${turn}@example.com`));
  scene.stopClockAt(start + HOUR_MS - 1);
  expect((await lookUp(luis.email)).outcome).toBe('RATE_LIMITED');
  scene.stopClockAt(start + HOUR_MS);
  expect((await lookUp(luis.email)).outcome).toBe('OK');
});

test('enrolling fails 5 times an hour for a user, and 10 times a day for a roster entry', async () => {
  const hired = await scene.backstage.hire();
  const client = await scene.backstage.client(hired.email);
  const enroll = (dob) => client.attempt('POST /enroll', { body: { ...hired, dob, residenceCountry: 'MX' } });
  const start = scene.now().getTime();
  for (const [afterMs, guesses, outcomes] of [
    [0, 6, { NOT_ELIGIBLE: 5, RATE_LIMITED: 1 }],
    [HOUR_MS - 1, 1, { RATE_LIMITED: 1 }],
    [HOUR_MS, 5, { NOT_ELIGIBLE: 5 }],
    [DAY_MS - HOUR_MS, 1, { RATE_LIMITED: 1 }],
  ]) {
    scene.stopClockAt(start + afterMs);
    expect(tally(await atOnce(guesses, () => enroll('1970-01-01')))).toEqual(outcomes);
  }
  scene.stopClockAt(start + DAY_MS);
  expect((await enroll(hired.dob)).outcome).toBe('OK');
});
