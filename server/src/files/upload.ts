import { randomUUID } from 'node:crypto';
import { conflict, FILE_LIMITS, type FileRecord, type UploadFields } from '@landlord-tenant/domain';
import { withPropertyLocked } from '../access/changes';
import { isRepeat } from '../access/repeats';
import type { Database, FileRow } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { idTaken } from '../http/failures';
import { inspectUpload } from './inspect';
import type { Upload } from './multipart';
import { locateParent, parentAccess, sharingDay, type ParentAccess } from './parents';
import { presentFile, readFile } from './records';
import { keepObject, objectPath, withNewObject, writeObject } from './store';

type Content = Pick<FileRow, 'object_key' | 'size_bytes' | 'kind' | 'mime' | 'name'>;

async function findRepeat(
  db: Database,
  caller: Caller,
  { id }: UploadFields
): Promise<FileRow | undefined> {
  return id && (await isRepeat(db, caller, 'files', id)) ? readFile(db, caller, id) : undefined;
}

async function parentWithRoom(
  db: Database,
  caller: Caller,
  fields: UploadFields
): Promise<ParentAccess> {
  const parent = await parentAccess(db, caller, fields, 'write');
  if (parent.log?.receipt_file_id)
    throw conflict('receipt_attached', 'This log already has a receipt.');
  const { count } = await db
    .selectFrom('files')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('parent_id', '=', fields.parent_id)
    .where('parent_type', '=', fields.parent_type)
    .executeTakeFirstOrThrow();
  if (count < FILE_LIMITS.perParent) return parent;
  throw conflict(
    'limit',
    `A ${fields.parent_type} holds at most ${FILE_LIMITS.perParent} files. Delete one to add another.`
  );
}

async function storeBytes(
  services: Services,
  key: string,
  { bytes, fileName }: Upload
): Promise<Content> {
  const size_bytes = await writeObject(services, key, bytes);
  return {
    object_key: key,
    size_bytes,
    ...(await inspectUpload(objectPath(services, key), fileName)),
  };
}

function recordFile(
  db: Database,
  caller: Caller,
  fields: UploadFields,
  content: Content
): Promise<FileRow> {
  return withPropertyLocked(db, locateParent(fields), async (trx) => {
    const first = await findRepeat(trx, caller, fields);
    if (first) return first;
    const parent = await parentWithRoom(trx, caller, fields);
    const { owner_id, unit_id, tenancy_id, log } = parent;
    const { id = randomUUID(), parent_type, parent_id } = fields;
    const file = await trx
      .insertInto('files')
      .values({
        ...content,
        ...{ id, parent_type, parent_id, owner_id, unit_id, tenancy_id },
        shared_from: log || fields.shared_with_tenant ? await sharingDay(trx, parent) : null,
        uploaded_by: caller.id,
        created_at: caller.now,
      })
      .onConflict((row) => row.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => idTaken());
    if (log)
      await trx
        .updateTable('rent_logs')
        .set({ receipt_file_id: id })
        .where('id', '=', log.id)
        .execute();
    await keepObject(trx, content.object_key);
    return file;
  });
}

export async function addFile(
  services: Services,
  caller: Caller,
  upload: Upload
): Promise<FileRecord> {
  const { db } = services;
  // Checked before any byte is stored, and again under the lock, where the answer holds.
  const first = await findRepeat(db, caller, upload.fields);
  if (first) return presentFile(first);
  await parentWithRoom(db, caller, upload.fields);
  return withNewObject(services, async (key) =>
    presentFile(
      await recordFile(db, caller, upload.fields, await storeBytes(services, key, upload))
    )
  );
}
