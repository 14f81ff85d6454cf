import { randomUUID } from 'node:crypto';

import pMap from 'p-map';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { APP_STORE_VARIABLES, signReceipt } from './support/appStore';
import { buildFileForm, createImage, createOwner } from './support/client';
import { startInfrastructure } from './support/infrastructure';

const HEAP_CAP_MB = 384;
const RSS_CAP_MB = 1024;
const MB = 1024 * 1024;
const PARALLEL_REQUEST_COUNT = 4;

let infrastructure;
let api;
let owner;

/** Sends the requests, up to 20 at once, and counts the responses by status or error code. */
async function countOutcomes(requestCount, sendRequest) {
  const counts = {};
  await pMap(
    Array(requestCount).keys(),
    async (index) => {
      const outcome = await sendRequest(index).then(
        ({ status }) => status,
        (error) => error.response?.data.error.code ?? error.message,
      );
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    },
    { concurrency: 20 },
  );
  return counts;
}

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

async function buyPlan() {
  const receipt = await signReceipt('premium', owner.vehicle.userId, new Date('2099-01-01'));
  await owner.client.post('/v1/subscription/receipts', receipt);
}

async function publishListing({ client, vehiclePath }) {
  await client.put(`${vehiclePath}/listing`, {
    mode: 'sale',
    priceGbpPence: 799_500,
    mileage: 90_000,
    gearbox: 'manual',
    variant: '1.4 SE',
    description: 'Two keys.',
    postcodeDistrict: 'RG1',
    photos: [],
    isPassportAttached: false,
  });
  return (await client.put(`${vehiclePath}/listing/state`, { state: 'live' })).data.id;
}

const patchVehicle = (json) =>
  owner.client.patch(owner.vehiclePath, Buffer.from(json), {
    headers: { 'Content-Type': 'application/json' },
  });
const saveNotes = (notes) => owner.client.patch(owner.vehiclePath, { notes });
const uploadReceipt = (content) =>
  owner.client.put(`${owner.recordPath}/receipts/${randomUUID()}`, buildFileForm(content));
const importFile = (content) => owner.client.post(`${owner.vehiclePath}/imports`, buildFileForm(content));
const askQuestion = (text) => owner.client.post(`${owner.vehiclePath}/ask-messages`, { text });

/** `buildInput(0)` is at the limit or just under it, and `buildInput(1)` is just past it. */
const SIZE_LIMITS = [
  {
    name: '1 MB of JSON',
    send: patchVehicle,
    buildInput: (excess) => '{}'.padEnd(MB + excess),
    errorCode: 'payload_too_large',
  },
  {
    name: '5,000 characters of notes',
    send: saveNotes,
    buildInput: (excess) => 'n'.repeat(5_000 + excess),
    errorCode: 'validation_failed',
  },
  {
    name: 'a 500-character question',
    send: askQuestion,
    buildInput: (excess) => 'q'.repeat(500 + excess),
    status: 201,
    errorCode: 'validation_failed',
  },
  {
    name: 'a 15 MB PDF',
    send: uploadReceipt,
    buildInput: (excess) => padToSize('%PDF-1.4', 15 * MB + excess),
    errorCode: 'file_too_large',
  },
  {
    name: 'a 15 MB photo',
    send: uploadReceipt,
    buildInput: async (excess) => padToSize(await createImage().jpeg().toBuffer(), 15 * MB + excess),
    errorCode: 'file_too_large',
  },
  {
    name: 'a 20,000-row import',
    send: importFile,
    buildInput: (excess) => buildCsv(20_000 + excess, 10),
    errorCode: 'import_too_many_rows',
  },
  {
    name: 'a 10 MB import',
    send: importFile,
    buildInput: (excess) => buildCsv(20_000, 497 + excess),
    errorCode: 'file_too_large',
  },
  // These two cannot be decoded in strips, which makes them the costliest images.
  {
    name: 'a 50 MP progressive JPEG',
    send: uploadReceipt,
    buildInput: (excess) =>
      createImage(10_000, 5_000 + excess)
        .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    errorCode: 'image_too_large',
  },
  {
    name: 'a 50 MP interlaced 16-bit PNG',
    send: uploadReceipt,
    buildInput: (excess) =>
      createImage(10_000, 5_000 + excess)
        .toColourspace('rgb16')
        .png({ progressive: true, compressionLevel: 1 })
        .toBuffer(),
    errorCode: 'image_too_large',
  },
];

beforeAll(async () => {
  infrastructure = await startInfrastructure();
  api = await infrastructure.startProcess(`node --max-old-space-size=${HEAP_CAP_MB} dist/main.js`, {
    ...infrastructure.variables,
    ...APP_STORE_VARIABLES,
    SIGN_IN_CLIENT_LIMIT: '1000',
  });
});

beforeEach(async () => {
  owner = await createOwner(infrastructure, api);
  await buyPlan();
});

afterEach(async () => {
  expect(await api.readPeakRssMb()).toBeLessThan(RSS_CAP_MB);
});

afterAll(async () => {
  if (api?.isRunning) console.log(`peakRssMb=${await api.readPeakRssMb()}, rssCapMb=${RSS_CAP_MB}`);
  await infrastructure.stop();
});

describe.for(SIZE_LIMITS)('$name', ({ send, buildInput, status = 200, errorCode }) => {
  it('is accepted several times at once', async () => {
    const input = await buildInput(0);

    expect(await countOutcomes(PARALLEL_REQUEST_COUNT, () => send(input))).toEqual({
      [status]: PARALLEL_REQUEST_COUNT,
    });
  });

  it('is the limit', async () => {
    const input = await buildInput(1);

    expect(await countOutcomes(PARALLEL_REQUEST_COUNT, () => send(input))).toEqual({
      [errorCode]: PARALLEL_REQUEST_COUNT,
    });
  });
});

describe('parallel requests', () => {
  it('stop at 100 vehicles', async () => {
    const outcomes = await countOutcomes(105, (index) =>
      owner.client.post('/v1/vehicles', { registration: `TKO${index + 1}` }),
    );

    expect(outcomes).toEqual({ 201: 99, vehicle_limit_reached: 6 });
  });

  it('stop at 5 sign-in codes', async () => {
    const outcomes = await countOutcomes(10, () =>
      owner.client.post('/v1/auth/codes', { email: 'sam@example.com' }),
    );

    expect(outcomes).toEqual({ 202: 5, rate_limited: 5 });
  });

  it("stop at 240 lookups, the first vehicle's included", async () => {
    const outcomes = await countOutcomes(245, () => owner.client.get('/v1/vehicle-lookups/AB12CDE'));

    expect(outcomes).toEqual({ 200: 239, rate_limited: 6 });
  });

  it('stop at 300 questions', async () => {
    expect(await countOutcomes(305, () => askQuestion('When is my MOT due?'))).toEqual({
      201: 300,
      rate_limited: 5,
    });
  });

  it('stop at 10 enquiries', async () => {
    const listingId = await publishListing(await createOwner(infrastructure, api));
    const enquiry = { name: 'Sam Carter', message: 'Is it still for sale?' };

    const outcomes = await countOutcomes(15, () =>
      owner.client.post(`/v1/listings/${listingId}/enquiries`, enquiry),
    );

    expect(outcomes).toEqual({ 204: 10, rate_limited: 5 });
  });
});
