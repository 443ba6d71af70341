import { addIndexes, belongsTo, primary, required, type Schema } from '../columns';

export async function createAccountTables(schema: Schema): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('active_role', 'text')
    .addColumn('push_token', 'text')
    .addColumn('time_zone', 'text', required)
    .addColumn('notifications_enabled', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primary)
    .addColumn('account_id', 'text', belongsTo('accounts'))
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'sessions', [['account_id']]);

  await schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('failures', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await addIndexes(schema, 'attempts', [['expires_at']]);
}
