import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { absoluteUrl } from '@/store/session-store';
import type { Report } from '@/types/reports';
import ReportedRecording from './ReportedRecording';

interface ReportPreviewProps {
  preview: Report['preview'];
}

export default function ReportPreview({ preview: { text, media } }: ReportPreviewProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.preview, { backgroundColor: palette.page }]}>
      {text ? (
        <Label selectable>{text}</Label>
      ) : (
        !media && <Label tone="muted">It has no text or media.</Label>
      )}
      {media?.kind === 'picture' && (
        // Shown whole, and kept out of the device's disk cache.
        <Image
          source={{ uri: absoluteUrl(media.url) }}
          accessibilityLabel="The reported picture"
          contentFit="contain"
          cachePolicy="memory"
          style={styles.media}
        />
      )}
      {media && media.kind !== 'picture' && <ReportedRecording kind={media.kind} url={media.url} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.control },
  media: { height: 200 },
});
