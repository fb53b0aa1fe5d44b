import { z } from 'zod';
import { newReelSchema, type NewReel } from '@/types/reels';
import { formatPosition } from './time';

/** Reads `12:40`, `1:02:05` or plain seconds. */
export function parsePosition(text: string): number | undefined {
  const typed = text.trim();
  if (!/^\d{1,5}(:[0-5]\d){0,2}$/.test(typed)) return undefined;
  return typed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** Why a reel cannot end there, if it cannot. */
export function overrunOf(endSec: number, durationSec: number): string | undefined {
  return endSec > durationSec ? `The episode ends at ${formatPosition(durationSec)}.` : undefined;
}

/** The form's fields, with the times as they are typed. */
export interface ReelDraft {
  startSec: string;
  endSec: string;
  caption: string;
}

const typedPosition = z.string().transform(parsePosition).pipe(z.number('Use a time such as 12:40.'));

export function reelDraftSchema(episode: {
  episodeId: string;
  durationSec: number;
}): z.ZodType<NewReel, ReelDraft> {
  return z
    .object({ startSec: typedPosition, endSec: typedPosition, caption: z.string() })
    .transform((draft): z.input<typeof newReelSchema> => ({ ...draft, episodeId: episode.episodeId }))
    .pipe(newReelSchema)
    .superRefine(({ endSec }, check) => {
      const message = overrunOf(endSec, episode.durationSec);
      if (message) check.addIssue({ code: 'custom', path: ['endSec'], message });
    });
}
