import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { type Answer, type Call, outcomeOf, send, until } from '@wallet/testkit';
import { Tally } from '../support/tally';

const RETRY_AFTER_MS = 100;
const GIVE_UP_AFTER_MS = 360_000;

export interface Delivery extends Answer {
  /** The server that answered, and when it was asked. */
  origin: string;
  askedAt: number;
}

/** The way to servers that come and go. It sends a call again, with the same key, until the answer is final. */
export class HttpLink {
  readonly tally = new Tally();
  /** Of the servers that are running. */
  origins: string[] = [];
  standInUrl = '';
  private hungUp = false;

  call(call: Call): Promise<Delivery> {
    const keyed = { key: randomUUID(), ...call };
    return this.persist(keyed, () => this.origins[randomInt(Math.max(this.origins.length, 1))]);
  }

  control(route: string, body?: object): Promise<Delivery> {
    return this.persist({ route, body }, () => this.standInUrl);
  }

  /** Makes every call that is still being tried fail. */
  hangUp(): void {
    this.hungUp = true;
  }

  private persist(call: Call, nextOrigin: () => string | undefined): Promise<Delivery> {
    const tryOnce = async (): Promise<Delivery | undefined> => {
      assert(!this.hungUp, 'The run has ended');
      const [origin, askedAt] = [nextOrigin(), Date.now()];
      if (!origin) return undefined;
      const answer = await send(origin, call).catch(() => undefined);
      if (answer && answer.status !== 503 && answer.status !== 429) {
        assert(answer.status < 500, `${call.route} gave ${answer.text}`);
        return { ...answer, origin, askedAt };
      }
      this.tally.add(`tried again after ${answer ? outcomeOf(answer) : 'a broken connection'}`);
      return undefined;
    };
    return until(`${call.route} is answered`, tryOnce, {
      everyMs: RETRY_AFTER_MS,
      withinMs: GIVE_UP_AFTER_MS,
    });
  }
}
