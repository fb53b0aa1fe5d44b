import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import GenreStrip from '@/components/browse/GenreStrip';
import PosterGrid from '@/components/titles/PosterGrid';
import Button from '@/components/ui/Button';
import Page from '@/components/ui/Page';
import SearchField from '@/components/ui/SearchField';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useTitleSearch } from '@/hooks/use-catalogue';
import { useSettledValue } from '@/hooks/use-settled-value';

const EMPTY_CATALOGUE: StateMessageProps = {
  icon: 'movie-open-outline',
  title: 'No titles yet',
  detail: 'They appear here once the operator of this server imports a catalogue.',
};

export default function BrowseTab(): ReactNode {
  const [typed, setTyped] = useState('');
  const [genre, setGenre] = useState<string>();
  const text = useSettledValue(typed.trim());
  const titles = useTitleSearch(text, genre);
  const noMatch: StateMessageProps = {
    icon: 'magnify',
    title: genre ? `Nothing matches in ${genre}` : 'Nothing matches',
    detail: 'Try fewer words, another of its names, or a genre.',
    action: genre ? { label: 'Search all genres', onPress: () => setGenre(undefined) } : undefined,
  };
  const charactersLink = (
    <Button
      kind="plain"
      icon="account-search-outline"
      label="Characters"
      onPress={() => router.push('/characters')}
    />
  );
  return (
    <Page title="Browse" place="tab" actions={charactersLink}>
      <SearchField label="Search titles" value={typed} onChangeText={setTyped} />
      <GenreStrip chosen={genre} onChoose={setGenre} />
      {/* Keyed, so that new results start at the top. */}
      <PosterGrid key={`${genre}/${text}`} query={titles} empty={text || genre ? noMatch : EMPTY_CATALOGUE} />
    </Page>
  );
}
