import { MINUTE_MS } from '@/rules/time';
import { downloadEndpoint, downloadSizesEndpoint } from '@/types/downloads';
import type { Download, DownloadChoice, DownloadOffer } from '@/types/downloads';
import { healthEndpoint } from '@/types/health';
import type { ApiClient } from './api-client';

/** The first request for a file waits while the server makes it. */
const OFFER_TIMEOUT_MS = 2 * MINUTE_MS;

export interface DownloadsApi {
  askForOffer(download: Download, signal: AbortSignal): Promise<DownloadOffer>;
  /** The call's own outcome sets the connection state. */
  checkConnection(signal?: AbortSignal): Promise<void>;
  /** By episode. */
  estimateSizes(episodeIds: string[], choice: DownloadChoice): Promise<Record<string, number>>;
}

export function downloadsApi(call: ApiClient['call']): DownloadsApi {
  return {
    askForOffer: ({ episode, quality, audio }, signal) =>
      call(
        downloadEndpoint,
        { params: { id: episode.id }, query: { quality, audio } },
        { signal, timeoutMs: OFFER_TIMEOUT_MS },
      ),
    checkConnection: async (signal) =>
      void (await call(healthEndpoint, {}, { signal }).catch(() => undefined)),
    async estimateSizes(episodeIds, choice) {
      const { items } = await call(downloadSizesEndpoint, {
        query: { ...choice, episodeIds: episodeIds.join(',') },
      });
      return Object.fromEntries(items.map(({ episodeId, bytes }) => [episodeId, bytes]));
    },
  };
}
