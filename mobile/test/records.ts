import type { CostSummary } from '@tickover/contracts/costs';
import { calculateEconomy, type Fill, type FuelEconomy } from '@tickover/contracts/fuel';
import type { RecordOverview, VehicleRecord } from '@tickover/contracts/records';
import type { ScheduleItem, ServiceDeadline } from '@tickover/contracts/schedule';

import { buildPage, buildVehicle, VEHICLE_ID } from './builders';
import type { FakeApi } from './FakeApi';
import { createTestApp } from './renderApp';

export const VEHICLE_PATH = `/v1/vehicles/${VEHICLE_ID}`;

export function buildRecord(overrides: Partial<VehicleRecord> = {}): VehicleRecord {
  return {
    id: 'record-1',
    vehicleId: VEHICLE_ID,
    category: 'service',
    date: '2026-11-02',
    mileage: 52_900,
    costGbpPence: 18_900,
    garage: 'Kennet Motors',
    workItems: [],
    fixedAdvisories: [],
    notes: '',
    litres: null,
    kwh: null,
    isFullTank: false,
    hasMissedFill: false,
    ...overrides,
  };
}

export function buildRecordOverview(overrides: Partial<RecordOverview> = {}): RecordOverview {
  return { newestReading: null, fixedAdvisories: [], receipts: [], ...overrides };
}

export function buildServiceDeadline(overrides: Partial<ServiceDeadline> = {}): ServiceDeadline {
  return { task: 'service', dueDate: '2027-11-02', dueMileage: null, isDueByMileage: false, ...overrides };
}

export function buildScheduleItem(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return {
    ...buildServiceDeadline(),
    intervalMonths: 12,
    intervalMiles: null,
    baselineDate: null,
    baselineMileage: null,
    lastDoneSource: 'record',
    lastDoneDate: '2026-11-02',
    lastDoneMileage: null,
    ...overrides,
  };
}

export function buildFuelEconomy(fills: Fill[] = []): FuelEconomy {
  const fuel = calculateEconomy(fills, { category: 'fuel', isPlugInHybrid: false });
  const charging = calculateEconomy([], { category: 'charging', isPlugInHybrid: false });
  return { averageMpg: fuel.average, averageMilesPerKwh: null, fuel, charging };
}

export function buildCostSummary(overrides: Partial<CostSummary> = {}): CostSummary {
  return {
    totalGbpPence: 0,
    categories: [],
    months: [],
    monthlyAverageGbpPence: null,
    distanceMiles: null,
    costPerMilePence: null,
    ...overrides,
  };
}

/** Scripts every request that the Records tab of `buildVehicle()` makes. */
export function respondWithRecords(api: FakeApi, records: VehicleRecord[] = []): void {
  api.respond(`GET ${VEHICLE_PATH}/records`, buildPage(records));
  api.respond(`GET ${VEHICLE_PATH}/record-overview`, buildRecordOverview());
  api.respond(`GET ${VEHICLE_PATH}/fuel-economy`, buildFuelEconomy());
  api.respond(`GET ${VEHICLE_PATH}/costs`, buildCostSummary());
  api.respond(`GET ${VEHICLE_PATH}/schedule-items`, buildPage([]));
}

export function createAppWithRecords(records: VehicleRecord[] = [], vehicle = buildVehicle()) {
  const app = createTestApp({ vehicles: [vehicle] });
  respondWithRecords(app.api, records);
  return app;
}
