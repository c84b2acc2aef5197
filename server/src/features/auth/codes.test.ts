import { randomUUID } from 'node:crypto';
import { atOnce } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../clock';
import { MailRefused, ProviderError } from '../../providers/types';

const scene = new Scene();
afterEach(() => vi.restoreAllMocks());

const outcomeOf = (call) =>
  call.then(
    () => 'OK',
    (error) => error.code ?? 'UNAVAILABLE',
  );
const mailServer = () => vi.spyOn(scene.services.context.mailer, 'send');

/** Each has a network of its own unless it is given one. */
function person({ email = `${randomUUID()}@example.com`, ip = randomUUID() } = {}) {
  const { signIn } = scene.services.auth;
  return {
    email,
    ip,
    ask: (audience = 'user') => outcomeOf(signIn.sendCode(audience, { email }, ip)),
    enter: (code) => outcomeOf(signIn.verifyUser({ email, code }, ip)),
    /** Newest first. */
    codes: async () => (await scene.backstage.mails(email)).map(({ code }) => code),
  };
}

function stoppedClock() {
  const start = scene.now().getTime();
  scene.stopClockAt(start);
  return (minutes) => scene.stopClockAt(start + minutes * MINUTE_MS);
}

const hitsOf = async (rule, ip) =>
  (await scene.db.query('select hits from throttles where key = $1', [`${rule}:${ip}`]))[0].hits;
const setHits = (rule, ip, hits) =>
  scene.db.query('update throttles set hits = $2 where key = $1', [`${rule}:${ip}`, hits]);

describe('a code', () => {
  test('of an earlier mail works until one is used, and then none does', async () => {
    const ana = person();
    await atOnce(2, () => ana.ask());
    const [second, first] = await ana.codes();
    expect([await ana.enter(first), await ana.enter(second)]).toEqual(['OK', 'CODE_INVALID']);
    await ana.ask();
    expect(await ana.enter(first)).toBe('CODE_INVALID');
  });

  test.each([
    [9.9, 'OK'],
    [10, 'CODE_INVALID'],
  ])('after %d minutes gives %s', async (minutes, outcome) => {
    const [ana, moveTo] = [person(), stoppedClock()];
    await ana.ask();
    moveTo(minutes);
    expect(await ana.enter((await ana.codes())[0])).toBe(outcome);
  });

  test.each([
    [59, 'RATE_LIMITED', 'OK'],
    [60, 'OK', 'CODE_INVALID'],
  ])(
    "that is the hour's fifth, at minute %i: asking gives %s, and entering it %s",
    async (minute, asking, entering) => {
      const [ana, moveTo] = [person(), stoppedClock()];
      expect((await atOnce(7, () => ana.ask())).filter((outcome) => outcome === 'OK')).toHaveLength(5);
      const [last] = await ana.codes();
      moveTo(minute);
      await scene.services.auth.signIn.forgetOld();
      expect([await ana.ask(), await ana.enter(last)]).toEqual([asking, entering]);
    },
  );

  test('works although the mail server has not yet said that it took it, and then fails', async () => {
    const ana = person();
    let fail;
    const send = mailServer().mockReturnValue(new Promise((_resolve, reject) => (fail = reject)));
    expect(await ana.ask()).toBe('OK');
    fail(new ProviderError('timed out'));
    expect(send.mock.calls[0][1]).toEqual({ urgent: true });
    expect(await ana.enter(/\d{8}/.exec(send.mock.calls[0][0].text)[0])).toBe('OK');
  });

  test('gives a guesser 25 tries an hour, also while mail is down', async () => {
    const ana = person();
    mailServer().mockRejectedValue(new ProviderError('down'));
    for (let round = 0; round < 5; round += 1) {
      expect(await ana.ask()).toBe('UNAVAILABLE');
      await atOnce(5, () => ana.enter('wrong'));
    }
    expect(await ana.ask()).toBe('RATE_LIMITED');
  });

  test('to an address with no mailbox is answered like any other, and counted', async () => {
    mailServer().mockRejectedValue(new MailRefused('550'));
    expect(await person().ask()).toBe('OK');
    expect(await scene.db.query('select reason, mails from mail_given_up')).toEqual([
      { reason: 'refused', mails: 1n },
    ]);
  });
});

describe('limits', () => {
  test('count the app and the employer pages apart', async () => {
    const administrator = person({ email: 'payroll@other.example' });
    await atOnce(6, () => administrator.ask());
    expect([await administrator.ask(), await administrator.ask('administrator')]).toEqual([
      'RATE_LIMITED',
      'OK',
    ]);
  });

  test("do not count one address's retries against its network", async () => {
    const ana = person();
    await atOnce(20, () => ana.ask());
    for (let tried = 0; tried < 20; tried += 1) await Promise.all([ana.ask(), ana.enter('wrong')]);
    expect([await hitsOf('codes-from', ana.ip), await hitsOf('tries-from', ana.ip)]).toEqual([5, 5]);
  });

  test('give a network 1,200 codes and 1,800 tries', async () => {
    const ana = person();
    await ana.ask();
    await ana.enter('wrong');
    await setHits('codes-from', ana.ip, 1199);
    await setHits('tries-from', ana.ip, 1799);
    const { ip } = ana;
    expect([await person({ ip }).ask(), await person({ ip }).ask()]).toEqual(['OK', 'RATE_LIMITED']);
    expect([await ana.enter('wrong'), await ana.enter('wrong')]).toEqual(['CODE_INVALID', 'RATE_LIMITED']);
  });
});
