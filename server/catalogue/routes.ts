import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { MAX_PICTURE_BYTES, readUpload } from '@/server/storage/pictures';
import { catalogueEndpoints } from '@/types/catalogue';
import { scheduleChanged } from '@/types/schedule';
import { listGenres, listTitles, loadTitleDetail } from './browse';
import { replaceCoverAsStaff } from './covers';
import { editTitle } from './save-titles';

export function catalogueRoutes(router: Router, context: ServerContext): void {
  router.handle(catalogueEndpoints.list, ({ query }) => listTitles(context, query));
  router.handle(catalogueEndpoints.genres, async () => ({ items: await listGenres(context) }));
  router.handle(catalogueEndpoints.detail, ({ params }) => loadTitleDetail(context, params.id));
  router.handle(catalogueEndpoints.edit, async ({ params, body }) => {
    await editTitle(context, params.id, body);
    // A slot, a status or an episode count changes what is expected.
    context.realtime.toEveryone(scheduleChanged, {});
    return loadTitleDetail(context, params.id);
  });
  router.handle(catalogueEndpoints.uploadCover, async ({ params, request }) => {
    await replaceCoverAsStaff(context, params.id, await readUpload(request, MAX_PICTURE_BYTES));
    return loadTitleDetail(context, params.id);
  });
}
