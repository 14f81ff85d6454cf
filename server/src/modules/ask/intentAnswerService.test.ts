import { listSuggestedQuestions } from '@tickover/contracts/ask';
import { describe, expect } from 'vitest';

import { it } from '../../../test';
import { createAskUser } from '../../../test/ask';
import { buyCheck, refundPurchase, setPlan } from '../../../test/billing';
import { createBookableGarage, SLOT } from '../../../test/bookings';

const CHECK_QUESTIONS = [
  ['history', 'Has it been written off?', 'Full history'],
  ['service', 'Has it got full service history?', 'Service history'],
  ['valuation', 'What is it worth?', 'Valuation'],
  ['runningCost', 'What does it cost to run?', 'Running costs'],
  ['evRange', 'How far will it go on a charge?', 'EV range'],
  ['recall', 'Any recalls?', 'Safety recalls'],
  ['spec', 'How much bhp has it got?', 'Factory specification'],
];

describe('register data', () => {
  it.for([
    ['EX14MOT', 'When is the MOT due?', 'The MOT expired on 27 Dec 2026, 12 days ago.'],
    ['NE11WCR', 'When is the MOT due?', 'Its first MOT is due around March 2029'],
    ['AB18CDE', 'Is it taxed?', 'It is taxed. The tax is due on 1 Aug 2027'],
    ['UN16TAX', 'Is it taxed?', 'It is not taxed.'],
    ['SO09RNN', 'Is it taxed?', 'declared off the road (SORN)'],
    ['AB18CDE', 'Is it legal to drive?', "insured and roadworthy, and I can't verify either"],
    ['EX14MOT', 'Is it legal to drive?', 'No, not going by the register.'],
    ['AB18CDE', 'Has it ever failed on tyres?', '1 failed MOT mentioning the tyres'],
    ['AB18CDE', 'Did it fail in 2022?', 'no failed MOTs in 2022'],
    ['AB18CDE', 'Any advisories on the exhaust?', 'no advisories mentioning the exhaust'],
    ['AB18CDE', 'What is the mileage?', '47,671 miles'],
    ['AB18CDE', 'What is the mileage today?', '47,671 miles'],
    ['LO15WER', 'Has it been clocked?', 'The mileage fell between two of its MOTs'],
    ['AB18CDE', 'How many miles do I do a year?', 'Across its MOTs, the average is 6,455 miles a year'],
    ['AB18CDE', 'What is my reg?', '2018 Ford Fiesta, registration AB18 CDE'],
    ['AB18CDE', 'What colour is the Fiesta?', 'It is recorded as red.'],
    ['AB18CDE', 'How old is it?', 'March 2018, 8 years ago'],
    ['EX14MOT', 'Petrol or diesel?', 'It runs on diesel.'],
    ['EX14MOT', 'Is it ULEZ compliant?', 'It does not meet the London ULEZ standard'],
    ['AB18CDE', 'What size is the engine?', '998 cc'],
    ['AB18CDE', 'What reminders do I have?', 'MOT due on 28 Jan 2027'],
  ])('%s: "%s"', async ([registration, question, expectedText], { context }) => {
    const { askQuestion } = await createAskUser(context, registration);

    expect((await askQuestion(question)).text).toContain(expectedText);
  });

  it('leaves a fixed advisory out of the work before the MOT', async ({ context }) => {
    const { vehicle, createRecord, askQuestion } = await createAskUser(context);
    const [{ id, advisories }] = vehicle.motTests;
    await createRecord({ fixedAdvisories: [{ motTestId: id, text: advisories[0] }] });

    const { text } = await askQuestion('What should I fix before the MOT?');

    expect(text.match(/^• .*/gm)).toEqual([expect.stringMatching(/tyre/i)]);
  });
});

