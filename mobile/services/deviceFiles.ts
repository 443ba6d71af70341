import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFile, RemoteFile } from '../utils/localFile';

const copies = (): Directory => new Directory(Paths.cache, 'copies');

export async function sizeOnDevice({ uri }: LocalFile): Promise<number> {
  return new File(uri).size;
}

export async function appendFile(form: FormData, { uri, name, mime }: LocalFile): Promise<void> {
  // React Native's XHR streams a part of this shape from disk.
  form.append('file', { uri, name, type: mime } as unknown as Blob);
}

/** A place for a copy of a record, which `clearCopies` empties. */
export function placeForCopy(id: string, fileName: string): File {
  const folder = new Directory(copies(), id);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, fileName);
}

/** Downloads a file unless it is here already, and gives the copy's uri. */
export async function downloadOnce({ id, fileName, url, headers }: RemoteFile): Promise<string> {
  const copy = placeForCopy(id, fileName);
  if (!copy.exists) {
    // Android leaves half a file behind when the connection drops.
    const partial = placeForCopy(id, 'partial');
    await File.downloadFileAsync(url, partial, { headers, idempotent: true });
    await partial.move(copy);
  }
  return copy.uri;
}

export function clearCopies(): void {
  if (copies().exists) copies().delete();
}

/** The share sheet previews a PDF on iOS, and lists the apps that take one on Android. */
export function handOverPdf(uri: string, title: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
