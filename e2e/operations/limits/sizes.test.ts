import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildFileForm, createImage } from '../support/client';
import { countOutcomes } from './countOutcomes';
import { it } from './fixtures';

const MB = 1024 * 1024;

function padToSize(content, byteCount) {
  return Buffer.concat([Buffer.from(content)], byteCount);
}

function buildCsv(rowCount, notesLength) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `2025-01-05,Parking,${(100 + index / 100).toFixed(2)},${'n'.repeat(notesLength)}`,
  );
  return ['Date,Category,Cost,Notes', ...rows].join('\n');
}

/** With 8 bytes a pixel that are decoded whole, this format takes the most memory. */
function createInterlacedPng(width, height) {
  return createImage(width, height)
    .toColourspace('rgb16')
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();
}

function patchVehicle({ client, vehiclePath }, json) {
  return client.patch(vehiclePath, Buffer.from(json), { headers: { 'Content-Type': 'application/json' } });
}

function askQuestion({ client, vehiclePath }, text) {
  return client.post(`${vehiclePath}/ask-messages`, { text });
}

function uploadReceipt({ client, recordPath }, content) {
  return client.put(`${recordPath}/receipts/${randomUUID()}`, buildFileForm(content));
}

function importFile({ client, vehiclePath }, content) {
  return client.post(`${vehiclePath}/imports`, buildFileForm(content));
}

/** `buildInput(0)` is at the limit or just under it, and `buildInput(1)` is just past it. */
const SIZE_LIMITS = [
  {
    name: '1 MB of JSON',
    sendInput: patchVehicle,
    buildInput: (excess) => '{}'.padEnd(MB + excess),
    errorCode: 'payload_too_large',
  },
  {
    name: '5,000 characters of notes',
    sendInput: patchVehicle,
    buildInput: (excess) => JSON.stringify({ notes: 'n'.repeat(5_000 + excess) }),
    errorCode: 'validation_failed',
  },
  {
    name: 'a 500-character question',
    sendInput: askQuestion,
    buildInput: (excess) => 'q'.repeat(500 + excess),
    errorCode: 'validation_failed',
  },
  {
    name: 'a 15 MB PDF',
    sendInput: uploadReceipt,
    buildInput: (excess) => padToSize('%PDF-1.4', 15 * MB + excess),
    errorCode: 'file_too_large',
  },
  {
    name: 'a 15 MB photo',
    sendInput: uploadReceipt,
    buildInput: async (excess) => padToSize(await createImage().jpeg().toBuffer(), 15 * MB + excess),
    errorCode: 'file_too_large',
  },
  {
    name: 'a 20,000-row import',
    sendInput: importFile,
    buildInput: (excess) => buildCsv(20_000 + excess, 10),
    errorCode: 'import_too_many_rows',
  },
  {
    name: 'a 10 MB import',
    sendInput: importFile,
    buildInput: (excess) => buildCsv(20_000, 497 + excess),
    errorCode: 'file_too_large',
  },
  {
    name: 'a 50 MP baseline JPEG',
    sendInput: uploadReceipt,
    buildInput: (excess) =>
      createImage(10_000, 5_000 + excess)
        .jpeg()
        .toBuffer(),
    errorCode: 'image_too_large',
  },
  {
    name: 'a 50 MP progressive JPEG',
    sendInput: uploadReceipt,
    buildInput: (excess) =>
      createImage(10_000, 5_000 + excess)
        .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    errorCode: 'image_too_large',
  },
  {
    name: 'a 50 MP PNG, 16,384 px wide',
    sendInput: uploadReceipt,
    buildInput: (excess) => createInterlacedPng(16_384 + excess, 3_051),
    errorCode: 'image_too_large',
  },
];

describe.for(SIZE_LIMITS)('$name', ({ sendInput, buildInput, errorCode }) => {
  it('is accepted four times at once', async ({ owner }) => {
    const input = await buildInput(0);

    expect(await countOutcomes(4, () => sendInput(owner, input))).toEqual({ accepted: 4 });
  });

  it('is the limit', async ({ owner }) => {
    const input = await buildInput(1);

    expect(await countOutcomes(4, () => sendInput(owner, input))).toEqual({ [errorCode]: 4 });
  });
});

it("stores a phone's photo ahead of large images that are waiting to be decoded", async ({ owner }) => {
  const largeImage = await createInterlacedPng(10_000, 5_000);
  const photo = await createImage(2_048, 1_536).jpeg().toBuffer();
  const completionOrder = [];
  const largeUploads = Array.from({ length: 4 }, () =>
    uploadReceipt(owner, largeImage).then(() => completionOrder.push('largeImage')),
  );
  await Promise.race(largeUploads);

  await uploadReceipt(owner, photo).then(() => completionOrder.push('photo'));
  await Promise.all(largeUploads);

  expect(completionOrder.slice(-2)).toEqual(['largeImage', 'largeImage']);
});

it('accepts the largest import and the largest image, ten of each at once', async ({ owner }) => {
  const csv = buildCsv(20_000, 497);
  const largeImage = await createInterlacedPng(10_000, 5_000);

  const outcomes = await Promise.all([
    countOutcomes(10, () => importFile(owner, csv)),
    countOutcomes(10, () => uploadReceipt(owner, largeImage)),
  ]);

  expect(outcomes).toEqual([{ accepted: 10 }, { accepted: 10 }]);
});
