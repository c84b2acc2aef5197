import type { IssuedCard } from '@wallet/server/providers';
import { found } from './refusal';
import { scatter } from './scatter';
import { newestFirst, type Store, type Table } from './store';

/** A range that card networks keep for tests. */
const TEST_PREFIX = '400000';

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

export class Cards {
  private readonly table: Table<IssuedCard>;

  constructor(store: Store) {
    this.table = store.table('cards');
  }

  list(): IssuedCard[] {
    return newestFirst(this.table);
  }

  link(holderId: string): IssuedCard {
    const issuerRef = `card-${holderId}`;
    const card = { issuerRef, last4: numberOf(issuerRef).slice(-4) };
    if (!this.table.rows.has(issuerRef)) this.table.save(issuerRef, card);
    return card;
  }

  reveal(issuerRef: string): string {
    return numberOf(found(this.table.rows.get(issuerRef), 'card').issuerRef);
  }
}
