import type * as Phone from './offline-shell';

/** An upgrade removes the scripts that a tab left open has yet to fetch, and only a reload mends that. */
async function reloadIfOutdated(): Promise<void> {
  const ownScript = document.querySelector('body > script[src]')?.getAttribute('src');
  const answer = await fetch('/index.html');
  const page = await answer.text();
  const isOurPage = answer.ok && page.includes('/_expo/');
  if (isOurPage && ownScript && !page.includes(ownScript)) location.reload();
}

export const keepAppForOffline: typeof Phone.keepAppForOffline = () => {
  // Browsers offer service workers only over HTTPS or on localhost.
  navigator.serviceWorker
    ?.register('/sw.js')
    // Left to itself, a browser looks for a new build only when it finds the page idle.
    .then((registration) => registration.update())
    .catch(() => undefined);
  window.addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLScriptElement) reloadIfOutdated().catch(() => undefined);
    },
    { capture: true },
  );
};
