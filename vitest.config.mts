import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], more = {}) => ({
  extends: true as const,
  test: { name, include, ...more },
});
const testsIn = (folder: string): string[] => [`tests/${folder}/**/*.test.ts`];

const mocking = readdirSync('tests/api')
  .map((name) => `tests/api/${name}`)
  .filter((path) => path.endsWith('.test.ts') && readFileSync(path, 'utf8').includes('vi.mock('));

/** Loading the server takes longer than most files' tests, so only a file that mocks part of it loads it anew. */
const apiProjects = (name: string, more = {}) => [
  project(name, testsIn('api'), { ...more, exclude: mocking, isolate: false }),
  project(`${name}-mocking`, mocking, more),
];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Generous limits: a slow machine must not fail a test that a fast one passes.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000, interval: 50 } },
    globalSetup: 'tests/support/global-setup.ts',
    projects: [
      project('unit', testsIn('unit')),
      ...apiProjects('sqlite'),
      ...apiProjects('postgres', {
        env: { TEST_DATABASE: 'postgres' },
        globalSetup: 'tests/support/postgres-setup.ts',
      }),
      project('system', testsIn('system')),
      project('browser', testsIn('browser')),
    ],
  },
});
