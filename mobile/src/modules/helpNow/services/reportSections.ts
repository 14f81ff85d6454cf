import { formatDateTime } from '@tickover/contracts/common';
import type { Incident, IncidentVehicle } from '@tickover/contracts/helpNow';
import { formatRegistration } from '@tickover/contracts/vehicles';

import { i18n } from '../../../i18n/i18n';
import type { AccidentStep } from './accidentSteps';
import {
  describeAccuracy,
  describeLocation,
  describeNotification,
  describeVehicle,
} from './describeIncident';
import { isLocationUnconfirmed, isTimeUnconfirmed } from './unconfirmedDetails';

const t = i18n.getFixedT(null, 'helpNow', 'report');

/** A null or empty `value` reads "Not recorded". */
export interface ReportRow {
  label: string;
  value: string | null;
  /** Qualifies `value`. Only the `location` section has notes. */
  note?: string;
}

export interface ReportSection {
  name: AccidentStep | 'contacts';
  rows: ReportRow[];
}

function listLocationRows(incident: Incident): ReportRow[] {
  const timeNote = isTimeUnconfirmed(incident) ? t('unconfirmed.timeNote') : undefined;
  const positionNote = [
    describeAccuracy(incident),
    isLocationUnconfirmed(incident) && t('unconfirmed.locationNote'),
  ]
    .filter(Boolean)
    .join('\n');
  return [
    { label: t('labels.occurredAt'), value: formatDateTime(incident.occurredAt), note: timeNote },
    { label: t('labels.location'), value: describeLocation(incident), note: positionNote },
    { label: t('labels.locationNote'), value: incident.locationNote },
  ];
}

function listVehicleRows(registration: string | null, vehicle: IncidentVehicle | null): ReportRow[] {
  return [
    { label: t('labels.registration'), value: registration && formatRegistration(registration) },
    { label: t('labels.vehicle'), value: vehicle && describeVehicle(vehicle) },
  ];
}

function listOwnDriverRows(incident: Incident): ReportRow[] {
  return [
    { label: t('labels.name'), value: incident.driverName },
    { label: t('labels.phone'), value: incident.driverPhone },
    { label: t('labels.insurer'), value: incident.insurerName },
    { label: t('labels.policyNo'), value: incident.policyNo },
  ];
}

function listOtherDriverRows(incident: Incident): ReportRow[] {
  return [
    { label: t('labels.name'), value: incident.otherDriverName },
    { label: t('labels.phone'), value: incident.otherDriverPhone },
    { label: t('labels.address'), value: incident.otherDriverAddress },
    { label: t('labels.insurer'), value: incident.otherInsurerName },
    { label: t('labels.policyNo'), value: incident.otherPolicyNo },
  ];
}

function listInjuryRows({ hasInjuries, injuryDetails }: Incident): ReportRow[] {
  const label = t('labels.hasInjuries');
  if (hasInjuries === null) return [{ label, value: null }];
  if (!hasInjuries) return [{ label, value: t('no') }];
  return [
    { label, value: t('yes') },
    { label: t('labels.injuryDetails'), value: injuryDetails },
  ];
}

function listWitnessRows({ witnesses }: Incident): ReportRow[] {
  if (witnesses.length === 0) return [{ label: t('labels.anyWitness'), value: null }];
  return witnesses.map(({ name, phone }, index) => ({
    label: t('labels.witness', { position: index + 1 }),
    value: [name, phone].filter(Boolean).join('\n'),
  }));
}

/** Returns the tables that the report screen and the PDF share. Notes and photos are laid out separately. */
export function listReportSections(incident: Incident): ReportSection[] {
  const locationSection: ReportSection = { name: 'location', rows: listLocationRows(incident) };
  const ownVehicleRows = listVehicleRows(incident.vehicle?.registration ?? null, incident.vehicle);
  const notification = describeNotification(incident);
  const contactSections: ReportSection[] =
    notification === null
      ? []
      : [{ name: 'contacts', rows: [{ label: t('labels.contacts'), value: notification }] }];

  if (incident.kind === 'breakdown') {
    return [{ ...locationSection, rows: [...locationSection.rows, ...ownVehicleRows] }, ...contactSections];
  }
  return [
    locationSection,
    { name: 'ownDetails', rows: [...ownVehicleRows, ...listOwnDriverRows(incident)] },
    { name: 'otherVehicle', rows: listVehicleRows(incident.otherRegistration, incident.otherVehicle) },
    { name: 'otherDriver', rows: listOtherDriverRows(incident) },
    { name: 'injuries', rows: listInjuryRows(incident) },
    { name: 'witnesses', rows: listWitnessRows(incident) },
    { name: 'police', rows: [{ label: t('labels.policeReference'), value: incident.policeReference }] },
    ...contactSections,
  ];
}
