import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test } from 'vitest';

describe('enrolling', () => {
  const scene = new Scene();
  const enroll = (user, hired, changes = {}) =>
    user.attempt('POST /enroll', {
      body: { ...hired, residenceCountry: 'US', residenceState: 'IL', ...changes },
    });

  const signIn = (email) => scene.backstage.client(email);

  test("a holder cannot also claim a colleague's entry, but can once their own is gone", async () => {
    const [ana, twin] = [await scene.backstage.newUser(), await scene.backstage.hire()];
    expect((await enroll(ana, twin)).outcome).toBe('NOT_ELIGIBLE');
    await scene.db.query('delete from roster_entries where claimed_by = $1', [ana.id]);
    expect((await enroll(ana, twin)).outcome).toBe('OK');
  });

  test("strangers' guesses lock out strangers, and not the address on the roster", async () => {
    const hired = await scene.backstage.hire();
    await scene.db.query('update roster_entries set email = $1 where employee_id = $2', [
      hired.email,
      hired.employeeId,
    ]);
    for (const name of ['first', 'second']) {
      const stranger = await signIn(`${name}@example.com`);
      for (let day = 10; day < 15; day += 1)
        expect((await enroll(stranger, hired, { dob: `1990-01-${day}` })).outcome).toBe('NOT_ELIGIBLE');
    }
    expect((await enroll(await signIn('third@example.com'), hired)).outcome).toBe('RATE_LIMITED');
    expect((await enroll(await signIn(hired.email), hired)).outcome).toBe('OK');
  });
});
