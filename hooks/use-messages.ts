import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { fetchMessages, saveReadPlace } from '@/services/chats-api';
import type { Draft } from '@/services/chats/message-sender';
import type { Chat, Message } from '@/types/chats';
import { KEPT_MESSAGES_KEY, messagesKey, storeChat, useAccountMessages } from './chat-cache';
import { useUserId } from './use-account';
import { useChatOnScreen } from './use-chat-on-screen';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** A message that the server does not have yet. With a `refusal`, it waits for the user. */
export interface UnsentMessage {
  draft: Draft;
  refusal?: string;
}

export interface Conversation {
  /** Newest first. Undefined until there is anything to show, from the server or the device. */
  lines: (Message | UnsentMessage)[] | undefined;
  history: PagedQuery<Message>;
}

function useMarkRead(chat: Chat, newestSeq: number | undefined): void {
  const queryClient = useQueryClient();
  const isOnScreen = useChatOnScreen(chat.id);
  useEffect(() => {
    if (!isOnScreen || chat.unread === 0 || newestSeq === undefined) return;
    // After a failure the badge stays, until the chat is next on screen.
    saveReadPlace(chat.id, newestSeq).then(
      (read) => storeChat(queryClient, read),
      () => undefined,
    );
  }, [queryClient, isOnScreen, chat.id, chat.unread, newestSeq]);
}

export function useConversation(chat: Chat): Conversation {
  const userId = useUserId();
  const { sender, kept } = useAccountMessages();
  const { waiting, refused } = useStore(sender.state);
  const history = usePagedQuery(messagesKey(chat.id), (cursor, signal) =>
    fetchMessages(chat.id, cursor, signal),
  );
  const { data: keptCopy } = useQuery({
    queryKey: [...KEPT_MESSAGES_KEY, chat.id],
    queryFn: async () => (await kept.read(chat.id)) ?? null,
    enabled: history.data === undefined,
    networkMode: 'always',
    gcTime: 0,
  });
  const stored = history.data ?? keptCopy;

  const { data: fetched } = history;
  useEffect(() => void (fetched && kept.change(chat.id, () => fetched)), [kept, chat.id, fetched]);
  useMarkRead(chat, fetched?.[0]?.seq);

  const lines = useMemo(() => {
    const sentIds = new Set(
      stored?.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId),
    );
    const unsent: UnsentMessage[] = [
      ...refused.map(({ draft, reason }) => ({ draft, refusal: reason })),
      ...waiting.map((draft) => ({ draft })),
    ].filter(({ draft }) => draft.channelId === chat.id && !sentIds.has(draft.clientId));
    if (!stored && unsent.length === 0) return undefined;
    return [...unsent.reverse(), ...(stored ?? []).filter(({ seq }) => seq > chat.clearedSeq)];
  }, [stored, waiting, refused, userId, chat.id, chat.clearedSeq]);
  return { lines, history };
}
