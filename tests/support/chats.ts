import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import type { TestUser } from './client';
import { befriend } from './rows';
import type { TestServer } from './server';

/** Two friends and the chat between them. */
export async function startChat(server: TestServer) {
  const [aki, ben] = await Promise.all([server.signUp(), server.signUp()]);
  await befriend(server.db, aki, ben);
  const { id } = await aki.post('/chats', { userId: ben.id });
  return { aki, ben, chatId: id as string };
}

/** Returns the acknowledgement. */
export function say(socket: Socket, channelId: string, text: string, fields: object = {}) {
  return socket.emitWithAck('message:send', {
    channelId,
    clientId: randomUUID(),
    type: 'text',
    text,
    ...fields,
  });
}

/** Sends each text in turn, over a connection of its own. */
export async function sayAll(user: TestUser, chatId: string, texts: string[]) {
  const socket = await user.connect();
  const answers = await Promise.all(texts.map((text) => say(socket, chatId, text)));
  socket.close();
  return answers;
}

export const numbered = (count: number): string[] =>
  Array.from({ length: count }, (_, index) => `Line ${index + 1}`);

export function uploadVoice(
  user: TestUser,
  chatId: string,
  content: Uint8Array | string,
  clientId: string = randomUUID(),
) {
  const form = new FormData();
  form.append('file', new Blob([content as BlobPart], { type: 'audio/webm' }), 'note.webm');
  return user.call('POST', `/chats/${chatId}/voice?clientId=${clientId}`, form);
}
