import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { withRenewedGrant } from '@/rules/playback';
import type { VideoLoad, VideoSurfaceProps } from '@/types/video-surface';

/** Chromium calls this action when the viewer leaves a tab that is playing. */
const FLOAT_ACTION = 'enterpictureinpicture' as MediaSessionAction;

interface StreamHooks {
  renew(url: string): string;
  onFailed(): void;
}

/** hls.js is large, so it is no part of the first load. */
async function attachStream(
  video: HTMLVideoElement,
  { url, startSec }: VideoLoad,
  { renew, onFailed }: StreamHooks,
  signal: AbortSignal,
): Promise<void> {
  const Hls = url.startsWith('blob:') ? undefined : (await import('hls.js')).default;
  if (signal.aborted) return;
  if (!Hls?.isSupported()) {
    // A download is a plain MP4; older iPhones have no Media Source, and play HLS themselves.
    video.addEventListener('loadedmetadata', () => (video.currentTime = startSec), { signal, once: true });
    video.addEventListener('error', onFailed, { signal });
    video.src = url;
    return;
  }
  const hls = new Hls({
    startPosition: startSec,
    backBufferLength: 90,
    maxMaxBufferLength: 120,
    // The app draws the cues.
    subtitleTrackController: undefined,
    timelineController: undefined,
    xhrSetup: (request, wanted) => request.open('GET', renew(wanted), true),
  });
  signal.addEventListener('abort', () => hls.destroy());
  hls.on(Hls.Events.ERROR, (_, { fatal, response }) => {
    if (!fatal && response?.code !== 403) return;
    hls.stopLoad();
    hls.off(Hls.Events.ERROR);
    onFailed();
  });
  hls.loadSource(url);
  hls.attachMedia(video);
}

function setFloatAction(action: (() => void) | null): void {
  try {
    navigator.mediaSession.setActionHandler(FLOAT_ACTION, action);
  } catch {
    // Other browsers refuse the action's name, and offer picture-in-picture in their own menus.
  }
}

export default function VideoSurface(props: VideoSurfaceProps): ReactNode {
  const { load, seek, isPaused, isMuted, rate = 1 } = props;
  const element = useRef<HTMLVideoElement>(null);
  const hasLanded = useRef(false);
  const wasToldToPause = useRef(isPaused);

  const renew = useEffectEvent((url: string) =>
    load && props.renewedUrl ? withRenewedGrant(url, load.url, props.renewedUrl) : url,
  );
  const onFailed = useEffectEvent(() => props.onFailed());
  const onBlocked = useEffectEvent(() => props.onPausedChange(true));

  useEffect(() => {
    if (!load || !element.current) return;
    const loading = new AbortController();
    const hooks = { renew: (url: string) => renew(url), onFailed: () => onFailed() };
    attachStream(element.current, load, hooks, loading.signal).catch(hooks.onFailed);
    return () => {
      hasLanded.current = false;
      loading.abort();
    };
  }, [load]);

  useEffect(() => {
    if (!seek || !element.current) return;
    element.current.currentTime = seek.toSec;
    // A media key may have started a video that its party keeps paused.
    if (wasToldToPause.current) element.current.pause();
  }, [seek]);

  useEffect(() => {
    wasToldToPause.current = isPaused;
    if (isPaused) element.current?.pause();
    // A page opened from a link may not play sound until it is tapped.
    else element.current?.play().catch((error: Error) => error.name === 'NotAllowedError' && onBlocked());
  }, [isPaused]);

  useEffect(() => {
    // A new source starts at the default speed.
    if (element.current) element.current.playbackRate = element.current.defaultPlaybackRate = rate;
  }, [rate]);

  useEffect(() => {
    // Fetched while the episode and the position are; a failure shows when the stream is attached.
    import('hls.js').catch(() => undefined);
    setFloatAction(() => void element.current?.requestPictureInPicture().catch(() => undefined));
    return () => setFloatAction(null);
  }, []);

  function readClock(): void {
    const video = element.current;
    if (!video || !load || video.seeking || video.readyState < video.HAVE_CURRENT_DATA) return;
    if (hasLanded.current) return props.onTime(video.currentTime);
    if (Math.abs(video.currentTime - Math.min(load.startSec, video.duration)) > 1) return;
    hasLanded.current = true;
    props.onLanded();
  }

  function readPaused(): void {
    const paused = element.current?.paused;
    if (hasLanded.current && paused === !wasToldToPause.current) props.onPausedChange(paused);
  }

  return (
    <video
      ref={element}
      playsInline
      muted={isMuted}
      onLoadedData={readClock}
      onSeeked={readClock}
      onTimeUpdate={readClock}
      onWaiting={() => props.onBuffering(true)}
      onCanPlay={() => {
        props.onBuffering(false);
        readClock();
      }}
      onPlaying={() => props.onBuffering(false)}
      onPlay={readPaused}
      onPause={readPaused}
      onEnded={props.onEnded}
      style={FILL}
    />
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
