import { NOT_RECORDED, type CheckTone, type Verdict } from '@tickover/contracts/checks';
import { formatCount, formatDate, formatMiles } from '@tickover/contracts/common';
import type { Finding } from '@tickover/contracts/passports';
import {
  calculateAnnualMileage,
  DEFECT_SEVERITIES,
  findMileageDrop,
  getMotReadings,
  stripManualReference,
  type DefectSeverity,
  type MileageReading,
  type MotDefect,
} from '@tickover/contracts/vehicles';

import type { MotTestRow } from '../../vehicles/tables';
import type { PassportVehicle } from '../queries';
import { formatOptional } from './format';
import { buildMileageChart } from './mileageChart';
import type { Entry, Figure, SectionContent } from './model';

/** Bounds the size of the page. Once this many defects are listed, older tests show only a count. */
const MAX_LISTED_DEFECTS = 40;

const SEVERITY_LABELS: Record<DefectSeverity, { label: string; tone: CheckTone }> = {
  dangerous: { label: 'Dangerous', tone: 'error' },
  major: { label: 'Major', tone: 'error' },
  minor: { label: 'Minor', tone: 'warning' },
  advisory: { label: 'Advisory', tone: 'warning' },
  other: { label: 'Note', tone: 'neutral' },
};

function describeDefects(defects: MotDefect[]): Finding[] {
  return DEFECT_SEVERITIES.flatMap((severity) =>
    defects
      .filter((defect) => defect.severity === severity)
      .map(({ text }) => ({ ...SEVERITY_LABELS[severity], value: stripManualReference(text) })),
  );
}

function buildMotEntry({ result, date, odometer, defects }: MotTestRow, listsDefects: boolean): Entry {
  const entry: Entry = {
    tone: result === 'pass' ? 'success' : 'error',
    title: `${result === 'pass' ? 'Passed' : 'Failed'} · ${formatDate(date)}`,
    value: odometer === null ? 'Mileage not recorded' : formatMiles(odometer),
  };
  if (defects.length === 0) return { ...entry, detail: 'No defects or advisories' };
  if (listsDefects) return { ...entry, notes: describeDefects(defects) };
  return { ...entry, detail: formatCount(defects.length, 'defect or advisory', 'defects and advisories') };
}

/** `motTests` must be newest first. */
export function buildMotSection(motTests: MotTestRow[]): SectionContent {
  if (motTests.length === 0) {
    const detail = 'The register holds no tests for this car. Most cars have their first at three years old.';
    return { verdict: { tone: 'neutral', headline: 'No MOT tests recorded', detail } };
  }

  const entries = [];
  let newerDefectCount = 0;
  for (const motTest of motTests) {
    entries.push(buildMotEntry(motTest, newerDefectCount < MAX_LISTED_DEFECTS));
    newerDefectCount += motTest.defects.length;
  }

  const passCount = motTests.filter(({ result }) => result === 'pass').length;
  return {
    figures: [
      { label: 'Passed', value: formatCount(passCount, 'test') },
      { label: 'Failed', value: formatCount(motTests.length - passCount, 'test') },
    ],
    entries,
    footnote: 'You can read every test in full at gov.uk/check-mot-history.',
  };
}

/** Judges the MOT readings only, so nothing that the owner enters can change it. */
export function getMileageVerdict(readings: MileageReading[]): Verdict {
  const drop = findMileageDrop(readings);
  if (drop) {
    const change = `from ${formatMiles(drop.previous.mileage)} to ${formatMiles(drop.current.mileage)}`;
    return {
      tone: 'error',
      headline: 'Reading fell',
      detail: `It fell ${change} on ${formatDate(drop.current.date)}. That can be a typing mistake, new instruments or clocking.`,
    };
  }
  if (calculateAnnualMileage(readings) === null) {
    return {
      tone: 'neutral',
      headline: 'Too few readings',
      detail: 'There aren’t enough MOT readings to compare.',
    };
  }
  return {
    tone: 'success',
    headline: 'Consistent',
    detail: 'The mileage never fell from one MOT to the next.',
  };
}

export function buildMileageSection(vehicle: PassportVehicle, motTests: MotTestRow[]): SectionContent {
  const readings = getMotReadings(motTests);
  const lastReading = readings.at(-1);
  const figures: Figure[] = [
    {
      label: 'Last MOT reading',
      value: lastReading ? formatMiles(lastReading.mileage) : NOT_RECORDED,
      caption: lastReading && formatDate(lastReading.date),
    },
    {
      label: 'Yearly average',
      value: formatOptional(calculateAnnualMileage(readings), (miles) =>
        formatMiles(Math.round(miles / 100) * 100),
      ),
      caption: 'From MOT readings',
    },
  ];
  if (vehicle.ownerMileage !== null && vehicle.mileageDate !== null) {
    figures.push({
      label: 'Supplied by the owner',
      value: formatMiles(vehicle.ownerMileage),
      caption: formatDate(vehicle.mileageDate),
    });
  }
  return { verdict: getMileageVerdict(readings), figures, chart: buildMileageChart(readings) };
}
