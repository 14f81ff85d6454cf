import type { Booking } from '@tickover/contracts/bookings';
import type { NearbyProvider } from '@tickover/contracts/providers';
import type { VehicleDetail } from '@tickover/contracts/vehicles';

import { buildPage, VEHICLE_ID } from './builders';
import { createTestApp } from './renderApp';

export const PROVIDER_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildProvider(overrides: Partial<NearbyProvider> = {}): NearbyProvider {
  return {
    id: PROVIDER_ID,
    kind: 'garage',
    name: 'Calder Motors',
    brand: null,
    address: '1 Mill Lane, Reading, RG1 1AA',
    phone: '01632 960001',
    lat: 51.46,
    lng: -0.96,
    distanceMiles: 0.62,
    isPositionApproximate: false,
    isOpenNow: true,
    isBookable: true,
    services: [
      { type: 'service', priceGbpPence: 189_00 },
      { type: 'mot', priceGbpPence: 45_00 },
    ],
    fuelPrices: [],
    connectors: [],
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    vehicleId: VEHICLE_ID,
    providerId: PROVIDER_ID,
    serviceType: 'mot',
    slot: '2027-01-18T09:00:00.000Z',
    date: '2027-01-18',
    time: '09:00',
    state: 'requested',
    cancelledBy: null,
    priceGbpPence: 45_00,
    contactName: 'Sam Carter',
    contactPhone: null,
    notes: '',
    responseDueAt: '2027-01-12T17:00:00.000Z',
    hasRecord: false,
    vehicle: { registration: 'AB18CDE', make: 'Ford', model: 'Fiesta' },
    provider: buildProvider(),
    ...overrides,
  };
}

/** An app that may use the phone's position, and whose every search finds `provider`. */
export function createAppWithProvider(provider = buildProvider(), vehicles: VehicleDetail[] = []) {
  const app = createTestApp({ vehicles });
  app.services.locator.permissionStatus = 'granted';
  app.api.respond('GET /v1/providers', buildPage([provider]));
  app.api.respond(`GET /v1/providers/${provider.id}`, { ...provider, openingHours: null });
  return app;
}
