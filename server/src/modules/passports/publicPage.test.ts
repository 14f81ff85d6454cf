import { checkDataSchema } from '@tickover/contracts/checks';
import { EXPENSE_CATEGORIES } from '@tickover/contracts/records';
import { describe, expect, vi } from 'vitest';

import { it } from '../../../test';
import { buyCheck, refundPurchase } from '../../../test/billing';
import { PDF_CONTENT, uploadFile } from '../../../test/files';
import { buildNewIncident } from '../../../test/incidents';
import { createPassportOwner, getPublicPage } from '../../../test/passports';
import { records } from '../records/tables';
import { motTests } from '../vehicles/tables';

const MARKER = 'ZqPrivate';
const RECEIPT_ID = '00000000-0000-4000-8000-000000000001';

async function getPageHtml(context, owner) {
  const response = await getPublicPage(context, await owner.sharePassport());
  return response.body;
}

/** Returns the text of the page, or of the section with `sectionId`. */
async function getPageText(context, owner, sectionId?) {
  const pattern = sectionId ? new RegExp(`id="${sectionId}">(.*?)</section>`, 's') : /<body>(.*)/s;
  const [, html] = (await getPageHtml(context, owner)).match(pattern);
  return html.replace(/(\s|<[^>]+>)+/g, ' ').trim();
}

/** `results` is keyed by check code. Every other check records nothing. */
function stubCheckResults(context, results) {
  vi.spyOn(context.checkProvider, 'fetchCheck').mockImplementation(async ({ code }) =>
    checkDataSchema.parse({ code, result: results[code] ?? {} }),
  );
}

