import { MINUTE_MS } from '../clock';
import { ProviderError } from './types';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

/** Leaves a feed that has refused us alone for a while, twice as long each time. The client heeds `Retry-After`. */
export class BackOff {
  private pause: { cause: string; lengthMs: number; endsMs: number } | undefined;

  start(cause: string): void {
    const lengthMs = this.pause ? Math.min(2 * this.pause.lengthMs, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
    const endsMs = performance.now() + lengthMs;
    this.pause = { cause, lengthMs, endsMs };
  }

  reset(): void {
    this.pause = undefined;
  }

  requireOver(): void {
    if (this.pause && performance.now() < this.pause.endsMs)
      throw new ProviderError(`Rate source: backing off after ${this.pause.cause}`);
  }
}
