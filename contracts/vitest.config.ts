import { defineConfig } from 'vitest/config';

/** A phone can be in any of these: both extremes of the UTC offset, and a clock change at midnight. */
const TIME_ZONES = ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];

export default defineConfig({
  test: {
    projects: TIME_ZONES.map((timeZone) => ({
      test: { name: timeZone, env: { TZ: timeZone }, setupFiles: ['test/setup.ts'], isolate: false },
    })),
  },
});
