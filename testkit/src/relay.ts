import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

interface Link {
  ends: Socket[];
  listens: boolean;
  isSilent: boolean;
}

/** Stands between a server and its test database. A silenced connection stays open and carries nothing, not even its end. */
export interface Relay {
  url: string;
  /** Silences the next connection that sends these bytes, and resolves when it has. They may still get through. */
  silenceOn(sent: string | Buffer, options?: { afterPassing: boolean }): Promise<void>;
  /** Of those that are open now. */
  silence(which: 'listening' | 'all'): void;
  close(): Promise<void>;
}

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const target = new URL(databaseUrl);
  const links = new Set<Link>();
  let trap: { sent: string | Buffer; afterPassing: boolean; sprung(): void } | undefined;

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    const far = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    const link: Link = { ends: [near, far], listens: false, isSilent: false };
    links.add(link);
    near.on('data', (bytes) => {
      if (link.isSilent) return;
      link.listens ||= bytes.includes('listen "');
      const sprung = trap && bytes.includes(trap.sent) ? trap : undefined;
      if (!sprung || sprung.afterPassing) far.write(bytes);
      if (!sprung) return;
      link.isSilent = true;
      trap = undefined;
      sprung.sprung();
    });
    far.on('data', (bytes) => link.isSilent || near.write(bytes));
    const passEndOn = (): void => {
      if (link.isSilent) return;
      links.delete(link);
      for (const end of link.ends) end.end();
    };
    for (const end of link.ends) end.on('end', passEndOn).on('error', passEndOn);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` })
      .href,
    silenceOn: (sent, { afterPassing } = { afterPassing: false }) =>
      new Promise((sprung) => (trap = { sent, afterPassing, sprung })),
    silence(which) {
      for (const link of links) link.isSilent ||= which === 'all' || link.listens;
    },
    async close() {
      for (const { ends } of links) for (const end of ends) end.destroy();
      server.close();
    },
  };
}
