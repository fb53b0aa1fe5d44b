import { NEVER } from '@/rules/progress';
import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { progressEndpoints } from '@/types/progress';
import { dismissTitle, listContinueWatching } from './continue-watching';
import { listHistory } from './history';
import { loadTitlePlaces, requirePlace } from './places';
import { boundedStamp, markWatched, savePosition } from './save';

export function progressRoutes(router: Router, context: ServerContext): void {
  router.handle(progressEndpoints.put, ({ caller, params, query, body }) =>
    savePosition(context, caller, params.episodeId, body, query.socketId),
  );

  router.handle(progressEndpoints.get, async ({ caller, params }) => {
    return (await requirePlace(context, caller.id, params.episodeId)).progress;
  });

  router.handle(progressEndpoints.mark, async ({ caller, params, body }) => ({
    items: await markWatched(context, caller.id, params.episodeId, body),
  }));

  router.handle(progressEndpoints.ofTitle, async ({ caller, params }) => {
    const places = await loadTitlePlaces(context.db, caller.id, params.id);
    return { items: places.map(({ progress }) => progress).filter(({ updatedAt }) => updatedAt !== NEVER) };
  });

  router.handle(progressEndpoints.continueWatching, async ({ caller }) => ({
    items: await listContinueWatching(context, caller.id),
  }));

  router.handle(progressEndpoints.dismiss, ({ caller, params, body }) => {
    const dismissedAt = body.updatedAt ? Date.parse(boundedStamp(context, body.updatedAt)) : context.now();
    return dismissTitle(context, caller.id, params.titleId, dismissedAt);
  });

  router.handle(progressEndpoints.history, ({ caller, query }) =>
    listHistory(context, caller.id, query.cursor),
  );
}
