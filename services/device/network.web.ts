import type * as Phone from './network';

// Only Chromium on Android and ChromeOS reports a connection's type.
const { connection } = navigator as { connection?: EventTarget & { type?: string } };

export const watchNetwork: typeof Phone.watchNetwork = (listener) => {
  const report = (): void =>
    listener({ connected: navigator.onLine, cellular: connection?.type === 'cellular' });
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  connection?.addEventListener('change', report, { signal: watching.signal });
  report();
  return () => watching.abort();
};
