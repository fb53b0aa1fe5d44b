import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { PARTY_XP } from '@/rules/parties';
import { MINUTE_MS, toInstant } from '@/rules/time';
import { isTemporary } from '@/services/api-client';
import { reportError } from '@/services/crash-reports';
import { cancelParty, fetchParties, fetchParty, scheduleParty } from '@/services/parties-api';
import { deliverPartyInvitations } from '@/services/party-invitations';
import { serverClock } from '@/services/session';
import { openPartyPlayer } from '@/store/player-store';
import { partyChanged, partyPlanSchema, type Party, type PartyPlan, type PartyShelf } from '@/types/parties';
import { relationChanged } from '@/types/relations';
import { showNotice } from './notices';
import { useUserId } from './use-account';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useOnConnect, useServerEvent } from './use-server-event';

const PARTIES_KEY = ['parties'];
/** A new party's start is the next such mark on the clock, so that it can be joined at once. */
const START_STEP_MS = 5 * MINUTE_MS;

function useRefreshParties(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PARTIES_KEY });
}

export function useParties(shelf: PartyShelf): PagedQuery<Party> {
  return usePagedQuery([...PARTIES_KEY, shelf], (cursor) => fetchParties(shelf, cursor));
}

export function usePartyForm(episodeId = ''): CheckedForm<PartyPlan, PartyPlan> {
  const refresh = useRefreshParties();
  const startsAt = toInstant(Math.ceil(serverClock.now() / START_STEP_MS) * START_STEP_MS);
  return useCheckedForm(partyPlanSchema, { guestId: '', episodeId, startsAt }, async (plan) => {
    const { friend } = await scheduleParty(plan);
    await refresh();
    showNotice(`${friend.username} is invited.`);
    router.dismissTo('/parties');
  });
}

export function useCancelParty(): UseMutationResult<Party, Error, string> {
  return useMutation({ mutationFn: cancelParty, onSuccess: useRefreshParties() });
}

/** Reads the party first, so that the video loads where the party is now. */
export function useJoinParty(): UseMutationResult<Party, Error, string> {
  return useMutation({ mutationFn: fetchParty, onSuccess: (party) => openPartyPlayer(party) });
}

/** Keeps the party lists current and announces invitations while an account is signed in. */
export function usePartyNews(): void {
  const userId = useUserId();
  const refresh = useRefreshParties();
  function catchUp(): void {
    void refresh();
    deliverPartyInvitations(userId).catch((error) => isTemporary(error) || reportError(error));
  }
  useOnConnect(catchUp);
  useServerEvent(relationChanged, () => void refresh());
  useServerEvent(partyChanged, ({ isOpen, isFinished }) => {
    catchUp();
    if (isOpen && isFinished) showNotice(`Party finished: +${PARTY_XP} XP`);
  });
}
