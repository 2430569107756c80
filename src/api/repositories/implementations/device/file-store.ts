import { File, type Directory } from 'expo-file-system';

import { ServiceError, type FileStore } from '../../interfaces';

export function createDeviceFileStore(directory: Directory): FileStore {
  function findFile(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }

  async function createFile(name: string, writeContent: (file: File) => unknown): Promise<void> {
    try {
      directory.create({ idempotent: true, intermediates: true });
      await writeContent(new File(directory, name));
    } catch (error) {
      findFile(name)?.delete();
      throw new ServiceError('storage-full', `Failed to write ${name}`, error);
    }
  }

  return {
    listFiles: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    readFile: async (name) => (await findFile(name)?.bytes()) ?? null,
    getFileUri: async (name) => findFile(name)?.uri ?? null,
    writeFile: (name, bytes) =>
      createFile(name, (file) => {
        file.create({ overwrite: true });
        file.write(bytes);
      }),
    async copyFile(sourceUri, name) {
      const source = new File(sourceUri);
      if (!source.exists) throw new Error(`Source file ${sourceUri} does not exist`);
      await createFile(name, (file) => source.copy(file, { overwrite: true }));
    },
    removeFile: async (name) => findFile(name)?.delete(),
  };
}
