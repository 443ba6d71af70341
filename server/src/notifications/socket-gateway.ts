import type { Server as HttpServer } from 'node:http';
import { PUSH_EVENT } from '@landlord-tenant/domain';
import { Server } from 'socket.io';
import { identifyCaller, hashToken, sessionKeysOf } from '../accounts/sessions';
import { RequestFailure } from '../http/failures';
import type { Services } from '../http/context';
import type { PushGateway } from './push-gateway';

/** A client sends its token and nothing else. */
const LARGEST_MESSAGE_BYTES = 4096;

export interface SocketGateway extends PushGateway {
  attach(server: HttpServer): void;
  /** Drops this process's sockets, whose apps then reconnect by themselves. */
  hangUp(): void;
  close(): Promise<void>;
}

/** Each socket is in two rooms: its account's id and its session's key. */
export async function openSocketGateway(
  services: Pick<Services, 'db' | 'clock'>,
  databaseUrl?: string
): Promise<SocketGateway> {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
  });
  const closeRelay = databaseUrl
    ? await (await import('./postgres-relay')).relayThroughPostgres(io, databaseUrl)
    : undefined;

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    identifyCaller(services, typeof token === 'string' ? `Bearer ${token}` : undefined).then(
      ({ id }) => {
        socket.data.rooms = [id, hashToken(token)];
        next();
      },
      // A refused client gives up, so only a bad session is refused. After a fault it tries again.
      (error) =>
        error instanceof RequestFailure ? next(new Error(error.code)) : socket.conn.close()
    );
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  return {
    // Sessions are read afresh, so one that was ended by any means, in any process, gets nothing.
    async send(userId, title, body, ref_id, subject) {
      const sessions = await sessionKeysOf(services.db, userId);
      // To socket.io, no rooms means everyone.
      if (sessions.length > 0)
        io.to(sessions).emit(PUSH_EVENT, { ...subject, title, body, ref_id });
    },
    async dropEnded(userId) {
      io.in(userId)
        .except(await sessionKeysOf(services.db, userId))
        .disconnectSockets(true);
    },
    attach: (server) => void io.attach(server),
    // Not io.close(), which would close the HTTP server under Fastify.
    hangUp: () => void io.engine.close(),
    close: async () => closeRelay?.(),
  };
}
