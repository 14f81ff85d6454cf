import { MS_PER_DAY } from '@tickover/contracts/common';
import type { ServerContext } from '@tickover/server/context';
import { createObdSession } from '@tickover/server/modules/diagnostics/service';

import { buildSampleSession } from '../../fakes/obd/buildSampleSession';
import type { SampleUsers } from './account';
import { getSampleVehicle } from './vehicles';

const MISFIRE_FREEZE_FRAME = {
  faultCode: 'P0301',
  readings: [
    { pid: '0C', value: 2_310 },
    { pid: '0D', value: 64 },
    { pid: '05', value: 88 },
    { pid: '04', value: 50 },
  ],
};

/** A battery that weakens over five months. */
const SAMPLE_SESSIONS = [
  { ageDays: 152, drift: -3, sampleCount: 240, restingVoltage: 12.68 },
  { ageDays: 122, drift: -2, sampleCount: 330, restingVoltage: 12.66 },
  {
    ageDays: 91,
    drift: 0,
    sampleCount: 150,
    restingVoltage: 12.59,
    faultCodes: ['P0456'],
    clearedFaultCodes: ['P0456'],
  },
  { ageDays: 60, drift: -1, sampleCount: 360, restingVoltage: 12.57 },
  { ageDays: 31, drift: 2, sampleCount: 270, restingVoltage: 12.48 },
  {
    ageDays: 2,
    drift: 3,
    sampleCount: 180,
    restingVoltage: 12.42,
    faultCodes: ['P0301'],
    freezeFrame: MISFIRE_FREEZE_FRAME,
  },
];

export async function createSampleObdSessions(context: ServerContext, { owner }: SampleUsers): Promise<void> {
  const vehicle = await getSampleVehicle(context, owner.id, 'AB18CDE');

  for (const { ageDays, sampleCount, restingVoltage, drift, ...faults } of SAMPLE_SESSIONS) {
    const startedAt = new Date(context.clock.now().getTime() - ageDays * MS_PER_DAY);
    const session = buildSampleSession({ startedAt, sampleCount, restingVoltage, drift });
    await createObdSession(context, owner.id, vehicle.id, { ...session, ...faults });
  }
}
