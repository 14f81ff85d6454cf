import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { PDF_CONTENT, uploadFile } from '../../../test/files';
import { createVehicleOwner } from '../../../test/records';

const SHEET = `Date,Mileage,Litres,Cost
14/03/2024,"213,848",40,£57.71
02/04/2024,"214,269",53.8,£75.29
31/04/2024,"214,700",50,£70.00
`;

async function createImporter(context) {
  const owner = await createVehicleOwner(context);
  const postFile = (path, content) =>
    uploadFile(context, owner.client, owner.vehiclePath + path, { content, method: 'POST' });
  const listRecords = async () => (await owner.getJson('/records')).items;
  const deleteRecord = ({ id }) => owner.client.delete(`${owner.vehiclePath}/records/${id}`);
  return { ...owner, postFile, listRecords, deleteRecord };
}

describe('POST /v1/vehicles/:id/import-previews', () => {
  it('returns the row count, total, dates and bad rows', async ({ context }) => {
    const { postFile } = await createImporter(context);

    expect((await postFile('/import-previews', SHEET)).json()).toMatchObject({
      newCount: 2,
      totalGbpPence: 133_00,
      dateRange: { from: '2024-03-14', to: '2024-04-02' },
      problems: [{ rowNumber: 4, reason: 'invalidDate' }],
    });
  });

  it('stores nothing', async ({ context }) => {
    const { postFile, listRecords } = await createImporter(context);

    await postFile('/import-previews', SHEET);

    expect(await listRecords()).toEqual([]);
  });

  it('counts imported rows as duplicates', async ({ context }) => {
    const { postFile } = await createImporter(context);
    await postFile('/imports', SHEET);

    expect((await postFile('/import-previews', SHEET)).json()).toMatchObject({
      newCount: 0,
      duplicateCount: 2,
    });
  });

  it('counts the rows of deleted records apart from duplicates', async ({ context }) => {
    const { postFile, listRecords, deleteRecord } = await createImporter(context);
    await postFile('/imports', SHEET);
    await deleteRecord((await listRecords())[0]);

    const response = await postFile('/import-previews', SHEET);

    expect(response.json()).toMatchObject({ newCount: 0, duplicateCount: 1, deletedCount: 1 });
  });
});

describe('POST /v1/vehicles/:id/imports', () => {
  it('adds fills that count toward the economy', async ({ context }) => {
    const { postFile, getJson } = await createImporter(context);

    await postFile('/imports', SHEET);

    expect((await getJson('/fuel-economy')).averageMpg).toBeCloseTo(35.6, 1);
  });

  it('adds each row once when a file is sent twice at the same time', async ({ context }) => {
    const { postFile, listRecords } = await createImporter(context);

    await Promise.all([postFile('/imports', SHEET), postFile('/imports', SHEET)]);

    expect(await listRecords()).toHaveLength(2);
  });

  it('adds only the corrected row of a file that was imported before', async ({ context }) => {
    const { postFile } = await createImporter(context);
    await postFile('/imports', SHEET);

    const response = await postFile('/imports', SHEET.replace('31/04', '30/04'));

    expect(response.json()).toEqual({ importedCount: 1 });
  });

  it('does not add a row again after its record was corrected', async ({ context }) => {
    const { client, vehiclePath, postFile, listRecords } = await createImporter(context);
    await postFile('/imports', SHEET);
    const [{ id, date, litres }] = await listRecords();
    await client.put(`${vehiclePath}/fuel-entries/${id}`, {
      date,
      litres,
      mileage: 214_296,
      isFullTank: true,
    });

    const response = await postFile('/imports', SHEET);

    expect(response.json()).toEqual({ importedCount: 0 });
  });

  it('does not add a row again after its record was deleted', async ({ context }) => {
    const { postFile, listRecords, deleteRecord } = await createImporter(context);
    await postFile('/imports', SHEET);
    await deleteRecord((await listRecords())[0]);

    const response = await postFile('/imports', SHEET);

    expect(response.json()).toEqual({ importedCount: 0 });
  });

  it("adds every row again after all of the file's records were deleted", async ({ context }) => {
    const { postFile, listRecords, deleteRecord } = await createImporter(context);
    await postFile('/imports', SHEET);
    for (const record of await listRecords()) await deleteRecord(record);

    const response = await postFile('/imports', SHEET);

    expect(response.json()).toEqual({ importedCount: 2 });
  });

  it('keeps two identical rows of one file', async ({ context }) => {
    const { postFile } = await createImporter(context);

    const response = await postFile('/imports', 'Date,Type,Cost\n14/03/2024,Toll,2.50\n14/03/2024,Toll,2.50');

    expect(response.json()).toEqual({ importedCount: 2 });
  });

  it('applies the options in the query string', async ({ context }) => {
    const { postFile, listRecords } = await createImporter(context);

    await postFile('/imports?dateOrder=monthFirst&columns=auto,cost', 'Date,Outlay\n01/02/2020,5');

    expect(await listRecords()).toMatchObject([{ date: '2020-01-02', costGbpPence: 5_00 }]);
  });

  it.for([
    { name: 'an ambiguous file', content: 'Date,Cost\n01/02/2020,5', status: 422, code: 'import_ambiguous' },
    { name: 'an empty file', content: '', status: 422, code: 'import_no_records' },
    {
      name: 'a list of contacts',
      content: 'Name,Phone\nSam,07700 900123',
      status: 422,
      code: 'import_no_records',
    },
    { name: 'an unclosed quote', content: `${SHEET}01/05/2024,"215`, status: 422, code: 'import_malformed' },
    { name: 'a workbook', content: 'PK\x03\x04\x14\0', status: 415, code: 'import_not_csv' },
    { name: 'a PDF', content: PDF_CONTENT, status: 415, code: 'import_not_csv' },
    {
      name: '20,001 rows',
      content: `Date,Cost\n${'14/03/2024,5\n'.repeat(20_001)}`,
      status: 413,
      code: 'import_too_many_rows',
    },
    {
      name: 'one byte over 10 MB',
      content: SHEET.replaceAll('£', '').padEnd(10 * 1024 * 1024 + 1),
      status: 413,
      code: 'file_too_large',
    },
  ])('refuses $name and stores nothing', async ({ content, status, code }, { context }) => {
    const { postFile, listRecords } = await createImporter(context);

    expectError(await postFile('/imports', content), status, code);
    expect(await listRecords()).toEqual([]);
  });
});

it.for(['import-previews', 'imports'])(
  "responds 404 to %s for another user's vehicle",
  async (collection, { context }) => {
    const { vehiclePath } = await createVehicleOwner(context);
    const otherClient = await createSignedInClient(context);

    const response = await uploadFile(context, otherClient, `${vehiclePath}/${collection}`, {
      content: SHEET,
      method: 'POST',
    });

    expectError(response, 404, 'not_found');
  },
);
