import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import Overlay from '@/components/ui/Overlay';
import { actOnCall, type CallView } from '@/store/call-store';
import CallScreen from './CallScreen';

interface CallOverlayProps {
  view: CallView;
}

/** Covers the app for the length of a call. Back and Escape ask before they end it. */
export default function CallOverlay({ view }: CallOverlayProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const verb = view.phase === 'incoming' ? 'Decline' : 'End';
  return (
    <Overlay label={`Call with ${view.friend.username}`} onClose={() => setAsking(true)}>
      <CallScreen view={view} />
      {isAsking && (
        <ConfirmDialog
          title={`${verb} this call?`}
          confirmLabel={`${verb} call`}
          cancelLabel="Stay"
          destructive
          onConfirm={() => actOnCall('leave')}
          onCancel={() => setAsking(false)}
        />
      )}
    </Overlay>
  );
}
