import { randomUUID } from 'node:crypto';
import type { Push, Wording } from '@landlord-tenant/domain';
import { inBatches } from '../database/batches';
import { prepared, type Blank, type BlankRow } from '../database/prepared';
import type { Database, NotificationRow, TenancyRow, Trx } from '../database/tables';
import { reportingFaults } from '../faults';
import type { Caller, Services } from '../http/context';

export interface Delivery {
  userId: string;
  wantsPush: boolean;
  push: Push;
}

const insertNew = prepared((db, rows: BlankRow<NotificationRow>[]) =>
  db
    .insertInto('notifications')
    .values(rows)
    .onConflict((row) => row.columns(['user_id', 'key']).doNothing())
    .returning('id')
);

const findPushChoice = prepared((db, userId: Blank) =>
  db.selectFrom('accounts').select('notifications_enabled').where('id', '=', userId)
);

/** Writes the notifications whose keys are new to their users, and returns those. */
export async function recordNotifications(
  db: Database,
  deliveries: readonly Delivery[],
  now: string
): Promise<Delivery[]> {
  const recorded: Delivery[] = [];
  for (const batch of inBatches(deliveries)) {
    const byId = new Map(batch.map((delivery) => [randomUUID() as string, delivery]));
    const inserted = await insertNew(
      db,
      [...byId].map(([id, { userId, push }]) => ({
        id,
        user_id: userId,
        read: 0 as const,
        created_at: now,
        ...push,
      }))
    );
    recorded.push(...inserted.flatMap(({ id }) => byId.get(id) ?? []));
  }
  return recorded;
}

/** Never fails: a notification whose push is lost is still in the user's history. */
export async function sendPushes(
  services: Pick<Services, 'push'>,
  deliveries: readonly Delivery[]
): Promise<void> {
  for (const { userId, wantsPush, push } of deliveries) {
    const { title, body, ref_id, ...subject } = push;
    if (!wantsPush) continue;
    await reportingFaults('A push', () => services.push.send(userId, title, body, ref_id, subject));
  }
}

/** Tells the party to the tenancy who is not the caller, if they have an account. */
export type TellOtherParty = (
  trx: Trx,
  tenancy: TenancyRow,
  refId: string,
  wording: Wording
) => Promise<void>;

/** Notifications are written in the event's own transaction, and pushed once it has committed. */
export async function notifying<Result>(
  services: Pick<Services, 'push'>,
  caller: Caller,
  work: (tell: TellOtherParty) => Promise<Result>
): Promise<Result> {
  const recorded: Delivery[] = [];
  const result = await work(async (trx, tenancy, ref_id, wording) => {
    const role = tenancy.owner_id === caller.id ? 'tenant' : 'landlord';
    const userId = role === 'tenant' ? tenancy.tenant_user_id : tenancy.owner_id;
    if (!userId) return;
    const [account] = await findPushChoice(trx, userId);
    const { id: tenancy_id, unit_id, property_id } = tenancy;
    const push = {
      ...wording,
      key: randomUUID(),
      role,
      ref_id,
      tenancy_id,
      unit_id,
      property_id,
    } as const;
    const delivery = { userId, wantsPush: account?.notifications_enabled === 1, push };
    recorded.push(...(await recordNotifications(trx, [delivery], caller.now)));
  });
  void sendPushes(services, recorded);
  return result;
}
