import { defineConfig } from 'vitest/config';

import { WORKER_COUNT } from './test/workerCount.js';

const SHARED_OPTIONS = {
  // Loading the server takes longer than most files run. Each file still has its own database.
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { interval: 10, timeout: 20_000 } },
};

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: [
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'unit',
          include: ['{apps,packages}/*/src/**/*.test.ts', 'test/integration/**/*.test.ts'],
        },
      },
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: 'test/e2e/exportPreview.ts',
          fileParallelism: false,
        },
      },
    ],
  },
});
