import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect } from 'vitest';

import { buildFileForm, createImage, createOwner, findSignInCode } from '../support/client';
import { getGuideCommand, WORKER_COMMAND } from '../support/deploymentGuide';
import { writeDealerFiles, writePartnersFile } from '../support/operatorFiles';
import { runScript } from '../support/runScript';
import { countOutcomes } from './countOutcomes';
import { it as baseIt } from './fixtures';

const REPEATED_FILE_ID = randomUUID();
const NOW = new Date().toISOString();
const PHOTO = await createImage().jpeg().toBuffer();
const RECORDS_CSV = 'Date,Category,Cost\n2025-01-05,Parking,4.50';
const INCIDENT = { kind: 'accident', vehicleId: null, vehicle: null, startedAt: NOW, occurredAt: NOW };
const OBD_SESSION = {
  startedAt: NOW,
  endedAt: NOW,
  readings: [],
  hasReadFaultCodes: false,
  faultCodes: [],
  clearedFaultCodes: [],
  freezeFrame: null,
};
const SALE_LISTING = {
  mode: 'sale',
  priceGbpPence: 799_500,
  mileage: 90_000,
  gearbox: 'manual',
  variant: '1.4 SE',
  description: 'Two keys.',
  postcodeDistrict: 'RG1',
  photos: [],
  isPassportAttached: false,
};

const it = baseIt.extend('operatorData', { scope: 'file' }, async ({ infrastructure, api }) => {
  const { directory, queryDatabase } = infrastructure;
  const variables = { ...infrastructure.variables, DATA_DIRECTORY: path.join(directory, 'data') };
  const registrations = Array.from({ length: 205 }, (_, index) => `KEN${index + 1}`);
  await writePartnersFile(variables.DATA_DIRECTORY);
  await writeDealerFiles(directory, registrations);
  await runScript(getGuideCommand('importDirectory'), directory, variables);
  await runScript(getGuideCommand('importDealerStock'), directory, variables);

  const [garage] = await queryDatabase("select id from providers where kind = 'garage'");
  const { client } = await createOwner(infrastructure, api);
  const slots = (await client.get(`/v1/providers/${garage.id}/slots`)).data.items;
  return { garage, slots, listings: await queryDatabase('select id from listings') };
});

function uploadPhoto(client, collectionPath, fileId = randomUUID()) {
  return client.put(`${collectionPath}/${fileId}`, buildFileForm(PHOTO));
}

describe('parallel requests store at most', () => {
  it("100 vehicles, the owner's first included", async ({ owner: { client } }) => {
    const outcomes = await countOutcomes(105, (index) =>
      client.post('/v1/vehicles', { registration: `TKO${index + 1}` }),
    );

    expect(outcomes).toEqual({ accepted: 99, vehicle_limit_reached: 6 });
  });

  it('50 emergency contacts', async ({ owner: { client } }) => {
    const contact = { name: 'Sam Carter', phone: '07700 900123' };

    const outcomes = await countOutcomes(55, () => client.post('/v1/emergency-contacts', contact));

    expect(outcomes).toEqual({ accepted: 50, emergency_contact_limit_reached: 5 });
  });

  it('200 saved listings', async ({ owner: { client }, operatorData: { listings } }) => {
    const outcomes = await countOutcomes(205, (index) =>
      client.put(`/v1/saved-listings/${listings[index].id}`, {}),
    );

    expect(outcomes).toEqual({ accepted: 200, saved_listing_limit_reached: 5 });
  });

  it('10 receipts of a record', async ({ owner: { client, recordPath } }) => {
    const outcomes = await countOutcomes(15, () => uploadPhoto(client, `${recordPath}/receipts`));

    expect(outcomes).toEqual({ accepted: 10, too_many_files: 5 });
  });

  it('24 photos of an incident', async ({ owner: { client } }) => {
    const { data: incident } = await client.post('/v1/incidents', { ...INCIDENT, id: randomUUID() });

    const outcomes = await countOutcomes(29, () =>
      uploadPhoto(client, `/v1/incidents/${incident.id}/photos`),
    );

    expect(outcomes).toEqual({ accepted: 24, too_many_files: 5 });
  });

  it('12 photos of a listing', async ({ owner: { client, vehiclePath } }) => {
    await client.put(`${vehiclePath}/listing`, SALE_LISTING);

    const outcomes = await countOutcomes(17, () => uploadPhoto(client, `${vehiclePath}/listing/photos`));

    expect(outcomes).toEqual({ accepted: 12, too_many_files: 5 });
  });
});

