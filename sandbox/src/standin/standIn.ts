import { type Mailer, ProviderClient, type ProviderSettings } from '@wallet/server/providers';
import { z } from 'zod';
import type { MovableClock } from './movableClock';
import { SANDBOX_SECRETS, type Secrets } from './secrets';
import { standInServer } from './standInServer';
import { openWorld } from './world';

export interface StandIn {
  url: string;
  /** Real time plus the saved offset. */
  clock: MovableClock;
  providers: ProviderSettings;
  mailer: Mailer;
  /** Where notices and the issuer's questions go. After a failure, the next address is used. */
  notifyAt(serverUrls: string[]): void;
  close(): Promise<void>;
}

const anyObject = z.object({});

function providersAt(url: string, secrets: Secrets): ProviderSettings {
  const notifying = (name: 'billers' | 'partner' | 'issuer'): ProviderSettings['billers'] => ({
    url: `${url}/${name}`,
    apiKey: secrets[`${name}ApiKey`],
    signingSecret: secrets[`${name}SigningSecret`],
  });
  return {
    rates: { url: `${url}/rates`, apiKey: secrets.ratesApiKey },
    billers: notifying('billers'),
    partner: notifying('partner'),
    issuer: notifying('issuer'),
  };
}

/** Plays the rate source, biller network, partner wallet, card issuer and mailbox, on loopback. */
export async function startStandIn({
  port,
  stateDir,
  secrets = SANDBOX_SECRETS,
}: {
  port: number;
  stateDir?: string;
  /** For a server that refuses the sandbox's published secrets. */
  secrets?: Secrets;
}): Promise<StandIn> {
  const world = openWorld(secrets, stateDir);
  const server = standInServer(world);
  const url = await server.listen({ host: '127.0.0.1', port }).catch(async (error: unknown) => {
    await world.close();
    throw error;
  });
  await world.resume();
  const mailClient = new ProviderClient('Mailbox', {
    url: `${url}/mail`,
    apiKey: secrets.mailApiKey,
  });
  return {
    url,
    clock: world.clock,
    providers: providersAt(url, secrets),
    mailer: {
      async send(mail) {
        await mailClient.ask({ purpose: 'sending mail', method: 'POST', body: mail, reply: anyObject });
      },
    },
    notifyAt: (serverUrls) => world.notifier.aimAt(serverUrls),
    async close() {
      await mailClient.close();
      await server.close();
      await world.close();
    },
  };
}
