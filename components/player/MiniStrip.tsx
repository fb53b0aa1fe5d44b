import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import Touchable from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { MINI_VIDEO_WIDTH } from '@/constants/player';
import { usePalette } from '@/hooks/use-palette';
import type { Playback } from '@/hooks/use-playback';
import { formatPosition } from '@/rules/time';
import { closePlayer, expandPlayer } from '@/store/player-store';

interface MiniStripProps {
  playback: Playback;
}

export default function MiniStrip({ playback }: MiniStripProps): ReactNode {
  const { episode, phase, positionSec, surface } = playback;
  const action =
    phase === 'failed'
      ? ({ icon: 'refresh', label: 'Try again', onPress: playback.retry } as const)
      : phase === 'ended' && episode?.next
        ? ({ icon: 'skip-next', label: 'Next episode', onPress: playback.playNext } as const)
        : surface.isPaused
          ? ({ icon: 'play', label: 'Play', onPress: playback.togglePaused } as const)
          : ({ icon: 'pause', label: 'Pause', onPress: playback.togglePaused } as const);
  const name = episode?.title.name ?? 'Episode';
  const position = episode ? `E${episode.number} · ${formatPosition(positionSec)}` : '';
  const place = phase === 'failed' ? 'Could not play' : position;
  return (
    <View style={styles.strip}>
      <Touchable label={`Expand player: ${name}, ${place}`} onPress={expandPlayer} style={styles.summary}>
        <Label bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Label>
        <Label
          size="caption"
          tone={phase === 'failed' ? 'danger' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {place}
        </Label>
        {episode && <ProgressBar fraction={positionSec / episode.durationSec} label="Watched" />}
      </Touchable>
      <IconButton icon="close" label="Close player" tone="muted" onPress={closePlayer} />
      <IconButton
        {...action}
        tone="onFilled"
        style={[styles.action, { backgroundColor: usePalette().filled }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  summary: { flex: 1, justifyContent: 'center', gap: SPACE.xs, paddingLeft: MINI_VIDEO_WIDTH + SPACE.md },
  action: { width: 50, borderRadius: 0 },
});
