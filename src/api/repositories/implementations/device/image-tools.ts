import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getResizeTarget } from '@/entities';

import type { EncodedImage, ImageTools } from '../../interfaces';

const JPEG_QUALITY = 0.8;

/** Access to the files that the picker and the manipulator leave in the cache directory. */
export interface TemporaryFiles {
  readFile(uri: string): Promise<Uint8Array>;
  /** Ignores a URI that is not an existing temporary file. */
  removeFile(uri: string): void;
}

async function pickImages(maxCount: number): Promise<string[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  return (result.assets ?? []).map((asset) => asset.uri);
}

/** Re-encoding is what removes the EXIF location, so an image that needs no resize is encoded too. */
async function encodeImage(uri: string, files: TemporaryFiles): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const resizeTarget = getResizeTarget(original.width, original.height);
    resized = resizeTarget && (await context.resize(resizeTarget).renderAsync());
    const saved = await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const bytes = await files.readFile(saved.uri);
    files.removeFile(saved.uri);
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export function createImageTools(files: TemporaryFiles): ImageTools {
  return { pickImages, removePickedImage: files.removeFile, encodeImage: (uri) => encodeImage(uri, files) };
}
