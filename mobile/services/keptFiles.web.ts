import type { KeptFile, LocalFile } from '../utils/localFile';
import { randomId } from '../utils/randomId';

const STORE = 'kept-files';

function inStore<Result>(work: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(STORE);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, 'readwrite');
      const request = work(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export async function keepFile({ uri, name, mime }: LocalFile): Promise<KeptFile> {
  const key = randomId();
  const blob = await (await fetch(uri)).blob();
  await inStore((store) => store.put(blob, key));
  return { key, name, mime };
}

export async function readKeptFile({ key, name, mime }: KeptFile): Promise<LocalFile | null> {
  const blob = await inStore<Blob | undefined>((store) => store.get(key));
  return blob ? { uri: URL.createObjectURL(blob), name, mime } : null;
}

export async function discardKeptFile({ key }: KeptFile): Promise<void> {
  await inStore((store) => store.delete(key));
}
