import type { Queryable } from '../../db/database';
import type { Books } from '../../ledger/books';
import { queueMailIn } from '../mail/outbox';

export async function administratorEmails(db: Queryable, employerId: string): Promise<string[]> {
  const rows = await db.query<{ email: string }>('select email from administrators where employer_id = $1', [
    employerId,
  ]);
  return rows.map(({ email }) => email);
}

export function mailAdministrators(
  books: Books,
  emails: string[],
  subject: string,
  paragraphs: string[],
): void {
  for (const to of emails) books.write(queueMailIn, { to, subject, text: paragraphs.join('\n\n') });
}
