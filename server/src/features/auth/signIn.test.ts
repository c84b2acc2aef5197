import { Scene } from '@wallet/testkit/vitest';
import { describe, expect, test, vi } from 'vitest';
import { ProviderError } from '../../providers/types';

describe('a sign-in code', () => {
  const scene = new Scene();

  async function requestCode(email) {
    await scene.backstage.attempt(undefined, 'POST /auth/request', { body: { email } });
    const code = await scene.backstage.codeFor(email);
    const typo = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
    const enter = async (typed) =>
      (await scene.backstage.attempt(undefined, 'POST /auth/verify', { body: { email, code: typed } }))
        .outcome;
    return { code, typo, enter };
  }

  test.each([
    [4, 'OK'],
    [5, 'CODE_INVALID'],
  ])('after %i wrong tries the right code gives %s', async (wrongTries, outcome) => {
    const { code, typo, enter } = await requestCode(`tries${wrongTries}@example.com`);
    for (let tried = 0; tried < wrongTries; tried += 1) expect(await enter(typo)).toBe('CODE_INVALID');
    expect(await enter(code)).toBe(outcome);
  });

  test('that could not be mailed does not count toward the five an hour', async () => {
    const down = vi.spyOn(scene.services.context.mailer, 'send').mockRejectedValue(new ProviderError('down'));
    for (let tried = 0; tried < 6; tried += 1)
      expect(
        (
          await scene.backstage.attempt(undefined, 'POST /auth/request', {
            body: { email: 'outage@example.com' },
          })
        ).status,
      ).toBe(503);
    down.mockRestore();
    const { code, enter } = await requestCode('outage@example.com');
    expect(await enter(code)).toBe('OK');
  });

  test('works once, even when sent twice at the same time', async () => {
    const { code, enter } = await requestCode('once@example.com');
    expect((await Promise.all([enter(code), enter(code)])).sort()).toEqual(['CODE_INVALID', 'OK']);
    expect(await enter(code)).toBe('CODE_INVALID');
  });
});
