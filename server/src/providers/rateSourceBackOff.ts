import { HOUR_MS, MINUTE_MS } from '../clock';
import { ProviderError } from './types';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;
const LONGEST_ASKED_PAUSE_MS = HOUR_MS;

/** `Retry-After` is a number of seconds or a date. */
function askedPauseMs(retryAfter: string): number {
  const pauseMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return Math.min(pauseMs || 0, LONGEST_ASKED_PAUSE_MS);
}

/** Leaves a feed that has refused us alone for a while: as long as it asks, and twice as long each time. */
export class BackOff {
  private pause: { cause: string; lengthMs: number; endsMs: number } | undefined;

  start(cause: string, retryAfter?: string | string[]): void {
    const lengthMs = this.pause ? Math.min(2 * this.pause.lengthMs, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
    const endsMs = performance.now() + Math.max(lengthMs, askedPauseMs(String(retryAfter)));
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
