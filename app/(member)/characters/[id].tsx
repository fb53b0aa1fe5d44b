import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import CharacterView from '@/components/characters/CharacterView';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import { useCharacter } from '@/hooks/use-characters';

export default function CharacterPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title="Character" layout="scroll">
      <QueryView query={useCharacter(id)}>{(character) => <CharacterView character={character} />}</QueryView>
    </Page>
  );
}
