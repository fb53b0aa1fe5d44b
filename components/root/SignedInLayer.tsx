import { useDeferredValue, type ReactNode } from 'react';
import CallLayer from '@/components/calls/CallLayer';
import PlayerLayer from '@/components/player/PlayerLayer';
import { useAccountSync } from '@/hooks/use-account-sync';
import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { useChatSync } from '@/hooks/use-chat-sync';
import { useCommunitySync } from '@/hooks/use-community-sync';
import { usePartyNews } from '@/hooks/use-parties';
import { useDownloadRunner } from '@/hooks/use-download-runner';
import { useProgressSync } from '@/hooks/use-progress-sync';
import { useReelSync } from '@/hooks/use-reel-sync';

function RunningLayer(): ReactNode {
  useAccountSync();
  useCommunitySync();
  useChatSync();
  useProgressSync();
  useReelSync();
  usePartyNews();
  useAlertDelivery();
  return (
    <>
      <PlayerLayer />
      <CallLayer />
    </>
  );
}

/** What runs, and what floats above every page, for as long as an account is signed in. */
export default function SignedInLayer(): ReactNode {
  // Pages show the downloads and their settings. The rest can wait until the first page is drawn.
  useDownloadRunner();
  return useDeferredValue(true, false) && <RunningLayer />;
}
