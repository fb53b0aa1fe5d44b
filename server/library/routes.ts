import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { libraryEndpoints } from '@/types/library';
import { notFound } from '@/types/refusal';
import { changeEntry } from './changes';
import { listEntries } from './entries';
import { settleFinishedTitles } from './finished-titles';

export function libraryRoutes(router: Router, context: ServerContext): void {
  router.handle(libraryEndpoints.list, async ({ caller }) => {
    await settleFinishedTitles(context, caller.id);
    return { items: await listEntries(context, caller.id) };
  });
  router.handle(
    libraryEndpoints.put,
    async ({ caller, params: { titleId }, body }) =>
      (await changeEntry(context, { userId: caller.id, titleId }, body)) ?? notFound('title'),
  );
  router.handle(libraryEndpoints.merge, async ({ caller, params: { titleId }, body }) => ({
    entry: await changeEntry(context, { userId: caller.id, titleId }, body),
  }));
  router.handle(libraryEndpoints.remove, async ({ caller, params: { titleId } }) => {
    await changeEntry(context, { userId: caller.id, titleId }, { status: null });
  });
}
