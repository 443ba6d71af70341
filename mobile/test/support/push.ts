import type { Push } from '@landlord-tenant/domain';

const listening = new Set<(push: Push) => void>();

/** Stands for the server's half: it keeps what was sent and hands it to the app. */
export const memoryPush = {
  sent: [] as Push[],
  send(push: Push) {
    memoryPush.sent.push(push);
    listening.forEach((handler) => handler(push));
  },
  isListening: () => listening.size > 0,
};

/** The in-memory `PushGateway`. */
export function openPushGateway() {
  let receive;
  let connect;
  return {
    async register() {
      listening.add(receive);
      await connect();
      return 'memory';
    },
    onReceive: (handler) => void (receive = handler),
    onConnect: (handler) => void (connect = handler),
    close: () => void listening.delete(receive),
  };
}
