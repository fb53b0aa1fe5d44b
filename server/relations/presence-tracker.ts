import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { SocketRouter } from '@/server/realtime/socket-router';
import { announcePresence, HEARTBEAT_MS, SERVER_DEAD_AFTER_MS } from './presence';

/** Comings and goings are written in batches, so that thousands of sockets at once cost a few statements. */
const BATCH_MS = 250;

/** Keeps this process's rows of `presences` equal to the sockets that it holds. */
export function trackPresence(router: SocketRouter, context: ServerContext): void {
  const { db, now } = context;
  const serverId = randomUUID();
  const socketCounts = new Map<string, number>();
  const unsaved = new Set<string>();
  let beatAt = -Infinity;

  function count(userId: string, step: 1 | -1): void {
    const before = socketCounts.get(userId) ?? 0;
    if (before + step > 0) socketCounts.set(userId, before + step);
    else socketCounts.delete(userId);
    if (before === 0 || before + step === 0) unsaved.add(userId);
  }
  router.onConnect(({ caller }) => count(caller.id, 1));
  router.onDisconnect(({ caller }) => count(caller.id, -1));

  async function beat(): Promise<void> {
    const seenAt = now();
    const { numUpdatedRows } = await db
      .updateTable('socketServers')
      .set({ seenAt })
      .where('id', '=', serverId)
      .executeTakeFirst();
    if (!numUpdatedRows) await db.insertInto('socketServers').values({ id: serverId, seenAt }).execute();
    // After a stall or a database outage, this server has been taken for dead and its users for gone.
    if (!numUpdatedRows || now() - beatAt >= SERVER_DEAD_AFTER_MS) {
      for (const userId of socketCounts.keys()) unsaved.add(userId);
    }
    beatAt = seenAt;
  }

  async function save(userIds: string[]): Promise<void> {
    const arrived = userIds.filter((userId) => socketCounts.has(userId));
    const left = userIds.filter((userId) => !socketCounts.has(userId));
    if (left.length > 0) {
      await db.deleteFrom('presences').where('serverId', '=', serverId).where('userId', 'in', left).execute();
    }
    if (arrived.length > 0) {
      await db
        .insertInto('presences')
        .columns(['userId', 'serverId'])
        // Through `users`, because an account may have been erased since it connected.
        .expression((eb) =>
          eb
            .selectFrom('users')
            .select(['id', eb.val(serverId).as('serverId')])
            .where('id', 'in', arrived),
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }

  async function flush(): Promise<void> {
    if (socketCounts.size === 0 && unsaved.size === 0) return;
    if (Math.abs(now() - beatAt) >= HEARTBEAT_MS) await beat();
    const batch = [...unsaved];
    unsaved.clear();
    try {
      for (const chunk of inChunks(batch)) await save(chunk);
      await announcePresence(context, batch);
    } catch (error) {
      for (const userId of batch) unsaved.add(userId);
      throw error;
    }
  }

  let flushing: Promise<void> | undefined;
  const timer = setInterval(() => {
    flushing ??= flush()
      .catch((err) => context.log.warn({ err }, 'Presence could not be saved'))
      .finally(() => (flushing = undefined));
  }, BATCH_MS);
  context.onClose(async () => {
    clearInterval(timer);
    await flushing;
    // Marked dead, not cleared: those who reconnect to another server before the sweep never look offline.
    await db
      .updateTable('socketServers')
      .set({ seenAt: 0 })
      .where('id', '=', serverId)
      .execute()
      .catch(() => undefined);
  });
}
