import { randomUUID } from 'node:crypto';
import { toInstant } from '@/rules/time';
import { loadUser, toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import type { Trx } from '@/server/db/schema';
import { visibleTo } from '@/server/relations/reach';
import type { Reportable } from '@/server/safety/reportable';
import { removeFilesAfterCommit, removeFilesNow } from '@/server/storage/remove-files';
import type { ClanPost } from '@/types/clans';
import type { Paged } from '@/types/common';
import { notFound } from '@/types/refusal';
import { announceClan, findMember, lockClan, requireMember, requireModerator, type Seat } from './access';
import { holdAccount } from './membership';
import type { ClanPostRow } from './tables';

const PAGE_SIZE = 20;

function toPost(
  context: ServerContext,
  row: ClanPostRow,
  author: { username: string; avatarKey: string | null },
): ClanPost {
  const { id, clanId, text, state } = row;
  return {
    ...{ id, clanId, text, state },
    author: toMember(context, { ...author, id: row.authorId }),
    mediaUrl: row.mediaKey && context.media.urlOf(row.mediaKey),
    createdAt: toInstant(row.createdAt),
  };
}

export async function listPosts(
  context: ServerContext,
  viewer: Seat,
  cursor?: string,
): Promise<Paged<ClanPost>> {
  await requireMember(context.db, viewer);
  const rows = await context.db
    .selectFrom('clanPosts as post')
    .innerJoin('users', 'users.id', 'post.authorId')
    .selectAll('post')
    .select(['users.username', 'users.avatarKey'])
    .where('clanId', '=', viewer.clanId)
    .where(visibleTo(viewer.userId, 'post.authorId'))
    .where(pastCursor(cursor, ['post.createdAt', 'post.id']))
    .orderBy('post.createdAt', 'desc')
    .orderBy('post.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, byTime, (row) => toPost(context, row, row));
}

export async function addPost(
  context: ServerContext,
  author: Seat,
  text: string,
  mediaKey: string | null = null,
): Promise<ClanPost> {
  const { clanId, userId: authorId } = author;
  const row: ClanPostRow = {
    id: randomUUID(),
    clanId,
    authorId,
    text,
    mediaKey,
    state: 'live',
    createdAt: context.now(),
  };
  const user = await loadUser(context.db, authorId);
  await context.db.transaction().execute(async (trx) => {
    await holdAccount(trx, authorId);
    await lockClan(trx, clanId);
    await requireMember(trx, author);
    await trx.insertInto('clanPosts').values(row).execute();
  });
  announceClan(context, clanId);
  return toPost(context, row, user);
}

/** Returns the post as it was, unless it had already been removed. */
async function blankPost(trx: Trx, id: string): Promise<ClanPostRow | undefined> {
  const post = await trx
    .selectFrom('clanPosts')
    .selectAll()
    .where((eb) => eb.and({ id, state: 'live' }))
    .executeTakeFirst();
  if (post)
    await trx
      .updateTable('clanPosts')
      .set({ state: 'removed', text: '', mediaKey: null })
      .where('id', '=', id)
      .execute();
  return post;
}

export async function removePost(context: ServerContext, actor: Seat, id: string): Promise<void> {
  const { clanId } = actor;
  const mediaKeys = await context.db.transaction().execute(async (trx) => {
    const post = await trx
      .selectFrom('clanPosts')
      .select('authorId')
      .where((eb) => eb.and({ id, clanId }))
      .executeTakeFirst();
    if (post?.authorId !== actor.userId) await requireModerator(trx, actor);
    if (!post) notFound('post');
    const keys = [(await blankPost(trx, id))?.mediaKey ?? null];
    await removeFilesAfterCommit(context, trx, keys);
    return keys;
  });
  await removeFilesNow(context, mediaKeys);
  announceClan(context, clanId);
}

export const reportablePost: Reportable = {
  async read({ db }, reporterId, id) {
    const post = await db
      .selectFrom('clanPosts')
      .select(['clanId', 'authorId', 'text', 'mediaKey'])
      .where((eb) => eb.and({ id, state: 'live' }))
      .where(visibleTo(reporterId, 'clanPosts.authorId'))
      .executeTakeFirst();
    if (!post || !(await findMember(db, { clanId: post.clanId, userId: reporterId }))) return undefined;
    return { authorId: post.authorId, text: post.text, mediaKey: post.mediaKey };
  },
  async remove(_context, trx, id) {
    const post = await blankPost(trx, id);
    if (!post) return undefined;
    const members = await trx
      .selectFrom('clanMembers')
      .select('userId')
      .where('clanId', '=', post.clanId)
      .execute();
    return { mediaKeys: post.mediaKey ? [post.mediaKey] : [], audience: members.map(({ userId }) => userId) };
  },
};
