import { type IncomingMessage, request, type RequestListener, type Server } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

const HOST = '127.0.0.1';

const isForSockets = ({ url }: IncomingMessage): boolean => url?.startsWith('/socket.io/') ?? false;
const ignore = (): void => undefined;

function headOf({ method, url, rawHeaders }: IncomingMessage): string {
  const headers = rawHeaders.map((text, index) => (index % 2 === 0 ? `${text}: ` : `${text}\r\n`));
  return `${method} ${url} HTTP/1.1\r\n${headers.join('')}\r\n`;
}

/**
 * Passes Socket.IO's traffic to the process that holds the sockets, so that every request of a long-polling client
 * finds its session. Gives a function that stops it.
 */
export function relaySockets(server: Server, holderPort: () => number | undefined): () => void {
  const open = new Set<{ destroy(): void }>();
  let stopped = false;
  const portNow = (): number | undefined => (stopped ? undefined : holderPort());

  // Like Socket.IO itself it goes before the routes, where a waiting poll would count as a request under way.
  const routes = server.listeners('request') as RequestListener[];
  server.removeAllListeners('request').on('request', (incoming, reply) => {
    if (!isForSockets(incoming)) return routes.forEach((route) => route.call(server, incoming, reply));
    const port = portNow();
    if (!port) return void reply.writeHead(503).end();
    const { method, url: path, headers } = incoming;
    const onward = request({ host: HOST, port, method, path, headers, agent: false }, (answer) =>
      pipeline(answer, reply.writeHead(answer.statusCode ?? 502, answer.headers), ignore),
    );
    open.add(onward);
    reply.once('close', () => open.delete(onward) && onward.destroy());
    incoming.pipe(onward.on('error', () => reply.destroy()));
  });

  server.on('upgrade', (incoming: IncomingMessage, client: Duplex, firstBytes: Buffer) => {
    const port = portNow();
    if (!port || !isForSockets(incoming)) return void client.destroy();
    const holder = connect({ host: HOST, port, noDelay: true });
    holder.write(headOf(incoming), 'latin1');
    holder.write(firstBytes);
    open.add(client);
    pipeline(client, holder, client, () => open.delete(client));
  });

  return () => {
    stopped = true;
    for (const connection of open) connection.destroy();
  };
}
