import { createHmac } from 'node:crypto';
import { expect, it } from 'vitest';
import { hasValidSignature } from './signatures';

const KEY = Buffer.from('a key for this test and no other');
const SECRET = `whsec_${KEY.toString('base64')}`;
const BODY = '{"reference":"año","status":"completed"}';

function signed({ key = KEY, ageSeconds = 0 } = {}) {
  const timestamp = String(Math.floor(Date.now() / 1000) - ageSeconds);
  const signature = createHmac('sha256', key).update(`notice-1.${timestamp}.${BODY}`).digest('base64');
  return { 'webhook-id': 'notice-1', 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };
}

it('accepts a fresh signature, also beside one from an old key', () => {
  const headers = signed();
  expect(hasValidSignature(SECRET, BODY, headers)).toBe(true);
  const both = `v1,b2xk ${headers['webhook-signature']}`;
  expect(hasValidSignature(SECRET, BODY, { ...headers, 'webhook-signature': both })).toBe(true);
});

it.each([
  ['no signature', BODY, {}],
  ['a changed body', BODY.replace('completed', 'rejected'), signed()],
  ['a changed id', BODY, { ...signed(), 'webhook-id': 'notice-2' }],
  ['another key', BODY, signed({ key: Buffer.from('other') })],
  ['an old timestamp', BODY, signed({ ageSeconds: 600 })],
  ['a future timestamp', BODY, signed({ ageSeconds: -600 })],
  ['a garbled signature', BODY, { ...signed(), 'webhook-signature': 'v1' }],
])('refuses %s', (_, body, headers) => {
  expect(hasValidSignature(SECRET, body, headers)).toBe(false);
});
