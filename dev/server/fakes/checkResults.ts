// Every figure, garage, lender and recall here is invented.
import type { CheckCode } from '@tickover/contracts/billing';
import type { CheckResult } from '@tickover/contracts/checks';
import type { RegisterRecord } from '@tickover/server/services/vehicleRegister';

const ANNUAL_MILEAGE = 7_500;
const FORECAST_YEAR_COUNT = 6;
const ANNUAL_VALUE_RETENTION = 0.88;

interface CheckedVehicle {
  record: RegisterRecord;
  mileage: number | null;
  currentYear: number;
}

/** An omitted field is not recorded. */
type Results = { [Code in CheckCode]: Partial<CheckResult<Code>> };

const FIXED_RECALL = {
  title: 'Seat belt buckle may not latch',
  isFixed: true,
  reference: 'R/2023/118',
  date: '2023-04-17',
  defect: 'A rear seat belt buckle may release in a collision.',
  remedy: 'Replace the buckle.',
};

const ELECTRIC_SPEC = {
  trim: 'Long Range 64 kWh',
  engine: 'Single electric motor',
  gearbox: 'Single-speed automatic',
  powerBhp: 201,
  torqueNm: 255,
  zeroTo62Seconds: 7.8,
  topSpeedMph: 104,
  co2GramsPerKm: 0,
  lengthMm: 4_420,
  widthMm: 1_825,
  heightMm: 1_570,
  kerbWeightKg: 1_739,
  bootLitres: 475,
};

const COMBUSTION_SPEC = {
  trim: 'Sport Nav, 5 door',
  engine: 'Turbocharged, direct injection',
  gearbox: '6-speed manual',
  powerBhp: 99,
  torqueNm: 170,
  zeroTo62Seconds: 10.5,
  topSpeedMph: 113,
  co2GramsPerKm: 107,
  lengthMm: 4_040,
  widthMm: 1_735,
  heightMm: 1_476,
  kerbWeightKg: 1_164,
  bootLitres: 292,
};

function isElectric({ record }: CheckedVehicle): boolean {
  return record.fuel === 'ELECTRICITY';
}

/** Rounded to £50. */
function estimateValueGbpPence(vehicle: CheckedVehicle, year: number, factor = 1): number {
  const newPriceGbpPence = isElectric(vehicle) ? 3_300_000 : 2_300_000;
  const valueGbpPence = newPriceGbpPence * factor * ANNUAL_VALUE_RETENTION ** (year - vehicle.record.year);
  return Math.round(valueGbpPence / 5_000) * 5_000;
}

function buildServices({ record, mileage, currentYear }: CheckedVehicle) {
  const ageYears = Math.max(1, currentYear - record.year);
  const annualMileage = mileage === null ? ANNUAL_MILEAGE : mileage / ageYears;
  return Array.from({ length: ageYears - 1 }, (_, index) => ({
    date: `${record.year + index + 1}-03-${10 + ((index * 7) % 18)}`,
    mileage: Math.round(annualMileage * (index + 1)),
    garage: index < 3 ? 'Thames Valley Motors' : 'Caversham Auto Centre',
    work: index % 2 === 0 ? ['Interim service', 'Pollen filter'] : ['Full service', 'Brake fluid'],
  }));
}

function buildPrices(vehicle: CheckedVehicle, conditionFactor: number) {
  const estimatePrice = (factor: number) =>
    estimateValueGbpPence(vehicle, vehicle.currentYear, conditionFactor * factor);
  return {
    mileage: vehicle.mileage,
    tradeGbpPence: estimatePrice(0.86),
    privateGbpPence: estimatePrice(1),
    dealerGbpPence: estimatePrice(1.12),
  };
}

function buildForecast(vehicle: CheckedVehicle, maintenanceGbpPence: number) {
  const years = Array.from({ length: FORECAST_YEAR_COUNT }, (_, index) => {
    const year = vehicle.currentYear + index;
    const costsGbpPence = {
      depreciation: estimateValueGbpPence(vehicle, year) - estimateValueGbpPence(vehicle, year + 1),
      energy: (isElectric(vehicle) ? 48_000 : 102_000) + index * 2_000,
      insurance: 56_000 - index * 1_000,
      maintenance: Math.round(maintenanceGbpPence * (1 + index * 0.1 + (index % 2) * 0.5)),
      tax: 19_500 + index * 500,
    };
    return { year, costsGbpPence };
  });
  return { annualMileage: ANNUAL_MILEAGE, years };
}

