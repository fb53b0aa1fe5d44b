import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import type { usePlaybackProgress } from './use-playback-progress';

const REPORT_EVERY_SEC = 1;
/** Less than this is a decoder settling on a frame, not the viewer watching. */
const STILL_WITHIN_SEC = 0.2;

interface PositionReports {
  played(positionSec: number): void;
  jumped(positionSec: number): void;
  /** Saves now, but only a position that has moved: an idle player never outranks another device. */
  settle(): void;
}

/** Turns the video's clock into progress writes, and saves on leaving and on going to the background. */
export function usePositionReports(
  episodeId: string,
  { moved, flush }: Pick<ReturnType<typeof usePlaybackProgress>, 'moved' | 'flush'>,
): PositionReports {
  const clock = useRef<{ nowSec: number; reportedSec: number }>(undefined);

  function reportBeyond(gapSec: number): void {
    const known = clock.current;
    if (!known || Math.abs(known.nowSec - known.reportedSec) < gapSec) return;
    known.reportedSec = known.nowSec;
    moved(episodeId, known.nowSec);
  }
  function settle(): void {
    reportBeyond(STILL_WITHIN_SEC);
    flush();
  }

  const onLeave = useEffectEvent(settle);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && onLeave());
    return () => {
      listener.remove();
      onLeave();
    };
  }, []);

  return {
    settle,
    played(nowSec) {
      clock.current = { nowSec, reportedSec: clock.current?.reportedSec ?? nowSec };
      reportBeyond(REPORT_EVERY_SEC);
    },
    jumped(nowSec) {
      clock.current = { nowSec, reportedSec: nowSec };
      moved(episodeId, nowSec);
      flush();
    },
  };
}
