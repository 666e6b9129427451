import { defineConfig } from 'vitest/config';

const EMULATOR_TEST_TIMEOUT_MS = 60_000;
const emulatorTimeouts = { testTimeout: EMULATOR_TEST_TIMEOUT_MS, hookTimeout: EMULATOR_TEST_TIMEOUT_MS };

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,backend,admin,landing}/**/*.test.ts', 'dev/{server,stack,sampleNews}/**/*.test.ts'],
          exclude: ['**/*.integration.test.ts', '**/node_modules/**'],
          testTimeout: 20_000,
        },
      },
      {
        test: {
          name: 'integration',
          setupFiles: ['backend/test/indexes/requireIndexes.ts'],
          include: ['{backend,dev,e2e}/**/*.integration.test.ts'],
          ...emulatorTimeouts,
        },
      },
      { test: { name: 'browser', include: ['e2e/browser/**/*.test.ts'], ...emulatorTimeouts } },
    ],
  },
});
