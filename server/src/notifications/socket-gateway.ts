import type { Server as HttpServer } from 'node:http';
import { PUSH_EVENT, type Push } from '@landlord-tenant/domain';
import { Server } from 'socket.io';
import { identifyCaller, hashToken, sessionKeysOf } from '../accounts/sessions';
import { RequestFailure } from '../http/failures';
import type { Services } from '../http/context';
import type { PushGateway } from './push-gateway';

/** A client sends its token and nothing else. */
const LARGEST_MESSAGE_BYTES = 4096;

export interface SocketGateway extends PushGateway {
  attach(server: HttpServer): void;
  close(): Promise<void>;
}

/** For one user's devices. Without a push, it only has their sessions checked. */
interface Dispatch {
  userId: string;
  push?: Push;
}

/** Each socket is in the room of its account's id. */
export async function openSocketGateway(
  services: Pick<Services, 'db' | 'clock'>,
  databaseUrl?: string
): Promise<SocketGateway> {
  const { db } = services;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
  });
  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    identifyCaller(services, typeof token === 'string' ? `Bearer ${token}` : undefined).then(
      ({ id }) => {
        socket.data = { userId: id, sessionKey: hashToken(token) };
        next();
      },
      // A refused client gives up, so only a bad session is refused. After a fault it tries again.
      (error) =>
        error instanceof RequestFailure ? next(new Error(error.code)) : socket.conn.close()
    );
  });
  io.on('connection', (socket) => socket.join(socket.data.userId));

  async function deliverHere({ userId, push }: Dispatch): Promise<void> {
    const sockets = await io.in(userId).fetchSockets();
    if (sockets.length === 0) return;
    // Read afresh, so a session that was ended by any means, in any process, gets nothing.
    const sessionKeys = await sessionKeysOf(db, userId);
    for (const socket of sockets) {
      if (!sessionKeys.includes(socket.data.sessionKey)) socket.disconnect(true);
      else if (push) socket.emit(PUSH_EVENT, push);
    }
  }

  const relay = databaseUrl
    ? await (await import('./postgres-relay')).relayThroughPostgres(db, databaseUrl, deliverHere)
    : undefined;
  const deliver = relay?.publish ?? deliverHere;
  return {
    send: (userId, title, body, ref_id, subject) =>
      deliver({ userId, push: { ...subject, title, body, ref_id } }),
    dropEnded: (userId) => deliver({ userId }),
    attach: (server) => void io.attach(server),
    close: async () => relay?.close(),
  };
}
