import { APP_PATHS } from '@wallet/core/appPaths';
import { shortReference } from '@wallet/core/identifiers';
import { DAY_MS, later } from '../../clock';
import type { Queryable } from '../../db/database';
import { groupBy } from '../../db/table';
import type { Mail } from '../../providers/types';
import { found } from '../../refusal';
import type { Context } from '../context';
import { freshMailCount, queueMailIn } from '../mail/outbox';
import { type UserRow, usersById } from '../users/users';
import type { MessageKind } from './kinds';
import { RushWatch } from './rush';
import { type MessageRow, messages } from './tables';
import type { MessageWording } from './wording';

/** The outbox is kept this short, so that urgent mail never waits behind a payday's. */
const OUTBOX_LENGTH = 100;

const FOOT = {
  en: {
    reference: 'Reference',
    open: 'Open it',
    help: 'Questions',
    optional: 'You can turn these e-mails off in Profile.',
  },
  es: {
    reference: 'Referencia',
    open: 'Ábrelo',
    help: 'Dudas',
    optional: 'Puedes desactivar estos correos en Perfil.',
  },
};

const saveMailState = messages.update('id', ['mail']);

function isWanted({ mail }: MessageKind, user: UserRow): boolean {
  return { always: true, moneyIn: user.mailMoneyIn, reminders: user.mailReminders }[mail];
}

function isPastCap({ mailCap }: MessageKind, row: MessageRow, mailed: MessageRow[]): boolean {
  if (!mailCap) return false;
  const { limit, withinMs, per = () => '' } = mailCap;
  const counted = mailed.filter(
    ({ kind, facts, createdAt }) =>
      kind === row.kind &&
      createdAt > later(row.createdAt, -withinMs) &&
      per(facts as never) === per(row.facts as never),
  );
  return counted.length >= limit;
}

/** Turns messages into mail in the outbox, each once, in the language that its reader has by then. */
export class MessageMailer {
  private readonly rush: RushWatch;

  constructor(
    private readonly context: Pick<Context, 'db' | 'settings'>,
    private readonly wording: MessageWording,
  ) {
    this.rush = new RushWatch(context.db);
  }

  /** Gives how many messages it dealt with. */
  async queueSome(): Promise<number> {
    const lastWanted: MessageRow['mail'] = (await this.rush.isOn()) ? 'urgent' : 'waiting';
    return this.context.db.transaction(async (tx) => {
      const rows = await tx.query<MessageRow>(
        `${messages.select} where mail in ('urgent', 'waiting') and mail <= $3 and kind = any ($1::text[])
         order by mail, seq limit $2 for no key update skip locked`,
        [this.wording.knownKinds, Math.max(OUTBOX_LENGTH - (await freshMailCount(tx)), 0), lastWanted],
      );
      if (rows.length === 0) return 0;
      const [readers, mailed] = await Promise.all([
        usersById(
          tx,
          rows.map(({ userId }) => userId),
        ),
        this.mailedLately(tx, rows),
      ]);
      const mails: Mail[] = [];
      for (const row of rows) {
        const [kind, reader] = [this.wording.kindOf(row), found(readers.get(row.userId))];
        const earlier = mailed.get(row.userId) ?? [];
        row.mail = isWanted(kind, reader) && !isPastCap(kind, row, earlier) ? 'queued' : 'skipped';
        if (row.mail === 'skipped') continue;
        mailed.set(row.userId, [...earlier, row]);
        mails.push(this.mailOf(row, reader));
      }
      await Promise.all([saveMailState(tx, rows), queueMailIn(tx, mails)]);
      return rows.length;
    });
  }

  private async mailedLately(tx: Queryable, rows: MessageRow[]): Promise<Map<string, MessageRow[]>> {
    const capped = rows.filter((row) => this.wording.kindOf(row).mailCap);
    if (capped.length === 0) return new Map();
    const since = new Date(Math.min(...capped.map(({ createdAt }) => createdAt.getTime())) - DAY_MS);
    const earlier = await tx.query<MessageRow>(
      `${messages.select} where user_id = any ($1::uuid[]) and kind = any ($2::text[]) and mail = 'queued' and created_at > $3`,
      [capped.map(({ userId }) => userId), capped.map(({ kind }) => kind), since],
    );
    return groupBy(earlier, ({ userId }) => userId);
  }

  private mailOf(row: MessageRow, { email, language }: UserRow): Mail {
    const { operator, appUrl } = this.context.settings;
    const { title, body, mail = [body] } = this.wording.wordsOf(row, language);
    const { transactionId } = row.about;
    const path = transactionId ? APP_PATHS.receipt.replace(':id', transactionId) : APP_PATHS.inbox;
    const words = FOOT[language];
    const foot = [
      transactionId && `${words.reference}: ${shortReference(transactionId)}`,
      appUrl && `${words.open}: ${appUrl.replace(/\/?$/, '/')}${path}`,
      `${words.help}: ${operator.name}, ${operator.contact}`,
      this.wording.kindOf(row).mail !== 'always' && words.optional,
    ];
    return { to: email, subject: title, text: [...mail, foot.filter(Boolean).join('\n')].join('\n\n') };
  }
}
