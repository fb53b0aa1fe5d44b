import { useEffect, useEffectEvent } from 'react';
import { realtime } from '@/services/realtime';
import type { ServerEvent } from '@/types/socket-event';

export function useServerEvent<Payload>(
  event: ServerEvent<Payload>,
  listener: (payload: Payload) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => realtime().on(event, (payload) => onEvent(payload)), [event]);
}

/** Runs each time that the socket connects, to catch up on what it missed. */
export function useOnConnect(listener: () => void): void {
  const onConnect = useEffectEvent(listener);
  useEffect(() => realtime().onConnect(() => onConnect()), []);
}
