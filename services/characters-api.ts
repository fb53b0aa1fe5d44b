import { characterEndpoints, type Character, type CharacterSummary } from '@/types/characters';
import type { Paged } from '@/types/common';
import { callApi } from './api';

export function fetchCharacters(
  query: { q?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Paged<CharacterSummary>> {
  return callApi(characterEndpoints.list, { query }, { signal });
}

export function fetchCast(
  titleId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Paged<CharacterSummary>> {
  return callApi(characterEndpoints.ofTitle, { params: { id: titleId }, query: { cursor } }, { signal });
}

export function fetchCharacter(id: string): Promise<Character> {
  return callApi(characterEndpoints.detail, { params: { id } });
}
