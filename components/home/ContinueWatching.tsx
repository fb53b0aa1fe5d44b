import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ViewingRow from '@/components/progress/ViewingRow';
import Button from '@/components/ui/Button';
import PairedRow from '@/components/ui/PairedRow';
import QueryView from '@/components/ui/QueryView';
import SectionHeading from '@/components/ui/SectionHeading';
import { useContinueWatching, useDismissTitle } from '@/hooks/use-progress';
import { useRoom } from '@/hooks/use-room';

const SHOWN_AT_FIRST = 4;

export default function ContinueWatching(): ReactNode {
  const query = useContinueWatching();
  const dismiss = useDismissTitle();
  const [showsAll, setShowsAll] = useState(false);
  const isWide = useRoom() === 'wide';
  if (query.data?.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Continue Watching" />
      <QueryView query={query}>
        {(viewings) => (
          <View>
            <View style={isWide && styles.pairs}>
              {viewings.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((viewing, index) => {
                const { id } = viewing.title;
                const row = <ViewingRow key={id} viewing={viewing} onDismiss={() => dismiss(id)} />;
                return isWide ? (
                  <View key={id} style={styles.half}>
                    <PairedRow index={index}>{row}</PairedRow>
                  </View>
                ) : (
                  row
                );
              })}
            </View>
            {viewings.length > SHOWN_AT_FIRST && (
              <Button
                kind="plain"
                label={showsAll ? 'Show fewer' : `Show all ${viewings.length}`}
                onPress={() => setShowsAll(!showsAll)}
              />
            )}
          </View>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
});
