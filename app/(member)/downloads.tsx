import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import StorageSummary from '@/components/downloads/StorageSummary';
import TitleDownloads from '@/components/downloads/TitleDownloads';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import Page from '@/components/ui/Page';
import Spinner from '@/components/ui/Spinner';
import StateMessage, { type StateMessageProps } from '@/components/ui/StateMessage';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloads, useOpenedAhead } from '@/hooks/use-downloads';
import { formatBytes } from '@/rules/download-text';
import { bytesUsed } from '@/rules/downloads';
import type { Download } from '@/types/downloads';

const NO_DOWNLOADS: StateMessageProps = {
  icon: 'download',
  title: 'No downloads yet',
  detail: 'Tap the arrow beside an episode to watch it offline.',
  action: { label: 'Browse titles', onPress: () => router.navigate('/browse') },
};

export default function DownloadsPage(): ReactNode {
  const downloads = useDownloads((state) => state.downloads);
  const cannotOpen = useDownloads((state) => state.cannotOpen);
  const actions = useDownloadActions();
  const [toDelete, setToDelete] = useState<Download[]>();
  useOpenedAhead(downloads);
  if (!downloads?.length) {
    const failure: StateMessageProps = {
      icon: 'alert-circle-outline',
      title: 'Downloads could not be read',
      detail: 'Check that this device has free space and lets the app store data.',
      action: { label: 'Try again', onPress: actions.reopen },
    };
    return (
      <Page title="Downloads" worksOffline>
        {downloads || cannotOpen ? <StateMessage {...(downloads ? NO_DOWNLOADS : failure)} /> : <Spinner />}
      </Page>
    );
  }
  const titles = new Map(downloads.map(({ title }) => [title.id, title.name]));
  return (
    <Page title="Downloads" layout="scroll" worksOffline>
      <StorageSummary downloads={downloads} onDelete={setToDelete} />
      {[...titles].map(([id, name]) => (
        <TitleDownloads
          key={id}
          name={name}
          downloads={downloads.filter(({ title }) => title.id === id)}
          onDelete={setToDelete}
        />
      ))}
      {toDelete && (
        <ConfirmDialog
          title={toDelete.length === 1 ? 'Delete this download?' : `Delete ${toDelete.length} downloads?`}
          detail={`This frees ${formatBytes(bytesUsed(toDelete))}. Your place is kept.`}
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
