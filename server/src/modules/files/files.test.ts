import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import { fileUploadQuerySchema, MAX_FILE_BYTES } from '@tickover/contracts/files';
import sharp from 'sharp';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createSignedInClient, expectError, it, runJobs } from '../../../test';
import { countFilesOnDisk, createImage, PDF_CONTENT, uploadFile } from '../../../test/files';
import { requireAuthentication } from '../auth/requireAuthentication';
import { insertTombstone } from '../tombstones/queries';
import { deleteOrphanedFilesJob } from './jobs';
import { toStoredFile } from './mappers';
import { deleteFilesOfParents } from './queries';
import { receiveFile, registerMultipart } from './transfer';

const FILE_ID = randomUUID();
const FILE_PATH = `/v1/files/${FILE_ID}`;
const PARENT_ID = randomUUID();
const TRUNCATED_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.4';

/** Adds an upload route such as a feature has, and returns a user of it. */
async function createUploader(context, optionOverrides = {}) {
  await context.app.register(async (scope) => {
    requireAuthentication(scope, context);
    await registerMultipart(scope);
    scope.put('/uploads/:id', { schema: { querystring: fileUploadQuerySchema } }, async (request) => {
      const options = {
        parentType: 'record',
        parentId: PARENT_ID,
        maxCount: 2,
        allowsPdf: true,
        attachToParent: async () => {},
      };
      return toStoredFile(
        await receiveFile(context, request, {
          ...options,
          ...request.params,
          ...request.query,
          ...optionOverrides,
        }),
      );
    });
  });
  const client = await createSignedInClient(context);
  return {
    client,
    sendUpload: ({ id = FILE_ID, query = '', ...options } = {}) =>
      uploadFile(context, client, `/uploads/${id}?${query}`, options),
    readMetadata: async (size) =>
      sharp((await client.get(`${FILE_PATH}?size=${size}`)).rawPayload).metadata(),
    countStoredFiles: () => countFilesOnDisk(context, client.userId),
  };
}

/** A small JPEG whose header claims 8,000 by 8,000 pixels. */
async function createOversizedJpeg() {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8_000, frameIndex + 5);
  jpeg.writeUInt16BE(8_000, frameIndex + 7);
  return jpeg;
}

