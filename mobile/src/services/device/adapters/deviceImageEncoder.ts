import { File } from 'expo-file-system';

import type { ImageEncoder } from '../imageEncoder';
import { saveJpeg } from './saveJpeg';

const JPEG_QUALITY = 0.6;

async function encodeBase64Jpeg(uri: string, maxDimensionPx: number): Promise<string> {
  const temporaryFile = new File(await saveJpeg(uri, maxDimensionPx, JPEG_QUALITY));
  const base64 = await temporaryFile.base64();
  temporaryFile.delete();
  return base64;
}

export function createDeviceImageEncoder(): ImageEncoder {
  return { encodeBase64Jpeg };
}
