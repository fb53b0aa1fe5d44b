import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { reportError } from '@/services/crash-reports';
import { startRecording, type PlaybackRecorder } from '@/services/playback-recorder';
import type { PlayedEpisode } from '@/services/progress-ledger';
import { useLedger } from './use-progress';

export interface PlaybackProgress {
  /** Undefined while the server is being asked, which is 2 s at most. */
  start: PlaybackRecorder['start'] | undefined;
  elsewhereSec: number | undefined;
  dismissElsewhere(): void;
  /** Call each second, and only once the resume seek has landed. */
  moved(episodeId: string, positionSec: number): void;
  /** Sends what `moved` has written: on pause, seek, background and exit. */
  flush(): void;
}

export function usePlaybackProgress(episode: PlayedEpisode | undefined): PlaybackProgress {
  const ledger = useLedger();
  const { id, titleId, durationSec } = episode ?? {};
  const [started, setStarted] = useState<PlaybackRecorder>();
  const recorder = started?.episodeId === id ? started : undefined;

  useEffect(() => {
    if (id === undefined || titleId === undefined || durationSec === undefined) return;
    let isOpen = true;
    startRecording(ledger, { id, titleId, durationSec }).then(
      (ready) => isOpen && setStarted(ready),
      reportError,
    );
    return () => {
      isOpen = false;
      setStarted(undefined);
      void ledger.send();
    };
  }, [ledger, id, titleId, durationSec]);

  return {
    start: recorder?.start,
    elsewhereSec: useSyncExternalStore(ledger.state.subscribe, () => recorder?.elsewhereSec()),
    dismissElsewhere: useCallback(() => recorder?.dismissElsewhere(), [recorder]),
    moved: useCallback((episodeId, positionSec) => void recorder?.moved(episodeId, positionSec), [recorder]),
    flush: useCallback(() => void ledger.send(), [ledger]),
  };
}
