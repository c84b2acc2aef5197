import type { Queryable } from '../../db/database';
import { claimDueRows, type JobTable } from '../../db/dueRows';
import { newId } from '../../db/ids';
import { defineTable } from '../../db/table';
import type { Job } from '../../jobs';
import { type Mail, MailRefused } from '../../providers/types';
import type { Context } from '../context';

const CHECK_EVERY_MS = 1000;
const MAILS_AT_ONCE = 20;
/** About three days of back-off. */
const MAX_ATTEMPTS = 80;

interface MailRow {
  id: string;
  recipient: string;
  subject: string;
  body: string;
}

const outgoingMail = defineTable<MailRow>('outgoing_mail', {
  id: 'uuid',
  recipient: 'text',
  subject: 'text',
  body: 'text',
});

const UNSENT: JobTable = {
  name: 'outgoing_mail',
  columns: `${outgoingMail.columns}, attempts`,
  unfinished: 'true',
  // Longer than a slow exchange with the mail server, so that no other server takes a mail still being sent.
  firstRetrySeconds: 60,
  longestRetrySeconds: 3600,
};

export type Outbox = Job;

const rowOf = ({ to, subject, text }: Mail): MailRow => ({ id: newId(), recipient: to, subject, body: text });

/** The mails commit with the transaction, so they go out only if it does. */
export async function queueMailIn(tx: Queryable, mails: readonly Mail[]): Promise<void> {
  await outgoingMail.insert(tx, mails.map(rowOf));
}

/** How many mails have had no attempt yet. */
export async function freshMailCount(db: Queryable): Promise<number> {
  const [row] = await db.query<{ count: number }>(
    'select count(*)::integer from outgoing_mail where next_attempt_at <= now() and attempts = 0',
  );
  return row?.count ?? 0;
}

export async function countGivenUp(db: Queryable, reason: 'refused' | 'undeliverable'): Promise<void> {
  await db.query(
    'insert into mail_given_up values ($1, 1) on conflict (reason) do update set mails = mail_given_up.mails + 1',
    [reason],
  );
}

/** A server killed between sending a mail and crossing it off makes it go twice. */
export function createOutbox({
  db,
  jobs,
  log,
  mailer,
}: Pick<Context, 'db' | 'jobs' | 'log' | 'mailer'>): Outbox {
  async function deliver({
    id,
    recipient,
    subject,
    body,
    attempts,
  }: MailRow & { attempts: number }): Promise<void> {
    try {
      await mailer.send({ to: recipient, subject, text: body });
    } catch (err) {
      const refused = err instanceof MailRefused;
      if (!refused && attempts < MAX_ATTEMPTS) return log.warn({ err, mailId: id }, 'mail not sent yet');
      log[refused ? 'warn' : 'error']({ err, mailId: id }, 'mail given up');
      await countGivenUp(db, refused ? 'refused' : 'undeliverable');
    }
    await db.query('delete from outgoing_mail where id = $1', [id]);
  }

  const job = jobs.every(CHECK_EVERY_MS, 'send mail', async () => {
    const due = await claimDueRows<MailRow & { attempts: number }>(db, UNSENT, MAILS_AT_ONCE);
    await Promise.all(due.map(deliver));
    if (due.length === MAILS_AT_ONCE) job.wake();
  });
  return job;
}
