import { randomUUID } from 'node:crypto';
import { toInstant } from '@/rules/time';
import { loadUser, toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import type { Trx } from '@/server/db/schema';
import { visibleTo } from '@/server/relations/reach';
import type { Paged } from '@/types/common';
import type { ReelComment } from '@/types/reels';
import { notFound } from '@/types/refusal';
import { changeCount, lockLiveReel, selectLiveReel } from './live-reels';

const PAGE_SIZE = 30;

export async function listComments(
  context: ServerContext,
  viewerId: string,
  reelId: string,
  cursor: string | undefined,
): Promise<Paged<ReelComment>> {
  if (!(await selectLiveReel(context.db, viewerId, reelId).executeTakeFirst())) notFound('reel');
  const query = context.db
    .selectFrom('reelComments as note')
    .innerJoin('users', 'users.id', 'note.authorId')
    .select(['note.id', 'note.authorId', 'note.text', 'note.createdAt', 'users.username', 'users.avatarKey'])
    .where('note.reelId', '=', reelId)
    .where('note.state', '=', 'live')
    .where(visibleTo(viewerId, 'note.authorId'))
    .where(pastCursor(cursor, ['note.createdAt', 'note.id']))
    .orderBy('note.createdAt', 'desc')
    .orderBy('note.id', 'desc')
    .limit(PAGE_SIZE + 1);
  return toPage(await query.execute(), PAGE_SIZE, byTime, (row) => ({
    id: row.id,
    author: toMember(context, { ...row, id: row.authorId }),
    text: row.text,
    createdAt: toInstant(row.createdAt),
  }));
}

export function addComment(
  context: ServerContext,
  authorId: string,
  reelId: string,
  text: string,
): Promise<ReelComment> {
  return context.db.transaction().execute(async (trx) => {
    await lockLiveReel(trx, authorId, reelId);
    const row = {
      id: randomUUID(),
      reelId,
      authorId,
      text,
      state: 'live',
      createdAt: context.now(),
    } as const;
    await trx.insertInto('reelComments').values(row).execute();
    await changeCount(trx, reelId, 'commentCount', 1);
    const author = toMember(context, await loadUser(trx, authorId));
    return { id: row.id, author, text, createdAt: toInstant(row.createdAt) };
  });
}

/** Says whether there was a live comment to remove. Given `authorId`, only that member's counts. */
export async function removeComment(trx: Trx, which: { id: string; authorId?: string }): Promise<boolean> {
  const removed = await trx
    .updateTable('reelComments')
    .set({ state: 'removed', text: '' })
    .where((eb) => eb.and({ ...which, state: 'live' as const }))
    .returning('reelId')
    .executeTakeFirst();
  if (removed) await changeCount(trx, removed.reelId, 'commentCount', -1);
  return removed !== undefined;
}
