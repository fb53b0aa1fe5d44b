import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { toEpisodeCard } from '@/rules/episode-cards';
import { fetchPlayback } from '@/services/playback-api';
import * as api from '@/services/statuses-api';
import { usePlayerState } from '@/store/player-store';
import type { Status, StatusDraft } from '@/types/statuses';
import type { EpisodeCard } from '@/types/titles';
import { COMMUNITY_KEY } from './use-friends';
import { useLocalClock } from './use-local-clock';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useContinueWatching } from './use-progress';
import { useRefreshingMutation, type Write } from './use-refreshing-mutation';

export const STATUSES_KEY = [...COMMUNITY_KEY, 'statuses'];

export interface CurrentStatuses {
  /** The viewer's own first, then their friends'. One that expires on an open screen drops out. */
  statuses: Status[] | undefined;
  friends: PagedQuery<Status>;
}

export function useStatuses(): CurrentStatuses {
  const { now } = useLocalClock();
  const { data: own } = useQuery({ queryKey: [...STATUSES_KEY, 'own'], queryFn: api.fetchOwnStatus });
  const friends = usePagedQuery([...STATUSES_KEY, 'friends'], api.fetchStatuses);
  const all = friends.data && [...(own ? [own] : []), ...friends.data];
  return { friends, statuses: all?.filter(({ expiresAt }) => Date.parse(expiresAt) > now) };
}

/** What is in the player now, or else the latest Continue Watching row. */
export function useCurrentEpisode(): EpisodeCard | undefined {
  const playingId = usePlayerState(({ request }) => request?.episodeId);
  const playing: UseQueryResult<EpisodeCard> = useQuery({
    queryKey: ['episode-card', playingId],
    queryFn: playingId
      ? () => fetchPlayback(playingId).then((episode) => toEpisodeCard(episode.title, episode))
      : skipToken,
  });
  const latest = useContinueWatching().data?.[0];
  if (playingId && !playing.isError) return playing.data;
  return latest && toEpisodeCard(latest.title, latest.episode);
}

/** Rejects on a refusal, for the composer to show. */
export function usePostStatus(): (draft: StatusDraft) => Promise<void> {
  const queryClient = useQueryClient();
  return async (draft) => {
    await api.postStatus(draft);
    void queryClient.invalidateQueries({ queryKey: STATUSES_KEY });
  };
}

export function useClearStatus(): Write<void> {
  return useRefreshingMutation<void, void>(STATUSES_KEY, api.clearStatus);
}
