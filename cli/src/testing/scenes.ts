import { io, type Socket } from 'socket.io-client';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import type { Backstage } from '../../../e2e/support/backstage';
import { emptyDatabaseUrl, ENGINES } from '../../../server/src/testing/engines';
import { type Deployment, startDeployment } from './deployment';

type User = Awaited<ReturnType<Backstage['newUser']>>;

/** For `describe.each`, since `serve` runs on nothing else. */
export const POSTGRES = ENGINES.filter((engine) => engine === 'postgres');

export const ACCOUNT_NUMBER = '2134567890124471';

export function until<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, { timeout: 40_000, interval: 25 });
}

/** One deployment with one server, for the tests of a `describe`. */
export function sharedDeployment(): Deployment & { server: Awaited<ReturnType<Deployment['serve']>> } {
  const shared = {} as ReturnType<typeof sharedDeployment>;
  beforeAll(async () => {
    Object.assign(shared, await startDeployment(String(await emptyDatabaseUrl('postgres'))));
    shared.server = await shared.serve({ LOG_LEVEL: 'debug' });
  });
  afterAll(() => shared.close?.());
  return shared;
}

export async function openSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}

/** Pays MXN 178.20 of a water bill, for USD 10.00. */
export async function payWaterBill(user: User): Promise<string> {
  const payee = await until(() =>
    user.call('POST /payees', {
      body: { country: 'MX', category: 'water', billerId: 'mx-sacmex', accountNumber: ACCOUNT_NUMBER },
    }),
  );
  const body = { payeeId: payee.id, accountId: user.mainAccountId, amountMinor: 178_20 };
  const { id: quoteId } = await user.call('POST /bills/quote', { body });
  return (await user.call('POST /bills/pay', { body: { ...body, quoteId, allowDuplicate: true } })).id;
}
