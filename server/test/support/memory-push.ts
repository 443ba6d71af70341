import type { Push } from '@landlord-tenant/domain';
import type { PushGateway, PushSubject } from '../../src/notifications/push-gateway';

/** Keeps what is sent, for tests to assert on. */
export class MemoryPushGateway implements PushGateway {
  private sent: (Push & { userId: string })[] = [];
  private handler?: (push: Push) => void;

  async send(userId: string, title: string, body: string, ref_id: string, subject: PushSubject) {
    const push = { ...subject, title, body, ref_id };
    this.handler?.(push);
    this.sent.push({ ...push, userId });
  }

  /** A handler that throws makes the delivery fail. */
  onReceive(handler: (push: Push) => void) {
    this.handler = handler;
  }

  sentTo(user: { id: string }) {
    return this.sent.filter(({ userId }) => userId === user.id);
  }

  async dropEnded() {}
}
