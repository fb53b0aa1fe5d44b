import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createPositionReports, type PositionReports } from '@/services/position-reports';
import type { PlayRequest } from '@/store/player-store';
import type { PlaybackProgress } from './use-playback-progress';

/** Saves the video's clock as it plays, on leaving and on going to the background. */
export function usePositionReports(request: PlayRequest, progress: PlaybackProgress): PositionReports {
  const latest = useRef(progress);
  useLayoutEffect(() => {
    latest.current = progress;
  });
  const [reports] = useState(() =>
    createPositionReports(
      {
        moved: (positionSec) => latest.current.moved(request.episodeId, positionSec),
        flush: () => latest.current.flush(),
      },
      request.isGlimpse,
    ),
  );

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && reports.settle());
    return () => {
      listener.remove();
      reports.settle();
    };
  }, [reports]);

  return reports;
}
