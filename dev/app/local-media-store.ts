import type { FileStore, MediaStore } from '@/api/repositories/interfaces';

/** Keeps attached photos on this device. Other devices show a placeholder for them. */
export function createLocalMediaStore(files: FileStore): MediaStore {
  return {
    put: (key, bytes) => files.writeFile(key, bytes),
    getUrl: (key) => files.getFileUri(key),
    remove: (key) => files.removeFile(key),
  };
}
