import { afterEach, expect, test, vi } from 'vitest';

async function startWith(sdk: () => unknown, dsn = 'http://key@127.0.0.1/1') {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', dsn);
  vi.doMock('@sentry/react-native', sdk as () => object);
  const reports = await import('@/services/crash-reports');
  reports.startCrashReports();
  return reports;
}
afterEach(() => void vi.unstubAllEnvs());

const refuse = (): never => {
  throw new Error('Sentry is unreachable');
};

// An error that escaped below would be an unhandled rejection, which fails the run.
test('an unreachable Sentry never blocks the app, and later errors are still offered to it', async () => {
  const captureException = vi.fn(refuse).mockImplementationOnce(() => new Promise(() => {}) as never);
  const { reportError } = await startWith(() => ({ init: vi.fn(), captureException }));
  const errors = [new Error('never answered'), new Error('refused'), new Error('refused again')];
  for (const error of errors) expect(reportError(error)).toBeUndefined();
  await expect.poll(() => captureException.mock.calls.flat()).toEqual(errors);
});

test('an SDK that fails to start is left alone', async () => {
  const sdk = { init: vi.fn(refuse), captureException: vi.fn() };
  const { reportError } = await startWith(() => sdk);
  reportError(new Error('lost'));
  await vi.dynamicImportSettled();
  await expect.poll(() => sdk.init.mock.calls.length).toBe(1);
  expect(sdk.captureException).not.toHaveBeenCalled();
});

test('without a DSN the SDK is never loaded', async () => {
  const load = vi.fn(() => ({}));
  (await startWith(load, '')).reportError(new Error('kept here'));
  await vi.dynamicImportSettled();
  expect(load).not.toHaveBeenCalled();
});
