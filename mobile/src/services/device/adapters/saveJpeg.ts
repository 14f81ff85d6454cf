import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Keeps the print of an A4 invoice readable. */
const PHOTO_DIMENSION_PX = 2048;
const PHOTO_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG, with no EXIF, of any image that the system decodes. Never enlarges. */
export async function saveJpeg(uri: string, maxDimensionPx: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxDimensionPx) {
    context.resize(width >= height ? { width: maxDimensionPx } : { height: maxDimensionPx });
  }

  const resized = await context.renderAsync();
  try {
    const jpeg = await resized.saveAsync({ compress: quality, format: SaveFormat.JPEG });
    return jpeg.uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    for (const sharedObject of [original, resized, context]) sharedObject.release();
  }
}

/** Returns the URI of a JPEG of the size that the app stores and uploads. */
export function downscalePhoto(uri: string): Promise<string> {
  return saveJpeg(uri, PHOTO_DIMENSION_PX, PHOTO_QUALITY);
}
