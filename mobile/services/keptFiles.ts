import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFile, LocalFile } from '../utils/localFile';
import { randomId } from '../utils/randomId';

const folder = (): Directory => new Directory(Paths.document, 'kept');

/** Pickers leave their files in the cache, which the system may empty. */
export async function keepFile({ uri, name, mime }: LocalFile): Promise<KeptFile> {
  const key = randomId();
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), key));
  return { key, name, mime };
}

/** Null if the copy has gone. */
export async function readKeptFile({ key, name, mime }: KeptFile): Promise<LocalFile | null> {
  const file = new File(folder(), key);
  return file.exists ? { uri: file.uri, name, mime } : null;
}

export async function discardKeptFile({ key }: KeptFile): Promise<void> {
  const file = new File(folder(), key);
  if (file.exists) file.delete();
}
