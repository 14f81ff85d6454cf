import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { createSignedInClient, createVehicle, expectError, findTablesContaining, it } from '../../../test';
import { buyCheck } from '../../../test/billing';
import { createImage, uploadFile } from '../../../test/files';
import { createSeller, LISTING_CONTENT, searchAsBuyer } from '../../../test/market';
import { takeDownListing } from './moderation';

async function addPhoto(context, seller, content?: Buffer) {
  const photoId = randomUUID();
  const response = await uploadFile(context, seller, `${seller.ownPath}/photos/${photoId}`, { content });
  expect(response.statusCode, response.body).toBe(200);
  return photoId;
}

async function transferPlate(context, seller, registration) {
  context.vehicleRegister.moveRecord(seller.vehicle.registration, registration);
  const response = await seller.put(`/v1/vehicles/${seller.vehicle.id}/registration`, { registration });
  expect(response.statusCode, response.body).toBe(200);
}

describe('a private listing', () => {
  it('is filled in from the vehicle', async ({ context }) => {
    const seller = await createSeller(context, { registration: 'AB12CDE' });
    const buyer = await createSignedInClient(context);

    const listing = (await buyer.get(seller.publicPath)).json();

    expect(listing).toMatchObject({ make: 'Volkswagen', model: 'Golf', motDue: '2027-01-28' });
    expect(listing.motTests[0]).toMatchObject({ result: 'pass', odometer: 88_410 });
  });

  it('reveals nothing that identifies the seller', async ({ context }) => {
    const seller = await createSeller(context);
    const buyer = await createSignedInClient(context);

    const response = await buyer.get(seller.publicPath);

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(
      new RegExp(`${seller.email}|${seller.userId}|${seller.vehicle.id}|AB18CDE|"lat"`),
    );
  });

  it('stores only the district of a full postcode', async ({ context }) => {
    await createSeller(context, { postcodeDistrict: 'rg1 8eq' });

    expect(await searchAsBuyer(context)).toMatchObject([{ postcodeDistrict: 'RG1' }]);
    expect(await findTablesContaining(context, 'RG1 8EQ')).toEqual([]);
  });

  it('is visible only to its seller while it is a draft', async ({ context }) => {
    const seller = await createSeller(context, { isLive: false });
    const buyer = await createSignedInClient(context);

    expect((await seller.get(seller.publicPath)).statusCode).toBe(200);
    expectError(await buyer.get(seller.publicPath), 404, 'listing_not_found');
  });

  it('is edited in place', async ({ context }) => {
    const seller = await createSeller(context);

    await seller.put(seller.ownPath, { ...LISTING_CONTENT, priceGbpPence: 750_000 });

    expect(await searchAsBuyer(context)).toMatchObject([{ id: seller.listingId, priceGbpPence: 750_000 }]);
  });

  it('cannot be changed by another user', async ({ context }) => {
    const { ownPath } = await createSeller(context);
    const other = await createSignedInClient(context);

    expectError(await other.put(ownPath, LISTING_CONTENT), 404, 'not_found');
    expectError(await other.put(`${ownPath}/state`, { state: 'withdrawn' }), 404, 'not_found');
    expectError(await uploadFile(context, other, `${ownPath}/photos/${randomUUID()}`), 404, 'not_found');
  });

  it('is refused for an unknown district', async ({ context }) => {
    const seller = await createSeller(context);

    const response = await seller.put(seller.ownPath, { ...LISTING_CONTENT, postcodeDistrict: 'ZZ9' });

    expectError(response, 404, 'postcode_not_found');
  });

  it('goes live for only one of two accounts that publish a registration together', async ({ context }) => {
    const sellers = [
      await createSeller(context, { isLive: false }),
      await createSeller(context, { isLive: false }),
    ];

    const responses = await Promise.all(sellers.map((seller) => seller.setState('live')));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('follows an edit of its vehicle', async ({ context }) => {
    const seller = await createSeller(context);

    await seller.patch(`/v1/vehicles/${seller.vehicle.id}`, { model: 'Focus', colour: 'Green' });

    expect(await searchAsBuyer(context, 'text=green')).toMatchObject([{ model: 'Focus', colour: 'Green' }]);
  });

  it('follows a correction in the register', async ({ context }) => {
    const seller = await createSeller(context);
    context.vehicleRegister.saveRecord('AB18CDE', { colour: 'GREEN' });

    await seller.post(`/v1/vehicles/${seller.vehicle.id}/sync`);

    expect(await searchAsBuyer(context)).toMatchObject([{ colour: 'Green' }]);
  });

  it('releases its old registration after a plate transfer', async ({ context }) => {
    await transferPlate(context, await createSeller(context), 'SAM1');
    context.vehicleRegister.saveRecord('AB18CDE');
    const otherSeller = await createSeller(context, { isLive: false });

    await otherSeller.setState('live');

    expect(await searchAsBuyer(context)).toHaveLength(2);
  });

  it('is withdrawn when another seller has listed its new registration', async ({ context }) => {
    const otherSeller = await createSeller(context, { registration: 'AB12CDE' });

    await transferPlate(context, await createSeller(context), 'AB12CDE');

    expect(await searchAsBuyer(context)).toMatchObject([{ id: otherSeller.listingId }]);
  });

  it('stays taken down when its vehicle is removed and added again', async ({ context }) => {
    const seller = await createSeller(context);
    await takeDownListing(context, seller.listingId);

    await seller.delete(`/v1/vehicles/${seller.vehicle.id}`);
    await createVehicle(seller, { registration: 'AB18CDE' });

    expectError(await seller.setState('live'), 409, 'listing_taken_down');
  });

  it('cannot be published again after a takedown', async ({ context }) => {
    const seller = await createSeller(context);
    await takeDownListing(context, seller.listingId);

    expectError(await seller.setState('live'), 409, 'listing_taken_down');
  });

  it.for([
    ['withdrawal', (seller) => seller.setState('withdrawn')],
    ['removal of the vehicle', (seller) => seller.delete(`/v1/vehicles/${seller.vehicle.id}`)],
    ['deletion of the account', (seller) => seller.delete('/v1/account')],
    ['a takedown', (seller, context) => takeDownListing(context, seller.listingId)],
  ])('is gone for others, with its photos, after %s', async ([, removeListing], { context }) => {
    const seller = await createSeller(context);
    const photoId = await addPhoto(context, seller);
    const buyer = await createSignedInClient(context);

    await removeListing(seller, context);

    expect(await searchAsBuyer(context)).toEqual([]);
    expectError(await buyer.get(seller.publicPath), 404, 'listing_not_found');
    expectError(await buyer.get(`${seller.publicPath}/photos/${photoId}`), 404, 'listing_not_found');
  });
});

describe('listing photos', () => {
  it('are served without their location data', async ({ context }) => {
    const seller = await createSeller(context);
    const content = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
      .jpeg()
      .toBuffer();
    const photoId = await addPhoto(context, seller, content);
    const buyer = await createSignedInClient(context);

    const response = await buyer.get(`${seller.publicPath}/photos/${photoId}`);

    expect((await sharp(response.rawPayload).metadata()).exif).toBeUndefined();
  });

  it('are hidden from others while the listing is a draft', async ({ context }) => {
    const seller = await createSeller(context, { isLive: false });
    const photoId = await addPhoto(context, seller);
    const buyer = await createSignedInClient(context);

    expectError(await buyer.get(`${seller.publicPath}/photos/${photoId}`), 404, 'listing_not_found');
    expectError(await buyer.get(`/v1/files/${photoId}`), 404, 'not_found');
  });

  it('are limited to 12', async ({ context }) => {
    const seller = await createSeller(context);
    for (let index = 0; index < 12; index++) await addPhoto(context, seller);

    expectError(
      await uploadFile(context, seller, `${seller.ownPath}/photos/${randomUUID()}`),
      409,
      'too_many_files',
    );
  });

  it('follow the order of the saved list', async ({ context }) => {
    const seller = await createSeller(context);
    const photos = [await addPhoto(context, seller), await addPhoto(context, seller)].reverse();

    const response = await seller.put(seller.ownPath, { ...LISTING_CONTENT, photos });

    expect(response.json().photos).toEqual(photos);
  });

  it('are deleted when a save omits them', async ({ context }) => {
    const seller = await createSeller(context);
    const photoId = await addPhoto(context, seller);

    await seller.put(seller.ownPath, LISTING_CONTENT);

    expectError(await seller.get(`/v1/files/${photoId}`), 404, 'not_found');
  });

  it("cannot include another user's file", async ({ context }) => {
    const photoId = await addPhoto(context, await createSeller(context, { isLive: false }));

    const seller = await createSeller(context, { photos: [photoId] });

    expectError(await seller.get(`${seller.publicPath}/photos/${photoId}`), 404, 'not_found');
  });
});

describe("a listing's Passport", () => {
  async function createSellerWithPassport(context, isPassportAttached) {
    const seller = await createSeller(context, { isPassportAttached });
    const buyer = await createSignedInClient(context);
    const sharePath = `/v1/vehicles/${seller.vehicle.id}/passport/share`;
    await buyCheck(context, seller.vehicle, 'passport');
    return {
      shareUrl: (await seller.put(sharePath, {})).json().shareUrl,
      revokeLink: () => seller.delete(sharePath),
      getListedUrl: async () => (await buyer.get(seller.publicPath)).json().passportUrl,
    };
  }

  it('is linked when it is attached and shared', async ({ context }) => {
    const { shareUrl, getListedUrl } = await createSellerWithPassport(context, true);

    expect(await getListedUrl()).toBe(shareUrl);
  });

  it('is omitted when it is not attached', async ({ context }) => {
    const { getListedUrl } = await createSellerWithPassport(context, false);

    expect(await getListedUrl()).toBeNull();
  });

  it('is omitted after its link is revoked', async ({ context }) => {
    const { revokeLink, getListedUrl } = await createSellerWithPassport(context, true);

    await revokeLink();

    expect(await getListedUrl()).toBeNull();
  });
});