describe("the owner's data", () => {
  it.for([
    ['When was it last serviced?', 'last serviced on 1 Jun 2026, 7 months ago, at 50,000 miles'],
    ['When was the cambelt changed?', 'Timing belt: last done on 1 Jun 2026'],
    ['What have I spent?', '£530.00 spent on this car in total'],
    ['What did I spend on fuel last year?', '£50.00 spent on fuel in 2026'],
    ['What have I spent apart from fuel?', 'Service: £420.00'],
    ['What did I spend on the cambelt in 2026?', 'the last bill in 2026, on 1 Jun 2026, came to £420.00'],
    ['What did I spend on the cambelt in 2025?', 'Timing belt: not in your records in 2025.'],
    ['What did I spend on the cambelt this year?', 'Timing belt: not in your records in 2027.'],
    ['What did the last service cost?', 'the last bill, on 1 Jun 2026, came to £420.00'],
    ['What mpg am I getting?', 'It averaged 45.5 mpg'],
  ])('"%s"', async ([question, expectedText], { context }) => {
    const { createRecord, createFuelEntry, askQuestion } = await createAskUser(context);
    await createRecord({
      category: 'service',
      date: '2026-06-01',
      mileage: 50_000,
      costGbpPence: 420_00,
      workItems: ['timingBelt'],
    });
    await createFuelEntry({ date: '2026-12-20', mileage: 53_000, litres: 35, costGbpPence: 50_00 });
    await createFuelEntry({ date: '2027-01-05', mileage: 53_400, litres: 40, costGbpPence: 60_00 });

    expect((await askQuestion(question)).text).toContain(expectedText);
  });

  it('gives the policy number', async ({ context }) => {
    const { client, vehiclePath, askQuestion } = await createAskUser(context);
    await client.patch(vehiclePath, { insurancePolicyNo: 'PX-1' });

    expect((await askQuestion('What is my policy number?')).text).toContain('Policy number: PX-1');
  });

  it('gives the next service from the schedule', async ({ context }) => {
    const { client, vehiclePath, askQuestion } = await createAskUser(context);
    await client.put(`${vehiclePath}/schedule-items/service`, {
      intervalMonths: 12,
      baselineDate: '2026-06-01',
    });

    expect((await askQuestion('When is the next service?')).text).toContain('Service: due on 1 Jun 2027');
  });

  it('lists an upcoming booking', async ({ context }) => {
    const { client, vehicle, askQuestion } = await createAskUser(context);
    const { id: providerId } = await createBookableGarage(context);
    await client.post('/v1/bookings', {
      vehicleId: vehicle.id,
      providerId,
      serviceType: 'mot',
      slot: SLOT,
      contactName: 'Sam',
    });

    expect((await askQuestion('When is it booked in?')).text).toContain(
      'Mon 11 Jan 2027 at 09:00 (not confirmed yet)',
    );
  });

  it.for([
    ['When does my insurance renew?', 'editVehicle'],
    ['When was it last serviced?', 'newRecord'],
    ['When is the next service?', 'schedule'],
    ['What mpg am I getting?', 'newFuelEntry'],
    ['Any fault codes?', 'diagnostics'],
  ])('"%s" with no data links to %s', async ([question, target], { context }) => {
    const { askQuestion } = await createAskUser(context);

    expect((await askQuestion(question)).links).toMatchObject([{ target }]);
  });
});

describe('checks', () => {
  it.for(CHECK_QUESTIONS)('answers from an owned %s check', async ([code, question], { context }) => {
    const { vehicle, askQuestion } = await createAskUser(context, 'EV22TKO');
    await buyCheck(context, vehicle, code);

    expect((await askQuestion(question)).fieldsUsed).toEqual([`${code}Check`]);
  });

  it.for(CHECK_QUESTIONS)(
    "only names the %s check when it is another user's",
    async ([code, question, name], { context }) => {
      await buyCheck(context, (await createAskUser(context, 'EV22TKO')).vehicle, code);
      const { askQuestion } = await createAskUser(context, 'EV22TKO');

      expect(await askQuestion(question)).toMatchObject({
        text: `You haven't bought the ${name} check for this car, so I have no result to read.`,
        links: [{ target: 'check', code }],
      });
    },
  );

  it('does not use a refunded check', async ({ context }) => {
    const { vehicle, askQuestion } = await createAskUser(context);
    await refundPurchase(context, (await buyCheck(context, vehicle, 'valuation')).id);

    expect((await askQuestion('What is it worth?')).fieldsUsed).toEqual(['checkPurchases']);
  });
});

