import type { Message, MessageGist } from '@/types/chats';

const TYPE_NAMES = { voice: 'Voice note', episode: 'Shared an episode', clip: 'Shared a clip' };

/** One line for the chat list and for notifications. */
export function describeMessage({ type, state, text }: Pick<MessageGist, 'type' | 'state' | 'text'>): string {
  if (state === 'removed') return 'Message removed';
  return type === 'text' ? (text ?? '') : TYPE_NAMES[type];
}

/**
 * Adds a live message to a newest-first list. Undefined when some message between them was missed,
 * so that the list has to be read again.
 */
export function withArrival<Item extends Pick<Message, 'seq'>>(
  known: Item[],
  arrived: Item,
): Item[] | undefined {
  const newestSeq = known[0]?.seq ?? 0;
  if (arrived.seq <= newestSeq) return known;
  return arrived.seq === newestSeq + 1 ? [arrived, ...known] : undefined;
}

export function asRemoved(message: Message): Message {
  return {
    ...message,
    state: 'removed',
    text: null,
    durationSec: null,
    refId: null,
    episode: null,
    clip: null,
  };
}
