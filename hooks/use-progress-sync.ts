import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { connectionState } from '@/services/connection';
import { fetchProgress } from '@/services/progress-api';
import { usePlayerState } from '@/store/player-store';
import { libraryChanged } from '@/types/library';
import { titleProgressChanged } from '@/types/progress';
import { refreshQueries } from './query-cache';
import { LIBRARY_KEY, useLibrary, useLibraryAnswers } from './use-library';
import { useListsFollowingSaves } from './use-lists-following-saves';
import { titleProgressKey, useLedger, VIEWINGS_KEY } from './use-progress';
import { WEEKS_KEY } from './use-schedule';
import { useOnConnect, useServerEvent } from './use-server-event';

/** Sends what waits in the outbox, and follows the account's other devices. */
export function useProgressSync(): void {
  const ledger = useLedger();
  const queryClient = useQueryClient();
  // Read here, so that Library is there offline even if its tab was never opened.
  useLibrary();
  useLibraryAnswers();
  useListsFollowingSaves();

  const refresh = (queryKey: QueryKey): void => refreshQueries(queryClient, queryKey);
  useServerEvent(titleProgressChanged, ({ titleId }) => {
    refresh(titleProgressKey(titleId));
    refresh(WEEKS_KEY);
    refresh(VIEWINGS_KEY);
  });
  useServerEvent(libraryChanged, () => refresh(LIBRARY_KEY));

  useOnConnect(() => {
    void ledger.send();
    const playing = usePlayerState.getState().request?.episodeId;
    if (playing)
      fetchProgress(playing).then(
        (row) => ledger.accept([row]),
        () => undefined,
      );
  });
  useEffect(() => {
    void ledger.send();
    const subscription = AppState.addEventListener('change', () => void ledger.send());
    const stopFollowing = connectionState.subscribe(({ isOnline }, before) => {
      if (isOnline && !before.isOnline) void ledger.send();
    });
    return () => {
      subscription.remove();
      stopFollowing();
    };
  }, [ledger]);
}
