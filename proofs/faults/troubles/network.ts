import { once } from 'node:events';
import { createServer, request as forward, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Server, Site } from './site';

/** Answers a provider's call itself, or later or never, or lets it pass to the stand-in. */
type Interference = (response: ServerResponse, pass: () => void) => unknown;

export interface Network {
  /** For the calls that start so, such as `POST /billers/payouts`. */
  interfere(start: string, interference: Interference): void;
  serve(): Promise<Server>;
}

/** Stands between the servers and the stand-in's two payment networks. */
export async function startNetwork(site: Site): Promise<Network> {
  const rules = new Map<string, Interference>();
  const proxy = createServer((request, response) => {
    const { method, url, headers } = request;
    const pass = (): void => {
      const onward = forward(site.deployment.standIn.url + url, { method, headers }, (answer) =>
        answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers)),
      );
      request.pipe(onward.on('error', () => response.destroy()));
    };
    const [, interference] = [...rules].find(([start]) => `${method} ${url}`.startsWith(start)) ?? [];
    if (interference) interference(response, pass);
    else pass();
  });
  await once(proxy.listen({ port: 0, host: '127.0.0.1', backlog: 2048 }), 'listening');
  site.onClose(async () => proxy.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    interfere: (start, interference) => void rules.set(start, interference),
    serve: () => site.serve({ BILLERS_URL: `${origin}/billers`, PARTNER_URL: `${origin}/partner` }),
  };
}
