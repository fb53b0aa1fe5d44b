import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import ConfirmDialog from '@/components/ui/ConfirmDialog';

interface MicrophonePromptProps {
  onClose(): void;
}

export default function MicrophonePrompt({ onClose }: MicrophonePromptProps): ReactNode {
  // A page cannot open its browser's settings.
  const isBrowser = Platform.OS === 'web';
  function confirm(): void {
    onClose();
    if (!isBrowser) void Linking.openSettings();
  }
  return (
    <ConfirmDialog
      title="Enable microphone in settings"
      detail={`Voice notes and calls need the microphone. Allow it in ${isBrowser ? "this site's settings, beside the browser's address bar" : "this app's settings"}, then try again.`}
      confirmLabel={isBrowser ? 'OK' : 'Open settings'}
      cancelLabel="Not now"
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
