export interface VoiceStatus {
  state?: 'playing' | 'paused' | 'ended' | 'failed';
  positionSec?: number;
}

/** Plays one voice note at a time. */
export interface VoicePlayer {
  /** Lets the lock screen's and the headset's buttons work. Call it once, at start-up. */
  registerService(): void;
  play(note: { url: string; title: string }, onStatus: (status: VoiceStatus) => void): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}
