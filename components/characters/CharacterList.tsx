import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ImageRow from '@/components/ui/ImageRow';
import QueryList, { type QueryListProps } from '@/components/ui/QueryList';
import type { CharacterSummary } from '@/types/characters';

interface CharacterListProps extends Pick<QueryListProps<CharacterSummary>, 'query' | 'empty'> {
  /** Says beneath each name where they are from. */
  namesTitles?: boolean;
}

export default function CharacterList({ namesTitles, ...list }: CharacterListProps): ReactNode {
  return (
    <QueryList
      {...list}
      pairsUp
      keyExtractor={(character) => character.id}
      renderItem={({ item }) => (
        <ImageRow
          imageUrl={item.imageUrl}
          title={item.name}
          detail={(namesTitles && item.titleName) || undefined}
          onPress={() => router.push(`/characters/${item.id}`)}
        />
      )}
    />
  );
}
