import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';

/** Keeps the print of an A4 invoice readable. */
const PHOTO_DIMENSION_PX = 2048;
const PHOTO_QUALITY = 0.8;

/** Writes any image that the system decodes, such as HEIC, to a temporary JPEG with no EXIF. Never enlarges. */
export async function saveJpeg(
  uri: string,
  maxDimensionPx: number,
  options: Omit<SaveOptions, 'format'>,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxDimensionPx) {
    context.resize(width >= height ? { width: maxDimensionPx } : { height: maxDimensionPx });
  }

  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ ...options, format: SaveFormat.JPEG });
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    for (const sharedObject of [original, resized, context]) sharedObject.release();
  }
}

/** Returns the URI of a JPEG of the size that the app stores and uploads. */
export async function downscalePhoto(uri: string): Promise<string> {
  const jpeg = await saveJpeg(uri, PHOTO_DIMENSION_PX, { compress: PHOTO_QUALITY });
  return jpeg.uri;
}
