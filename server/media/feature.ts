import type { Feature } from '@/server/feature';
import { episodeEndpoints } from '@/types/episodes';
import { notFound } from '@/types/refusal';
import { mediaCommands } from './commands';
import { loadPlayback } from './playback';
import { releaseHeldMedia } from './release';
import { removeReplacedMedia, sweepAbandonedMedia } from './unused-media';
import { acceptUpload, findUpload, ingestUpload } from './uploads';

export const mediaFeature: Feature = {
  routes(router, context) {
    router.handle(episodeEndpoints.playback, ({ params }) => loadPlayback(context, params.id));
    router.handle(episodeEndpoints.upload, ({ params, query: { releaseAt, ...query }, request }) =>
      acceptUpload(context, request, {
        ...query,
        titleId: params.id,
        releaseAt: releaseAt ? Date.parse(releaseAt) : undefined,
      }),
    );
    router.handle(
      episodeEndpoints.uploadState,
      async ({ params }) => (await findUpload(context, params.id)) ?? notFound('upload'),
    );
  },
  commands: mediaCommands,
  jobs: [releaseHeldMedia, removeReplacedMedia, sweepAbandonedMedia, ingestUpload],
};
