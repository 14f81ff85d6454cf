import { randomUUID } from 'node:crypto';

import { addDaysToDate, type IsoDate } from '@tickover/contracts/common';
import type { ServerContext } from '@tickover/server/context';
import { storeFile } from '@tickover/server/modules/files/storeFile';
import { estimateMileageOn } from '@tickover/server/modules/records/mileage';
import { createRecord, createRecords } from '@tickover/server/modules/records/service';
import type { RecordValues } from '@tickover/server/modules/records/tables';
import { saveScheduleItem } from '@tickover/server/modules/schedule/service';
import { listAllVehicles, listMotTests, lockOwnedVehicle } from '@tickover/server/modules/vehicles/queries';
import type { VehicleRow } from '@tickover/server/modules/vehicles/tables';
import { toUkDate } from '@tickover/server/utils/ukTime';
import sharp from 'sharp';

import { buildReceiptSvg } from '../../fakes/photoDrawings';
import type { SampleUsers } from './account';
import { SAMPLE_HISTORIES, type SampleExpense, type SampleFuelLog } from './recordHistories';

const HISTORY_DAYS = 1_095;
const CATEGORIES_WITH_MILEAGE = ['service', 'repair', 'tyres'];

/** From -1 in January to 1 in July. */
function getSeasonFactor(date: IsoDate): number {
  return -Math.cos((2 * Math.PI * new Date(date).getUTCMonth()) / 12);
}

/** Mileages are interpolated from the MOT readings, so that the two histories agree. */
async function buildFuelEntries(
  { database, clock }: ServerContext,
  vehicle: VehicleRow,
  log: SampleFuelLog,
): Promise<RecordValues[]> {
  const today = toUkDate(clock.now());
  const entries: RecordValues[] = [];
  let date = addDaysToDate(today, -4);
  let mileage = await estimateMileageOn(database, vehicle, date);

  while (date > addDaysToDate(today, -HISTORY_DAYS)) {
    const supplier = log.suppliers[entries.length % log.suppliers.length] ?? log.suppliers[0];
    // Deterministic noise between -1 and 1.
    const noise = Math.sin(entries.length * 2.3);
    const previousDate = addDaysToDate(date, -Math.round(log.intervalDays * (1 + 0.12 * noise)));
    const previousMileage = await estimateMileageOn(database, vehicle, previousDate);
    const milesPerUnit =
      log.milesPerUnit * (1 + log.seasonalVariation * getSeasonFactor(date) + 0.02 * noise);
    const quantity = Number(((mileage - previousMileage) / milesPerUnit).toFixed(2));

    entries.push({
      category: log.category,
      date,
      mileage,
      [log.category === 'fuel' ? 'litres' : 'kwh']: quantity,
      costGbpPence: Math.round(quantity * supplier.unitPricePence),
      garage: supplier.name,
      isFullTank: true,
    });
    date = previousDate;
    mileage = previousMileage;
  }
  return entries;
}

async function attachReceipt(context: ServerContext, userId: string, recordId: string): Promise<void> {
  await storeFile(context, {
    id: randomUUID(),
    userId,
    parentType: 'record',
    parentId: recordId,
    name: 'Receipt.jpg',
    source: await sharp(Buffer.from(buildReceiptSvg())).jpeg().toBuffer(),
    maxCount: 1,
    attachToParent: async () => undefined,
  });
}

async function createExpense(
  context: ServerContext,
  vehicle: VehicleRow,
  { daysAgo, fixedAdvisory, hasReceipt, ...values }: SampleExpense,
): Promise<void> {
  const date = addDaysToDate(toUkDate(context.clock.now()), -daysAgo);
  const [motTest] = await listMotTests(context.database, vehicle.id);
  const hasMileage = CATEGORIES_WITH_MILEAGE.includes(values.category);
  // The vehicle's own estimate is rounded, and no reading should exceed it.
  const mileage = Math.min(
    await estimateMileageOn(context.database, vehicle, date),
    vehicle.mileage ?? Infinity,
  );
  const record = await createRecord(context, vehicle.userId, vehicle.id, {
    ...values,
    date,
    mileage: hasMileage ? mileage : null,
    fixedAdvisories: fixedAdvisory && motTest ? [{ motTestId: motTest.id, text: fixedAdvisory }] : [],
  });
  if (hasReceipt) await attachReceipt(context, vehicle.userId, record.id);
}

export async function createSampleRecords(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  for (const vehicle of await listAllVehicles(context.database, owner.id)) {
    const history = SAMPLE_HISTORIES[vehicle.registration];
    if (!history) continue;

    for (const expense of history.expenses) await createExpense(context, vehicle, expense);
    const fuelEntries = await buildFuelEntries(context, vehicle, history.fuelLog);
    await context.database.transaction(async (transaction) => {
      const lockedVehicle = await lockOwnedVehicle(transaction, owner.id, vehicle.id);
      await createRecords(transaction, lockedVehicle, fuelEntries, context.clock.now());
    });

    for (const { task, ...intervals } of history.schedule) {
      const input = { ...intervals, baselineDate: null, baselineMileage: null };
      await saveScheduleItem(context, owner.id, { id: vehicle.id, task }, input);
    }
  }
}
