import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import { SPACE } from '@/constants/metrics';
import type { PagedQuery } from '@/hooks/use-paged-query';
import type { Reel } from '@/types/reels';
import ReelDialogs, { type ReelDialog } from './ReelDialogs';
import ReelView from './ReelView';
import { PAGER_PROPS, SNAP_POINT } from './paging';

interface ReelFeedProps {
  reels: Reel[];
  feed: PagedQuery<Reel>;
}

export default function ReelFeed({ reels, feed }: ReelFeedProps): ReactNode {
  const [measured, setMeasured] = useState(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const [dialog, setDialog] = useState<ReelDialog & { height: number }>();
  // A dialog's keyboard shrinks the page behind it, which must not disturb the reel.
  const height = dialog?.height ?? measured;
  const [listed, setListed] = useState({ reels, shifts: 0 });
  if (listed.reels !== reels) {
    // When reels above are removed, the one on screen moves up the list, and the viewer moves with it.
    const ids = new Set(reels.map(({ id }) => id));
    const place = listed.reels.slice(0, scrolledTo).filter(({ id }) => ids.has(id)).length;
    setListed({ reels, shifts: listed.shifts + Number(place !== scrolledTo) });
    setScrolledTo(place);
  }
  const shownIndex = Math.min(scrolledTo, reels.length - 1);
  const fetchMore = (): void => void (feed.hasNextPage && !feed.isFetching && feed.fetchNextPage());

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setMeasured(Math.floor(nativeEvent.layout.height))}
    >
      {height > 0 && (
        <FlashList
          // A new height or a shift moves every page, so the list starts again at the same reel.
          key={`${height} ${listed.shifts}`}
          {...PAGER_PROPS}
          data={reels}
          extraData={shownIndex}
          keyExtractor={(reel) => reel.id}
          initialScrollIndex={shownIndex}
          drawDistance={height}
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={({ nativeEvent }) =>
            setScrolledTo(Math.max(0, Math.round(nativeEvent.contentOffset.y / height)))
          }
          onEndReachedThreshold={3}
          onEndReached={fetchMore}
          renderItem={({ item, index }) => (
            // Keyed, so that a recycled page starts afresh and a browser does not scroll after it.
            <View key={item.id} style={[{ height }, SNAP_POINT]}>
              <ReelView
                reel={item}
                place={index === shownIndex ? 'shown' : index === shownIndex + 1 ? 'next' : 'away'}
                onOpen={(opened) => setDialog({ ...opened, height })}
              />
            </View>
          )}
        />
      )}
      {feed.isFetchNextPageError && shownIndex === reels.length - 1 && (
        <Button kind="tonal" label="Load more reels" onPress={fetchMore} style={styles.more} />
      )}
      {dialog && <ReelDialogs dialog={dialog} onClose={() => setDialog(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  more: { position: 'absolute', top: SPACE.lg, alignSelf: 'center' },
});
