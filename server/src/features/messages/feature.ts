import { HOUR_MS } from '../../clock';
import { deleteInBatches } from '../../db/oldRows';
import type { Context } from '../context';
import type { Feature } from '../handler';
import type { Outbox } from '../mail/outbox';
import type { MessageKind } from './kinds';
import { MessageMailer } from './mailing';
import { messageRoutes } from './routes';
import { MessageWording } from './wording';

const CHECK_EVERY_MS = 500;

/** It knows the features that it reports on only by the kinds of message that they hand it. */
export function createMessages(
  context: Context,
  outbox: Outbox,
  kinds: MessageKind[],
): Feature<'/messages' | '/alerts'> {
  const { db, clock, jobs, currencies } = context;
  const wording = new MessageWording(kinds, currencies);
  const mailer = new MessageMailer(context, wording);

  const mailing = jobs.every(CHECK_EVERY_MS, 'mail messages', async () => {
    if ((await mailer.queueSome()) === 0) return;
    outbox.wake();
    mailing.wake();
  });
  jobs.every(HOUR_MS, 'forget old messages', () =>
    deleteInBatches(db, 'messages', `created_at < $1::timestamptz - interval '13 months'`, [clock.now()]),
  );
  return { handlers: messageRoutes(context, wording) };
}
