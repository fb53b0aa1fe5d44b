import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { formatBytes } from '@/rules/download-text';
import { bytesUsed } from '@/rules/downloads';
import type { Download } from '@/types/downloads';
import DownloadRow from './DownloadRow';

interface TitleDownloadsProps {
  name: string;
  downloads: Download[];
  onDelete(downloads: Download[]): void;
}

export default function TitleDownloads({ name, downloads, onDelete }: TitleDownloadsProps): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <Label role="heading" aria-level={2} size="shelf" numberOfLines={2} style={styles.name}>
          {name}
        </Label>
        <CountBadge count={downloads.length} />
        <Label size="caption" tone="muted" style={styles.size}>
          {formatBytes(bytesUsed(downloads))}
        </Label>
        <IconButton
          icon="delete-sweep-outline"
          tone="muted"
          label={`Delete all of ${name}`}
          onPress={() => onDelete(downloads)}
        />
      </View>
      {[...downloads]
        .sort((a, b) => a.episode.number - b.episode.number)
        .map((download) => (
          <DownloadRow key={download.episode.id} download={download} onDelete={() => onDelete([download])} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xs,
  },
  name: { flexShrink: 1 },
  size: { flexGrow: 1, flexShrink: 0, textAlign: 'right' },
});
