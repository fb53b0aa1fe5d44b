import type * as Phone from './offline-shell';

export const keepAppForOffline: typeof Phone.keepAppForOffline = () => {
  // Browsers offer service workers only over HTTPS or on localhost.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
};
