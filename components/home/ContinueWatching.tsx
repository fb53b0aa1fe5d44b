import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ViewingRow from '@/components/progress/ViewingRow';
import Button from '@/components/ui/Button';
import QueryView from '@/components/ui/QueryView';
import SectionHeading from '@/components/ui/SectionHeading';
import { useContinueWatching, useDismissTitle } from '@/hooks/use-progress';

const SHOWN_AT_FIRST = 4;

export default function ContinueWatching(): ReactNode {
  const query = useContinueWatching();
  const dismiss = useDismissTitle();
  const [showsAll, setShowsAll] = useState(false);
  if (query.data?.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Continue Watching" />
      <QueryView query={query}>
        {(viewings) => (
          <View>
            {viewings.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((viewing) => (
              <ViewingRow
                key={viewing.title.id}
                viewing={viewing}
                onDismiss={() => dismiss(viewing.title.id)}
              />
            ))}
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
