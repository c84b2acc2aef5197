import { createHmac, randomInt } from 'node:crypto';
import type { Language } from '@wallet/core/contract';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@wallet/core/limits';
import { HOUR_MS, later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import type { ThrottleRule } from '../../db/throttles';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { isHolder, type UserRow, users } from '../users/users';
import type { Audience, Sessions } from './sessions';
import { codeMail, notAnAdministratorMail } from './signInMail';

const TRIES_PER_CODE = 5;
const CODES_PER_ADDRESS: ThrottleRule = { name: 'codes', limit: 5, windowMs: HOUR_MS };
// A whole shift may sign in from one Wi-Fi, some of them twice or with a typo.
const CODES_PER_NETWORK: ThrottleRule = { name: 'codes-from', limit: 1200, windowMs: 10 * MINUTE_MS };
const TRIES_PER_NETWORK: ThrottleRule = { name: 'tries-from', limit: 1800, windowMs: 10 * MINUTE_MS };

interface Attempt {
  email: string;
  code: string;
}

export class SignIn {
  constructor(
    private readonly context: Context,
    private readonly sessions: Sessions,
  ) {}

  /** Does the same work for any address, so that neither the answer nor its timing tells who has an account. */
  async sendCode(
    audience: Audience,
    { email, language = 'en' }: { email: string; language?: Language | undefined },
    ip: string,
  ): Promise<void> {
    const { db, clock, mailer, throttles, settings } = this.context;
    await throttles.take(CODES_PER_NETWORK, ip);
    await throttles.take(CODES_PER_ADDRESS, email);

    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const expiresAt = later(clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS);
    await db.query(
      `insert into sign_in_codes values ($1, $2, $3, $4, ${TRIES_PER_CODE}, $5)
       on conflict (audience, email) do update set
         code_hash = $3, language = $4, tries_left = ${TRIES_PER_CODE}, expires_at = $5`,
      [audience, email, this.hashOf({ email, code }), language, expiresAt],
    );
    const welcome = audience === 'user' || (await this.administratorId(db, email)) !== undefined;
    const operator = settings.operator.name;
    const mail = welcome
      ? codeMail(email, code, language, operator)
      : notAnAdministratorMail(email, operator);
    await mailer.send(mail).catch(async (error: unknown) => {
      // A mail outage must not use up the hour's codes. One that was guessed at still counts.
      const untried = await db.query(
        `delete from sign_in_codes
         where audience = $1 and email = $2 and code_hash = $3 and tries_left = ${TRIES_PER_CODE} returning email`,
        [audience, email, this.hashOf({ email, code })],
      );
      if (untried.length > 0) await throttles.giveBack(CODES_PER_ADDRESS, email);
      throw error;
    });
  }

  verifyUser(attempt: Attempt, ip: string): Promise<{ token: string; enrolled: boolean; userId: string }> {
    return this.redeem('user', attempt, ip, async (tx, language) => {
      // An upsert would wait for the wallet's lock, which a payroll run can hold for seconds.
      await tx.query(
        `insert into users (id, email, language, created_at) select $1, $2, $3, $4
         where not exists (select from users where email = $2) on conflict do nothing`,
        [newId(), attempt.email, language, this.context.clock.now()],
      );
      const [user] = await tx.query<UserRow>(`${users.select} where email = $1`, [attempt.email]);
      return (
        user && {
          token: await this.sessions.start(tx, 'user', user.id),
          enrolled: isHolder(user),
          userId: user.id,
        }
      );
    });
  }

  verifyAdministrator(attempt: Attempt, ip: string): Promise<{ token: string }> {
    return this.redeem('administrator', attempt, ip, async (tx) => {
      const id = await this.administratorId(tx, attempt.email);
      return id === undefined ? undefined : { token: await this.sessions.start(tx, 'administrator', id) };
    });
  }

  async forgetOld(): Promise<void> {
    await this.context.db.query('delete from sign_in_codes where expires_at <= $1', [
      this.context.clock.now(),
    ]);
  }

  private async redeem<Result>(
    audience: Audience,
    attempt: Attempt,
    ip: string,
    startSession: (tx: Queryable, language: Language) => Promise<Result | undefined>,
  ): Promise<Result> {
    const { db, clock, throttles } = this.context;
    await throttles.take(TRIES_PER_NETWORK, ip);
    const result = await db.transaction(async (tx) => {
      const [tried] = await tx.query<{ matched: boolean; language: Language }>(
        `update sign_in_codes set tries_left = case when code_hash = $3 then 0 else tries_left - 1 end
         where audience = $1 and email = $2 and tries_left > 0 and expires_at > $4
         returning code_hash = $3 as matched, language`,
        [audience, attempt.email, this.hashOf(attempt), clock.now()],
      );
      return tried?.matched ? startSession(tx, tried.language) : undefined;
    });
    if (!result) throw new Refusal('CODE_INVALID');
    return result;
  }

  private async administratorId(db: Queryable, email: string): Promise<string | undefined> {
    return (await db.query<{ id: string }>('select id from administrators where email = $1', [email]))[0]?.id;
  }

  private hashOf({ email, code }: Attempt): string {
    const digits = code.replace(/[\s-]/g, '');
    return createHmac('sha256', this.context.settings.secret)
      .update(`${email} ${digits}`)
      .digest('base64url');
  }
}
