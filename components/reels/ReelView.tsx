import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_END_SPACE, SPACE } from '@/constants/metrics';
import { PALETTES } from '@/constants/palette';
import { VIDEO_GROUND, VIDEO_SHADE } from '@/constants/player';
import { PaletteContext } from '@/hooks/use-palette';
import { useReel } from '@/hooks/use-reel';
import { usePlayerState } from '@/store/player-store';
import type { Reel } from '@/types/reels';
import ReelActions from './ReelActions';
import ReelCaption from './ReelCaption';
import type { ReelDialog } from './ReelDialogs';
import ReelPicture, { type ReelPlace } from './ReelPicture';

/** How far above the caption its shade begins. */
const FADE_HEIGHT = 48;

interface ReelViewProps {
  reel: Reel;
  place: ReelPlace;
  onOpen(dialog: ReelDialog): void;
}

/** One reel, filling its parent. It lies over video, so it is dark in both themes. */
export default function ReelView({ reel: listed, place, onOpen }: ReelViewProps): ReactNode {
  const isShown = place === 'shown';
  // The feed's copy is as old as its page; the reel on screen is kept fresh.
  const fresh = useReel(listed.id, isShown);
  const reel = fresh.data ?? listed;
  const hasMiniPlayer = usePlayerState(({ request }) => request !== undefined);
  return (
    <PaletteContext value={PALETTES.dark}>
      <View role="group" aria-label={`Reel from ${reel.titleName}`} style={styles.reel}>
        <ReelPicture reel={reel} place={place} onRetry={() => void fresh.refetch()} />
        <View style={[styles.overlay, hasMiniPlayer && styles.raised]}>
          <LinearGradient colors={['#00000000', VIDEO_SHADE]} locations={[0, 0.25]} style={styles.shade} />
          <ReelCaption reel={reel} />
          <ReelActions reel={reel} onOpen={(kind) => onOpen({ kind, reel })} />
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  reel: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: VIDEO_GROUND },
  shade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  overlay: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingRight: SPACE.sm,
    pointerEvents: 'box-none',
  },
  raised: { paddingBottom: LIST_END_SPACE },
});
