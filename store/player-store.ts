import { create } from 'zustand';
import type { Party } from '@/types/parties';

export interface PlayRequest {
  /** Differs for every request, so that asking for the open episode again is noticed. */
  serial: number;
  episodeId: string;
  /** Given, it replaces the saved position. */
  startSec?: number;
  /** Opened at a reel's or a shared clip's time: nothing is saved until 30 s have played. */
  isGlimpse?: boolean;
  /** Given, the party says where the episode is and whether it plays. */
  party?: Party;
}

interface PlayerState {
  request?: PlayRequest;
  isMini: boolean;
  /** A bar at the foot of the page in front, which the mini-player must not cover. */
  pageBarHeight: number;
}

export const usePlayerState = create<PlayerState>(() => ({ isMini: false, pageBarHeight: 0 }));

let lastSerial = 0;

/** Shows the episode full screen. One that is already open carries on, unless `startSec` says where. */
export function openPlayer(episodeId: string, start: Pick<PlayRequest, 'startSec' | 'isGlimpse'> = {}): void {
  usePlayerState.setState(({ request }) => {
    const carriesOn = request?.episodeId === episodeId && !request.isGlimpse && start.startSec === undefined;
    return { isMini: false, request: carriesOn ? request : { serial: ++lastSerial, episodeId, ...start } };
  });
}

export function openPartyPlayer(party: Party): void {
  const { episodeId, positionSec: startSec } = party;
  usePlayerState.setState(({ request }) => ({
    isMini: false,
    request: request?.party?.id === party.id ? request : { serial: ++lastSerial, episodeId, startSec, party },
  }));
}

/** Moves on to another episode, or out of a party, at the player's present size. */
export function switchEpisode(episodeId: string, startSec?: number): void {
  usePlayerState.setState({ request: { serial: ++lastSerial, episodeId, startSec } });
}

export function shrinkPlayer(): void {
  usePlayerState.setState({ isMini: true });
}

export function expandPlayer(): void {
  usePlayerState.setState({ isMini: false });
}

export function closePlayer(): void {
  usePlayerState.setState({ request: undefined, isMini: false });
}
