import { PUSH_EVENT, pushSchema, type Push } from '@landlord-tenant/domain';
import { io } from 'socket.io-client';
import { SERVER_URL } from '../config/server';

/** The app's half of push delivery. The server's half sends. */
export interface PushGateway {
  /** Starts listening. Gives this device's address, or null while the server can't be reached. */
  register(): Promise<string | null>;
  onReceive(handler: (push: Push) => void): void;
  /** Called on every connection. Nothing sent while it was down is delivered. */
  onConnect(handler: () => void): void;
  close(): void;
}

export function openPushGateway(token: string): PushGateway {
  const socket = io(SERVER_URL, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  return {
    register: () =>
      new Promise((resolve) => {
        socket
          .once('connect', () => resolve(socket.id ?? null))
          .once('connect_error', () => resolve(null))
          .connect();
      }),
    onReceive(handler) {
      socket.on(PUSH_EVENT, (message: unknown) => {
        const push = pushSchema.safeParse(message).data;
        if (push) handler(push);
      });
    },
    onConnect: (handler) => void socket.on('connect', handler),
    close: () => void socket.off().disconnect(),
  };
}
