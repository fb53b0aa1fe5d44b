import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { absoluteUrl } from '@/store/session-store';
import Lettering from './Lettering';

interface PictureProps {
  url: string | null | undefined;
  /** Gives the placeholder its colours and initials. */
  name: string;
  initialsSize?: number;
  style?: StyleProp<ViewStyle>;
}

function coloursOf(name: string): [string, string] {
  const hue = [...name].reduce((sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 360, 7);
  return [`hsl(${hue}, 48%, 34%)`, `hsl(${(hue + 50) % 360}, 55%, 16%)`];
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** A cover, portrait or avatar. The placeholder lies beneath, so it also shows while loading or offline. */
export default function Picture({ url, name, initialsSize = 28, style }: PictureProps): ReactNode {
  // The signature changes from time to time; the file behind it does not.
  const source = url
    ? { uri: absoluteUrl(url), cacheKey: url.replace(/^\/api\/media\/[^/]+/, '') }
    : undefined;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <LinearGradient
        colors={coloursOf(name)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Lettering text={initialsOf(name)} size={initialsSize} />
      {source && (
        <Image
          source={source}
          recyclingKey={source.cacheKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
