import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import SectionHeading from './SectionHeading';

interface ShelfProps {
  title: string;
  onSeeAll?(): void;
  children: ReactNode;
}

export default function Shelf({ title, onSeeAll, children }: ShelfProps): ReactNode {
  return (
    <View>
      <SectionHeading title={title} onSeeAll={onSeeAll} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
