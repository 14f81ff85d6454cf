import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'preview',
          include: ['tests/**/*.test.ts'],
          globalSetup: 'support/globalSetup.ts',
          // Each worker launches one Chromium; a browser context isolates each test.
          isolate: false,
          maxWorkers: 2,
          testTimeout: 90_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: { name: 'native', include: ['native/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 180_000 },
      },
      {
        test: {
          name: 'operations',
          include: ['operations/**/*.test.ts'],
          testTimeout: 240_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
