import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import QueryList, { type QueryListProps } from '@/components/ui/QueryList';
import { LIST_END_SPACE, PAGE_MAX_WIDTH, POSTER_WIDTH, SPACE } from '@/constants/metrics';
import type { TitleSummary } from '@/types/titles';
import PosterCard from './PosterCard';

interface PosterGridProps extends Omit<QueryListProps<TitleSummary>, 'renderItem'> {
  renderCorner?(title: TitleSummary): ReactNode;
}

export default function PosterGrid({ renderCorner, ...list }: PosterGridProps): ReactNode {
  const width = Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH);
  return (
    <QueryList
      numColumns={Math.max(2, Math.floor(width / (POSTER_WIDTH + SPACE.xl)))}
      keyExtractor={(title) => title.id}
      renderItem={({ item }) => <PosterCard title={item} corner={renderCorner?.(item)} style={styles.card} />}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.sm, paddingBottom: LIST_END_SPACE },
  card: { width: 'auto', flexGrow: 1, marginHorizontal: SPACE.sm, marginBottom: SPACE.lg },
});
