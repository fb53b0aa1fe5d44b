import { create } from 'zustand';
import type { Call } from '@/services/calls/call';
import type { CallView } from '@/services/calls/call-view';
import type { Switchboard } from '@/services/calls/switchboard';
import type { Member } from '@/types/accounts';
import type { CallKind } from '@/types/calls';

export type { CallPhase, CallView } from '@/services/calls/call-view';

interface CallState {
  /** There for as long as an account is signed in. */
  switchboard?: Switchboard;
  view?: CallView;
  isMicrophoneDenied: boolean;
}

export const useCallState = create<CallState>(() => ({ isMicrophoneDenied: false }));

/** True from the first ring. */
export function useIsInCall(): boolean {
  return useCallState((state) => state.view !== undefined);
}

export function callFriend(friend: Member, kind: CallKind): void {
  useCallState.getState().switchboard?.dial(friend, kind);
}

export function actOnCall(action: keyof Call): void {
  useCallState.getState().switchboard?.current()?.[action]();
}

export function dismissMicrophoneDenial(): void {
  useCallState.setState({ isMicrophoneDenied: false });
}
