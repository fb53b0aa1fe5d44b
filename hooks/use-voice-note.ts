import { fetchVoiceUrl } from '@/services/chats-api';
import { absoluteUrl } from '@/store/session-store';
import { toggleVoiceNote, useVoiceState, type VoicePlayback } from '@/store/voice-store';
import type { Message } from '@/types/chats';
import { showError } from './notices';

/** The URL is asked for at each play, because it lasts only minutes. */
export function useVoiceNote({ id, channelId }: Pick<Message, 'id' | 'channelId'>): {
  playback?: VoicePlayback;
  toggle(): void;
} {
  const playback = useVoiceState((state) => (state.playback?.messageId === id ? state.playback : undefined));
  const fetchUrl = async (): Promise<string> => absoluteUrl(await fetchVoiceUrl(channelId, id));
  return {
    playback,
    toggle: () => toggleVoiceNote({ messageId: id, title: 'Voice note', fetchUrl, onError: showError }),
  };
}
