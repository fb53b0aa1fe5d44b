import type { ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import { showNotice } from '@/hooks/notices';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloadedCover, useDownloads } from '@/hooks/use-downloads';
import { useEpisodeProgress } from '@/hooks/use-progress';
import { describeDownload, formatBytes } from '@/rules/download-text';
import { validityOf } from '@/rules/downloads';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { Download } from '@/types/downloads';
import DownloadButton from './DownloadButton';

interface DownloadRowProps {
  download: Download;
  onDelete(): void;
}

export default function DownloadRow({ download, onDelete }: DownloadRowProps): ReactNode {
  const { episode, title, state, bytes, quality, audio } = download;
  const actions = useDownloadActions();
  const status = useDownloads(({ now, lastCheckAt }) => describeDownload(download, now, lastCheckAt));
  const remedy = useDownloads(({ now, lastCheckAt }) => validityOf(download, now, lastCheckAt)?.remedy);
  const { positionSec = 0, completed = false } = useEpisodeProgress(episode.id) ?? {};
  const name = `Episode ${episode.number}`;
  const facts = [audio === 'dub' ? 'Dub' : 'Sub', `${quality}p`, bytes > 0 && formatBytes(bytes)];
  const detail = facts.filter(Boolean).join(' · ');
  const ownName = episode.name !== name && episode.name;
  const watched = completed
    ? 'Watched'
    : positionSec > 0 && `${formatPosition(positionSec)} of ${formatPosition(episode.durationSec)}`;
  const needsAttention = state === 'failed' || state === 'expired' || remedy !== undefined;
  return (
    <ImageRow
      imageUrl={useDownloadedCover(download)}
      imageName={title.name}
      title={ownName ? `${name} · ${ownName}` : name}
      detail={detail}
      spokenLabel={[title.name, `episode ${episode.number}`, ownName, detail, status, watched]
        .filter(Boolean)
        .join(', ')}
      onPress={() => (state === 'done' ? openPlayer(episode.id) : showNotice(status))}
      trailing={
        <>
          {state !== 'done' && <DownloadButton title={title} episode={episode} />}
          {remedy === 'renew' && (
            <IconButton
              icon="refresh"
              tone="accent"
              label={`Renew the download of episode ${episode.number}`}
              onPress={() => actions.resume(episode.id)}
            />
          )}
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
        {watched && (
          <Label size="caption" tone="muted">
            {` · ${watched}`}
          </Label>
        )}
      </Label>
      {positionSec > 0 && (
        <ProgressBar label={`${name} progress`} fraction={positionSec / episode.durationSec} />
      )}
    </ImageRow>
  );
}
