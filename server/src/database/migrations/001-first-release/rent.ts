import {
  addIndexes,
  belongsTo,
  mayBelongTo,
  mentions,
  primary,
  required,
  type Schema,
} from '../columns';

export async function createRentTables(schema: Schema): Promise<void> {
  await schema
    .createTable('invite_codes')
    .addColumn('code', 'text', primary)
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
    .addColumn('terms', 'text', required)
    .addColumn('prev_reading', 'text')
    .addColumn('curr_reading', 'text')
    .addColumn('amount_due', 'text', required)
    .addColumn('amount_paid', 'text', required)
    .addColumn('paid_on', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('note', 'text')
    .addColumn('created_by', 'text', mentions('accounts'))
    .addColumn('creator_role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reject_reason', 'text')
    .addColumn('reviewed_at', 'text')
    // These two name logs of the same tenancy, which only ever go together.
    .addColumn('corrects_log_id', 'text')
    .addColumn('superseded_by', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'rent_logs', [
    ['owner_id', 'period_start', 'id'],
    ['unit_id', 'period_end'],
    ['tenancy_id', 'period_end'],
    ['created_by'],
  ]);

  await schema
    .createTable('invoices')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('unit_id', 'text', belongsTo('units'))
    .addColumn('tenancy_id', 'text', belongsTo('tenancies'))
    .addColumn('number', 'text', required)
    .addColumn('period_start', 'text', required)
    .addColumn('period_end', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('total', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('replaces_invoice_id', 'text')
    .addColumn('issued_at', 'text')
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('invoices_one_number_per_owner', ['owner_id', 'number'])
    .execute();
  await addIndexes(schema, 'invoices', [['unit_id'], ['tenancy_id', 'period_end']]);

  await schema
    .createTable('files')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('parent_type', 'text', required)
    .addColumn('parent_id', 'text', required)
    .addColumn('unit_id', 'text', belongsTo('units'))
    .addColumn('tenancy_id', 'text', mayBelongTo('tenancies'))
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('object_key', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('size_bytes', 'integer', required)
    .addColumn('shared_with_tenant', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'files', [['parent_id'], ['owner_id'], ['unit_id'], ['tenancy_id']]);
}
