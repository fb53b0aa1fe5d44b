import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import * as api from '@/services/chats-api';
import type { Chat } from '@/types/chats';
import { RefusalError } from '@/types/refusal';
import { CHAT_LIST_KEY, chatKey, storeChat, UNREAD_KEY } from './chat-cache';
import { KEPT_ON_DEVICE } from './query-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function useChats(): PagedQuery<Chat> {
  return usePagedQuery(CHAT_LIST_KEY, api.fetchChats, KEPT_ON_DEVICE);
}

export function useUnreadTotal(): number {
  return useQuery({ queryKey: UNREAD_KEY, queryFn: api.fetchUnreadTotal, ...KEPT_ON_DEVICE }).data ?? 0;
}

export interface ChatQuery {
  data: Chat | undefined;
  error: unknown;
  isPaused: boolean;
  /** A block or a deleted account has hidden it. */
  isGone: boolean;
  refetch(): unknown;
}

/** Falls back on the list's copy, which is there offline. */
export function useChat(chatId: string): ChatQuery {
  const listed = useChats().data?.find(({ id }) => id === chatId);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: chatKey(chatId),
    queryFn: () => api.fetchChat(chatId),
  });
  const isGone = error instanceof RefusalError && error.code === 'not_found';
  return { data: isGone ? undefined : (data ?? listed), error, isPaused, isGone, refetch };
}

export function useChatChange(chatId: string): UseMutationResult<Chat, Error, 'mute' | 'unmute' | 'clear'> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) =>
      change === 'clear' ? api.clearChat(chatId) : api.saveMuted(chatId, change === 'mute'),
    onSuccess: (chat) => storeChat(queryClient, chat),
  });
}
