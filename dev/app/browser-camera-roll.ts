import {
  ServiceError,
  type CameraRoll,
  type CatalogueRepository,
  type PhotoAccess,
} from '@/api/repositories/interfaces';
import { createRandomId, getOrInsert, indexById } from '@/entities';
import { createStore } from '@/lib/store';
import { createStore as createDatabase, get, set } from 'idb-keyval';

import { drawSamplePhoto, loadSamplePhotos } from './sample-photos';
import type { SamplePhoto } from '../samples/sample-roll';

export interface AddedPhoto extends SamplePhoto {
  file: File;
  /** Whether the photo is accessible under limited access. */
  isSelected: boolean;
}

interface RollState {
  access: PhotoAccess;
  /** The answer that the simulated permission prompt gives. */
  promptAnswer: PhotoAccess;
  sampleCount: number;
  addedPhotos: AddedPhoto[];
}

const INITIAL_STATE: RollState = {
  access: 'undetermined',
  promptAnswer: 'granted',
  sampleCount: 600,
  addedPhotos: [],
};
const LIMITED_SAMPLE_COUNT = 20;

/** Resolves in a later task, as a native call does. Unlike a timer, it has no minimum delay. */
function waitForNextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export type BrowserCameraRoll = ReturnType<typeof createBrowserCameraRoll>;

/** A camera roll of generated samples and the developer's own JPEGs, stored in IndexedDB. */
export function createBrowserCameraRoll(catalogue: CatalogueRepository) {
  const database = createDatabase('grandstamp-camera-roll', 'state');
  const state = createStore(INITIAL_STATE);
  const isPanelOpen = createStore(false);
  const initialLoad = get<RollState>('state', database).then((stored) => stored && state.setState(stored));
  const samplesByCount = new Map<number, SamplePhoto[]>();
  const urisById = new Map<string, string>();
  let accessiblePhotosCache: { state: RollState; photosById: Map<string, SamplePhoto> } | undefined;

  async function updateState(update: Partial<RollState>): Promise<void> {
    await initialLoad;
    state.setState({ ...state.getState(), ...update });
    await set('state', state.getState(), database);
  }

  async function getAccessiblePhotos(): Promise<Map<string, SamplePhoto>> {
    const current = state.getState();
    if (accessiblePhotosCache?.state === current) return accessiblePhotosCache.photosById;
    if (current.access !== 'granted' && current.access !== 'limited') {
      throw new ServiceError('denied', `Photo access is ${current.access}`);
    }

    const samples =
      samplesByCount.get(current.sampleCount) ?? (await loadSamplePhotos(catalogue, current.sampleCount));
    samplesByCount.set(current.sampleCount, samples);
    const photos =
      current.access === 'granted'
        ? [...samples, ...current.addedPhotos]
        : [
            ...samples.slice(0, LIMITED_SAMPLE_COUNT),
            ...current.addedPhotos.filter((photo) => photo.isSelected),
          ];
    accessiblePhotosCache = { state: current, photosById: indexById(photos) };
    return accessiblePhotosCache.photosById;
  }

  /** Resolves when the panel closes. */
  function openPanel(): Promise<void> {
    isPanelOpen.setState(true);
    return new Promise((resolve) => {
      const unsubscribe = isPanelOpen.subscribe(() => resolve(unsubscribe()));
    });
  }

  async function addFiles(files: File[]): Promise<void> {
    // exifr reads `navigator.userAgent` on import, which throws when this entry runs on a phone.
    const { readExif } = await import('./read-exif');
    const { venues } = await catalogue.getReferenceData();
    const photos = await Promise.all(
      files.map(async (file): Promise<AddedPhoto> => {
        // As on a phone, a photo without an EXIF date gets the date of its file.
        const { takenAt = file.lastModified, location } = await readExif(
          new Uint8Array(await file.arrayBuffer()),
          venues,
        );
        return {
          id: `added-${createRandomId()}`,
          takenAt,
          modifiedAt: file.lastModified,
          location,
          file,
          isSelected: false,
        };
      }),
    );
    await updateState({ addedPhotos: [...state.getState().addedPhotos, ...photos] });
  }

  const cameraRoll: CameraRoll = {
    getAccess: () => initialLoad.then(() => state.getState().access),
    async requestAccess() {
      await updateState({ access: state.getState().promptAnswer });
      return state.getState().access;
    },
    selectMorePhotos: openPanel,
    openSettings: openPanel,
    observeChanges: state.subscribe,
    async listPhotos({ from, to }) {
      await waitForNextTask();
      return [...(await getAccessiblePhotos()).values()].filter(
        ({ takenAt }) => takenAt >= from && takenAt < to,
      );
    },
    async readLocation(photoId) {
      await waitForNextTask();
      return (await getAccessiblePhotos()).get(photoId)?.location ?? null;
    },
    getUri: (photoId) =>
      getOrInsert(urisById, photoId, () => {
        const added = state.getState().addedPhotos.find((photo) => photo.id === photoId);
        return added ? URL.createObjectURL(added.file) : drawSamplePhoto(photoId);
      }),
  };

  return { ...cameraRoll, state, isPanelOpen, updateState, addFiles };
}
