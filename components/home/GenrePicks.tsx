import { router } from 'expo-router';
import type { ReactNode } from 'react';
import StateMessage from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/use-account';
import GenreShelf from './GenreShelf';

const MAX_SHELVES = 5;

/** Shelves from the genres chosen at onboarding, and a way on for when they hold nothing of interest. */
export default function GenrePicks(): ReactNode {
  const genres = useAccount((account) => account.genres);
  return (
    <>
      {genres.slice(0, MAX_SHELVES).map((genre) => (
        <GenreShelf key={genre} genre={genre} />
      ))}
      <StateMessage
        icon="compass-outline"
        title="Find something to watch"
        action={{ label: 'Browse all titles', onPress: () => router.navigate('/browse') }}
      />
    </>
  );
}
