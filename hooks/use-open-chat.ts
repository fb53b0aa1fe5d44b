import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { openChatWith } from '@/services/chats-api';
import type { Chat } from '@/types/chats';
import { CHAT_LIST_KEY, storeChat, type Pages } from './chat-cache';

/** The chat with a friend: the known one, which works offline, or else a new one. */
export function useFindChat(): (userId: string) => Promise<Chat> {
  const queryClient = useQueryClient();
  return async (userId) => {
    const listed = queryClient.getQueryData<Pages<Chat>>(CHAT_LIST_KEY)?.pages.flatMap((page) => page.items);
    const known = listed?.find(({ member }) => member.id === userId);
    if (known) return known;
    const chat = await openChatWith(userId);
    storeChat(queryClient, chat);
    void queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY });
    return chat;
  };
}

export function useOpenChat(): (userId: string) => void {
  const { mutate } = useMutation({
    mutationFn: useFindChat(),
    onSuccess: (chat) => router.push(`/chat/${chat.id}`),
  });
  return (userId) => mutate(userId);
}
