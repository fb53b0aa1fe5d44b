import type { ReactNode } from 'react';
import MicrophonePrompt from '@/components/chats/MicrophonePrompt';
import { useCalls } from '@/hooks/use-calls';
import { dismissMicrophoneDenial, useCallState } from '@/store/call-store';
import CallOverlay from './CallOverlay';

/** Mounted once above every page, so that a call rings wherever the viewer is. */
export default function CallLayer(): ReactNode {
  useCalls();
  const view = useCallState((state) => state.view);
  const isMicrophoneDenied = useCallState((state) => state.isMicrophoneDenied);
  if (view) return <CallOverlay view={view} />;
  return isMicrophoneDenied && <MicrophonePrompt onClose={dismissMicrophoneDenial} />;
}
