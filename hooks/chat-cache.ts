import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { accountMessages, type AccountMessages } from '@/services/chats/account-messages';
import type { Chat, Message } from '@/types/chats';
import type { Paged } from '@/types/common';
import { useUserId } from './use-account';

export const CHATS_KEY = ['chats'];
export const CHAT_LIST_KEY = [...CHATS_KEY, 'list'];
export const UNREAD_KEY = [...CHATS_KEY, 'unread'];
export const MESSAGES_KEY = ['messages'];
export const KEPT_MESSAGES_KEY = ['kept-messages'];
export const chatKey = (chatId: string): QueryKey => [...CHATS_KEY, 'one', chatId];
export const messagesKey = (chatId: string): QueryKey => [...MESSAGES_KEY, chatId];

export type Pages<Item> = InfiniteData<Paged<Item>>;

export function useAccountMessages(): AccountMessages {
  const userId = useUserId();
  return useMemo(() => accountMessages(userId), [userId]);
}

/** Changes each page of the lists under `queryKey` that have been read. */
export function changePages<Item extends Chat | Message>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
      },
  );
}

export function storeChat(queryClient: QueryClient, chat: Chat): void {
  queryClient.setQueryData(chatKey(chat.id), chat);
  changePages<Chat>(queryClient, CHAT_LIST_KEY, (chats) =>
    chats.map((one) => (one.id === chat.id ? chat : one)),
  );
}
