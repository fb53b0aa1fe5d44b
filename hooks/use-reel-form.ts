import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { parsePosition, reelDraftSchema, type ReelDraft } from '@/rules/reel-draft';
import { formatPosition } from '@/rules/time';
import { createReel } from '@/services/reels-api';
import { MIN_REEL_SEC, type NewReel } from '@/types/reels';
import type { EpisodeCard } from '@/types/titles';
import { OWN_REELS_KEY } from './reel-cache';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

const USUAL_LENGTH_SEC = 15;

export interface ReelForm extends CheckedForm<ReelDraft, NewReel> {
  /** What the typed times come to, kept inside the episode, for the preview. */
  range: { startSec: number; endSec: number };
  isPosted: boolean;
  /** A caption has been typed, and not yet posted. */
  hasDraft: boolean;
  /** Moves the clip, keeping its length. */
  moveTo(startSec: number): void;
}

export function useReelForm(episode: EpisodeCard): ReelForm {
  const queryClient = useQueryClient();
  const [isPosted, setPosted] = useState(false);
  const { durationSec } = episode;
  const checked = useCheckedForm(
    reelDraftSchema(episode),
    {
      startSec: formatPosition(0),
      endSec: formatPosition(Math.min(USUAL_LENGTH_SEC, durationSec)),
      caption: '',
    },
    async (reel) => {
      await createReel(reel);
      void queryClient.invalidateQueries({ queryKey: OWN_REELS_KEY });
      setPosted(true);
    },
  );
  const [typedStart, typedEnd, caption] = useWatch({
    control: checked.control,
    name: ['startSec', 'endSec', 'caption'],
  });
  const startSec = Math.max(0, Math.min(parsePosition(typedStart) ?? 0, durationSec - MIN_REEL_SEC));
  const endSec = Math.min(Math.max(parsePosition(typedEnd) ?? 0, startSec + MIN_REEL_SEC), durationSec);

  function moveTo(wantedSec: number): void {
    const lengthSec = endSec - startSec;
    const fromSec = Math.min(Math.round(wantedSec), durationSec - lengthSec);
    checked.form.setValue('startSec', formatPosition(fromSec), { shouldValidate: true });
    checked.form.setValue('endSec', formatPosition(fromSec + lengthSec), { shouldValidate: true });
  }
  return {
    ...checked,
    range: { startSec, endSec },
    isPosted,
    hasDraft: !isPosted && caption.trim() !== '',
    moveTo,
  };
}
