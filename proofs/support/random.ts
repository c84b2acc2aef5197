import { hash } from 'node:crypto';

/** A repeatable stream of choices (sfc32). Different names give unrelated streams. */
export class Random {
  private readonly state: [number, number, number, number];

  constructor(name: string) {
    const bytes = hash('sha256', name, 'buffer');
    this.state = [bytes.readInt32LE(0), bytes.readInt32LE(4), bytes.readInt32LE(8), bytes.readInt32LE(12)];
  }

  /** Both ends are possible. */
  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  percent(chance: number): boolean {
    return this.between(1, 100) <= chance;
  }

  oneOf<const Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number];
  oneOf<Item>(items: readonly Item[]): Item | undefined;
  oneOf<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }

  weighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]): Item {
    let left = this.between(
      1,
      choices.reduce((total, [weight]) => total + weight, 0),
    );
    for (const [weight, item] of choices) if ((left -= weight) <= 0) return item;
    throw new Error('There is nothing to choose from');
  }

  digits(length: number): string {
    return Array.from({ length }, () => this.between(0, 9)).join('');
  }

  private fraction(): number {
    const [a, b, c, counter] = this.state;
    const next = (a + b + counter) | 0;
    this.state[0] = b ^ (b >>> 9);
    this.state[1] = (c + (c << 3)) | 0;
    this.state[2] = (((c << 21) | (c >>> 11)) + next) | 0;
    this.state[3] = (counter + 1) | 0;
    return (next >>> 0) / 2 ** 32;
  }
}
