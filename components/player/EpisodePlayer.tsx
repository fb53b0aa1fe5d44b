import type { ReactNode } from 'react';
import { usePlayback } from '@/hooks/use-playback';
import type { PlayRequest } from '@/store/player-store';
import PlayerView from './PlayerView';

interface EpisodePlayerProps {
  request: PlayRequest;
  isMini: boolean;
}

export default function EpisodePlayer({ request, isMini }: EpisodePlayerProps): ReactNode {
  return <PlayerView playback={usePlayback(request)} isMini={isMini} />;
}
