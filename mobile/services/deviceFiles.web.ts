import type { LocalFile, RemoteFile } from '../utils/localFile';

const copies = new Map<string, string>();

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function sizeOnDevice({ uri }: LocalFile): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  form.append('file', await readBlob(uri), name);
}

export async function downloadOnce({ id, url, headers }: RemoteFile): Promise<string> {
  const known = copies.get(id);
  if (known) return known;
  // The browser's own cache would outlast signing out.
  const reply = await fetch(url, { headers, cache: 'no-store' });
  if (!reply.ok) throw new Error(`The download ended with status ${reply.status}.`);
  const uri = URL.createObjectURL(await reply.blob());
  copies.set(id, uri);
  return uri;
}

export function clearCopies(): void {
  copies.forEach((uri) => URL.revokeObjectURL(uri));
  copies.clear();
}

export async function handOverPdf(uri: string, title: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: title }).click();
}
