import type { Push } from '@landlord-tenant/domain';

/** What a tap on a push opens, and the key that keeps it from showing twice. */
export type PushSubject = Omit<Push, 'title' | 'body' | 'ref_id'>;

/** The server's half of push delivery. The app's half registers and receives. */
export interface PushGateway {
  send(
    userId: string,
    title: string,
    body: string,
    refId: string,
    subject: PushSubject
  ): Promise<void>;
  /** Lets go of the user's devices whose sessions have ended. */
  dropEnded(userId: string): Promise<void>;
}
