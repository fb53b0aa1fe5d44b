import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { isWatchedToVeryEnd } from '@/rules/download-picks';
import { isTemporary } from '@/services/api-client';
import { reportError } from '@/services/crash-reports';
import { closeDownloads, downloadsOf } from '@/services/downloads/account-downloads';
import { startBackgroundDownloads } from '@/services/downloads/background-run';
import { downloadsState } from '@/services/downloads/downloads-state';
import { useConnection } from '@/store/connection-store';
import { usePlayerState } from '@/store/player-store';
import { alertArrived } from '@/types/alerts';
import { scheduleChanged } from '@/types/schedule';
import { useUserId } from './use-account';
import { useDownloads } from './use-downloads';
import { useLedger } from './use-progress';
import { useOnConnect, useServerEvent } from './use-server-event';

/** A download's position must be on the device before the network goes, wherever it was watched. */
function useKeptPositions(): void {
  const ledger = useLedger();
  const ids = useDownloads(({ downloads }) => downloads?.map(({ episode }) => episode.id).join());
  const keepPositions = useCallback(() => {
    for (const { episode } of downloadsState.getState().downloads ?? [])
      ledger.open(episode).catch(reportError);
  }, [ledger]);
  useEffect(() => {
    // A batch arrives one episode at a time, and is asked about once.
    const timer = setTimeout(keepPositions);
    return () => clearTimeout(timer);
  }, [keepPositions, ids]);
  useOnConnect(keepPositions);
}

function useNextKeptReady(userId: string): void {
  const isOn = useDownloads(({ settings }) => settings.keepNextReady);
  const isOnline = useConnection((connection) => connection.isOnline);
  const playingId = usePlayerState(({ request }) => request?.episodeId);
  const finishedCount = useStore(
    useLedger().state,
    ({ rows }) =>
      downloadsState.getState().downloads?.filter((one) => isWatchedToVeryEnd(one, rows[one.episode.id]))
        .length,
  );
  const catchUp = useCallback(() => {
    downloadsOf(userId)
      .then((downloads) => downloads.keepNextReady())
      // The next connection tries again.
      .catch((error) => isTemporary(error) || reportError(error));
  }, [userId]);
  useEffect(() => {
    downloadsState.setState({ playingId });
    if (isOn && isOnline) catchUp();
  }, [catchUp, isOn, isOnline, playingId, finishedCount]);
  useOnConnect(catchUp);
  useServerEvent(scheduleChanged, catchUp);
  useServerEvent(alertArrived, catchUp);
}

/** Runs the account's downloads for as long as it is signed in. */
export function useDownloadRunner(): void {
  const userId = useUserId();
  useEffect(() => {
    downloadsOf(userId).catch(reportError);
    startBackgroundDownloads().catch(reportError);
    return () => void closeDownloads(userId);
  }, [userId]);
  useKeptPositions();
  useNextKeptReady(userId);
}
