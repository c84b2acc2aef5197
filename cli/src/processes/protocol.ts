// What the supervisor and its workers tell each other.
import type { Registry } from 'prom-client';

/** Marks a worker, and holds its `Share` as JSON. */
export const SHARE_VARIABLE = 'PAYROLL_WALLET_SHARE';

export interface Share {
  connections: number;
  /** One process holds all sockets, so that long polling needs no sticky sessions and a user's cap holds. */
  holdsSockets: boolean;
}

export type MetricsReport = Awaited<ReturnType<Registry['getMetricsAsJSON']>>;

export type ToWorker = { type: 'report' } | { type: 'socketsAt'; port: number | undefined };

export type ToSupervisor =
  | { type: 'listening'; port: number; socketPort: number | undefined }
  | { type: 'report'; metrics: MetricsReport };

/** One process or several, as `serve` sees them. */
export interface Serving {
  port: number;
  metrics(): Promise<Registry>;
  /** Drains, then finishes what is under way. */
  stop(): Promise<void>;
}
