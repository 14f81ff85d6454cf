import type { EmergencyContact } from '@tickover/contracts/emergencyContacts';
import { EMPTY_INCIDENT_DETAILS, type Incident, type IncidentPhoto } from '@tickover/contracts/helpNow';

import { buildPage, buildUser, NOW, VEHICLE_ID } from './builders';
import type { FakeApi } from './FakeApi';

export const INCIDENT_ID = '1c1de000-0000-4000-8000-000000000001';

export function buildContact(overrides: Partial<EmergencyContact> = {}): EmergencyContact {
  return {
    id: 'contact-1',
    userId: buildUser().id,
    name: 'Priya Shah',
    phone: '07700 900123',
    relation: 'Partner',
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  return {
    ...EMPTY_INCIDENT_DETAILS,
    id: INCIDENT_ID,
    kind: 'accident',
    vehicleId: VEHICLE_ID,
    vehicle: { registration: 'AB18CDE', make: 'Ford', model: 'Fiesta', colour: 'Red', year: 2018 },
    startedAt: NOW,
    occurredAt: NOW,
    otherVehicle: null,
    photos: [],
    ...overrides,
  };
}

export function buildIncidentPhoto(overrides: Partial<IncidentPhoto> = {}): IncidentPhoto {
  return {
    id: 'photo-1',
    contentType: 'image/jpeg',
    name: 'Photo.jpg',
    subject: 'scene',
    takenAt: NOW,
    addedAt: NOW,
    ...overrides,
  };
}

export function respondToHelpNowLaunchRequests(api: FakeApi): void {
  api.respond('GET /v1/emergency-contacts', buildPage([]));
  api.respond('GET /v1/breakdown-cover', { cover: null });
  api.respond('GET /v1/incidents', buildPage([]));
}
