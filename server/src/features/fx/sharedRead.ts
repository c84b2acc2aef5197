import type { Clock } from '../../clock';

/** One read serves everyone who asks while it is under way, and afterwards until its value's `goodUntil`. */
export class SharedRead<Value extends { at: Date; goodUntil: Date }> {
  private underWay: Promise<Value> | undefined;
  private last: Value | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly read: () => Promise<Value>,
  ) {}

  /** The latest value, however old. */
  get latest(): Value | undefined {
    return this.last;
  }

  /** The latest value while it is good. */
  get good(): Value | undefined {
    const now = this.clock.now();
    return this.last && this.last.at <= now && now < this.last.goodUntil ? this.last : undefined;
  }

  get(): Promise<Value> {
    const { good } = this;
    if (good) return Promise.resolve(good);
    this.underWay ??= this.read()
      .then((value) => (this.last = value))
      .finally(() => (this.underWay = undefined));
    return this.underWay;
  }
}
