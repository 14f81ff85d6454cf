import { describe, expect } from 'vitest';

import { createSignedInClient, it } from '../../../../test';
import { createImage } from '../../../../test/files';
import { importRows, searchAsBuyer, writeStockFiles } from '../../../../test/market';
import { files } from '../../files/tables';
import { takeDownListing } from '../moderation';
import { readStockFile } from './readStockFile';

const GOLF = 'AA20AAA,Volkswagen,Golf,2020,30000,15000,Petrol,Manual,Hatchback';
const CEED = 'BB20BBB,Kia,Ceed,2020,40000,12000,Diesel,Manual,Estate';
const POLO = 'CC20CCC,Volkswagen,Polo,2020,20000,11000,Petrol,Manual,Hatchback';
const photos = { 'front.jpg': await createImage().jpeg().toBuffer() };

async function readCells(cells) {
  const row = {
    registration: 'AA20AAA',
    make: 'Kia',
    model: 'Ceed',
    year: 2020,
    mileage: 1,
    price: 900,
    fuel: 'Petrol',
    gearbox: 'Manual',
    ...cells,
  };
  const { stockPath } = await writeStockFiles([Object.keys(row).join(';'), Object.values(row).join(';')]);
  return readStockFile(stockPath);
}

describe('readStockFile', () => {
  it.for([
    [{ price: '£7,995' }, { priceGbpPence: 799_500 }],
    [{ price: '7995.00' }, { priceGbpPence: 799_500 }],
    [{ mileage: '45,200 miles' }, { mileage: 45_200 }],
    [{ fuel: 'Petrol Plug-in Hybrid' }, { fuelType: 'hybrid' }],
    [{ gearbox: 'Semi-Auto' }, { gearbox: 'automatic' }],
    [{ 'MOT due': '1/2/2027' }, { motDue: '2027-02-01' }],
    [{ 'MOT due': '1 Jun 2027' }, { motDue: '2027-06-01' }],
    [{ 'MOT due': '46539' }, { motDue: '2027-06-01' }],
    [{ photos: 'a.jpg | b.jpg' }, { photoNames: ['a.jpg', 'b.jpg'] }],
  ])('reads %j', async ([cells, expectedFields]) => {
    expect((await readCells(cells)).vehicles).toMatchObject([expectedFields]);
  });

  it.for([
    [{ price: 'POA' }, 'Row 2: price="POA": Expected a price in pounds, such as £7,995'],
    [{ 'engine cc': '2.0' }, 'Row 2: engineCc="2.0": Expected a size in cc, such as 1498'],
    [{ make: '' }, 'Row 2: make is empty'],
    [{ mileage: '45.000' }, 'Row 2: mileage="45.000": Expected a whole number, such as 45200'],
    [{ mileage: '45000 km' }, 'Row 2: mileage="45000 km": Expected a whole number, such as 45200'],
  ])('reports %j with its row and column', async ([cells, expectedProblem]) => {
    expect(await readCells(cells)).toMatchObject({ vehicles: [], problems: [expectedProblem] });
  });

  it('refuses a file with a month-first date', async () => {
    await expect(readCells({ 'MOT due': '11/23/2027' })).rejects.toThrow('is month first');
  });
});

