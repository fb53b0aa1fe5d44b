import { toInstant } from '@/rules/time';
import { toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import type { Trx } from '@/server/db/schema';
import type { Paged } from '@/types/common';
import type { ReportReason, Suspension } from '@/types/reports';
import { STAFF_PAGE_SIZE, tellStaff } from './queue';

/** The caller closes the user's sockets after the commit. */
export async function suspend(
  context: ServerContext,
  trx: Trx,
  userId: string,
  reason: ReportReason,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ state: 'suspended', suspendedAt: context.now(), suspendedFor: reason })
    .where('id', '=', userId)
    .where('state', '=', 'active')
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function liftSuspension(context: ServerContext, userId: string): Promise<void> {
  await context.db
    .updateTable('users')
    .set({ state: 'active', suspendedAt: null, suspendedFor: null })
    .where('id', '=', userId)
    .where('state', '=', 'suspended')
    .execute();
  tellStaff(context);
}

export async function listSuspensions(context: ServerContext, cursor?: string): Promise<Paged<Suspension>> {
  const query = context.db
    .selectFrom('users')
    .select(['id', 'username', 'avatarKey', 'suspendedAt', 'suspendedFor'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: number; suspendedFor: ReportReason }>()
    .where(pastCursor(cursor, ['suspendedAt', 'id']))
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(STAFF_PAGE_SIZE + 1);
  return toPage(
    await query.execute(),
    STAFF_PAGE_SIZE,
    (row) => [row.suspendedAt, row.id],
    (row) => ({
      ...toMember(context, row),
      reason: row.suspendedFor,
      suspendedAt: toInstant(row.suspendedAt),
    }),
  );
}
