import { deliverMessage } from '@/server/chats/deliver';
import { formWith } from '../avatars';
import { only, signedIn, THE_PAIR, type AccessCase, type AccessCases, type Deliveries } from './case';
import type { Scene } from './scene';

/** A chat in which the friend has told the owner the secret. */
export async function chatting({ server, owner, friend, secret }: Scene) {
  const { id } = await owner.post('/chats', { userId: friend.id });
  const envelope = { chatId: id, senderId: friend.id, clientId: 'first' };
  const message = await deliverMessage(server.context, envelope, { type: 'text', text: secret });
  return { params: { id, messageId: message.id }, ownerSees: `/chats/${id}` };
}

const textTo = (channelId: string, text: string) => ({ channelId, clientId: 'next', type: 'text', text });

const reading: AccessCase = { given: chatting, statuses: only(THE_PAIR), shownTo: THE_PAIR };
const ownSide: AccessCase = { ...reading, changedBy: ['owner'] };

export const chatCases: AccessCases = {
  'POST /chats': {
    given: (scene) => chatting(scene).then(() => ({ body: { userId: scene.other.id } })),
    statuses: only(THE_PAIR, 200, 403),
    shownTo: THE_PAIR,
  },
  'GET /chats': { ...reading, statuses: signedIn() },
  'GET /chats/unread': {
    given: (scene) => chatting(scene).then(() => ({ trace: '"unread":1' })),
    statuses: signedIn(),
    shownTo: ['owner'],
  },
  'GET /chats/:id': reading,
  'GET /chats/:id/messages': reading,
  'POST /chats/:id/read': ownSide,
  'POST /chats/:id/clear': { ...ownSide, shownTo: [] },
  'PUT /chats/:id/mute': ownSide,
  'DELETE /chats/:id/mute': {
    ...ownSide,
    async given(scene) {
      const chat = await chatting(scene);
      await scene.owner.put(`/chats/${chat.params.id}/mute`);
      return chat;
    },
  },
  'POST /chats/:id/voice': {
    given: async (scene) => ({
      ...(await chatting(scene)),
      query: { clientId: 'note' },
      body: formWith(scene.voice),
    }),
    statuses: only(THE_PAIR),
    changedBy: THE_PAIR,
  },
  'GET /chats/:id/voice/:messageId': {
    ...reading,
    async given(scene) {
      const { params } = await chatting(scene);
      const note = { type: 'voice', voiceKey: `voice/${scene.secret}.m4a` } as const;
      await scene.server.db.updateTable('messages').set(note).where('id', '=', params.messageId).execute();
      return { params };
    },
  },
  'message:send': {
    async given(scene) {
      const { params, ownerSees } = await chatting(scene);
      return { body: textTo(params.id, 'Hello'), ownerSees };
    },
    statuses: only(THE_PAIR),
    changedBy: THE_PAIR,
  },
};

export const chatDeliveries: Deliveries = {
  'message:new': {
    async given(scene) {
      const { id } = (await chatting(scene)).params;
      return { cause: () => scene.emit(scene.owner, 'message:send', textTo(id, 'Hello')), trace: id };
    },
    heardBy: THE_PAIR,
  },
  'chat:changed': {
    async given(scene) {
      const { id } = (await chatting(scene)).params;
      return { cause: () => scene.owner.call('PUT', `/chats/${id}/mute`), trace: id };
    },
    heardBy: ['owner'],
  },
};
