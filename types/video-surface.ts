export interface VideoLoad {
  url: string;
  startSec: number;
}

export interface VideoEvents {
  /** The load has reached its start position. No time is reported before this. */
  onLanded(): void;
  onTime(positionSec: number): void;
  /** The system paused or resumed playback: headphones, a call, picture-in-picture's own buttons. */
  onPausedChange(isPaused: boolean): void;
  onBuffering(isBuffering: boolean): void;
  onEnded(): void;
  onFailed(): void;
}

/** What the phone's and the web's video views both take. A new `load` or `seek` object is a command. */
export interface VideoSurfaceProps extends VideoEvents {
  load?: VideoLoad;
  seek?: { toSec: number };
  /** The loaded stream's most recently signed URL. */
  renewedUrl?: string;
  isPaused: boolean;
  isMuted: boolean;
  /** The speed, which a watch party nudges to stay in step. Left out, it is 1. */
  rate?: number;
  /** For system picture-in-picture, where the app cannot draw cues itself. */
  subtitleLang?: string;
}
