import type { Language } from '@wallet/core/contract';
import { moneyText, USD } from '@wallet/core/money';
import { operatorDay } from '../../clock';
import type { Currencies } from '../../db/currencies';
import { indexBy } from '../../db/table';
import type { MessageKind, Phrasing, Words } from './kinds';
import type { MessageRow } from './tables';

const ACCOUNTS: Record<Language, Record<'main' | 'balance' | 'sub', (name: string) => string>> = {
  en: {
    main: () => 'your main account',
    balance: (code) => `your ${code} balance`,
    sub: (name) => `your sub-account “${name}”`,
  },
  es: {
    main: () => 'tu cuenta principal',
    balance: (code) => `tu saldo en ${code}`,
    sub: (name) => `tu subcuenta “${name}”`,
  },
};

export function phrasingIn(language: Language, currencies: Currencies): Phrasing {
  const days = new Intl.DateTimeFormat(`${language}-US`, { month: 'short', day: 'numeric', timeZone: 'UTC' });
  const { main, balance, sub } = ACCOUNTS[language];
  return {
    money: ({ amountMinor, currency }) => moneyText(amountMinor, currencies.get(currency)),
    day: (when) => days.format(new Date(when.includes('T') ? operatorDay(new Date(when)) : when)),
    account: ({ currency, accountName }) =>
      accountName === undefined ? (currency === USD.code ? main : balance)(currency) : sub(accountName),
  };
}

/** Puts stored messages into words, for the inbox and for mail alike. */
export class MessageWording {
  private readonly kinds: Map<string, MessageKind>;
  private readonly phrasings: Record<Language, Phrasing>;

  constructor(kinds: MessageKind[], currencies: Currencies) {
    this.kinds = indexBy(kinds, ({ name }) => name);
    if (this.kinds.size < kinds.length) throw new Error('Two kinds of message share a name');
    this.phrasings = { en: phrasingIn('en', currencies), es: phrasingIn('es', currencies) };
  }

  /** While servers are being upgraded, a newer one may write kinds that this one cannot say. */
  get knownKinds(): string[] {
    return [...this.kinds.keys()];
  }

  kindOf({ kind }: Pick<MessageRow, 'kind'>): MessageKind {
    const known = this.kinds.get(kind);
    if (!known) throw new Error(`No feature has the kind of message ${kind}`);
    return known;
  }

  wordsOf(row: MessageRow, language: Language): Words {
    return this.kindOf(row).words[language](row.facts as never, this.phrasings[language]);
  }
}
