import type { Server } from 'node:http';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { Log } from '@wallet/server/basics';
import type { ServeSettings } from '../serveSettings';
import type { Share, ToSupervisor, ToWorker } from './protocol';
import { startServer } from './server';

const tell = (message: ToSupervisor): void => void process.send?.(message, () => undefined);

/** A port on loopback that leads to this process alone. */
async function openOwnPort(http: Server): Promise<number> {
  const door = createServer({ noDelay: true }, (connection) => http.emit('connection', connection)).unref();
  await once(door.listen({ host: '127.0.0.1', port: 0, exclusive: true }), 'listening');
  return (door.address() as AddressInfo).port;
}

/** Serves until a signal, from the supervisor or sent to the whole group. */
export async function runWorker(
  settings: ServeSettings,
  log: Log,
  { connections, holdsSockets }: Share,
  untilAskedToStop: () => Promise<unknown>,
): Promise<void> {
  let socketPort: number | undefined;
  const socketsAt = holdsSockets ? undefined : (): number | undefined => socketPort;
  const server = await startServer(
    { ...settings, server: { ...settings.server, socketsAt } },
    log,
    connections,
  );
  const stopping = untilAskedToStop();

  async function report(): Promise<void> {
    tell({ type: 'report', metrics: await (await server.metrics()).getMetricsAsJSON() });
  }
  process.on('message', (message: ToWorker) => {
    if (message.type === 'socketsAt') socketPort = message.port;
    else void report();
  });
  tell({
    type: 'listening',
    port: server.port,
    socketPort: holdsSockets ? await openOwnPort(server.http) : undefined,
  });

  await stopping;
  await server.stop();
  process.disconnect();
}
