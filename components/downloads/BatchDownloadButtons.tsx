import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import Button from '@/components/ui/Button';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloads } from '@/hooks/use-downloads';
import { useTitleProgress } from '@/hooks/use-progress';
import { nextToDownload, stillToDownload } from '@/rules/download-picks';
import { roomLeft } from '@/rules/downloads';
import type { TitleDetail } from '@/types/catalogue';
import type { EpisodeSummary } from '@/types/titles';
import BatchDownloadDialog from './BatchDownloadDialog';

interface BatchDownloadButtonsProps {
  title: TitleDetail;
}

export default function BatchDownloadButtons({ title }: BatchDownloadButtonsProps): ReactNode {
  const { saved, isLoading } = useTitleProgress(title.id);
  const actions = useDownloadActions();
  const next = useDownloads(
    useShallow(({ downloads = [] }) => nextToDownload(title.episodes, saved, downloads)),
  );
  const all = useDownloads(
    useShallow(({ downloads = [] }) => stillToDownload(title.episodes, saved, downloads)),
  );
  const room = useDownloads(({ downloads = [] }) => roomLeft(downloads));
  const [batch, setBatch] = useState<{ episodes: EpisodeSummary[]; leftOut: number }>();

  function offer(wanted: EpisodeSummary[]): void {
    // With no room at all, adding says so and leads to Downloads.
    if (room === 0) return actions.add(title, wanted.slice(0, 1));
    setBatch({ episodes: wanted.slice(0, room), leftOut: Math.max(0, wanted.length - room) });
  }
  const button = (label: string, episodes: EpisodeSummary[]): ReactNode => (
    <Button
      kind="tonal"
      label={label}
      disabled={isLoading}
      onPress={() => offer(episodes)}
      style={styles.button}
    />
  );
  if (all.length === 0 || title.episodes.length === 1) return null;
  return (
    <View style={styles.row}>
      {next.length > 0 && button(`Download next ${next.length}`, next)}
      {button('Download all unwatched', all)}
      {batch && <BatchDownloadDialog title={title} {...batch} onClose={() => setBatch(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.md,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
