import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LIST_END_SPACE } from '@/constants/metrics';
import { useRoom } from '@/hooks/use-room';
import Button from './Button';
import IdleBehind from './IdleBehind';
import PairedRow from './PairedRow';
import QueryView, { type QueryState } from './QueryView';
import Spinner from './Spinner';
import StateMessage, { type StateMessageProps } from './StateMessage';

interface Paging {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): unknown;
}

export interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: QueryState<Item[]> & Paging;
  empty: StateMessageProps;
  /** For image rows, which stand two abreast on a wide screen. */
  pairsUp?: boolean;
}

/** A long list with its loading, empty and error states, which fetches further pages as it scrolls. */
export default function QueryList<Item>({ query, empty, pairsUp, ...list }: QueryListProps<Item>): ReactNode {
  const isPaired = useRoom() === 'wide' && pairsUp;
  const renderPaired: typeof list.renderItem = (row) => (
    <PairedRow index={row.index}>{list.renderItem?.(row)}</PairedRow>
  );
  const fetchMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage?.());
  const moreToCome = query.isFetchNextPageError ? (
    <Button kind="plain" label="Load more" onPress={fetchMore} />
  ) : (
    <Spinner />
  );
  return (
    <IdleBehind>
      <FlashList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // Left on, a row added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        onEndReached={fetchMore}
        ListEmptyComponent={<QueryView query={query}>{() => <StateMessage {...empty} />}</QueryView>}
        ListFooterComponent={query.hasNextPage && !query.isPaused ? moreToCome : null}
        {...list}
        {...(isPaired && { numColumns: 2, renderItem: renderPaired })}
        data={query.data ?? []}
      />
    </IdleBehind>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_SPACE },
});
