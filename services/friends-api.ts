import type { Member } from '@/types/accounts';
import type { Paged } from '@/types/common';
import { blockEndpoints, friendEndpoints, type Direction, type Person } from '@/types/relations';
import { callApi } from './api';

export function searchPeople(
  query: { q: string; cursor?: string },
  signal: AbortSignal,
): Promise<Paged<Person>> {
  return callApi(friendEndpoints.search, { query }, { signal });
}

export function fetchFriends(cursor?: string): Promise<Paged<Person>> {
  return callApi(friendEndpoints.list, { query: { cursor } });
}

export function fetchRequests(direction: Direction, cursor?: string): Promise<Paged<Person>> {
  return callApi(friendEndpoints.requests, { query: { direction, cursor } });
}

export async function fetchOnlineFriendIds(): Promise<string[]> {
  return (await callApi(friendEndpoints.online, {})).items;
}

export async function addFriend(userId: string): Promise<void> {
  await callApi(friendEndpoints.add, { params: { userId } });
}

export function removeFriend(userId: string): Promise<void> {
  return callApi(friendEndpoints.remove, { params: { userId } });
}

export function fetchBlocked(cursor?: string): Promise<Paged<Member>> {
  return callApi(blockEndpoints.list, { query: { cursor } });
}

export function blockUser(userId: string): Promise<void> {
  return callApi(blockEndpoints.add, { params: { userId } });
}

export function unblockUser(userId: string): Promise<void> {
  return callApi(blockEndpoints.remove, { params: { userId } });
}
