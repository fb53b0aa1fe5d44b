import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { useDownloads, useFreeBytes, useWatchedDownloads } from '@/hooks/use-downloads';
import { usePalette } from '@/hooks/use-palette';
import { describeExpiring, formatBytes } from '@/rules/download-text';
import { bytesUsed, countsTowardsLimit } from '@/rules/downloads';
import { MAX_DOWNLOADS, type Download } from '@/types/downloads';

interface StorageSummaryProps {
  downloads: Download[];
  onDelete(downloads: Download[]): void;
}

export default function StorageSummary({ downloads, onDelete }: StorageSummaryProps): ReactNode {
  const palette = usePalette();
  const freeBytes = useFreeBytes();
  const watched = useWatchedDownloads(downloads);
  const warning = useDownloads(({ now, lastCheckAt }) => describeExpiring(downloads, now, lastCheckAt));
  const used = bytesUsed(downloads);
  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.totals}>
        <Label size="control" bold>
          {formatBytes(used)} used
        </Label>
        {freeBytes !== undefined && <Label tone="muted">{formatBytes(freeBytes)} free</Label>}
      </View>
      <ProgressBar
        label="Storage used"
        fraction={freeBytes === undefined ? 0 : used / (used + freeBytes || 1)}
      />
      <Label size="caption" tone="muted">
        {downloads.filter(countsTowardsLimit).length} of {MAX_DOWNLOADS} downloads · Go online at least once
        in 7 days
      </Label>
      {warning && (
        <Label role="alert" tone="danger">
          {warning}
        </Label>
      )}
      {watched.length > 0 && (
        <Button
          kind="raised"
          icon="delete-sweep-outline"
          label={`Delete all watched (${watched.length})`}
          onPress={() => onDelete(watched)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: SPACE.sm,
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