describe('fault codes', () => {
  it('explains a named code and leads to a garage', async ({ context }) => {
    const { askQuestion } = await createAskUser(context);

    expect(await askQuestion('What does fault code P0301 mean?')).toMatchObject({
      text: expect.stringContaining('P0301: Cylinder 1 misfire'),
      links: [{ target: 'garages', label: 'Find a garage' }],
    });
  });

  it('reports the codes of the last scan', async ({ context }) => {
    const { client, vehiclePath, askQuestion } = await createAskUser(context);
    await setPlan(context, client.userId, 'premium');
    const now = context.clock.now().toISOString();
    await client.post(`${vehiclePath}/obd-sessions`, {
      startedAt: now,
      endedAt: now,
      readings: [],
      hasReadFaultCodes: true,
      faultCodes: ['P0420'],
      clearedFaultCodes: [],
      freezeFrame: null,
    });

    expect((await askQuestion('Any fault codes?')).text).toContain('found 1 fault code.\n\nP0420');
  });
});

it('puts safety advice before any other answer', async ({ context }) => {
  const { askQuestion } = await createAskUser(context);

  expect(await askQuestion("What's my reg? There is smoke coming from the bonnet")).toMatchObject({
    text: expect.stringMatching(/^Stop safely.*999.*Help Now.*AB18 CDE/s),
    links: [{ target: 'emergencyCall' }, { target: 'helpNow' }, { target: 'overview' }],
    isUrgent: true,
  });
});

it('declines an out-of-scope question with suggestions', async ({ context }) => {
  const { askQuestion } = await createAskUser(context);

  expect(await askQuestion('What should my tyre pressures be?')).toMatchObject({
    fieldsUsed: [],
    suggestions: expect.arrayContaining(['What should I fix before the MOT?']),
  });
});

it('says so when one of two questions is out of scope', async ({ context }) => {
  const { askQuestion } = await createAskUser(context);

  expect((await askQuestion('What colour is it and what are the tyre pressures?')).text).toBe(
    "It is recorded as red.\n\nI can't answer the rest from this car's data.",
  );
});

describe('a season', () => {
  it.for([
    'What did I spend on fuel last winter?',
    'What was my mpg in the summer?',
    'How many miles did I do last spring?',
    'Did it fail its MOT last autumn?',
  ])('gets a request for dates in "%s"', async (question, { context }) => {
    const { askQuestion } = await createAskUser(context);

    expect(await askQuestion(question)).toMatchObject({
      text: expect.stringMatching(/^I can't tell which dates you mean/),
      fieldsUsed: [],
    });
  });

  it('is replaced by the months of the next message', async ({ context }) => {
    const { askQuestion } = await createAskUser(context);
    await askQuestion('What did I spend on fuel last winter?');

    expect((await askQuestion('December to February')).text).toBe(
      'Your records show no spending on fuel from 1 Dec 2025 to 28 Feb 2026.',
    );
  });

  it('does not prevent an answer that needs no dates', async ({ context }) => {
    const { vehicle, askQuestion } = await createAskUser(context, 'EV22TKO');
    await buyCheck(context, vehicle, 'evRange');

    expect((await askQuestion('What is the range in winter?')).text).toContain(
      'Motorway in winter: 168 miles',
    );
  });
});

it('carries the subject through several follow-ups', async ({ context }) => {
  const { askQuestion } = await createAskUser(context);
  await askQuestion('What have I spent on fuel this year?');
  await askQuestion('and last year?');

  expect((await askQuestion('what about repairs?')).text).toBe(
    'Your records show no spending on repairs in 2026.',
  );
});

it('drops the period for a follow-up that asks for the total', async ({ context }) => {
  const { askQuestion } = await createAskUser(context);
  await askQuestion('What did I spend on fuel last year?');

  expect((await askQuestion('and in total?')).text).toBe('Your records show no spending on fuel.');
});

it.for(['AB18CDE', 'PH69EVV', 'EX14MOT'])(
  'answers every question suggested for %s',
  async (registration, { context }) => {
    const { vehicle, askQuestion } = await createAskUser(context, registration);

    const messages = await Promise.all(listSuggestedQuestions(vehicle, '2027-01-08').map(askQuestion));

    expect(messages.filter(({ fieldsUsed }) => fieldsUsed.length === 0)).toEqual([]);
  },
);
