import type { ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import { showNotice } from '@/hooks/notices';
import { useDownloadedCover, useDownloads } from '@/hooks/use-downloads';
import { describeTimeLeft, formatBytes, WARN_AHEAD_MS } from '@/rules/downloads';
import { openPlayer } from '@/store/player-store';
import type { Download } from '@/types/downloads';
import DownloadButton from './DownloadButton';

interface DownloadRowProps {
  download: Download;
  onDelete(): void;
}

function describeState({ state, reason, bytesDone }: Download, msLeft: number): string {
  if (state === 'done') return describeTimeLeft(msLeft);
  if (state === 'downloading') return `Downloading · ${formatBytes(bytesDone)}`;
  return state === 'paused' ? 'Paused' : (reason ?? 'Queued');
}

export default function DownloadRow({ download, onDelete }: DownloadRowProps): ReactNode {
  const { episode, title, state, bytes, bytesDone, quality, audio, expiresAt = Infinity } = download;
  const msLeft = expiresAt - useDownloads(({ now }) => now);
  const status = describeState(download, msLeft);
  const needsAttention =
    state === 'failed' || state === 'expired' || (state === 'done' && msLeft < WARN_AHEAD_MS);
  return (
    <ImageRow
      imageUrl={useDownloadedCover(download)}
      imageName={title.name}
      title={`Episode ${episode.number}`}
      detail={[audio === 'dub' ? 'Dub' : 'Sub', `${quality}p`, bytes > 0 && formatBytes(bytes)]
        .filter(Boolean)
        .join(' · ')}
      spokenLabel={`${title.name}, episode ${episode.number}, ${status}`}
      onPress={() => (state === 'done' ? openPlayer(episode.id) : showNotice(status))}
      trailing={
        <>
          {state !== 'done' && <DownloadButton title={title} episode={episode} />}
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={`Delete episode ${episode.number}`}
            onPress={onDelete}
          />
        </>
      }
    >
      <Label size="caption" tone={needsAttention ? 'danger' : 'muted'}>
        {status}
      </Label>
      {bytesDone > 0 && bytesDone < bytes && <ProgressBar label="Downloaded" fraction={bytesDone / bytes} />}
    </ImageRow>
  );
}
