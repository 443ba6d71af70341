import {
  addIndexes,
  belongsTo,
  mayBelongTo,
  mentions,
  primary,
  required,
  type Schema,
} from '../columns';

export async function createFileTables(schema: Schema): Promise<void> {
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
    .addColumn('shared_from', 'text')
    .addColumn('uploaded_by', 'text', mentions('accounts'))
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndexes(schema, 'files', [
    ['parent_id'],
    ['owner_id'],
    ['unit_id'],
    ['tenancy_id'],
    ['uploaded_by'],
  ]);

  await schema
    .createTable('loose_files')
    .addColumn('object_key', 'text', primary)
    .addColumn('remove_after', 'text', required)
    .execute();
}
