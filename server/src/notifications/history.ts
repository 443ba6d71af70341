import type { NotificationPage, ReadNotifications, Role, RoleQuery } from '@landlord-tenant/domain';
import type { Database, Filter } from '../database/tables';
import type { Caller } from '../http/context';
import { readPage } from '../http/paging';

const addressedTo =
  (caller: Caller, role?: Role): Filter<'notifications'> =>
  (eb) =>
    eb.and({ user_id: caller.id, role });

async function countUnread(
  db: Database,
  caller: Caller,
  role?: Role
): Promise<{ unread_count: number }> {
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unread_count'))
    .where(addressedTo(caller, role))
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
}

export async function listNotifications(
  db: Database,
  caller: Caller,
  query: RoleQuery
): Promise<NotificationPage> {
  const { items, next_cursor } = await readPage(
    db.selectFrom('notifications').selectAll().where(addressedTo(caller, query.role)),
    query,
    { by: ['created_at', 'id'], direction: 'desc', position: (row) => [row.created_at, row.id] }
  );
  return {
    items: items.map((row) => ({ ...row, read: row.read === 1 })),
    next_cursor,
    ...(await countUnread(db, caller, query.role)),
  };
}

export async function markRead(
  db: Database,
  caller: Caller,
  { ids, role }: ReadNotifications
): Promise<{ unread_count: number }> {
  const unread = db
    .updateTable('notifications')
    .set({ read: 1 })
    .where(addressedTo(caller, role))
    .where('read', '=', 0);
  if (!ids) await unread.execute();
  else if (ids.length > 0) await unread.where('id', 'in', ids).execute();
  return countUnread(db, caller, role);
}
