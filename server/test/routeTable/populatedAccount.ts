import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { completeFetches } from '../../../dev/server/purchases';
import { getUser } from '../../src/modules/account/queries';
import { createBookableGarage } from '../bookings';
import { createSignedInClient } from '../client';
import { runJobs } from '../jobs';
import { importRows } from '../market';
import type { TestContext } from '../testContext';
import { sendRequest, type RouteRequest } from './sendRequest';
import { buildValidRequests, type Account } from './validRequests';

let accountCount = 0;

/** Sends the account's valid request for the route, and returns the response's JSON. */
type CallRoute = (routeName: string, overrides?: RouteRequest) => Promise<Record<string, string>>;

async function addVehicleData({ ids, registration }: Account, callRoute: CallRoute) {
  const vehicle = await callRoute('POST /v1/vehicles', { body: { registration } });
  ids.vehicleId = vehicle.id;
  ids.motTestId = vehicle.motTests[0].id;
  await callRoute('PATCH /v1/vehicles/:id');
  ids.recordId = (await callRoute('POST /v1/vehicles/:id/records')).id;
  ids.receiptId = (await callRoute('PUT /v1/vehicles/:id/records/:recordId/receipts/:fileId')).id;
  ids.fuelEntryId = (await callRoute('POST /v1/vehicles/:id/fuel-entries')).id;
  await callRoute('PUT /v1/vehicles/:id/schedule-items/:task');
}

async function addDeletedImportRow({ ids }: Account, callRoute: CallRoute) {
  await callRoute('POST /v1/vehicles/:id/imports');
  const { items } = await callRoute('GET /v1/vehicles/:id/records');
  const importedRecord = items.find(({ id }) => id !== ids.recordId && id !== ids.fuelEntryId);
  await callRoute('DELETE /v1/vehicles/:id/records/:recordId', {
    params: { id: ids.vehicleId, recordId: importedRecord.id },
  });
}

async function addPlanData({ ids }: Account, callRoute: CallRoute) {
  await callRoute('POST /v1/subscription/trial');
  await callRoute('POST /v1/subscription/receipts');
  ids.obdSessionId = (await callRoute('POST /v1/vehicles/:id/obd-sessions')).id;
  ids.askMessageId = (await callRoute('POST /v1/vehicles/:id/ask-messages')).id;
  ids.contactId = (await callRoute('POST /v1/emergency-contacts')).id;
  await callRoute('PUT /v1/breakdown-cover');
  ids.incidentId = (await callRoute('POST /v1/incidents')).id;
  await callRoute('PUT /v1/incidents/:id/photos/:fileId');

  const deletedPhoto = await callRoute('PUT /v1/incidents/:id/photos/:fileId');
  await callRoute('DELETE /v1/files/:id', { params: { id: deletedPhoto.id } });
}

/** The recall check fails, so that the purchase can be retried. */
async function addPassport(context: TestContext, account: Account, callRoute: CallRoute) {
  context.checkProvider.behaviours.set(account.registration, { failingCodes: ['recall'] });
  const purchase = await callRoute('POST /v1/vehicles/:id/purchases', { body: { code: 'passport' } });
  account.ids.purchaseId = purchase.id;
  await callRoute('POST /v1/purchases/receipts');
  await completeFetches(context, purchase.id);
  account.shareToken = (await callRoute('PUT /v1/vehicles/:id/passport/share')).shareUrl.split('/').at(-1);
}

async function addBooking(context: TestContext, account: Account, callRoute: CallRoute) {
  account.providerId = (await createBookableGarage(context)).id;
  account.ids.bookingId = (await callRoute('POST /v1/bookings')).id;
  await runJobs(context);
  const requestEmail = context.mailer.sentEmails.findLast(({ text }) => text.includes(account.privateText));
  account.bookingToken = /\/booking-requests\/(\S+)/.exec(requestEmail.text)[1];
}

/** The account's own listing is a part-exchange offer, which its enquiry to a dealer includes. */
async function addMarketData(context: TestContext, { ids }: Account, callRoute: CallRoute) {
  ids.listingPhotoId = randomUUID();
  ids.ownListingId = (await callRoute('PUT /v1/vehicles/:id/listing')).id;
  await callRoute('PUT /v1/vehicles/:id/listing/photos/:fileId', {
    params: { id: ids.vehicleId, fileId: ids.listingPhotoId },
  });
  await callRoute('PUT /v1/vehicles/:id/listing/state');

  await importRows(context, ['MA19XYZ,Kia,Ceed,2019,40000,9995,Petrol,Manual,Hatchback,']);
  ids.otherListingId = (await callRoute('GET /v1/listings', { query: { sellerType: 'dealer' } })).items[0].id;
  await callRoute('PUT /v1/saved-listings/:id');
  await callRoute('POST /v1/listings/:id/enquiries');
  await callRoute('POST /v1/listings/:id/reports');
}

/** Creates an account with data in every feature, through the API. */
export async function createPopulatedAccount(context: TestContext): Promise<Account> {
  const { userId, email, token } = await createSignedInClient(context);
  const { unsubscribeToken } = await getUser(context.database, userId);
  accountCount += 1;
  const registration = `TKO${accountCount}`;
  const account = {
    userId,
    email,
    token,
    unsubscribeToken,
    registration,
    privateText: `PX-${randomUUID().slice(0, 8)}`,
    ids: {},
  } as Account;

  const callRoute: CallRoute = async (routeName, overrides) => {
    const request = { ...buildValidRequests(account)[routeName], ...overrides };
    const response = await sendRequest(context, routeName, request, token);
    expect(response.statusCode, `${routeName}: ${response.body}`).toBeLessThan(300);
    return response.body ? response.json() : {};
  };

  context.vehicleRegister.saveRecord(registration);
  await addVehicleData(account, callRoute);
  await addDeletedImportRow(account, callRoute);
  await addPlanData(account, callRoute);
  await addPassport(context, account, callRoute);
  await addBooking(context, account, callRoute);
  await addMarketData(context, account, callRoute);
  await callRoute('POST /v1/auth/codes');
  account.signInCode = /\d{6}/.exec(context.mailer.sentEmails.at(-1).subject)[0];
  return account;
}
