import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@/rules/time';
import { toMember } from '@/server/accounts/users';
import { episodeCardsOf } from '@/server/catalogue/episode-cards';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import { friendIdsOf } from '@/server/relations/reach';
import type { Paged } from '@/types/common';
import { notFound } from '@/types/refusal';
import { statusChanged, type Status, type StatusDraft } from '@/types/statuses';

const PAGE_SIZE = 30;

async function currentStatuses(
  context: ServerContext,
  userIds: string[],
  states: Status['state'][],
  cursor?: string,
): Promise<Paged<Status>> {
  if (userIds.length === 0) return { items: [] };
  const rows = await context.db
    .selectFrom('statuses')
    .innerJoin('users', 'users.id', 'statuses.userId')
    .selectAll('statuses')
    .select(['users.username', 'users.avatarKey'])
    .where('userId', 'in', userIds)
    .where('statuses.state', 'in', states)
    .where('expiresAt', '>', context.now())
    .where(pastCursor(cursor, ['statuses.createdAt', 'statuses.id']))
    .orderBy('statuses.createdAt', 'desc')
    .orderBy('statuses.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const cards = await episodeCardsOf(
    context,
    rows.map(({ episodeId }) => episodeId),
  );
  return toPage(rows, PAGE_SIZE, byTime, (row) => ({
    id: row.id,
    author: toMember(context, { ...row, id: row.userId }),
    text: row.text,
    episode: cards.get(row.episodeId ?? '') ?? null,
    state: row.state,
    createdAt: toInstant(row.createdAt),
    expiresAt: toInstant(row.expiresAt),
  }));
}

export async function listStatuses(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Paged<Status>> {
  return currentStatuses(context, await friendIdsOf(context.db, userId), ['live'], cursor);
}

export async function ownStatus(context: ServerContext, userId: string): Promise<Status | null> {
  return (await currentStatuses(context, [userId], ['live', 'removed'])).items[0] ?? null;
}

async function announce({ db, realtime }: ServerContext, userId: string): Promise<void> {
  realtime.toUsers([userId, ...(await friendIdsOf(db, userId))], statusChanged, { userId });
}

export async function postStatus(
  context: ServerContext,
  userId: string,
  { text, episodeId = null }: StatusDraft,
): Promise<Status> {
  if (episodeId && !(await episodeCardsOf(context, [episodeId])).has(episodeId)) notFound('episode');
  const createdAt = context.now();
  const status = {
    id: randomUUID(),
    episodeId,
    text,
    state: 'live',
    createdAt,
    expiresAt: createdAt + DAY_MS,
  } as const;
  await context.db
    .insertInto('statuses')
    .values({ ...status, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(status))
    .execute();
  await announce(context, userId);
  return (await ownStatus(context, userId)) ?? notFound('status');
}

export async function clearStatus(context: ServerContext, userId: string): Promise<void> {
  await context.db.deleteFrom('statuses').where('userId', '=', userId).execute();
  await announce(context, userId);
}
