import { randomUUID } from 'node:crypto';
import { HOOK_PATHS } from '@wallet/server/providers';
import { Webhook } from 'standardwebhooks';
import { Agent } from 'undici';
import type { Secrets } from './secrets';
import type { Store, Table } from './store';
import type { Timers } from './timers';

type Hook = keyof typeof HOOK_PATHS;

interface Notice {
  hook: Hook;
  body: object;
}

const RETRY_DELAYS_MS = [250, 500, 1_000, 2_000, 4_000, 8_000, 15_000, 30_000, 60_000];
const REPLY_TIMEOUT_MS = 5_000;

/** Makes the providers' signed calls to the wallet's servers. */
export class Notifier {
  serverUrls: readonly string[] = [];
  private readonly agent = new Agent({
    connections: 128,
    headersTimeout: REPLY_TIMEOUT_MS,
    bodyTimeout: REPLY_TIMEOUT_MS,
  });
  private readonly signers: Record<Hook, Webhook>;
  private readonly undelivered: Table<Notice>;
  /** Moves on after a failure, so calls stay with a server for as long as it answers. */
  private serverIndex = 0;

  constructor(
    store: Store,
    private readonly timers: Timers,
    secrets: Secrets,
  ) {
    const issuer = new Webhook(secrets.issuerSigningSecret);
    this.signers = {
      billers: new Webhook(secrets.billersSigningSecret),
      partner: new Webhook(secrets.partnerSigningSecret),
      purchaseQuestion: issuer,
      purchaseEvent: issuer,
    };
    this.undelivered = store.table('notices');
  }

  aimAt(serverUrls: string[]): void {
    this.serverUrls = serverUrls;
    this.serverIndex = 0;
  }

  resume(): void {
    for (const [id, notice] of this.undelivered.rows) this.retry(id, notice, 0);
  }

  /** Ends with the first try and says whether it was taken. Retries go on behind it. */
  notify(hook: Hook, body: object): Promise<boolean> {
    const id = randomUUID();
    this.undelivered.save(id, { hook, body });
    return this.deliver(id, { hook, body }, 0);
  }

  /** One try. Undefined unless the server answered with success. */
  async call(hook: Hook, body: object, id: string = randomUUID()): Promise<string | undefined> {
    const index = this.serverIndex;
    const origin = this.serverUrls[index];
    if (origin === undefined) return undefined;
    const reply = await this.post(origin, id, { hook, body }).catch(() => undefined);
    if (reply === undefined && index === this.serverIndex) {
      this.serverIndex = (index + 1) % Math.max(this.serverUrls.length, 1);
    }
    return reply;
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private async post(origin: string, id: string, { hook, body }: Notice): Promise<string | undefined> {
    const payload = JSON.stringify(body);
    const sentAt = new Date();
    const reply = await this.agent.request({
      origin: new URL(origin).origin,
      path: HOOK_PATHS[hook],
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': this.signers[hook].sign(id, sentAt, payload),
      },
      body: payload,
    });
    const text = await reply.body.text();
    return reply.statusCode < 300 ? text : undefined;
  }

  private async deliver(id: string, notice: Notice, retriesUsed: number): Promise<boolean> {
    const delivered = (await this.call(notice.hook, notice.body, id)) !== undefined;
    if (delivered) this.undelivered.remove(id);
    else this.retry(id, notice, retriesUsed);
    return delivered;
  }

  private retry(id: string, notice: Notice, retriesUsed: number): void {
    const delayMs = RETRY_DELAYS_MS[retriesUsed];
    if (delayMs === undefined) this.undelivered.remove(id);
    else this.timers.after(delayMs, () => this.deliver(id, notice, retriesUsed + 1));
  }
}
