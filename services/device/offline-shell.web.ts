import type * as Phone from './offline-shell';

export const keepAppForOffline: typeof Phone.keepAppForOffline = () => {
  // Browsers offer service workers only over HTTPS or on localhost.
  navigator.serviceWorker
    ?.register('/sw.js')
    // Left to itself, a browser looks for a new build only when it finds the page idle.
    .then((registration) => registration.update())
    .catch(() => undefined);
};
