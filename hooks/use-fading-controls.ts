import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const HIDE_AFTER_MS = 4000;

interface FadingControls {
  areShown: boolean;
  wake(): void;
  hide(): void;
}

/** Controls leave after a while without input, unless they are pinned or a screen reader is on. */
export function useFadingControls(arePinned: boolean): FadingControls {
  const [wokenAt, setWokenAt] = useState<number | undefined>(Date.now);
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS !== 'web') void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
  }, []);
  useEffect(() => {
    if (arePinned || wokenAt === undefined) return;
    const timer = setTimeout(() => setWokenAt(undefined), HIDE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [arePinned, wokenAt]);
  return {
    areShown: arePinned || hasScreenReader || wokenAt !== undefined,
    wake: () => setWokenAt(Date.now()),
    hide: () => setWokenAt(undefined),
  };
}
