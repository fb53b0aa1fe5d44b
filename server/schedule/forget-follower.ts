import type { ServerContext } from '@/server/context';

/** An announcement remembers the last follower that it told. The one before marks the same place. */
export async function forgetFollower({ db }: ServerContext, userId: string): Promise<void> {
  await db
    .updateTable('announcements')
    .set((eb) => ({
      toldUpTo: eb.fn.coalesce(
        eb
          .selectFrom('alerts')
          .innerJoin('users', 'users.id', 'alerts.userId')
          .select('alerts.userId')
          .whereRef('alerts.announcementId', '=', 'announcements.id')
          .where('alerts.userId', '<', userId)
          .where('users.state', '!=', 'deleted')
          .orderBy('alerts.userId', 'desc')
          .limit(1),
        eb.val(''),
      ),
    }))
    .where('toldUpTo', '=', userId)
    .execute();
}
