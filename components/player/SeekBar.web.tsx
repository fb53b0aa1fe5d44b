import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { SeekBarProps } from '@/types/seek-bar';

/** The slider library's web version can lose track of where it is on the page, and then seeks wrongly. */
export default function SeekBar({
  positionSec,
  durationSec,
  spokenValue,
  disabled,
  onScrub,
  onSeek,
}: SeekBarProps): ReactNode {
  const palette = usePalette();
  const element = useRef<HTMLInputElement>(null);
  const onRelease = useEffectEvent(onSeek);
  useEffect(() => {
    // React's onChange fires on every move; the browser's own event waits for the release.
    const input = element.current;
    if (!input) return;
    const release = (): void => onRelease(input.valueAsNumber);
    input.addEventListener('change', release);
    return () => input.removeEventListener('change', release);
  }, []);
  return (
    <input
      ref={element}
      type="range"
      aria-label="Position"
      aria-valuetext={spokenValue}
      disabled={disabled}
      max={durationSec}
      value={Math.floor(positionSec)}
      onChange={({ target, nativeEvent }) => nativeEvent.type === 'input' && onScrub(target.valueAsNumber)}
      style={{ ...BAR, accentColor: palette.accent }}
    />
  );
}

const BAR = { flex: 1, minWidth: 0, height: TOUCH_SIZE, margin: 0, cursor: 'pointer', colorScheme: 'dark' };
