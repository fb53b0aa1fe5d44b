import { useState } from 'react';
import { chooseStream, chooseTrack } from '@/rules/playback';
import type { Preferences } from '@/types/accounts';
import type { EpisodePlayback, Stream, SubtitleTrack } from '@/types/episodes';
import { useAccount } from './use-account';
import { useSavePreferences } from './use-preferences';

type Wanted = Pick<Preferences, 'audio' | 'quality' | 'subtitleLang'>;

export interface PlaybackChoices {
  wanted: Wanted;
  stream?: Stream;
  track?: SubtitleTrack;
  /** `trackLabel` tells apart tracks of one language, and holds for this episode only. */
  choose(changes: Partial<Wanted>, trackLabel?: string): void;
}

/** Read from the account once, so that a change on another device does not interrupt this episode. */
export function usePlaybackChoices(episode: EpisodePlayback | undefined): PlaybackChoices {
  const [wanted, setWanted] = useState<Wanted>(useAccount((account) => account));
  const [pickedLabel, setPickedLabel] = useState<string>();
  const tracks = episode?.subtitleTracks ?? [];
  const picked = tracks.find(({ label }) => label === pickedLabel);
  const save = useSavePreferences();
  const stream = episode && chooseStream(episode.streams, wanted.audio, wanted.quality);
  return {
    wanted,
    stream,
    track: picked ?? (stream && chooseTrack(tracks, wanted.subtitleLang, stream.audio)),
    choose(changes, trackLabel) {
      if (changes.subtitleLang !== undefined) setPickedLabel(trackLabel);
      setWanted((before) => ({ ...before, ...changes }));
      save(changes);
    },
  };
}
