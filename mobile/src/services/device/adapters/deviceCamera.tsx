import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraViewProps } from '../camera';
import type { Clock } from '../clock';
import { downscalePhoto } from './saveJpeg';

function DeviceCameraView({ ref, clock, isTorchOn, onReady, onError }: CameraViewProps & { clock: Clock }) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after CameraView was unmounted');
      const takenAt = clock.getNow().toISOString();
      const picture = await cameraRef.current.takePictureAsync();
      return { uri: await downscalePhoto(picture.uri), takenAt };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash={isTorchOn ? 'off' : 'auto'}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceCamera(clock: Clock): Camera {
  return {
    getPermissionStatus: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
    CameraView: (props) => <DeviceCameraView {...props} clock={clock} />,
  };
}
