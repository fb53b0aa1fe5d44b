import { toInstant } from '@/rules/time';
import { toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import type { Paged } from '@/types/common';
import { reportsChanged, type Report } from '@/types/reports';
import { previewOfSnapshot } from './snapshots';

export const STAFF_ROOM = 'staff';
export const STAFF_PAGE_SIZE = 50;

export function tellStaff(context: ServerContext): void {
  context.realtime.toRooms(STAFF_ROOM, reportsChanged, {});
}

export async function listReports(
  context: ServerContext,
  { state, cursor }: { state: Report['state']; cursor?: string },
): Promise<Paged<Report>> {
  const query = context.db
    .selectFrom('reports')
    .innerJoin('users as author', 'author.id', 'reports.authorId')
    .leftJoin('users as reporter', (join) =>
      join.onRef('reporter.id', '=', 'reports.reporterId').on('reporter.state', '!=', 'deleted'),
    )
    .selectAll('reports')
    .select(['author.username', 'author.avatarKey'])
    .select(['reporter.username as reporterName', 'reporter.avatarKey as reporterAvatarKey'])
    .where('reports.state', '=', state)
    .where('author.state', '!=', 'deleted')
    .where(pastCursor(cursor, ['reports.createdAt', 'reports.id']))
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(STAFF_PAGE_SIZE + 1);
  return toPage(
    await query.execute(),
    STAFF_PAGE_SIZE,
    byTime,
    ({ reporterId, reporterName, reporterAvatarKey, ...row }) => ({
      ...row,
      author: toMember(context, { ...row, id: row.authorId }),
      reporter:
        reporterId && reporterName
          ? toMember(context, { id: reporterId, username: reporterName, avatarKey: reporterAvatarKey })
          : null,
      preview: { text: row.snapshotText, media: previewOfSnapshot(context, row.snapshotKey) },
      createdAt: toInstant(row.createdAt),
      resolvedAt: row.resolvedAt === null ? null : toInstant(row.resolvedAt),
    }),
  );
}
