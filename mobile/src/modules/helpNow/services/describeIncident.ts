import { formatDateTime, formatInteger } from '@tickover/contracts/common';
import type { Incident, IncidentKind, IncidentPhoto, IncidentVehicle } from '@tickover/contracts/helpNow';
import type { Coordinates } from '@tickover/contracts/postcodes';
import { formatRegistration, getVehicleName } from '@tickover/contracts/vehicles';

import type { IconName } from '../../../components/ui';
import { i18n } from '../../../i18n/i18n';
import { isTimeUnconfirmed } from './unconfirmedDetails';

/** Five decimal places of a degree are about a metre. */
const DEGREE_DECIMAL_PLACES = 5;
/** A phone that is allowed only approximate location reports several kilometres. */
const MAX_PRECISE_ACCURACY_METRES = 100;

const t = i18n.getFixedT(null, 'helpNow');

export const KIND_ICONS: Record<IncidentKind, IconName> = {
  breakdown: 'construct-outline',
  accident: 'camera-outline',
};

export function describeOccurredAt(incident: Incident): string {
  const dateTime = formatDateTime(incident.occurredAt);
  return isTimeUnconfirmed(incident) ? t('report.unconfirmed.dateTime', { dateTime }) : dateTime;
}

export function getCoordinates({ lat, lng }: Incident): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The typed postcode, or `51.45510 north, 0.97220 west`: a minus sign is easily missed over the phone. */
export function describeLocation(incident: Incident, separator = ', '): string | null {
  const coordinates = getCoordinates(incident);
  if (!coordinates) return incident.postcode;

  const { lat, lng } = coordinates;
  const formatDegrees = (degrees: number) => Math.abs(degrees).toFixed(DEGREE_DECIMAL_PLACES);
  return [
    t(lat < 0 ? 'location.south' : 'location.north', { degrees: formatDegrees(lat) }),
    t(lng < 0 ? 'location.west' : 'location.east', { degrees: formatDegrees(lng) }),
  ].join(separator);
}

export function describeAccuracy({ accuracyMetres }: Incident): string | null {
  return accuracyMetres === null ? null : t('location.accuracy', { metres: formatInteger(accuracyMetres) });
}

export function isPositionApproximate({ accuracyMetres }: Incident): boolean {
  return accuracyMetres !== null && accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
}

/** `Red Ford Fiesta (2018)` */
export function describeVehicle(vehicle: IncidentVehicle): string {
  return `${vehicle.colour} ${getVehicleName(vehicle)} (${vehicle.year})`.trim();
}

export function describePhoto({ subject, takenAt, addedAt }: IncidentPhoto) {
  return {
    title: t(`accident.photos.subjects.${subject}.title`),
    timestamp:
      takenAt === null
        ? t('report.addedAt', { time: formatDateTime(addedAt) })
        : t('report.takenAt', { time: formatDateTime(takenAt) }),
  };
}

/** Says that the message was sent only when the phone confirmed it. */
export function describeNotification({ notifiedAt, composerOpenedAt }: Incident): string | null {
  if (notifiedAt !== null) return t('notify.sent', { time: formatDateTime(notifiedAt) });
  if (composerOpenedAt !== null) return t('notify.opened', { time: formatDateTime(composerOpenedAt) });
  return null;
}

function buildMapUrl({ lat, lng }: Coordinates): string {
  return `https://maps.google.com/?q=${lat.toFixed(DEGREE_DECIMAL_PLACES)},${lng.toFixed(DEGREE_DECIMAL_PLACES)}`;
}

/** The location as the message to contacts gives it. Empty when the incident has none. */
export function describeMessageLocation(incident: Incident): string {
  const coordinates = getCoordinates(incident);
  const position = coordinates ? buildMapUrl(coordinates) : incident.postcode;
  return [incident.locationNote, position].filter(Boolean).join(', ');
}

export function buildContactMessage(incident: Incident): string {
  const { kind, vehicle } = incident;
  const location = describeMessageLocation(incident);

  const lines = [
    t(`notify.message.${kind}`),
    location && t('notify.message.location', { location }),
    isPositionApproximate(incident) && describeAccuracy(incident),
    vehicle &&
      t('notify.message.vehicle', {
        vehicle: `${describeVehicle(vehicle)}, ${formatRegistration(vehicle.registration)}`,
      }),
  ];
  return lines.filter(Boolean).join('\n');
}
