import { useStore } from 'zustand';
import { sessionState, type Session } from '@/services/session';

export { absoluteUrl } from '@/services/session';

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useStore(sessionState, select);
}

export type Stage = 'signedOut' | 'new' | 'member';

/** Each stage has pages of its own, and cannot open the others'. */
export function stageOf({ account }: Session): Stage {
  if (!account) return 'signedOut';
  return account.genres.length === 0 ? 'new' : 'member';
}

export const currentStage = (): Stage => stageOf(sessionState.getState());
