import type { RealtimeLink } from '@/services/realtime-link';
import {
  answerCall,
  askForRing,
  callAnswered,
  callEnded,
  callMediaChanged,
  candidateArrived,
  endCall,
  rejoinCall,
  sendCallMedia,
  sendCandidate,
  type CallMedia,
  type CallSide,
  type Candidate,
} from '@/types/calls';
import { RefusalError } from '@/types/refusal';
import type { ServerEvent } from '@/types/socket-event';
import type { CallEnding } from './call-view';
import { sendPatiently } from './send-patiently';

/** The endings that this device decides, and so must tell the server of, with whether each is a failure. */
const IS_FAILURE: Partial<Record<CallEnding['reason'], boolean>> = {
  left: false,
  microphoneDenied: false,
  dropped: true,
  noRoute: true,
  error: true,
};

export interface Signals {
  belongTo(callId: string): void;
  /** Nothing is sent until the server counts this device in the call, after its offer or its answer. */
  join(): void;
  answer(sdp: string): Promise<void>;
  sendCandidate(candidate: Candidate): void;
  forgetCandidates(): void;
  sendMedia(media: CallMedia): void;
  close(ending: CallEnding): void;
}

interface SignalListeners {
  onHeard(news: Partial<CallSide>): void;
  onEnded(ending: CallEnding): void;
}

/** One call's talk with the server, which carries on over any reconnection. */
export function openSignals(link: RealtimeLink, { onHeard, onEnded }: SignalListeners): Signals {
  let callId = '';
  let stage: 'outside' | 'answering' | 'joined' = 'outside';
  let ending: CallEnding | undefined;
  let isEndKnown = false;
  let heldCandidates: Candidate[] = [];
  let latestMedia: CallMedia | undefined;
  const isOpen = (): boolean => ending === undefined;

  function hearEnd(heard: CallEnding): void {
    isEndKnown = true;
    onEnded(heard);
  }

  /** Any other failure of a single signal leaves the call as it is. */
  function endIfGone(error: unknown): void {
    if (error instanceof RefusalError && error.code === 'not_found') hearEnd({ reason: 'hungUp' });
  }

  function tellEnd(): void {
    const hasFailed = ending && IS_FAILURE[ending.reason];
    if (!callId || isEndKnown || hasFailed === undefined) return;
    sendPatiently(link, endCall, { callId, hasFailed }).catch(() => undefined);
  }

  async function catchUp(): Promise<void> {
    if (stage === 'joined') return onHeard(await link.send(rejoinCall, { callId }));
    if (stage === 'answering' || !callId) return;
    const { ring } = await link.send(askForRing, {});
    if (stage === 'outside' && ring?.callId !== callId) hearEnd({ reason: 'unanswered' });
  }

  function listen<News extends { callId: string }>(event: ServerEvent<News>, take: (news: News) => void) {
    return link.on(event, (news) => news.callId === callId && take(news));
  }
  const stops = [
    listen(callAnswered, onHeard),
    listen(callMediaChanged, onHeard),
    listen(candidateArrived, ({ candidate }) => onHeard({ candidates: [candidate] })),
    listen(callEnded, hearEnd),
    link.onConnect(() => void catchUp().catch(endIfGone)),
  ];

  const signals: Signals = {
    belongTo(id) {
      callId = id;
      // The caller may have hung up while the offer was on its way.
      tellEnd();
    },
    join() {
      stage = 'joined';
      heldCandidates.splice(0).forEach(signals.sendCandidate);
    },
    async answer(sdp) {
      stage = 'answering';
      const theirSide = await sendPatiently(link, answerCall, { callId, sdp }, isOpen);
      if (!theirSide || !isOpen()) return;
      signals.join();
      onHeard(theirSide);
    },
    sendCandidate(candidate) {
      if (stage !== 'joined') heldCandidates.push(candidate);
      else sendPatiently(link, sendCandidate, { callId, candidate }, isOpen).catch(endIfGone);
    },
    forgetCandidates: () => void (heldCandidates = []),
    sendMedia(media) {
      latestMedia = media;
      if (stage !== 'joined') return;
      const isLatest = (): boolean => isOpen() && latestMedia === media;
      sendPatiently(link, sendCallMedia, { callId, media }, isLatest).catch(endIfGone);
    },
    close(how) {
      ending = how;
      stops.forEach((stop) => stop());
      tellEnd();
    },
  };
  return signals;
}
