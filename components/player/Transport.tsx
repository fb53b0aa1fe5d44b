import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { Playback } from '@/hooks/use-playback';
import { SKIP_SEC } from '@/rules/playback';

interface TransportProps {
  playback: Playback;
}

export default function Transport({ playback }: TransportProps): ReactNode {
  const palette = usePalette();
  const { positionSec, seekTo, surface, canSeek, canPause } = playback;
  return (
    <View style={styles.row}>
      <IconButton
        icon="rewind-10"
        size={36}
        label={`Back ${SKIP_SEC} seconds`}
        disabled={!canSeek}
        onPress={() => seekTo(positionSec - SKIP_SEC)}
      />
      <View>
        <IconButton
          icon={surface.isPaused ? 'play' : 'pause'}
          size={40}
          label={surface.isPaused ? 'Play' : 'Pause'}
          disabled={!canPause}
          onPress={playback.togglePaused}
          style={[styles.main, { backgroundColor: palette.filled }]}
        />
        {playback.isBusy && (
          <ActivityIndicator
            size="large"
            color={palette.onFilled}
            aria-label="Loading"
            style={[styles.main, styles.busy, { backgroundColor: palette.filled }]}
          />
        )}
      </View>
      <IconButton
        icon="fast-forward-10"
        size={36}
        label={`Forward ${SKIP_SEC} seconds`}
        disabled={!canSeek}
        onPress={() => seekTo(positionSec + SKIP_SEC)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 * SPACE.xl },
  main: { width: 64, height: 64, borderRadius: 32 },
  busy: { position: 'absolute', pointerEvents: 'none' },
});
