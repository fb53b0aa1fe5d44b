import type { Paged } from '@/types/common';
import {
  partyEndpoints,
  sendPartyComment,
  type Party,
  type PartyComment,
  type PartyPlan,
  type PartyShelf,
} from '@/types/parties';
import { callApi } from './api';
import { realtime } from './realtime';

export function fetchParties(shelf: PartyShelf, cursor: string | undefined): Promise<Paged<Party>> {
  return callApi(partyEndpoints.list, { query: { shelf, cursor } });
}

export function fetchParty(id: string): Promise<Party> {
  return callApi(partyEndpoints.read, { params: { id } });
}

export function scheduleParty(body: PartyPlan): Promise<Party> {
  return callApi(partyEndpoints.schedule, { body });
}

export function cancelParty(id: string): Promise<Party> {
  return callApi(partyEndpoints.cancel, { params: { id } });
}

export async function collectInvitations(shown: string[]): Promise<Party[]> {
  return (await callApi(partyEndpoints.collectInvitations, { body: { shown } })).items;
}

export function fetchPartyComments(id: string, cursor: string | undefined): Promise<Paged<PartyComment>> {
  return callApi(partyEndpoints.comments, { params: { id }, query: { cursor } });
}

export function postPartyComment(partyId: string, clientId: string, text: string): Promise<PartyComment> {
  return realtime().send(sendPartyComment, { partyId, clientId, text });
}
