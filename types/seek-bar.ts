export interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  disabled?: boolean;
  /** The position as a screen reader says it. */
  spokenValue: string;
  /** The thumb is held here. */
  onScrub(positionSec: number): void;
  /** The thumb was let go here. */
  onSeek(positionSec: number): void;
}
