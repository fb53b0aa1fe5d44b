import { useMutation } from '@tanstack/react-query';
import type { Draft } from '@/services/chats/message-sender';
import { openRecordings } from '@/services/device/recordings';
import type { Member } from '@/types/accounts';
import type { Share } from '@/types/chats';
import { useAccountMessages } from './chat-cache';
import { showError, showNotice } from './notices';
import { useUserId } from './use-account';
import { useFindChat } from './use-open-chat';
import type { Recording } from './use-voice-recorder';

// Not `randomUUID`, which a browser offers only over HTTPS.
const newClientId = (): string => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

export interface MessageActions {
  sendText(text: string): Promise<void>;
  sendVoice(recording: Recording): Promise<void>;
  retry(draft: Draft): void;
  discard(draft: Draft): void;
}

export function useMessageActions(channelId: string): MessageActions {
  const userId = useUserId();
  const { sender } = useAccountMessages();
  return {
    sendText: (text) => sender.send({ channelId, clientId: newClientId(), type: 'text', text }),
    async sendVoice({ uri, durationSec }) {
      const clientId = newClientId();
      await openRecordings(userId).keep(clientId, uri);
      await sender.send({ channelId, clientId, type: 'voice', durationSec });
    },
    retry: (draft) => void sender.send(draft).catch(showError),
    discard: (draft) => void sender.discard(draft).catch(showError),
  };
}

export function useShareToChat(share: Share): (friend: Member) => void {
  const { sender } = useAccountMessages();
  const findChat = useFindChat();
  const { mutate } = useMutation({
    async mutationFn(friend: Member) {
      const chat = await findChat(friend.id);
      await sender.send({ ...share, channelId: chat.id, clientId: newClientId() });
      showNotice(`Shared with ${friend.username}.`);
    },
  });
  return (friend) => mutate(friend);
}
