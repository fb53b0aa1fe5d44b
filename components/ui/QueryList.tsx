import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LIST_END_SPACE } from '@/constants/metrics';
import Button from './Button';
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
}

/** A long list with its loading, empty and error states, which fetches further pages as it scrolls. */
export default function QueryList<Item>({ query, empty, ...list }: QueryListProps<Item>): ReactNode {
  const fetchMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage?.());
  const moreToCome = query.isFetchNextPageError ? (
    <Button kind="plain" label="Load more" onPress={fetchMore} />
  ) : (
    <Spinner />
  );
  return (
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
      data={query.data ?? []}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_SPACE },
});