export function buildCleanResults(vehicle: CheckedVehicle): Results {
  return {
    history: { writeOffs: [], thefts: [], financeAgreements: [], imports: [] },
    service: { services: buildServices(vehicle) },
    valuation: {
      ...buildPrices(vehicle, 1),
      similarListingCount: 214,
      averageDaysToSell: 23,
      annualChangePercent: -4.2,
    },
    runningCost: buildForecast(vehicle, 34_000),
    evRange: {
      officialRangeMiles: 285,
      usableBatteryKwh: 64.8,
      batteryHealthPercent: 95,
      summerRangeMiles: { city: 322, mixed: 262, motorway: 214 },
      winterRangeMiles: { city: 228, mixed: 198, motorway: 168 },
    },
    recall: { recalls: isElectric(vehicle) ? [] : [FIXED_RECALL] },
    spec: {
      ...(isElectric(vehicle) ? ELECTRIC_SPEC : COMBUSTION_SPEC),
      vin: 'ZZZTK0VER00481516',
      drive: 'Front-wheel drive',
      seatCount: 5,
      standardEquipment: ['Climate control', 'Cruise control', 'Satellite navigation', 'Lane-keeping assist'],
      factoryOptions: ['Heated front seats', 'Rear parking camera', 'Metallic paint'],
    },
  };
}

export function buildTroubledResults(vehicle: CheckedVehicle): Results {
  const { record, currentYear } = vehicle;
  return {
    history: {
      writeOffs: [{ category: 'S', date: `${currentYear - 3}-11-02`, damage: 'Front and nearside' }],
      thefts: [{ date: `${currentYear - 1}-06-19`, policeForce: 'Thames Valley Police' }],
      financeAgreements: [
        {
          type: 'Hire purchase',
          lender: 'Kennet Motor Finance',
          date: `${currentYear - 2}-02-08`,
          agreementNumber: 'KMF-7730-5512',
        },
      ],
      imports: [{ date: `${record.year + 1}-01-21`, country: 'Japan' }],
    },
    service: { services: buildServices(vehicle).slice(0, 2) },
    valuation: {
      ...buildPrices(vehicle, 0.65),
      similarListingCount: 37,
      averageDaysToSell: 71,
      annualChangePercent: -16.5,
    },
    runningCost: buildForecast(vehicle, 118_000),
    evRange: {
      officialRangeMiles: 28,
      usableBatteryKwh: 11,
      batteryHealthPercent: 68,
      summerRangeMiles: { city: 21, mixed: 18, motorway: 14 },
      winterRangeMiles: { city: 14, mixed: 12, motorway: 10 },
    },
    recall: {
      recalls: [
        FIXED_RECALL,
        {
          title: 'Coolant leak could cause a fire',
          isFixed: false,
          reference: 'R/2025/342',
          date: '2025-09-08',
          defect: 'Coolant can leak onto hot engine parts and, in rare cases, ignite.',
          remedy: 'Inspect the cooler and replace it if it leaks.',
        },
      ],
    },
    spec: {
      ...buildCleanResults(vehicle).spec,
      trim: 'Japanese market model',
      co2GramsPerKm: null,
      factoryOptions: [],
    },
  };
}

export function buildSparseResults(vehicle: CheckedVehicle): Results {
  const partialYears = buildForecast(vehicle, 0).years.map(({ year, costsGbpPence }) => ({
    year,
    costsGbpPence: { ...costsGbpPence, depreciation: null, insurance: null, maintenance: null },
  }));
  return {
    history: { thefts: [], imports: [] },
    service: {},
    valuation: { similarListingCount: 2 },
    runningCost: { years: partialYears },
    evRange: { officialRangeMiles: 124 },
    recall: {},
    spec: { drive: 'Rear-wheel drive', seatCount: 4 },
  };
}
