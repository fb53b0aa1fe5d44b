import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { asRemoved, describeMessage, withArrival } from '@/rules/chats';
import { accountWrites } from '@/services/account-writes';
import { reportError } from '@/services/crash-reports';
import { pushGateway } from '@/services/push-gateway';
import { stopVoiceNote, useVoiceState } from '@/store/voice-store';
import { chatChanged, messageArrived, type Message } from '@/types/chats';
import { relationChanged } from '@/types/relations';
import { contentRemoved } from '@/types/reports';
import {
  changePages,
  CHATS_KEY,
  KEPT_MESSAGES_KEY,
  MESSAGES_KEY,
  messagesKey,
  storeChat,
  useAccountMessages,
} from './chat-cache';
import { showError } from './notices';
import { refreshQueries } from './query-cache';
import { useUserId } from './use-account';
import { isChatOnScreen } from './use-chat-on-screen';
import { useChats } from './use-chats';
import { useOnConnect, useServerEvent } from './use-server-event';

/** Keeps chats, their badges and their offline copies current, and raises their notifications. */
export function useChatSync(): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { sender, kept } = useAccountMessages();
  // Read here, so that the list is there offline even if its tab was never opened.
  const { data: chats } = useChats();

  const rereadKept = (): void => refreshQueries(queryClient, KEPT_MESSAGES_KEY);
  function reread(): void {
    refreshQueries(queryClient, CHATS_KEY);
    refreshQueries(queryClient, MESSAGES_KEY);
  }

  function accept(message: Message): void {
    const queryKey = messagesKey(message.channelId);
    // A read under way would overwrite this change with an answer that may predate it.
    let mustReread = queryClient.isFetching({ queryKey }) > 0;
    changePages<Message>(queryClient, queryKey, (known, pageIndex) => {
      const joined = pageIndex === 0 ? withArrival(known, message) : known;
      mustReread ||= !joined;
      return joined ?? [message, ...known];
    });
    if (mustReread) refreshQueries(queryClient, queryKey);
    void kept.change(message.channelId, (known) => withArrival(known, message)).then(rereadKept);
  }

  useServerEvent(messageArrived, ({ senderName, notify, ...message }) => {
    accept(message);
    refreshQueries(queryClient, CHATS_KEY);
    if (!notify || isChatOnScreen(message.channelId)) return;
    const page = `/chat/${message.channelId}`;
    pushGateway
      .deliver({ id: message.id, title: senderName, body: describeMessage(message), page, topic: 'messages' })
      .catch(reportError);
  });

  useServerEvent(chatChanged, (chat) => {
    storeChat(queryClient, chat);
    refreshQueries(queryClient, CHATS_KEY);
    if (chat.lastMessage === null) void kept.change(chat.id, () => []);
  });

  useServerEvent(contentRemoved, ({ targetType, targetId }) => {
    if (targetType !== 'message' && targetType !== 'reel') return;
    if (useVoiceState.getState().playback?.messageId === targetId) void stopVoiceNote();
    const shows = ({ id, refId }: Message): boolean => id === targetId || refId === targetId;
    const strike = (message: Message): Message =>
      targetType === 'message' ? asRemoved(message) : { ...message, clip: null };
    const strikeAmong = (known: Message[]): Message[] => known.map((one) => (shows(one) ? strike(one) : one));
    changePages(queryClient, MESSAGES_KEY, strikeAmong);
    void kept.changeEvery((known) => (known.some(shows) ? strikeAmong(known) : undefined)).then(rereadKept);
    // A reel's removal reaches everyone at once, so it asks nothing of the server.
    if (targetType === 'message') reread();
  });

  useServerEvent(relationChanged, ({ userId: otherId }) => {
    const chat = chats?.find(({ member }) => member.id === otherId);
    // It may have been a block or a deletion, after which nothing of the chat should stay here.
    if (chat) void kept.forget(chat.id);
    reread();
  });

  useOnConnect(() => {
    void accountWrites(userId).outbox.drain();
    reread();
  });
  const onStored = useEffectEvent(accept);
  useEffect(() => sender.onStored((message) => onStored(message)), [sender]);
  useEffect(() => sender.onRefused(showError), [sender]);
  useEffect(() => () => void stopVoiceNote(), []);
}
