import type { LibraryChange, LibraryChoice, LibraryEntry, WaitingChange } from '@/types/library';

/** The bell starts on for Watching and Plan to watch, and a move between lists keeps the viewer's choice. */
export function bellAfter(current: Required<LibraryChoice> | undefined, choice: LibraryChoice): boolean {
  if (choice.notify !== undefined) return choice.notify;
  if (choice.status === 'completed') return current?.notify ?? false;
  return !current || current.status === 'completed' || current.notify;
}

/** A title's list and bell once its waiting changes are made; undefined outside the library. */
export function placeAfter(
  saved: Required<LibraryChoice> | undefined,
  changes: LibraryChange[],
): Required<LibraryChoice> | undefined {
  return changes.reduce((place, { status = place?.status, notify }) => {
    return status ? { status, notify: bellAfter(place, { status, notify }) } : undefined;
  }, saved);
}

/** The library as the server last told it, with the changes that it has not had yet. Last moved first. */
export function withWaitingChanges(entries: LibraryEntry[], waiting: WaitingChange[]): LibraryEntry[] {
  return waiting.reduce((library, change) => {
    const { titleId, updatedAt } = change;
    const entry = library.find((one) => one.titleId === titleId);
    const others = library.filter((one) => one !== entry);
    const place = placeAfter(entry, [change]);
    const title = entry?.title ?? change.title;
    if (!place || !title) return others;
    if (place.status !== entry?.status) return [{ ...place, titleId, title, updatedAt }, ...others];
    return library.map((one) => (one === entry ? { ...entry, ...place } : one));
  }, entries);
}
