import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '@/components/ui/Chip';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useGenres } from '@/hooks/use-catalogue';

interface GenreStripProps {
  chosen: string | undefined;
  onChoose(genre: string | undefined): void;
}

export default function GenreStrip({ chosen, onChoose }: GenreStripProps): ReactNode {
  const genres = useGenres().data ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Chip label="All" checked={chosen === undefined} onPress={() => onChoose(undefined)} />
      {genres.map((genre) => (
        <Chip
          key={genre}
          label={genre}
          checked={genre === chosen}
          onPress={() => onChoose(genre === chosen ? undefined : genre)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: SPACE.md },
  content: { paddingHorizontal: GUTTER, gap: SPACE.sm },
});
