/** A downscaled JPEG in a temporary file. */
export interface Photo {
  uri: string;
  /** The capture time as a UTC instant. Null when a library photo does not record one. */
  takenAt: string | null;
}

export interface PhotoPicker {
  /** Opens the system camera, which needs `Camera`'s permission. Resolves to null when cancelled. */
  takePhoto(): Promise<Photo | null>;
  /** Opens the system photo picker, which needs no permission. Resolves to an empty array when cancelled. */
  pickPhotos(maxCount: number): Promise<Photo[]>;
}
