import type { ReactNode } from 'react';

export type DeferredParts = typeof import('./parts');

export interface DeferredProps {
  /** Called on the web when the parts cannot be fetched; the viewer has then been told. */
  onUnavailable(): void;
  /** Rendered on the web until they have come. */
  fallback?: ReactNode;
  children(parts: DeferredParts): ReactNode;
}

/** A phone has the parts installed, so there is nothing to fetch ahead. */
export function usePartsFetchedAhead(): void {}

/** Runs the heavy parts' code when one is first shown, and not while the app starts. */
export default function Deferred({ children }: DeferredProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return children(require('./parts'));
}
