import { randomUUID } from 'node:crypto';

import { toFakeReceipt } from '../../../dev/fakes/billing/fakeTransaction';
import { SLOT } from '../bookings';
import { createImage } from '../files';
import { buildNewIncident } from '../incidents';
import { LISTING_CONTENT } from '../market';
import { READING } from '../providers';
import type { RouteRequest } from './sendRequest';

const NOW = '2027-01-08T12:00:00.000Z';
const PHONE = '07700 900123';
const PHOTO = { name: 'Photo.jpg', content: await createImage().jpeg().toBuffer() };
const RECORDS_CSV = { name: 'Records.csv', content: 'Date,Category,Cost\n2026-11-20,Repair,120.50\n' };

export interface Account {
  userId: string;
  email: string;
  token: string;
  signInCode: string;
  registration: string;
  /** Unique to the account, and written into its private text fields, policy numbers included. */
  privateText: string;
  providerId: string;
  shareToken: string;
  bookingToken: string;
  unsubscribeToken: string;
  /** The IDs that no other account may use. */
  ids: Record<string, string>;
}

function buildReceipt(productId: string, referenceId: string, period?: object) {
  const transaction = {
    transactionId: `payment-${referenceId?.slice(0, 8)}`,
    productId,
    referenceId,
    period,
  };
  return toFakeReceipt('appStore', { ...transaction, signedAt: new Date(NOW), isRefunded: false });
}

/**
 * One valid request per route, in an order in which all succeed for a populated account.
 * `newId` fills every client-generated ID.
 */
