import { useState, type ReactNode } from 'react';
import CharacterList from '@/components/characters/CharacterList';
import Page from '@/components/ui/Page';
import SearchField from '@/components/ui/SearchField';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useCharacterSearch } from '@/hooks/use-characters';
import { useSettledValue } from '@/hooks/use-settled-value';

const NO_CHARACTERS: StateMessageProps = {
  icon: 'account-search-outline',
  title: 'No characters yet',
  detail: 'They appear here once the operator of this server imports them.',
};
const NO_MATCH: StateMessageProps = {
  icon: 'magnify',
  title: 'Nobody matches',
  detail: 'Try one part of the name, or another spelling.',
};

export default function CharacterSearchPage(): ReactNode {
  const [typed, setTyped] = useState('');
  const text = useSettledValue(typed.trim());
  const characters = useCharacterSearch(text);
  return (
    <Page title="Characters">
      <SearchField label="Search characters" value={typed} onChangeText={setTyped} />
      {/* Keyed, so that new results start at the top. */}
      <CharacterList key={text} namesTitles query={characters} empty={text ? NO_MATCH : NO_CHARACTERS} />
    </Page>
  );
}
