import { MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';

const RUSH_TRANSACTIONS_A_SECOND = 100;
const SHORTEST_LOOK_MS = 400;
const LONGEST_RUSH_MS = 5 * MINUTE_MS;

/** A mail costs several times what its payment did. So mail that can wait does, while all servers are in a rush. */
export class RushWatch {
  private last: { recorded: number; atMs: number } | undefined;
  private calmAtMs = -Infinity;

  constructor(
    private readonly db: Queryable,
    private readonly nowMs: () => number = () => performance.now(),
  ) {}

  async isOn(): Promise<boolean> {
    if (!this.last || this.nowMs() - this.last.atMs >= SHORTEST_LOOK_MS) await this.look();
    const lastedMs = (this.last?.atMs ?? 0) - this.calmAtMs;
    return lastedMs > 0 && lastedMs < LONGEST_RUSH_MS;
  }

  private async look(): Promise<void> {
    const [row] = await this.db.query<{ recorded: bigint }>(
      'select last_value as recorded from transactions_seq_seq',
    );
    const [before, now] = [this.last, { recorded: Number(row?.recorded), atMs: this.nowMs() }];
    const perSecond = before ? ((now.recorded - before.recorded) * 1000) / (now.atMs - before.atMs) : 0;
    if (perSecond < RUSH_TRANSACTIONS_A_SECOND) this.calmAtMs = now.atMs;
    this.last = now;
  }
}
