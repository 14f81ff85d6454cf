import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { MAX_IMAGE_PIXELS } from '@tickover/contracts/files';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../../http/apiError';
import { runHighMemoryTask } from './highMemoryQueue';

const FULL_DIMENSION_PX = 2048;
/** Sharp enough for a card as wide as a phone. */
const THUMBNAIL_DIMENSION_PX = 720;
/** sharp buffers hundreds of rows, so a 50-megapixel image that is a million pixels wide would take 1.8 GB. */
const MAX_INPUT_DIMENSION_PX = 16_384;
const SIGNATURE_BYTES = 12;
const PDF_SIGNATURE = '%PDF-';
/** JPEG, PNG and WebP. Checked here so that sharp's other decoders, such as SVG, never see an upload. */
const IMAGE_SIGNATURE_PATTERN = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;

// Every input is read once, so the cache would only hold memory and file descriptors.
sharp.cache(false);

/** A path on this machine, or the bytes. */
export type FileSource = string | Buffer;

/** Identifies the format from the content, because the name and declared type come from the client. */
export async function detectFormat(source: FileSource): Promise<'image' | 'pdf' | null> {
  const bytes = Buffer.isBuffer(source)
    ? source
    : await buffer(createReadStream(source, { end: SIGNATURE_BYTES }));
  const signature = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  if (signature.startsWith(PDF_SIGNATURE)) return 'pdf';
  return IMAGE_SIGNATURE_PATTERN.test(signature) ? 'image' : null;
}

export function openSource(source: FileSource): Buffer | Readable {
  return Buffer.isBuffer(source) ? source : createReadStream(source);
}

/** sharp writes no metadata unless asked to, which removes EXIF and its location. */
function encodeJpeg(source: FileSource, maxDimensionPx: number): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(maxDimensionPx, maxDimensionPx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function throwUnsupportedImage(): never {
  throw new ApiError(415, 'unsupported_file', 'The image cannot be decoded');
}

function assertWithinSizeLimits({ width, height }: Metadata): void {
  if (width * height <= MAX_IMAGE_PIXELS && Math.max(width, height) <= MAX_INPUT_DIMENSION_PX) return;

  const limits = `maxPixels=${MAX_IMAGE_PIXELS}, maxDimensionPx=${MAX_INPUT_DIMENSION_PX}`;
  const message = `Image is too large: width=${width}, height=${height}, ${limits}`;
  throw new ApiError(413, 'image_too_large', message);
}

/** True of a camera's JPEG, which sharp shrinks as it decodes, and of every photo that the app sends. */
function isLowMemoryImage({ format, isProgressive, width, height }: Metadata): boolean {
  const isBaselineJpeg = format === 'jpeg' && !isProgressive;
  return isBaselineJpeg || Math.max(width, height) <= FULL_DIMENSION_PX;
}

export async function encodeImage(source: FileSource): Promise<{ full: Buffer; thumbnail: Buffer }> {
  // Reads only the header, so an oversized image is refused without being decoded.
  const metadata = await sharp(source, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  assertWithinSizeLimits(metadata);

  const encodeFullSize = () => encodeJpeg(source, FULL_DIMENSION_PX).catch(throwUnsupportedImage);
  const full = await (isLowMemoryImage(metadata) ? encodeFullSize() : runHighMemoryTask(encodeFullSize));
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_DIMENSION_PX) };
}
