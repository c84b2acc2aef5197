import { randomUUID } from 'node:crypto';
import type { Clock } from '@wallet/server/basics';
import type { Mail } from '@wallet/server/providers';
import { newestFirst, type Store, type Table } from './store';

const KEPT_MAILS = 5_000;

export interface ReceivedMail extends Mail {
  code?: string;
  at: string;
}

export class Mailbox {
  private readonly table: Table<ReceivedMail>;

  constructor(
    store: Store,
    private readonly clock: Clock,
  ) {
    this.table = store.table('mail');
  }

  receive(mail: Mail): void {
    const code = /(?<![\w-])\d{8}(?![\w-])/.exec(mail.text)?.[0];
    this.table.save(randomUUID(), { ...mail, code, at: this.clock.now().toISOString() });
    const [oldest] = this.table.rows.keys();
    if (oldest && this.table.rows.size > KEPT_MAILS) this.table.remove(oldest);
  }

  list(to = ''): ReceivedMail[] {
    const address = to.trim().toLowerCase();
    return newestFirst(this.table).filter((mail) => !address || mail.to.toLowerCase() === address);
  }
}
