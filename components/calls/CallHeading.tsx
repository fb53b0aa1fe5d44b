import { useEffect, useState, type ReactNode } from 'react';
import Label from '@/components/ui/Label';
import { formatPosition, SECOND_MS } from '@/rules/time';
import type { CallView } from '@/store/call-store';

interface CallHeadingProps {
  view: CallView;
}

export default function CallHeading({ view }: CallHeadingProps): ReactNode {
  const { friend, kind, phase, own, theirs, connectedAt } = view;
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    if (!connectedAt) return;
    const timer = setInterval(
      () => setElapsedSec(Math.round((Date.now() - connectedAt) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [connectedAt]);
  const status = {
    incoming: `Incoming ${kind} call`,
    dialling: 'Calling…',
    ringing: 'Ringing…',
    connecting: 'Connecting…',
    connected: formatPosition(elapsedSec),
    reconnecting: 'Reconnecting…',
  }[phase];
  return (
    <>
      <Label role="heading" size="section" centered numberOfLines={2}>
        {friend.username}
      </Label>
      <Label role={phase === 'connected' ? 'timer' : 'status'} size="control" centered>
        {status}
      </Label>
      {theirs.isMuted && <Label centered>Their microphone is muted</Label>}
      {own.lacksCamera && (
        <Label role="alert" centered>
          Voice only: your camera is not available. Allow it in settings to send video.
        </Label>
      )}
    </>
  );
}