describe('uploading', () => {
  it.for(['jpeg', 'png', 'webp'])('stores %s as a JPEG', async (format, { context }) => {
    const { sendUpload, readMetadata } = await createUploader(context);

    await sendUpload({ content: await createImage().toFormat(format).toBuffer() });

    expect(await readMetadata('full')).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('removes EXIF', async ({ context }) => {
    const { sendUpload, readMetadata } = await createUploader(context);
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } });

    await sendUpload({ content: await image.jpeg().toBuffer() });

    expect((await readMetadata('full')).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async ({ context }) => {
    const { sendUpload, readMetadata } = await createUploader(context);

    await sendUpload({ content: await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer() });

    expect(await readMetadata('full')).toMatchObject({ width: 30, height: 40 });
  });

  it('downscales a panorama to 2,048 px', async ({ context }) => {
    const { sendUpload, readMetadata } = await createUploader(context);

    await sendUpload({ content: await createImage(16_384, 80).png().toBuffer() });

    expect(await readMetadata('full')).toMatchObject({ width: 2_048, height: 10 });
  });

  it('stores a thumbnail', async ({ context }) => {
    const { sendUpload, readMetadata } = await createUploader(context);

    await sendUpload({ content: await createImage(1_440, 200).jpeg().toBuffer() });

    expect(await readMetadata('thumbnail')).toMatchObject({ width: 720, height: 100 });
  });

  it('stores a PDF unchanged', async ({ context }) => {
    const { client, sendUpload } = await createUploader(context);

    await sendUpload({ content: PDF_CONTENT });

    expect(await client.get(FILE_PATH)).toMatchObject({
      rawPayload: PDF_CONTENT,
      headers: { 'content-type': 'application/pdf' },
    });
  });

  it('decodes the file name and removes its directories and control characters', async ({ context }) => {
    const { sendUpload } = await createUploader(context);

    const response = await sendUpload({ name: '..%2FCaf%C3%A9%00%20bill.png' });

    expect(response.json().name).toBe('Café bill.jpg');
  });

  it('keeps the times that the phone reports', async ({ context }) => {
    const { sendUpload } = await createUploader(context);
    const times = { takenAt: '2026-12-01T09:00:00.000Z', addedAt: '2026-12-02T09:00:00.000Z' };

    expect((await sendUpload({ query: new URLSearchParams(times) })).json()).toMatchObject(times);
  });

  it('stores one copy of a file that is sent several times at once', async ({ context }) => {
    const { sendUpload, countStoredFiles } = await createUploader(context);

    const responses = await Promise.all([1, 2, 3].map(() => sendUpload({ content: PDF_CONTENT })));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await countStoredFiles()).toBe(1);
  });

  it.for([
    ['one byte over 15 MB', () => Buffer.alloc(MAX_FILE_BYTES + 1, PDF_CONTENT), 413, 'file_too_large'],
    ['64 megapixels', createOversizedJpeg, 413, 'image_too_large'],
    ['a width of 16,385 px', () => createImage(16_385, 1).png().toBuffer(), 413, 'image_too_large'],
    [
      'a truncated PNG',
      async () => (await createImage().png().toBuffer()).subarray(0, 70),
      415,
      'unsupported_file',
    ],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
      415,
      'unsupported_file',
    ],
    ['an empty file', () => '', 415, 'unsupported_file'],
  ])('refuses %s and stores nothing', async ([, createContent, status, code], { context }) => {
    const { sendUpload, countStoredFiles } = await createUploader(context);

    expectError(await sendUpload({ content: await createContent() }), status, code);
    expect(await countStoredFiles()).toBe(0);
  });

  it('refuses a PDF where only photos are allowed', async ({ context }) => {
    const { sendUpload } = await createUploader(context, { allowsPdf: false });

    expectError(await sendUpload({ content: PDF_CONTENT }), 415, 'unsupported_file');
  });

  it('refuses a file past maxCount', async ({ context }) => {
    const { sendUpload } = await createUploader(context, { maxCount: 1 });
    await sendUpload();

    expectError(await sendUpload({ id: randomUUID() }), 409, 'too_many_files');
  });

  it.for([
    ['JSON', 'application/json', '{}'],
    ['no boundary', 'multipart/form-data', 'x'],
    ['no part', 'multipart/form-data; boundary=b', '--b--\r\n'],
    ['a truncated part', 'multipart/form-data; boundary=b', TRUNCATED_PART],
  ])('responds 400 to a body with %s', async ([, contentType, payload], { context }) => {
    const { client } = await createUploader(context);
    const headers = { authorization: `Bearer ${client.token}`, 'content-type': contentType };

    const response = await context.app.inject({
      method: 'PUT',
      url: `/uploads/${FILE_ID}`,
      headers,
      payload,
    });

    expectError(response, 400, 'validation_failed');
  });

  it('leaves no bytes when the transaction fails', async ({ context }) => {
    const attachToParent = () => Promise.reject(new Error('Parent is locked'));
    const { sendUpload, countStoredFiles } = await createUploader(context, { attachToParent });

    expectError(await sendUpload(), 500, 'internal_error');
    expect(await countStoredFiles()).toBe(0);
  });

  it.for([
    ['keeps', '2027-01-08T12:59:00Z', 1],
    ['deletes', '2027-01-08T13:00:00Z', 0],
  ])('%s the bytes of an interrupted upload at %s', async ([, time, expectedCount], { context }) => {
    context.clock.setTime('2027-01-08T12:00:00Z');
    const { sendUpload, countStoredFiles } = await createUploader(context, { maxCount: 0 });
    vi.spyOn(context.fileStorage, 'deleteFiles').mockRejectedValueOnce(new Error('Process killed'));
    await sendUpload({ content: PDF_CONTENT });

    context.clock.setTime(time);
    await deleteOrphanedFilesJob.run(context);

    expect(await countStoredFiles()).toBe(expectedCount);
  });
});

