import type { CardSecrets, IssuedCard } from '@wallet/server/providers';
import { conflict, found } from './refusal';
import { scatter } from './scatter';
import { newestFirst, type Store, type Table } from './store';

/** A range that card networks keep for tests. */
const TEST_PREFIX = '400000';
const FIRST_EXPIRY_YEAR = 31;

function luhnCheckDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

function numberOf(issuerRef: string): string {
  const digits = TEST_PREFIX + String(scatter(issuerRef, 1_000_000_000)).padStart(9, '0');
  return `${digits}${luhnCheckDigit(digits)}`;
}

interface KeptCard extends IssuedCard {
  closed?: boolean;
}

export class Cards {
  /** While true, the issuer answers none of the wallet's calls. It is not kept over a restart. */
  down = false;
  private readonly table: Table<KeptCard>;

  constructor(store: Store) {
    this.table = store.table('cards');
  }

  list(): KeptCard[] {
    return newestFirst(this.table);
  }

  /** The same key always gives the same card. */
  link(key: string): IssuedCard {
    const issuerRef = `card-${key}`;
    const card = { issuerRef, last4: numberOf(issuerRef).slice(-4) };
    if (!this.table.rows.has(issuerRef)) this.table.save(issuerRef, card);
    return card;
  }

  close(issuerRef: string): void {
    this.table.save(issuerRef, { ...this.issued(issuerRef), closed: true });
  }

  replace(issuerRef: string, replacementId: string): IssuedCard {
    if (!this.issued(issuerRef).closed) throw conflict('Only a closed card can be replaced');
    return this.link(replacementId);
  }

  reveal(issuerRef: string): CardSecrets {
    this.issued(issuerRef);
    const digits = (purpose: string, below: number, from = 0): string =>
      String(from + scatter(`${purpose} ${issuerRef}`, below));
    return {
      number: numberOf(issuerRef),
      expiry: `${digits('month', 12, 1).padStart(2, '0')}/${digits('year', 3, FIRST_EXPIRY_YEAR)}`,
      securityCode: digits('code', 1000).padStart(3, '0'),
    };
  }

  private issued(issuerRef: string): KeptCard {
    return found(this.table.rows.get(issuerRef), 'card');
  }
}
