import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { clanChanged } from '@/types/clans';
import { presenceChanged, relationChanged } from '@/types/relations';
import { contentRemoved } from '@/types/reports';
import { statusChanged } from '@/types/statuses';
import { refreshQueries } from './query-cache';
import { clanKey, CLANS_KEY, JOINED_CLANS_KEY } from './use-clans';
import { COMMUNITY_KEY, ONLINE_FRIENDS_KEY } from './use-friends';
import { useServerEvent } from './use-server-event';
import { STATUSES_KEY } from './use-statuses';

/** Keeps friends, presence, statuses and clans current while an account is signed in. */
export function useCommunitySync(): void {
  const queryClient = useQueryClient();
  const refresh = (queryKey: QueryKey): void => refreshQueries(queryClient, queryKey);

  useServerEvent(relationChanged, () => refresh(COMMUNITY_KEY));
  useServerEvent(statusChanged, () => refresh(STATUSES_KEY));
  useServerEvent(clanChanged, ({ clanId }) => [clanKey(clanId), JOINED_CLANS_KEY].forEach(refresh));
  useServerEvent(contentRemoved, ({ targetType }) => {
    if (targetType === 'status') refresh(STATUSES_KEY);
    if (targetType === 'clanPost') refresh(CLANS_KEY);
  });
  useServerEvent(presenceChanged, ({ userId, isOnline }) => {
    const known = queryClient.getQueryState<string[]>(ONLINE_FRIENDS_KEY);
    if (!known?.data || known.isInvalidated || known.fetchStatus !== 'idle')
      return refresh(ONLINE_FRIENDS_KEY);
    const others = known.data.filter((id) => id !== userId);
    queryClient.setQueryData(ONLINE_FRIENDS_KEY, isOnline ? [...others, userId] : others);
  });
}
