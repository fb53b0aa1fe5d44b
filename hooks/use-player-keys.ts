import { useEffect, useEffectEvent } from 'react';
import { OPENING_SEC, SKIP_SEC } from '@/rules/playback';
import { toggleFullScreen } from '@/services/device/full-screen';
import { listenForKeys } from '@/services/device/keyboard';
import { shrinkPlayer } from '@/store/player-store';
import type { Playback } from './use-playback';

export function usePlayerKeys(playback: Playback, isEnabled: boolean, onUsed: () => void): void {
  const handle = useEffectEvent((key: string): boolean => {
    const skip = (bySec: number) => (): void => playback.seekTo(playback.positionSec + bySec);
    const actions: Record<string, (() => void) | undefined> = {
      ' ': playback.togglePaused,
      k: playback.togglePaused,
      arrowleft: skip(-SKIP_SEC),
      j: skip(-SKIP_SEC),
      arrowright: skip(SKIP_SEC),
      l: skip(SKIP_SEC),
      s: skip(OPENING_SEC),
      n: playback.playNext,
      m: playback.toggleMuted,
      f: toggleFullScreen,
      i: shrinkPlayer,
      escape: shrinkPlayer,
    };
    // Any key, Tab included, brings the controls back.
    onUsed();
    actions[key]?.();
    return actions[key] !== undefined;
  });
  useEffect(() => (isEnabled ? listenForKeys((key) => handle(key)) : undefined), [isEnabled]);
}
