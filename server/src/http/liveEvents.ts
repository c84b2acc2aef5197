import type { Server as HttpServer } from 'node:http';
import type { WalletEvents } from '@wallet/core/contract';
import { Server } from 'socket.io';
import { batched } from '../db/batcher';
import { indexBy } from '../db/table';
import { requestsById, toMoneyRequest } from '../features/requests/requests';
import type { Services } from '../features/services';
import { type Announcement, hearAnnouncements } from '../ledger/announcements';
import { toTransaction, transactionsById } from '../ledger/transactions';
import type { Metrics } from '../metrics';
import { refusalFor } from './errors';

const SESSION_CHECK_MS = 30_000;
const MAX_SOCKETS_PER_USER = 20;

interface SocketData {
  userId: string;
  tokenHash: string;
}

type Io = Server<Record<string, never>, WalletEvents, Record<string, never>, SocketData>;

/** Sends each committed change to its owner's sockets on this server. Gives a function that stops it. */
export async function serveLiveEvents(
  httpServer: HttpServer,
  { context, auth: { sessions } }: Services,
  metrics: Metrics,
): Promise<() => void> {
  const { db, clock, jobs, log } = context;
  let stopped = false;
  const io: Io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 4096,
    allowRequest: (_request, answer) => answer(null, !stopped),
  });
  metrics.gauge('sockets', 'Open sockets of signed-in users', () => io.sockets.sockets.size);
  const socketIdsOf = (userId: string): string[] => [...(io.sockets.adapter.rooms.get(userId) ?? [])];

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    sessions.user(typeof token === 'string' ? token : undefined).then(
      ({ actorId, tokenHash }) => {
        if (socketIdsOf(actorId).length >= MAX_SOCKETS_PER_USER) return next(new Error('RATE_LIMITED'));
        socket.data = { userId: actorId, tokenHash };
        // Joined here and not once connected, or sockets that are admitted together would not count each other.
        void socket.join(actorId);
        next();
      },
      (error: unknown) => next(new Error(refusalFor(error, log, 'socket').code)),
    );
  });

  async function dropEndedSessions(socketIds: string[]): Promise<void> {
    await Promise.all(
      socketIds.map(async (id) => {
        const socket = io.sockets.sockets.get(id);
        if (socket && !(await sessions.isLive(socket.data.tokenHash))) socket.disconnect(true);
      }),
    );
  }

  /** Clients reconnect by themselves and then refetch, which makes up for events that were missed. */
  function makeClientsRefetch(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  // One list at a time, so that a newer state is never followed by an older one.
  const deliver = batched(
    async (announcements: Announcement[]) => {
      const idsOf = (kind: string): string[] =>
        announcements.filter(([, event]) => event.startsWith(kind)).map(([, , id]) => id);
      const [transactions, requests] = await Promise.all([
        transactionsById(db, idsOf('transaction')).then((rows) => indexBy(rows, ({ id }) => id)),
        requestsById(db, idsOf('request')),
        // Before anything is sent, so that a session which has just expired hears nothing more.
        dropEndedSessions([...new Set(announcements.flatMap(([userId]) => socketIdsOf(userId)))]),
      ]);
      for (const [userId, event, id] of announcements) {
        const [transaction, request] = [transactions.get(id), requests.get(id)];
        if (event === 'wallet.changed') io.to(userId).emit(event, id);
        else if (transaction) io.to(userId).emit('transaction.updated', toTransaction(transaction));
        else if (request && event !== 'transaction.updated')
          io.to(userId).emit(event, toMoneyRequest(request, clock.now()));
      }
      return [];
    },
    { lanes: 1, inOrder: true },
  );

  await hearAnnouncements(
    db,
    (announcements) => {
      const ours = announcements.filter(([userId]) => io.sockets.adapter.rooms.has(userId));
      if (ours.length > 0)
        jobs.inBackground('live events', Promise.all(ours.map(deliver)).catch(makeClientsRefetch));
    },
    makeClientsRefetch,
  );
  jobs.every(SESSION_CHECK_MS, 'end sockets', () => dropEndedSessions([...io.sockets.sockets.keys()]));

  return () => {
    stopped = true;
    io.engine.close();
  };
}
