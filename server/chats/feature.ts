import type { Feature } from '@/server/feature';
import { chatEndpoints, sendMessage } from '@/types/chats';
import { clearChat, markRead, openChat, setMuted } from './chat-changes';
import { listChats, loadChat, totalUnread } from './chat-list';
import { deliverMessage, presentTo } from './deliver';
import { eraseChatsOf } from './erase-chats';
import { listMessages } from './history';
import { reportableMessage } from './reportable';
import { deliverVoiceNote, voiceUrlOf } from './voice-notes';

export const chatsFeature: Feature = {
  reportable: { message: reportableMessage },
  eraseUser: eraseChatsOf,
  routes(router, context) {
    router.handle(chatEndpoints.open, ({ caller, body }) => openChat(context, caller.id, body.userId));
    router.handle(chatEndpoints.list, ({ caller, query }) => listChats(context, caller.id, query.cursor));
    router.handle(chatEndpoints.unread, async ({ caller }) => ({
      unread: await totalUnread(context.db, caller.id),
    }));
    router.handle(chatEndpoints.get, ({ caller, params }) => loadChat(context, caller.id, params.id));
    router.handle(chatEndpoints.messages, ({ caller, params, query }) =>
      listMessages(context, caller.id, params.id, query.cursor),
    );
    router.handle(chatEndpoints.read, ({ caller, params, body }) =>
      markRead(context, caller.id, params.id, body.seq),
    );
    router.handle(chatEndpoints.clear, ({ caller, params }) => clearChat(context, caller.id, params.id));
    router.handle(chatEndpoints.mute, ({ caller, params }) => setMuted(context, caller.id, params.id, true));
    router.handle(chatEndpoints.unmute, ({ caller, params }) =>
      setMuted(context, caller.id, params.id, false),
    );
    router.handle(chatEndpoints.sendVoice, async ({ caller, params, query, request }) => {
      const envelope = { chatId: params.id, senderId: caller.id, clientId: query.clientId };
      return presentTo(context, caller.id, await deliverVoiceNote(context, envelope, request));
    });
    router.handle(chatEndpoints.voiceUrl, async ({ caller, params }) => ({
      url: await voiceUrlOf(context, caller.id, params.id, params.messageId),
    }));
  },
  sockets(router, context) {
    router.handle(sendMessage, async ({ caller, payload: { channelId, clientId, ...content } }) => {
      const envelope = { chatId: channelId, senderId: caller.id, clientId };
      return presentTo(context, caller.id, await deliverMessage(context, envelope, content));
    });
  },
};
