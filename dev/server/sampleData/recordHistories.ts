import type { FuelCategory, WorkItem } from '@tickover/contracts/records';
import type { ScheduleItem } from '@tickover/contracts/schedule';
import type { RecordValues } from '@tickover/server/modules/records/tables';

import { DEFECTS } from '../fakes/motHistory';

export interface SampleExpense extends Omit<RecordValues, 'date' | 'mileage'> {
  daysAgo: number;
  /** The text of an advisory on the newest MOT test. */
  fixedAdvisory?: string;
  hasReceipt?: boolean;
}

interface Supplier {
  name: string;
  unitPricePence: number;
}

export interface SampleFuelLog {
  category: FuelCategory;
  intervalDays: number;
  /** Per litre or kWh, averaged over a year. */
  milesPerUnit: number;
  /** The fraction by which economy rises in summer and falls in winter. */
  seasonalVariation: number;
  /** Used in turn. */
  suppliers: [Supplier, ...Supplier[]];
}

interface SampleHistory {
  expenses: SampleExpense[];
  fuelLog: SampleFuelLog;
  schedule: Pick<ScheduleItem, 'task' | 'intervalMonths' | 'intervalMiles'>[];
}

function buildExpense(
  daysAgo: number,
  category: SampleExpense['category'],
  costGbpPence: number,
  garage: string,
  workItems: WorkItem[] = [],
): SampleExpense {
  return { daysAgo, category, costGbpPence, garage, workItems };
}

const LOCAL_GARAGE = 'Kennet Motors';
const TYRE_FITTER = 'Abbey Tyres';
const EV_GARAGE = 'Thameside EV Centre';

export const SAMPLE_HISTORIES: Record<string, SampleHistory> = {
  AB18CDE: {
    expenses: [
      {
        ...buildExpense(2, 'repair', 38_50, LOCAL_GARAGE, ['wipers', 'bulbs']),
        notes: 'Nearside dipped beam and both front blades.',
      },
      buildExpense(58, 'repair', 129_00, LOCAL_GARAGE, ['battery']),
      { ...buildExpense(104, 'other', 45_00, 'Borough council'), notes: 'Parking permit' },
      buildExpense(160, 'tax', 195_00, 'DVLA'),
      buildExpense(222, 'insurance', 486_20, 'Harbour Mutual'),
      {
        ...buildExpense(271, 'tyres', 196_00, TYRE_FITTER, ['frontTyres', 'wheelAlignment']),
        notes: '195/55 R16. Tracking was out on the nearside.',
        fixedAdvisory: DEFECTS.wornTyre.text,
      },
      {
        ...buildExpense(303, 'service', 189_00, LOCAL_GARAGE, ['oilAndFilter', 'airFilter']),
        notes: 'Book stamped. Front pads have about 5 mm left.',
        hasReceipt: true,
      },
      buildExpense(348, 'mot', 49_00, LOCAL_GARAGE),
      buildExpense(525, 'tax', 195_00, 'DVLA'),
      buildExpense(587, 'insurance', 531_75, 'Harbour Mutual'),
      buildExpense(670, 'service', 159_00, LOCAL_GARAGE, ['oilAndFilter', 'cabinFilter']),
      {
        ...buildExpense(717, 'repair', 342_60, LOCAL_GARAGE, ['suspension', 'rearTyres', 'brakeFluid']),
        notes: 'Coil spring and one tyre, for the MOT retest.',
      },
      buildExpense(717, 'mot', 45_00, LOCAL_GARAGE),
      buildExpense(890, 'tax', 190_00, 'DVLA'),
      buildExpense(952, 'insurance', 574_10, 'Harbour Mutual'),
      buildExpense(1_034, 'service', 364_00, LOCAL_GARAGE, ['oilAndFilter', 'brakePads', 'brakeDiscs']),
      buildExpense(1_087, 'mot', 45_00, LOCAL_GARAGE),
    ],
    fuelLog: {
      category: 'fuel',
      intervalDays: 17,
      milesPerUnit: 9.9,
      seasonalVariation: 0.06,
      suppliers: [
        { name: 'Oxford Road Fuels', unitPricePence: 136.9 },
        { name: 'Caversham Services', unitPricePence: 139.9 },
        { name: 'Oxford Road Fuels', unitPricePence: 134.7 },
        { name: 'Bath Road Forecourt', unitPricePence: 143.9 },
      ],
    },
    schedule: [
      { task: 'service', intervalMonths: 12, intervalMiles: 12_000 },
      { task: 'brakeFluid', intervalMonths: 24, intervalMiles: null },
      { task: 'timingBelt', intervalMonths: 120, intervalMiles: 100_000 },
    ],
  },
  EV22TKO: {
    expenses: [
      buildExpense(41, 'tyres', 28_00, TYRE_FITTER, ['punctureRepair']),
      buildExpense(99, 'tax', 195_00, 'DVLA'),
      buildExpense(114, 'insurance', 642_80, 'Northgate Cover'),
      buildExpense(142, 'mot', 54_85, EV_GARAGE),
      buildExpense(142, 'service', 229_00, EV_GARAGE, ['brakeFluid', 'cabinFilter']),
      buildExpense(402, 'tyres', 298_00, TYRE_FITTER, ['frontTyres']),
      buildExpense(464, 'tax', 195_00, 'DVLA'),
      buildExpense(479, 'insurance', 701_35, 'Northgate Cover'),
      buildExpense(511, 'mot', 54_85, EV_GARAGE),
      buildExpense(511, 'service', 109_00, EV_GARAGE, ['tyreRotation']),
      buildExpense(844, 'insurance', 768_90, 'Northgate Cover'),
      buildExpense(872, 'service', 215_00, EV_GARAGE, ['brakeFluid', 'cabinFilter']),
    ],
    fuelLog: {
      category: 'charging',
      intervalDays: 7,
      milesPerUnit: 3.8,
      seasonalVariation: 0.13,
      suppliers: [
        { name: 'Home', unitPricePence: 8.5 },
        { name: 'Home', unitPricePence: 8.5 },
        { name: 'Work', unitPricePence: 25 },
        { name: 'Home', unitPricePence: 8.5 },
        { name: 'Motorway services', unitPricePence: 79 },
      ],
    },
    schedule: [
      { task: 'service', intervalMonths: 12, intervalMiles: 10_000 },
      { task: 'brakeFluid', intervalMonths: 24, intervalMiles: null },
    ],
  },
};
