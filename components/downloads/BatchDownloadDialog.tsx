import type { ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import Label from '@/components/ui/Label';
import { describeError } from '@/hooks/notices';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloads, useDownloadSizes, useFreeBytes } from '@/hooks/use-downloads';
import { countOf, formatBytes } from '@/rules/download-text';
import { SPARE_BYTES } from '@/rules/downloads';
import { MAX_DOWNLOADS } from '@/types/downloads';
import type { EpisodeSummary, TitleSummary } from '@/types/titles';

interface BatchDownloadDialogProps {
  title: TitleSummary;
  episodes: EpisodeSummary[];
  /** How many more were wanted than the limit allows. */
  leftOut: number;
  onClose(): void;
}

/** Shows what a batch would take before anything is fetched. */
export default function BatchDownloadDialog({
  title,
  episodes,
  leftOut,
  onClose,
}: BatchDownloadDialogProps): ReactNode {
  const actions = useDownloadActions();
  const sizes = useDownloadSizes(episodes);
  const freeBytes = useFreeBytes();
  const quality = useDownloads(({ settings }) => settings.quality);
  const bytes = Object.values(sizes.data ?? {}).reduce((sum, size) => sum + size, 0);
  const free = freeBytes === undefined ? '' : ` ${formatBytes(freeBytes)} is free.`;
  const warnings = [
    sizes.isError && describeError(sizes.error),
    bytes + SPARE_BYTES > (freeBytes ?? Infinity) && 'Not enough space for all of them.',
    leftOut > 0 && `You can keep ${MAX_DOWNLOADS} downloads, so ${leftOut} will be left out.`,
  ].filter((warning) => warning !== false);

  function confirm(): void {
    if (!sizes.data) return void sizes.refetch();
    actions.add(title, episodes, sizes.data);
    onClose();
  }
  return (
    <ConfirmDialog
      title={`Download ${countOf(episodes.length, 'episode')}?`}
      detail={sizes.data && `About ${formatBytes(bytes)} with download quality ${quality}p.${free}`}
      confirmLabel={sizes.isError && !sizes.data ? 'Try again' : 'Download'}
      busy={!sizes.data && sizes.isFetching}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {warnings.map((warning) => (
        <Label key={warning} role="alert" tone="danger" centered>
          {warning}
        </Label>
      ))}
    </ConfirmDialog>
  );
}
