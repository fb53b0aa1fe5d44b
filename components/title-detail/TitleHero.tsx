import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Picture from '@/components/ui/Picture';
import { usePalette } from '@/hooks/use-palette';
import type { TitleSummary } from '@/types/titles';

const HERO_HEIGHT = 300;

interface TitleHeroProps {
  title: TitleSummary;
}

export default function TitleHero({ title }: TitleHeroProps): ReactNode {
  const { page } = usePalette();
  return (
    <View>
      <Picture url={title.coverUrl} name={title.name} initialsSize={88} style={styles.cover} />
      <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: HERO_HEIGHT },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: HERO_HEIGHT / 3 },
});
