import { useStore } from 'zustand';
import { sessionState, type Session } from '@/services/session';

export { absoluteUrl } from '@/services/session';

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useStore(sessionState, select);
}
