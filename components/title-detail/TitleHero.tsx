import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Picture from '@/components/ui/Picture';
import { usePalette } from '@/hooks/use-palette';
import type { TitleSummary } from '@/types/titles';

const HERO_HEIGHT = 300;
const SCREEN_SHARE = 0.36;

interface TitleHeroProps {
  title: TitleSummary;
}

export default function TitleHero({ title }: TitleHeroProps): ReactNode {
  const { page } = usePalette();
  // On a short screen it gives way, so that Play is in sight without scrolling.
  const height = Math.min(HERO_HEIGHT, useWindowDimensions().height * SCREEN_SHARE);
  return (
    <View>
      <Picture url={title.coverUrl} name={title.name} initialsSize={88} style={{ height }} />
      <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '33%' },
});
