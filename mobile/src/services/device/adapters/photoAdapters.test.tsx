import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { createDeviceCamera } from './deviceCamera';
import { createDeviceImageEncoder } from './deviceImageEncoder';
import { createDevicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));

const NOW = '2027-01-08T10:00:00.000Z';
const clock = { getNow: () => new Date(NOW) };

function mockImage({ width = 4032, height = 3024 } = {}) {
  const saveAsync = async ({ format }) => {
    const file = new File(Paths.cache, `saved.${format}`);
    file.write('photo');
    return { uri: file.uri };
  };
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function pickPhotos(assets, maxCount = 5) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });
  return createDevicePhotoPicker(clock).pickPhotos(maxCount);
}

beforeEach(() => {
  mockImage();
});

describe('PhotoPicker', () => {
  it('converts HEIC to JPEG', async () => {
    const [photo] = await pickPhotos([{ uri: 'file:///a.heic' }]);

    expect(photo.uri).toMatch(/saved\.jpeg$/);
  });

  it.each([
    [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
    [{ width: 800, height: 600 }, []],
  ])('resizes %j with %j', async (size, expectedCalls) => {
    const context = mockImage(size);

    await pickPhotos([{ uri: 'file:///a.heic' }]);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [{ DateTimeOriginal: '2026:07:04 15:30:00', OffsetTimeOriginal: '+02:00' }, '2026-07-04T13:30:00.000Z'],
    [{ DateTimeOriginal: '2026:07:04 15:30:00' }, new Date(2026, 6, 4, 15, 30).toISOString()],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{ DateTime: '2026:07:04 15:30:00' }, null],
    [null, null],
  ])('reads the capture time in %j as %s', async (exif, expected) => {
    expect(await pickPhotos([{ uri: 'file:///a.jpg', exif }])).toMatchObject([{ takenAt: expected }]);
  });

  it('returns at most maxCount photos', async () => {
    expect(await pickPhotos([{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }], 2)).toHaveLength(2);
  });

  it('returns no photo when cancelled', async () => {
    expect(await pickPhotos(null)).toEqual([]);
  });

  it('dates a photo from the system camera that has no EXIF', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });

    expect(await createDevicePhotoPicker(clock).takePhoto()).toMatchObject({ takenAt: NOW });
  });
});

describe('ImageEncoder', () => {
  it('returns the JPEG as Base64', async () => {
    expect(await createDeviceImageEncoder().encodeBase64Jpeg('file:///a.jpg', 1200)).toBe('cGhvdG8=');
  });
});

describe('Camera', () => {
  it('returns the result of the permission prompt', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ status: 'denied' });

    expect(await createDeviceCamera(clock).requestPermission()).toBe('denied');
  });

  it('takes a downscaled photo with the time of the shutter press', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///raw.jpg' });
    const camera = createDeviceCamera(clock);
    const ref = createRef();
    render(<camera.CameraView ref={ref} />);

    expect(await ref.current.takePhoto()).toEqual({
      uri: expect.stringMatching(/saved\.jpeg$/),
      takenAt: NOW,
    });
  });
});
