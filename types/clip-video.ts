/** What the phone's and the web's views of a plain MP4 both take. The view fills its parent. */
export interface ClipVideoProps {
  /** As the server gave it. The clip loads at once, playing or not. */
  url: string;
  isPlaying: boolean;
  loop?: boolean;
  muted?: boolean;
  /** Shows the platform's own controls. */
  controls?: boolean;
  /** How far playback has come, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** A browser would not start playback without a tap. */
  onBlocked?(): void;
  onFailed?(): void;
}
