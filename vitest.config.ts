import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const globalSetup = 'test/support/globalSetup.ts';

export default defineConfig({
  test: {
    // The default leaves one core idle, and on a large machine exhausts PostgreSQL's connections.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{apps/server,dev/server,dev/scripts,test/contract,test/server}/**/*.test.ts'],
          globalSetup,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'regions',
          include: ['test/regions/**/*.test.ts'],
          globalSetup,
          testTimeout: 600_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
