import { z } from 'zod';
import type { Feature } from '@/server/feature';
import { endpoint } from '@/types/endpoint';
import { removeFilesJob } from './remove-files';
import { sendFile } from './send-file';

const mediaEndpoint = endpoint({
  method: 'GET',
  path: '/media/:grant/*',
  summary: 'A media file, by a signed URL that another call gave out',
  access: 'public',
  params: z.object({ grant: z.string(), '*': z.string() }),
});

export const storageFeature: Feature = {
  jobs: [removeFilesJob],
  routes(router, { media, now }) {
    router.handle(mediaEndpoint, async ({ params: { grant, '*': key }, request, reply }) => {
      const secondsLeft = Math.floor((media.checkGrant(grant, key) - now()) / 1000);
      // A shared cache may keep only the catalogue: what members post must stop being served when removed.
      const audience = /^(episodes|covers|downloads)\//.test(key) ? 'public' : 'private';
      return sendFile(request, reply, media.pathOf(key), `${audience}, max-age=${secondsLeft}`);
    });
  },
};
