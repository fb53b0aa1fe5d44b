import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchLibrary, removeLibraryEntry, saveLibraryEntry } from '@/services/library-api';
import type { LibraryEntry, LibraryStatus } from '@/types/library';
import { KEPT_ON_DEVICE } from './query-cache';

export const LIBRARY_KEY = ['library'];
const libraryQuery = { queryKey: LIBRARY_KEY, queryFn: fetchLibrary, ...KEPT_ON_DEVICE };

export function useLibrary(): UseQueryResult<LibraryEntry[]> {
  return useQuery(libraryQuery);
}

export interface LibraryPlace {
  /** Null for a title that is not in the library; undefined until that is known. */
  status: LibraryStatus | null | undefined;
  move(status: LibraryStatus | null): void;
}

export function useLibraryPlace(titleId: string): LibraryPlace {
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    ...libraryQuery,
    // Every poster asks, and they mount as a list scrolls.
    refetchOnMount: false,
    select: (entries) => entries.find((entry) => entry.titleId === titleId)?.status ?? null,
  });
  const { mutate: move } = useMutation({
    async mutationFn(to: LibraryStatus | null) {
      let saved: LibraryEntry[] = [];
      if (to) saved = [await saveLibraryEntry(titleId, { status: to })];
      else await removeLibraryEntry(titleId);
      queryClient.setQueryData<LibraryEntry[]>(
        LIBRARY_KEY,
        (entries) => entries && [...saved, ...entries.filter((entry) => entry.titleId !== titleId)],
      );
    },
  });
  return { status, move };
}
