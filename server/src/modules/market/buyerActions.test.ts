import { randomUUID } from 'node:crypto';

import { describe, expect, vi } from 'vitest';

import { createSignedInClient, expectError, findTablesContaining, it, runJobs } from '../../../test';
import { createSeller, importRows, searchAsBuyer } from '../../../test/market';
import { exportMarketData } from './exportMarketData';
import { listOpenReports } from './moderation';

const ENQUIRY = { name: 'Sam Okafor', message: 'Is it <b>still</b> available?' };

async function createParties(context) {
  const seller = await createSeller(context, { registration: 'AB12CDE' });
  const buyer = await createSignedInClient(context);
  return {
    seller,
    buyer,
    savedPath: `/v1/saved-listings/${seller.listingId}`,
    sendEnquiry: (fields = {}) => buyer.post(`${seller.publicPath}/enquiries`, { ...ENQUIRY, ...fields }),
  };
}

async function offerToDealer(context, client, partExchangeVehicleId) {
  await importRows(context, ['AA20AAA,Kia,Ceed,2020,30000,15000,Petrol,Manual']);
  const [listing] = await searchAsBuyer(context, 'sellerType=dealer');
  return client.post(`/v1/listings/${listing.id}/enquiries`, { ...ENQUIRY, partExchangeVehicleId });
}

describe('an enquiry', () => {
  it("is emailed to the seller, with the buyer's address for the reply", async ({ context }) => {
    const { seller, buyer, sendEnquiry } = await createParties(context);

    await sendEnquiry();
    await runJobs(context);

    expect(context.mailer.sentEmails).toMatchObject([
      { to: seller.email, replyTo: buyer.email, text: expect.stringContaining(ENQUIRY.message) },
    ]);
  });

  it('keeps markup in the message as text', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);

    await sendEnquiry();
    await runJobs(context);

    expect(context.mailer.sentEmails[0].html).toContain('&lt;b&gt;still&lt;/b&gt;');
  });

  it('is emailed once when its request is repeated', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);
    const id = randomUUID();

    await sendEnquiry({ id });
    await sendEnquiry({ id });
    await runJobs(context);

    expect(context.mailer.sentEmails).toHaveLength(1);
  });

  it('is retried after the mail server fails', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);
    vi.spyOn(context.mailer, 'sendEmail').mockRejectedValueOnce(new Error('SMTP connection refused'));

    await sendEnquiry();
    await runJobs(context);
    await runJobs(context);

    expect(context.mailer.sentEmails).toHaveLength(1);
  });

  it('is refused after 10 in an hour', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);
    await Promise.all(Array.from({ length: 10 }, () => sendEnquiry()));

    expectError(await sendEnquiry(), 429, 'rate_limited');
  });

  it('is accepted again at the limit when its request is repeated', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);
    const id = randomUUID();
    await Promise.all([sendEnquiry({ id }), ...Array.from({ length: 9 }, () => sendEnquiry())]);

    expect((await sendEnquiry({ id })).statusCode).toBe(204);
  });

  it('is refused for a withdrawn listing', async ({ context }) => {
    const { seller, sendEnquiry } = await createParties(context);
    await seller.setState('withdrawn');

    expectError(await sendEnquiry(), 404, 'listing_not_found');
  });

  it("is refused for the sender's own listing", async ({ context }) => {
    const seller = await createSeller(context);

    expectError(await seller.post(`${seller.publicPath}/enquiries`, ENQUIRY), 409, 'own_listing');
  });

  it("is in its sender's account export", async ({ context }) => {
    const { buyer, sendEnquiry } = await createParties(context);

    await sendEnquiry();

    expect((await exportMarketData(context, buyer.userId)).listingEnquiries).toMatchObject([ENQUIRY]);
  });

  it("is deleted with its sender's account", async ({ context }) => {
    const { buyer, sendEnquiry } = await createParties(context);
    await sendEnquiry();

    await buyer.delete('/v1/account');
    await runJobs(context);

    expect(await findTablesContaining(context, ENQUIRY.name)).toEqual([]);
  });
});

describe('a part-exchange offer', () => {
  it("gives the dealer the vehicle's details", async ({ context }) => {
    const owner = await createSeller(context, { mode: 'partExchange' });

    await offerToDealer(context, owner, owner.vehicle.id);
    await runJobs(context);

    expect(context.mailer.sentEmails).toMatchObject([
      {
        to: 'sales@irwell.example',
        text: expect.stringContaining(
          '2018 Ford Fiesta 1.0 Titanium\nRegistration: AB18 CDE\nMileage: 55,000 miles',
        ),
      },
    ]);
  });

  it('requires a part-exchange listing', async ({ context }) => {
    const owner = await createSeller(context, { mode: 'sale' });

    expectError(await offerToDealer(context, owner, owner.vehicle.id), 409, 'part_exchange_unavailable');
  });

  it("cannot name another user's vehicle", async ({ context }) => {
    const owner = await createSeller(context, { mode: 'partExchange' });
    const other = await createSignedInClient(context);

    expectError(await offerToDealer(context, other, owner.vehicle.id), 404, 'not_found');
  });

  it('cannot be made to a private seller', async ({ context }) => {
    const { sendEnquiry } = await createParties(context);

    expectError(await sendEnquiry({ partExchangeVehicleId: randomUUID() }), 409, 'part_exchange_unavailable');
  });
});

describe('saved listings', () => {
  it('hold a listing once when it is saved twice', async ({ context }) => {
    const { buyer, savedPath } = await createParties(context);

    await buyer.put(savedPath);
    await buyer.put(savedPath);

    expect((await buyer.get('/v1/saved-listings')).json().items).toMatchObject([{ model: 'Golf' }]);
  });

  it.for([
    ['unsaved', ({ buyer, savedPath }) => buyer.delete(savedPath)],
    ['withdrawn', ({ seller }) => seller.setState('withdrawn')],
  ])('omit a listing that was %s', async ([, removeListing], { context }) => {
    const parties = await createParties(context);
    await parties.buyer.put(parties.savedPath);

    await removeListing(parties);

    expect((await parties.buyer.get('/v1/saved-listings')).json().items).toEqual([]);
  });
});

it('counts enquiries and saves for the seller', async ({ context }) => {
  const { seller, buyer, savedPath, sendEnquiry } = await createParties(context);

  await Promise.all([sendEnquiry(), sendEnquiry(), buyer.put(savedPath)]);

  expect((await seller.get('/v1/sale-listings')).json().items).toMatchObject([
    { enquiryCount: 2, saveCount: 1 },
  ]);
});

it("shows the operator a user's latest report of a listing", async ({ context }) => {
  const { seller, buyer } = await createParties(context);

  await buyer.post(`${seller.publicPath}/reports`, { reason: 'sold' });
  await buyer.post(`${seller.publicPath}/reports`, { reason: 'scam', details: 'Wants a deposit' });

  expect(await listOpenReports(context)).toMatchObject([
    { listingId: seller.listingId, reason: 'scam', details: 'Wants a deposit' },
  ]);
});
