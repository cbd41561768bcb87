import { defineConfig } from 'vitest/config';

const SHARED_OPTIONS = {
  // Loading the server takes longer than most files run. Each file still has its own database.
  isolate: false,
  // No test crashes PostgreSQL, so a commit need not wait for the disk.
  env: { PGOPTIONS: '-c synchronous_commit=off' },
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { interval: 10, timeout: 20_000 } },
};

export default defineConfig({
  test: {
    // A file with two servers can open 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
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
