import { randomUUID } from 'node:crypto';
import { atOnce, type Call, outcomeOf, send, tally } from '@wallet/testkit';
import { onPostgres, sharedDeployment } from '@wallet/testkit/vitest';
import { beforeAll, expect, test } from 'vitest';

onPostgres('guessing, spread over two servers', () => {
  const deployment = sharedDeployment();
  const urls: string[] = [];
  beforeAll(async () => void urls.push(deployment.server.url, (await deployment.serve()).url));

  /** Makes the calls all at once, on each server in turn, and counts their outcomes. */
  async function burst(times: number, callOf: (index: number) => Call) {
    const answers = await atOnce(times, (index) =>
      send(urls[index % 2]!, { key: randomUUID(), ...callOf(index) }),
    );
    return tally(answers.map((answer) => ({ outcome: outcomeOf(answer) })));
  }

  test.each([
    ['', 'guessed@example.com'],
    ['/admin/api', 'payroll@demo.example'],
  ] as const)('a code at %s/auth takes five tries in all', async (prefix, email) => {
    const { backstage } = deployment.server;
    for (const [wrongTries, outcomes] of [
      [4, { OK: 1, CODE_INVALID: 1 }],
      [5, { CODE_INVALID: 2 }],
    ] as const) {
      await backstage.call(undefined, `POST ${prefix}/auth/request`, { body: { email } });
      const code = await backstage.codeFor(email);
      const trying = (guess: string) => ({
        route: `POST ${prefix}/auth/verify`,
        body: { email, code: guess },
      });
      const wrong = (index: number) => String((Number(code) + index + 1) % 1e8).padStart(8, '0');
      expect(await burst(wrongTries, (index) => trying(wrong(index)))).toEqual({ CODE_INVALID: wrongTries });
      expect(await burst(2, () => trying(code))).toEqual(outcomes);
    }
  });

  test('an address gets five codes, however it is spelt', async () => {
    const spellings = ['flooded@example.com', 'FLOODED@example.com', ' Flooded@Example.com '];
    expect(
      await burst(30, (index) => ({ route: 'POST /auth/request', body: { email: spellings[index % 3] } })),
    ).toEqual({
      OK: 5,
      RATE_LIMITED: 25,
    });
  });

  test('a date of birth takes five guesses from one person, and ten from everyone', async () => {
    const { backstage } = deployment.server;
    const { email, ...hired } = await backstage.hire();
    const enrolling = (token: string, dob: string, employeeId = hired.employeeId) => ({
      route: 'POST /enroll',
      token,
      body: { ...hired, employeeId, dob, residenceCountry: 'US', residenceState: 'IL' },
    });
    const guesses = (token: string, times: number, employeeId?: string) =>
      burst(times, (index) => enrolling(token, `1970-01-${10 + index}`, employeeId));

    const first = await backstage.signIn('first@example.com');
    expect(await guesses(first, 20)).toEqual({ NOT_ELIGIBLE: 5, RATE_LIMITED: 15 });
    expect(await burst(2, () => enrolling(first, hired.dob))).toEqual({ RATE_LIMITED: 2 });

    const second = await backstage.signIn('second@example.com');
    expect(await guesses(second, 5, ` ${hired.employeeId.toLowerCase()}`)).toEqual({ NOT_ELIGIBLE: 5 });
    const third = await backstage.signIn(email);
    expect(await burst(2, () => enrolling(third, hired.dob))).toEqual({ RATE_LIMITED: 2 });
  });

  test('phone numbers take thirty misses over all routes, and then a hit looks like a miss', async () => {
    const { backstage } = deployment.server;
    const [{ token }, holder] = [await backstage.newUser({ usdMinor: 100_00 }), await backstage.newUser()];
    const searches = (to: string, phone: string) => (index: number) => ({
      token,
      route: `POST ${['/users/lookup', '/transfers', '/requests', '/xborder/lookup'][Math.floor(index / 2) % 4]}`,
      body: { to, phone, amountMinor: 1_00, currency: 'USD' },
    });
    const [hits, misses] = [searches(holder.phone, '55 1234 5678'), searches('+13126990001', '55 1234 0000')];

    expect(await burst(8, hits)).toEqual({ OK: 8 });
    expect(await burst(80, misses)).toEqual({ RECIPIENT_NOT_FOUND: 30, RATE_LIMITED: 50 });
    expect(await burst(8, hits)).toEqual({ RATE_LIMITED: 8 });
  });
});
