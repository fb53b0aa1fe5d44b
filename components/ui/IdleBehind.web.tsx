import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Rests a list while its page is behind another. Every row measures 0 there, so FlashList would
 * draw them all, fetch every further page, and lose its place.
 */
export default function IdleBehind({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
