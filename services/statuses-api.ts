import type { Paged } from '@/types/common';
import { statusEndpoints, type Status, type StatusDraft } from '@/types/statuses';
import { callApi } from './api';

export function fetchStatuses(cursor?: string): Promise<Paged<Status>> {
  return callApi(statusEndpoints.list, { query: { cursor } });
}

export async function fetchOwnStatus(): Promise<Status | null> {
  return (await callApi(statusEndpoints.own, {})).status;
}

export async function postStatus(body: StatusDraft): Promise<void> {
  await callApi(statusEndpoints.post, { body });
}

export function clearStatus(): Promise<void> {
  return callApi(statusEndpoints.clear, {});
}
