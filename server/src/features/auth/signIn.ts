import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@wallet/core/contract';
import { tidyPasted } from '@wallet/core/pasted';
import { MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { newId } from '../../db/ids';
import type { ThrottleRule } from '../../db/throttles';
import { type Mail, MailRefused } from '../../providers/types';
import { found, Refusal } from '../../refusal';
import type { Context } from '../context';
import { countGivenUp } from '../mail/outbox';
import { tellIn } from '../messages/tell';
import { isHolder, type UserRow, users } from '../users/users';
import { type Addressee, SignInCodes } from './codes';
import { newSignIn } from './messages';
import type { Audience, Sessions } from './sessions';
import { codeMail, notAnAdministratorMail } from './signInMail';

// A whole shift may sign in from one Wi-Fi, some of them twice or with a typo.
const CODES_PER_NETWORK: ThrottleRule = { name: 'codes-from', limit: 1200, windowMs: 10 * MINUTE_MS };
const TRIES_PER_NETWORK: ThrottleRule = { name: 'tries-from', limit: 1800, windowMs: 10 * MINUTE_MS };
/** Long enough to report a mail server that is down. A slow one is left to finish after the reply. */
const WAIT_FOR_MAIL_MS = 3000;

/** The very text comes first: release 1.0.0 let two accounts differ only in invisible characters. */
const BY_ADDRESS = 'where email in ($1, $2) order by email = $1 desc';
const addressesOf = (typed: string): string[] => [typed, tidyPasted(typed, 'email')];

interface Attempt {
  email: string;
  code: string;
  device?: string | undefined;
}

export class SignIn {
  private readonly codes: SignInCodes;

  constructor(
    private readonly context: Context,
    private readonly sessions: Sessions,
  ) {
    this.codes = new SignInCodes(context);
  }

  /** Does the same work for any address, so that neither the answer nor its timing tells who has an account. */
  async sendCode(
    audience: Audience,
    { email: typed, language: asked = 'en' }: { email: string; language?: Language | undefined },
    ip: string,
  ): Promise<void> {
    const { db, throttles, settings } = this.context;
    const email = tidyPasted(typed, 'email');
    const addressee = { audience, email };
    // A request that is refused for its address must not count against its network.
    await this.codes.checkRoom(addressee);
    await throttles.take(CODES_PER_NETWORK, ip);
    const forUser = audience === 'user';
    const user = forUser ? await this.userWith(db, typed) : undefined;
    const language = user && isHolder(user) ? user.language : asked;
    const issued = await this.codes.issue(addressee, language).catch(async (error: unknown) => {
      await throttles.giveBack(CODES_PER_NETWORK, ip);
      throw error;
    });

    const welcome = forUser || (await this.administratorId(db, typed)) !== undefined;
    const operator = settings.operator.name;
    const mail = welcome
      ? codeMail(email, issued, language, operator)
      : notAnAdministratorMail(email, operator);
    await this.waitBriefly(this.deliver(addressee, mail));
  }

  verifyUser(attempt: Attempt, ip: string): Promise<{ token: string; enrolled: boolean; userId: string }> {
    const { email } = attempt;
    const device = attempt.device || null;
    return this.redeem('user', attempt, ip, async (tx, language) => {
      const now = this.context.clock.now();
      // An upsert would wait for the wallet's lock. An account that exists keeps its language.
      await tx.query(
        `insert into users (id, email, language, created_at) select $1, $2, $3, $4
         where not exists (select from users where email in ($2, $5)) on conflict do nothing`,
        [newId(), tidyPasted(email, 'email'), language, now, email],
      );
      const user = found(await this.userWith(tx, email));
      if ((await this.sessions.liveOf(tx, [user.id])).length > 0)
        await tellIn(tx, now, newSignIn, [{ userId: user.id, facts: { device } }]);
      return {
        token: await this.sessions.start(tx, 'user', user.id, device),
        enrolled: isHolder(user),
        userId: user.id,
      };
    });
  }

  verifyAdministrator(attempt: Attempt, ip: string): Promise<{ token: string }> {
    return this.redeem('administrator', attempt, ip, async (tx) => {
      const id = await this.administratorId(tx, attempt.email);
      return id === undefined ? undefined : { token: await this.sessions.start(tx, 'administrator', id) };
    });
  }

  forgetOld(): Promise<void> {
    return this.codes.forgetOld();
  }

  private async deliver(addressee: Addressee, mail: Mail): Promise<void> {
    try {
      await this.context.mailer.send(mail, { urgent: true });
    } catch (error) {
      // An address with no mailbox is answered like any other.
      if (error instanceof MailRefused) return countGivenUp(this.context.db, 'refused');
      // A mail outage must not use up the hour's codes.
      await this.codes.uncount(addressee);
      throw error;
    }
  }

  private async waitBriefly(delivery: Promise<void>): Promise<void> {
    this.context.jobs.inBackground('send a sign-in code', delivery);
    await Promise.race([delivery, sleep(WAIT_FOR_MAIL_MS, undefined, { ref: false })]);
  }

  private async redeem<Result>(
    audience: Audience,
    { email, code }: Attempt,
    ip: string,
    startSession: (tx: Queryable, language: Language) => Promise<Result | undefined>,
  ): Promise<Result> {
    const addressee = { audience, email: tidyPasted(email, 'email') };
    // With no code to guess at, one phone's retries must not use up its network's.
    if (!(await this.codes.hasLive(addressee))) throw new Refusal('CODE_INVALID');
    await this.context.throttles.take(TRIES_PER_NETWORK, ip);
    const result = await this.context.db.transaction(async (tx) => {
      const language = await this.codes.redeem(tx, addressee, code);
      return language && startSession(tx, language);
    });
    if (!result) throw new Refusal('CODE_INVALID');
    return result;
  }

  private async userWith(db: Queryable, email: string): Promise<UserRow | undefined> {
    return (await db.query<UserRow>(`${users.select} ${BY_ADDRESS}`, addressesOf(email)))[0];
  }

  private async administratorId(db: Queryable, email: string): Promise<string | undefined> {
    return (
      await db.query<{ id: string }>(`select id from administrators ${BY_ADDRESS}`, addressesOf(email))
    )[0]?.id;
  }
}
