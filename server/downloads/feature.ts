import type { Feature } from '@/server/feature';
import { downloadEndpoint, downloadSizesEndpoint } from '@/types/downloads';
import { estimateSizes, offerDownload } from './offers';

export const downloadsFeature: Feature = {
  routes(router, context) {
    router.handle(downloadEndpoint, ({ params, query }) => offerDownload(context, params.id, query));
    router.handle(downloadSizesEndpoint, async ({ query }) => ({
      items: await estimateSizes(context, query.episodeIds ?? [], query),
    }));
  },
};
