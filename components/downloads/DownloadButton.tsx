import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { IconName } from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { TOUCH_SIZE } from '@/constants/metrics';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloads } from '@/hooks/use-downloads';
import { usePalette } from '@/hooks/use-palette';
import type { Download } from '@/types/downloads';
import type { EpisodeSummary, TitleSummary } from '@/types/titles';

const RING = { cx: TOUCH_SIZE / 2, cy: TOUCH_SIZE / 2, r: 15, strokeWidth: 3, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface DownloadButtonProps {
  title: TitleSummary;
  episode: EpisodeSummary;
}

export default function DownloadButton({ title, episode }: DownloadButtonProps): ReactNode {
  const palette = usePalette();
  const actions = useDownloadActions();
  const { id, number } = episode;
  const find = (downloads?: Download[]): Download | undefined =>
    downloads?.find((other) => other.episode.id === id);
  const state = useDownloads(({ downloads }) => find(downloads)?.state ?? 'none');
  const fraction = useDownloads(
    ({ downloads }) => (find(downloads)?.bytesDone ?? 0) / (find(downloads)?.bytes || 1),
  );
  const byState: Record<typeof state, [IconName, string, () => void]> = {
    none: ['download', 'Download', () => actions.add(title, [episode])],
    queued: ['clock-outline', 'Pause the waiting download of', () => actions.pause(id)],
    downloading: ['pause', 'Pause the download of', () => actions.pause(id)],
    paused: ['download', 'Resume the download of', () => actions.resume(id)],
    failed: ['refresh', 'Retry the download of', () => actions.resume(id)],
    expired: ['refresh', 'Renew the download of', () => actions.resume(id)],
    done: ['download-circle', 'Downloaded:', () => router.navigate('/downloads')],
  };
  const [icon, verb, onPress] = byState[state];
  const hasRing = state === 'queued' || state === 'downloading' || state === 'paused';
  return (
    <View>
      {hasRing && (
        <Svg width={TOUCH_SIZE} height={TOUCH_SIZE} style={styles.ring}>
          <Circle {...RING} stroke={palette.raised} />
          <Circle {...RING} stroke={palette.accent} strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]} />
        </Svg>
      )}
      <IconButton
        icon={icon}
        label={`${verb} episode ${number}`}
        size={hasRing ? 16 : 24}
        tone={state === 'failed' ? 'danger' : state === 'done' ? 'accent' : 'muted'}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
