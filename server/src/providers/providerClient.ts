import { Pool } from 'undici';
import type { z } from 'zod';
import { withKey } from './rateSourceKey';
import { type ProviderAccess, ProviderBusy, ProviderError } from './types';

/** For calls that someone is waiting on while typing. */
export const QUICK_TIMEOUT_MS = 2_000;
export const USUAL_TIMEOUT_MS = 5_000;
const MAX_OPEN_CALLS = 1024;
const SHORTEST_REST_MS = 1_000;
/** A wrong header must not stop every payment for days. */
const LONGEST_REST_MS = 3_600_000;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

interface Call<Reply> {
  /** Names the call in errors, which never quote an address, a request or a reply. */
  purpose: string;
  method: 'GET' | 'POST';
  /** Added to the provider's address. Without it, that address is called as it is. */
  path?: string;
  body?: object;
  reply: z.ZodType<Reply>;
  /** The reference that the reply must repeat. */
  reference?: string;
  timeoutMs?: number;
  readJson?: (text: string) => unknown;
  onStatus?: (status: number) => void;
}

interface RawReply {
  status: number;
  retryAfter: string | string[] | undefined;
  text: string;
}

/** `Retry-After` is a number of seconds or a date. A 429 without it still asks for a pause. */
function restAskedMs(status: number, retryAfter: string | string[] | undefined): number | undefined {
  if (status !== 429 && !(status === 503 && retryAfter)) return undefined;
  const text = String(retryAfter).trim();
  const askedMs = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - Date.now();
  return Math.min(Math.max(askedMs || 0, SHORTEST_REST_MS), LONGEST_REST_MS);
}

/** JSON over kept-alive connections to one provider. Every failure is a `ProviderError`. */
export class ProviderClient {
  private readonly address: URL;
  private readonly keyHeaders: Record<string, string>;
  private readonly pool: Pool;
  private openCalls = 0;
  private restsUntilMs = 0;

  constructor(
    private readonly name: string,
    access: ProviderAccess,
  ) {
    ({ address: this.address, headers: this.keyHeaders } = withKey(access));
    // No cap on connections: undici does not time a request out while it waits in the pool's queue.
    this.pool = new Pool(this.address.origin, {
      maxResponseSize: MAX_REPLY_BYTES,
      connectTimeout: QUICK_TIMEOUT_MS,
    });
  }

  async ask<Reply>(call: Call<Reply>): Promise<Reply> {
    return this.accept(call, await this.exchange(call));
  }

  /** Undefined only for a 404 whose body fits `unknownReply`. */
  async find<Reply>(call: Call<Reply>, unknownReply: z.ZodType): Promise<Reply | undefined> {
    const raw = await this.exchange(call);
    if (raw.status !== 404) return this.accept(call, raw);
    this.read({ ...call, reply: unknownReply }, raw);
    return undefined;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  private async exchange(call: Call<unknown>): Promise<RawReply> {
    const restMs = this.restsUntilMs - performance.now();
    if (restMs > 0) throw this.busy(call, 'waits, as the provider asked', restMs);
    if (this.openCalls >= MAX_OPEN_CALLS)
      throw this.busy(call, 'found too many calls open', SHORTEST_REST_MS);
    this.openCalls += 1;
    const raw = await this.send(call).finally(() => (this.openCalls -= 1));
    const askedMs = restAskedMs(raw.status, raw.retryAfter);
    if (askedMs === undefined) return raw;
    this.restsUntilMs = Math.max(this.restsUntilMs, performance.now() + askedMs);
    throw this.busy(call, `got status ${raw.status}`, askedMs);
  }

  private async send(call: Call<unknown>): Promise<RawReply> {
    const { pathname, search } = this.address;
    // AbortSignal.timeout would keep its timer for the full time after every call.
    const deadline = new AbortController();
    const { signal } = deadline;
    const timer = setTimeout(() => deadline.abort(), call.timeoutMs ?? USUAL_TIMEOUT_MS);
    try {
      const { statusCode, headers, body } = await this.pool.request({
        method: call.method,
        path: (call.path ? pathname.replace(/\/$/, '') + call.path : pathname) + search,
        headers: {
          accept: 'application/json',
          ...this.keyHeaders,
          ...(call.body && { 'content-type': 'application/json' }),
        },
        body: call.body && JSON.stringify(call.body),
        signal,
      });
      call.onStatus?.(statusCode);
      return { status: statusCode, retryAfter: headers['retry-after'], text: await body.text() };
    } catch (error) {
      const { code = 'unknown cause' } = error as { code?: string };
      throw this.failure(call, signal.aborted ? 'timed out' : `got no whole reply (${code})`);
    } finally {
      clearTimeout(timer);
    }
  }

  private accept<Reply>(call: Call<Reply>, raw: RawReply): Reply {
    if (raw.status < 200 || raw.status > 299) throw this.failure(call, `got status ${raw.status}`);
    return this.read(call, raw);
  }

  private read<Reply>(call: Call<Reply>, { status, text }: RawReply): Reply {
    let reply: Reply;
    try {
      reply = call.reply.parse((call.readJson ?? JSON.parse)(text));
    } catch {
      throw this.failure(call, `got status ${status} with a reply that does not fit the protocol`);
    }
    if (call.reference !== undefined && (reply as { reference?: string }).reference !== call.reference) {
      throw this.failure(call, 'got a reply about another reference');
    }
    return reply;
  }

  private busy(call: Call<unknown>, problem: string, retryAfterMs: number): ProviderBusy {
    return new ProviderBusy(this.failure(call, problem).message, retryAfterMs);
  }

  private failure({ purpose }: Call<unknown>, problem: string): ProviderError {
    return new ProviderError(`${this.name}: ${purpose} ${problem}`);
  }
}
