import type { ReactNode } from 'react';
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet';
import type { PlaybackChoices } from '@/hooks/use-playback-choices';
import { AUDIO_NAMES, qualityName, SUBTITLES_OFF } from '@/rules/playback';
import { audioSchema, qualitySchema, type Quality } from '@/types/common';
import type { EpisodePlayback } from '@/types/episodes';

export type ChoiceMenu = 'Audio' | 'Subtitles' | 'Quality';

interface ChoiceSheetProps {
  menu: ChoiceMenu;
  episode: EpisodePlayback;
  choices: PlaybackChoices;
  onClose(): void;
}

const bestFirst = (a: Quality, b: Quality): number => (Number(b) || Infinity) - (Number(a) || Infinity);

export default function ChoiceSheet({ menu, episode, choices, onClose }: ChoiceSheetProps): ReactNode {
  const { stream, track, choose } = choices;
  const options: Record<ChoiceMenu, SheetOption[]> = {
    Audio: audioSchema.options.map((audio) => {
      const isMissing = !episode.streams.some((each) => each.audio === audio);
      const reason = audio === 'dub' && !episode.title.hasDub ? 'This title has no dub' : 'Not out yet';
      return {
        label: AUDIO_NAMES[audio],
        detail: isMissing ? reason : undefined,
        checked: stream?.audio === audio,
        disabled: isMissing,
        onPress: () => choose({ audio }),
      };
    }),
    Subtitles: [{ lang: SUBTITLES_OFF, label: 'Off' }, ...episode.subtitleTracks].map(({ lang, label }) => ({
      label,
      checked: track ? label === track.label : lang === SUBTITLES_OFF,
      onPress: () => choose({ subtitleLang: lang }, label),
    })),
    Quality: [...qualitySchema.options].sort(bestFirst).map((quality) => ({
      label: qualityName(quality),
      checked: stream?.quality === quality,
      disabled: !episode.streams.some((each) => each.audio === stream?.audio && each.quality === quality),
      onPress: () => choose({ quality }),
    })),
  };
  return <OptionSheet title={menu} options={options[menu]} onClose={onClose} />;
}
