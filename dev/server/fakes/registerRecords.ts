import { addDaysToDate, addMonthsToDate, type IsoDate } from '@tickover/contracts/common';
import type { RegisterRecord } from '@tickover/server/services/vehicleRegister';

import { buildMotHistory, DEFECTS } from './motHistory';

/** Tax is always due on the first day of a month. */
function getMonthStart(today: IsoDate, monthOffset: number): IsoDate {
  return addMonthsToDate(`${today.slice(0, 7)}-01`, monthOffset);
}

/** The record for a registration that a test creates. A null `motDue` gives it no MOT history. */
export function buildDefaultRecord(
  today: IsoDate,
  motDue: IsoDate | null = addDaysToDate(today, 200),
): RegisterRecord {
  return {
    make: 'FORD',
    model: 'FOCUS',
    colour: 'BLUE',
    year: 2017,
    fuel: 'PETROL',
    bodyStyle: 'hatchback',
    firstRegistered: '2017-05-12',
    taxStatus: 'taxed',
    taxDue: getMonthStart(today, 10),
    motTests: motDue ? buildMotHistory(motDue, [{ odometer: 52_000 }, { odometer: 44_000 }]) : [],
  };
}

/** Invented vehicles by registration, with dates relative to `today`. */
export function buildRegisterRecords(today: IsoDate): Record<string, RegisterRecord> {
  const previousYear = Number(today.slice(0, 4)) - 1;

  return {
    // MOT due in 20 days.
    AB12CDE: {
      make: 'VOLKSWAGEN',
      model: 'GOLF',
      colour: 'BLUE',
      year: 2012,
      fuel: 'PETROL',
      bodyStyle: 'hatchback',
      engineCapacityCc: 1390,
      euroStatus: 'EURO 5',
      firstRegistered: '2012-04-18',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 5),
      motTests: buildMotHistory(addDaysToDate(today, 20), [
        { odometer: 88_410, defects: [DEFECTS.wornBrakeDiscs, DEFECTS.oilLeak] },
        { odometer: 81_950, defects: [DEFECTS.oilLeak] },
        { odometer: 75_120, failureDefects: [DEFECTS.headlampAim] },
        { odometer: 68_300 },
      ]),
    },
    // MOT due in 20 days, a recurring advisory, and a fail then a pass on one day.
    AB18CDE: {
      make: 'FORD',
      model: 'FIESTA',
      colour: 'RED',
      year: 2018,
      fuel: 'PETROL',
      bodyStyle: 'hatchback',
      engineCapacityCc: 998,
      euroStatus: 'EURO 6',
      firstRegistered: '2018-03-09',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 7),
      motTests: buildMotHistory(addDaysToDate(today, 20), [
        { odometer: 47_671, defects: [DEFECTS.corrodedBrakePipe, DEFECTS.wornTyre] },
        {
          odometer: 40_890,
          defects: [DEFECTS.corrodedBrakePipe, DEFECTS.plateLamp],
          failureDefects: [DEFECTS.exposedCords, DEFECTS.brokenSpring],
        },
        { odometer: 34_215, defects: [DEFECTS.corrodedBrakePipe] },
        { odometer: 27_480, defects: [DEFECTS.wornBrakeDiscs] },
        { odometer: 20_930 },
        { odometer: 15_260 },
      ]),
    },
    // Electric, with everything up to date.
    EV22TKO: {
      make: 'KIA',
      model: 'NIRO',
      colour: 'SILVER',
      year: 2022,
      fuel: 'ELECTRICITY',
      bodyStyle: 'suv',
      firstRegistered: '2022-08-22',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 9),
      motTests: buildMotHistory(addDaysToDate(today, 226), [
        { odometer: 33_840, defects: [DEFECTS.undertray] },
        { odometer: 25_310 },
      ]),
    },
    // A plug-in hybrid.
    PH69EVV: {
      make: 'MITSUBISHI',
      model: 'OUTLANDER PHEV',
      colour: 'WHITE',
      year: 2019,
      fuel: 'HYBRID ELECTRIC',
      isPlugIn: true,
      bodyStyle: 'suv',
      engineCapacityCc: 2360,
      euroStatus: 'EURO 6d',
      firstRegistered: '2019-10-04',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 1),
      motTests: buildMotHistory(addDaysToDate(today, 270), [
        { odometer: 58_120 },
        { odometer: 49_700 },
        { odometer: 41_050 },
      ]),
    },
    // The fake answers slowly for this registration.
    SL04OWW: {
      make: 'TOYOTA',
      model: 'YARIS',
      colour: 'YELLOW',
      year: 2004,
      fuel: 'PETROL',
      bodyStyle: 'hatchback',
      engineCapacityCc: 998,
      firstRegistered: '2004-06-11',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 4),
      motTests: buildMotHistory(addDaysToDate(today, 150), [{ odometer: 71_200 }, { odometer: 68_950 }]),
    },
    // MOT expired.
    EX14MOT: {
      make: 'VAUXHALL',
      model: 'ASTRA',
      colour: 'GREY',
      year: 2014,
      fuel: 'DIESEL',
      bodyStyle: 'estate',
      engineCapacityCc: 1686,
      euroStatus: 'EURO 5',
      firstRegistered: '2014-05-27',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 3),
      motTests: buildMotHistory(addDaysToDate(today, -12), [
        { odometer: 118_300, defects: [DEFECTS.oilLeak, DEFECTS.wornTyre] },
        { odometer: 106_750 },
        { odometer: 94_100 },
      ]),
    },
    // SORN.
    SO09RNN: {
      make: 'LAND ROVER',
      model: 'FREELANDER',
      colour: 'GREEN',
      year: 2009,
      fuel: 'DIESEL',
      bodyStyle: 'suv',
      engineCapacityCc: 2179,
      firstRegistered: '2009-07-02',
      taxStatus: 'sorn',
      motTests: buildMotHistory(addDaysToDate(today, 95), [
        { odometer: 142_600, defects: [DEFECTS.corrodedBrakePipe] },
        { odometer: 140_150 },
      ]),
    },
    // Untaxed.
    UN16TAX: {
      make: 'FORD',
      model: 'TRANSIT CUSTOM',
      colour: 'WHITE',
      year: 2016,
      fuel: 'DIESEL',
      bodyStyle: 'van',
      engineCapacityCc: 2198,
      euroStatus: 'EURO 5',
      firstRegistered: '2016-03-21',
      taxStatus: 'untaxed',
      taxDue: getMonthStart(today, -1),
      motTests: buildMotHistory(addDaysToDate(today, 130), [
        { odometer: 131_900 },
        { odometer: 117_400 },
        { odometer: 101_250 },
      ]),
    },
    // Under three years old, on a private plate; only the month of registration is known.
    NE11WCR: {
      make: 'MG',
      model: 'ZS',
      colour: 'ORANGE',
      year: previousYear,
      fuel: 'PETROL',
      bodyStyle: 'suv',
      engineCapacityCc: 1498,
      euroStatus: 'EURO 6d',
      firstRegistered: `${previousYear}-03`,
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 6),
      motTests: [],
    },
    // The mileage falls between two tests.
    LO15WER: {
      make: 'BMW',
      model: '320D',
      colour: 'BLACK',
      year: 2015,
      fuel: 'DIESEL',
      bodyStyle: 'saloon',
      engineCapacityCc: 1995,
      firstRegistered: '2015-06-15',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 8),
      motTests: buildMotHistory(addDaysToDate(today, 180), [
        { odometer: 79_400 },
        { odometer: 68_200 },
        { odometer: 112_850 },
        { odometer: 96_300 },
        { odometer: 78_900 },
      ]),
    },
    // An import with readings in kilometres.
    KM13JPN: {
      make: 'TOYOTA',
      model: 'PRIUS',
      colour: 'WHITE',
      year: 2013,
      fuel: 'HYBRID ELECTRIC',
      bodyStyle: 'hatchback',
      engineCapacityCc: 1797,
      firstRegistered: '2013-08-01',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 10),
      motTests: buildMotHistory(
        addDaysToDate(today, 75),
        [{ odometer: 164_200 }, { odometer: 149_800 }, { odometer: 133_500 }],
        'km',
      ),
    },
    // Over 40 years old, with no MOT details held.
    MGB472K: {
      make: 'MG',
      model: 'B GT',
      colour: 'BLUE',
      year: 1972,
      fuel: 'PETROL',
      engineCapacityCc: 1798,
      firstRegistered: '1972-02-14',
      taxStatus: 'taxed',
      taxDue: getMonthStart(today, 11),
      motTests: [],
    },
  };
}
