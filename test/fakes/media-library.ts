// A substitute for expo-media-library, written from its type declarations and native sources.

export const mediaLibraryState = { nativeModules: {}, permission: undefined, assets: [], calls: [] };

export function resetMediaLibrary() {
  const permission = { status: 'granted', granted: true, accessPrivileges: 'all' };
  Object.assign(mediaLibraryState, {
    nativeModules: { ExpoMediaLibraryNext: {} },
    permission,
    assets: [],
    calls: [],
  });
}

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const MediaType = { IMAGE: 'image' };

export async function getPermissionsAsync() {
  if (mediaLibraryState.permission instanceof Error) throw mediaLibraryState.permission;
  return mediaLibraryState.permission;
}

export function requestPermissionsAsync(...args) {
  mediaLibraryState.calls.push(['requestPermissionsAsync', ...args]);
  return getPermissionsAsync();
}

export async function presentPermissionsPicker(...args) {
  mediaLibraryState.calls.push(['presentPermissionsPicker', ...args]);
}

/** As in the real class, filters accumulate on one instance. */
export class Query {
  predicates = [];

  addPredicate(predicate) {
    this.predicates.push(predicate);
    return this;
  }

  eq = (field, value) => this.addPredicate((asset) => asset[field] === value);
  gte = (field, value) => this.addPredicate((asset) => asset[field] >= value);
  lt = (field, value) => this.addPredicate((asset) => asset[field] < value);

  async exeForMetadata() {
    return mediaLibraryState.assets
      .filter((asset) => this.predicates.every((predicate) => predicate(asset)))
      .map(({ id, creationTime, modificationTime }) => ({ id, creationTime, modificationTime }));
  }
}

/** Omits `getUri`, `getInfo` and `getExif`, which download iCloud originals, so calling one throws. */
export class Asset {
  constructor(id) {
    this.id = id;
  }

  async getLocation() {
    mediaLibraryState.calls.push(['getLocation', this.id]);
    return mediaLibraryState.assets.find(({ id }) => id === this.id).location;
  }
}
