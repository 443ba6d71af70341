import { sql } from 'kysely';
import {
  addIndexes,
  belongsTo,
  mayBelongTo,
  mentions,
  primary,
  required,
  type Schema,
} from '../columns';

export async function createStructureTables(schema: Schema): Promise<void> {
  await schema
    .createTable('properties')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('name', 'text', required)
    .addColumn('name_key', 'text', required)
    .addColumn('address', 'text')
    .addColumn('notes', 'text')
    .addColumn('floor_order', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('revision', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('deleted_at', 'text')
    .execute();
  await addIndexes(schema, 'properties', [['owner_id', 'name_key', 'id']]);

  await schema
    .createTable('units')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('property_id', 'text', belongsTo('properties'))
    .addColumn('parent_unit_id', 'text', mayBelongTo('units'))
    .addColumn('label', 'text', required)
    .addColumn('label_folded', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('floor_label', 'text')
    .addColumn('floor_key', 'text', required)
    .addColumn('terms_history', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addColumn('deleted_at', 'text')
    .addColumn('deleted_with_whole', 'integer', required)
    .execute();
  await addIndexes(schema, 'units', [
    ['property_id', 'deleted_at', 'floor_key', 'id'],
    ['property_id', 'deleted_at', 'label_folded'],
    ['owner_id', 'created_at'],
    ['parent_unit_id'],
  ]);

  await schema
    .createTable('tenancies')
    .addColumn('id', 'text', primary)
    .addColumn('owner_id', 'text', belongsTo('accounts'))
    .addColumn('property_id', 'text', belongsTo('properties'))
    .addColumn('unit_id', 'text', belongsTo('units'))
    .addColumn('tenant_name', 'text', required)
    .addColumn('tenant_name_folded', 'text', required)
    .addColumn('tenant_phone', 'text')
    .addColumn('tenant_email', 'text')
    .addColumn('id_note', 'text')
    .addColumn('tenant_user_id', 'text', mentions('accounts'))
    .addColumn('start_date', 'text', required)
    .addColumn('end_date', 'text')
    .addColumn('billing_start', 'text')
    .addColumn('state', 'text', required)
    .addColumn('ended_at', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'tenancies', [
    ['owner_id', 'start_date', 'id'],
    ['property_id', 'state'],
    ['unit_id', 'ended_at'],
    ['tenant_user_id'],
  ]);
  await schema
    .createIndex('tenancies_one_active_per_unit')
    .on('tenancies')
    .column('unit_id')
    .unique()
    .where(sql.ref('state'), '=', 'active')
    .execute();
}
