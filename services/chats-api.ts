import { chatEndpoints, type Chat, type Message } from '@/types/chats';
import type { Paged } from '@/types/common';
import { callApi } from './api';
import { uploadFormOf } from './device/upload-form';

export function openChatWith(userId: string): Promise<Chat> {
  return callApi(chatEndpoints.open, { body: { userId } });
}

export function fetchChats(cursor: string | undefined, signal: AbortSignal): Promise<Paged<Chat>> {
  return callApi(chatEndpoints.list, { query: { cursor } }, { signal });
}

export async function fetchUnreadTotal(): Promise<number> {
  return (await callApi(chatEndpoints.unread, {})).unread;
}

export function fetchChat(id: string): Promise<Chat> {
  return callApi(chatEndpoints.get, { params: { id } });
}

export function fetchMessages(
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Paged<Message>> {
  return callApi(chatEndpoints.messages, { params: { id }, query: { cursor } }, { signal });
}

export function saveReadPlace(id: string, seq: number): Promise<Chat> {
  return callApi(chatEndpoints.read, { params: { id }, body: { seq } });
}

export function saveMuted(id: string, muted: boolean): Promise<Chat> {
  return callApi(muted ? chatEndpoints.mute : chatEndpoints.unmute, { params: { id } });
}

export function clearChat(id: string): Promise<Chat> {
  return callApi(chatEndpoints.clear, { params: { id } });
}

export async function uploadVoiceNote(id: string, clientId: string, uri: string): Promise<Message> {
  return callApi(
    chatEndpoints.sendVoice,
    { params: { id }, query: { clientId } },
    { form: await uploadFormOf(uri) },
  );
}

export async function fetchVoiceUrl(id: string, messageId: string): Promise<string> {
  return (await callApi(chatEndpoints.voiceUrl, { params: { id, messageId } })).url;
}
