import { File, type Directory } from 'expo-file-system';

import { ServiceError, type FileStore } from '../../interfaces';

export function createDeviceFileStore(directory: Directory): FileStore {
  function findFile(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }

  return {
    listFiles: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    readFile: async (name) => (await findFile(name)?.bytes()) ?? null,
    getFileUri: async (name) => findFile(name)?.uri ?? null,
    async writeFile(name, bytes) {
      try {
        directory.create({ idempotent: true, intermediates: true });
        const file = new File(directory, name);
        file.create({ overwrite: true });
        file.write(bytes);
      } catch (error) {
        findFile(name)?.delete();
        throw new ServiceError('storage-full', `Failed to write ${bytes.length} bytes to ${name}`, error);
      }
    },
    removeFile: async (name) => findFile(name)?.delete(),
  };
}
