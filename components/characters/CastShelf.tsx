import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Label from '@/components/ui/Label';
import Picture from '@/components/ui/Picture';
import QueryShelf from '@/components/ui/QueryShelf';
import Touchable from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useCast } from '@/hooks/use-characters';

const CARDS_ON_SHELF = 12;

interface CastShelfProps {
  titleId: string;
}

export default function CastShelf({ titleId }: CastShelfProps): ReactNode {
  const cast = useCast(titleId);
  return (
    <QueryShelf
      title="Characters"
      query={{ ...cast, data: cast.data?.slice(0, CARDS_ON_SHELF) }}
      onSeeAll={() => router.push(`/cast/${titleId}`)}
      renderCard={({ id, name, imageUrl }) => (
        <Touchable
          key={id}
          role="link"
          label={name}
          onPress={() => router.push(`/characters/${id}`)}
          style={styles.card}
        >
          <Picture url={imageUrl} name={name} style={styles.portrait} />
          <Label bold centered numberOfLines={2}>
            {name}
          </Label>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: 96, gap: SPACE.sm },
  portrait: { height: 128, borderRadius: RADIUS.card },
});
