import { healthEndpoint } from '@/types/health';
import { callApi } from './api';
import { connectionState } from './connection';
import { watchNetwork } from './device/network';
import { sessionState } from './session';

const FIRST_PROBE_MS = 500;
const SLOWEST_PROBE_MS = 10_000;

/** The call's own outcome sets the connection state. */
export function probeServer(): void {
  if (sessionState.getState().serverUrl) callApi(healthEndpoint, {}).catch(() => undefined);
}

/** Follows the network, and keeps asking for the server while it is out of reach. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function probeAfter(delayMs: number): void {
    timer = setTimeout(() => {
      probeServer();
      probeAfter(Math.min(delayMs * 2, SLOWEST_PROBE_MS));
    }, delayMs);
  }
  const stopProbing = connectionState.subscribe(({ isOnline }, before) => {
    if (isOnline === before.isOnline) return;
    clearTimeout(timer);
    if (!isOnline) probeAfter(FIRST_PROBE_MS);
  });
  const stopWatching = watchNetwork(({ connected, cellular }) => {
    connectionState.setState({ isCellular: cellular, ...(!connected && { isOnline: false }) });
    if (connected && !connectionState.getState().isOnline) probeServer();
  });
  return () => {
    stopWatching();
    stopProbing();
    clearTimeout(timer);
  };
}
