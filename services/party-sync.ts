import { correctDrift, positionAt } from '@/rules/parties';
import { SECOND_MS } from '@/rules/time';
import type { PartyAction, PartyTimeline } from '@/types/parties';
import { openPartyChannel } from './party-channel';
import type { RealtimeLink } from './realtime-link';

/** Closer than this, two positions are the same place. */
const SAME_PLACE_SEC = 0.15;
/** A playing video reports its time more often than this. */
const LONGEST_TICK_MS = 500;
/** Just after a seek, a video may still report where it came from. */
const SEEK_SETTLES = { withinSec: 1, afterMs: 3 * SECOND_MS };

export interface PartyView {
  isJoined: boolean;
  presentIds: string[];
  isPaused: boolean;
  /** This device stopped by itself, as for a phone call, while the party plays on. */
  isHeld: boolean;
  rate: number;
}
export const BEFORE_JOINING: PartyView = {
  isJoined: false,
  presentIds: [],
  isPaused: true,
  isHeld: false,
  rate: 1,
};

export interface PartySyncOptions {
  link: RealtimeLink;
  partyId: string;
  isHost: boolean;
  durationSec: number;
  seekVideo(toSec: number): void;
  onView(view: PartyView): void;
  onClosed(reason: string): void;
  now?(): number;
}

export interface PartySync {
  videoAt(positionSec: number): void;
  /** Whether the video can play, rather than loading or buffering, and where it stands. */
  videoReady(isReady: boolean, positionSec: number): void;
  /** The host's pauses the party. A guest's only holds this device. */
  setPaused(isPaused: boolean): void;
  seekTo(positionSec: number): void;
  leave(): void;
}

/**
 * Keeps one video and the party's timeline together. The host's device leads: the timeline is told what
 * its video does. Every other device follows and sends nothing, so a correction can never echo.
 */
export function startPartySync(options: PartySyncOptions): PartySync {
  const { isHost, durationSec, now = () => performance.now() } = options;
  let view = BEFORE_JOINING;
  let timeline: PartyTimeline = { positionSec: 0, paused: true, at: 0, revision: -1 };
  let role: 'following' | 'catchingUp' | 'leading' = 'following';
  let reading = { positionSec: 0, at: -Infinity };
  let isReady = false;
  let lastSeek: typeof reading | undefined;

  function show(changes: Partial<PartyView>): void {
    if (Object.entries(changes).every(([key, value]) => view[key as keyof PartyView] === value)) return;
    options.onView((view = { ...view, ...changes }));
  }
  const partySec = (): number => positionAt(timeline, channel.serverNow(), durationSec);
  const isRunning = (): boolean =>
    isReady && !view.isPaused && !view.isHeld && now() - reading.at < LONGEST_TICK_MS;
  const ownSec = (): number =>
    reading.positionSec + (isRunning() && !lastSeek ? (now() - reading.at) / SECOND_MS : 0);
  /** Makes the reading true for a video that is about to stop. */
  const freezeReading = (): void => void (reading = { positionSec: ownSec(), at: -Infinity });

  function seekVideo(toSec: number): void {
    reading = lastSeek = { positionSec: toSec, at: now() };
    options.seekVideo(toSec);
  }

  function follow(): void {
    if (!view.isJoined || !isReady || view.isHeld) return;
    const { seekToSec, rate } = correctDrift(ownSec(), partySec(), view.rate);
    if (seekToSec !== undefined) seekVideo(seekToSec);
    else if (role === 'catchingUp') role = 'leading';
    show({ rate: role === 'leading' || timeline.paused ? 1 : rate });
  }

  function tell(action: PartyAction): void {
    const paused = action === 'pause' || (action !== 'play' && timeline.paused);
    timeline = { ...timeline, positionSec: ownSec(), paused, at: channel.serverNow() };
    void channel.command(action, timeline.positionSec).then((stored) => {
      if (stored && role === 'leading') timeline.revision = Math.max(timeline.revision, stored.revision);
      else if (stored) onMoved(stored);
    });
  }

  /** A host who is buffering holds the party, so that the server never runs ahead of the real video. */
  function lead(): void {
    const isStopped = view.isPaused || !isReady;
    if (isStopped !== timeline.paused) tell(isStopped ? 'pause' : 'play');
    else if (Math.abs(Math.min(ownSec(), durationSec) - partySec()) > SAME_PLACE_SEC) tell('position');
  }

  const keepTogether = (): void => (role === 'leading' ? lead() : follow());

  function adopt(next: PartyTimeline, action?: PartyAction): void {
    timeline = next;
    if (next.paused) freezeReading();
    show({ isPaused: next.paused });
    const isExact = action === 'seek' || action === 'pause';
    if (isExact && Math.abs(ownSec() - partySec()) > SAME_PLACE_SEC) seekVideo(partySec());
    // A running video is judged by its next tick.
    else if (!isRunning()) follow();
  }

  function onMoved(next: PartyTimeline, action?: PartyAction): void {
    if (next.revision <= timeline.revision) return;
    role = 'following';
    if (view.isJoined) adopt(next, action);
    else timeline = next;
  }

  const channel = openPartyChannel(
    options.link,
    options.partyId,
    {
      onMoved,
      onClosed: options.onClosed,
      onPresence: (presentIds) => show({ presentIds }),
      onJoined(joined) {
        role = isHost ? 'catchingUp' : 'following';
        show({ isJoined: true });
        adopt(joined.revision >= timeline.revision ? joined : timeline);
      },
      onDropped() {
        role = 'following';
        if (isHost) freezeReading();
        // The server pauses when it loses the host. A guest plays on, and is put right on returning.
        show({ isJoined: false, rate: 1, isPaused: isHost || view.isPaused });
      },
    },
    now,
  );

  function takeLead(): boolean {
    if (!isHost || !view.isJoined) return false;
    role = 'leading';
    show({ rate: 1 });
    return true;
  }

  return {
    leave: channel.leave,
    videoAt(positionSec) {
      channel.beatIfDue();
      const isStale =
        lastSeek &&
        now() - lastSeek.at < SEEK_SETTLES.afterMs &&
        Math.abs(positionSec - lastSeek.positionSec) > SEEK_SETTLES.withinSec;
      if (isStale) return;
      lastSeek = undefined;
      reading = { positionSec, at: now() };
      keepTogether();
    },
    videoReady(isNowReady, positionSec) {
      if (isNowReady) reading = { positionSec, at: -Infinity };
      else freezeReading();
      isReady = isNowReady;
      keepTogether();
    },
    setPaused(isPaused) {
      if (!isHost) {
        const wasStartedAlone = !isPaused && view.isPaused && !view.isHeld;
        return wasStartedAlone ? seekVideo(partySec()) : show({ isHeld: isPaused });
      }
      if (isPaused === view.isPaused || !takeLead()) return;
      freezeReading();
      show({ isPaused });
      lead();
    },
    seekTo(positionSec) {
      if (!takeLead()) return;
      seekVideo(Math.min(Math.max(positionSec, 0), durationSec));
      tell('seek');
    },
  };
}
