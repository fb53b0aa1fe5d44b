import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCast, fetchCharacter, fetchCharacters } from '@/services/characters-api';
import { MAX_SEARCH_LENGTH } from '@/types/catalogue';
import type { Character, CharacterSummary } from '@/types/characters';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function useCharacterSearch(text: string): PagedQuery<CharacterSummary> {
  const q = text.slice(0, MAX_SEARCH_LENGTH) || undefined;
  return usePagedQuery(['characters', { q }], (cursor, signal) => fetchCharacters({ q, cursor }, signal));
}

export function useCast(titleId: string): PagedQuery<CharacterSummary> {
  return usePagedQuery(['cast', titleId], (cursor, signal) => fetchCast(titleId, cursor, signal));
}

export function useCharacter(id: string): UseQueryResult<Character> {
  return useQuery({ queryKey: ['character', id], queryFn: () => fetchCharacter(id) });
}
