import { createHmac, randomBytes } from 'node:crypto';
import type { Language } from '@wallet/core/contract';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@wallet/core/limits';
import { HOUR_MS, later, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { defineTable } from '../../db/table';
import { tooManyUntil } from '../../db/throttles';
import { found, Refusal, unlessRefused } from '../../refusal';
import type { Context } from '../context';
import type { Audience } from './sessions';

const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

/** The app and the employer pages count an address apart. */
export interface Addressee {
  audience: Audience;
  email: string;
}

interface CodeRow extends Addressee {
  seed: string | null;
  codeHash: string;
  language: Language;
  triesLeft: number;
  expiresAt: Date;
  sentInHour: number;
  /** Codes that could not be mailed are not counted, so this bounds a guesser during an outage. */
  triesLeftInHour: number;
  hourEndsAt: Date;
}

const codes = defineTable<CodeRow>('sign_in_codes', {
  audience: 'text',
  email: 'text',
  seed: 'text',
  codeHash: 'text',
  language: 'text',
  triesLeft: 'integer',
  expiresAt: 'timestamptz',
  sentInHour: 'integer',
  triesLeftInHour: 'integer',
  hourEndsAt: 'timestamptz',
});

const ITS_ROW = 'audience = $1 and email = $2';
const IS_LIVE = 'tries_left > 0 and tries_left_in_hour > 0 and expires_at > $3';

function newHour(now: Date): Pick<CodeRow, 'sentInHour' | 'triesLeftInHour' | 'hourEndsAt'> {
  return { sentInHour: 0, triesLeftInHour: CODES_PER_HOUR * TRIES_PER_CODE, hourEndsAt: later(now, HOUR_MS) };
}

function refusalOf(row: CodeRow, now: Date): Refusal | undefined {
  if (row.hourEndsAt <= now || (row.sentInHour < CODES_PER_HOUR && row.triesLeftInHour > 0)) return undefined;
  // The field tells the app that the address's last code is still the way in.
  return Refusal.withDetails('RATE_LIMITED', {
    ...tooManyUntil(row.hourEndsAt, now).details,
    field: 'email',
  });
}

/** An address has one code at a time. Asking again while it is live gives the same one, so no mail cancels another. */
export class SignInCodes {
  constructor(private readonly context: Pick<Context, 'db' | 'clock' | 'settings'>) {}

  /** Refuses an address that has had its codes for the hour. */
  async checkRoom({ audience, email }: Addressee): Promise<void> {
    const [row] = await this.context.db.query<CodeRow>(`${codes.select} where ${ITS_ROW}`, [audience, email]);
    unlessRefused(row && refusalOf(row, this.context.clock.now()));
  }

  /** Counts one more code for the hour, and gives it with the minutes that it lasts. */
  async issue(
    { audience, email }: Addressee,
    language: Language,
  ): Promise<{ code: string; minutes: number }> {
    const outcome = await this.context.db.transaction(async (tx) => {
      const now = this.context.clock.now();
      // The update changes nothing, but locks the row and returns it.
      const [locked] = await tx.query<CodeRow>(
        `insert into sign_in_codes (audience, email, code_hash, language, tries_left, expires_at) values ($1, $2, '', $3, 0, $4)
         on conflict (audience, email) do update set language = sign_in_codes.language returning ${codes.columns}`,
        [audience, email, language, now],
      );
      const row = found(locked);
      const refusal = refusalOf(row, now);
      if (refusal) return refusal;
      const { sentInHour, triesLeftInHour, hourEndsAt } = row.hourEndsAt > now ? row : newHour(now);
      const isLive = row.triesLeft > 0 && row.expiresAt > now;
      const seed = (isLive && row.seed) || randomBytes(16).toString('base64url');
      const code = this.codeOf(seed);
      // Whoever asked for the hour's last code, its owner can use it until another may be sent.
      const lastsMs = Math.max(
        SIGN_IN_CODE_MINUTES * MINUTE_MS,
        sentInHour + 1 === CODES_PER_HOUR ? hourEndsAt.getTime() - now.getTime() : 0,
      );
      await tx.query(
        `update sign_in_codes set seed = $3, code_hash = $4, language = $5, tries_left = ${TRIES_PER_CODE},
           expires_at = $6, sent_in_hour = $7, tries_left_in_hour = $8, hour_ends_at = $9 where ${ITS_ROW}`,
        [
          audience,
          email,
          seed,
          this.hashOf(email, code),
          language,
          later(now, lastsMs),
          sentInHour + 1,
          triesLeftInHour,
          hourEndsAt,
        ],
      );
      return { code, minutes: Math.floor(lastsMs / MINUTE_MS) };
    });
    return unlessRefused(outcome);
  }

  /** For a code whose mail failed. The code stays good, since the mail may have arrived all the same. */
  async uncount({ audience, email }: Addressee): Promise<void> {
    await this.context.db.query(
      `update sign_in_codes set sent_in_hour = sent_in_hour - 1 where ${ITS_ROW} and sent_in_hour > 0`,
      [audience, email],
    );
  }

  async hasLive({ audience, email }: Addressee): Promise<boolean> {
    const { db, clock } = this.context;
    const rows = await db.query(`select from sign_in_codes where ${ITS_ROW} and ${IS_LIVE}`, [
      audience,
      email,
      clock.now(),
    ]);
    return rows.length > 0;
  }

  /** Uses up a try, or the code if it matches; then it gives the language that it was asked for in. */
  async redeem(tx: Queryable, { audience, email }: Addressee, code: string): Promise<Language | undefined> {
    const [tried] = await tx.query<{ matched: boolean; language: Language }>(
      `update sign_in_codes set tries_left = case when code_hash = $4 then 0 else tries_left - 1 end,
         tries_left_in_hour = tries_left_in_hour - 1
       where ${ITS_ROW} and ${IS_LIVE} returning code_hash = $4 as matched, language`,
      [audience, email, this.context.clock.now(), this.hashOf(email, code)],
    );
    return tried?.matched ? tried.language : undefined;
  }

  /** A row outlives its code by as long as its hour can last. */
  async forgetOld(): Promise<void> {
    const { db, clock } = this.context;
    await db.query('delete from sign_in_codes where expires_at <= $1', [later(clock.now(), -HOUR_MS)]);
  }

  private keyedHash(text: string): Buffer {
    return createHmac('sha256', this.context.settings.secret).update(text).digest();
  }

  private codeOf(seed: string): string {
    const number = this.keyedHash(`seed:${seed}`).readBigUInt64BE() % 10n ** BigInt(SIGN_IN_CODE_DIGITS);
    return String(number).padStart(SIGN_IN_CODE_DIGITS, '0');
  }

  private hashOf(email: string, code: string): string {
    return this.keyedHash(`${email} ${code.replace(/[\s-]/g, '')}`).toString('base64url');
  }
}
