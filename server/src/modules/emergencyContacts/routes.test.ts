import { MAX_EMERGENCY_CONTACTS } from '@tickover/contracts/emergencyContacts';
import { expect } from 'vitest';

import { createSignedInClient, expectError, findTablesContaining, it, runJobs } from '../../../test';
import { emergencyContactsModule } from './module';

const CONTACTS_URL = '/v1/emergency-contacts';
const CONTACT = { name: 'Priya Shah', phone: '07700 900123', relation: 'Partner' };

async function createClientWithContact(context) {
  const client = await createSignedInClient(context);
  const response = await client.post(CONTACTS_URL, CONTACT);
  return { client, contactUrl: `${CONTACTS_URL}/${response.json().id}` };
}

it.for(['07700900123', '+44 (0)7700 900123', '(0118) 496-0123', '+353 85 012 3456'])(
  'stores the phone number %s as typed',
  async (phone, { context }) => {
    const client = await createSignedInClient(context);

    const response = await client.post(CONTACTS_URL, { name: 'Dad', phone });

    expect(response.json()).toMatchObject({ name: 'Dad', phone, relation: '' });
  },
);

it.for([{ phone: '12' }, { phone: 'call me' }, { name: ' ' }, { name: 'A\0B' }])(
  'rejects a contact with %j',
  async (overrides, { context }) => {
    const client = await createSignedInClient(context);

    expectError(await client.post(CONTACTS_URL, { ...CONTACT, ...overrides }), 400, 'validation_failed');
  },
);

it("lists only the user's contacts, in the order added", async ({ context }) => {
  await createClientWithContact(context);
  const { client } = await createClientWithContact(context);
  await client.post(CONTACTS_URL, { ...CONTACT, name: 'Dad' });

  const response = await client.get(CONTACTS_URL);

  expect(response.json().items.map(({ name }) => name)).toEqual(['Priya Shah', 'Dad']);
});

it.for([{}, { name: 'Priya' }])('preserves other fields when patched with %j', async (patch, { context }) => {
  const { client, contactUrl } = await createClientWithContact(context);

  const response = await client.patch(contactUrl, patch);

  expect(response.json()).toMatchObject({ ...CONTACT, ...patch });
});

it('deletes a contact', async ({ context }) => {
  const { client, contactUrl } = await createClientWithContact(context);

  await client.delete(contactUrl);

  expect((await client.get(CONTACTS_URL)).json().items).toEqual([]);
});

it.for(['patch', 'delete'])("returns 404 for a %s of another user's contact", async (method, { context }) => {
  const { contactUrl } = await createClientWithContact(context);
  const otherClient = await createSignedInClient(context);

  expectError(await otherClient[method](contactUrl, { name: 'Eve' }), 404, 'not_found');
});

it('refuses a contact past the limit', async ({ context }) => {
  const client = await createSignedInClient(context);
  await Promise.all(Array.from({ length: MAX_EMERGENCY_CONTACTS }, () => client.post(CONTACTS_URL, CONTACT)));

  expectError(await client.post(CONTACTS_URL, CONTACT), 409, 'emergency_contact_limit_reached');
});

it('includes contacts in the account export', async ({ context }) => {
  const { client } = await createClientWithContact(context);

  const userData = await emergencyContactsModule.exportUserData(context, client.userId);

  expect(userData).toMatchObject({ emergencyContacts: [CONTACT] });
});

it('deletes contacts with the account', async ({ context }) => {
  const { client } = await createClientWithContact(context);

  await client.delete('/v1/account');
  await runJobs(context);

  expect(await findTablesContaining(context, 'Priya Shah')).toEqual([]);
});
