import { router } from 'expo-router';
import type { ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import type { Tone } from '@/constants/palette';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { OwnReel, ReelState } from '@/types/reels';

const STATES: Record<ReelState, { text: string; tone: Tone }> = {
  processing: { text: 'Processing…', tone: 'muted' },
  live: { text: 'Live', tone: 'accentText' },
  failed: { text: 'Failed. Delete it and try again.', tone: 'danger' },
  removed: { text: 'Removed by staff', tone: 'danger' },
};

interface OwnReelRowProps {
  reel: OwnReel;
  onDelete(): void;
}

export default function OwnReelRow({ reel, onDelete }: OwnReelRowProps): ReactNode {
  const { text, tone } = STATES[reel.state];
  const title = reel.caption || reel.titleName;
  const stretch = `${formatPosition(reel.startSec)}–${formatPosition(reel.endSec)}`;
  const detail = `${reel.titleName} · Episode ${reel.episodeNumber} · ${stretch}`;
  function open(): void {
    if (reel.state === 'live') router.push(`/reel/${reel.id}`);
    else openPlayer(reel.episodeId, { startSec: reel.startSec, isGlimpse: true });
  }
  return (
    <ImageRow
      imageUrl={reel.posterUrl}
      imageName={reel.titleName}
      title={title}
      detail={detail}
      spokenLabel={`${title}, ${detail}, ${text}`}
      onPress={open}
      trailing={
        <IconButton icon="delete-outline" tone="muted" label={`Delete ${title}`} onPress={onDelete} />
      }
    >
      <Label size="caption" bold tone={tone}>
        {text}
      </Label>
    </ImageRow>
  );
}
