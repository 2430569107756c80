import type { AccountRepository, ProfileRepository } from './account';
import type { CameraRoll } from './camera-roll';
import type { CatalogueRepository } from './catalogue';
import type { Connectivity, FileStore, ImageTools, KeyValueStorage, MediaStore } from './device';
import type { OwnLogRepository, SharedLogRepository } from './logs';
import type { CommentRepository, FollowRepository, NotificationRepository } from './social';

export type * from './account';
export type * from './camera-roll';
export type * from './catalogue';
export type * from './device';
export * from './logs';
export * from './service-error';
export type * from './social';

export interface BackendServices {
  connectivity: Connectivity;
  accounts: AccountRepository;
  profiles: ProfileRepository;
  catalogue: CatalogueRepository;
  ownLogs: OwnLogRepository;
  sharedLogs: SharedLogRepository;
  follows: FollowRepository;
  comments: CommentRepository;
  notifications: NotificationRepository;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  /** The photos of queued logs. The system must not purge it. */
  stagedPhotos: FileStore;
  /** Photo Finder location caches. It must be excluded from backups. */
  scanCache: FileStore;
  cameraRoll: CameraRoll;
  images: ImageTools;
}

/** Everything that an entry point hands to the app. */
export interface Services extends BackendServices, DeviceServices {
  /** If absent, the controls for attaching photos are hidden. */
  mediaStore?: MediaStore;
}
