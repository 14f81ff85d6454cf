import { File } from 'expo-file-system';

import type { ImageEncoder } from '../imageEncoder';
import { saveJpeg } from './saveJpeg';

const JPEG_QUALITY = 0.6;

async function encodeBase64Jpeg(uri: string, maxDimensionPx: number): Promise<string> {
  const jpeg = await saveJpeg(uri, maxDimensionPx, { compress: JPEG_QUALITY });
  const temporaryFile = new File(jpeg.uri);
  const base64 = await temporaryFile.base64();
  temporaryFile.delete();
  return base64;
}

export function createDeviceImageEncoder(): ImageEncoder {
  return { encodeBase64Jpeg };
}
