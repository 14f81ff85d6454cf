import { describe, expect, onTestFinished } from 'vitest';

import { createClient, createSignedInClient, createVehicle, expectError, it } from '../../../test';
import { buyCheck, refundPurchase } from '../../../test/billing';
import { createPassportOwner, getPublicPage } from '../../../test/passports';
import { createVehicleOwner } from '../../../test/records';
import { closeTestContext, createTestContext } from '../../../test/testContext';
import { reverseRefund } from '../checks/settlement';
import { passportsModule } from './module';
import { findShareUrl } from './service';

const OWNER_ROUTES = [
  { method: 'get', path: '/passport' },
  { method: 'get', path: '/passport/document' },
  { method: 'put', path: '/passport/share' },
  { method: 'delete', path: '/passport/share' },
];

function expectUnavailable(response) {
  expect(response.statusCode).toBe(404);
  expect(response.body).toContain('<h1>No longer available</h1>');
}

describe('access', () => {
  it.for(OWNER_ROUTES)(
    "returns 404 for $method $path of another user's vehicle",
    async ({ method, path }, { context }) => {
      const { vehiclePath } = await createPassportOwner(context);
      const otherClient = await createSignedInClient(context);

      expectError(await otherClient[method](vehiclePath + path), 404, 'not_found');
    },
  );

  it.for(OWNER_ROUTES)(
    'refuses $method $path while the purchase is unpaid',
    async ({ method, path }, { context }) => {
      const { client, vehiclePath } = await createVehicleOwner(context);
      await client.post(`${vehiclePath}/purchases`, { code: 'passport' });

      expectError(await client[method](vehiclePath + path), 404, 'passport_not_owned');
    },
  );
});

describe('sharing', () => {
  it('starts unshared', async ({ context }) => {
    const owner = await createPassportOwner(context);

    expect(await owner.getJson('/passport')).toMatchObject({ shared: false, shareUrl: null });
  });

  it('returns a public URL that ends with a 256-bit token', async ({ context }) => {
    const owner = await createPassportOwner(context);

    expect(await owner.sharePassport()).toMatch(/^https:\/\/tickover\.example\/p\/[\w-]{43}$/);
  });

  it('returns one URL to concurrent requests', async ({ context }) => {
    const owner = await createPassportOwner(context);

    const shareUrls = await Promise.all(Array.from({ length: 10 }, owner.sharePassport));

    expect(new Set(shareUrls).size).toBe(1);
  });

  it('serves the new link after a revoke', async ({ context }) => {
    const owner = await createPassportOwner(context);
    await owner.sharePassport();
    await owner.revokePassport();

    const response = await getPublicPage(context, await owner.sharePassport());

    expect(response.statusCode).toBe(200);
  });

  it('does not log the token', async ({ context }) => {
    const shareUrl = await (await createPassportOwner(context)).sharePassport();

    await getPublicPage(context, shareUrl);

    expect(context.logLines.join()).toContain('/p/:token');
    expect(context.logLines.join()).not.toContain(shareUrl.split('/').at(-1));
  });

  it('exports the share without its token', async ({ context }) => {
    const { client, vehicle, sharePassport } = await createPassportOwner(context);
    await sharePassport();

    expect(await passportsModule.exportUserData(context, client.userId)).toEqual({
      passportShares: [{ vehicleId: vehicle.id, createdAt: new Date('2027-01-08T12:00:00Z') }],
    });
  });
});

describe('ending a share', () => {
  const endings = [
    { name: 'a revoke', endShare: (owner) => owner.revokePassport() },
    { name: 'removal of the vehicle', endShare: (owner) => owner.client.delete(owner.vehiclePath) },
    {
      name: 'removal and restoration of the vehicle',
      endShare: async ({ client, vehicle, vehiclePath }) => {
        await client.delete(vehiclePath);
        expect((await createVehicle(client, { registration: 'EV22TKO' })).id).toBe(vehicle.id);
      },
    },
    { name: 'account deletion', endShare: (owner) => owner.client.delete('/v1/account') },
    { name: 'a refund', endShare: (owner, context) => refundPurchase(context, owner.purchase.id) },
    {
      name: 'a refund and its reversal',
      endShare: async ({ purchase }, context) => {
        await refundPurchase(context, purchase.id);
        await context.database.transaction((transaction) =>
          reverseRefund(transaction, purchase, context.clock.now()),
        );
      },
    },
  ];

  it.for(endings)('shows "No longer available" after $name', async ({ endShare }, { context }) => {
    const owner = await createPassportOwner(context);
    const shareUrl = await owner.sharePassport();

    await endShare(owner, context);

    expectUnavailable(await getPublicPage(context, shareUrl));
    expect(await findShareUrl(context, owner.vehicle.id)).toBeNull();
  });

  it('does not restore a revoked link when the Passport is shared again', async ({ context }) => {
    const owner = await createPassportOwner(context);
    const revokedUrl = await owner.sharePassport();
    await owner.revokePassport();

    await owner.sharePassport();

    expectUnavailable(await getPublicPage(context, revokedUrl));
  });

  it('does not restore a refunded link when a new Passport is shared', async ({ context }) => {
    const owner = await createPassportOwner(context);
    const refundedUrl = await owner.sharePassport();
    await refundPurchase(context, owner.purchase.id);

    await buyCheck(context, owner.vehicle, 'passport');
    await owner.sharePassport();

    expectUnavailable(await getPublicPage(context, refundedUrl));
  });

  it('applies a revoke to another server that has just served the page', async ({ context, databaseUrl }) => {
    const otherContext = await createTestContext(databaseUrl);
    onTestFinished(() => closeTestContext(otherContext));
    const owner = await createPassportOwner(context);
    const shareUrl = await owner.sharePassport();
    expect((await getPublicPage(otherContext, shareUrl)).statusCode).toBe(200);

    await owner.revokePassport();

    expectUnavailable(await getPublicPage(otherContext, shareUrl));
  });

  it.for(['unknown', '', 'a%00b', 'caf%C3%A9'])(
    'shows "No longer available" for the token "%s"',
    async (token, { context }) => {
      expectUnavailable(await createClient(context).get(`/p/${token}`));
    },
  );
});
