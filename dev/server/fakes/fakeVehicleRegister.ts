import { setTimeout } from 'node:timers/promises';

import type { Clock } from '@tickover/server/services/clock';
import type { RegisterRecord, VehicleRegister } from '@tickover/server/services/vehicleRegister';
import { toUkDate } from '@tickover/server/utils/ukTime';

import { buildDefaultRecord, buildRegisterRecords } from './registerRecords';

const SLOW_REGISTRATION = 'SL04OWW';
const SLOW_RESPONSE_MS = 6_000;
const OUTAGE_REGISTRATION = 'DO00WNN';

/** Holds the records of `buildRegisterRecords`, and refuses any other registration, such as NO00CAR. */
export class FakeVehicleRegister implements VehicleRegister {
  private readonly records: Map<string, RegisterRecord>;

  constructor(private readonly clock: Clock) {
    this.records = new Map(Object.entries(buildRegisterRecords(toUkDate(clock.now()))));
  }

  async findVehicle(registration: string): Promise<RegisterRecord | null> {
    if (registration === OUTAGE_REGISTRATION) {
      throw new Error(`Simulated outage: registration=${registration}`);
    }
    if (registration === SLOW_REGISTRATION) await setTimeout(SLOW_RESPONSE_MS);
    return this.records.get(registration) ?? null;
  }

  /** Applies `changes` to the record, or to a default record when `registration` is new. */
  saveRecord(registration: string, changes: Partial<RegisterRecord> = {}): RegisterRecord {
    const baseRecord =
      this.records.get(registration) ?? buildDefaultRecord(toUkDate(this.clock.now()), changes.motDue);
    const record = { ...baseRecord, ...changes };
    this.records.set(registration, record);
    return record;
  }

  /** Simulates a plate transfer, after which `oldRegistration` is on no vehicle. */
  moveRecord(oldRegistration: string, newRegistration: string): void {
    this.records.set(newRegistration, this.saveRecord(oldRegistration));
    this.records.delete(oldRegistration);
  }
}
