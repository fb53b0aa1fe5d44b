import type { Member } from '@/types/accounts';
import type { CallKind, CallMedia, EndReason } from '@/types/calls';
import type { OwnMediaView } from './own-media';

export type CallPhase = 'incoming' | 'dialling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting';

export interface CallView {
  friend: Member;
  kind: CallKind;
  phase: CallPhase;
  own: OwnMediaView;
  theirs: CallMedia;
  theirVoice?: MediaStreamTrack;
  theirVideo?: MediaStreamTrack;
  connectedAt?: number;
}

export type CallEnding =
  { reason: EndReason | 'left' | 'noRoute' | 'microphoneDenied' } | { reason: 'error'; error: unknown };
