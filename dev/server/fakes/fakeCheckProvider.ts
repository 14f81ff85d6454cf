import type { CheckCode } from '@tickover/contracts/billing';
import { checkDataSchema, type CheckData } from '@tickover/contracts/checks';
import type { CheckProvider, CheckRequest } from '@tickover/server/services/checkProvider';
import type { Clock } from '@tickover/server/services/clock';
import type { VehicleRegister } from '@tickover/server/services/vehicleRegister';

import { buildCleanResults, buildSparseResults, buildTroubledResults } from './checkResults';

export const CHECK_PROFILES = ['clean', 'troubled', 'sparse'] as const;

const RESULT_BUILDERS = {
  clean: buildCleanResults,
  troubled: buildTroubledResults,
  sparse: buildSparseResults,
};

export interface CheckBehaviour {
  profile?: (typeof CHECK_PROFILES)[number];
  failingCodes?: readonly CheckCode[];
}

/** Invents results for the vehicles of `vehicleRegister`. A vehicle is clean unless `behaviours` says otherwise. */
export class FakeCheckProvider implements CheckProvider {
  /** By registration. */
  readonly behaviours = new Map<string, CheckBehaviour>([
    ['LO15WER', { profile: 'troubled' }],
    ['PH69EVV', { profile: 'troubled' }],
    ['MGB472K', { profile: 'sparse' }],
    ['KM13JPN', { profile: 'sparse' }],
    ['UN16TAX', { failingCodes: ['valuation'] }],
  ]);

  constructor(
    private readonly clock: Clock,
    private readonly vehicleRegister: VehicleRegister,
  ) {}

  async fetchCheck({ code, registration, mileage }: CheckRequest): Promise<CheckData> {
    const { profile = 'clean', failingCodes = [] } = this.behaviours.get(registration) ?? {};
    if (failingCodes.includes(code)) throw new Error(`Simulated outage: code=${code}`);

    const record = await this.vehicleRegister.findVehicle(registration);
    if (!record) throw new Error(`Unknown vehicle: registration=${registration}`);

    const results = RESULT_BUILDERS[profile]({
      record,
      mileage,
      currentYear: this.clock.now().getUTCFullYear(),
    });
    return checkDataSchema.parse({ code, result: results[code] });
  }
}
