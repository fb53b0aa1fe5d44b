import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import * as api from '@/services/clans-api';
import { pickPicture } from '@/services/pick-picture';
import { realtime } from '@/services/realtime';
import type { Member } from '@/types/accounts';
import { clanDraftSchema, MAX_CLAN_SEARCH_LENGTH, watchClan } from '@/types/clans';
import type { Clan, ClanDraft, ClanMember, ClanPost } from '@/types/clans';
import { showError } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { COMMUNITY_KEY } from './use-friends';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useRefreshingMutation, type Write } from './use-refreshing-mutation';

export const CLANS_KEY = [...COMMUNITY_KEY, 'clans'];
export const JOINED_CLANS_KEY = [...CLANS_KEY, 'joined'];
export const clanKey = (id: string): QueryKey => [...CLANS_KEY, 'one', id];

export function useClanSearch(text: string): PagedQuery<Clan> {
  const q = text.trim().slice(0, MAX_CLAN_SEARCH_LENGTH);
  return usePagedQuery(
    [...CLANS_KEY, 'search', q],
    (cursor, signal) => api.discoverClans({ q, cursor }, signal),
    { staleTime: 0 },
  );
}

export function useJoinedClans(): PagedQuery<Clan> {
  return usePagedQuery(JOINED_CLANS_KEY, api.fetchJoinedClans);
}

/** While its page is in front, a member's view of the clan follows the server. */
export function useClan(id: string): UseQueryResult<Clan> {
  const queryClient = useQueryClient();
  const clan = useQuery({
    queryKey: [...clanKey(id), 'detail'],
    queryFn: () => api.fetchClan(id),
    staleTime: 0,
  });
  const isMember = Boolean(clan.data?.role);
  useFocusEffect(
    useCallback(() => {
      if (!isMember) return undefined;
      const catchUp = (): Promise<void> => queryClient.invalidateQueries({ queryKey: clanKey(id) });
      // With no connection this fails quietly, and the next connection asks again.
      const watch = (): void =>
        void realtime()
          .send(watchClan, { clanId: id })
          .then(catchUp, () => undefined);
      watch();
      return realtime().onConnect(watch);
    }, [id, isMember, queryClient]),
  );
  return clan;
}

export function useClanPosts(id: string): PagedQuery<ClanPost> {
  return usePagedQuery([...clanKey(id), 'posts'], (cursor) => api.fetchClanPosts(id, cursor));
}

export function useClanMembers(id: string): PagedQuery<ClanMember> {
  return usePagedQuery([...clanKey(id), 'members'], (cursor) => api.fetchClanMembers(id, cursor));
}

export function useExpelled(id: string): PagedQuery<Member> {
  return usePagedQuery([...clanKey(id), 'expelled'], (cursor) => api.fetchExpelled(id, cursor));
}

export function useClanChange(id: string): Write<api.ClanChange> {
  return useRefreshingMutation(CLANS_KEY, (change: api.ClanChange) => api.changeClan(id, change));
}

export function useClanForm(onCreated: (clan: Clan) => void): CheckedForm<ClanDraft, ClanDraft> {
  const queryClient = useQueryClient();
  const blank: ClanDraft = { name: '', type: 'series', titleId: null, genre: null };
  return useCheckedForm(clanDraftSchema, blank, async (draft) => {
    const clan = await api.createClan(draft);
    void queryClient.invalidateQueries({ queryKey: CLANS_KEY });
    onCreated(clan);
  });
}

export interface PostDraft {
  pictureUri: string | undefined;
  choosePicture(): void;
  dropPicture(): void;
  /** Rejects on a refusal, and then keeps the picture. */
  send(text: string): Promise<void>;
}

export function usePostDraft(id: string): PostDraft {
  const queryClient = useQueryClient();
  const [pictureUri, setPictureUri] = useState<string>();
  return {
    pictureUri,
    choosePicture: () => void pickPicture().then((uri) => uri && setPictureUri(uri), showError),
    dropPicture: () => setPictureUri(undefined),
    async send(text) {
      await api.postToClan(id, text, pictureUri);
      setPictureUri((current) => (current === pictureUri ? undefined : current));
      void queryClient.invalidateQueries({ queryKey: clanKey(id) });
    },
  };
}
