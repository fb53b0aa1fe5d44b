import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BEFORE_JOINING, startPartySync, type PartySync, type PartyView } from '@/services/party-sync';
import { realtime } from '@/services/realtime';
import { closePlayer, switchEpisode } from '@/store/player-store';
import type { Party } from '@/types/parties';
import { showNotice } from './notices';
import { useUserId } from './use-account';
import type { Playback } from './use-playback';

export interface PartyPlayback {
  playback: Playback;
  view: PartyView;
  isHost: boolean;
}

/** The ordinary playback, with its pauses, seeks and speed handed over to the party. */
export function usePartyPlayback(party: Party, own: Playback): PartyPlayback {
  const isHost = party.hostId === useUserId();
  const [view, setView] = useState(BEFORE_JOINING);
  const sync = useRef<PartySync>(undefined);

  const seekVideo = useEffectEvent((toSec: number) => own.seekTo(toSec));
  const onClosed = useEffectEvent((reason: string) => {
    showNotice(reason);
    if (view.isPaused) closePlayer();
    else switchEpisode(party.episodeId, own.positionSec);
  });
  useEffect(() => {
    sync.current = startPartySync({
      link: realtime(),
      partyId: party.id,
      durationSec: party.episode.durationSec,
      isHost,
      onView: setView,
      seekVideo: (toSec) => seekVideo(toSec),
      onClosed: (reason) => onClosed(reason),
    });
    return sync.current.leave;
  }, [party, isHost]);

  const isReady = own.phase === 'ended' || (own.phase === 'watching' && !own.isBusy);
  const reportReady = useEffectEvent(() => sync.current?.videoReady(isReady, own.positionSec));
  useEffect(() => reportReady(), [isReady, party]);

  // The ordinary playback saves its place on a pause.
  const passOnPause = useEffectEvent(() => own.surface.onPausedChange(view.isPaused));
  useEffect(() => passOnPause(), [view.isPaused]);

  const canSteer = isHost && view.isJoined;
  function steer(action: (leader: PartySync) => void): void {
    if (canSteer && sync.current) action(sync.current);
    else
      showNotice(
        isHost ? 'Connecting to the party…' : `Only ${party.friend.username} can play, pause or seek.`,
      );
  }
  function playFrom(positionSec: number): void {
    steer((leader) => {
      leader.seekTo(positionSec);
      leader.setPaused(false);
    });
  }

  const playback: Playback = {
    ...own,
    episode: own.episode && { ...own.episode, next: null },
    elsewhereSec: undefined,
    canSeek: canSteer,
    canPause: canSteer || view.isHeld,
    playNext: () => undefined,
    playFrom,
    seekTo: (positionSec) => steer((leader) => leader.seekTo(positionSec)),
    togglePaused() {
      if (view.isHeld) sync.current?.setPaused(false);
      else if (own.phase === 'ended') playFrom(0);
      else steer((leader) => leader.setPaused(!view.isPaused));
    },
    surface: {
      ...own.surface,
      rate: view.rate,
      isPaused: view.isPaused || view.isHeld || own.phase !== 'watching',
      onTime(positionSec) {
        own.surface.onTime(positionSec);
        if (own.phase === 'watching') sync.current?.videoAt(positionSec);
      },
      onPausedChange(isPaused) {
        own.surface.onPausedChange(isPaused);
        if (own.phase === 'watching') sync.current?.setPaused(isPaused);
      },
      onEnded() {
        own.surface.onEnded();
        // A video stops by itself at its end, which is no hold for a guest.
        if (isHost || !view.isPaused) sync.current?.setPaused(isHost);
      },
    },
  };
  return { playback, view, isHost };
}
