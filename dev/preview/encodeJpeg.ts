const JPEG_QUALITY = 0.7;

/** Rasterizes an image and returns it as a JPEG data URI. */
export async function encodeJpeg(imageUri: string): Promise<string> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
