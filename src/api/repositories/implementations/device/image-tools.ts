import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getResizeTarget } from '@/entities';

import type { EncodedImage, ImageTools } from '../../interfaces';

const JPEG_QUALITY = 0.8;

async function pickImages(maxCount: number): Promise<string[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  return (result.assets ?? []).map((asset) => asset.uri);
}

/** Re-encoding is what removes the EXIF location, so an image that needs no resize is encoded too. */
async function encodeImage(uri: string): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const resizeTarget = getResizeTarget(original.width, original.height);
    resized = resizeTarget && (await context.resize(resizeTarget).renderAsync());
    const { base64, width, height } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return { bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)), width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const imageTools: ImageTools = { pickImages, encodeImage };
