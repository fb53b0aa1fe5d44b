import { applyMark, completionsOf } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import type { Caller } from '@/server/accounts/authenticate';
import { announceAccount } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { moveOnCompletion, moveOnStart } from '@/server/library/moves';
import { libraryChanged } from '@/types/library';
import {
  progressChanged,
  titleProgressChanged,
  type Progress,
  type ProgressWrite,
  type WatchedMark,
} from '@/types/progress';
import { notFound, RefusalError } from '@/types/refusal';
import { applyPositions } from './apply-positions';
import { rebuildBookmark } from './continue-watching';
import { commitFor, commitStep } from './group-commit';
import { loadTitlePlaces, requirePlace, storePlaces, type Place } from './places';

/** A future stamp is lowered to now, or it would block every other device until then. */
export function boundedStamp(context: ServerContext, stamp: string): string {
  return toInstant(Math.max(0, Math.min(Date.parse(stamp), context.now())));
}

/** Commits a position with its XP, streak and library move, then tells the viewer's devices. */
export async function savePosition(
  context: ServerContext,
  caller: Caller,
  episodeId: string,
  sent: ProgressWrite,
  ownSocketId?: string,
): Promise<Progress> {
  const write = {
    ...sent,
    updatedAt: boundedStamp(context, sent.updatedAt),
    completions: sent.completions?.map((stamp) => boundedStamp(context, stamp)),
  };
  const outcome = await commitStep(context, caller.id, applyPositions, { caller, episodeId, write });
  if (!outcome) notFound('episode');
  if (outcome instanceof RefusalError) throw outcome;
  const { progress, accountChanged, moved } = outcome;
  context.realtime.toOtherDevices(caller.id, ownSocketId, progressChanged, progress);
  if (moved) context.realtime.toUsers(caller.id, libraryChanged, { titleId: progress.titleId });
  if (accountChanged) await announceAccount(context, caller.id);
  const completedAt = completionsOf(write, progress.durationSec).sort().pop();
  if (completedAt !== undefined) {
    const completion = { userId: caller.id, episodeId, at: Date.parse(completedAt) };
    for (const feature of context.features) await feature.onEpisodeCompleted?.(context, completion);
  }
  return progress;
}

export async function markWatched(
  context: ServerContext,
  userId: string,
  episodeId: string,
  sent: WatchedMark,
): Promise<Progress[]> {
  const target = await requirePlace(context, userId, episodeId);
  const { titleId } = target.progress;
  const mark = { ...sent, updatedAt: boundedStamp(context, sent.updatedAt) };
  const { marked, moved } = await commitFor(context, userId, async (trx) => {
    const places = (await loadTitlePlaces(trx, userId, titleId)).filter(({ episodeNumber }) =>
      mark.andEarlier ? episodeNumber <= target.episodeNumber : episodeNumber === target.episodeNumber,
    );
    const changed: Place[] = [];
    let moved = false;
    for (const before of places) {
      const progress = applyMark(before.progress, mark);
      changed.push({ ...before, progress });
      if (!mark.watched) continue;
      const started = await moveOnStart(context, trx, before, Date.parse(mark.updatedAt));
      const ended = before === places.at(-1) && (await moveOnCompletion(trx, before, progress));
      moved ||= started || ended;
    }
    await storePlaces(context, trx, changed);
    await rebuildBookmark(context, trx, userId, titleId);
    return { marked: changed.map(({ progress }) => progress), moved };
  });
  const last = marked.at(-1);
  if (last) context.realtime.toUsers(userId, progressChanged, last);
  if (marked.length > 1) context.realtime.toUsers(userId, titleProgressChanged, { titleId });
  if (moved) context.realtime.toUsers(userId, libraryChanged, { titleId });
  return marked;
}