describe('a dropped connection', () => {
  /** Sends the start of a PDF to the app, whose temporary directory is a new one. */
  async function startUpload(context) {
    const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'tickover-test-'));
    onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
    vi.spyOn(os, 'tmpdir').mockReturnValue(temporaryDirectory);
    const { client, sendUpload } = await createUploader(context);

    const baseUrl = await context.app.listen({ host: '127.0.0.1', port: 0 });
    const request = http.request(`${baseUrl}/uploads/${FILE_ID}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${client.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    });
    request.on('error', () => {}).write(TRUNCATED_PART);
    return {
      request,
      sendUpload,
      listTemporaryPaths: () => readdir(temporaryDirectory, { recursive: true }),
    };
  }

  it('leaves no temporary file', async ({ context }) => {
    const { request, listTemporaryPaths } = await startUpload(context);
    await expect.poll(listTemporaryPaths, { timeout: 10_000 }).toHaveLength(2);

    request.destroy();

    await expect.poll(listTemporaryPaths, { timeout: 10_000 }).toEqual([]);
  });

  it('leaves no temporary directory if it drops before the route reads the body', async ({ context }) => {
    const { sendUpload, listTemporaryPaths } = await startUpload(context);

    const [{ socket }] = await once(context.app.server, 'request');
    socket.destroy();
    // A whole upload takes longer than the dropped one takes to reach its body.
    await sendUpload();

    expect(await listTemporaryPaths()).toEqual([]);
  });
});

describe("another user's file", () => {
  it.for(['get', 'delete'])('responds 404 to %s', async (method, { context }) => {
    const { client, sendUpload } = await createUploader(context);
    await sendUpload();
    const otherClient = await createSignedInClient(context);

    expectError(await otherClient[method](FILE_PATH), 404, 'not_found');
    expect((await client.get(FILE_PATH)).statusCode).toBe(200);
  });

  it('responds 404 to an upload with its ID', async ({ context }) => {
    const { sendUpload } = await createUploader(context);
    await sendUpload();
    const otherClient = await createSignedInClient(context);

    expectError(await uploadFile(context, otherClient, `/uploads/${FILE_ID}`), 404, 'not_found');
  });
});

describe('deleting', () => {
  it('deletes the bytes of a deleted file', async ({ context }) => {
    const { client, sendUpload, countStoredFiles } = await createUploader(context);
    await sendUpload();
    await sendUpload({ id: randomUUID(), content: PDF_CONTENT });

    await client.delete(FILE_PATH);
    await deleteOrphanedFilesJob.run(context);

    expect(await countStoredFiles()).toBe(1);
  });

  it.for([
    ['record', 404],
    ['listing', 200],
  ])(
    'deletes the files of a parent only by its own type: %s',
    async ([parentType, expectedStatus], { context }) => {
      const { client, sendUpload } = await createUploader(context);
      await sendUpload();

      await context.database.transaction((transaction) =>
        deleteFilesOfParents(transaction, parentType, [PARENT_ID]),
      );

      expect((await client.get(FILE_PATH)).statusCode).toBe(expectedStatus);
    },
  );

  it('deletes the bytes of a deleted account', async ({ context }) => {
    const { client, sendUpload, countStoredFiles } = await createUploader(context);
    await sendUpload();

    await client.delete('/v1/account');
    await runJobs(context);

    expect(await countStoredFiles()).toBe(0);
  });

  it('refuses an upload that arrives after its deletion', async ({ context }) => {
    const { client, sendUpload } = await createUploader(context);
    await client.delete(FILE_PATH);

    expectError(await sendUpload(), 410, 'entity_deleted');
  });

  it('refuses an upload to a deleted parent', async ({ context }) => {
    const { client, sendUpload } = await createUploader(context);
    await insertTombstone(context.database, client.userId, PARENT_ID);

    expectError(await sendUpload(), 410, 'entity_deleted');
  });
});
