import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Deferred, { usePartsFetchedAhead } from '@/components/deferred/Deferred';
import { useFullPlayer } from '@/hooks/use-full-player';
import { closePlayer, usePlayerState } from '@/store/player-store';

/** Mounted once above every page, so that the video carries on while the viewer moves around. */
export default function PlayerLayer(): ReactNode {
  const request = usePlayerState((player) => player.request);
  const isMini = usePlayerState((player) => player.isMini);
  const isFull = request !== undefined && !isMini;
  useFullPlayer(isFull);
  // Signing out ends the viewing.
  useEffect(() => closePlayer, []);
  usePartsFetchedAhead();
  if (!request) return null;
  return (
    <>
      {isFull && <StatusBar hidden />}
      {isFull && Platform.OS === 'android' && <NavigationBar hidden />}
      <Deferred onUnavailable={closePlayer}>
        {({ EpisodePlayer, PartyPlayer }) =>
          request.party ? (
            <PartyPlayer key={request.serial} request={request} party={request.party} isMini={isMini} />
          ) : (
            <EpisodePlayer key={request.serial} request={request} isMini={isMini} />
          )
        }
      </Deferred>
    </>
  );
}
