import type { Clock } from '@tickover/mobile/src/services/device/clock';
import type { Photo, PhotoPicker } from '@tickover/mobile/src/services/device/photoPicker';

import type { FakePhotoSource } from './FakePhotoSource';

export class FakePhotoPicker implements PhotoPicker {
  /** The capture time of each photo that the user selects in the library. */
  libraryCaptureTimes: (string | null)[] = [null];

  constructor(
    private readonly clock: Clock,
    readonly source: FakePhotoSource,
  ) {}

  async takePhoto(): Promise<Photo | null> {
    return this.createPhoto(this.clock.getNow().toISOString());
  }

  async pickPhotos(maxCount: number): Promise<Photo[]> {
    return Promise.all(
      this.libraryCaptureTimes.slice(0, maxCount).map((takenAt) => this.createPhoto(takenAt)),
    );
  }

  private async createPhoto(takenAt: string | null): Promise<Photo> {
    return { uri: await this.source.createPhotoUri(), takenAt };
  }
}
