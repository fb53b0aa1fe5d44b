type Sentry = typeof import('@sentry/react-native');

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
let sentry: Promise<Sentry | undefined> | undefined;

/** Without a DSN the SDK is never loaded. Nothing waits for it, and its failures are dropped. */
export function startCrashReports(): void {
  if (!dsn) return;
  sentry ??= import('@sentry/react-native')
    .then((sdk) => {
      sdk.init({
        dsn,
        sendDefaultPii: false,
        // Breadcrumbs and page addresses would carry signed media URLs and sign-in links.
        maxBreadcrumbs: 0,
        beforeSend: (event) => ({ ...event, request: undefined }),
      });
      return sdk;
    })
    .catch(() => undefined);
}

export function reportError(error: unknown): void {
  sentry?.then((sdk) => sdk?.captureException(error)).catch(() => undefined);
}
