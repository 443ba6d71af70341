import {
  conflict,
  invalid,
  type FileQuery,
  type FileRecord,
  type Page,
} from '@landlord-tenant/domain';
import { withPropertyLocked } from '../access/changes';
import type { Database, FileRow, Trx } from '../database/tables';
import type { Caller, Services } from '../http/context';
import { forbidden, notFound, RequestFailure } from '../http/failures';
import { readPage } from '../http/paging';
import { filesVisibleTo, parentAccess, sharingDay, type ParentAccess } from './parents';
import { discardFiles, removeDiscarded } from './store';

export function presentFile(row: FileRow): FileRecord {
  return { ...row, shared_with_tenant: row.shared_from !== null };
}

export async function listFiles(
  db: Database,
  caller: Caller,
  query: FileQuery
): Promise<Page<FileRecord>> {
  const parent = await parentAccess(db, caller, query, 'read');
  const files = db
    .selectFrom('files')
    .selectAll()
    .where('parent_id', '=', query.parent_id)
    .where('parent_type', '=', query.parent_type)
    .where(filesVisibleTo(db, caller, parent));
  const page = await readPage(files, query, {
    by: ['created_at', 'id'],
    direction: 'asc',
    position: (file) => [file.created_at, file.id],
  });
  return { ...page, items: page.items.map(presentFile) };
}

export async function readFile(db: Database, caller: Caller, id: string): Promise<FileRow> {
  const file = db.selectFrom('files').selectAll().where('id', '=', id);
  const stored = await file.executeTakeFirstOrThrow(() => notFound('file'));
  const parent = await parentAccess(db, caller, stored, 'read').catch((error: unknown) => {
    // To name the parent as missing would tell a stranger that the file is there.
    throw error instanceof RequestFailure ? notFound('file') : error;
  });
  return file
    .where(filesVisibleTo(db, caller, parent))
    .executeTakeFirstOrThrow(() => notFound('file'));
}

function changeFile<Result>(
  db: Database,
  caller: Caller,
  id: string,
  work: (trx: Trx, file: FileRow, parent: ParentAccess) => Promise<Result>
): Promise<Result> {
  return withPropertyLocked(db, { table: 'files', id }, async (trx) => {
    const file = await readFile(trx, caller, id);
    return work(trx, file, await parentAccess(trx, caller, file, 'write'));
  });
}

export function shareFile(
  db: Database,
  caller: Caller,
  id: string,
  isShared: boolean
): Promise<FileRecord> {
  return changeFile(db, caller, id, async (trx, file, parent) => {
    if (parent.log && !isShared) throw invalid('shared_with_tenant', 'A receipt is always shared.');
    const shared_from = isShared ? (file.shared_from ?? (await sharingDay(trx, parent))) : null;
    await trx.updateTable('files').set({ shared_from }).where('id', '=', id).execute();
    return presentFile({ ...file, shared_from });
  });
}

/** A receipt is evidence: the landlord can't remove a tenant's, and no one can once it is confirmed. */
function checkReceiptRemovable(
  caller: Caller,
  file: FileRow,
  { log, standing }: ParentAccess
): void {
  if (log?.status === 'confirmed') {
    throw conflict('log_locked', 'This log is confirmed, so its receipt stays with it.');
  }
  if (standing === 'owner' && file.uploaded_by !== caller.id) {
    throw forbidden('Only the tenant can remove their receipt.');
  }
}

export async function deleteFile(services: Services, caller: Caller, id: string): Promise<void> {
  await changeFile(services.db, caller, id, async (trx, file, parent) => {
    if (parent.log) {
      checkReceiptRemovable(caller, file, parent);
      await trx
        .updateTable('rent_logs')
        .set({ receipt_file_id: null })
        .where('id', '=', parent.log.id)
        .execute();
    }
    await discardFiles(trx, (eb) => eb('id', '=', id));
    await trx.deleteFrom('files').where('id', '=', id).execute();
  });
  await removeDiscarded(services);
}
