import type { Member } from '@/types/accounts';
import { askForRing, callOffered, type CallKind, type Ring } from '@/types/calls';
import { startCall, type Call, type CallSetting } from './call';

export interface Switchboard {
  dial(friend: Member, kind: CallKind): void;
  current(): Call | undefined;
  close(): void;
}

/** Keeps this device to one call at a time, and rings for a call that began while it was away. */
export function openSwitchboard(setting: CallSetting & { onRing(ring: Ring): void }): Switchboard {
  const { link } = setting;
  let current: Call | undefined;
  let lastRingId: string | undefined;
  let isClosed = false;

  function begin(friend: Member, kind: CallKind, ring?: Ring): void {
    const onEnded: CallSetting['onEnded'] = (ending, last) => {
      current = undefined;
      setting.onEnded(ending, last);
      // A friend may have called while this device was still dialling.
      if (last.phase === 'dialling') lookForRing();
    };
    current = startCall({ ...setting, onEnded }, friend, kind, ring);
  }

  function takeRing(ring: Ring | undefined): void {
    if (!ring || current || isClosed || ring.callId === lastRingId) return;
    lastRingId = ring.callId;
    begin(ring.caller, ring.kind, ring);
    setting.onRing(ring);
  }

  function lookForRing(): void {
    // Without a connection, the next one asks again.
    link.send(askForRing, {}).then(
      ({ ring }) => takeRing(ring),
      () => undefined,
    );
  }

  const stops = [link.on(callOffered, takeRing), link.onConnect(lookForRing)];
  lookForRing();
  return {
    dial: (friend, kind) => void (current ?? begin(friend, kind)),
    current: () => current,
    close() {
      isClosed = true;
      stops.forEach((stop) => stop());
      current?.leave();
    },
  };
}
