import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { parseImport } from './parseImport';

const UK_SHEET = `Date,Mileage,Type,Garage,Litres,Pence per litre,Cost,Notes
14/03/2024,"47,671",Petrol,Total,41.25,139.9,,Café stop
02/04/2024,"48,102",Service,Kennet Motors,,,"£1,248.75",
`;

const FUELLY_HEADER = 'car_name, odometer, miles, litres, price, fuelup_date, missed_fuelup, partial_fuelup';

function parseContent(content, options = {}) {
  return parseImport(Buffer.from(content), options, { today: '2027-01-08', motTests: [] });
}

function parseRow(header, row, options = {}) {
  return parseContent(`Date,${header}\n14/03/2024,${row}`, options);
}

function listUnansweredNames({ questions }) {
  return questions.filter(({ needsAnswer }) => needsAnswer).map(({ name }) => name);
}

function buildFuelioExport({ vehicle = '1,0,100', fills = '', costs = '' }) {
  return `"## Vehicle"\nDistUnit,FuelUnit,Tank1Type\n${vehicle}
"## Log"\nData,Odo (mi),Fuel (litres),Full,Price (optional),TankNumber\n${fills}
"## CostCategories"\nCostTypeID,Name\n31,Insurance
"## Costs"\nCostTitle,Date,Odo,CostTypeID,Cost,isTemplate\n${costs}`;
}

describe('a UK spreadsheet', () => {
  it('is read with its day-first dates, grouped mileage, pound signs and prices in pence', () => {
    expect(parseContent(UK_SHEET).records).toMatchObject([
      {
        category: 'fuel',
        date: '2024-03-14',
        mileage: 47_671,
        litres: 41.25,
        costGbpPence: 57_71,
        notes: 'Café stop',
      },
      {
        category: 'service',
        date: '2024-04-02',
        mileage: 48_102,
        costGbpPence: 1248_75,
        garage: 'Kennet Motors',
      },
    ]);
  });

  it('needs no answers', () => {
    expect(listUnansweredNames(parseContent(UK_SHEET))).toEqual([]);
  });

  it.each([
    ['a BOM', `\uFEFF${UK_SHEET}`],
    ['Windows-1252', iconv.encode(UK_SHEET, 'windows-1252')],
    ['CRLF', UK_SHEET.replaceAll('\n', '\r\n')],
    ['title rows', `Fiesta costs,,\nExported,08/01/2027\n\n${UK_SHEET}`],
    ['empty rows', UK_SHEET.replaceAll('\n', '\n,,,\n\n')],
    ['a million trailing empty rows', UK_SHEET + ',,,\n'.repeat(1_000_000)],
    ['a total row', `${UK_SHEET}Total,,,,,,"£1,306.46",`],
    ['a repeated header', UK_SHEET + UK_SHEET.split('\n')[0]],
    ['month names', UK_SHEET.replace('14/03/2024', '14-Mar-24').replace('02/04/2024', '2 April 2024')],
    [
      'semicolons and decimal commas',
      `DATE;MILEAGE;TYPE;GARAGE;LITRES;PENCE PER LITRE;COST;NOTES
      14.03.2024;47.671;Petrol;Total;41,25;139,9;;Café stop
      02.04.2024;48.102;Service;Kennet Motors;;;1.248,75;`,
    ],
  ])('gives the same records with %s', (_, content) => {
    expect(parseContent(content)).toMatchObject({ records: parseContent(UK_SHEET).records, problems: [] });
  });
});

describe("other apps' exports", () => {
  it("multiplies Fuelly's price by the quantity", () => {
    const { records } = parseContent(`${FUELLY_HEADER}\nGolf,50100.0,300,40,1.459,2024-03-14,0,1`);

    expect(records).toMatchObject([{ mileage: 50_100, costGbpPence: 58_36, isFullTank: false }]);
  });

  it('reads only the chosen vehicle of a Fuelly export', () => {
    const content = `${FUELLY_HEADER}\nGolf,50100,0,40,1.4,2024-03-14,0,0\npolo,900,0,30,1.4,2024-03-15,0,0`;

    expect(parseContent(content, { vehicleName: 'Polo' }).records).toMatchObject([{ mileage: 900 }]);
  });

  it("reads Fuelio's fills and costs", () => {
    const content = buildFuelioExport({
      fills: '2024-03-14 16:01,50100.0,40.125,1,58.54,1',
      costs: 'Renewal,2024-04-01,0,31,410.0,0',
    });

    expect(parseContent(content).records).toMatchObject([
      { category: 'fuel', mileage: 50_100, litres: 40.125, costGbpPence: 58_54, isFullTank: true },
      { category: 'insurance', mileage: null, costGbpPence: 410_00, notes: 'Renewal' },
    ]);
  });

  it.each([
    ['kilometres and US gallons', '0,1,100', { mileage: 6_214, litres: 37.854 }],
    ['electricity', '1,0,600', { category: 'charging', kwh: 10, litres: null }],
  ])('reads a Fuelio vehicle that uses %s', (_, vehicle, expected) => {
    expect(
      parseContent(buildFuelioExport({ vehicle, fills: '2024-03-14,10000,10,1,5,1' })).records,
    ).toMatchObject([expected]);
  });

  it("skips Fuelio's cost templates", () => {
    const content = buildFuelioExport({
      costs: 'Template,2024-04-01,0,31,1,1\nRenewal,2024-04-01,0,31,410,0',
    });

    expect(parseContent(content).records).toMatchObject([{ notes: 'Renewal' }]);
  });

  it.each(['FuelConsumed,IsFillToFull,MissedFuelUp', 'FUELCONSUMED,ISFILLTOFULL,MISSEDFUELUP'])(
    "reads LubeLogger's %s",
    (header) => {
      expect(parseRow(header, '8.331,False,True').records).toMatchObject([
        { litres: 8.331, isFullTank: false, hasMissedFill: true },
      ]);
    },
  );
});

