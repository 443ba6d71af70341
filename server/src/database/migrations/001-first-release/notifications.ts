import { addIndexes, belongsTo, primary, required, type Schema } from '../columns';

export async function createNotificationTables(schema: Schema): Promise<void> {
  await schema
    .createTable('notifications')
    .addColumn('id', 'text', primary)
    .addColumn('user_id', 'text', belongsTo('accounts'))
    .addColumn('key', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('ref_id', 'text', required)
    .addColumn('tenancy_id', 'text', belongsTo('tenancies'))
    .addColumn('unit_id', 'text', required)
    .addColumn('property_id', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('read', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('notifications_one_per_key', ['user_id', 'key'])
    .execute();
  await addIndexes(schema, 'notifications', [
    ['user_id', 'created_at', 'id'],
    ['user_id', 'read', 'role'],
    ['tenancy_id'],
  ]);

  await schema
    .createTable('reminder_sweeps')
    .addColumn('time_zone', 'text', primary)
    .addColumn('day', 'text', required)
    .execute();
  await addIndexes(schema, 'accounts', [['time_zone']]);
}
