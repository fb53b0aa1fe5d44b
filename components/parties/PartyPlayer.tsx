import { useState, type ReactNode } from 'react';
import PlayerView from '@/components/player/PlayerView';
import { PALETTES } from '@/constants/palette';
import { PaletteContext } from '@/hooks/use-palette';
import { usePartyComments } from '@/hooks/use-party-comments';
import { usePartyPlayback } from '@/hooks/use-party-playback';
import { usePlayback } from '@/hooks/use-playback';
import type { PlayRequest } from '@/store/player-store';
import type { Party } from '@/types/parties';
import CommentPanel from './CommentPanel';
import PartyStrip from './PartyStrip';

interface PartyPlayerProps {
  request: PlayRequest;
  party: Party;
  isMini: boolean;
}

export default function PartyPlayer({ request, party, isMini }: PartyPlayerProps): ReactNode {
  const inParty = usePartyPlayback(party, usePlayback(request));
  const comments = usePartyComments(party.id, inParty.view.isJoined);
  const [isCommenting, setCommenting] = useState(false);
  return (
    <PlayerView
      playback={inParty.playback}
      isMini={isMini}
      renderStrip={(areControlsShown) => (
        <PartyStrip
          friend={party.friend}
          inParty={inParty}
          comments={isCommenting ? [] : comments.items}
          areControlsShown={areControlsShown}
          onComment={() => setCommenting(true)}
        />
      )}
    >
      <PaletteContext value={PALETTES.dark}>
        <CommentPanel
          friend={party.friend}
          comments={comments}
          isShown={isCommenting && !isMini}
          onClose={() => setCommenting(false)}
        />
      </PaletteContext>
    </PlayerView>
  );
}
