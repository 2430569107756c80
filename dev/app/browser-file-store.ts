import { ServiceError, type FileStore } from '@/api/repositories/interfaces';
import { getOrInsert } from '@/entities';
import { createStore, del, get, keys, set } from 'idb-keyval';

/** An IndexedDB substitute for expo-file-system, which has no web implementation. */
export function createBrowserFileStore(directoryName: string): FileStore {
  const store = createStore(`grandstamp-${directoryName}`, 'files');
  const urisByName = new Map<string, string>();
  const readFile = async (name: string) => (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null;

  return {
    listFiles: () => keys<string>(store),
    readFile,
    async getFileUri(name) {
      const bytes = await readFile(name);
      return (
        bytes &&
        getOrInsert(urisByName, name, () => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })))
      );
    },
    writeFile: (name, bytes) =>
      set(name, bytes, store).catch((error: unknown) => {
        throw new ServiceError('storage-full', `Failed to write ${bytes.length} bytes to ${name}`, error);
      }),
    removeFile: (name) => del(name, store),
  };
}
