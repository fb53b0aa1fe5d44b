import { clockOffset, type ClockSample } from '@/rules/parties';
import {
  joinParty,
  leaveParty,
  PARTY_ACTIONS,
  partyBeat,
  partyChanged,
  partyCommands,
  partyMoves,
  partyPresence,
  type PartyAction,
  type PartyTimeline,
} from '@/types/parties';
import { RefusalError } from '@/types/refusal';
import type { RealtimeLink } from './realtime-link';

const BEAT_EVERY_MS = 2000;
const CLOCK_SAMPLES = 15;
const FINAL_REFUSALS = ['conflict', 'forbidden', 'not_found'];

export interface PartyListener {
  onJoined(timeline: PartyTimeline): void;
  /** `action` is left out for news that came with a beat. */
  onMoved(timeline: PartyTimeline, action?: PartyAction): void;
  onPresence(presentIds: string[]): void;
  onDropped(): void;
  onClosed(reason: string): void;
}

export interface PartyChannel {
  serverNow(): number;
  /** Undefined when it did not get through; the channel then joins again. */
  command(action: PartyAction, positionSec: number): Promise<PartyTimeline | undefined>;
  /** For the video's clock to call: Android stops timers in picture-in-picture. */
  beatIfDue(): void;
  leave(): void;
}

/** Keeps this device in a party, across dropped connections, and measures the server's clock. */
export function openPartyChannel(
  link: RealtimeLink,
  partyId: string,
  listener: PartyListener,
  now: () => number,
): PartyChannel {
  let stage: 'outside' | 'joined' | 'left' = 'outside';
  let samples: ClockSample[] = [];
  let askedAt = -Infinity;
  let isAsking = false;
  const serverNow = (): number => now() + clockOffset(samples);
  const isOurs = (news: { partyId: string }): boolean => news.partyId === partyId && stage !== 'left';

  function drop(): void {
    if (stage !== 'joined') return;
    stage = 'outside';
    listener.onDropped();
  }
  function close(reason: string): void {
    if (stage === 'left') return;
    stage = 'left';
    listener.onClosed(reason);
  }
  function fail(error: unknown): undefined {
    if (error instanceof RefusalError && FINAL_REFUSALS.includes(error.code)) close(error.message);
    else drop();
  }

  async function timed<Reply extends PartyTimeline>(asking: Promise<Reply>): Promise<Reply> {
    const sentAt = now();
    const reply = await asking;
    samples = [...samples, { sentAt, serverTime: reply.at, receivedAt: now() }].slice(-CLOCK_SAMPLES);
    return reply;
  }
  async function join(): Promise<void> {
    // A device that slept has a clock that stood still.
    samples = [];
    const { presentIds, ...timeline } = await timed(link.send(joinParty, { partyId }));
    if (stage === 'left') return;
    stage = 'joined';
    listener.onPresence(presentIds);
    listener.onJoined(timeline);
  }
  async function beat(): Promise<void> {
    if (stage === 'outside') await join();
    if (stage !== 'joined') return;
    const timeline = await timed(link.send(partyBeat, { partyId }));
    if (stage === 'joined') listener.onMoved(timeline);
  }
  function beatNow(): void {
    if (isAsking) return;
    isAsking = true;
    askedAt = now();
    void beat()
      .catch(fail)
      .finally(() => (isAsking = false));
  }
  const beatIfDue = (): void => void (now() - askedAt >= BEAT_EVERY_MS && beatNow());

  const timer = setInterval(beatIfDue, BEAT_EVERY_MS / 4);
  const subscriptions = [
    link.onConnect(beatNow),
    link.onDisconnect(drop),
    link.on(partyPresence, (news) => isOurs(news) && listener.onPresence(news.presentIds)),
    link.on(partyChanged, (news) => {
      if (isOurs(news) && !news.isOpen)
        close(news.state === 'cancelled' ? 'This party was cancelled.' : 'This party is over.');
    }),
    ...PARTY_ACTIONS.map((action) =>
      link.on(partyMoves[action], (news) => isOurs(news) && listener.onMoved(news, action)),
    ),
  ];
  beatNow();

  return {
    serverNow,
    beatIfDue,
    command: (action, positionSec) =>
      link.send(partyCommands[action], { partyId, positionSec, at: serverNow() }).catch(fail),
    leave() {
      stage = 'left';
      clearInterval(timer);
      subscriptions.forEach((stop) => stop());
      // Without a connection, the server has already seen this device go.
      link.send(leaveParty, { partyId }).catch(() => undefined);
    },
  };
}
