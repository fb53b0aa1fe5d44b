import type { Member } from '@/types/accounts';
import {
  clanEndpoints,
  type Clan,
  type ClanDraft,
  type ClanMember,
  type ClanPost,
  type GivenRole,
} from '@/types/clans';
import type { Paged } from '@/types/common';
import { callApi } from './api';
import { uploadFormOf } from './device/upload-form';

export function discoverClans(
  query: { q: string; cursor?: string },
  signal: AbortSignal,
): Promise<Paged<Clan>> {
  return callApi(clanEndpoints.discover, { query }, { signal });
}

export function fetchJoinedClans(cursor?: string): Promise<Paged<Clan>> {
  return callApi(clanEndpoints.joined, { query: { cursor } });
}

export function fetchClan(id: string): Promise<Clan> {
  return callApi(clanEndpoints.detail, { params: { id } });
}

export function createClan(body: ClanDraft): Promise<Clan> {
  return callApi(clanEndpoints.create, { body });
}

export function fetchClanMembers(id: string, cursor?: string): Promise<Paged<ClanMember>> {
  return callApi(clanEndpoints.members, { params: { id }, query: { cursor } });
}

export function fetchExpelled(id: string, cursor?: string): Promise<Paged<Member>> {
  return callApi(clanEndpoints.expelled, { params: { id }, query: { cursor } });
}

export function fetchClanPosts(id: string, cursor?: string): Promise<Paged<ClanPost>> {
  return callApi(clanEndpoints.posts, { params: { id }, query: { cursor } });
}

export async function postToClan(id: string, text: string, pictureUri?: string): Promise<ClanPost> {
  if (pictureUri === undefined) return callApi(clanEndpoints.post, { params: { id }, body: { text } });
  const form = await uploadFormOf(pictureUri);
  form.append('text', text);
  return callApi(clanEndpoints.postPicture, { params: { id } }, { form });
}

export type ClanChange =
  | { action: 'join' | 'leave' }
  | { action: 'expel' | 'readmit'; userId: string }
  | { action: 'setRole'; userId: string; role: GivenRole }
  | { action: 'removePost'; postId: string };

export function changeClan(id: string, change: ClanChange): Promise<void> {
  switch (change.action) {
    case 'join':
    case 'leave':
      return callApi(clanEndpoints[change.action], { params: { id } });
    case 'expel':
    case 'readmit':
      return callApi(clanEndpoints[change.action], { params: { id, userId: change.userId } });
    case 'setRole':
      return callApi(clanEndpoints.setRole, {
        params: { id, userId: change.userId },
        body: { role: change.role },
      });
    case 'removePost':
      return callApi(clanEndpoints.removePost, { params: { id, postId: change.postId } });
  }
}
