import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import CharacterList from '@/components/characters/CharacterList';
import Page from '@/components/ui/Page';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useTitleDetail } from '@/hooks/use-catalogue';
import { useCast } from '@/hooks/use-characters';

const NO_CAST: StateMessageProps = {
  icon: 'account-search-outline',
  title: 'No characters listed',
  detail: 'Go back for the title’s episodes.',
};

export default function CastPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = useTitleDetail(id).data;
  return (
    <Page title={title ? `Characters in ${title.name}` : 'Characters'}>
      <CharacterList query={useCast(id)} empty={NO_CAST} />
    </Page>
  );
}
