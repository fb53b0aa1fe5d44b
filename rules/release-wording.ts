import type { Audio } from '@/types/common';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

/** [1, 2, 3, 12.5] is "Ep 1–3, 12.5". */
export function nameEpisodes(numbers: number[]): string {
  if (numbers.length === 0) return 'New episode';
  const runs: number[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return `Ep ${runs.map((run) => (run.length > 1 ? `${run[0]}–${run.at(-1)}` : run[0])).join(', ')}`;
}

export function nameRelease({ episodes, audio }: { episodes: number[]; audio: Audio }): string {
  return `${nameEpisodes(episodes)} · ${audio === 'dub' ? 'Dub' : 'Sub'}`;
}

/** "2 d 3 h", "3 h 5 min" or "5 min", never less than a minute. */
export function formatWait(waitMs: number): string {
  const rounded = Math.max(1, Math.ceil(waitMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(rounded / DAY_MS);
  const hours = Math.floor((rounded % DAY_MS) / HOUR_MS);
  const minutes = (rounded % HOUR_MS) / MINUTE_MS;
  return [days && `${days} d`, hours && `${hours} h`, !days && minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
