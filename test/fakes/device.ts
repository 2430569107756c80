import { ServiceError } from '@/api/repositories/interfaces';

export function createMemoryStorage(capacity = Infinity) {
  const rows = new Map();
  const getSize = () => [...rows].reduce((size, [key, value]) => size + key.length + value.length, 0);
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        if (capacity < Infinity && getSize() + key.length + value.length > capacity) {
          throw new Error('Quota exceeded');
        }
        rows.set(key, value);
      }
    },
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

export function createMemoryFileStore() {
  const files = new Map();
  return {
    files,
    listFiles: async () => [...files.keys()],
    readFile: async (name) => files.get(name) ?? null,
    getFileUri: async (name) =>
      files.has(name) ? `data:,${new TextDecoder().decode(files.get(name))}` : null,
    /** The content of a source file is its URI. */
    copyFile: async (sourceUri, name) => void files.set(name, new TextEncoder().encode(sourceUri)),
    writeFile: async (name, bytes) => void files.set(name, bytes),
    removeFile: async (name) => void files.delete(name),
  };
}

export function createMemoryMediaStore(maxFileCount = Infinity) {
  const { files, writeFile, getFileUri, removeFile } = createMemoryFileStore();
  return {
    files,
    async put(key, bytes) {
      if (!files.has(key) && files.size >= maxFileCount) {
        throw new ServiceError('storage-full', `Limit of ${maxFileCount} files`);
      }
      await writeFile(key, bytes);
    },
    getUrl: getFileUri,
    remove: removeFile,
  };
}

/** A URI that contains "corrupt" fails to decode. */
export const stubImageTools = {
  async encodeImage(uri) {
    if (uri.includes('corrupt')) throw new Error('Cannot decode image');
    return { bytes: new TextEncoder().encode(`encoded ${uri}`), width: 640, height: 480 };
  },
};
