import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { commitFor } from '@/server/progress/group-commit';
import { libraryChanged, libraryEndpoints } from '@/types/library';
import { notFound } from '@/types/refusal';
import { listEntries, storeEntry } from './entries';
import { settleFinishedTitles } from './finished-titles';

export function libraryRoutes(router: Router, context: ServerContext): void {
  router.handle(libraryEndpoints.list, async ({ caller }) => {
    await settleFinishedTitles(context, caller.id);
    return { items: await listEntries(context, caller.id) };
  });

  router.handle(libraryEndpoints.put, async ({ caller, params: { titleId }, body }) => {
    const title = await context.db
      .selectFrom('titles')
      .select('id')
      .where('id', '=', titleId)
      .executeTakeFirst();
    if (!title) notFound('title');
    // First, so that a move which was still pending cannot undo this choice afterwards.
    await settleFinishedTitles(context, caller.id);
    await commitFor(context, caller.id, (trx) =>
      storeEntry(trx, { userId: caller.id, titleId }, body, context.now()),
    );
    context.realtime.toUsers(caller.id, libraryChanged, { titleId });
    const [entry] = await listEntries(context, caller.id, titleId);
    return entry ?? notFound('title');
  });

  router.handle(libraryEndpoints.remove, async ({ caller, params: { titleId } }) => {
    const key = { userId: caller.id, titleId };
    await commitFor(context, caller.id, async (trx) => {
      await trx
        .deleteFrom('libraryEntries')
        .where((eb) => eb.and(key))
        .execute();
      await trx
        .deleteFrom('caughtUpTitles')
        .where((eb) => eb.and(key))
        .execute();
    });
    context.realtime.toUsers(caller.id, libraryChanged, { titleId });
  });
}
