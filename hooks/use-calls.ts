import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { fetchIceServers } from '@/services/calls-api';
import type { CallEnding, CallView } from '@/services/calls/call-view';
import { openSwitchboard } from '@/services/calls/switchboard';
import { reportError } from '@/services/crash-reports';
import { callDevices } from '@/services/device/call-devices';
import { notifier } from '@/services/device/notifier';
import { pushGateway } from '@/services/push-gateway';
import { realtime } from '@/services/realtime';
import { useCallState, useIsInCall } from '@/store/call-store';
import { stopVoiceNote } from '@/store/voice-store';
import type { Ring } from '@/types/calls';
import { showError, showNotice } from './notices';
import type { Playback } from './use-playback';

const RING_NOTIFICATION = 'incoming-call';

const NOTICES: Partial<Record<CallEnding['reason'], string>> = {
  hungUp: 'Call ended.',
  declined: 'Call declined.',
  unanswered: 'No answer.',
  answeredElsewhere: 'Answered on another device.',
  dropped: 'The connection was lost. Call again.',
  noRoute: 'The call could not connect. Try another network.',
};

function announceRing({ caller, kind }: Ring): void {
  const push = { id: RING_NOTIFICATION, title: caller.username, body: `Incoming ${kind} call` };
  pushGateway.deliver({ ...push, topic: 'calls' }).catch(reportError);
}

function announceMissed({ friend, kind }: CallView): void {
  const push = { id: `missed-call:${friend.id}`, title: friend.username, body: `Missed ${kind} call` };
  pushGateway.deliver({ ...push, page: '/chats', silent: true }).catch(reportError);
}

function showView(view: CallView): void {
  const before = useCallState.getState().view;
  if (!before) {
    Keyboard.dismiss();
    void stopVoiceNote();
  }
  if (before?.phase === 'incoming') notifier.dismiss(RING_NOTIFICATION).catch(reportError);
  useCallState.setState({ view, isMicrophoneDenied: false });
}

function showEnding(ending: CallEnding, last: CallView): void {
  useCallState.setState({ view: undefined, isMicrophoneDenied: ending.reason === 'microphoneDenied' });
  if (last.phase === 'incoming') {
    notifier.dismiss(RING_NOTIFICATION).catch(reportError);
    if (['hungUp', 'unanswered', 'dropped'].includes(ending.reason)) return announceMissed(last);
  }
  const notice = NOTICES[ending.reason];
  if (ending.reason === 'error') showError(ending.error);
  else if (notice) showNotice(notice);
}

/** Lets this device call and be called, and plays the ring and the friend's voice. */
export function useCalls(): void {
  useEffect(() => {
    const switchboard = openSwitchboard({
      link: realtime(),
      devices: callDevices,
      fetchIceServers,
      onRing: announceRing,
      onView: showView,
      onEnded: showEnding,
    });
    useCallState.setState({ switchboard, isMicrophoneDenied: false });
    return switchboard.close;
  }, []);

  const isInCall = useIsInCall();
  useEffect(() => (isInCall ? callDevices.keepAwake?.() : undefined), [isInCall]);

  const isRinging = useCallState(({ view }) => view?.phase === 'incoming');
  useEffect(() => (isRinging ? callDevices.ring() : undefined), [isRinging]);

  const voice = useCallState(({ view }) => (view?.connectedAt ? view.theirVoice : undefined));
  const isHandsFree = useCallState(({ view }) => Boolean(view?.own.camera ?? view?.theirs.isCameraOn));
  useEffect(() => voice && callDevices.playVoice(voice), [voice]);
  useEffect(
    () => voice && callDevices.chooseOutput?.(isHandsFree ? 'speaker' : 'earpiece'),
    [voice, isHandsFree],
  );
}

/** Pauses as a headset's button would, so a party's host pauses for both and a guest only for themself. */
export function usePauseForCall({ surface }: Playback): void {
  const mustPause = useIsInCall() && !surface.isPaused;
  const pause = useEffectEvent(() => surface.onPausedChange(true));
  useEffect(() => void (mustPause && pause()), [mustPause]);
}
