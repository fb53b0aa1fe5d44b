import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState } from 'react';
import { fetchPartyComments, postPartyComment } from '@/services/parties-api';
import { partyCommented, type PartyComment } from '@/types/parties';
import { contentRemoved } from '@/types/reports';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useServerEvent } from './use-server-event';

export interface PartyComments {
  /** Newest first. */
  items: PartyComment[];
  earlier: PagedQuery<PartyComment>;
  send(text: string): Promise<void>;
}

/** The stored comments, read again after each join, and those that have arrived since. */
export function usePartyComments(partyId: string, isJoined: boolean): PartyComments {
  const earlier = usePagedQuery(
    ['party-comments', partyId],
    (cursor) => fetchPartyComments(partyId, cursor),
    {
      enabled: isJoined,
      staleTime: 0,
      gcTime: 0,
    },
  );
  const [arrived, setArrived] = useState<PartyComment[]>([]);
  const add = (comment: PartyComment): void => setArrived((before) => [comment, ...before]);
  useServerEvent(partyCommented, (comment) => comment.partyId === partyId && add(comment));
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  useServerEvent(contentRemoved, ({ targetType, targetId }) => {
    if (targetType === 'comment') setRemovedIds((before) => [...before, targetId]);
  });

  const items = useMemo(() => {
    const byId = new Map([...arrived, ...(earlier.data ?? [])].map((comment) => [comment.id, comment]));
    for (const id of removedIds) byId.delete(id);
    return [...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  }, [arrived, earlier.data, removedIds]);

  // Sending the same text again after a lost answer reuses its id, and so cannot double it.
  const unanswered = useRef<{ text: string; clientId: string }>(undefined);
  async function send(text: string): Promise<void> {
    if (unanswered.current?.text !== text) unanswered.current = { text, clientId: randomUUID() };
    add(await postPartyComment(partyId, unanswered.current.clientId, text));
    unanswered.current = undefined;
  }
  return { items, earlier, send };
}
