import { applyWrite, completionsOf } from '@/rules/progress';
import { REWARD_REACH_DAYS } from '@/rules/rewards';
import { formatPosition, localDate, shiftDate } from '@/rules/time';
import type { Caller } from '@/server/accounts/authenticate';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { moveOnCompletion, moveOnStart } from '@/server/library/moves';
import type { Progress, ProgressWrite } from '@/types/progress';
import { RefusalError } from '@/types/refusal';
import { advanceBookmarks } from './continue-watching';
import { loadPlaces, storePlaces, type Place } from './places';
import { rewardCompletions } from './rewards';

interface SentPosition {
  caller: Caller;
  episodeId: string;
  write: ProgressWrite;
}

/** Undefined for an unknown episode. A refusal is returned, since throwing would roll back the other writes. */
type Outcome = { progress: Progress; accountChanged: boolean; moved: boolean } | RefusalError | undefined;

/** Players overshoot the stated length a little. Further than this is a mistake, and must not complete. */
const OVERSHOOT_SEC = 60;

export function refusalPastEnd(positionSec: number, durationSec: number): RefusalError | undefined {
  if (positionSec <= durationSec + OVERSHOOT_SEC) return undefined;
  return new RefusalError('invalid', `This episode ends at ${formatPosition(durationSec)}.`, 'positionSec');
}

function rewardDates(context: ServerContext, timezone: string, completions: string[]): string[] {
  if (completions.length === 0) return [];
  const oldest = shiftDate(localDate(context.now(), timezone), -REWARD_REACH_DAYS);
  return completions.map((stamp) => localDate(Date.parse(stamp), timezone)).filter((date) => date >= oldest);
}

/** Takes in many viewers' positions, with their XP, streaks and library moves. Most need no statement of their own. */
export async function applyPositions(
  context: ServerContext,
  trx: Trx,
  sent: SentPosition[],
): Promise<Outcome[]> {
  const keys = sent.map(({ caller, episodeId }) => ({ userId: caller.id, episodeId }));
  const loaded = await loadPlaces(context, trx, keys);
  const stored = new Map(loaded.map((place) => [place.userId + place.progress.episodeId, place]));
  const changed = new Map<string, Place>();

  async function apply({ caller, episodeId, write }: SentPosition): Promise<Outcome> {
    const key = caller.id + episodeId;
    const before = changed.get(key) ?? stored.get(key);
    if (!before) return undefined;
    const { durationSec } = before.progress;
    const pastEnd = refusalPastEnd(write.positionSec, durationSec);
    if (pastEnd) return pastEnd;
    const progress = applyWrite(before.progress, write);
    const dates = rewardDates(context, caller.timezone, completionsOf(write, durationSec));
    const { xpDate, accountChanged } = await rewardCompletions(trx, before, dates);
    const stamp = Date.parse(write.updatedAt);
    changed.set(key, { ...before, progress, playedAt: Math.max(before.playedAt ?? 0, stamp), xpDate });
    const started = await moveOnStart(context, trx, before, stamp);
    const ended = await moveOnCompletion(trx, before, progress);
    return { progress, accountChanged, moved: started || ended };
  }

  const outcomes: Outcome[] = [];
  for (const position of sent) outcomes.push(await apply(position));
  const places = [...changed.values()];
  await storePlaces(context, trx, places);
  await advanceBookmarks(context, trx, places);
  return outcomes;
}
