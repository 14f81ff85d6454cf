import { describe, expect, it } from 'vitest';

import { parseImport } from './parseImport';

/** Dates the rows one a day from 14 March 2024. */
function parseSheet(header, ...rows) {
  const lines = [`Date,${header}`, ...rows.map((row, index) => `${14 + index}/03/2024,${row}`)];
  return parseImport(Buffer.from(lines.join('\n')), {}, { today: '2027-01-08', motTests: [] });
}

function listValues({ records }, key) {
  return records.map((record) => record[key]);
}

describe('costs', () => {
  it.each([
    ['Net,VAT,Gross', '£200,£40,£240'],
    ['Total ex VAT,Cost inc VAT', '200,240'],
    ['Net,VAT', '£200,£40'],
    ['Parts cost,Labour cost', '110,130'],
    ['Parts,Labour,Net,VAT', '80,120,200,40'],
    ['Parts,Labour,Total', '£80,£120,£240'],
  ])('reads the whole bill from %s', (header, row) => {
    expect(listValues(parseSheet(header, row), 'costGbpPence')).toEqual([240_00]);
  });

  it.each([
    ['oldest first', ['200,200', '50,250', '100,350']],
    ['newest first', ['200,350', '50,150', '100,100']],
  ])('ignores a running total in a file that is %s', (_, rows) => {
    expect(listValues(parseSheet('Cost,Total', ...rows), 'costGbpPence')).toEqual([200_00, 50_00, 100_00]);
  });

  it('reads "Price" beside "Cost" as the unit price of a fuel log', () => {
    const parsed = parseSheet('Litres,Price,Cost', '40,139.9,55.96', '30,143.9,');

    expect(listValues(parsed, 'costGbpPence')).toEqual([55_96, 43_17]);
  });
});

describe('a column for each category', () => {
  it.each([
    ['Servicing,MOT,Insurance', '£219.00,£54.85,£0.00'],
    ['Servicing,MOT,Total', '219,54.85,273.85'],
  ])('gives a record for each amount under %s', (header, row) => {
    expect(parseSheet(header, row).records).toMatchObject([
      { category: 'service', costGbpPence: 219_00 },
      { category: 'mot', costGbpPence: 54_85 },
    ]);
  });

  it("gives a row's litres only to its fuel", () => {
    const parsed = parseSheet('Litres,Fuel,Parking', '40,£55.96,£4.00');

    expect(listValues(parsed, 'litres')).toEqual([40, null]);
  });

  it('uses the total when the columns do not add up to it', () => {
    expect(listValues(parseSheet('Service,MOT,Cost', '1,1,273.85'), 'costGbpPence')).toEqual([273_85]);
  });

  it('reports a bad row once', () => {
    expect(parseSheet('Mileage,Service,MOT', '47k,219,54.85').problems).toHaveLength(1);
  });
});

describe('mileage', () => {
  it.each(['Start mileage,End mileage', 'Previous reading,Current reading'])(
    'is the second column of %s',
    (header) => {
      expect(listValues(parseSheet(header, '31204,31610'), 'mileage')).toEqual([31_610]);
    },
  );

  it('is unknown when the column holds trip distances', () => {
    expect(listValues(parseSheet('Mileage', '412', '388', '420'), 'mileage')).toEqual([null, null, null]);
  });

  it("is kept when the column holds a new car's readings", () => {
    expect(listValues(parseSheet('Mileage', '12', '388', '790'), 'mileage')).toEqual([12, 388, 790]);
  });
});

describe('descriptions', () => {
  it.each([
    ['Air con service', 'repair'],
    ['Gearbox oil change', 'repair'],
    ['Air con regas and full service', 'service'],
    ['Interim', 'service'],
    ['Front discs & pads', 'repair'],
    ['Puncture repair', 'tyres'],
    ['Road fund licence', 'tax'],
  ])('categorizes "%s" as %s', (description, expected) => {
    expect(listValues(parseSheet('Work done', description), 'category')).toEqual([expected]);
  });

  it.each([
    ['Cambelt and water pump', ['timingBelt', 'waterPump']],
    ['Full service inc. brake fluid change', ['brakeFluid']],
    ['Oil & filter + new wipers', ['oilAndFilter', 'wipers']],
    ['Checked tyres and brake fluid', []],
    ['Service (cambelt due next year)', []],
    ['Timing belt cover', []],
  ])('finds the work items of "%s"', (description, expected) => {
    expect(listValues(parseSheet('Work done', description), 'workItems')).toEqual([expected]);
  });

  it.each(['AdBlue', 'Oil change'])('does not count litres of %s as fuel', (type) => {
    expect(listValues(parseSheet('Type,Litres,Cost', `${type},10,15`), 'litres')).toEqual([null]);
  });

  it('reads the garage from "Carried out by"', () => {
    const parsed = parseSheet('Work carried out,Carried out by', 'Clutch,Kennet Motors');

    expect(listValues(parsed, 'garage')).toEqual(['Kennet Motors']);
  });
});

it('skips the rows in which only formulas were filled down', () => {
  expect(parseSheet('Litres,Cost,MPG', '40,55.96,45.1\n,,0.00,#DIV/0!').problems).toEqual([]);
});
