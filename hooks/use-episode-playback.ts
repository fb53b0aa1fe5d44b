import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@/rules/time';
import { fetchPlayback } from '@/services/playback-api';
import { serverClock } from '@/services/session';
import type { EpisodePlayback } from '@/types/episodes';

const RENEW_AHEAD_MS = 30 * MINUTE_MS;

function msUntilRenewal(episode: EpisodePlayback): number {
  return Date.parse(episode.urlsExpireAt) - RENEW_AHEAD_MS - serverClock.now();
}

/** An episode's streams and subtitles, whose signed URLs are renewed before they lapse. */
export function useEpisodePlayback(episodeId: string): UseQueryResult<EpisodePlayback> {
  return useQuery({
    queryKey: ['playback', episodeId],
    queryFn: ({ client, queryKey }) => fetchPlayback(episodeId, client.getQueryData(queryKey)),
    networkMode: 'always',
    gcTime: 0,
    refetchInterval: ({ state: { data } }) => (data ? Math.max(msUntilRenewal(data), MINUTE_MS) : false),
    refetchIntervalInBackground: true,
  });
}
