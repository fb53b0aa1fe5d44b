import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { absoluteUrl } from '@/services/session';
import { switchEpisode, type PlayRequest } from '@/store/player-store';
import type { EpisodePlayback } from '@/types/episodes';
import type { VideoLoad, VideoSurfaceProps } from '@/types/video-surface';
import { describeError } from './notices';
import { useEpisodePlayback } from './use-episode-playback';
import { usePlaybackChoices, type PlaybackChoices } from './use-playback-choices';
import { usePlaybackProgress } from './use-playback-progress';
import { usePositionReports } from './use-position-reports';

/** A stream that fails again within this much playback is broken, not merely lapsed. */
const RECOVERED_AFTER_SEC = 60;

export type PlaybackPhase = 'loading' | 'choosing' | 'watching' | 'ended' | 'failed';

export interface Playback {
  phase: PlaybackPhase;
  episode?: EpisodePlayback;
  failure?: string;
  positionSec: number;
  /** False until the first frame at the resume position, so that none from 0:00 shows. */
  hasPicture: boolean;
  isBusy: boolean;
  /** Both are false for a party's guest. */
  canSeek: boolean;
  canPause: boolean;
  choices: PlaybackChoices;
  surface: VideoSurfaceProps;
  elsewhereSec?: number;
  dismissElsewhere(): void;
  togglePaused(): void;
  toggleMuted(): void;
  seekTo(positionSec: number): void;
  playFrom(positionSec: number): void;
  playNext(): void;
  retry(): void;
}

/** One episode's viewing, from the resume seek to the end. Key its component by the request. */
export function usePlayback(request: PlayRequest): Playback {
  const query = useEpisodePlayback(request.episodeId);
  const episode = query.data;
  const choices = usePlaybackChoices(episode);
  const progress = usePlaybackProgress(episode);
  const reports = usePositionReports(request, progress);

  const [load, setLoad] = useState<VideoLoad>();
  const [seek, setSeek] = useState<{ toSec: number }>();
  const [phase, setPhase] = useState<PlaybackPhase>('loading');
  const [positionSec, setPositionSec] = useState(0);
  const [hasPicture, setHasPicture] = useState(false);
  const [isPaused, setPaused] = useState(false);
  const [isMuted, setMuted] = useState(false);
  const [isBuffering, setBuffering] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const failedAtSec = useRef<number>(undefined);

  const streamUrl = choices.stream && absoluteUrl(choices.stream.url);

  function loadAt(startSec: number): void {
    if (streamUrl === undefined) return setPhase('failed');
    setPositionSec(startSec);
    setLoad({ url: streamUrl, startSec });
    setPhase('loading');
  }

  const open = useEffectEvent(() => {
    const saved = progress.start;
    if (request.startSec !== undefined) return loadAt(Math.min(request.startSec, episode?.durationSec ?? 0));
    if (!saved?.offerChoices) return loadAt(saved?.positionSec ?? 0);
    setPositionSec(saved.positionSec);
    setPhase('choosing');
  });
  const isReadyToOpen = episode !== undefined && (request.startSec ?? progress.start) !== undefined;
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!isReadyToOpen || hasOpened.current) return;
    hasOpened.current = true;
    open();
  }, [isReadyToOpen]);

  // Each audio and quality is a playlist of its own, swapped in at the same position.
  const reload = useEffectEvent(() => load && loadAt(positionSec));
  useEffect(() => void reload(), [choices.stream?.audio, choices.stream?.quality, attempt]);

  async function renewAndReload(): Promise<void> {
    setPhase('loading');
    const { isError } = await query.refetch();
    if (isError) setPhase('failed');
    else setAttempt((count) => count + 1);
  }

  function seekTo(wantedSec: number): void {
    if (!episode || !hasOpened.current) return;
    const toSec = Math.min(Math.max(wantedSec, 0), episode.durationSec);
    if (phase !== 'watching' && phase !== 'ended') return loadAt(toSec);
    setPositionSec(toSec);
    setSeek({ toSec });
    setPhase('watching');
    reports.jumped(toSec);
  }

  function playFrom(startSec: number): void {
    seekTo(startSec);
    setPaused(false);
  }

  function changePaused(shouldPause: boolean): void {
    setPaused(shouldPause);
    if (shouldPause) reports.settle();
  }

  const isUnavailable = !episode && query.isError && !query.isFetching;
  return {
    phase: isUnavailable ? 'failed' : phase,
    episode,
    failure: query.isError ? describeError(query.error) : undefined,
    positionSec,
    hasPicture,
    isBusy: !isUnavailable && (phase === 'loading' || (phase === 'watching' && isBuffering)),
    canSeek: true,
    canPause: true,
    choices,
    elsewhereSec: progress.elsewhereSec,
    dismissElsewhere: progress.dismissElsewhere,
    seekTo,
    playFrom,
    togglePaused() {
      if (phase === 'ended') playFrom(0);
      else if (phase === 'choosing') playFrom(positionSec);
      else changePaused(!isPaused);
    },
    toggleMuted: () => setMuted(!isMuted),
    playNext: () => void (episode?.next && switchEpisode(episode.next.id)),
    retry: () => void renewAndReload(),
    surface: {
      load,
      seek,
      renewedUrl: streamUrl,
      isPaused: isPaused || phase !== 'watching',
      isMuted,
      subtitleLang: choices.track?.lang,
      onLanded() {
        setHasPicture(true);
        setBuffering(false);
        setPhase('watching');
      },
      onTime(nowSec) {
        if (phase !== 'watching') return;
        setPositionSec(nowSec);
        reports.played(nowSec);
      },
      onPausedChange: (paused) => void (phase === 'watching' && changePaused(paused)),
      onBuffering: setBuffering,
      onEnded() {
        setPhase('ended');
        changePaused(true);
      },
      onFailed() {
        reports.settle();
        const isRepeat = Math.abs(positionSec - (failedAtSec.current ?? Infinity)) < RECOVERED_AFTER_SEC;
        failedAtSec.current = positionSec;
        if (isRepeat) setPhase('failed');
        else void renewAndReload();
      },
    },
  };
}
