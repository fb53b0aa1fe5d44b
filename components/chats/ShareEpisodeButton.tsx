import { useState, type ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import { useTitleProgress } from '@/hooks/use-progress';
import { upNext } from '@/rules/progress';
import type { EpisodeSummary } from '@/types/titles';
import ShareSheet from './ShareSheet';

interface ShareEpisodeButtonProps {
  title: { id: string; episodes: EpisodeSummary[] };
}

/** Shares the episode that Play would open. Any other is shared from its own options. */
export default function ShareEpisodeButton({ title }: ShareEpisodeButtonProps): ReactNode {
  const [isSharing, setSharing] = useState(false);
  const episode = upNext(title.episodes, useTitleProgress(title.id).saved)?.episode;
  if (!episode) return null;
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={`Share episode ${episode.number} to a chat`}
        onPress={() => setSharing(true)}
      />
      {isSharing && (
        <ShareSheet share={{ type: 'episode', refId: episode.id }} onClose={() => setSharing(false)} />
      )}
    </>
  );
}
