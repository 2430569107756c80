export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A flat directory of binary files on the device. */
export interface FileStore {
  listFiles(): Promise<string[]>;
  readFile(name: string): Promise<Uint8Array | null>;
  getFileUri(name: string): Promise<string | null>;
  /** Rejects with `storage-full` if the file cannot be written. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Copies a local file into the store. Rejects with `storage-full` if the copy cannot be written. */
  copyFile(sourceUri: string, name: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  removeFile(name: string): Promise<void>;
}

/** Storage for attached photos. The operator supplies the implementation. */
export interface MediaStore {
  /** Must be idempotent. Rejecting with `offline` causes a retry; any other error drops the photo. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if `key` is not stored. */
  getUrl(key: string): Promise<string | null>;
  /** Must succeed if `key` is not stored. */
  remove(key: string): Promise<void>;
}

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageTools {
  /** Opens the system picker and resolves to temporary copies of the selection. `maxCount` must be at least 1. */
  pickImages(maxCount: number): Promise<string[]>;
  removePickedImage(uri: string): void;
  /** Returns an upright JPEG without metadata, downscaled to `MAX_PHOTO_EDGE_PX`. */
  encodeImage(uri: string): Promise<EncodedImage>;
}

export interface Connectivity {
  /** False from a request that failed or timed out until the next one that reaches the server. */
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}
