import {
  fileRecordSchema,
  pageOf,
  type FileParent,
  type FileRecord,
} from '@landlord-tenant/domain';
import { SERVER_URL } from '../config/server';
import type { LocalFile } from '../utils/localFile';
import { authHeaders, noReply, request } from './client';
import { appendFile, downloadOnce, handOverPdf } from './deviceFiles';
import { Failure } from './failure';
import { everyPage } from './paging';

/** Enough for the largest file at about 20 kB a second. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** A name's characters take up to 4 bytes each, and a file system allows 255 bytes. */
const MOST_NAME_CHARACTERS = 60;

const filePage = pageOf(fileRecordSchema);

export function fetchFiles(parent: FileParent): Promise<FileRecord[]> {
  return everyPage(filePage, '/files', parent);
}

/** Repeating it with the same `id` makes no second file. */
export async function uploadFile(
  id: string,
  parent: FileParent,
  file: LocalFile
): Promise<FileRecord> {
  const data = new FormData();
  Object.entries({ id, ...parent, name: file.name }).forEach(([key, text]) =>
    data.append(key, text)
  );
  await appendFile(data, file);
  return request(fileRecordSchema, 'POST', '/files', { data, timeout: UPLOAD_TIMEOUT_MS });
}

export function shareWithTenant(id: string, shared_with_tenant: boolean): Promise<FileRecord> {
  return request(fileRecordSchema, 'PATCH', `/files/${id}`, { data: { shared_with_tenant } });
}

export function deleteFile(id: string): Promise<unknown> {
  return request(noReply, 'DELETE', `/files/${id}`);
}

/** The uri of a copy on this device, which stays until signing out. */
export async function fetchCopy(id: string, fileName = 'photo'): Promise<string> {
  try {
    const url = `${SERVER_URL}/files/${id}`;
    return await downloadOnce({ id, fileName, url, headers: authHeaders() });
  } catch {
    throw new Failure('unreachable', 'The file could not be downloaded. Check your connection.');
  }
}

export async function openPdf({ id, name }: FileRecord): Promise<void> {
  const stem = name.replace(/\.pdf$/i, '').replace(/[\s"#%*/:<>?[\\\]^`{|}.]+/g, '-');
  const fileName = `${[...stem].slice(0, MOST_NAME_CHARACTERS).join('')}.pdf`;
  await handOverPdf(await fetchCopy(id, fileName), fileName);
}
