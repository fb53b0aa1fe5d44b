import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import Notices from '@/components/root/Notices';
import { passNoticeOn } from '@/hooks/notices';

interface OverlayContentProps {
  children: ReactNode;
}

/** A phone's overlay covers the app's notices, and lies beneath a keyboard that the page has left open. */
export default function OverlayContent({ children }: OverlayContentProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => passNoticeOn, []);
  return (
    <>
      {children}
      <Notices />
    </>
  );
}
