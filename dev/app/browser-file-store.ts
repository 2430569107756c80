import { ServiceError, type FileStore } from '@/api/repositories/interfaces';
import { getOrInsert } from '@/entities';
import { createStore, del, get, keys, set } from 'idb-keyval';

/** An IndexedDB substitute for expo-file-system, which has no web implementation. */
export function createBrowserFileStore(directoryName: string): FileStore {
  const store = createStore(`grandstamp-${directoryName}`, 'files');
  const urisByName = new Map<string, string>();
  const readContent = (name: string) => get<Blob | Uint8Array<ArrayBuffer>>(name, store);

  function writeFile(name: string, content: Blob | Uint8Array): Promise<void> {
    return set(name, content, store).catch((error: unknown) => {
      throw new ServiceError('storage-full', `Failed to write ${name}`, error);
    });
  }

  return {
    listFiles: () => keys<string>(store),
    async readFile(name) {
      const content = await readContent(name);
      return content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : (content ?? null);
    },
    async getFileUri(name) {
      const content = await readContent(name);
      if (!content) return null;
      return getOrInsert(urisByName, name, () =>
        URL.createObjectURL(content instanceof Blob ? content : new Blob([content], { type: 'image/jpeg' })),
      );
    },
    writeFile,
    copyFile: async (sourceUri, name) => writeFile(name, await (await fetch(sourceUri)).blob()),
    removeFile: (name) => del(name, store),
  };
}
