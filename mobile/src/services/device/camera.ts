import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './permission';
import type { Photo } from './photoPicker';

export interface CameraHandle {
  /** Call it only after `onReady`. */
  takePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn?: boolean;
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The back camera's viewfinder, which fills its parent. Mount it only with the permission granted. */
  CameraView: ComponentType<CameraViewProps>;
}
