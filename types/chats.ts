import { z } from 'zod';
import { memberSchema } from './accounts';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { clipCardSchema } from './reels';
import { clientEvent, serverEvent } from './socket-event';
import { episodeCardSchema } from './titles';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_VOICE_SEC = 120;

/** Chosen by the sender, so that a retry never doubles a message. */
const clientIdSchema = textSchema(100).min(1);
const addressed = { channelId: idSchema, clientId: clientIdSchema };

const shareSchema = z.object({ type: z.enum(['episode', 'clip']), refId: idSchema });
export type Share = z.infer<typeof shareSchema>;

export const outgoingMessageSchema = z.discriminatedUnion('type', [
  z.object({
    ...addressed,
    type: z.literal('text'),
    text: textSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message.'),
  }),
  shareSchema.extend(addressed),
]);

/** What a message is, without the cards that depend on who reads it. */
const messageGistSchema = z.object({
  senderId: idSchema,
  type: z.enum(['text', 'voice', 'episode', 'clip']),
  state: z.enum(['live', 'removed']),
  text: z.string().nullable(),
  createdAt: instantSchema,
});
export type MessageGist = z.infer<typeof messageGistSchema>;

export const messageSchema = messageGistSchema.extend({
  ...addressed,
  id: idSchema,
  /** Its place in the chat, counted from 1 with no gaps. */
  seq: z.int(),
  durationSec: z.int().nullable(),
  refId: idSchema.nullable(),
  /** Null too when the shared episode or clip has gone, or is hidden from the reader. */
  episode: episodeCardSchema.nullable(),
  clip: clipCardSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const chatSchema = z.object({
  id: idSchema,
  member: memberSchema,
  muted: z.boolean(),
  unread: z.int(),
  /** False once the friendship has ended. */
  canSend: z.boolean(),
  clearedAt: instantSchema.nullable(),
  /** Messages up to this place are hidden from this user. */
  clearedSeq: z.int(),
  lastMessage: messageGistSchema.nullable(),
});
export type Chat = z.infer<typeof chatSchema>;

export const sendMessage = clientEvent({
  name: 'message:send',
  payload: outgoingMessageSchema,
  reply: messageSchema,
  rate: 'post',
});

/** `notify` is true only for the recipient, with the chat unmuted and chat alerts on. */
export const messageArrived = serverEvent(
  'message:new',
  messageSchema.extend({ senderName: z.string(), notify: z.boolean() }),
);

/** The user muted, cleared or read a chat, on this device or another. */
export const chatChanged = serverEvent('chat:changed', chatSchema);

const ofChat = { params: idParams, response: chatSchema } as const;

export const chatEndpoints = {
  open: endpoint({
    method: 'POST',
    path: '/chats',
    summary: 'Find or start the chat with a friend',
    rate: 'post',
    body: z.object({ userId: idSchema }),
    response: chatSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/chats',
    summary: 'Chats, the most recently active first',
    query: pageQuery,
    response: listOf(chatSchema),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/chats/unread',
    summary: 'The sum of every unread badge',
    response: z.object({ unread: z.int() }),
  }),
  get: endpoint({ ...ofChat, method: 'GET', path: '/chats/:id', summary: 'One chat' }),
  messages: endpoint({
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'Messages, newest first',
    params: idParams,
    query: pageQuery,
    response: listOf(messageSchema),
  }),
  read: endpoint({
    ...ofChat,
    method: 'POST',
    path: '/chats/:id/read',
    summary: 'Mark messages read, up to a place or all of them',
    body: z.object({ seq: z.int32().min(0).optional() }),
  }),
  clear: endpoint({
    ...ofChat,
    method: 'POST',
    path: '/chats/:id/clear',
    summary: 'Hide the messages so far, for this user only',
    rate: 'post',
  }),
  mute: endpoint({ ...ofChat, method: 'PUT', path: '/chats/:id/mute', summary: 'Mute', rate: 'post' }),
  unmute: endpoint({ ...ofChat, method: 'DELETE', path: '/chats/:id/mute', summary: 'Unmute', rate: 'post' }),
  sendVoice: endpoint({
    method: 'POST',
    path: '/chats/:id/voice',
    summary: 'Send a voice note, as the multipart field "file"',
    rate: 'upload',
    params: idParams,
    query: z.object({ clientId: clientIdSchema }),
    response: messageSchema,
  }),
  voiceUrl: endpoint({
    method: 'GET',
    path: '/chats/:id/voice/:messageId',
    summary: 'A short-lived URL for a voice note of this chat',
    params: idParams.extend({ messageId: idSchema }),
    response: z.object({ url: z.string() }),
  }),
};
