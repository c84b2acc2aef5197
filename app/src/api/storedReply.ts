import type { ApiClient } from './client';
import { hasCode } from './errors';

export const LOOK_UP_EVERY_MS = 3_000;
/** After so many answers of "no record" the request is taken never to have arrived. */
const MAX_MISSES = 10;

/** Asks whether the server has answered a write, and calls back once it has, unless the returned function is called. */
export function watchForReply(api: ApiClient, key: string, onStored: () => void): () => void {
  let watching = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function lookUp(misses: number): void {
    api.call('GET /operations/{key}', { params: { key } }).then(
      () => watching && onStored(),
      (error: unknown) => {
        const missed = misses + (hasCode(error, 'NOT_FOUND') ? 1 : 0);
        if (watching && missed < MAX_MISSES) timer = setTimeout(() => lookUp(missed), LOOK_UP_EVERY_MS);
      },
    );
  }
  lookUp(0);
  return () => {
    watching = false;
    clearTimeout(timer);
  };
}
