// expo-file-system runs on the in-memory native module that it publishes for jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createDeviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileCache } from './deviceFileCache';
import { createDeviceFileStore } from './deviceFileStore';
import { createDevicePdfPrinter } from './devicePdfPrinter';
import { createDeviceShareSheet } from './deviceShareSheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///report.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createTemporaryFile(text = 'content') {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('FileStore', () => {
  const fileStore = createDeviceFileStore();
  afterEach(() => fileStore.deleteDirectory('account'));

  it('moves a temporary file into the document directory', async () => {
    await fileStore.importFile(createTemporaryFile('receipt').uri, 'account/1.pdf');

    expect(await new File(Paths.document, 'account/1.pdf').text()).toBe('receipt');
  });

  it.each([
    ['deleteFile', 'account/1.pdf'],
    ['deleteDirectory', 'account'],
  ])('removes a file with %s, which can be repeated', async (method, path) => {
    await fileStore.importFile(createTemporaryFile().uri, 'account/1.pdf');

    fileStore[method](path);
    fileStore[method](path);

    expect(fileStore.hasFile('account/1.pdf')).toBe(false);
  });

  it('downloads a file with the given headers', async () => {
    const downloadSpy = jest.spyOn(File, 'downloadFileAsync');
    const headers = { Authorization: 'Bearer token-1' };

    await fileStore.downloadFile('https://api.tickover.example/v1/files/1', 'account/1.pdf', headers);

    expect(downloadSpy.mock.calls[0][2]).toMatchObject({ headers });
    expect(fileStore.hasFile('account/1.pdf')).toBe(true);
  });

  it('keeps no part of a failed download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection lost');
    });

    await expect(fileStore.downloadFile('https://api.tickover.example', 'account/1.pdf', {})).rejects.toThrow(
      'Connection lost',
    );

    expect(fileStore.hasFile('account/1.pdf')).toBe(false);
  });

  it('builds a part that React Native streams from its URI', async () => {
    const appendSpy = jest.spyOn(FormData.prototype, 'append').mockReturnValueOnce();

    await fileStore.createFormData({ uri: 'file:///1.jpg', name: 'Photo.jpg', contentType: 'image/jpeg' });

    expect(appendSpy).toHaveBeenCalledWith('file', {
      uri: 'file:///1.jpg',
      name: 'Photo.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('FileCache', () => {
  it("deletes a picker's temporary files", async () => {
    const file = createTemporaryFile();

    await createDeviceFileCache().clearCache();

    expect(file.exists).toBe(false);
  });

  it('deletes downloaded images', async () => {
    await createDeviceFileCache().clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe('DocumentPicker', () => {
  it('offers the types that Android gives CSV files', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await createDeviceDocumentPicker().pickDocument('csv');

    expect(getDocumentAsync.mock.calls[0][0].type).toEqual(
      expect.arrayContaining(['text/comma-separated-values', 'application/vnd.ms-excel']),
    );
  });

  it.each([
    [null, null],
    [
      [{ uri: 'file:///a', name: 'Bill.pdf', size: 9 }],
      { uri: 'file:///a', name: 'Bill.pdf', contentType: 'application/pdf', sizeBytes: 9 },
    ],
  ])('returns the assets %j as %j', async (assets, expected) => {
    getDocumentAsync.mockResolvedValue({ canceled: assets === null, assets });

    expect(await createDeviceDocumentPicker().pickDocument('pdf')).toEqual(expected);
  });
});

describe('PdfPrinter', () => {
  it('prints on A4', async () => {
    await createDevicePdfPrinter().printToFile('<p>Report</p>');

    expect(printToFileAsync.mock.calls[0][0]).toMatchObject({
      width: 595,
      height: 842,
      html: expect.stringContaining('<p>Report</p>'),
    });
  });
});

describe('ShareSheet', () => {
  it.each([
    ['Report 8/1.pdf', 'Report 8-1.pdf'],
    ['Invoice[1].pdf', 'Invoice-1-.pdf'],
  ])('shares a copy of %s as %s', async (name, expectedName) => {
    const { uri } = createTemporaryFile();

    await createDeviceShareSheet().shareFile({ uri, name, contentType: 'application/pdf' });

    expect(new File(shareAsync.mock.calls[0][0])).toMatchObject({ name: expectedName, exists: true });
  });

  it("puts a link where the platform's share sheet reads it", async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createDeviceShareSheet().shareLink('https://tickover.example/p/1', 'My car');

    expect(shareSpy).toHaveBeenCalledWith(
      Platform.select({
        ios: { url: 'https://tickover.example/p/1', message: 'My car' },
        android: { message: 'My car https://tickover.example/p/1' },
      }),
    );
  });
});
