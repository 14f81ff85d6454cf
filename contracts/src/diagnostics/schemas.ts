import { z } from 'zod';

import { idParamsSchema, instantSchema } from '../common';

/** The mode 01 PIDs that a session records. `voltage` also labels the adapter's own measurement. */
export const GAUGE_PIDS = { rpm: '0C', speed: '0D', coolant: '05', voltage: '42' } as const;

/** A sample is the readings of all gauges at one instant. */
export const MAX_SAMPLES_PER_SESSION = 360;
export const MAX_FAULT_CODES_PER_SESSION = 500;
const MAX_READINGS_PER_SESSION = MAX_SAMPLES_PER_SESSION * Object.keys(GAUGE_PIDS).length;
const MAX_FREEZE_FRAME_READINGS = 32;
const MAX_READING_MAGNITUDE = 1_000_000;

const faultCodeSchema = z.string().regex(/^[PCBU][0-3][0-9A-F]{3}$/);
const faultCodesSchema = z.array(faultCodeSchema).max(MAX_FAULT_CODES_PER_SESSION);

/** `value` is in the PID's standard unit: rpm, km/h, °C or volts for the gauges. */
const pidValueSchema = z.object({
  pid: z.string().regex(/^[0-9A-F]{2}$/),
  value: z.number().min(-MAX_READING_MAGNITUDE).max(MAX_READING_MAGNITUDE),
});

const obdReadingSchema = pidValueSchema.extend({ t: instantSchema });
export type ObdReading = z.infer<typeof obdReadingSchema>;

/** The values that the ECU stored when it set `faultCode`. */
const freezeFrameSchema = z.object({
  faultCode: faultCodeSchema,
  readings: z.array(pidValueSchema).max(MAX_FREEZE_FRAME_READINGS),
});
export type FreezeFrame = z.infer<typeof freezeFrameSchema>;

/** A figure is null when the session has no reading taken in the state that it describes. */
const obdStatisticsSchema = z.object({
  restingVoltage: z.number().nullable(),
  chargingVoltage: z.number().nullable(),
  maxCoolantTemperatureC: z.number().nullable(),
  warmIdleRpm: z.number().nullable(),
});
export type ObdStatistics = z.infer<typeof obdStatisticsSchema>;

export const obdSessionStartSchema = instantSchema.refine(
  (instant) => Date.parse(instant) >= 0,
  'Instant must not be before the Unix epoch',
);

const recordedFields = {
  id: z.uuid(),
  startedAt: obdSessionStartSchema,
  endedAt: instantSchema,
  readings: z.array(obdReadingSchema).max(MAX_READINGS_PER_SESSION),
  /** False when no read succeeded, in which case an empty `faultCodes` says nothing about the vehicle. */
  hasReadFaultCodes: z.boolean(),
  /** Every code read during the session. */
  faultCodes: faultCodesSchema,
  /** The codes of `faultCodes` that were absent from the session's last read. */
  clearedFaultCodes: faultCodesSchema,
  freezeFrame: freezeFrameSchema.nullable(),
};

export const newObdSessionSchema = z
  .object(recordedFields)
  .partial({ id: true })
  .refine(
    ({ startedAt, endedAt }) => Date.parse(startedAt) <= Date.parse(endedAt),
    'endedAt must not be before startedAt',
  );
export type NewObdSession = z.infer<typeof newObdSessionSchema>;

export const obdSessionSchema = z.object({
  ...recordedFields,
  vehicleId: z.uuid(),
  statistics: obdStatisticsSchema,
});
export type ObdSession = z.infer<typeof obdSessionSchema>;

export const obdSessionSummarySchema = obdSessionSchema.omit({ readings: true });
export type ObdSessionSummary = z.infer<typeof obdSessionSummarySchema>;

export const obdSessionParamsSchema = idParamsSchema.extend({ sessionId: z.uuid() });
