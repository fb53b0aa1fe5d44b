/** A phone has the app installed, so it opens offline with no help. */
export function keepAppForOffline(): void {}
