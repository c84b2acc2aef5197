import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import { classify } from './connections';
import type { Listener } from './database';
import { askQuickly } from './sessionSetup';

const RELISTEN_MS = 500;
/** A connection that only listens would never find out that it has gone silent. */
const HEARTBEAT_MS = 4000;

/** A connection for each channel, made again whenever it is lost or silent. */
export class Listening {
  private readonly clients = new Set<pg.Client>();
  private isClosed = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Log,
  ) {}

  async listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(this.config);
    client.on('error', (err) => this.log.warn({ err }, 'connection for live events lost'));
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    const hangUp = (): void => void client.connection.stream.destroy();
    const subscribe = (): Promise<unknown> => askQuickly(client, `listen ${pg.escapeIdentifier(channel)}`);
    try {
      await client.connect();
      await subscribe();
    } catch (error) {
      hangUp();
      classify(error);
    }
    if (this.isClosed) return client.end();
    this.clients.add(client);
    const heartbeat = setTimeout(
      () => void subscribe().then(() => heartbeat.refresh(), hangUp),
      HEARTBEAT_MS,
    );
    heartbeat.unref();
    client.once('end', () => {
      clearTimeout(heartbeat);
      this.clients.delete(client);
      void this.listenAgain(channel, listener);
    });
  }

  close(): void {
    this.isClosed = true;
    for (const client of this.clients) {
      void client.end();
      client.connection.stream.destroy();
    }
  }

  private async listenAgain(channel: string, listener: Listener): Promise<void> {
    while (!this.isClosed) {
      try {
        await this.listen(channel, listener);
        return listener.onGap();
      } catch {
        await sleep(RELISTEN_MS);
      }
    }
  }
}
