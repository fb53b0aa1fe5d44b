import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { reelChanged, reelEndpoints, type Reel } from '@/types/reels';
import { notFound } from '@/types/refusal';
import { contentRemoved } from '@/types/reports';
import { addComment, listComments, removeComment } from './comments';
import { createReel } from './cutting';
import { loadFeed } from './feed';
import { recordInteraction } from './interactions';
import { loadReel } from './live-reels';
import { deleteOwnReels, listOwnReels } from './own-reels';

export function reelRoutes(router: Router, context: ServerContext): void {
  const { db, realtime } = context;

  async function setLike(userId: string, reelId: string, liked: boolean): Promise<Reel> {
    await recordInteraction(context, { userId, reelId }, { liked });
    return loadReel(context, userId, reelId);
  }

  router.handle(reelEndpoints.feed, ({ caller, query }) => loadFeed(context, caller.id, query.cursor));
  router.handle(reelEndpoints.own, ({ caller, query }) => listOwnReels(context, caller.id, query.cursor));
  router.handle(reelEndpoints.one, ({ caller, params }) => loadReel(context, caller.id, params.id));

  router.handle(reelEndpoints.create, async ({ caller, body }) => {
    const status = await createReel(context, caller.id, body);
    realtime.toUsers(caller.id, reelChanged, status);
    return status;
  });
  router.handle(reelEndpoints.remove, async ({ caller, params: { id } }) => {
    const [state = notFound('reel')] = await deleteOwnReels(context, { authorId: caller.id, id });
    if (state === 'live') realtime.toEveryone(contentRemoved, { targetType: 'reel', targetId: id });
    else realtime.toUsers(caller.id, reelChanged, { id, state: 'removed' });
  });

  router.handle(reelEndpoints.watched, ({ caller, params, body }) =>
    recordInteraction(context, { userId: caller.id, reelId: params.id }, body),
  );
  router.handle(reelEndpoints.like, ({ caller, params }) => setLike(caller.id, params.id, true));
  router.handle(reelEndpoints.unlike, ({ caller, params }) => setLike(caller.id, params.id, false));

  router.handle(reelEndpoints.comments, ({ caller, params, query }) =>
    listComments(context, caller.id, params.id, query.cursor),
  );
  router.handle(reelEndpoints.comment, ({ caller, params, body }) =>
    addComment(context, caller.id, params.id, body.text),
  );
  router.handle(reelEndpoints.removeComment, async ({ caller, params: { id } }) => {
    if (!(await db.transaction().execute((trx) => removeComment(trx, { id, authorId: caller.id }))))
      notFound('comment');
  });
}
