import { connectProviders, type PayoutOrder } from '@wallet/server/providers';
import { send } from '@wallet/testkit';
import { localServer, replyWith, type Responder } from '@wallet/testkit/vitest';
import { onTestFinished } from 'vitest';
import { startStandIn } from '../standIn';

export const CFE = { billerId: 'mx-cfe', accountNumber: '123456789012' };

export function billOrder(reference: string, changes: Partial<PayoutOrder> = {}): PayoutOrder {
  return { reference, amountMinor: 10_000, currency: 'MXN', destination: CFE, ...changes };
}

/** The stand-in, the real clients, and a recorder in place of the wallet's server. */
export async function connectedStandIn(options: { stateDir?: string; wallet?: Responder } = {}) {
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
      const reply = await send(standIn.url, { route: `${method} /control${path}`, body, headers });
      return { httpStatus: reply.status, ...reply.body };
    },
  };
}
