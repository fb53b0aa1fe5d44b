import { useState, type ReactNode } from 'react';
import ReelEditor from '@/components/reels/ReelEditor';
import EpisodePicker from '@/components/titles/EpisodePicker';
import Button from '@/components/ui/Button';
import Page from '@/components/ui/Page';
import StateMessage from '@/components/ui/StateMessage';
import { MAX_REEL_SEC, MIN_REEL_SEC } from '@/types/reels';
import type { EpisodeCard } from '@/types/titles';

export default function NewReelPage(): ReactNode {
  const [episode, setEpisode] = useState<EpisodeCard>();
  const [isPicking, setPicking] = useState(false);
  const name = episode && `${episode.titleName} · Episode ${episode.number}`;
  return (
    <Page title="Create reel" layout="form">
      {name ? (
        <>
          <Button
            kind="tonal"
            icon="swap-horizontal"
            label={name}
            spokenLabel={`Change episode: ${name}`}
            onPress={() => setPicking(true)}
          />
          <ReelEditor episode={episode} />
        </>
      ) : (
        <StateMessage
          icon="movie-open-plus-outline"
          title="Start with an episode"
          detail={`A reel is ${MIN_REEL_SEC} to ${MAX_REEL_SEC} seconds of it.`}
          action={{ label: 'Choose an episode', onPress: () => setPicking(true) }}
        />
      )}
      {isPicking && (
        <EpisodePicker
          onPick={(card) => {
            setEpisode(card);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Page>
  );
}
