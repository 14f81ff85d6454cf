import type { Connector, ConnectorType, OpeningHours } from '@tickover/contracts/providers';

import type { ProviderValues } from '../../tables';
import { SkippedRowError } from '../fileReport';
import { ALL_DAY, formatAddress, formatName, parseOpeningPeriod, WEEKDAYS } from '../parseFields';
import { isWithinUk, parseCoordinates } from '../positions';
import { parseOrSkipRow, type ParsedProvider, type SeedFile } from '../seedFile';
import { readOcpiObjects } from './readOcpiObjects';
import type { EnergyTariff } from './readTariffs';
import {
  buildOcpiKey,
  describeInvalidObject,
  locationSchema,
  type OcpiConnector,
  type OcpiLocation,
} from './schemas';

const MAX_POWER_KW = 1_500;
const MAX_LINE_TO_NEUTRAL_VOLTAGE = 300;
const PHASE_COUNTS: Record<string, number> = { AC_2_PHASE: 2, AC_2_PHASE_SPLIT: 2, AC_3_PHASE: 3 };
const CONNECTOR_TYPE_BY_STANDARD = new Map<string, ConnectorType>([
  ['IEC_62196_T2_COMBO', 'ccs'],
  ['IEC_62196_T2', 'type2'],
  ['CHADEMO', 'chademo'],
  ['IEC_62196_T1', 'type1'],
  ['DOMESTIC_G', 'threePin'],
]);

type TariffsByKey = Map<string, EnergyTariff>;

function getPowerKw(connector: OcpiConnector): number | null {
  const phaseCount = PHASE_COUNTS[connector.power_type] ?? 1;
  const voltage = connector.max_voltage ?? 0;
  // OCPI asks for the line-to-neutral voltage, but 400 V on three phases can only be line-to-line.
  const phaseVoltage =
    phaseCount === 3 && voltage > MAX_LINE_TO_NEUTRAL_VOLTAGE ? voltage / Math.sqrt(3) : voltage;
  const watts = connector.max_electric_power || phaseVoltage * (connector.max_amperage ?? 0) * phaseCount;

  const powerKw = Math.round(watts / 1000);
  return powerKw > 0 && powerKw <= MAX_POWER_KW ? powerKw : null;
}

function getPencePerKwh(
  location: OcpiLocation,
  connector: OcpiConnector,
  tariffByKey: TariffsByKey,
): number | null {
  const tariffs = (connector.tariff_ids ?? []).flatMap(
    (id) => tariffByKey.get(buildOcpiKey({ ...location, id })) ?? [],
  );
  if (tariffs.length === 0) return null;
  return (
    tariffs.find(({ isAdHoc }) => isAdHoc)?.pencePerKwh ??
    Math.max(...tariffs.map(({ pencePerKwh }) => pencePerKwh))
  );
}

function groupConnectors(location: OcpiLocation, tariffByKey: TariffsByKey): Connector[] {
  const installedEvses = (location.evses ?? []).filter(
    ({ status }) => status !== 'REMOVED' && status !== 'PLANNED',
  );
  const groups = new Map<string, Connector>();

  for (const connector of installedEvses.flatMap((evse) => evse.connectors)) {
    const type = CONNECTOR_TYPE_BY_STANDARD.get(connector.standard) ?? 'other';
    const powerKw = getPowerKw(connector);
    const pencePerKwh = getPencePerKwh(location, connector, tariffByKey);
    const key = [type, powerKw, pencePerKwh].join();
    groups.set(key, { type, powerKw, pencePerKwh, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].sort((first, second) => (second.powerKw ?? 0) - (first.powerKw ?? 0));
}

/** A day with several periods runs from the start of the first to the end of the last. */
function parseOpeningHours({ opening_times: openingTimes }: OcpiLocation): OpeningHours | null {
  if (openingTimes?.twentyfourseven) return WEEKDAYS.map(() => ALL_DAY);

  const periods = openingTimes?.regular_hours?.toSorted((first, second) =>
    first.period_begin.localeCompare(second.period_begin),
  );
  if (!periods?.length) return null;

  return WEEKDAYS.map((_, index) => {
    const dayPeriods = periods.filter(({ weekday }) => weekday === index + 1);
    return parseOpeningPeriod(dayPeriods[0]?.period_begin ?? '', dayPeriods.at(-1)?.period_end ?? '');
  });
}

function parseLocation(value: unknown, tariffByKey: TariffsByKey): ProviderValues {
  const { data: location, error } = locationSchema.safeParse(value);
  if (error) throw new SkippedRowError(describeInvalidObject(error));
  if (!location.publish) throw new SkippedRowError('publish is false');

  const coordinates = parseCoordinates(location.coordinates.latitude, location.coordinates.longitude);
  if (!coordinates || (location.country === 'GBR' && !isWithinUk(coordinates))) {
    throw new SkippedRowError('impossible position');
  }

  const connectors = groupConnectors(location, tariffByKey);
  if (connectors.length === 0) throw new SkippedRowError('no installed connector');

  return {
    ...coordinates,
    externalId: buildOcpiKey(location),
    kind: 'charging',
    name: formatName(location.name || location.address),
    brand: location.operator?.name ?? null,
    address: formatAddress([location.address, location.city], location.postal_code ?? ''),
    openingHours: parseOpeningHours(location),
    connectors,
  };
}

export async function* readLocations(
  { path, report }: SeedFile,
  tariffByKey: TariffsByKey,
): AsyncGenerator<ParsedProvider> {
  for await (const { rowNumber, value } of readOcpiObjects(path)) {
    const provider = parseOrSkipRow(report, rowNumber, () => parseLocation(value, tariffByKey));
    if (!provider) continue;

    if (provider.connectors?.some(({ pencePerKwh }) => pencePerKwh === null)) {
      report.addCorrection(rowNumber, 'no price for a connector, because none of its tariffs was loaded');
    }
    yield { rowNumber, provider };
  }
}
