import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { Clock } from '../clock';
import type { Photo, PhotoPicker } from '../photoPicker';
import { downscalePhoto } from './saveJpeg';

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const EXIF_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

/** Android omits the UTC offset, in which case the time is read in the phone's time zone. */
function readCaptureTime({ exif }: ImagePickerAsset): string | null {
  const dateTime = String(exif?.DateTimeOriginal);
  if (!EXIF_DATE_TIME_PATTERN.test(dateTime)) return null;

  const offset = EXIF_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  const captureTime = new Date(dateTime.replace(EXIF_DATE_TIME_PATTERN, '$1-$2-$3T$4') + offset);
  return Number.isNaN(captureTime.getTime()) ? null : captureTime.toISOString();
}

async function takePhoto(clock: Clock): Promise<Photo | null> {
  const { assets } = await launchCameraAsync({ mediaTypes: 'images', exif: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const takenAt = readCaptureTime(asset) ?? clock.getNow().toISOString();
  return { uri: await downscalePhoto(asset.uri), takenAt };
}

async function pickPhotos(maxCount: number): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    exif: true,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });

  // Some Android pickers ignore `selectionLimit`. Photos are decoded one at a time to bound memory.
  const photos: Photo[] = [];
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    photos.push({ uri: await downscalePhoto(asset.uri), takenAt: readCaptureTime(asset) });
  }
  return photos;
}

export function createDevicePhotoPicker(clock: Clock): PhotoPicker {
  return { takePhoto: () => takePhoto(clock), pickPhotos };
}
