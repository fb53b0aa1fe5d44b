import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ShareSheet from '@/components/chats/ShareSheet';
import DownloadButton from '@/components/downloads/DownloadButton';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import ProgressBar from '@/components/ui/ProgressBar';
import { useEpisodeProgress } from '@/hooks/use-progress';
import { useRoom } from '@/hooks/use-room';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { EpisodeSummary, TitleSummary } from '@/types/titles';
import EpisodeOptions from './EpisodeOptions';

interface EpisodeRowProps {
  title: TitleSummary;
  episode: EpisodeSummary;
}

export default function EpisodeRow({ title, episode }: EpisodeRowProps): ReactNode {
  const { positionSec = 0, completed = false } = useEpisodeProgress(episode.id) ?? {};
  const [hasOptions, setHasOptions] = useState(false);
  const [isSharing, setSharing] = useState(false);
  const isTight = useRoom() === 'tight';
  const name = `Episode ${episode.number}`;
  const length = formatPosition(episode.durationSec);
  const isMidway = positionSec > 0 && positionSec < episode.durationSec;
  const facts = [
    completed && 'Watched',
    isMidway ? `${formatPosition(positionSec)} of ${length}` : length,
    episode.hasDub && 'Dub available',
  ];
  return (
    <>
      <ImageRow
        imageUrl={title.coverUrl}
        imageName={title.name}
        title={episode.name && episode.name !== name ? `${name} · ${episode.name}` : name}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => openPlayer(episode.id)}
        onLongPress={() => setHasOptions(true)}
        trailing={
          <View style={styles.trailing}>
            {completed && !isTight && <Icon name="check-circle" tone="accentText" />}
            <DownloadButton title={title} episode={episode} />
            <IconButton
              icon="dots-vertical"
              tone="muted"
              label={`Options for episode ${episode.number}`}
              onPress={() => setHasOptions(true)}
            />
          </View>
        }
      >
        {positionSec > 0 && (
          <ProgressBar fraction={positionSec / episode.durationSec} label={`${name} progress`} />
        )}
      </ImageRow>
      {hasOptions && (
        <EpisodeOptions
          episode={episode}
          onShare={() => setSharing(true)}
          onClose={() => setHasOptions(false)}
        />
      )}
      {isSharing && (
        <ShareSheet share={{ type: 'episode', refId: episode.id }} onClose={() => setSharing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ trailing: { flexDirection: 'row', alignItems: 'center' } });
