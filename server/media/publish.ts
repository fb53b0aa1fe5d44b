import { DAY_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { enqueue } from '@/server/jobs/job';
import type { Audio } from '@/types/common';
import { notFound } from '@/types/refusal';
import type { PreparedMedia } from './prepared-media';
import { bookRelease, lockTitle, releaseDue, saveEpisode } from './release';
import { removeIfUnused, removeReplacedMedia } from './unused-media';

/** Whoever is watching the old files may finish. */
const REPLACED_MEDIA_KEPT_MS = DAY_MS / 2;

export interface MediaSlot {
  titleId: string;
  number: number;
  audio: Audio;
}

export interface NewEpisode {
  number: number;
  name?: string | null;
  media: PreparedMedia;
  /** Epoch milliseconds. Left out, the schedule's time applies, or else now. */
  releaseAt?: number;
}

export interface PublishOutcome extends MediaSlot {
  /** Null if it can be watched now. */
  heldUntil: number | null;
  replaced: boolean;
}

async function scheduledTime(context: ServerContext, trx: Trx, slot: MediaSlot): Promise<number | undefined> {
  for (const feature of context.features) {
    const instant = await feature.releaseTimeOf?.(context, trx, slot);
    if (instant !== undefined) return instant;
  }
  return undefined;
}

async function fillSlot(
  context: ServerContext,
  trx: Trx,
  slot: MediaSlot,
  episode: NewEpisode,
): Promise<PublishOutcome> {
  const now = context.now();
  const old = await trx
    .selectFrom('episodeMedia')
    .selectAll()
    .where((eb) => eb.and(slot))
    .executeTakeFirst();
  // What is out stays out: new files take its place at once, and nobody is alerted.
  const heldUntil =
    old?.heldUntil === null
      ? null
      : (episode.releaseAt ?? old?.heldUntil ?? (await scheduledTime(context, trx, slot)) ?? now);
  const content = {
    name: episode.name ?? old?.name ?? null,
    folderKey: episode.media.folderKey,
    prepared: JSON.stringify(episode.media),
    heldUntil,
  };
  await trx
    .insertInto('episodeMedia')
    .values({ ...slot, ...content })
    .onConflict((conflict) => conflict.columns(['titleId', 'number', 'audio']).doUpdateSet(content))
    .execute();
  if (heldUntil === null) await saveEpisode(context, trx, { ...slot, ...content });
  if (old)
    await enqueue(context, trx, removeReplacedMedia, old.folderKey, { runAt: now + REPLACED_MEDIA_KEPT_MS });
  return {
    ...slot,
    heldUntil: heldUntil !== null && heldUntil > now ? heldUntil : null,
    replaced: Boolean(old),
  };
}

/** Adds a title's episodes in one transaction, so that they appear together and make one alert. */
export function publishEpisodes(
  context: ServerContext,
  titleId: string,
  episodes: NewEpisode[],
): Promise<PublishOutcome[]> {
  return context.db.transaction().execute(async (trx) => {
    if (!(await lockTitle(trx, titleId))) notFound('title');
    const outcomes: PublishOutcome[] = [];
    for (const episode of episodes) {
      for (const { audio } of episode.media.audios) {
        outcomes.push(await fillSlot(context, trx, { titleId, number: episode.number, audio }, episode));
      }
    }
    await releaseDue(context, trx, titleId);
    return outcomes;
  });
}

/** Moves held media to another time; null releases it now. Media that is out, or absent, is left alone. */
export async function holdUntil(
  context: ServerContext,
  trx: Trx,
  { titleId, number, audio }: MediaSlot,
  instant: number | null,
): Promise<void> {
  const heldUntil = instant ?? context.now();
  const moved = await trx
    .updateTable('episodeMedia')
    .set({ heldUntil })
    .where((eb) => eb.and({ titleId, number, audio }))
    .where('heldUntil', 'is not', null)
    .returning('number')
    .executeTakeFirst();
  if (moved) await bookRelease(context, trx, titleId, heldUntil);
}

/** Removes episodes, held or out, with their files. Returns how many there were. */
export async function removeByNumber(
  context: ServerContext,
  episodes: { titleId: string; number: number }[],
): Promise<number> {
  const folderKeys = new Set<string>();
  const episodeIds: string[] = [];
  let found = 0;
  await context.db.transaction().execute(async (trx) => {
    for (const { titleId, number } of episodes) {
      await lockTitle(trx, titleId);
      const media = await trx
        .deleteFrom('episodeMedia')
        .where((eb) => eb.and({ titleId, number }))
        .returning('folderKey')
        .execute();
      const released = await trx
        .deleteFrom('episodes')
        .where((eb) => eb.and({ titleId, number }))
        .returning('id')
        .execute();
      for (const { folderKey } of media) folderKeys.add(folderKey);
      for (const { id } of released) episodeIds.push(id);
      if (media.length + released.length > 0) found += 1;
    }
  });
  for (const folderKey of folderKeys) await removeIfUnused(context, folderKey);
  for (const feature of context.features) await feature.onEpisodesRemoved?.(context, episodeIds);
  return found;
}

export async function removeEpisodes(context: ServerContext, episodeIds: string[]): Promise<void> {
  for (const ids of inChunks(episodeIds)) {
    const episodes = await context.db
      .selectFrom('episodes')
      .select(['titleId', 'number'])
      .where('id', 'in', ids)
      .execute();
    await removeByNumber(context, episodes);
  }
}
