import type { Language, Money } from '@wallet/core/contract';

export interface Words {
  /** Also the mail's subject. */
  title: string;
  body: string;
  /** The mail's paragraphs, if they differ from the body. */
  mail?: string[];
}

/** Says values in the reader's language. */
export interface Phrasing {
  money(money: Money): string;
  /** A date or an instant, as its day in Chicago: "Jan 12". */
  day(when: string): string;
  /** "your main account", "your MXN balance" or "your sub-account “Rent”". */
  account(account: { currency: string; accountName?: string | undefined }): string;
}

/**
 * One kind of message, kept by the feature that tells it. Facts are stored as JSON for 13 months, so a kind must go on
 * reading those that a release has written. No words may hold a balance, a full account number or another user's note.
 */
export interface MessageKind<Facts = never> {
  name: string;
  /** Which of the user's choices turns its mail off. */
  mail: 'always' | 'moneyIn' | 'reminders';
  /** Past this many mails to one user, it reaches the inbox only. `withinMs` is at most a day. */
  mailCap?: { limit: number; withinMs: number; per?(facts: Facts): string };
  words: Record<Language, (facts: Facts, say: Phrasing) => Words>;
}

export function moneyOf({ amountMinor, currency }: { amountMinor: bigint; currency: string }): Money {
  return { amountMinor: Number(amountMinor), currency };
}
