import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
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
  const screen = <CallScreen view={view} />;
  // iOS presents no modal while another is up, and a call may come in over an open sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  const verb = view.phase === 'incoming' ? 'Decline' : 'End';
  return (
    <Overlay label={`Call with ${view.friend.username}`} onClose={() => setAsking(true)}>
      {screen}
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