it('refuses a sign-in code after 5 parallel wrong attempts', async ({
  infrastructure,
  owner: { client },
}) => {
  const email = 'ali@example.com';
  await client.post('/v1/auth/codes', { email });
  const code = findSignInCode(infrastructure, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await countOutcomes(5, () => client.post('/v1/auth/tokens', { email, code: wrongCode }));

  const response = await client.post('/v1/auth/tokens', { email, code }, { validateStatus: null });

  expect(response.data.error.code).toBe('invalid_code');
});

/** `name` is the server's name for the limit. `outcome` is that of a request within it. */
const API_RATE_LIMITS = [
  {
    name: 'signInCodesPerAddress',
    maxRequests: 5,
    sendRequest: ({ client }) => client.post('/v1/auth/codes', { email: 'sam@example.com' }),
  },
  {
    name: 'signInPerClient',
    maxRequests: 60,
    sendRequest: ({ client }, index) => client.post('/v1/auth/codes', { email: `sam${index}@example.com` }),
  },
  {
    name: 'vehicleLookups',
    maxRequests: 240,
    sendRequest: ({ client }) => client.get('/v1/vehicle-lookups/AB12CDE'),
  },
  {
    name: 'vehicleSyncs',
    maxRequests: 600,
    sendRequest: ({ client, vehiclePath }) => client.post(`${vehiclePath}/sync`, {}),
  },
  {
    name: 'askQuestions',
    maxRequests: 300,
    sendRequest: ({ client, vehiclePath }) =>
      client.post(`${vehiclePath}/ask-messages`, { text: 'When is my MOT due?' }),
  },
  {
    name: 'bookingRequests',
    maxRequests: 10,
    sendRequest: ({ client, vehicle, garage, slots }, index) =>
      client.post('/v1/bookings', {
        vehicleId: vehicle.id,
        providerId: garage.id,
        serviceType: 'mot',
        slot: slots[index].slot,
        contactName: 'Sam Carter',
      }),
  },
  {
    name: 'listingEnquiries',
    maxRequests: 10,
    sendRequest: ({ client, listings }) =>
      client.post(`/v1/listings/${listings[0].id}/enquiries`, { name: 'Sam', message: 'Is it for sale?' }),
  },
  {
    name: 'listingReports',
    maxRequests: 20,
    sendRequest: ({ client, listings }, index) =>
      client.post(`/v1/listings/${listings[index].id}/reports`, { reason: 'sold' }),
  },
  {
    name: 'fileUpload',
    maxRequests: 300,
    sendRequest: ({ client, recordPath }) => uploadPhoto(client, `${recordPath}/receipts`, REPEATED_FILE_ID),
  },
  {
    name: 'obdSessionUploads',
    maxRequests: 120,
    sendRequest: ({ client, vehiclePath }) => client.post(`${vehiclePath}/obd-sessions`, OBD_SESSION),
  },
  {
    name: 'import',
    maxRequests: 60,
    sendRequest: ({ client, vehiclePath }) =>
      client.post(`${vehiclePath}/imports`, buildFileForm(RECORDS_CSV)),
  },
  {
    name: 'export',
    maxRequests: 120,
    sendRequest: ({ client }) => client.get('/v1/account/export'),
  },
  {
    name: 'receipts',
    maxRequests: 300,
    sendRequest: ({ client, planReceipt }) => client.post('/v1/subscription/receipts', planReceipt),
  },
  {
    name: 'checkRetries',
    maxRequests: 20,
    sendRequest: ({ client }) => client.post(`/v1/purchases/${randomUUID()}/retry`, {}),
    outcome: 'not_found',
  },
];

describe('rate limits', () => {
  it.for(API_RATE_LIMITS)(
    'allow $maxRequests parallel requests of $name',
    async ({ maxRequests, sendRequest, outcome = 'accepted' }, { infrastructure, owner, operatorData }) => {
      await infrastructure.queryDatabase('delete from rate_limit_counters');

      const outcomes = await countOutcomes(maxRequests + 5, (index) =>
        sendRequest({ ...owner, ...operatorData }, index),
      );

      expect(outcomes).toEqual({ [outcome]: maxRequests, rate_limited: 5 });
    },
  );

  it("allow the worker 30 lookups for a user's incidents", async ({ infrastructure, owner: { client } }) => {
    const { queryDatabase, startProcess, variables } = infrastructure;
    const incident = { ...INCIDENT, otherRegistration: 'AB12CDE' };
    await Promise.all(
      Array.from({ length: 35 }, () => client.post('/v1/incidents', { ...incident, id: randomUUID() })),
    );

    const [job] = await queryDatabase("select id from graphile_worker.add_job('lookUpOtherVehicles')");
    await startProcess(WORKER_COMMAND, variables);
    await expect
      .poll(() => queryDatabase('select from graphile_worker.jobs where id = $1', [job.id]), {
        timeout: 60_000,
      })
      .toEqual([]);

    expect(await queryDatabase('select from incidents where other_vehicle is not null')).toHaveLength(30);
  });

  it('are all tried above', async ({ infrastructure }) => {
    const bundle = await readFile(path.join(infrastructure.directory, 'dist/main.js'), 'utf8');

    const limitNames = bundle.match(/(?<=name: ")\w+(?=",\s+maxRequests)/g);

    expect(new Set(limitNames)).toEqual(
      new Set([...API_RATE_LIMITS.map(({ name }) => name), 'incidentLookups']),
    );
  });
});
