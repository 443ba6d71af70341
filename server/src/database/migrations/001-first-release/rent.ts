import { sql } from 'kysely';
import { addIndexes, belongsTo, mentions, primary, required, type Schema } from '../columns';

export async function createRentTables(schema: Schema): Promise<void> {
  await schema
    .createTable('invite_codes')
    .addColumn('code', 'text', primary)
    .addColumn('id', 'text', required)
    .addColumn('tenancy_id', 'text', belongsTo('tenancies'))
    .addColumn('expires_at', 'text', required)
    .addColumn('voided_at', 'text')
    .addColumn('used_by', 'text', mentions('accounts'))
    .addColumn('used_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'invite_codes', [['tenancy_id'], ['used_by']]);

  await schema
    .createTable('rent_logs')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('unit_id', 'text', belongsTo('units'))
    .addColumn('tenancy_id', 'text', belongsTo('tenancies'))
    .addColumn('period_start', 'text', required)
    .addColumn('period_end', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('prev_reading', 'text')
    .addColumn('curr_reading', 'text')
    .addColumn('amount_due', 'text', required)
    .addColumn('amount_paid', 'text', required)
    .addColumn('paid_on', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('note', 'text')
    .addColumn('receipt_file_id', 'text')
    .addColumn('created_by', 'text', mentions('accounts'))
    .addColumn('creator_role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reject_reason', 'text')
    .addColumn('submitted_at', 'text', required)
    .addColumn('reviewed_at', 'text')
    // These two name logs of the same tenancy, which only ever go together.
    .addColumn('corrects_log_id', 'text')
    .addColumn('superseded_by', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'rent_logs', [
    ['owner_id', 'period_end', 'created_at', 'id'],
    ['owner_id', 'status', 'period_end', 'created_at', 'id'],
    ['unit_id', 'period_end'],
    ['tenancy_id', 'period_end'],
    ['created_by'],
  ]);
  await schema
    .createIndex('rent_logs_pending')
    .on('rent_logs')
    .column('tenancy_id')
    .where(sql.ref('status'), '=', 'pending')
    .execute();
  await schema
    .createIndex('rent_logs_with_readings')
    .on('rent_logs')
    .columns(['unit_id', 'period_start'])
    .where(sql.ref('curr_reading'), 'is not', null)
    .execute();

  await schema
    .createTable('invoices')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('unit_id', 'text', belongsTo('units'))
    .addColumn('tenancy_id', 'text', belongsTo('tenancies'))
    .addColumn('number', 'text', required)
    .addColumn('landlord_name', 'text', required)
    .addColumn('tenant_name', 'text', required)
    .addColumn('unit_name', 'text', required)
    .addColumn('property_name', 'text', required)
    .addColumn('property_address', 'text')
    .addColumn('prev_reading', 'text')
    .addColumn('curr_reading', 'text')
    .addColumn('period_start', 'text', required)
    .addColumn('period_end', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('total', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('replaces_invoice_id', 'text')
    .addColumn('replaces_number', 'text')
    .addColumn('issued_on', 'text')
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('invoices_one_number_per_owner', ['owner_id', 'number'])
    .execute();
  await addIndexes(schema, 'invoices', [
    ['owner_id', 'period_start', 'created_at', 'number', 'id'],
    ['unit_id'],
    ['tenancy_id', 'period_end'],
  ]);

  await schema
    .createTable('invoice_counters')
    .addColumn('owner_id', 'text', (column) => belongsTo('accounts')(column).primaryKey())
    .addColumn('count', 'integer', required)
    .execute();
}