describe('importStock', () => {
  it('updates a listing in place', async ({ context }) => {
    await importRows(context, [GOLF]);
    const [{ id }] = await searchAsBuyer(context);

    await importRows(context, [GOLF.replace('15000', '14000')]);

    expect(await searchAsBuyer(context)).toMatchObject([{ id, priceGbpPence: 1_400_000 }]);
  });

  it('withdraws a vehicle that the file no longer has', async ({ context }) => {
    await importRows(context, [GOLF, CEED]);

    const report = await importRows(context, [CEED]);

    expect(report).toMatchObject({ addedCount: 0, updatedCount: 1, withdrawnCount: 1 });
    expect(await searchAsBuyer(context)).toMatchObject([{ model: 'Ceed' }]);
  });

  it("leaves another dealer's stock live", async ({ context }) => {
    await importRows(context, [GOLF], { dealer: { id: 'other' } });

    await importRows(context, [CEED]);

    expect(await searchAsBuyer(context)).toHaveLength(2);
  });

  it.for([
    ['an invalid price', GOLF.replace('15000', 'POA')],
    ['an unquoted comma', `${GOLF.replace('15000', '£14,000')},front.jpg`],
  ])('keeps the listing of a row with %s', async ([, invalidRow], { context }) => {
    await importRows(context, [GOLF, CEED]);

    await importRows(context, [invalidRow, CEED]);

    expect(await searchAsBuyer(context, 'model=Golf')).toMatchObject([{ priceGbpPence: 1_500_000 }]);
  });

  it('changes nothing for a file with no valid row', async ({ context }) => {
    await importRows(context, [GOLF]);

    await expect(importRows(context, [])).rejects.toThrow('no valid row');
    expect(await searchAsBuyer(context)).toHaveLength(1);
  });

  it('changes nothing for a truncated file that omits most of the stock', async ({ context }) => {
    await importRows(context, [GOLF, CEED, POLO]);

    await expect(importRows(context, [GOLF, 'BB2'])).rejects.toThrow('withdraw 2 of 3');
    expect(await searchAsBuyer(context)).toHaveLength(3);
  });

  it('withdraws all stock for a header alone when bulk withdrawal is allowed', async ({ context }) => {
    await importRows(context, [GOLF]);

    await importRows(context, [], { allowsBulkWithdrawal: true });

    expect(await searchAsBuyer(context)).toEqual([]);
  });

  it('refuses a file of invalid rows even when bulk withdrawal is allowed', async ({ context }) => {
    await importRows(context, [GOLF]);

    const pendingImport = importRows(context, ['#REF!,#REF!'], { allowsBulkWithdrawal: true });

    await expect(pendingImport).rejects.toThrow('no valid row');
  });

  it('does not restore a listing that was taken down', async ({ context }) => {
    await importRows(context, [GOLF]);
    const [listing] = await searchAsBuyer(context);
    await takeDownListing(context, listing.id);

    await importRows(context, [GOLF]);

    expect(await searchAsBuyer(context)).toEqual([]);
  });

  it('serves a photo that a row names in another letter case', async ({ context }) => {
    await importRows(context, [`${GOLF},FRONT.JPG`], { photos });
    const [listing] = await searchAsBuyer(context);
    const client = await createSignedInClient(context);

    const response = await client.get(`/v1/listings/${listing.id}/photos/${listing.photos[0]}`);

    expect(response.headers['content-type']).toBe('image/jpeg');
  });

  it.for(['absent.jpg', '../photos/front.jpg', 'text.jpg'])(
    'reports the photo %s and lists the vehicle without it',
    async (name, { context }) => {
      const report = await importRows(context, [`${GOLF},front.jpg|${name}`], {
        photos: { ...photos, 'text.jpg': Buffer.from('text') },
      });

      expect(report.problems).toEqual([expect.stringContaining(`Photo "${name}"`)]);
      expect(await searchAsBuyer(context)).toMatchObject([{ photos: [expect.any(String)] }]);
    },
  );

  it.for([
    ['names no photo', GOLF],
    ['names a missing file', `${GOLF},absent.jpg`],
  ])("keeps a listing's photos when its row %s", async ([, row], { context }) => {
    await importRows(context, [`${GOLF},front.jpg`], { photos });

    await importRows(context, [row, `${CEED},front.jpg`], { photos });

    expect(await searchAsBuyer(context, 'model=Golf')).toMatchObject([{ photos: [expect.any(String)] }]);
  });

  it('deletes the photos of a withdrawn vehicle', async ({ context }) => {
    await importRows(context, [`${GOLF},front.jpg`, CEED], { photos });

    await importRows(context, [CEED]);

    expect(await context.database.$count(files)).toBe(0);
  });

  it('stores no photo of a refused file', async ({ context }) => {
    await importRows(context, [CEED, POLO]);

    await expect(importRows(context, [`${GOLF},front.jpg`], { photos })).rejects.toThrow('withdraw 2 of 2');

    expect(await context.database.$count(files)).toBe(0);
  });

  it('keeps a photo that another dealer still shows', async ({ context }) => {
    await importRows(context, [`${GOLF},front.jpg`, CEED], { photos });
    await importRows(context, [`${GOLF},front.jpg`], { photos, dealer: { id: 'other' } });

    await importRows(context, [CEED]);

    expect(await context.database.$count(files)).toBe(1);
  });
});
