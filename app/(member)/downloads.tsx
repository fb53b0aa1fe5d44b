import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DownloadRow from '@/components/downloads/DownloadRow';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import Spinner from '@/components/ui/Spinner';
import StateMessage from '@/components/ui/StateMessage';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useDownloadActions, useDownloads, useFreeBytes } from '@/hooks/use-downloads';
import { countsTowardsLimit, formatBytes, MAX_DOWNLOADS } from '@/rules/downloads';
import type { Download } from '@/types/downloads';

const sizeOf = (downloads: Download[]): string =>
  formatBytes(downloads.reduce((sum, { bytesDone }) => sum + bytesDone, 0));

export default function DownloadsPage(): ReactNode {
  const downloads = useDownloads((state) => state.downloads);
  const freeBytes = useFreeBytes();
  const actions = useDownloadActions();
  const [toDelete, setToDelete] = useState<Download[]>();
  if (!downloads?.length) {
    const browse = { label: 'Browse shows', onPress: () => router.navigate('/browse') };
    return (
      <Page title="Downloads" worksOffline>
        {downloads ? (
          <StateMessage
            icon="download"
            title="No downloads yet"
            detail="Tap the arrow beside an episode to watch it offline."
            action={browse}
          />
        ) : (
          <Spinner />
        )}
      </Page>
    );
  }
  const titles = new Map(downloads.map(({ title }) => [title.id, title]));
  return (
    <Page title="Downloads" layout="scroll" worksOffline>
      <Label tone="muted" style={styles.total}>
        {downloads.filter(countsTowardsLimit).length} of {MAX_DOWNLOADS} · {sizeOf(downloads)} used
        {freeBytes !== undefined && ` · ${formatBytes(freeBytes)} free`}
      </Label>
      {[...titles.values()].map(({ id, name }) => {
        const ofTitle = downloads
          .filter(({ title }) => title.id === id)
          .sort((a, b) => a.episode.number - b.episode.number);
        return (
          <View key={id}>
            <View style={styles.heading}>
              <Label role="heading" aria-level={2} size="shelf" style={styles.name}>
                {name}
              </Label>
              <IconButton
                icon="delete-sweep-outline"
                tone="muted"
                label={`Delete all of ${name}`}
                onPress={() => setToDelete(ofTitle)}
              />
            </View>
            {ofTitle.map((download) => (
              <DownloadRow
                key={download.episode.id}
                download={download}
                onDelete={() => setToDelete([download])}
              />
            ))}
          </View>
        );
      })}
      {toDelete && (
        <ConfirmDialog
          title={toDelete.length === 1 ? 'Delete this download?' : `Delete ${toDelete.length} downloads?`}
          detail={`This frees ${sizeOf(toDelete)}. Your place is kept.`}
          confirmLabel="Delete"
          destructive
          onCancel={() => setToDelete(undefined)}
          onConfirm={() => {
            for (const { episode } of toDelete) actions.remove(episode.id);
            setToDelete(undefined);
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  name: { flex: 1 },
});
