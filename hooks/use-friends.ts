import { useQuery } from '@tanstack/react-query';
import * as api from '@/services/friends-api';
import type { Member } from '@/types/accounts';
import { MAX_NAME_SEARCH_LENGTH, type Direction, type Person } from '@/types/relations';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useRefreshingMutation, type Write } from './use-refreshing-mutation';

/** Friends, statuses and clans: all that a request, a friendship or a block can change. */
export const COMMUNITY_KEY = ['community'];
export const ONLINE_FRIENDS_KEY = [...COMMUNITY_KEY, 'online'];

export function useFriends(): PagedQuery<Person> {
  return usePagedQuery([...COMMUNITY_KEY, 'friends'], api.fetchFriends);
}

export function useFriendRequests(direction: Direction): PagedQuery<Person> {
  return usePagedQuery([...COMMUNITY_KEY, 'requests', direction], (cursor) =>
    api.fetchRequests(direction, cursor),
  );
}

export function usePeopleSearch(text: string): PagedQuery<Person> {
  const q = text.trim().slice(0, MAX_NAME_SEARCH_LENGTH);
  return usePagedQuery(
    [...COMMUNITY_KEY, 'search', q],
    (cursor, signal) => api.searchPeople({ q, cursor }, signal),
    {
      enabled: q !== '',
      staleTime: 0,
    },
  );
}

/** True while that friend is online. Every row shares one query, which socket events keep current. */
export function usePresence(userId: string | undefined): boolean {
  const { data, isPaused } = useQuery({
    queryKey: ONLINE_FRIENDS_KEY,
    queryFn: api.fetchOnlineFriendIds,
    staleTime: Infinity,
    select: (onlineIds) => onlineIds.some((id) => id === userId),
  });
  return data === true && !isPaused;
}

export function useBlockedUsers(): PagedQuery<Member> {
  return usePagedQuery([...COMMUNITY_KEY, 'blocked'], api.fetchBlocked);
}

const RELATION_WRITES = {
  add: api.addFriend,
  remove: api.removeFriend,
  block: api.blockUser,
  unblock: api.unblockUser,
};

/** `add` also accepts; `remove` also declines and cancels. */
export function useRelationChange(userId: string): Write<keyof typeof RELATION_WRITES> {
  return useRefreshingMutation(COMMUNITY_KEY, (change: keyof typeof RELATION_WRITES) =>
    RELATION_WRITES[change](userId),
  );
}
