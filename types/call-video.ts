export interface CallVideoProps {
  track: MediaStreamTrack;
  /** The small picture of oneself, which fills its frame and lies above the friend's. */
  isInset?: boolean;
  isMirrored?: boolean;
}
