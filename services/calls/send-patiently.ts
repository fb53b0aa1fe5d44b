import type { z } from 'zod';
import { UnreachableError } from '@/services/api-client';
import type { RealtimeLink } from '@/services/realtime-link';
import type { ClientEvent, EventReply } from '@/types/socket-event';

function nextConnection(link: RealtimeLink): Promise<void> {
  return new Promise((resolve) => {
    const stop = link.onConnect(() => {
      stop();
      resolve();
    });
  });
}

/** Sends again after each reconnection until the server answers. Only for events that are safe to repeat. */
export async function sendPatiently<E extends ClientEvent>(
  link: RealtimeLink,
  event: E,
  payload: z.input<E['payload']>,
  isWanted: () => boolean = () => true,
): Promise<EventReply<E> | undefined> {
  while (isWanted()) {
    try {
      return await link.send(event, payload);
    } catch (error) {
      if (!(error instanceof UnreachableError)) throw error;
      if (!link.isConnected()) await nextConnection(link);
    }
  }
  return undefined;
}
