import { defineConfig } from 'vitest/config';

// Generous limits: a slow machine must not fail a test that a fast one passes.
const project = (name: string, folder: string, more = {}) => ({
  extends: true as const,
  test: { name, include: [`tests/${folder}/**/*.test.ts`], ...more },
});

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000, interval: 50 } },
    globalSetup: 'tests/support/global-setup.ts',
    projects: [
      project('unit', 'unit'),
      project('sqlite', 'api'),
      project('postgres', 'api', {
        env: { TEST_DATABASE: 'postgres' },
        globalSetup: 'tests/support/postgres-setup.ts',
      }),
      project('system', 'system'),
      project('browser', 'browser'),
    ],
  },
});
