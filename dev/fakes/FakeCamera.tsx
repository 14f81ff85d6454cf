import type { Camera, CameraViewProps } from '@tickover/mobile/src/services/device/camera';
import type { Clock } from '@tickover/mobile/src/services/device/clock';
import type { PermissionStatus } from '@tickover/mobile/src/services/device/permission';
import type { Photo } from '@tickover/mobile/src/services/device/photoPicker';
import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { FakePhotoSource } from './FakePhotoSource';

function FakeCameraView({ ref, camera, onReady, onError }: CameraViewProps & { camera: FakeCamera }) {
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    if (camera.canStart) onReady();
    else onError();
  }, [camera, onReady, onError]);

  return <Image aria-hidden source={{ uri: camera.source.getSceneUri() }} style={StyleSheet.absoluteFill} />;
}

export class FakeCamera implements Camera {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The status that the system prompt sets. The prompt appears only while the status is `undetermined`. */
  promptResult: PermissionStatus = 'granted';
  canStart = true;

  constructor(
    private readonly clock: Clock,
    readonly source: FakePhotoSource,
  ) {}

  readonly CameraView = (props: CameraViewProps) => <FakeCameraView {...props} camera={this} />;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  async takePhoto(): Promise<Photo> {
    return { uri: await this.source.createPhotoUri(), takenAt: this.clock.getNow().toISOString() };
  }
}
