import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/metrics';
import Label from './Label';
import QueryView, { type QueryState } from './QueryView';
import SectionHeading from './SectionHeading';
import Shelf from './Shelf';

interface QueryShelfProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  /** Left out, an empty shelf is not shown. */
  emptyText?: string;
  onSeeAll(): void;
  renderCard(item: Item): ReactNode;
}

/** A shelf with its loading, empty and error states. */
export default function QueryShelf<Item>(props: QueryShelfProps<Item>): ReactNode {
  const { title, query, emptyText, onSeeAll, renderCard } = props;
  if (query.data?.length) {
    return (
      <Shelf title={title} onSeeAll={onSeeAll}>
        {query.data.map(renderCard)}
      </Shelf>
    );
  }
  if (query.data && !emptyText) return null;
  return (
    <View>
      <SectionHeading title={title} onSeeAll={onSeeAll} />
      <QueryView query={query}>
        {() => (
          <Label tone="muted" style={styles.empty}>
            {emptyText}
          </Label>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { marginHorizontal: GUTTER },
});