describe('questions', () => {
  it.each([
    ['dateOrder', 'Date,Cost\n01/02/2020,5'],
    ['dateOrder', 'Date,Cost\n14/03/2024,5\n03/15/2024,5'],
    ['distanceUnit', 'Date,Odometer\n14/03/2024,50100'],
    ['quantityUnit', 'Date,Gallons\n14/03/2024,9'],
    ['priceField', 'Date,Litres,Price\n14/03/2024,60,139.9'],
    ['decimalSeparator', 'Date;Cost\n14/03/2024;1,234'],
    ['vehicleName', 'Date,Car,Cost\n14/03/2024,Golf,5\n15/03/2024,Polo,5'],
  ])('asks for %s in %j', (name, content) => {
    expect(listUnansweredNames(parseContent(content))).toEqual([name]);
  });

  it('takes the date order from a date that is valid in only one', () => {
    expect(parseContent('Date,Cost\n5/8/2020,1\n5/30/2020,1').records[0].date).toBe('2020-05-08');
  });

  it.each([
    ['Odometer', '100000', { distanceUnit: 'kilometres' }, { mileage: 62_137 }],
    ['Gallons', '10', { quantityUnit: 'ukGallons' }, { litres: 45.461 }],
    ['Fuel amount', '10', { quantityUnit: 'kwh' }, { category: 'charging', kwh: 10 }],
    ['Litres,Price', '10,139.9', { priceField: 'unitPrice' }, { costGbpPence: 13_99 }],
    ['Cost', '5', { defaultCategory: 'tax' }, { category: 'tax' }],
    ['Cost', '5', { defaultCategory: 'fuel' }, { category: 'fuel' }],
    ['Cost,Outlay', '5,6', { columns: ['auto', 'auto', 'cost'] }, { costGbpPence: 6_00 }],
  ])('reads %s of %s with the options %j', (header, row, options, expected) => {
    expect(parseRow(header, row, options).records).toMatchObject([expected]);
  });
});

describe('rows', () => {
  it.each([
    ['Cost', '490.455', { costGbpPence: 490_46 }],
    ['Cost', '1679.5449999999998', { costGbpPence: 1679_54 }],
    ['Cost', '80p', { costGbpPence: 80 }],
    ['Cost', 'n/a', { costGbpPence: null }],
    ['Cost,Price (p/L)', '55.96,139.9', { litres: 40 }],
    ['kWh,p/kWh', '40,7.5', { category: 'charging', costGbpPence: 3_00 }],
    ['Miles,Litres', '412,40', { mileage: null }],
    ['Work done', 'Two front tyres', { category: 'tyres', notes: 'Two front tyres' }],
    ['Work done', 'Refurbish 17" wheel', { notes: 'Refurbish 17" wheel' }],
    ['Type,Cost', 'Parking,4', { category: 'other', notes: 'Parking' }],
    ['Type,Cost', 'Petrol,45', { category: 'fuel', costGbpPence: 45_00, litres: null }],
    ['Description,Cost', 'Rapid charge,18', { category: 'charging', costGbpPence: 18_00, kwh: null }],
    ['Litres,Cost', ',45', { category: 'fuel', costGbpPence: 45_00, litres: null }],
    ['kWh,Cost', ',12', { category: 'charging', costGbpPence: 12_00, kwh: null }],
    ['Fuel cost', '45', { category: 'fuel', costGbpPence: 45_00 }],
  ])('reads %s of %s as %j', (header, row, expected) => {
    expect(parseRow(header, row).records).toMatchObject([expected]);
  });

  it('treats an unmarked fill as partial when others are marked full', () => {
    const { records } = parseContent('Date,Litres,Full?\n14/03/2024,40,x\n15/03/2024,10,');

    expect(records.map(({ isFullTank }) => isFullTank)).toEqual([true, false]);
  });

  it('finds the date, description and cost of a file with no header', () => {
    expect(parseContent('14/03/2024,Wipers,£24.00').records).toMatchObject([
      { date: '2024-03-14', notes: 'Wipers', costGbpPence: 24_00 },
    ]);
  });

  it.each([
    ['Mileage', '47k', 'invalidNumber', 'mileage'],
    ['Mileage', '99999999999', 'outOfRange', 'mileage'],
    ['Cost', '-20', 'negative', 'cost'],
    ['Cost', '1e30', 'outOfRange', 'cost'],
    ['Mileage,Litres,Cost', '50100,,', 'missing', 'quantity'],
    ['Litres,Cost,Notes', ',45,MOT', 'missing', 'quantity'],
    ['Litres,Full', '40,maybe', 'invalidFlag', 'isFullTank'],
    ['Garage', 'x'.repeat(121), 'tooLong', 'garage'],
    ['Mileage,Cost', '47,671,20', 'extraCells', 'ignored'],
  ])('skips %s of %s as %s', (header, row, reason, field) => {
    expect(parseRow(header, row)).toMatchObject({ records: [], problems: [{ reason, field }] });
  });

  it('reports a bad date with the row number that a spreadsheet shows', () => {
    const { problems } = parseContent(
      'Title\n\nDate,Notes\n14/03/2024,"two\nlines"\n31/06/2025,x\n14/03/2042,x',
    );

    expect(problems).toEqual([
      { rowNumber: 5, reason: 'invalidDate', field: 'date', value: '31/06/2025' },
      { rowNumber: 6, reason: 'futureDate', field: 'date', value: '14/03/2042' },
    ]);
  });
});