describe('privacy', () => {
  async function createIncidentAndReceipt(context, { client, vehicle, vehiclePath, createRecord }) {
    const incident = buildNewIncident({
      vehicleId: vehicle.id,
      locationNote: MARKER,
      driverName: MARKER,
      notes: MARKER,
    });
    const receiptPath = `${vehiclePath}/records/${(await createRecord()).id}/receipts/${RECEIPT_ID}`;
    const responses = [
      await client.post('/v1/incidents', incident),
      await uploadFile(context, client, receiptPath, { content: PDF_CONTENT, name: `${MARKER}.pdf` }),
    ];
    for (const { statusCode, body } of responses) expect(statusCode, body).toBeLessThan(300);
  }

  async function createOwnerWithPrivateData(context) {
    stubCheckResults(context, {
      history: { financeAgreements: [{ lender: 'Kennet Motor Finance', agreementNumber: MARKER }] },
      spec: { vin: `${MARKER}00481516` },
    });
    const owner = await createPassportOwner(context, 'AB18CDE');
    const patchResponse = await owner.client.patch(owner.vehiclePath, {
      make: MARKER,
      model: MARKER,
      colour: MARKER,
      notes: MARKER,
      insurancePolicyNo: MARKER,
      insurerName: MARKER,
      insurerPhone: '0808 157 0192',
      insuranceRenewal: '2041-05-14',
    });
    expect(patchResponse.statusCode, patchResponse.body).toBe(200);

    const privateFields = { garage: MARKER, notes: MARKER, costGbpPence: 987_600 };
    for (const category of EXPENSE_CATEGORIES) await owner.createRecord({ ...privateFields, category });
    await owner.createFuelEntry({ ...privateFields, litres: 40, mileage: 55_000 });
    await context.database.update(records).set({
      fixedAdvisories: [{ motTestId: owner.vehicle.motTests[0].id, text: MARKER }],
    });
    await createIncidentAndReceipt(context, owner);
    return owner;
  }

  it.for([
    { name: 'the public page', getHtml: getPageHtml },
    {
      name: 'the document of the PDF',
      getHtml: async (_, owner) => (await owner.getJson('/passport/document')).html,
    },
  ])('keeps every private field out of $name', async ({ getHtml }, { context }) => {
    const owner = await createOwnerWithPrivateData(context);
    const { client, vehicle, purchase } = owner;
    const privateValues = [
      MARKER,
      RECEIPT_ID,
      client.email,
      client.userId,
      vehicle.id,
      purchase.paymentId,
      '157 0192',
      '2041',
      '9,876',
    ];

    const html = await getHtml(context, owner);

    expect(html).toContain('Kennet Motor Finance');
    expect(privateValues.filter((value) => html.includes(value))).toEqual([]);
  });

  it("shows the register's make, model and colour after the owner edits them", async ({ context }) => {
    const owner = await createOwnerWithPrivateData(context);

    expect(await getPageText(context, owner)).toContain('Ford Fiesta 2018 · Red UK AB18 CDE');
  });

  it('shows the last four characters of the VIN', async ({ context }) => {
    const owner = await createPassportOwner(context);

    expect(await getPageText(context, owner, 'spec')).toContain('VIN ends in 1516');
  });

  it('forbids caching, indexing and referrers', async ({ context }) => {
    const owner = await createPassportOwner(context);

    const response = await getPublicPage(context, await owner.sharePassport());

    expect(response.headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
  });

  it('escapes markup in the text of every check', async ({ context }) => {
    const text = '<script>1</script>';
    stubCheckResults(context, {
      history: { writeOffs: [{ damage: text }] },
      service: { services: [{ date: '2026-01-01', garage: text, work: [text] }] },
      recall: { recalls: [{ title: text, isFixed: false, reference: text, defect: text }] },
      spec: { trim: text, engine: text, factoryOptions: [text] },
    });

    const html = await getPageHtml(context, await createPassportOwner(context));

    expect(html).toContain('&lt;script&gt;1&lt;/script&gt;');
    expect(html).not.toContain('<script');
  });
});

describe('summary', () => {
  it.for([
    { registration: 'EV22TKO', expected: { tone: 'success', headline: 'No problems found' } },
    { registration: 'SO09RNN', expected: { tone: 'warning', headline: '1 thing to look into' } },
    { registration: 'LO15WER', expected: { tone: 'error', headline: '6 things to look into' } },
    { registration: 'KM13JPN', expected: { tone: 'neutral', headline: '5 clear, 3 not confirmed' } },
  ])('reads "$expected.headline" for $registration', async ({ registration, expected }, { context }) => {
    const owner = await createPassportOwner(context, registration);

    expect((await owner.getJson('/passport')).summary.verdict).toMatchObject(expected);
  });

  it.for([
    { registration: 'AB18CDE', expectedText: 'MOT To 28 Jan 2027' },
    { registration: 'EX14MOT', expectedText: 'MOT Expired' },
    { registration: 'NE11WCR', expectedText: 'Mileage Too few readings MOT Not due yet' },
    { registration: 'MGB472K', expectedText: 'MOT May be exempt' },
    { registration: 'UN16TAX', expectedText: 'Tax Not taxed' },
    { registration: 'LO15WER', expectedText: 'Write-off Category S Theft Reported stolen' },
  ])('shows "$expectedText" for $registration', async ({ registration, expectedText }, { context }) => {
    const owner = await createPassportOwner(context, registration);

    expect(await getPageText(context, owner)).toContain(expectedText);
  });

  it('does not report a failed history check as clear', async ({ context }) => {
    context.checkProvider.behaviours.set('EV22TKO', { failingCodes: ['history'] });
    const owner = await createPassportOwner(context);

    expect(await getPageText(context, owner)).toContain('4 clear, 4 not confirmed History not checked.');
  });
});

describe('after a change of registration', () => {
  async function createOwnerWithNewRegistration(context) {
    const owner = await createPassportOwner(context);
    context.vehicleRegister.moveRecord('EV22TKO', 'A1');
    await owner.client.put(`${owner.vehiclePath}/registration`, { registration: 'A1' });
    return owner;
  }

  it('gives no all-clear', async ({ context }) => {
    const owner = await createOwnerWithNewRegistration(context);

    expect((await owner.getJson('/passport')).summary.verdict.headline).toBe('8 clear, 1 not confirmed');
  });

  it('names the registration that each check was fetched for', async ({ context }) => {
    const owner = await createOwnerWithNewRegistration(context);

    expect(await getPageText(context, owner, 'recall')).toContain('Checked 8 Jan 2027 as EV22 TKO');
  });
});

describe('sections', () => {
  it('dates each check by its newest fetch, in UK time', async ({ context }) => {
    const owner = await createPassportOwner(context);
    const shareUrl = await owner.sharePassport();
    context.clock.setTime('2027-06-01T23:30:00Z');
    await buyCheck(context, owner.vehicle, 'history');

    const { body } = await getPublicPage(context, shareUrl);

    expect(body).toMatch(/Full history<\/h2><p class="source">Checked 2 Jun 2027/);
    expect(body).toMatch(/Valuation<\/h2><p class="source">Checked 8 Jan 2027/);
  });

  it('omits EV range for a vehicle that cannot plug in', async ({ context }) => {
    const owner = await createPassportOwner(context, 'AB18CDE');

    expect(await getPageText(context, owner)).not.toContain('EV range');
  });

  it('lists a failed MOT with its defects', async ({ context }) => {
    const owner = await createPassportOwner(context, 'AB18CDE');

    expect(await getPageText(context, owner, 'mot')).toMatch(/Failed · .+ miles Dangerous .+ Major /);
  });

  it("marks the owner's mileage as supplied by the owner", async ({ context }) => {
    const owner = await createPassportOwner(context);
    await owner.client.patch(owner.vehiclePath, { mileage: 37_120 });

    expect(await getPageText(context, owner, 'mileage')).toContain(
      'Supplied by the owner 37,120 miles 8 Jan 2027',
    );
  });

  it("marks the owner's records as supplied by the owner", async ({ context }) => {
    const owner = await createPassportOwner(context);
    await owner.createRecord({ category: 'service', mileage: 36_000, workItems: ['brakeFluid'] });

    expect(await getPageText(context, owner, 'records')).toContain(
      'Supplied by the owner Service · 5 Jan 2027 36,000 miles Brake fluid',
    );
  });

  it('adds a synced MOT test to a page that has been served', async ({ context }) => {
    const owner = await createPassportOwner(context);
    await context.database.delete(motTests);
    expect(await getPageText(context, owner)).toContain('No MOT tests recorded');

    await owner.client.post(`${owner.vehiclePath}/sync`);

    expect(await getPageText(context, owner, 'mot')).toContain('Passed 2 tests');
  });

  it('removes a refunded check from a page that has been served', async ({ context }) => {
    const owner = await createPassportOwner(context);
    context.clock.setTime('2027-02-01T12:00:00Z');
    const purchase = await buyCheck(context, owner.vehicle, 'history');
    expect(await getPageText(context, owner, 'history')).toContain('Checked 1 Feb 2027');

    await refundPurchase(context, purchase.id);

    expect(await getPageText(context, owner, 'history')).toContain('Checked 8 Jan 2027');
  });

  it('removes a deleted record from a page that has been served', async ({ context }) => {
    const owner = await createPassportOwner(context);
    const record = await owner.createRecord({ workItems: ['clutch'] });
    expect(await getPageText(context, owner)).toContain('Clutch');

    await owner.client.delete(`${owner.vehiclePath}/records/${record.id}`);

    expect(await getPageText(context, owner)).not.toContain('Clutch');
  });

  it('omits records that are not maintenance', async ({ context }) => {
    const owner = await createPassportOwner(context);
    await owner.createRecord({ category: 'insurance' });

    expect((await owner.getJson('/passport')).records).toEqual([]);
  });

  it('stays under 60 kB for a vehicle with 2,000 records', async ({ context }) => {
    const owner = await createPassportOwner(context, 'PH69EVV');
    const record = {
      vehicleId: owner.vehicle.id,
      category: 'service',
      date: '2026-05-01',
      mileage: 50_000,
      workItems: ['oilAndFilter', 'airFilter'],
    };
    await context.database.insert(records).values(Array(2_000).fill(record));

    const html = await getPageHtml(context, owner);

    expect(html).toContain('These are the latest 30 records.');
    expect(Buffer.byteLength(html)).toBeLessThan(60_000);
  });
});
