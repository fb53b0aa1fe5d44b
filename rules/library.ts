import type { LibraryChoice } from '@/types/library';

/** The bell starts on for Watching and Plan to watch, and a move between lists keeps the viewer's choice. */
export function bellAfter(current: Required<LibraryChoice> | undefined, choice: LibraryChoice): boolean {
  if (choice.notify !== undefined) return choice.notify;
  if (choice.status === 'completed') return current?.notify ?? false;
  return !current || current.status === 'completed' || current.notify;
}
