import { router } from 'expo-router';
import type { ReactNode } from 'react';
import OptionSheet from '@/components/ui/OptionSheet';
import { useTitleDetail } from '@/hooks/use-catalogue';
import { useMarkEpisode } from '@/hooks/use-progress';
import { openPlayer } from '@/store/player-store';
import type { EpisodeSummary } from '@/types/titles';

interface EpisodeOptionsProps {
  episode: EpisodeSummary;
  onShare(): void;
  onClose(): void;
}

export default function EpisodeOptions({ episode, onShare, onClose }: EpisodeOptionsProps): ReactNode {
  const mark = useMarkEpisode(episode.id);
  const episodeName = `${useTitleDetail(episode.titleId).data?.name ?? ''} E${episode.number}`.trim();
  return (
    <OptionSheet
      title={`Episode ${episode.number}`}
      onClose={onClose}
      options={[
        { icon: 'restart', label: 'Start over', onPress: () => openPlayer(episode.id, { startSec: 0 }) },
        { icon: 'share-variant-outline', label: 'Share to a chat', onPress: onShare },
        {
          icon: 'popcorn',
          label: 'Watch with a friend',
          onPress: () =>
            router.push({ pathname: '/parties/new', params: { episodeId: episode.id, episodeName } }),
        },
        { icon: 'check', label: 'Mark watched', onPress: () => mark({ watched: true }) },
        {
          icon: 'check-all',
          label: 'Mark watched up to here',
          onPress: () => mark({ watched: true, andEarlier: true }),
        },
        { icon: 'eye-off-outline', label: 'Mark unwatched', onPress: () => mark({ watched: false }) },
        {
          icon: 'notification-clear-all',
          label: 'Mark unwatched up to here',
          destructive: true,
          onPress: () => mark({ watched: false, andEarlier: true }),
        },
      ]}
    />
  );
}
