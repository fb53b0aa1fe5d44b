import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { absoluteUrl } from '@/store/session-store';

/** Width over height. A taller picture is shown whole, between bars, so that it cannot fill the feed. */
const TALLEST_SHAPE = 4 / 5;

interface PostPictureProps {
  url: string;
  authorName: string;
}

export default function PostPicture({ url, authorName }: PostPictureProps): ReactNode {
  const palette = usePalette();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      source={absoluteUrl(url)}
      accessible
      accessibilityLabel={`Picture from ${authorName}`}
      contentFit="contain"
      // A removed picture must not outlive its post on a device.
      cachePolicy="memory"
      onLoad={({ source }) =>
        source.height > 0 && setAspectRatio(Math.max(TALLEST_SHAPE, source.width / source.height))
      }
      style={[styles.picture, { aspectRatio, backgroundColor: palette.raised }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 520, borderRadius: RADIUS.control },
});
