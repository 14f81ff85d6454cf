import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@tickover/contracts/common';
import {
  incidentVehicleSchema,
  type Incident,
  type IncidentKind,
  type IncidentPatch,
  type PhotoSubject,
} from '@tickover/contracts/helpNow';
import type { ServerContext } from '@tickover/server/context';
import { addContact } from '@tickover/server/modules/emergencyContacts/service';
import { storeFile } from '@tickover/server/modules/files/storeFile';
import { saveBreakdownCover } from '@tickover/server/modules/helpNow/breakdownCover';
import { buildPhotoOptions, createIncident } from '@tickover/server/modules/helpNow/service';
import sharp from 'sharp';

import { buildRoadsideSvg } from '../../fakes/photoDrawings';
import type { SampleUsers } from './account';
import { getSampleVehicle } from './vehicles';

const PHOTO_SUBJECTS: PhotoSubject[] = ['scene', 'ownDamage', 'ownDamage', 'road'];

const ACCIDENT_DETAILS: IncidentPatch = {
  lat: 51.46012,
  lng: -0.97631,
  accuracyMetres: 8,
  locationNote: 'Caversham Road roundabout, heading north',
  hasInjuries: false,
  driverName: 'Sam Taylor',
  driverPhone: '07700 900461',
  insurerName: 'Harbour Mutual',
  policyNo: 'HM-4471-9026',
  otherRegistration: 'AB12CDE',
  otherDriverName: 'Alex Morgan',
  otherDriverPhone: '07700 900872',
  otherDriverAddress: '14 Example Close, Reading',
  otherInsurerName: 'Northgate Cover',
  otherPolicyNo: 'NG-771-2048',
  witnesses: [{ name: 'Jo Okafor', phone: '07700 900315' }],
  notes:
    'I was waiting at the roundabout when the Golf behind ran into my rear bumper at low speed. The road was wet.',
};

async function addSamplePhotos(context: ServerContext, userId: string, incident: Incident): Promise<void> {
  for (const [index, subject] of PHOTO_SUBJECTS.entries()) {
    const takenAt = new Date(Date.parse(incident.occurredAt) + (index + 2) * 60_000).toISOString();
    await storeFile(context, {
      ...buildPhotoOptions(userId, incident.id, subject),
      id: randomUUID(),
      userId,
      name: 'Photo.jpg',
      source: await sharp(Buffer.from(buildRoadsideSvg(index)))
        .jpeg()
        .toBuffer(),
      takenAt,
      addedAt: takenAt,
    });
  }
}

export async function createSampleIncidents(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicle = await getSampleVehicle(context, owner.id, 'AB18CDE');

  function createPastIncident(kind: IncidentKind, ageDays: number, details: IncidentPatch) {
    const startedAt = new Date(context.clock.now().getTime() - ageDays * MS_PER_DAY).toISOString();
    return createIncident(context, owner.id, {
      ...details,
      kind,
      vehicleId: vehicle.id,
      vehicle: incidentVehicleSchema.parse(vehicle),
      startedAt,
      occurredAt: startedAt,
      isTimeConfirmed: true,
      isLocationConfirmed: true,
    });
  }

  await addContact(context, owner.id, { name: 'Priya Shah', phone: '07700 900123', relation: 'Partner' });
  await addContact(context, owner.id, { name: 'Dad', phone: '07700 900456', relation: '' });
  await saveBreakdownCover(context, owner.id, {
    providerName: 'Roadside Club',
    phone: '0808 157 0500',
    membershipNo: '6354 0127',
  });
  await createPastIncident('breakdown', 96, {
    postcode: 'RG7 4AB',
    notes: 'Flat battery. Jump-started at the roadside.',
  });
  await addSamplePhotos(context, owner.id, await createPastIncident('accident', 23, ACCIDENT_DETAILS));
}
