import type { ChangedPart, Transaction, WalletEvents } from '@wallet/core/contract';
import { io, type Socket } from 'socket.io-client';
import { API_ADDRESS } from './address';

const REJOIN_MS = 5_000;

interface LiveHandlers {
  /** Events sent while away are gone, so this is the moment to fetch again. */
  onConnect: () => void;
  onConnectionLost: () => void;
  /** The server closed or refused the connection, as it does when a session ends. */
  onTurnedAway: () => void;
  onTransaction: (transaction: Transaction) => void;
  onRequest: () => void;
  onChanged: (part: ChangedPart) => void;
}

/** Listens until the returned function is called. */
export function listenForEvents(token: string, handlers: LiveHandlers): () => void {
  const socket: Socket<WalletEvents> = io(API_ADDRESS, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let rejoin: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself only while `active`, which a refusal by the server ends.
  const onDropped = (): void => {
    if (socket.active) return handlers.onConnectionLost();
    handlers.onTurnedAway();
    clearTimeout(rejoin);
    rejoin = setTimeout(() => socket.connect(), REJOIN_MS);
  };

  socket.on('connect', handlers.onConnect);
  socket.on('disconnect', onDropped);
  socket.on('connect_error', onDropped);
  socket.on('transaction.updated', handlers.onTransaction);
  socket.on('request.created', handlers.onRequest);
  socket.on('request.updated', handlers.onRequest);
  socket.on('wallet.changed', handlers.onChanged);

  return () => {
    clearTimeout(rejoin);
    socket.off();
    socket.disconnect();
  };
}
