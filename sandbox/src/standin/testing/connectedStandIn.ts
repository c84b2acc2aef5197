import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectProviders, type PayoutOrder } from '@wallet/server/providers';
import { request } from 'undici';
import { onTestFinished } from 'vitest';
import { type Answer, localServer, replyWith } from '../../../../server/src/providers/testing/localServer';
import { startStandIn } from '../standIn';

export const CFE = { billerId: 'mx-cfe', accountNumber: '123456789012' };

export function billOrder(reference: string, changes: Partial<PayoutOrder> = {}): PayoutOrder {
  return { reference, amountMinor: 10_000, currency: 'MXN', destination: CFE, ...changes };
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'standin-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The stand-in, the real clients, and a recorder in place of the wallet's server. */
export async function connectedStandIn(options: { stateDir?: string; wallet?: Answer } = {}) {
  const wallet = await localServer(options.wallet ?? replyWith({ approved: true }));
  const standIn = await startStandIn({ port: 0, stateDir: options.stateDir });
  standIn.notifyAt([wallet.url]);
  const providers = connectProviders(standIn.providers);
  const stop = async () => void (await Promise.all([providers.close(), standIn.close()]));
  onTestFinished(stop);
  return {
    ...providers,
    standIn,
    wallet,
    stop,
    notices: () => wallet.received.map(({ body }) => JSON.parse(body) as unknown),
    async control(call: string, body?: object, headers: Record<string, string> = {}) {
      const [method, path] = call.split(' ');
      const reply = await request(`${standIn.url}/control${path}`, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      return { httpStatus: reply.statusCode, ...((await reply.body.json()) as Record<string, unknown>) };
    },
  };
}