export function buildValidRequests(
  account: Account,
  newId: string = randomUUID(),
): Record<string, RouteRequest> {
  const { ids, userId, email, registration, privateText, providerId } = account;
  const vehicle = { params: { id: ids.vehicleId } };
  const record = { params: { id: ids.vehicleId, recordId: ids.recordId } };
  const obdSession = { params: { id: ids.vehicleId, sessionId: ids.obdSessionId } };
  const scheduleItem = { params: { id: ids.vehicleId, task: 'service' } };
  const incident = { params: { id: ids.incidentId } };
  const otherListing = { params: { id: ids.otherListingId } };

  const planReceipt = buildReceipt('tickover.plan.premium', userId, {
    subscriptionId: registration,
    startsAt: new Date(NOW),
    expiresAt: new Date('2027-02-08T12:00:00Z'),
  });
  const entryBody = {
    id: newId,
    date: '2027-01-05',
    mileage: 60_000,
    costGbpPence: 50_00,
    notes: privateText,
  };
  const recordBody = {
    ...entryBody,
    category: 'service',
    workItems: ['oilAndFilter'],
    fixedAdvisories: [{ motTestId: ids.motTestId, text: 'Tyre worn' }],
  };
  const fuelBody = { ...entryBody, litres: 40, isFullTank: true };
  const incidentBody = {
    ...READING,
    vehicleId: ids.vehicleId,
    vehicle: { registration, make: 'Ford', model: 'Focus', colour: 'Blue', year: 2017 },
    policyNo: privateText,
    witnesses: [{ name: 'Ali Khan', phone: PHONE }],
  };
  const obdSessionBody = {
    id: newId,
    startedAt: NOW,
    endedAt: NOW,
    readings: [{ pid: '0C', value: 800, t: NOW }],
    hasReadFaultCodes: true,
    faultCodes: ['P0301'],
    clearedFaultCodes: ['P0301'],
    freezeFrame: { faultCode: 'P0301', readings: [{ pid: '0C', value: 800 }] },
  };

  return {
    'GET /health': {},
    'GET /v1/openapi.json': {},
    'POST /v1/auth/tokens': { body: { email, code: account.signInCode } },
    'POST /v1/auth/codes': { body: { email } },
    'GET /v1/account': {},
    'PATCH /v1/account': { body: { reminderLeadDays: [14, 3] } },
    'GET /v1/account/export': {},

    'GET /v1/vehicle-lookups/:registration': { params: { registration } },
    'POST /v1/vehicles': { body: { registration: 'AB12CDE' } },
    'GET /v1/vehicles': {},
    'GET /v1/vehicles/:id': vehicle,
    'PATCH /v1/vehicles/:id': {
      ...vehicle,
      body: { insurancePolicyNo: privateText, insuranceRenewal: '2027-06-01' },
    },
    'POST /v1/vehicles/:id/sync': vehicle,
    'PUT /v1/vehicles/:id/registration': { ...vehicle, body: { registration } },
    'GET /v1/reminders': {},
    'GET /v1/vehicles/:id/reminders': vehicle,
    'GET /unsubscribe/:token': { params: { token: account.unsubscribeToken } },
    'POST /unsubscribe/:token': { params: { token: account.unsubscribeToken } },

    'GET /v1/products': {},
    'GET /v1/products/availability': { query: { store: 'appStore', productId: 'tickover.passport' } },
    'GET /v1/subscription': {},
    'POST /v1/subscription/trial': { body: { startedAt: NOW } },
    'POST /v1/subscription/receipts': { body: planReceipt },
    'POST /v1/app-store/notifications': { body: { signedPayload: planReceipt.token } },
    'GET /v1/vehicles/:id/checks': vehicle,
    'POST /v1/vehicles/:id/purchases': { ...vehicle, body: { code: 'valuation', isRefresh: true } },
    'POST /v1/purchases/receipts': { body: buildReceipt('tickover.passport', ids.purchaseId) },
    'POST /v1/purchases/:id/retry': { params: { id: ids.purchaseId } },
    'GET /v1/vehicles/:id/passport': vehicle,
    'GET /v1/vehicles/:id/passport/document': vehicle,
    'GET /p/:token': { params: { token: account.shareToken } },
    'PUT /v1/vehicles/:id/passport/share': vehicle,

    'POST /v1/vehicles/:id/records': { ...vehicle, body: recordBody },
    'GET /v1/vehicles/:id/records': vehicle,
    'GET /v1/vehicles/:id/records/:recordId': record,
    'PUT /v1/vehicles/:id/records/:recordId': { ...record, body: recordBody },
    'PUT /v1/vehicles/:id/records/:recordId/receipts/:fileId': {
      params: { ...record.params, fileId: newId },
      file: PHOTO,
    },
    'GET /v1/files/:id': { params: { id: ids.receiptId } },
    'GET /v1/vehicles/:id/record-overview': vehicle,
    'POST /v1/vehicles/:id/fuel-entries': { ...vehicle, body: fuelBody },
    'PUT /v1/vehicles/:id/fuel-entries/:recordId': {
      params: { id: ids.vehicleId, recordId: ids.fuelEntryId },
      body: fuelBody,
    },
    'GET /v1/vehicles/:id/fuel-economy': vehicle,
    'GET /v1/vehicles/:id/costs': vehicle,
    'GET /v1/vehicles/:id/schedule-items': vehicle,
    'PUT /v1/vehicles/:id/schedule-items/:task': {
      ...scheduleItem,
      body: {
        intervalMonths: 12,
        intervalMiles: 10_000,
        baselineDate: '2026-06-01',
        baselineMileage: 52_000,
      },
    },
    'POST /v1/vehicles/:id/import-previews': { ...vehicle, file: RECORDS_CSV },
    'POST /v1/vehicles/:id/imports': { ...vehicle, file: RECORDS_CSV },
    'GET /v1/vehicles/:id/export': vehicle,

    'POST /v1/vehicles/:id/ask-messages': {
      ...vehicle,
      body: { id: newId, text: `When is my MOT due? ${privateText}` },
    },
    'GET /v1/vehicles/:id/ask-messages': vehicle,
    'POST /v1/vehicles/:id/obd-sessions': { ...vehicle, body: obdSessionBody },
    'GET /v1/vehicles/:id/obd-sessions': vehicle,
    'GET /v1/vehicles/:id/obd-sessions/:sessionId': obdSession,

    'POST /v1/emergency-contacts': { body: { name: privateText, phone: PHONE } },
    'GET /v1/emergency-contacts': {},
    'PATCH /v1/emergency-contacts/:id': { params: { id: ids.contactId }, body: { relation: 'Partner' } },
    'PUT /v1/breakdown-cover': { body: { providerName: 'RAC', phone: PHONE, membershipNo: privateText } },
    'GET /v1/breakdown-cover': {},
    'POST /v1/incidents': { body: buildNewIncident({ ...incidentBody, id: newId }) },
    'GET /v1/incidents': {},
    'PATCH /v1/incidents/:id': { ...incident, body: incidentBody },
    'PUT /v1/incidents/:id/photos/:fileId': { params: { ...incident.params, fileId: newId }, file: PHOTO },

    'GET /v1/postcodes/:postcode': { params: { postcode: 'RG1' } },
    'GET /v1/providers': { query: { ...READING, kind: 'garage' } },
    'GET /v1/providers/:id': { params: { id: providerId } },
    'GET /v1/providers/:id/slots': { params: { id: providerId } },
    'GET /booking-requests/:token': { params: { token: account.bookingToken } },
    'POST /booking-requests/:token': {
      params: { token: account.bookingToken },
      body: { decision: 'confirm' },
    },
    'POST /v1/bookings/:id/cancel': { params: { id: ids.bookingId } },
    'POST /v1/bookings': {
      body: {
        id: newId,
        vehicleId: ids.vehicleId,
        providerId,
        serviceType: 'mot',
        slot: SLOT,
        contactName: privateText,
      },
    },
    'GET /v1/bookings': {},

    'GET /v1/listings': { query: READING },
    'GET /v1/listings/count': { query: READING },
    'GET /v1/listings/makes': {},
    'GET /v1/listings/:id': { params: { id: ids.ownListingId } },
    'GET /v1/listings/:id/photos/:fileId': { params: { id: ids.ownListingId, fileId: ids.listingPhotoId } },
    'POST /v1/listings/:id/enquiries': {
      ...otherListing,
      body: { id: newId, name: 'Sam Carter', message: privateText, partExchangeVehicleId: ids.vehicleId },
    },
    'POST /v1/listings/:id/reports': { ...otherListing, body: { reason: 'sold', details: privateText } },
    'PUT /v1/saved-listings/:id': otherListing,
    'GET /v1/saved-listings': {},
    'GET /v1/sale-listings': {},
    'PUT /v1/vehicles/:id/listing': {
      ...vehicle,
      body: {
        ...LISTING_CONTENT,
        mode: 'partExchange',
        description: privateText,
        photos: [ids.listingPhotoId],
      },
    },
    'PUT /v1/vehicles/:id/listing/state': { ...vehicle, body: { state: 'live' } },
    'PUT /v1/vehicles/:id/listing/photos/:fileId': {
      params: { ...vehicle.params, fileId: newId },
      file: PHOTO,
    },

    'DELETE /v1/saved-listings/:id': otherListing,
    'DELETE /v1/incidents/:id': incident,
    'DELETE /v1/breakdown-cover': {},
    'DELETE /v1/emergency-contacts/:id': { params: { id: ids.contactId } },
    'DELETE /v1/files/:id': { params: { id: ids.receiptId } },
    'DELETE /v1/vehicles/:id/obd-sessions/:sessionId': obdSession,
    'DELETE /v1/vehicles/:id/schedule-items/:task': scheduleItem,
    'DELETE /v1/vehicles/:id/records/:recordId': record,
    'DELETE /v1/vehicles/:id/passport/share': vehicle,
    'DELETE /v1/vehicles/:id': vehicle,
    'DELETE /v1/auth/tokens/current': {},
    'DELETE /v1/account': {},
  };
}
