import { useStore } from 'zustand';
import { connectionState, type Connection } from '@/services/connection';

export { probeServer } from '@/services/connection-watch';

export function useConnection<Part>(select: (connection: Connection) => Part): Part {
  return useStore(connectionState, select);
}
