import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { showUnreachable } from '@/hooks/notices';
import type { DeferredParts, DeferredProps } from './Deferred';

const QUIET_CHECK_MS = 1000;

let loaded: DeferredParts | undefined;

async function loadParts(): Promise<DeferredParts> {
  return (loaded ??= await import('./parts'));
}

/** Fetches the parts and hls.js once the first screen has its answers. A failure is met again, and shown, on first use. */
export function usePartsFetchedAhead(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      clearInterval(timer);
      Promise.all([loadParts(), import('hls.js')]).catch(() => undefined);
    }, QUIET_CHECK_MS);
    return () => clearInterval(timer);
  }, [queryClient]);
}

export default function Deferred({ onUnavailable, fallback, children }: DeferredProps): ReactNode {
  const [parts, setParts] = useState(loaded);
  const giveUp = useEffectEvent(() => {
    showUnreachable();
    onUnavailable();
  });
  useEffect(() => {
    let isShown = true;
    loadParts().then(setParts, () => isShown && giveUp());
    return () => void (isShown = false);
  }, []);
  return parts ? children(parts) : fallback;
}
