import type { Clock } from '../../clock';

/** One read serves everyone who asks while it is under way, or within `reuseMs` of its start. */
export class SharedRead<Value> {
  private latest: { startedMs: number; settled: boolean; value: Promise<Value> } | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly reuseMs: number,
    private readonly read: () => Promise<Value>,
  ) {}

  get(): Promise<Value> {
    const nowMs = this.clock.now().getTime();
    const ageMs = nowMs - (this.latest?.startedMs ?? 0);
    if (this.latest && (!this.latest.settled || (ageMs >= 0 && ageMs < this.reuseMs)))
      return this.latest.value;

    const reading = {
      startedMs: nowMs,
      settled: false,
      value: this.read().finally(() => (reading.settled = true)),
    };
    this.latest = reading;
    return reading.value;
  }
}
